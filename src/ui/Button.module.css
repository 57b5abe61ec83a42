.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target);
  min-height: var(--target);
  padding: 6px 12px;
  border-radius: var(--button-corner);
  color: var(--tint);
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  user-select: none;
}

.button :global(.lucide) {
  max-width: 26px;
}

.filled,
.tinted {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  font-weight: 600;
}

.filled {
  background: var(--tint);
  color: var(--on-tint);
}

.tinted {
  background: var(--tint-ground);
}

.destructive {
  color: var(--problem);
}

.button:active:not(:disabled) {
  box-shadow: inset 0 0 0 100vmax var(--pressed);
}

.filled:active:not(:disabled) {
  opacity: 0.85;
}

.button:disabled {
  color: var(--outline);
}

.filled:disabled,
.tinted:disabled {
  background: var(--fill);
}
