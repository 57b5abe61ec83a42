import { inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { photos } from '../db/schema/photos';
import type { StoredPhoto } from './store';

/** A row is written before its file, so these can only come from time that a restore has lost. */
export async function photosWithoutRow({ db, photoStore }: Context): Promise<StoredPhoto[]> {
  const without: StoredPhoto[] = [];
  for await (const page of photoStore.list()) {
    const ids = page.map(({ id }) => id);
    const rows = await db.select({ id: photos.id }).from(photos).where(inArray(photos.id, ids));
    const known = new Set(rows.map(({ id }) => id));
    without.push(...page.filter(({ id }) => !known.has(id)));
  }
  return without.sort((a, b) => Number(a.storedAt) - Number(b.storedAt));
}
