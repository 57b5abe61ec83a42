.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  padding: 14px var(--inset) 2px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  margin-inline: -12px;
  font-size: var(--small);
}
