.track {
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--separator);
}

.bar {
  min-width: 6px;
  height: 100%;
  border-radius: inherit;
  background: var(--tint);
  transition: width 200ms;
}
