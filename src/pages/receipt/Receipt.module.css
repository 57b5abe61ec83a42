.summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: var(--inset);
  border-radius: var(--corner);
  background: var(--surface);
}

.total {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  padding-top: 12px;
  border-top: 1px dashed var(--separator);
  --note: var(--small);
}

.amount {
  font-size: min(2.5rem, 14vw);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.1;
}

.explanation {
  color: var(--secondary);
  font-size: var(--small);
}

.pinned {
  position: sticky;
  bottom: 0;
  margin: auto -1px -24px;
  padding: 10px 1px 12px;
  background: var(--ground);
}
