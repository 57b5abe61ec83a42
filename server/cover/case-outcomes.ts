import type { Context } from '../context';
import type { Db } from '../db/database';
import { recordTransition } from '../db/transitions';
import { closeSession } from './close';
import { billIfWithheld } from './confirm';
import { endEach } from './end';
import { saveSession } from './save-session';
import { isConfirmed } from './session-state';
import { lockTourOf } from './tour';

/** Either way the time covered stays. Mark the case resolved first, or it is closed as lapsed. */
export async function settleUnconfirmed(
  ctx: Context,
  tx: Db,
  sessionId: string,
  outcome: 'bill' | 'waive',
): Promise<void> {
  const row = (await lockTourOf(ctx, tx, sessionId))?.row;
  if (row?.unbilled !== 'withheld') return;
  if (outcome === 'bill') return billIfWithheld(ctx, tx, row);
  await closeSession(ctx, tx, row, 'waived', {
    state: 'ended',
    unbilled: 'waived',
    amountMinor: 0,
  });
}

/** Mark the case resolved first, or it is closed as lapsed. */
export async function settleLateOff(
  ctx: Context,
  tx: Db,
  sessionId: string,
  outcome: 'accept' | 'refuse',
): Promise<void> {
  const tour = await lockTourOf(ctx, tx, sessionId);
  if (!tour?.row.lateOffAt || tour.row.lateOffStatus !== 'in_review') return;
  const { row, later } = tour;
  const at = new Date(ctx.clock.now());
  const event = outcome === 'accept' ? 'earlier_off_accepted' : 'earlier_off_refused';
  await recordTransition(tx, { sessionId, at, subject: 'session', event });
  if (outcome === 'accept') {
    const off = { deviceEndedAt: tour.row.lateOffAt, receivedAt: at };
    return endEach(ctx, tx, [row, ...later], off.deviceEndedAt.getTime(), off);
  }
  await saveSession(tx, sessionId, { lateOffStatus: 'refused' });
  if (isConfirmed(row)) await billIfWithheld(ctx, tx, { ...row, lateOffStatus: 'refused' });
}
