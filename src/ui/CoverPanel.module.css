.panel {
  --quiet: var(--secondary);
  --rule: var(--separator);
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: var(--inset);
  contain: content;
  border-radius: var(--corner);
  background: var(--surface);
}

/* A collector's later vehicles are laid out only as they are scrolled to. */
.panel:nth-of-type(n + 4) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 9rem;
}

.on {
  --quiet: var(--on-covered);
  --rule: rgb(255 255 255 / 28%);
  background: var(--covered);
  color: var(--on-covered);
}

.on :focus-visible {
  outline-color: var(--on-covered);
}

.stateRow {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--rule);
}

.state {
  display: flex;
  flex: 1 1 min-content;
  align-items: center;
  gap: 8px;
  font-size: min(1.75rem, 12vw);
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.1;
  overflow-wrap: normal;
}

.state :global(.lucide) {
  width: 1.05em;
  height: 1.05em;
}

.activating .state,
.checking .state,
.ending .state {
  color: var(--waiting);
}

.clock {
  font-size: min(3.25rem, 16vw);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.1;
  white-space: nowrap;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 28px;
  margin-top: 10px;
}

.figures dt {
  color: var(--quiet);
  font-size: var(--note);
}

.figures dd {
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  color: var(--quiet);
  font-size: var(--small);
}

.link {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
  margin: 0 calc(-1 * var(--inset)) calc(-1 * var(--inset));
  padding: 8px 12px 8px var(--inset);
  background: rgb(0 0 0 / 18%);
  font-weight: 600;
  outline-offset: -4px;
  text-align: start;
}

.link:active {
  background: rgb(0 0 0 / 32%);
}
