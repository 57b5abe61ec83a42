import { and, eq, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import {
  AUTO_OFF_AFTER_MS,
  AUTO_OFF_WARNING_MS,
  hasRunOut,
  LATE_ABANDON_WINDOW_MS,
} from '../../src/lib/domain/session';
import { HOUR_MS, SECOND_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { prepared, type Slots } from '../db/prepared';
import { earlyAbandons, sessions } from '../db/schema/sessions';
import type { Sweep } from '../jobs/sweep';
import { found } from '../refusal';
import { closeSession } from './close';
import { lockSession } from './find-sessions';
import { saveSession } from './save-session';
import { endingAt, startOf } from './session-view';

const BATCH_SIZE = 200;
/** Leaves most of the pool to riders while a backlog clears. */
const RIDERS_AT_ONCE = 4;
/** Only the charge waits for this. Every reader applies auto-off at the moment it falls due. */
const SWEEP_EVERY_MS = 15 * SECOND_MS;

function runningFor(durationMs: number, nowMs: number): SQL | undefined {
  return and(
    sql`${sessions.state} = 'active'`,
    lte(sessions.startedAt, new Date(nowMs - durationMs)),
  );
}

const selectRunning = prepared((db, { userId }: Slots<{ userId: string }>) =>
  db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, userId), sql`${sessions.state} = 'active'`)),
);

/** Writes the auto-offs that are due for one rider, whose lock the caller holds. */
export async function closeOverdue(ctx: Context, tx: Db, userId: string): Promise<void> {
  const nowMs = ctx.clock.now();
  const running = await selectRunning(tx, { userId });
  const overdue = running.filter((row) => hasRunOut(startOf(row), nowMs));
  for (const row of overdue) await closeSession(ctx, tx, row, 'auto_off', endingAt(row, nowMs));
}

export function acknowledgeAutoOff(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    found(await lockSession(tx, userId, id));
    // The notice can be read before the sweep has run, which would then raise it again.
    await closeOverdue(ctx, tx, userId);
    await saveSession(tx, id, { autoOffNoticeDue: false });
  });
}

async function sweepAutoOffs(ctx: Context): Promise<boolean> {
  const due = await ctx.db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(runningFor(AUTO_OFF_AFTER_MS, ctx.clock.now()))
    .orderBy(sessions.startedAt)
    .limit(BATCH_SIZE);
  const closed = await pLimit(RIDERS_AT_ONCE).map(
    new Set(due.map(({ userId }) => userId)),
    (userId) =>
      ctx.db
        .transaction(async (tx) => {
          await lockRider(tx, userId);
          await closeOverdue(ctx, tx, userId);
          return true;
        })
        .catch((err: unknown) => {
          ctx.log.error({ err }, 'An auto-off could not be written');
          return false;
        }),
  );
  return due.length === BATCH_SIZE && closed.includes(true);
}

function sweepWarnings(ctx: Context): Promise<boolean> {
  const nowMs = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    const due = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(
        and(
          runningFor(AUTO_OFF_AFTER_MS - AUTO_OFF_WARNING_MS, nowMs),
          isNull(sessions.autoOffWarnedAt),
        ),
      )
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    const ids = due.map(({ id }) => id);
    if (ids.length === 0) return false;
    await tx
      .update(sessions)
      .set({ autoOffWarnedAt: new Date(nowMs) })
      .where(inArray(sessions.id, ids));
    for (const sessionId of ids) {
      await ctx.jobs.enqueue(tx, 'rider-mail', { kind: 'auto_off_warning', sessionId });
    }
    return ids.length === BATCH_SIZE;
  });
}

/** No upload is still on its way after this long. */
async function sweepEarlyAbandons(ctx: Context): Promise<boolean> {
  const before = new Date(ctx.clock.now() - LATE_ABANDON_WINDOW_MS);
  await ctx.db.delete(earlyAbandons).where(lte(earlyAbandons.receivedAt, before));
  return false;
}

export function coverSweeps(ctx: Context): Sweep[] {
  return [
    { name: 'auto-off', everyMs: SWEEP_EVERY_MS, run: () => sweepAutoOffs(ctx) },
    { name: 'auto-off-warnings', everyMs: SWEEP_EVERY_MS, run: () => sweepWarnings(ctx) },
    { name: 'early-abandons', everyMs: HOUR_MS, run: () => sweepEarlyAbandons(ctx) },
  ];
}
