.stack {
  position: absolute;
  inset: 0;
  overflow: hidden;
}

/* The second tap of a double tap must not land on the page that the first one opened. */
.sliding > * {
  pointer-events: none;
}
