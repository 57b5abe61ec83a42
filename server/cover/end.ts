import { and, eq } from 'drizzle-orm';
import { isLate } from '../../src/lib/domain/session';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { transitions, type SessionRow } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { found } from '../refusal';
import { closeSession } from './close';
import { lockSession } from './find-sessions';
import { saveSession } from './save-session';
import { endingAt } from './session-view';

export interface Off {
  deviceEndedAt: Date | null;
  receivedAt: Date;
}

/** Applies a rider's off. It refuses nothing: whatever else is wrong, off works. */
export async function applyOff(
  ctx: Context,
  tx: Db,
  row: SessionRow,
  { deviceEndedAt, receivedAt }: Off,
  abandonedAt: Date | null = null,
): Promise<void> {
  if (row.state === 'failed') return;
  const offAtMs = Math.min((deviceEndedAt ?? receivedAt).getTime(), receivedAt.getTime());
  const ending = endingAt(row, offAtMs);
  const times = { deviceEndedAt, endReceivedAt: receivedAt, abandonedAt };
  if (row.endedAt !== null && ending.endedAt >= row.endedAt) {
    if (!row.endReceivedAt) await saveSession(tx, row.id, times);
    return;
  }
  // Were a rider's off not final, any past trip could be shortened for a refund once safely over.
  if (row.endReason === 'rider') return noteOverruledOff(tx, row, ending.endedAt, receivedAt);

  const byRider = ending.endReason === 'rider';
  const event = row.state === 'ended' ? 'rebilled' : byRider ? 'ended' : 'auto_off';
  await closeSession(ctx, tx, row, event, {
    ...ending,
    ...times,
    late: byRider && isLate(ending.endedAt.getTime(), receivedAt.getTime()),
  });
}

/** Keeps the first earlier off from another phone, so that the insurer can weigh it in a dispute. */
async function noteOverruledOff(tx: Db, row: SessionRow, offAt: Date, at: Date): Promise<void> {
  const event = 'earlier_off_received';
  const noted = and(eq(transitions.sessionId, row.id), eq(transitions.event, event));
  if ((await tx.$count(transitions, noted)) > 0) return;
  const detail = { deviceEndedAt: offAt.toISOString() };
  await recordTransition(tx, { sessionId: row.id, at, subject: 'session', event, detail });
}

export function endSession(ctx: Context, userId: string, id: string, off: Off): Promise<void> {
  return ctx.db.transaction(async (tx) =>
    applyOff(ctx, tx, found(await lockSession(tx, userId, id)), off),
  );
}
