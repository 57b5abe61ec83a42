import { isLargeEnough, PHOTO_MAX_BYTES, PHOTO_MIN_LONG_SIDE_PX } from '../domain/photo';

export type Shot =
  | { kind: 'photo'; jpeg: Blob }
  | { kind: 'cancelled' }
  | { kind: 'denied' }
  | { kind: 'no_camera' }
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

export const UNREADABLE: Shot = {
  kind: 'retake',
  reason: 'That photo could not be read. Take it again.',
};
const TOO_SMALL: Shot = {
  kind: 'retake',
  reason: `That photo is too small. Take one at least ${PHOTO_MIN_LONG_SIDE_PX} pixels on its long side.`,
};

/** Drawing on a canvas leaves every piece of metadata behind, the location included. */
export async function encodePhoto(
  source: CanvasImageSource,
  size: { width: number; height: number },
  use: PhotoUse,
): Promise<Shot> {
  // Whether a small document can be read is for the insurer to judge.
  if (use === 'trip' && !isLargeEnough(size)) return TOO_SMALL;
  const { longSidePx, qualities, budgetBytes } = USES[use];
  const scale = Math.min(1, longSidePx / Math.max(size.width, size.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(size.width * scale));
  canvas.height = Math.max(1, Math.round(size.height * scale));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) return UNREADABLE;

  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  // WebKit can draw nothing of a video, with no error, and a blank must not pass for a photo.
  if (use === 'trip' && context.getImageData(0, 0, 1, 1).data[3] === 0) return UNREADABLE;
  // JPEG has no transparency, and a scan's would turn black.
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);

  let jpeg: Blob | null = null;
  for (const quality of qualities) {
    jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', quality));
    if (!jpeg || jpeg.size <= budgetBytes) break;
  }
  // iOS caps the memory of all canvases together, and is slow to collect them.
  canvas.width = 0;
  return jpeg && jpeg.size <= PHOTO_MAX_BYTES ? { kind: 'photo', jpeg } : UNREADABLE;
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
