import { eq } from 'drizzle-orm';
import { netCostMinorOf } from '../../src/lib/domain/ledger';
import { fromDecimal, money, toDecimal } from '../../src/lib/domain/money';
import { amountIssues } from '../../src/lib/domain/rates';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { ledgerEntries } from '../db/schema/billing';
import { recordEvent } from '../events/events';
import { Refusal, refuseIssues } from '../refusal';
import { followAmountDue } from './amount-due';
import { readCharge, readLockedCharge, type LockedCharge } from './charge-record';
import { ProcessorError } from './processor';
import { reviewPayment } from './read-returns';

async function postCredit(
  charge: LockedCharge,
  credit: { id?: string; amountMinor: number; reason: string; unreviewedAt?: Date },
): Promise<void> {
  await charge.post({ ...credit, kind: 'credit' });
  await followAmountDue(charge);
  await recordEvent(charge.ctx, charge.tx, {
    type: 'charge.credited',
    subjectId: charge.sessionId,
  });
}

/**
 * So that what is left to credit allows for a refund or a chargeback that no webhook has brought.
 * Resolves to whether Airwallex was read. A credit does not wait for it.
 */
export async function reviewBeforeCredit(ctx: Context, sessionId: string): Promise<boolean> {
  const charge = await readCharge(ctx.db, sessionId);
  if (!charge?.capturedMinor) return false;
  try {
    await reviewPayment({ ...ctx, processor: ctx.processor.urgent() }, charge);
    return true;
  } catch (error) {
    if (error instanceof ProcessorError) return false;
    throw error;
  }
}

/** Under the rider's lock. Resolves to false for a repeat of a credit that was given before. */
export async function giveCredit(
  ctx: Context,
  tx: Db,
  credit: { id: string; sessionId: string; amount: string; reason: string; reviewed: boolean },
): Promise<boolean> {
  const { id, sessionId, amount, reason, reviewed } = credit;
  const charge = await readLockedCharge(ctx, tx, sessionId);
  if (!charge) throw new Refusal('not_billed');
  const { currency } = charge;
  refuseIssues(amountIssues('amount', amount, currency));
  const amountMinor = fromDecimal(amount, currency).minor;

  const [earlier] = await tx.select().from(ledgerEntries).where(eq(ledgerEntries.id, id));
  if (earlier) {
    const same = earlier.sessionId === sessionId && earlier.amountMinor === amountMinor;
    if (same && earlier.kind === 'credit') return false;
    throw new Refusal('credit_id_taken');
  }
  const leftMinor = netCostMinorOf(charge);
  if (amountMinor > leftMinor) {
    const message = `At most ${toDecimal(money(leftMinor, currency))} ${currency} is left to credit.`;
    throw new Refusal('credit_too_large', [{ field: 'amount', message }]);
  }
  const unreviewedAt = reviewed ? undefined : new Date();
  await postCredit(charge, { id, amountMinor, reason, unreviewedAt });
  return true;
}

/** Under the rider's lock: credits whatever is still to be paid. The rider reads `reason`. */
export async function writeOff(
  ctx: Context,
  tx: Db,
  { sessionId, reason }: { sessionId: string; reason: string },
): Promise<void> {
  const charge = await readLockedCharge(ctx, tx, sessionId);
  if (!charge || charge.capturedMinor > 0 || charge.dueMinor === 0) return;
  await postCredit(charge, { amountMinor: charge.dueMinor, reason });
}
