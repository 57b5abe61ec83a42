import { Readable } from 'node:stream';
import { and, eq, isNull } from 'drizzle-orm';
import { EXPORT_FILE_NAME } from '../../src/lib/contract/account';
import type { Context } from '../context';
import { tripRecordsOf } from '../cover/export-sessions';
import { photos } from '../db/schema/photos';
import { photoUrl } from '../photos/url';
import { readRiderRecords } from './rider-records';

export const EXPORT_HEADERS = {
  'content-type': 'application/json; charset=utf-8',
  'content-disposition': `attachment; filename="${EXPORT_FILE_NAME}"`,
};

async function* photosOf(ctx: Context, userId: string, withBytes: boolean): AsyncGenerator<object> {
  const held = await ctx.db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.userId, userId), isNull(photos.discardAt)));
  for (const { id } of held) {
    const jpeg = withBytes ? await ctx.photoStore.get(id) : null;
    yield { id, url: photoUrl(id), jpegBase64: jpeg?.toString('base64') };
  }
}

/** One more member of an object that is being written: a list, an item at a time. */
async function* listMember(name: string, items: AsyncIterable<object>): AsyncGenerator<string> {
  yield `,\n  "${name}": [`;
  let separator = '';
  for await (const item of items) {
    yield separator + `\n${JSON.stringify(item, null, 2)}`.replaceAll('\n', '\n    ');
    separator = ',';
  }
  yield '\n  ]';
}

/**
 * All that is held on a rider, as one JSON document. Trips and photos are read as it is sent, so
 * a long history costs no more memory than a short one.
 */
export async function exportRider(
  ctx: Context,
  userId: string,
  { withPhotos = true }: { withPhotos?: boolean } = {},
): Promise<Readable> {
  const records = await readRiderRecords(ctx, userId);
  async function* document(): AsyncGenerator<string> {
    yield JSON.stringify(records, null, 2).slice(0, -'\n}'.length);
    yield* listMember('sessions', tripRecordsOf(ctx, userId));
    yield* listMember('photos', photosOf(ctx, userId, withPhotos));
    yield '\n}\n';
  }
  return Readable.from(document(), { objectMode: false });
}
