import pLimit from 'p-limit';
import sharp from 'sharp';
import {
  isLargeEnough,
  PHOTO_MAX_PIXELS,
  PHOTO_MIN_LONG_SIDE_PX,
} from '../../src/lib/domain/photo';
import { stripJpeg } from './strip-jpeg';

export type Checked = { jpeg: Buffer } | { problem: string };

const NOT_A_JPEG = { problem: 'This is not a complete JPEG photo.' };
const ROTATED_QUALITY = 85;

// No image is read twice, so libvips's cache would only hold on to memory.
sharp.cache(false);
/** Decoding shares Node's four worker threads with file I/O, which is left one of them. */
const decoding = pLimit(3);

async function decode(sent: Buffer, stripped: Buffer, isDocument: boolean): Promise<Checked> {
  const { width, height, orientation } = await sharp(sent, { limitInputPixels: false }).metadata();
  if (width * height > PHOTO_MAX_PIXELS) {
    return { problem: `A photo can have at most ${PHOTO_MAX_PIXELS / 1e6} megapixels.` };
  }
  if (!isDocument && !isLargeEnough({ width, height })) {
    return { problem: `A photo needs at least ${PHOTO_MIN_LONG_SIDE_PX} px on its long side.` };
  }
  if (orientation !== undefined && orientation > 1) {
    const upright = sharp(sent).autoOrient().keepIccProfile();
    return { jpeg: await upright.jpeg({ quality: ROTATED_QUALITY }).toBuffer() };
  }
  // A damaged JPEG's header reads well. Asking for a pixel of the last row decodes every row and
  // keeps none. Shrink-on-load is a little cheaper, but overlooks damage in the last 64 rows.
  await sharp(stripped, { ignoreIcc: true })
    .extract({ left: 0, top: height - 1, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { jpeg: stripped };
}

/** The photo as it is stored, upright and without metadata, or why it is refused. */
export async function checkPhoto(sent: Buffer, isDocument: boolean): Promise<Checked> {
  // First, so that none of libvips's other decoders is ever given an upload.
  const stripped = stripJpeg(sent);
  if (!stripped) return NOT_A_JPEG;
  return decoding(() => decode(sent, stripped, isDocument)).catch(() => NOT_A_JPEG);
}
