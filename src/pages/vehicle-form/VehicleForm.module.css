.types {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 7.5rem), 1fr));
  gap: 12px;
}

.type {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 14px 12px 10px;
  border: 2px solid transparent;
  border-radius: var(--corner);
  background: var(--surface);
  color: var(--secondary);
  font-size: var(--small);
  font-weight: 600;
}

.type svg {
  max-width: 112px;
}

.type span {
  display: flex;
  align-items: center;
  gap: 8px;
}

.type span::before {
  content: '';
  flex: none;
  width: 18px;
  height: 18px;
  box-sizing: border-box;
  border: 2px solid var(--outline);
  border-radius: 50%;
}

.type:has(:checked) {
  border-color: var(--tint);
  color: var(--text);
}

.type:has(:checked) span::before {
  border: 6px solid var(--tint);
}

/* The real control lies unseen over the whole of what is drawn for it. */
.type input,
.upload input {
  position: absolute;
  z-index: 1;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.type:has(:focus-visible),
.upload label:has(:focus-visible) {
  outline: 2px solid var(--tint);
}

.type:active,
.upload label:active {
  box-shadow: inset 0 0 0 100vmax var(--pressed);
}

.upload label {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  padding: 12px var(--inset);
  color: var(--tint);
  outline-offset: -2px;
}

.upload p {
  padding-inline: var(--inset);
}
