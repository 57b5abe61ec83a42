import type { Money } from '../../src/lib/domain/money';
import type { Context } from '../context';
import type { Db } from '../db/database';
import {
  openCharge,
  postEntry,
  queueMoneyEmail,
  queueSettlement,
  readCharge,
  recordChargeEvent,
  type Charge,
} from './charge-record';
import { isDelayed } from './failed-tries';

/** A credit and a later, lower bill do not add up, so the bill takes back the credit that it spans. */
export async function lowerBill(
  ctx: Context,
  tx: Db,
  charge: Charge,
  toMinor: number,
): Promise<Charge> {
  const amountMinor = charge.billedMinor - toMinor;
  const lowered = await postEntry(ctx, tx, charge, { kind: 'bill_reduction', amountMinor });
  return postEntry(ctx, tx, lowered, {
    kind: 'credit_reversal',
    amountMinor: Math.min(amountMinor, charge.creditedMinor),
  });
}

/** After a bill or a credit: has the money follow, and clears a debt of which nothing is left. */
export async function followAmountDue(ctx: Context, tx: Db, charge: Charge): Promise<Charge> {
  // Its next try may be a day away, and until then its last e-mail would have the old amount.
  if (isDelayed(charge, ctx.clock.now())) await queueMoneyEmail(ctx, tx, charge);
  const cleared = charge.dueMinor === 0 && charge.debtReason !== null;
  return queueSettlement(ctx, tx, charge, cleared ? { debtReason: null, status: 'pending' } : {});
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
  let charge = await readCharge(tx, sessionId);
  if (charge && minor < charge.billedMinor) {
    await recordChargeEvent(ctx, tx, charge, 'lowered', minor);
    await followAmountDue(ctx, tx, await lowerBill(ctx, tx, charge, minor));
    return true;
  }
  if (minor === 0 || charge?.billedMinor || charge?.capturedMinor) return false;

  charge ??= await openCharge(ctx, tx, { sessionId, userId, currency });
  await recordChargeEvent(ctx, tx, charge, 'due', minor);
  charge = await postEntry(ctx, tx, charge, { kind: 'bill', amountMinor: minor });
  await queueSettlement(ctx, tx, charge, { status: 'pending' });
  return true;
}
