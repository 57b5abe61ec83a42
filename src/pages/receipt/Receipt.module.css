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

.legal {
  white-space: pre-line;
}

.pinned {
  position: sticky;
  bottom: 0;
  margin: auto -1px -24px;
  padding: 10px 1px 12px;
  background: var(--ground);
}

.photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
  padding: 12px var(--inset);
}

.photo > div {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 4 / 3;
  border-radius: 8px;
  background: var(--ground);
}

.photo img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: contain;
}

.photo figcaption {
  margin-top: 6px;
  color: var(--secondary);
  font-size: var(--note);
}
