import sharp, { type Sharp, type SharpOptions } from 'sharp';
import type { Pixels } from '../../src/lib/domain/photo-content';

/** libjpeg can decode each block of this many pixels a side to one, which skips most of its work. */
const BLOCK_PX = 8;

// No image is read twice, so libvips's cache would only hold on to memory.
sharp.cache(false);

let complaints = 0;

/**
 * The server's only way to libvips. It has one queue of warnings for the whole process, which
 * whichever call ends next reports, as events or in its error. So they are all counted here.
 */
export async function withImage<Result>(
  jpeg: Buffer,
  options: SharpOptions,
  use: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  try {
    return await use(sharp(jpeg, options).on('warning', () => (complaints += 1)));
  } catch (error) {
    complaints += 1;
    throw error;
  }
}

/** Resolves to a small copy of the picture. Rejects if it is damaged, which its header does not show. */
export async function readPixels(jpeg: Buffer, width: number, height: number): Promise<Pixels> {
  const read = (part: (image: Sharp) => Sharp) =>
    withImage(jpeg, { ignoreIcc: true }, (image) =>
      part(image).raw().toBuffer({ resolveWithObject: true }),
    );
  // sharp decodes by blocks only for a size that is smaller still.
  const shrunk = (side: number): number => Math.max(1, Math.floor(side / (BLOCK_PX + 1)));

  const before = complaints;
  const { data, info } = await read((image) =>
    image.resize(shrunk(width), shrunk(height), { fit: 'fill', kernel: 'linear' }),
  );
  // Shrinking drops a part block at the bottom, and only warns of damage in the last 64 rows.
  if (height % BLOCK_PX !== 0 || complaints !== before) {
    // Asking for a pixel of the last row decodes every row.
    await read((image) => image.extract({ left: 0, top: height - 1, width: 1, height: 1 }));
  }
  return { data, width: info.width, height: info.height, channels: info.channels };
}
