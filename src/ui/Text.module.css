.lead {
  color: var(--secondary);
}

.note {
  color: var(--secondary);
  font-size: var(--small);
}

.centred {
  text-align: center;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}

.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
}

.spread {
  justify-content: space-between;
}
