import { eq, not } from 'drizzle-orm';
import type { Context } from '../context';
import { unconfirmOpenTrips } from '../cover/restore';
import type { Db } from '../db/database';
import { restores, type RestoreRow } from '../db/schema/restores';
import { readCopy, readLatestRestore, recordHeartbeat, takeLostTime } from '../heartbeat/heartbeat';
import { keepUploadsUnderWay } from '../photos/discard';
import { restartWaitingPeriods } from '../privacy/request';
import { hurryScan } from '../settlement/scan';

/** Records a loss once, with the mending that must happen only once. */
async function record(
  ctx: Context,
  tx: Db,
  lost: Pick<RestoreRow, 'lostFrom' | 'lostUntil'>,
): Promise<void> {
  const restore = { ...lost, foundAt: new Date(ctx.clock.now()) };
  const [isNew] = await tx.insert(restores).values(restore).onConflictDoNothing().returning();
  if (!isNew) return;
  await restartWaitingPeriods(ctx, tx);
  await keepUploadsUnderWay(tx, lost.lostFrom);
  await hurryScan(tx);
  ctx.log.warn(lost, 'The database has lost time. Run `pay-per-use-vehicle restore` for a report');
}

/**
 * Mends any loss that the latest beat shows, or that an operator declares by `lostSince`. It may be
 * cut short, and run on several instances at once.
 */
export async function mendLostTime(ctx: Context, lostSince?: Date): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const shown = await takeLostTime(ctx, tx);
    const lost = lostSince ? { lostFrom: lostSince, lostUntil: new Date() } : shown;
    if (lost) await record(ctx, tx, lost);
  });
  ctx.heartbeat.restoreFoundAtMs = (await readLatestRestore(ctx.db))?.foundAt.getTime() ?? 0;
  for (const restore of await ctx.db.select().from(restores).where(not(restores.mended))) {
    const mended = await unconfirmOpenTrips(ctx, restore.foundAt);
    if (mended)
      await ctx.db.update(restores).set({ mended }).where(eq(restores.lostFrom, restore.lostFrom));
  }
}

/** One beat. It never throws, so that no other work waits for the photo store. */
export async function keepHeartbeat(ctx: Context): Promise<void> {
  try {
    // What this instance remembers can show a loss even while the store is down.
    await readCopy(ctx).finally(() => mendLostTime(ctx));
    await recordHeartbeat(ctx);
  } catch (err) {
    ctx.log.warn({ err }, 'The heartbeat failed, so a restore may go unnoticed and erasure waits');
  }
}
