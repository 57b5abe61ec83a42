import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/domain/time';
import { settleAt, type Charge, type LockedCharge } from './charge-record';
import { openRejectionCase } from './rejections';

const FIRST_RETRY_MS = 5 * SECOND_MS;
const LONGEST_RETRY_MS = HOUR_MS;
/** A debt keeps its rider off the road, so the end of an outage must be noticed soon. */
const LONGEST_DEBT_RETRY_MS = MINUTE_MS;
/** Shorter trouble mends itself before the rider or the insurer could do anything about it. */
const DELAYED_AFTER_MS = 10 * MINUTE_MS;
/** Airwallex answers in seconds, so money that has waited this long needs a person. */
const STUCK_AFTER_MS = HOUR_MS;

function waitedMs({ unsettledSince }: Charge, nowMs: number): number {
  return unsettledSince ? nowMs - unsettledSince.getTime() : 0;
}

export function isDelayed(charge: Charge, nowMs: number): boolean {
  if (charge.step === 'await_dispute') return true;
  return charge.failedTries > 0 && waitedMs(charge, nowMs) >= DELAYED_AFTER_MS;
}

/** Puts the charge off, for twice as long each time. `reason` is a code, fit for the log. */
export async function recordFailedTry(charge: LockedCharge, reason: string): Promise<void> {
  const { ctx, sessionId, intentId, step, failedTries, unsettledSince } = charge;
  const nowMs = ctx.clock.now();
  // Jobs that webhooks start between two retries do not lengthen the wait.
  if (charge.retryAt && charge.retryAt.getTime() > nowMs) return settleAt(charge, charge.retryAt);
  const fields = { sessionId, intentId, step, reason };
  if (waitedMs(charge, nowMs) >= STUCK_AFTER_MS) {
    ctx.log.error({ ...fields, unsettledSince }, 'A charge is stuck');
  } else {
    ctx.log.warn(fields, 'A charge will be tried again');
  }
  const blocksRider = charge.debtReason !== null && charge.rejectionCode === null;
  const longestMs = blocksRider ? LONGEST_DEBT_RETRY_MS : LONGEST_RETRY_MS;
  const retryAt = new Date(nowMs + Math.min(FIRST_RETRY_MS * 2 ** failedTries, longestMs));
  await charge.save({ failedTries: failedTries + 1, retryAt });
  await settleAt(charge, retryAt);
  if (!isDelayed(charge, nowMs)) return;
  await charge.emailRider();
  if (charge.rejectionCode) await openRejectionCase(charge);
}

/** A failed try that no retry will mend by itself. If it lasts, it opens a case. */
export async function recordRejection(charge: LockedCharge, reason: string): Promise<void> {
  const { ctx, sessionId } = charge;
  ctx.log.error({ sessionId, reason }, 'The processor rejected a charge or a refund');
  await charge.save({ rejectionCode: reason });
  await recordFailedTry(charge, reason);
}
