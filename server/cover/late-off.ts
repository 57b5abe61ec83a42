import { toDecimal, money } from '../../src/lib/domain/money';
import { DAY_MS } from '../../src/lib/domain/time';
import { openCase } from '../cases/cases';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { SessionRow } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { readHold } from '../holds/holds';
import { costsMinor } from './off-effects';
import { saveSession } from './save-session';
import { periodOfRow } from './session-state';

/** Counted from the trip's start. */
const LATE_OFF_LIMIT_MS = 30 * DAY_MS;

const isTooOld = (row: SessionRow, nowMs: number): boolean =>
  nowMs - periodOfRow(row).startedAtMs > LATE_OFF_LIMIT_MS;

/** Only a renewal can be switched off before its start. */
const datedFor = (row: SessionRow, offAtMs: number): number =>
  row.renewalOf ? offAtMs : Math.max(offAtMs, periodOfRow(row).startedAtMs);

/** Whether an off that would rewrite this session is for the insurer to decide. */
export async function isPastLimits(
  tx: Db,
  row: SessionRow,
  offAtMs: number,
  nowMs: number,
): Promise<boolean> {
  const isRepeat = row.lateOffAt?.getTime() === datedFor(row, offAtMs);
  return isRepeat || isTooOld(row, nowMs) || (await readHold(tx, row.userId)) !== null;
}

/** Keeps the earliest such off, and opens a case about it. It moves no money. */
export async function recordLateOff(
  ctx: Context,
  tx: Db,
  row: SessionRow,
  offAtMs: number,
  receivedAt: Date,
): Promise<void> {
  const lateOffAt = new Date(datedFor(row, offAtMs));
  if (row.lateOffAt && row.lateOffAt <= lateOffAt) return;
  const { id: sessionId, userId, currency } = row;
  const offAt = lateOffAt.toISOString();
  await saveSession(tx, sessionId, { lateOffAt, lateOffStatus: 'in_review', late: true });
  await recordTransition(tx, {
    sessionId,
    at: receivedAt,
    subject: 'session',
    event: 'earlier_off_received',
    detail: { deviceEndedAt: offAt },
  });
  const [lowerMinor = 0] = costsMinor([row], offAtMs);
  const evidence = {
    cause: isTooOld(row, receivedAt.getTime()) ? 'over_30_days' : 'on_hold',
    offAt,
    receivedAt: receivedAt.toISOString(),
    endedAt: (row.endedAt ?? receivedAt).toISOString(),
    amountIfAccepted: toDecimal(money(lowerMinor, currency)),
    currency,
  };
  await openCase(ctx, tx, { kind: 'late_off', userId, sessionId, evidence });
}
