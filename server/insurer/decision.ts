import { and, eq, isNull } from 'drizzle-orm';
import type { Decision, RatesInput } from '../../src/lib/contract/review';
import { fromDecimal, money, toDecimal } from '../../src/lib/domain/money';
import { rateIssues } from '../../src/lib/domain/rates';
import { recordAudit } from '../audit/audit';
import type { Context } from '../context';
import { withRiderLock } from '../db/lock-rider';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';
import type { VehicleEmailKind } from '../outbox/kinds';
import { queueEmail } from '../outbox/queue';
import { readPolicy } from '../policy/policy';
import { found, Refusal, refuseIssues } from '../refusal';
import { saveDecision } from '../vehicles/save-decision';
import { twinColumns } from './twins';

interface Rates {
  hourlyRateMinor: number;
  dailyCapMinor: number;
  currency: string;
}

interface VehicleUpdate {
  revision: number | undefined;
  verdict?: { status: Decision['status']; rejectionReason: string | null };
  rates?: Rates;
  allowSharedFrame?: boolean;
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
function emailFor(before: VehicleRow, { verdict, rates }: VehicleUpdate): VehicleEmailKind | null {
  const differs = (changes: object): boolean =>
    Object.entries(changes).some(([column, value]) => before[column as keyof VehicleRow] !== value);
  if (verdict && differs(verdict)) return verdict.status;
  return rates && before.status === 'approved' && differs(rates) ? 'repriced' : null;
}

/** A running session has its own copy of the rates, so no change touches it. */
async function apply(
  ctx: Context,
  vehicleId: string,
  change: VehicleUpdate,
  keyId: string,
): Promise<void> {
  const { verdict, rates } = change;
  const live = and(eq(vehicles.id, vehicleId), isNull(vehicles.deletedAt));
  const [owner] = await ctx.db.select({ userId: vehicles.userId }).from(vehicles).where(live);
  const { userId } = found(owner);

  await withRiderLock(ctx.db, userId, async (tx) => {
    const { frameHeldByAnother } = twinColumns(tx);
    const [row] = await tx
      .select({ before: vehicles, frameHeldByAnother })
      .from(vehicles)
      .where(live);
    const { before, frameHeldByAnother: isFrameShared } = found(row);
    const { revision } = before;
    if ((change.revision ?? revision) !== revision) throw new Refusal('vehicle_changed');
    if (verdict?.status === 'approved' && (await readPolicy(tx)).termsVersion === null) {
      throw new Refusal('terms_missing');
    }
    // After a sale, the seller and the buyer could both be covered.
    const sharesFrame =
      verdict?.status === 'approved' && before.status !== 'approved' && isFrameShared;
    if (sharesFrame && !change.allowSharedFrame) {
      const message =
        'Another rider still holds this frame number. Send true to approve it even so.';
      throw new Refusal('frame_held', [{ field: 'allowSharedFrame', message }]);
    }

    const at = new Date(ctx.clock.now());
    await saveDecision(tx, before, { ...verdict, ...rates }, at);
    const kind = emailFor(before, change);
    if (kind) await queueEmail(ctx, tx, { kind, userId, subjectId: vehicleId });
    await recordAudit(tx, {
      at,
      keyId,
      action: `vehicle.${verdict?.status ?? 'repriced'}`,
      subjectId: vehicleId,
      detail: {
        revision,
        ...(sharesFrame && { override: 'frame_held' }),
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
      ? {
          verdict: { status, rejectionReason: null },
          rates: readRates(decision),
          allowSharedFrame: decision.allowSharedFrame,
        }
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
