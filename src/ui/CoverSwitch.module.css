.track {
  flex: none;
  width: 76px;
  height: 44px;
  padding: 4px;
  border-radius: 22px;
  background: var(--outline);
  direction: ltr;
}

.thumb {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: #ffffff;
  color: #5c5c64;
  font-size: 16px;
  transition:
    translate 180ms ease-out,
    scale 100ms;
}

.track:active:enabled .thumb {
  scale: 0.88;
}

.track:disabled {
  background: var(--separator);
}

.track:disabled .thumb {
  opacity: 0.6;
}

.on {
  background: var(--on-covered);
}

.on .thumb {
  translate: 32px;
  background: var(--covered);
  color: var(--on-covered);
}

@media (forced-colors: active) {
  .track,
  .thumb {
    outline: 2px solid;
  }
}
