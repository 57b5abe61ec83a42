.drawing,
.garage {
  display: block;
  width: 100%;
  overflow: visible;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5px;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.garage {
  max-width: 400px;
}

.drawing :not(.spokes),
.garage :not(.spokes) {
  vector-effect: non-scaling-stroke;
}

.body {
  fill: currentColor;
  fill-opacity: 0.08;
}

.fine {
  stroke-width: 1px;
  stroke-opacity: 0.7;
}

/* A dashed ring as thick as the wheel is deep reads as wire spokes. */
.spokes {
  stroke-width: 8px;
  stroke-dasharray: 0.5 2.05;
  stroke-linecap: butt;
  stroke-opacity: 0.7;
}
