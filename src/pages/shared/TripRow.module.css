.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 10px;
}

.line + .line {
  margin-top: 4px;
}

.name {
  flex: 1 1 8em;
  font-weight: 500;
  text-align: left;
}

.amount {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.brief {
  flex: 1 1 6em;
}

.detail,
.brief {
  color: var(--secondary);
  font-size: 0.875rem;
}
