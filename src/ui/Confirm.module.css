.dialog {
  width: calc(100vw - 48px);
  max-width: 20rem;
  padding: 0;
  border: 0;
  border-radius: 24px;
  background: var(--overlay);
  color: var(--text);
  overflow-wrap: anywhere;
  /* A tap would leave a caret, and Chromium would search every page for its place in each frame. */
  user-select: none;
}

.dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

/* The second tap of a double tap must not answer a question that has not been read. */
.dialog,
.dialog::backdrop {
  animation: ignore-taps 300ms;
}

@keyframes ignore-taps {
  from,
  to {
    pointer-events: none;
  }
}

.words {
  padding: 20px 24px 16px;
}

.words h2 {
  margin: 0 0 6px;
  font-size: 1.25rem;
  font-weight: 600;
}

.words p {
  font-size: var(--small);
}

.answers {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  padding: 0 10px 8px;
}

.answers button {
  min-height: 48px;
  padding: 4px 12px;
  color: var(--tint);
  font-size: var(--body);
}

.answers button:active {
  opacity: 0.6;
}

.answers .destructive {
  color: var(--problem);
  font-weight: 600;
}

:global(.ios) .dialog {
  border-radius: 14px;
  text-align: center;
}

:global(.ios) .words h2 {
  font-size: var(--body);
}

:global(.ios) .answers {
  padding: 0;
}

:global(.ios) .answers button {
  flex: 1 1 auto;
  min-width: 50%;
  box-shadow: -0.5px -0.5px 0 0.5px var(--separator);
}
