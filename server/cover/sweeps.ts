import { lte } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/lib/domain/time';
import { isOpen } from '../../src/lib/domain/tour/tour';
import type { Context } from '../context';
import { earlyAbandons, sessions } from '../db/schema/sessions';
import type { Sweep } from '../jobs/sweep';
import { queueEmail } from '../outbox/queue';
import { applyToEach } from './apply-message';
import { scheduleOf } from './email-schedule';
import { hasRunOut } from './session-filters';
import { asOf, saveSession } from './session-row';

const BATCH_SIZE = 200;
/** Only charges and e-mails wait for this. Every reader applies auto-off as it falls due. */
const SWEEP_EVERY_MS = 15 * SECOND_MS;
/** No upload is still on its way after this long. */
const EARLY_ABANDON_LIFETIME_MS = 30 * DAY_MS;

async function sweepAutoOffs(ctx: Context): Promise<boolean> {
  const due = await ctx.db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(hasRunOut(ctx.clock.now()))
    .orderBy(sessions.autoOffAt)
    .limit(BATCH_SIZE);
  const closed = await applyToEach(ctx, due, { kind: 'deadline' });
  return due.length === BATCH_SIZE && closed.includes(true);
}

function sweepEmails(ctx: Context): Promise<boolean> {
  const nowMs = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    const rows = await tx
      .select()
      .from(sessions)
      .where(lte(sessions.nextEmailAt, new Date(nowMs)))
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    for (const row of rows) {
      const schedule = isOpen(asOf(row, nowMs)) ? scheduleOf(row) : [];
      const unsent = schedule.filter(({ atMs }) => atMs >= Number(row.nextEmailAt));
      for (const { kind, atMs } of unsent) {
        if (atMs <= nowMs)
          await queueEmail(ctx, tx, { kind, userId: row.userId, subjectId: row.id });
      }
      const next = unsent.find(({ atMs }) => atMs > nowMs);
      await saveSession(tx, row.id, { nextEmailAt: next ? new Date(next.atMs) : null });
    }
    return rows.length === BATCH_SIZE;
  });
}

async function sweepEarlyAbandons(ctx: Context): Promise<boolean> {
  const before = new Date(ctx.clock.now() - EARLY_ABANDON_LIFETIME_MS);
  await ctx.db.delete(earlyAbandons).where(lte(earlyAbandons.receivedAt, before));
  return false;
}

export function coverSweeps(ctx: Context): Sweep[] {
  return [
    { name: 'auto-off', everyMs: SWEEP_EVERY_MS, run: () => sweepAutoOffs(ctx) },
    { name: 'cover-emails', everyMs: SWEEP_EVERY_MS, run: () => sweepEmails(ctx) },
    { name: 'early-abandons', everyMs: HOUR_MS, run: () => sweepEarlyAbandons(ctx) },
  ];
}
