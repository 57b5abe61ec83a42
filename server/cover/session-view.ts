import type { Quote, Session } from '../../src/lib/contract/session';
import { money, toDecimal } from '../../src/lib/domain/money';
import { balanceOf } from '../../src/lib/domain/ledger';
import { taxMinorIn } from '../../src/lib/domain/tax';
import { isoOf } from '../../src/lib/domain/time';
import { billedHoursOf, dueMinorOf, isOpen, isWithheld } from '../../src/lib/domain/tour/tour';
import type { Context } from '../context';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { paymentRecordOf, toPayment, type PaymentRecord } from '../ledger/payment-view';
import { photoUrl } from '../photos/url';
import { endTokenOf } from './end-token';
import { lateOffOf, reviewOf } from './reviews';
import { asOf, RENEWAL_ID, toTourSession } from './session-row';

/** What to select from `sessions` for `toSession`. */
export const SESSION_VIEW = {
  row: sessions,
  renewalId: RENEWAL_ID,
  payment: paymentRecordOf(sessions.id),
};

export interface SessionView {
  row: SessionRow;
  renewalId: string | null;
  payment: PaymentRecord | null;
}

export type QuotedRow = Pick<
  SessionRow,
  'hourlyRateMinor' | 'dailyCapMinor' | 'currency' | 'termsVersion'
>;

export function toQuote(row: QuotedRow): Quote {
  const { currency, termsVersion } = row;
  return {
    hourlyRate: toDecimal(money(row.hourlyRateMinor, currency)),
    dailyCap: toDecimal(money(row.dailyCapMinor, currency)),
    currency,
    termsVersion,
  };
}

function sumInsuredOf({ declaredValueMinor, declaredValueCurrency }: SessionRow): string | null {
  if (declaredValueMinor === null || declaredValueCurrency === null) return null;
  return toDecimal(money(declaredValueMinor, declaredValueCurrency));
}

function taxOf({ tax, currency }: SessionRow, costMinor: number): Session['tax'] {
  return tax && { ...tax, amount: toDecimal(money(taxMinorIn(costMinor, tax), currency)) };
}

/** The session as it stands at `nowMs`. */
export function toSession(
  ctx: Context,
  { renewalId, payment, ...stored }: SessionView,
  nowMs = ctx.clock.now(),
): Session {
  const row = asOf(stored.row, nowMs);
  const session = toTourSession(row);
  // An auto-off reaches the ledger only when the sweep has written it.
  const balance = payment && balanceOf(payment.entries);
  const billedMinor = balance?.billedMinor ?? dueMinorOf(session);
  return {
    id: row.id,
    vehicleId: row.vehicleId,
    userId: row.userId,
    state: row.state,
    requestedAt: row.requestedAt.toISOString(),
    startedAt: isoOf(row.startedAt),
    endedAt: isoOf(row.endedAt),
    autoOffAt: isoOf(row.autoOffAt),
    endReason: row.endReason,
    insurerReason: row.insurerReason,
    confirmed: row.confirmation === 'confirmed',
    everConfirmed: row.confirmation !== 'none',
    billWithheld: isWithheld(session) && billedMinor === 0,
    renewal:
      renewalId && row.autoOffAt ? { id: renewalId, startsAt: row.autoOffAt.toISOString() } : null,
    renewalOf: row.renewalOf,
    lateOff: lateOffOf(session),
    review: reviewOf(session),
    photoFrontUrl: row.photoFrontId && photoUrl(row.photoFrontId),
    photoRearUrl: row.photoRearId && photoUrl(row.photoRearId),
    ...toQuote(row),
    billedHours: billedHoursOf(session),
    amount: toDecimal(money(isOpen(row) ? 0 : billedMinor, row.currency)),
    ...toPayment(payment, row),
    ...(row.state === 'ended' && row.verdict === 'waived' && !payment && { chargeStatus: 'paid' }),
    holderName: row.holderName,
    vehicleType: row.vehicleType,
    make: row.make,
    model: row.model,
    plate: row.plate,
    vin: row.vin,
    year: row.year,
    engineCc: row.engineCc,
    declaredValue: sumInsuredOf(row),
    declaredValueCurrency: row.declaredValueCurrency,
    tax: taxOf(row, isOpen(row) ? 0 : (balance?.dueMinor ?? billedMinor)),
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
    year: null,
    engineCc: null,
    declaredValue: null,
    declaredValueCurrency: null,
    photoFrontUrl: null,
    photoRearUrl: null,
    insurerReason: null,
    paid: session.paid && { ...session.paid, card: null },
    credits: session.credits.map((credit) => ({ ...credit, reason: '' })),
  };
}
