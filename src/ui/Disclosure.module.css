.disclosure summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 48px;
  padding: 8px var(--inset);
  color: var(--tint);
  list-style: none;
}

.disclosure summary::-webkit-details-marker {
  display: none;
}

.disclosure summary:active {
  background: var(--pressed);
}

.disclosure[open] :global(.lucide) {
  rotate: 180deg;
}

.disclosure p {
  padding: 0 var(--inset) 12px;
  font-size: var(--small);
  white-space: pre-wrap;
}
