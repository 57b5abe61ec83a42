import type { Quote, Session } from '../../src/lib/contract/session';
import { money, toDecimal } from '../../src/lib/domain/money';
import { toPayment, type PaymentRecord } from '../ledger/payment-view';
import type { Context } from '../context';
import type { SessionRow } from '../db/schema/sessions';
import { photoUrl } from '../photos/url';
import { endTokenOf } from './end-token';
import { isConfirmed, isOpen } from './session-state';

export type QuotedRow = Pick<
  SessionRow,
  'hourlyRateMinor' | 'dailyCapMinor' | 'currency' | 'termsVersion'
>;

export function toQuote({
  hourlyRateMinor,
  dailyCapMinor,
  currency,
  termsVersion,
}: QuotedRow): Quote {
  return {
    hourlyRate: toDecimal(money(hourlyRateMinor, currency)),
    dailyCap: toDecimal(money(dailyCapMinor, currency)),
    currency,
    termsVersion,
  };
}

export function toSession(ctx: Context, row: SessionRow, payment: PaymentRecord | null): Session {
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    userId: row.userId,
    state: row.state,
    requestedAt: row.requestedAt.toISOString(),
    startedAt: row.startedAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
    autoOffAt: row.autoOffAt?.toISOString() ?? null,
    endReason: row.endReason,
    insurerReason: row.insurerReason,
    confirmed: isConfirmed(row),
    everConfirmed: isConfirmed(row),
    review: row.lateOffStatus && {
      of: 'off',
      status: row.lateOffStatus === 'refused' ? 'refused' : 'open',
    },
    billWithheld: row.unbilled === 'withheld',
    renewal:
      row.renewalId && row.autoOffAt
        ? { id: row.renewalId, startsAt: row.autoOffAt.toISOString() }
        : null,
    renewalOf: row.renewalOf,
    lateOff: row.lateOffAt &&
      row.lateOffStatus && { offAt: row.lateOffAt.toISOString(), status: row.lateOffStatus },
    photoFrontUrl: row.photoFrontId && photoUrl(row.photoFrontId),
    photoRearUrl: row.photoRearId && photoUrl(row.photoRearId),
    ...toQuote(row),
    billedHours: row.billedHours,
    amount: toDecimal(money(row.amountMinor, row.currency)),
    ...toPayment(payment, row),
    ...(row.unbilled === 'waived' && !payment && { chargeStatus: 'paid' }),
    holderName: row.holderName,
    vehicleType: row.vehicleType,
    make: row.make,
    model: row.model,
    plate: row.plate,
    vin: row.vin,
    endToken: isOpen(row) ? endTokenOf(ctx, row.id) : null,
  };
}

/** For the holder of an end token, who may be anybody. The fields stay, since older apps need them. */
export function withoutPersonalData(session: Session): Session {
  return {
    ...session,
    holderName: '',
    make: '',
    model: '',
    plate: '',
    vin: '',
    photoFrontUrl: null,
    photoRearUrl: null,
    insurerReason: null,
    paid: session.paid && { ...session.paid, card: null },
    credits: session.credits.map((credit) => ({ ...credit, reason: '' })),
  };
}
