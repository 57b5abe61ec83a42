/** A decoded picture, row by row. Each pixel begins with its red, green and blue. */
export interface Pixels {
  data: ArrayLike<number>;
  width: number;
  height: number;
  channels: number;
}

/** Averaging over cells this large removes a sensor's noise, and keeps the shapes of a scene. */
const GRID = { columns: 32, rows: 24 };
/** A cell is averaged from at most this many pixels a side, so a large photo costs no more. */
const SAMPLES_PER_SIDE = 12;

/**
 * In grey levels, of 255. A covered lens gives from 0 to about 4, and the flattest of real photos
 * about 15. The limit is at the low end, because a wrong refusal leaves a rider without cover.
 */
export const MIN_CONTRAST = 4;
/** A blank photo that is darker than this is called black. */
const BLACK_BELOW = 40;
/** Some browsers add a little noise to each pixel, which does a photo no harm. */
const HARMLESS_NOISE = 24;

function cellGrey({ data, width, height, channels }: Pixels, column: number, row: number): number {
  const [cellWidth, cellHeight] = [width / GRID.columns, height / GRID.rows];
  const stepX = Math.max(1, cellWidth / SAMPLES_PER_SIDE);
  const stepY = Math.max(1, cellHeight / SAMPLES_PER_SIDE);
  let [sum, count] = [0, 0];
  for (let y = row * cellHeight; y < (row + 1) * cellHeight; y += stepY) {
    for (let x = column * cellWidth; x < (column + 1) * cellWidth; x += stepX) {
      const at = (Math.min(y | 0, height - 1) * width + Math.min(x | 0, width - 1)) * channels;
      sum += 0.299 * (data[at] ?? 0) + 0.587 * (data[at + 1] ?? 0) + 0.114 * (data[at + 2] ?? 0);
      count += 1;
    }
  }
  return sum / count;
}

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The mean and the standard deviation of the picture's greys, once it is shrunk to the grid. */
export function measureLight(pixels: Pixels): { brightness: number; contrast: number } {
  const greys = Array.from({ length: GRID.columns * GRID.rows }, (_, cell) =>
    cellGrey(pixels, cell % GRID.columns, Math.floor(cell / GRID.columns)),
  );
  const brightness = mean(greys);
  return { brightness, contrast: Math.sqrt(mean(greys.map((grey) => (grey - brightness) ** 2))) };
}

/** Null for a photo that shows something, however dim. Nothing tries to recognise a vehicle. */
export function blankKind(pixels: Pixels): 'black' | 'one_colour' | null {
  const { brightness, contrast } = measureLight(pixels);
  if (contrast >= MIN_CONTRAST) return null;
  return brightness < BLACK_BELOW ? 'black' : 'one_colour';
}

/** Whether a browser gave back other pixels than those drawn, as some do to resist fingerprinting. */
export function wasReplaced(drawn: Uint8ClampedArray, readBack: Uint8ClampedArray): boolean {
  return drawn.some((value, at) => Math.abs(value - (readBack[at] ?? 0)) > HARMLESS_NOISE);
}
