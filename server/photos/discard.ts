import {
  and,
  between,
  eq,
  inArray,
  isNull,
  lte,
  notInArray,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { photos } from '../db/schema/photos';
import { isUpToDate } from '../heartbeat/heartbeat';

const BATCH_SIZE = 50;
/** Longer than any request lasts. After it, the sweep removes what a killed server left behind. */
export const UNCLAIMED_LIFETIME_MS = HOUR_MS;

/** Nobody can read the photos once `tx` commits, and `removeDiscarded` then removes them. */
export async function discardPhotos(tx: Db, ids: string[], now: Date): Promise<void> {
  if (ids.length > 0)
    await tx.update(photos).set({ discardAt: now }).where(inArray(photos.id, ids));
}

/** As `discardPhotos`, for all of a rider's photos that none of the subqueries in `kept` lists. */
export async function discardPhotosExcept(
  tx: Db,
  userId: string,
  kept: SQLWrapper[],
  now: Date,
): Promise<void> {
  const unlisted = kept.map((ids) => notInArray(photos.id, ids));
  // One that is already marked may be mid-upload. Removing its row now would orphan the file.
  await tx
    .update(photos)
    .set({ discardAt: now })
    .where(and(eq(photos.userId, userId), isNull(photos.discardAt), ...unlisted));
}

/**
 * An upload that a backup caught half way may have become a trip in the time that was lost, so its
 * photos stay until their rider is erased. The backup was made within a minute of `lastBeat`.
 */
export async function keepUploadsUnderWay(tx: Db, lastBeat: Date): Promise<void> {
  const from = new Date(lastBeat.getTime() + MINUTE_MS);
  const to = new Date(from.getTime() + UNCLAIMED_LIFETIME_MS);
  await tx
    .update(photos)
    .set({ discardAt: null })
    .where(between(photos.discardAt, from, to));
}

/** Files go first: a row without its file is tried again, but a file without its row is lost. */
export async function removePhotos(ctx: Context, which: SQL | undefined): Promise<boolean> {
  const rows = await ctx.db
    .select({ id: photos.id })
    .from(photos)
    .where(which)
    .limit(BATCH_SIZE)
    // Waits for a transaction that is keeping one of them, and then leaves that one alone.
    .for('share');
  const ids = rows.map(({ id }) => id);
  if (ids.length === 0) return false;
  await Promise.all(ids.map((id) => ctx.photoStore.remove(id)));
  await ctx.db.delete(photos).where(inArray(photos.id, ids));
  return ids.length === BATCH_SIZE;
}

function isDue(ctx: Context): SQL {
  return lte(photos.discardAt, new Date(ctx.clock.now()));
}

/** Removes every photo that is due, or only one rider's. */
export async function removeDiscarded(ctx: Context, userId?: string): Promise<void> {
  const due = and(isDue(ctx), userId === undefined ? undefined : eq(photos.userId, userId));
  for (let more = true; more;) more = await removePhotos(ctx, due);
}

export async function sweepDiscarded(ctx: Context): Promise<boolean> {
  const anyDue = (await ctx.db.$count(photos, isDue(ctx))) > 0;
  return anyDue && (await isUpToDate(ctx)) && removePhotos(ctx, isDue(ctx));
}
