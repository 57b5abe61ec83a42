.document {
  display: block;
  width: 100%;
  height: 220px;
  padding: 12px;
  object-fit: contain;
}
