import { and, eq, inArray, lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../../src/lib/domain/time';
import { readReviewAccount } from '../auth/review-code';
import type { Context } from '../context';
import { tripsOfRestore } from '../cover/restore';
import { settlementContext } from '../cover/settlement-context';
import { photos } from '../db/schema/photos';
import { deletionRequests } from '../db/schema/privacy';
import type { RestoreRow } from '../db/schema/restores';
import { readCopy, readLatestRestore } from '../heartbeat/heartbeat';
import { listInsurerKeys } from '../insurer/keys';
import type { StoredPhoto } from '../photos/store';
import { ProcessorError } from '../settlement/processor';
import { catchUpWithAirwallex, type CatchUp } from '../settlement/reconcile';
import { mendLostTime } from './mend';

export interface RestoreReport extends RestoreRow {
  trips: Awaited<ReturnType<typeof tripsOfRestore>>;
  /** The requests from before the restore that are waiting again. */
  deletions: { userId: string; processAfter: Date }[];
  /** Null when Airwallex could not be read. */
  money: CatchUp | null;
  photosWithoutRow: StoredPhoto[];
  /** These work now, and may have been revoked in the lost time. */
  liveKeys: { id: string; name: string }[];
  reviewCodeOf: string | null;
}

/** Airwallex dates a payment by its own clock, and from when it was first asked for. */
const AIRWALLEX_MARGIN_MS = 10 * MINUTE_MS;
const REMOVALS_AT_ONCE = 8;

/** A row is written before its file, so these can only come from time that a restore has lost. */
async function photosWithoutRow({ db, photoStore }: Context): Promise<StoredPhoto[]> {
  const without: StoredPhoto[] = [];
  for await (const page of photoStore.list()) {
    const ids = page.map(({ id }) => id);
    const rows = await db.select({ id: photos.id }).from(photos).where(inArray(photos.id, ids));
    const known = new Set(rows.map(({ id }) => id));
    without.push(...page.filter(({ id }) => !known.has(id)));
  }
  return without.sort((a, b) => Number(a.storedAt) - Number(b.storedAt));
}

/**
 * Finishes mending the latest restore and says how it stands, or resolves to null if there has been
 * none. It writes no heartbeat, so a run against the wrong database cannot mislead the right one.
 */
export async function reportRestore(ctx: Context, lostSince?: Date): Promise<RestoreReport | null> {
  await readCopy(ctx);
  await mendLostTime(ctx, lostSince);
  const restore = await readLatestRestore(ctx.db);
  if (!restore) return null;

  const lost = {
    from: new Date(Math.max(0, restore.lostFrom.getTime() - AIRWALLEX_MARGIN_MS)),
    to: new Date(restore.foundAt.getTime() + AIRWALLEX_MARGIN_MS),
  };
  const money = await catchUpWithAirwallex(settlementContext(ctx), lost).catch((error: unknown) => {
    if (error instanceof ProcessorError) return null;
    throw error;
  });
  const { userId, processAfter, status, requestedAt, seq } = deletionRequests;
  const keys = await listInsurerKeys(ctx.db);
  return {
    ...restore,
    trips: await tripsOfRestore(ctx.db, restore),
    deletions: await ctx.db
      .select({ userId, processAfter })
      .from(deletionRequests)
      .where(and(eq(status, 'received'), lte(requestedAt, restore.foundAt)))
      .orderBy(seq),
    money,
    photosWithoutRow: await photosWithoutRow(ctx),
    liveKeys: keys.filter(({ revokedAt }) => !revokedAt).map(({ id, name }) => ({ id, name })),
    reviewCodeOf: (await readReviewAccount(ctx.db))?.email ?? null,
  };
}

/** `count` is what an earlier report said, so that nothing goes which nobody has looked at. */
export async function removePhotosWithoutRow(
  { photoStore }: Context,
  { photosWithoutRow: photos }: RestoreReport,
  count: number,
): Promise<void> {
  if (count !== photos.length) {
    throw new Error(`Photos with no record: ${photos.length}, not ${count}. None was removed.`);
  }
  await pLimit(REMOVALS_AT_ONCE).map(photos, ({ id }) => photoStore.remove(id));
}
