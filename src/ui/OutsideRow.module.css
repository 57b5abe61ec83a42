.link {
  text-decoration: none;
}

.link:active {
  background: var(--pressed);
}

.words {
  display: grid;
  flex: 1;
  justify-items: start;
  min-width: 0;
}

.detail {
  color: var(--secondary);
  font-size: var(--small);
}
