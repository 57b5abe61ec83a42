.brand {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  padding: 4vh 0 8px;
}

.brand h2 {
  margin-top: 18px;
  font-size: 1.375rem;
  font-weight: 700;
}
