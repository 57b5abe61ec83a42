import { and, eq, isNull } from 'drizzle-orm';
import type { Decision, RatesInput } from '../../src/lib/contract/review';
import { fromDecimal, money, toDecimal } from '../../src/lib/domain/money';
import { rateIssues } from '../../src/lib/domain/rates';
import { recordAudit } from '../audit/audit';
import type { Context } from '../context';
import { lockRider } from '../db/lock-rider';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';
import type { VehicleEmailKind } from '../outbox/kinds';
import { queueEmail } from '../outbox/queue';
import { readPolicy } from '../policy/policy';
import { found, Refusal, refuseIssues } from '../refusal';
import { saveDecision } from '../vehicles/save-decision';

interface Rates {
  hourlyRateMinor: number;
  dailyCapMinor: number;
  currency: string;
}

interface Change {
  revision: number | undefined;
  verdict?: { status: Decision['status']; rejectionReason: string | null };
  rates?: Rates;
}

function readRates(input: RatesInput): Rates {
  refuseIssues(rateIssues(input));
  const { hourlyRate, dailyCap, currency } = input;
  return {
    hourlyRateMinor: fromDecimal(hourlyRate, currency).minor,
    dailyCapMinor: fromDecimal(dailyCap, currency).minor,
    currency,
  };
}

/** What the rider is told. Nothing, when a decision is repeated. */
function emailFor(before: VehicleRow, { verdict, rates }: Change): VehicleEmailKind | null {
  const differs = (changes: object): boolean =>
    Object.entries(changes).some(([column, value]) => before[column as keyof VehicleRow] !== value);
  if (verdict && differs(verdict)) return verdict.status;
  return rates && before.status === 'approved' && differs(rates) ? 'repriced' : null;
}

/** A running session has its own copy of the rates, so no change touches it. */
async function apply(
  ctx: Context,
  vehicleId: string,
  change: Change,
  keyId: string,
): Promise<void> {
  const { verdict, rates } = change;
  const live = and(eq(vehicles.id, vehicleId), isNull(vehicles.deletedAt));
  const [owner] = await ctx.db.select({ userId: vehicles.userId }).from(vehicles).where(live);
  const { userId } = found(owner);

  await ctx.db.transaction(async (tx) => {
    await lockRider(tx, userId);
    const before = found((await tx.select().from(vehicles).where(live))[0]);
    const { revision } = before;
    if ((change.revision ?? revision) !== revision) throw new Refusal('vehicle_changed');
    if (verdict?.status === 'approved' && (await readPolicy(tx)).termsVersion === null) {
      throw new Refusal('terms_missing');
    }

    await saveDecision(tx, before, { ...verdict, ...rates });
    const kind = emailFor(before, change);
    if (kind) await queueEmail(ctx, tx, { kind, userId, subjectId: vehicleId });
    await recordAudit(tx, {
      at: new Date(ctx.clock.now()),
      keyId,
      action: `vehicle.${verdict?.status ?? 'repriced'}`,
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

export function decide(
  ctx: Context,
  vehicleId: string,
  decision: Decision,
  keyId: string,
): Promise<void> {
  const { status, revision } = decision;
  const change =
    decision.status === 'approved'
      ? { verdict: { status, rejectionReason: null }, rates: readRates(decision) }
      : { verdict: { status, rejectionReason: decision.reason } };
  return apply(ctx, vehicleId, { ...change, revision }, keyId);
}

/** Leaves the status as it is, so that repricing a fleet cannot lift a suspension. */
export function reprice(
  ctx: Context,
  vehicleId: string,
  input: RatesInput,
  keyId: string,
): Promise<void> {
  return apply(ctx, vehicleId, { rates: readRates(input), revision: input.revision }, keyId);
}
