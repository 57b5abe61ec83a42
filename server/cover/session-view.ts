import type { Quote, Session } from '../../src/lib/contract/session';
import { money, toDecimal } from '../../src/lib/domain/money';
import { balanceOf } from '../../src/lib/domain/ledger';
import { taxMinorIn } from '../../src/lib/domain/tax';
import {
  billedHoursOf,
  dueMinorOf,
  isAbandonInReview,
  isOffInReview,
  isOpen,
  isWithheld,
  type TourSession,
} from '../../src/lib/domain/tour/tour';
import type { Context } from '../context';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { paymentRecordOf, toPayment, type PaymentRecord } from '../ledger/payment-view';
import { photoUrl } from '../photos/url';
import { endTokenOf } from './end-token';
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

function offReviewOf(session: TourSession): Session['review'] {
  if (isOffInReview(session)) return { of: 'off', status: 'open' };
  if (session.lateOffAtMs !== null) return { of: 'off', status: 'accepted' };
  return session.refusedOffAtMs === null ? null : { of: 'off', status: 'refused' };
}

function abandonReviewOf(session: TourSession): Session['review'] {
  const { status, verdict, abandonedAtMs } = session;
  if (isAbandonInReview(session)) return { of: 'abandon', status: 'open' };
  if (verdict === 'abandon_refused') return { of: 'abandon', status: 'refused' };
  const isAccepted = verdict === 'waived' && status.state === 'failed' && abandonedAtMs !== null;
  return isAccepted ? { of: 'abandon', status: 'accepted' } : null;
}

/** What the insurer has yet to decide, or else the latest. No abandon follows a confirmation. */
function reviewOf(session: TourSession): Session['review'] {
  const [off, abandon] = [offReviewOf(session), abandonReviewOf(session)];
  const offLeads =
    session.confirmation !== 'none' || (isOffInReview(session) && !isAbandonInReview(session));
  return offLeads ? (off ?? abandon) : (abandon ?? off);
}

function lateOffOf(row: SessionRow, session: TourSession): Session['lateOff'] {
  const offAt = (row.lateOffAt ?? row.refusedOffAt)?.toISOString();
  const status = offReviewOf(session)?.status;
  if (!offAt || status === 'accepted') return null;
  return { offAt, status: status === 'open' ? 'in_review' : 'refused' };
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
    startedAt: row.startedAt?.toISOString() ?? null,
    endedAt: row.endedAt?.toISOString() ?? null,
    autoOffAt: row.autoOffAt?.toISOString() ?? null,
    endReason: row.endReason,
    insurerReason: row.insurerReason,
    confirmed: row.confirmation === 'confirmed',
    everConfirmed: row.confirmation !== 'none',
    billWithheld: isWithheld(session) && billedMinor === 0,
    renewal:
      renewalId && row.autoOffAt ? { id: renewalId, startsAt: row.autoOffAt.toISOString() } : null,
    renewalOf: row.renewalOf,
    lateOff: lateOffOf(row, session),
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
