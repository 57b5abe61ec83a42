import { desc, gte, lt, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { heartbeat, restores, type RestoreRow } from '../db/schema/restores';
import { found } from '../refusal';

// A beat is committed to the database, and only then copied to the photo store. So a database whose
// beat is behind one that we have seen has lost time. No two clocks are ever compared.

/** What one instance remembers. A restore under it cannot take this back. */
export interface HeartbeatMemory {
  latestBeatMs: number;
  /** When the latest restore was found, or 0. */
  restoreFoundAtMs: number;
}

function remember({ heartbeat: memory }: Context, beatMs: number): void {
  if (beatMs > memory.latestBeatMs) memory.latestBeatMs = beatMs;
}

/** Throws when the photo store is down. A store with no heartbeat in it shows nothing either way. */
export async function readCopy(ctx: Context): Promise<void> {
  remember(ctx, Date.parse((await ctx.photoStore.readHeartbeat()) ?? ''));
}

/** Writes nothing while the database is behind, since a new beat would hide the loss. */
export async function recordHeartbeat(ctx: Context): Promise<void> {
  const [row] = await ctx.db
    .update(heartbeat)
    .set({ atMs: sql`greatest(${heartbeat.atMs} + 1, extract(epoch from now()) * 1000)` })
    .where(gte(heartbeat.atMs, ctx.heartbeat.latestBeatMs))
    .returning();
  if (!row) return;
  remember(ctx, row.atMs);
  await ctx.photoStore.writeHeartbeat(new Date(row.atMs).toISOString());
}

/** Brings a database that is behind up to the latest beat, and resolves to the time that it lost. */
export async function takeLostTime(
  ctx: Context,
  tx: Db,
): Promise<Pick<RestoreRow, 'lostFrom' | 'lostUntil'> | null> {
  const { latestBeatMs } = ctx.heartbeat;
  const { atMs } = found((await tx.select().from(heartbeat).for('update'))[0]);
  if (atMs >= latestBeatMs) return null;
  await tx.update(heartbeat).set({ atMs: latestBeatMs });
  return { lostFrom: new Date(atMs), lostUntil: new Date(latestBeatMs) };
}

/** Whether time was lost, as far as this instance knows, and that has not been mended yet. */
export async function isStale(ctx: Context, db: Db): Promise<boolean> {
  // In this order, since one transaction brings the beat up and records the restore.
  const isBehind = (await db.$count(heartbeat, lt(heartbeat.atMs, ctx.heartbeat.latestBeatMs))) > 0;
  return isBehind || (await db.$count(restores, not(restores.mended))) > 0;
}

/** Ask before anything that cannot be undone. Throws when the photo store cannot vouch for it. */
export async function isUpToDate(ctx: Context): Promise<boolean> {
  await readCopy(ctx);
  return !(await isStale(ctx, ctx.db));
}

export async function readLatestRestore(db: Db): Promise<RestoreRow | undefined> {
  return (await db.select().from(restores).orderBy(desc(restores.foundAt)).limit(1))[0];
}
