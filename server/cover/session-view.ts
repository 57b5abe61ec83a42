import type { Session } from '../../src/lib/contract/session';
import { billFor } from '../../src/lib/domain/billing';
import { money, toDecimal } from '../../src/lib/domain/money';
import { AUTO_OFF_AFTER_MS, endOfCover, hasRunOut } from '../../src/lib/domain/session';
import type { Context } from '../context';
import type { ChargeRow } from '../db/schema/billing';
import type { SessionRow } from '../db/schema/sessions';
import { photoUrl } from '../photos/url';
import { endTokenOf } from './end-token';

type Ending = Pick<
  SessionRow,
  'state' | 'endReason' | 'autoOffNoticeDue' | 'billedHours' | 'amountMinor'
> & { endedAt: Date };

export function startOf(row: SessionRow): number {
  if (!row.startedAt) throw new Error('The session never started');
  return row.startedAt.getTime();
}

/** How a session ends and what it costs, if it is switched off at `offAtMs`. */
export function endingAt(row: SessionRow, offAtMs: number): Ending {
  const startedAtMs = startOf(row);
  const endedAtMs = endOfCover(startedAtMs, offAtMs);
  const ranOut = hasRunOut(startedAtMs, endedAtMs);
  const rates = {
    hourlyRate: money(row.hourlyRateMinor, row.currency),
    dailyCap: money(row.dailyCapMinor, row.currency),
  };
  const { billedHours, amount } = billFor(rates, endedAtMs - startedAtMs);
  return {
    state: 'ended',
    endedAt: new Date(endedAtMs),
    endReason: ranOut ? 'auto_off' : 'rider',
    autoOffNoticeDue: ranOut,
    billedHours,
    amountMinor: amount.minor,
  };
}

/** The session as it stands, whether or not its auto-off has been written yet. */
export function asOf(row: SessionRow, nowMs: number): SessionRow {
  const overdue = row.state === 'active' && hasRunOut(startOf(row), nowMs);
  return overdue ? { ...row, ...endingAt(row, nowMs) } : row;
}

export function toSession(ctx: Context, row: SessionRow, charge: ChargeRow | null): Session {
  const decimal = (minor: number): string => toDecimal(money(minor, row.currency));
  const overpaidMinor = (charge?.capturedMinor ?? 0) - row.amountMinor;
  const repaid = (charge?.refundedMinor ?? 0) >= overpaidMinor;
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    userId: row.userId,
    state: row.state,
    requestedAt: row.requestedAt.toISOString(),
    startedAt: row.startedAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
    autoOffAt: row.startedAt && new Date(startOf(row) + AUTO_OFF_AFTER_MS).toISOString(),
    endReason: row.endReason,
    insurerReason: null,
    confirmed: row.seenAt !== null || row.endReceivedAt !== null,
    billWithheld: false,
    renewal: null,
    renewalOf: null,
    lateOff: null,
    photoFrontUrl: row.photoFrontId && photoUrl(row.photoFrontId),
    photoRearUrl: row.photoRearId && photoUrl(row.photoRearId),
    hourlyRate: decimal(row.hourlyRateMinor),
    dailyCap: decimal(row.dailyCapMinor),
    currency: row.currency,
    termsVersion: row.termsVersion,
    billedHours: row.billedHours,
    amount: decimal(row.amountMinor),
    chargeId: charge?.intentId ?? null,
    chargeStatus: row.state === 'ended' ? (charge?.status ?? 'pending') : null,
    refund:
      overpaidMinor > 0
        ? { amount: decimal(overpaidMinor), status: repaid ? 'refunded' : 'pending' }
        : null,
    holderName: row.holderName,
    vehicleType: row.vehicleType,
    make: row.make,
    model: row.model,
    plate: row.plate,
    vin: row.vin,
    endToken: row.state === 'active' ? endTokenOf(ctx, row.id) : null,
  };
}
