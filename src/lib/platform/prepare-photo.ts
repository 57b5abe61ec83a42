import { isLargeEnough, PHOTO_MAX_BYTES, PHOTO_MIN_LONG_SIDE_PX } from '../domain/photo';
import { blankKind, wasReplaced } from '../domain/photo-content';

export type Shot =
  | { kind: 'photo'; jpeg: Blob }
  | { kind: 'cancelled' | 'denied' | 'no_camera' }
  | { kind: 'retake'; reason: string };

/**
 * A trip's photos go up over one bar of signal, and a document has small print. Browsers mean
 * different things by one quality, so it steps down until the photo fits its budget.
 */
const USES = {
  trip: { longSidePx: 1440, qualities: [0.62, 0.52, 0.42], budgetBytes: 140_000 },
  document: { longSidePx: 2400, qualities: [0.85, 0.7, 0.5], budgetBytes: 1_000_000 },
};
export type PhotoUse = keyof typeof USES;

export const retake = (reason: string): Shot => ({ kind: 'retake', reason });

export const UNREADABLE = retake('That photo could not be read. Take it again.');
const TOO_SMALL = retake(
  `That photo is too small. Take one at least ${PHOTO_MIN_LONG_SIDE_PX} pixels on its long side.`,
);
const REPLACED = retake(
  'This browser replaces photos with a pattern, to resist fingerprinting. Allow this site to use canvas image data, at the icon beside the address, or use another browser.',
);
const BLANK = {
  black:
    'That photo is black. Uncover the lens, add light, or turn camera access on in your phone’s quick settings.',
  one_colour:
    'That photo is all one colour. Check that nothing covers the lens, and stand back to fit the vehicle in.',
};

/** The server reads a photo fastest when its height is a whole number of JPEG's blocks. */
const JPEG_BLOCK_PX = 8;

/** Writes a few pixels and reads them back. The canvas is left clear. */
function replacesPixels(context: CanvasRenderingContext2D): boolean {
  const drawn = new ImageData(Math.min(8, context.canvas.width), 1);
  for (let at = 0; at < drawn.data.length; at += 4) drawn.data.set([40, 120, 200, 255], at);
  context.putImageData(drawn, 0, 0);
  const readBack = context.getImageData(0, 0, drawn.width, 1);
  context.clearRect(0, 0, drawn.width, 1);
  return wasReplaced(drawn.data, readBack.data);
}

function refuseIfBlank(context: CanvasRenderingContext2D): Shot | null {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  // WebKit can draw nothing of a video, with no error.
  if (data[3] === 0) return UNREADABLE;
  const kind = blankKind({ data, width, height, channels: 4 });
  return kind && retake(BLANK[kind]);
}

async function toJpeg(context: CanvasRenderingContext2D, use: PhotoUse): Promise<Shot> {
  const { canvas } = context;
  const { qualities, budgetBytes } = USES[use];
  // JPEG has no transparency, and a scan's would turn black.
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);

  let jpeg: Blob | null = null;
  for (const quality of qualities) {
    jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', quality));
    if (!jpeg || jpeg.size <= budgetBytes) break;
  }
  return jpeg && jpeg.size <= PHOTO_MAX_BYTES ? { kind: 'photo', jpeg } : UNREADABLE;
}

/** Drawing on a canvas leaves every piece of metadata behind, the location included. */
export async function encodePhoto(
  source: CanvasImageSource,
  size: { width: number; height: number },
  use: PhotoUse,
): Promise<Shot> {
  // Whether a small or pale document can be read is for the insurer to judge.
  const isOfTrip = use === 'trip';
  if (isOfTrip && !isLargeEnough(size)) return TOO_SMALL;
  const scale = Math.min(1, USES[use].longSidePx / Math.max(size.width, size.height));
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = isOfTrip ? height - (height % JPEG_BLOCK_PX) : height;
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) return UNREADABLE;
    if (replacesPixels(context)) return REPLACED;
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, width, height);
    return (isOfTrip ? refuseIfBlank(context) : null) ?? (await toJpeg(context, use));
  } finally {
    // iOS caps the memory of all canvases together, and is slow to collect them.
    canvas.width = 0;
  }
}

/** Turns any image that this device can decode into an upright JPEG within the limits. */
export async function preparePhoto(image: Blob, use: PhotoUse): Promise<Shot> {
  // Unlike createImageBitmap, an element follows the EXIF orientation in every WebView.
  const element = new Image();
  const url = URL.createObjectURL(image);
  try {
    await new Promise((resolve, reject) => {
      element.onload = resolve;
      element.onerror = reject;
      element.src = url;
    });
    const size = { width: element.naturalWidth, height: element.naturalHeight };
    return await encodePhoto(element, size, use);
  } catch {
    return UNREADABLE;
  } finally {
    URL.revokeObjectURL(url);
  }
}
