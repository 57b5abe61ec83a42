import pLimit from 'p-limit';
import type { Sharp } from 'sharp';
import {
  isLargeEnough,
  PHOTO_MAX_PIXELS,
  PHOTO_MIN_LONG_SIDE_PX,
} from '../../src/lib/domain/photo';
import { blankKind } from '../../src/lib/domain/photo-content';
import { readPixels, withImage } from './read-pixels';
import { pictureSegments, stripTo } from './strip-jpeg';

/** A photo whose header is in order, and whose pixels have not been looked at. */
export interface Undecoded {
  sent: Buffer;
  segments: Buffer[];
  width: number;
  height: number;
  /** EXIF's: 1 is upright. */
  orientation: number;
  isProgressive: boolean;
  /** Decoding it takes much memory or time, whatever the size of its file. */
  isCostly: boolean;
  isDocument: boolean;
}

export interface Refused {
  problem: string;
}

const NOT_A_JPEG = { problem: 'This is not a complete JPEG photo.' };
const BLANK = { problem: 'This photo shows nothing. Uncover the lens, and take it again.' };
const TURNED_QUALITY = 85;
const INTERIM_QUALITY = 95;
/** Above these a photo is costly. One that is progressive or has to be turned is held whole. */
const ORDINARY_PIXELS = { streamed: 13e6, heldWhole: 3e6 };

/** By orientation. sharp mirrors first, and turns afterwards. */
const UPRIGHT: Record<number, (image: Sharp) => Sharp> = {
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flip().rotate(90),
  6: (image) => image.rotate(90),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(270),
};

/** Decoding shares Node's four worker threads with file I/O, which is left one of them. */
const decoding = pLimit(3);

/** Refuses what can be refused without decoding. */
export async function inspectPhoto(
  sent: Buffer,
  isDocument: boolean,
): Promise<Undecoded | Refused> {
  // First, so that none of libvips's other decoders is ever given an upload.
  const segments = pictureSegments(sent);
  if (!segments) return NOT_A_JPEG;
  const header = await withImage(sent, { limitInputPixels: false }, (image) =>
    image.metadata(),
  ).catch(() => null);
  if (!header) return NOT_A_JPEG;
  const { width, height, orientation = 1, isProgressive } = header;
  if (width * height > PHOTO_MAX_PIXELS) {
    return { problem: `A photo can have at most ${PHOTO_MAX_PIXELS / 1e6} megapixels.` };
  }
  if (!isDocument && !isLargeEnough({ width, height })) {
    return { problem: `A photo needs at least ${PHOTO_MIN_LONG_SIDE_PX} px on its long side.` };
  }
  const read = isProgressive || orientation in UPRIGHT ? 'heldWhole' : 'streamed';
  const isCostly = width * height > ORDINARY_PIXELS[read];
  return { sent, segments, width, height, orientation, isProgressive, isCostly, isDocument };
}

/** Optimised coding would hold a second copy of the whole picture. */
function encode(jpeg: Buffer, quality: number, change = (image: Sharp) => image): Promise<Buffer> {
  return withImage(jpeg, {}, (image) =>
    change(image).keepIccProfile().jpeg({ quality, optimiseCoding: false }).toBuffer(),
  );
}

async function decode(photo: Undecoded): Promise<{ jpeg: Buffer } | Refused> {
  const { width, height, orientation, isProgressive, isCostly, isDocument } = photo;
  const stripped = stripTo(photo.segments, photo.sent);
  const turn = UPRIGHT[orientation];
  // Reading a progressive picture holds it whole, and so does turning it: one after the other, then.
  const flat =
    turn && isProgressive && isCostly ? await encode(stripped, INTERIM_QUALITY) : stripped;
  const pixels = await readPixels(flat, width, height);
  // Whether a pale document can be read is for the insurer to judge.
  if (!isDocument && blankKind(pixels)) return BLANK;
  return { jpeg: turn ? await encode(flat, TURNED_QUALITY, turn) : flat };
}

/** The photo as it is stored, upright and without metadata, or why it is refused. It uses up `sent`. */
export function decodePhoto(photo: Undecoded): Promise<{ jpeg: Buffer } | Refused> {
  return decoding(() => decode(photo)).catch(() => NOT_A_JPEG);
}
