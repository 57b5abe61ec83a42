.empty {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 16px 8px 56px;
  text-align: center;
}

.empty .icon {
  width: 56px;
  height: 56px;
  color: var(--secondary);
}

.title {
  margin-top: 12px;
  font-size: 1.375rem;
  font-weight: 700;
}

.body {
  max-width: 20em;
  color: var(--secondary);
}

.action {
  width: min(100%, 18em);
  margin-top: 16px;
}
