.title {
  font-size: var(--small);
  font-weight: 600;
}

.list {
  display: grid;
  gap: 6px;
  font-size: var(--small);
  list-style: none;
}

.list li {
  display: flex;
  gap: 8px;
}

.list :global(.lucide) {
  width: 1.1em;
  height: 1.35em;
  color: var(--secondary);
}
