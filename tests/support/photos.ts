import { randomBytes } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

/** 640 by 480, red above blue. Made from a PNG of that with libheif's `heif-enc -q 50`. */
export const HEIC_FILE = 'tests/support/registration.heic';

/** Only its first bytes say what it is. */
export const PDF_FILE = {
  name: 'scan',
  mimeType: 'application/octet-stream',
  buffer: Buffer.from('%PDF-1.7\n'),
};

const pictures = new Map<string, Promise<Buffer>>();

/** `jpeg` with one more segment after its first marker, as a camera adds its metadata. */
export function withSegment(jpeg: Buffer, marker: number, content: Buffer | string): Buffer {
  const body = Buffer.from(content);
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(body.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, body, jpeg.subarray(2)]);
}

/** A light half over a dark one, since a photo of one colour is refused. */
export function plainScene(width: number, height: number): Sharp {
  const skyAndRoad = Buffer.from([207, 224, 240, 138, 28, 28]);
  return sharp(skyAndRoad, { raw: { width: 1, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

/** A valid JPEG whose bytes differ on every call. Each size is encoded only once. */
export async function jpeg({ width = 1600, height = 1200 } = {}): Promise<Buffer> {
  const size = `${width}x${height}`;
  const picture = pictures.get(size) ?? plainScene(width, height).jpeg().toBuffer();
  pictures.set(size, picture);
  const COMMENT = 0xfe;
  return withSegment(await picture, COMMENT, randomBytes(16).toString('hex'));
}
