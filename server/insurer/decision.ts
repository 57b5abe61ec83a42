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

type Verdict = { status: Decision['status']; rejectionReason: string | null };
type Rates = { hourlyRateMinor: number; dailyCapMinor: number; currency: string };

function readVerdict(decision: Decision): Verdict {
  const rejectionReason = decision.status === 'approved' ? null : decision.reason;
  return { status: decision.status, rejectionReason };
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
function emailFor(before: VehicleRow, verdict?: Verdict, rates?: Rates): VehicleEmailKind | null {
  const differs = (changes: object): boolean =>
    Object.entries(changes).some(([column, value]) => before[column as keyof VehicleRow] !== value);
  if (verdict && differs(verdict)) return verdict.status;
  return rates && before.status === 'approved' && differs(rates) ? 'repriced' : null;
}

/**
 * Rates alone leave the status as it is, so that repricing a fleet cannot lift a suspension. A
 * running session has its own copy of the rates, so no change touches it.
 */
export async function decide(
  ctx: Context,
  vehicleId: string,
  change: Decision | RatesInput,
  keyId: string,
): Promise<void> {
  const verdict = 'status' in change ? readVerdict(change) : undefined;
  const rates = 'hourlyRate' in change ? readRates(change) : undefined;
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
    if (sharesFrame && !('allowSharedFrame' in change && change.allowSharedFrame)) {
      const message =
        'Another rider still holds this frame number. Send true to approve it even so.';
      throw new Refusal('frame_held', [{ field: 'allowSharedFrame', message }]);
    }

    const at = new Date(ctx.clock.now());
    await saveDecision(tx, before, { ...verdict, ...rates }, at);
    const kind = emailFor(before, verdict, rates);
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
