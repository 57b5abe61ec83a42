import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod/mini';
import { decimal } from '../../src/lib/contract/common';
import { line } from '../../src/lib/contract/fields';
import { money, toDecimal } from '../../src/lib/domain/money';
import { recordAudit } from '../audit/audit';
import type { Context } from '../context';
import { lockRider } from '../db/lock-rider';
import { vehicles } from '../db/schema/vehicles';
import { readPolicy } from '../policy/policy';
import { found, Refusal } from '../refusal';
import { isoCurrency, readMinorUnits } from './amounts';

const rate = decimal.check(z.regex(/[1-9]/, 'Use an amount above zero.'));
const revision = z.optional(z.int('Send the revision that you read, as a number.'));

export const decisionInput = z.discriminatedUnion(
  'status',
  [
    z.object({
      status: z.literal('approved'),
      hourlyRate: rate,
      dailyCap: rate,
      currency: isoCurrency,
      revision,
    }),
    z.object({
      status: z.enum(['rejected', 'suspended']),
      reason: line('a reason', 500),
      revision,
    }),
  ],
  'Choose approved, rejected or suspended.',
);
type Decision = z.output<typeof decisionInput>;

/** A running session has its own copy of the rates, so no decision touches it. */
export async function decide(
  ctx: Context,
  vehicleId: string,
  decision: Decision,
  keyId: string,
): Promise<void> {
  const rates =
    decision.status === 'approved'
      ? {
          hourlyRateMinor: readMinorUnits('hourlyRate', decision.hourlyRate, decision.currency),
          dailyCapMinor: readMinorUnits('dailyCap', decision.dailyCap, decision.currency),
          currency: decision.currency,
        }
      : null;
  const rejectionReason = decision.status === 'approved' ? null : decision.reason;
  const live = and(eq(vehicles.id, vehicleId), isNull(vehicles.deletedAt));
  const [owner] = await ctx.db.select({ userId: vehicles.userId }).from(vehicles).where(live);

  await ctx.db.transaction(async (tx) => {
    await lockRider(tx, found(owner).userId);
    const { revision } = found((await tx.select().from(vehicles).where(live))[0]);
    if ((decision.revision ?? revision) !== revision) throw new Refusal('vehicle_changed');
    if (rates && (await readPolicy(tx)).termsVersion === null) throw new Refusal('terms_missing');

    await tx
      .update(vehicles)
      .set({ status: decision.status, rejectionReason, ...rates })
      .where(live);
    await recordAudit(tx, {
      at: new Date(ctx.clock.now()),
      keyId,
      action: `vehicle.${decision.status}`,
      subjectId: vehicleId,
      detail: {
        revision,
        ...(rates && {
          hourlyRate: toDecimal(money(rates.hourlyRateMinor, rates.currency)),
          dailyCap: toDecimal(money(rates.dailyCapMinor, rates.currency)),
          currency: rates.currency,
        }),
      },
    });
  });
}
