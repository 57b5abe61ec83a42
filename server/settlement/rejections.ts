import { and, isNotNull, lte } from 'drizzle-orm';
import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import { DAY_MS } from '../../src/lib/domain/time';
import { openCase } from '../cases/cases';
import type { Context } from '../context';
import { charges } from '../db/schema/billing';
import { withCharge, type LockedCharge } from './charge-record';
import { unpaidBy } from './unsettled';

const ERASURE_WAITS_MS = 30 * DAY_MS;

export async function openRejectionCase(charge: LockedCharge): Promise<void> {
  const { ctx, tx, userId, sessionId, currency, intentId, rejectionCode: code } = charge;
  const request = charge.capturedMinor > 0 ? 'refund' : 'charge';
  const minor = request === 'refund' ? overpaidMinorOf(charge) : charge.dueMinor;
  const evidence = { request, code, amount: toDecimal(money(minor, currency)), currency, intentId };
  await openCase(ctx, tx, { kind: 'charge_rejected', userId, sessionId, evidence });
}

/** For erasure, which would otherwise wait for ever on a charge that Airwallex keeps rejecting. */
export async function keepRejectedAsDebts(ctx: Context, userId: string): Promise<void> {
  const since = new Date(ctx.clock.now() - ERASURE_WAITS_MS);
  const overdue = await ctx.db
    .select()
    .from(charges)
    .where(
      and(unpaidBy(userId), isNotNull(charges.rejectionCode), lte(charges.unsettledSince, since)),
    );
  for (const row of overdue) {
    await withCharge(ctx, row, async (charge) => {
      if (charge.capturedMinor > 0 || !charge.rejectionCode) return;
      const minor = charge.dueMinor;
      await charge.addToTimeline('given_up', minor);
      await charge.save({
        step: 'idle',
        requestId: null,
        ...(minor > 0 ? { status: 'declined', debtReason: 'not_collected' } : { status: 'paid' }),
        cardId: null,
        retryCardId: null,
        unsettledSince: null,
        retryAt: null,
        rejectionCode: null,
      });
    });
  }
}
