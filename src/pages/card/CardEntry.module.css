.fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

/* A frame whose colour scheme differs from its parent's is given an opaque ground. */
.frame iframe {
  display: block;
  color-scheme: light;
}

/* 3-D Secure's smallest window is 250 by 400, and banks draw it for a white page. */
.challenge {
  overflow: auto;
  border-radius: var(--corner);
  background: #ffffff;
  color: #111114;
  color-scheme: light;
}

.challenge:empty {
  display: none;
}

.challenge iframe {
  display: block;
  width: 100%;
  min-height: 400px;
  border: 0;
}
