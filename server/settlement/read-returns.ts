import type { Context } from '../context';
import { withCharge, type Charge, type ChargeUpdate } from './charge-record';
import { recordDispute } from './chargebacks';
import type { SettlementContext } from './context';
import { recordPaid } from './paid-or-declined';
import type { Dispute, Intent } from './processor';
import { recordRefund } from './refunds';

export function intentIdOf({ intentId }: Charge): string {
  if (intentId === null) throw new Error('This step needs an intent');
  return intentId;
}

/** Reads a payment's returns: its refunds and disputes. What a lagging list omits still stands. */
export async function readReturns(
  ctx: Context,
  intentId: string,
): Promise<{ disputes: Dispute[]; record: ChargeUpdate }> {
  const refunds = await ctx.processor.findRefunds(intentId);
  const disputes = await ctx.processor.findDisputes(intentId);
  refunds.sort((a, b) => a.madeAt.getTime() - b.madeAt.getTime());
  // Failures first, so that the refund which replaced one is not taken for a credit.
  refunds.sort((a, b) => Number(b.status === 'failed') - Number(a.status === 'failed'));
  const record: ChargeUpdate = async (charge) => {
    for (const refund of refunds) await recordRefund(charge, refund);
    for (const dispute of disputes) await recordDispute(charge, dispute);
  };
  return { disputes, record };
}

/** Brings a paid charge up to date with Airwallex's refunds and disputes. */
export async function reviewPayment(ctx: Context, seen: Charge): Promise<Charge | undefined> {
  return withCharge(ctx, seen, (await readReturns(ctx, intentIdOf(seen))).record);
}

/** For a payment that was found and not just made, since part of it may have gone back since. */
export async function toFoundPayment(
  ctx: SettlementContext,
  intent: Intent,
): Promise<ChargeUpdate> {
  const { record } = await readReturns(ctx, intent.id);
  return (charge) => recordPaid(ctx, charge, intent).then(() => record(charge));
}
