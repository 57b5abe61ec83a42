const WIDTH_PX = 1920;
const HEIGHT_PX = 1080;
const FRAME_MS = 100;

const COUPE =
  'M430 740 C420 660 520 630 900 610 C980 510 1080 490 1200 505 C1330 525 1450 620 1500 690 L1490 740 Z';
const SIDE_WINDOW = 'M950 612 C1010 535 1090 525 1180 535 C1230 545 1270 575 1295 612 Z';

function drawScene(pen: CanvasRenderingContext2D): void {
  const fill = (colour: string, path: string) => {
    pen.fillStyle = colour;
    pen.fill(new Path2D(path));
  };
  const disc = (x: number, radius: number) =>
    `M${x - radius} 740 a${radius} ${radius} 0 1 0 ${2 * radius} 0 a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  fill('#cfe0f0', `M0 0 H${WIDTH_PX} V${HEIGHT_PX} H0 Z`);
  fill('#a3b5a6', `M0 640 C400 420 700 560 1000 600 S1600 440 ${WIDTH_PX} 560 V780 H0 Z`);
  fill('#4a4d55', `M0 760 H${WIDTH_PX} V${HEIGHT_PX} H0 Z`);
  fill('#8f1d26', COUPE);
  fill('#e4edf5', SIDE_WINDOW);
  for (const x of [640, 1280]) {
    fill('#16161a', disc(x, 88));
    fill('#c9ccd2', disc(x, 48));
  }
  pen.textAlign = 'center';
  pen.fillStyle = '#111114';
  pen.font = 'bold 76px system-ui, sans-serif';
  pen.fillText('SIMULATED CAMERA', WIDTH_PX / 2, 300);
}

/** The server refuses the same bytes twice, so each frame says something that no other does. */
function drawFrame(pen: CanvasRenderingContext2D): void {
  drawScene(pen);
  pen.fillStyle = 'white';
  pen.font = '36px ui-monospace, monospace';
  pen.fillText(crypto.randomUUID(), WIDTH_PX / 2, 930);
}

/** Stands in for `getUserMedia` on a computer with no suitable camera. */
export function openCamera(): MediaStream {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH_PX;
  canvas.height = HEIGHT_PX;
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw on a canvas');
  const stream = canvas.captureStream();
  drawFrame(pen);
  const timer = setInterval(() => {
    if (stream.active) drawFrame(pen);
    else clearInterval(timer);
  }, FRAME_MS);
  return stream;
}
