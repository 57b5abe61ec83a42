.guide {
  display: block;
  width: 100%;
  height: 100%;
  fill: none;
  stroke-width: 1.4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.vehicle {
  fill: var(--surface);
  stroke: var(--text);
}

.forward {
  stroke: var(--secondary);
}

.camera {
  fill: var(--tint);
}

.sight {
  opacity: 0.18;
}

.glyph {
  fill: none;
  stroke: var(--on-tint);
}
