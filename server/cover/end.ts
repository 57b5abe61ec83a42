import { isLate } from '../../src/lib/domain/session';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { SessionRow } from '../db/schema/sessions';
import { queueEmail } from '../outbox/queue';
import { found } from '../refusal';
import { closeSession, failSession } from './close';
import { billIfWithheld, confirmSessions } from './confirm';
import { raiseDoubt } from './doubts';
import { isPastLimits, recordLateOff } from './late-off';
import { costsMinor, effectOf, rewritesThePast } from './off-effects';
import { saveSession } from './save-session';
import { endingAt, isOpen } from './session-state';
import { lockTour, type SessionKey } from './tour';

export interface Off {
  deviceEndedAt: Date | null;
  receivedAt: Date;
}

/**
 * Applies a rider's off to a session and to the renewals after it. It refuses nothing: whatever
 * else is wrong, off works.
 */
export function endSession(ctx: Context, key: SessionKey, off: Off): Promise<void> {
  const nowMs = off.receivedAt.getTime();
  const offAtMs = Math.min(off.deviceEndedAt?.getTime() ?? nowMs, nowMs);
  return ctx.db.transaction(async (tx) => {
    const { earlier, row, later } = found(await lockTour(ctx, tx, key, nowMs));
    if (row.state === 'failed') return;
    const rows = [row, ...later];
    const effects = rows.map((each) => effectOf(each, offAtMs));

    const rewritten = effects.find((effect) => rewritesThePast(effect, nowMs));
    if (rewritten && (await isPastLimits(tx, rewritten.row, offAtMs, nowMs))) {
      await endEach(ctx, tx, rows.filter(isOpen), nowMs, off);
      return recordLateOff(ctx, tx, rewritten.row, offAtMs, off.receivedAt);
    }

    if (effects[0]?.kind !== 'cancel') await confirmSessions(ctx, tx, earlier);
    await endEach(ctx, tx, rows, offAtMs, off);

    const first = effects.find(({ kind }) => kind !== 'none');
    if (!first || !isLate(first.kind === 'end' ? first.endedAtMs : offAtMs, nowMs)) return;
    const onReceipt = costsMinor(rows, nowMs);
    const lowersTheBill = costsMinor(rows, offAtMs).some((cost, at) => cost < (onReceipt[at] ?? 0));
    if (lowersTheBill) await raiseDoubt(ctx, tx, first.row, 'late_off');
  });
}

/** Gives an off dated `offAtMs` its effect on each of `rows`, with no regard to the limits. */
export async function endEach(
  ctx: Context,
  tx: Db,
  rows: SessionRow[],
  offAtMs: number,
  { deviceEndedAt, receivedAt }: Off,
): Promise<void> {
  const times = { deviceEndedAt, endReceivedAt: receivedAt };
  for (const row of rows) {
    const effect = effectOf(row, offAtMs);
    if (effect.kind === 'cancel') {
      const late = isLate(offAtMs, receivedAt.getTime());
      await failSession(ctx, tx, row, 'cancelled', { ...times, late });
    } else if (effect.kind === 'end') {
      await endEarlier(ctx, tx, row, effect.endedAtMs, times);
    } else if (!row.endReceivedAt) {
      await saveSession(tx, row.id, times);
      if (row.lateOffStatus !== 'in_review') await billIfWithheld(ctx, tx, { ...row, ...times });
    }
  }
}

async function endEarlier(
  ctx: Context,
  tx: Db,
  row: SessionRow,
  endedAtMs: number,
  times: { deviceEndedAt: Date | null; endReceivedAt: Date },
): Promise<void> {
  const ending = endingAt(row, endedAtMs, 'rider');
  const overtaken = row.lateOffAt && row.lateOffAt.getTime() >= endedAtMs;
  const hadEnded = row.state === 'ended';
  const billChanged = await closeSession(ctx, tx, row, hadEnded ? 'rebilled' : 'ended', {
    ...ending,
    ...times,
    ...(overtaken && { lateOffAt: null, lateOffStatus: null }),
    insurerReason: null,
    late: isLate(endedAtMs, times.endReceivedAt.getTime()),
  });
  // A new bill brings a letter of its own, with the new end in it.
  if (hadEnded && !billChanged)
    await queueEmail(ctx, tx, { kind: 'end_corrected', userId: row.userId, subjectId: row.id });
}
