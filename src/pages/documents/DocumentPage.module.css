.link {
  font-size: var(--small);
  overflow-wrap: anywhere;
  user-select: all;
}
