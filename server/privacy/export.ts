import { Readable } from 'node:stream';
import { and, eq, isNull } from 'drizzle-orm';
import { EXPORT_FILE_NAME } from '../../src/lib/contract/account';
import type { Context } from '../context';
import { photos } from '../db/schema/photos';
import { photoUrl } from '../photos/url';
import { readRiderRecords } from './rider-records';

export const EXPORT_HEADERS = {
  'content-type': 'application/json; charset=utf-8',
  'content-disposition': `attachment; filename="${EXPORT_FILE_NAME}"`,
};

async function inBase64(ctx: Context, photoId: string): Promise<string | null> {
  const bytes = await ctx.photoStore.get(photoId);
  return bytes && bytes.toString('base64');
}

/**
 * All that is held on a rider, as one JSON document. Photos come last and are read one at a time,
 * so a long history costs no more memory than its records do.
 */
export async function exportRider(
  ctx: Context,
  userId: string,
  { withPhotos = true }: { withPhotos?: boolean } = {},
): Promise<Readable> {
  const records = await readRiderRecords(ctx, userId);
  const held = await ctx.db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.userId, userId), isNull(photos.discardAt)));

  async function* document(): AsyncGenerator<string> {
    const opened = JSON.stringify(records, null, 2).slice(0, -'\n}'.length);
    yield `${opened},\n  "photos": [`;
    for (const [index, { id }] of held.entries()) {
      const jpegBase64 = withPhotos ? await inBase64(ctx, id) : undefined;
      yield `${index > 0 ? ',' : ''}\n    ${JSON.stringify({ id, url: photoUrl(id), jpegBase64 })}`;
    }
    yield '\n  ]\n}\n';
  }
  return Readable.from(document(), { objectMode: false });
}
