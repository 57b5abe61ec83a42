.preview {
  display: grid;
  justify-items: center;
  gap: 8px;
  width: 100%;
  padding: 12px;
  color: var(--tint);
  font-size: var(--small);
}

.preview:active {
  background: var(--pressed);
}

.document {
  width: 100%;
  height: 196px;
  object-fit: contain;
}
