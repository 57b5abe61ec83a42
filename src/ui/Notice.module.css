.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--corner);
  font-size: var(--small);
  text-align: start;
}

.notice > :global(.lucide) {
  max-width: 28px;
  height: 1.35em;
}

.neutral {
  background: var(--tint-ground);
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

.words {
  flex: 1;
  min-width: 0;
}

.title {
  font-weight: 600;
}

.body {
  margin-top: 2px;
  color: var(--text);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  margin: 0 -12px -10px;
}

.actions > button {
  font-weight: 600;
  text-align: start;
}
