.steps {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding-inline-start: 1.5em;
  list-style: decimal;
}

.steps li::marker {
  color: var(--secondary);
  font-weight: 600;
}
