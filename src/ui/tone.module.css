.waiting {
  background: var(--waiting-ground);
  color: var(--waiting);
}

.problem {
  background: var(--problem-ground);
  color: var(--problem);
}
