.title,
.note {
  padding: 0 var(--inset);
  color: var(--secondary);
  font-size: var(--note);
}

.title {
  margin-bottom: 8px;
  font-weight: 600;
}

:global(.md) .title {
  color: var(--tint);
  font-size: 0.875rem;
}

.note {
  margin-top: 8px;
}

.rows {
  overflow: hidden;
  border-radius: var(--corner);
  background: var(--surface);
}

.rows > *,
.run > * {
  position: relative;
}

.rows > * + *::before,
.run > * + *::before {
  content: '';
  position: absolute;
  inset: 0 0 auto var(--inset);
  border-top: var(--hairline);
}

.rows :focus-visible {
  outline-offset: -2px;
}

.cell {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px var(--inset);
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 48px;
  padding: 12px var(--inset);
  text-align: start;
}

/* A long list's later rows are styled and laid out only as they are scrolled to. */
button.row:nth-of-type(n + 9) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 4rem;
}

button.row:active {
  background: var(--pressed);
}

.fact {
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 2px 16px;
}

.fact dt {
  color: var(--secondary);
}

.fact dd {
  font-variant-numeric: tabular-nums;
}

.fact .inSum {
  margin-inline-start: auto;
}

.strong,
.strong dt {
  color: var(--text);
  font-weight: 600;
}

.content {
  flex: 1;
  min-width: 0;
}

.row .chevron {
  width: 20px;
  height: 20px;
  margin-inline-end: -6px;
  color: var(--outline);
}

.action {
  color: var(--tint);
}

.destructive {
  color: var(--problem);
}
