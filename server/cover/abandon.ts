import { and, eq, gt, ne } from 'drizzle-orm';
import { abandonOutcome, isLate, LATE_ABANDON_WINDOW_MS } from '../../src/lib/domain/session';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { earlyAbandons, photoClaims, sessions, type SessionRow } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';
import { recordTransition } from '../db/transitions';
import { countUse, Throttled } from '../http/rate-limit';
import { UPLOADS_PER_RIDER } from '../photos/upload';
import { found, Refusal } from '../refusal';
import { closeSession } from './close';
import { applyOff } from './end';
import { lockSession } from './find-sessions';
import { saveSession } from './save-session';
import { startOf } from './session-view';

const SUSPENSION_REASON =
  'Two activations were given up long after cover had started. The insurer will review this vehicle.';

/** An id that no upload has used can be abandoned as often as an upload can be tried. */
const EARLY_ABANDONS_PER_RIDER = { ...UPLOADS_PER_RIDER, name: 'early-abandons' };

export async function abandonSession(ctx: Context, userId: string, id: string): Promise<void> {
  const receivedAt = new Date(ctx.clock.now());
  await ctx.db.transaction(async (tx) => {
    const row = await lockSession(tx, userId, id);
    if (!row) return abandonEarly(ctx, tx, { userId, sessionId: id, receivedAt });
    const outcome = abandonOutcome({
      failed: row.state === 'failed',
      endedByRider: row.endReceivedAt !== null,
      seen: row.seenAt !== null,
    });
    if (outcome === 'end')
      await applyOff(ctx, tx, row, { deviceEndedAt: null, receivedAt }, receivedAt);
    if (outcome === 'fail') await failSession(ctx, tx, row, receivedAt);
  });
}

async function abandonEarly(
  ctx: Context,
  tx: Db,
  abandon: typeof earlyAbandons.$inferInsert,
): Promise<void> {
  if ((await tx.$count(sessions, eq(sessions.id, abandon.sessionId))) > 0)
    throw new Refusal('not_found');
  const nowMs = abandon.receivedAt.getTime();
  const rider = ctx.keyring.digest('rider', abandon.userId);
  const { count, expiresAt } = await countUse(tx, rider, EARLY_ABANDONS_PER_RIDER, nowMs);
  if (count > EARLY_ABANDONS_PER_RIDER.max) throw new Throttled('rate_limited', expiresAt, nowMs);
  await tx.insert(earlyAbandons).values(abandon).onConflictDoNothing();
}

async function failSession(
  ctx: Context,
  tx: Db,
  row: SessionRow,
  abandonedAt: Date,
): Promise<void> {
  const late = isLate(startOf(row), abandonedAt.getTime());
  await closeSession(ctx, tx, row, 'abandoned', {
    state: 'failed',
    abandonedAt,
    late,
    endedAt: null,
    endReason: null,
    autoOffNoticeDue: false,
    billedHours: 0,
    amountMinor: 0,
  });
  // The rider may try again with the same photos.
  await tx.delete(photoClaims).where(eq(photoClaims.sessionId, row.id));
  if (late) await suspendIfRepeated(tx, row, abandonedAt);
}

async function suspendIfRepeated(tx: Db, row: SessionRow, at: Date): Promise<void> {
  const earlier = and(
    eq(sessions.userId, row.userId),
    ne(sessions.id, row.id),
    eq(sessions.state, 'failed'),
    eq(sessions.late, true),
    gt(sessions.abandonedAt, new Date(at.getTime() - LATE_ABANDON_WINDOW_MS)),
  );
  if ((await tx.$count(sessions, earlier)) === 0) return;
  const suspended = await tx
    .update(vehicles)
    .set({ status: 'suspended', rejectionReason: SUSPENSION_REASON })
    .where(and(eq(vehicles.id, row.vehicleId), eq(vehicles.status, 'approved')))
    .returning({ id: vehicles.id });
  if (suspended.length === 0) return;
  await recordTransition(tx, {
    sessionId: row.id,
    at,
    subject: 'session',
    event: 'vehicle_suspended',
  });
}

/** From here on the session is paid for, whoever abandons it. */
export function markSeen(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const row = found(await lockSession(tx, userId, id));
    if (row.seenAt || row.state === 'failed') return;
    const at = new Date(ctx.clock.now());
    await saveSession(tx, id, { seenAt: at });
    await recordTransition(tx, { sessionId: id, at, subject: 'session', event: 'seen' });
  });
}
