import type { Money } from '../../src/lib/domain/money';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { openCharge, readLockedCharge, type LockedCharge } from './charge-record';
import { isDelayed } from './failed-tries';

/** A credit and a later, lower bill do not add up, so the bill takes back the credit that it spans. */
export async function lowerBill(charge: LockedCharge, toMinor: number): Promise<void> {
  const amountMinor = charge.billedMinor - toMinor;
  const spannedMinor = Math.min(amountMinor, charge.creditedMinor);
  await charge.post({ kind: 'bill_reduction', amountMinor });
  await charge.post({ kind: 'credit_reversal', amountMinor: spannedMinor });
}

/** After a bill or a credit: has the money follow, and clears a debt of which nothing is left. */
export async function followAmountDue(charge: LockedCharge): Promise<void> {
  // Its next try may be a day away, and until then its last e-mail would have the old amount.
  if (isDelayed(charge, charge.ctx.clock.now())) await charge.emailRider();
  const cleared = charge.dueMinor === 0 && charge.debtReason !== null;
  await charge.queueSettlement(cleared ? { debtReason: null, status: 'pending' } : {});
}

/**
 * Bills a session, or lowers its bill, under the rider's lock. A job then charges, cancels or refunds
 * until the net money taken equals the bill less credits. A bill rises only from nothing.
 * Resolves to whether the bill changed, in which case the rider gets an e-mail.
 */
export async function setAmountDue(
  ctx: Context,
  tx: Db,
  { sessionId, userId, due }: { sessionId: string; userId: string; due: Money },
): Promise<boolean> {
  const { minor, currency } = due;
  let charge = await readLockedCharge(ctx, tx, sessionId);
  if (charge && minor < charge.billedMinor) {
    await charge.addToTimeline('lowered', minor);
    await lowerBill(charge, minor);
    await followAmountDue(charge);
    return true;
  }
  if (minor === 0 || charge?.billedMinor || charge?.capturedMinor) return false;

  charge ??= await openCharge(ctx, tx, { sessionId, userId, currency });
  await charge.addToTimeline('due', minor);
  await charge.post({ kind: 'bill', amountMinor: minor });
  await charge.queueSettlement({ status: 'pending' });
  return true;
}
