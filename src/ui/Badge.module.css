.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 9px 3px 7px;
  border-radius: 1em;
  font-size: var(--note);
  font-weight: 600;
}

.badge :global(.lucide) {
  width: 1.1em;
  height: 1.1em;
}

.neutral {
  background: var(--fill);
  color: var(--text);
}

.waiting {
  background: var(--waiting-ground);
  color: var(--waiting);
}

.problem {
  background: var(--problem-ground);
  color: var(--problem);
}

.covered {
  background: var(--covered);
  color: var(--on-covered);
}
