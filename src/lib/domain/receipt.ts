import { billFor, ratesOf } from './billing';
import { cardName } from './card';
import { fromDecimal, money, type Money } from './money';
import { HOUR_MS } from './time';
import type { Session } from '../contract/session';

// What a session's record means, in the words that the app and the printed documents share.

export const OUTCOME_LABELS = {
  scheduled: 'Not started',
  active: 'Active',
  failed: 'Failed',
  cancelled: 'Cancelled',
  unconfirmed: 'Not billed',
  pending: 'Pending',
  declined: 'Declined',
  unpaid: 'Unpaid',
  paid: 'Paid',
  free: 'Nothing to pay',
  refunding: 'Refund pending',
  refunded: 'Refunded',
  charged_back: 'Charged back',
} as const;
export type TripOutcome = keyof typeof OUTCOME_LABELS;

/** What the trip costs its rider in the end, whether or not that has been paid. */
export function netCostOf({ amount, cost, netPaid, currency }: Session): Money {
  const due = fromDecimal(cost ?? amount, currency);
  if (netPaid === null) return due;
  return money(Math.min(due.minor, fromDecimal(netPaid, currency).minor), currency);
}

export function outcomeOf(trip: Session): TripOutcome {
  const { state, chargeStatus } = trip;
  if (state === 'failed') return trip.renewalOf ? 'cancelled' : 'failed';
  if (state !== 'ended') return state === 'scheduled' ? state : 'active';
  if (chargeStatus === 'charged_back') return chargeStatus;
  if (trip.refund?.status === 'pending') return 'refunding';
  const isFree = netCostOf(trip).minor === 0;
  if (trip.paid) return isFree ? 'refunded' : 'paid';
  if (trip.billWithheld) return 'unconfirmed';
  if (isFree) return 'free';
  // A receipt that an earlier version of the app stored has no `paid` and no `debtReason`.
  if (chargeStatus !== 'declined') return chargeStatus ?? 'pending';
  return (trip.debtReason ?? 'declined') === 'declined' ? 'declined' : 'unpaid';
}

interface Working {
  lines: { label: string; amount: Money; applies: boolean }[];
  note: string;
}

/** How the formula came to the trip's amount. */
export function workingOf(trip: Session, durationMs: number, format: Formats['money']): Working {
  const rates = ratesOf(trip);
  const { billedHours, billedDays, byTheHour, byTheDay } = billFor(rates, durationMs);
  const capped = byTheDay.minor < byTheHour.minor;
  const hours = `${billedHours} ${billedHours === 1 ? 'hour' : 'hours'} × ${format(rates.hourlyRate)}`;
  const days = `${billedDays} ${billedDays === 1 ? 'day' : 'days'} × ${format(rates.dailyCap)} cap`;
  const hourly = { label: hours, amount: byTheHour, applies: !capped };
  return capped
    ? {
        lines: [hourly, { label: days, amount: byTheDay, applies: true }],
        note: 'You pay the lower of the two. The cap applies to each 24 hours or part of them.',
      }
    : {
        lines: [hourly],
        note: `Each hour or part of one is billed, up to ${format(rates.dailyCap)} a day.`,
      };
}

export interface MoneyLine {
  kind: 'credited' | 'paid' | 'refunded' | 'charged_back' | 'net_paid' | 'to_refund' | 'to_pay';
  label: string;
  amount: Money;
}

/** What came after the bill: credits, and the money that moved. */
export function moneyLinesOf(trip: Session): MoneyLine[] {
  const { currency, paid, refund } = trip;
  const minorOf = (amount?: string | null): number => fromDecimal(amount ?? '0', currency).minor;
  const wentBack = trip.refunded !== null || trip.chargeback !== null;
  const lines: [kind: MoneyLine['kind'], label: string, minor: number][] = [
    // Not the sum of `credits`, since a later, lower bill takes the place of a credit.
    ['credited', 'Credited', trip.cost === null ? 0 : minorOf(trip.amount) - minorOf(trip.cost)],
    [
      'paid',
      paid?.card ? `Paid with ${cardName(paid.card)}` : 'Paid by card',
      minorOf(paid?.amount),
    ],
    ['refunded', 'Refunded', minorOf(trip.refunded)],
    ['charged_back', 'Taken back by your bank', minorOf(trip.chargeback)],
    ['net_paid', 'Net paid', minorOf(trip.netPaid)],
    [
      'to_refund',
      'Still to be refunded',
      refund?.status === 'pending' ? minorOf(refund.amount) - minorOf(trip.refunded) : 0,
    ],
    ['to_pay', 'Still to pay', paid || trip.chargeStatus === 'paid' ? 0 : minorOf(trip.cost)],
  ];
  return lines
    .filter(([kind, , minor]) => (kind === 'net_paid' ? wentBack : minor > 0))
    .map(([kind, label, minor]) => ({ kind, label, amount: money(minor, currency) }));
}

export const OUTCOME_EXPLANATIONS: Record<TripOutcome, string | null> = {
  scheduled: 'This renewal has not started. Nothing is billed until it does.',
  active: 'Cover is on. The trip is charged when it ends.',
  failed: 'Cover did not start, so this costs nothing.',
  cancelled: 'This renewal was cancelled, so it costs nothing.',
  unconfirmed:
    'We have no word from a phone that this cover was used, so it has not been billed. It still will be if a phone or the insurer confirms it.',
  pending: 'This trip has ended. Its payment has not gone through yet.',
  declined: 'Your card was not charged.',
  unpaid: 'Your card was not charged.',
  paid: null,
  free: 'There is nothing to pay for this trip.',
  refunding: 'More was taken than this trip now costs. The difference is going back to your card.',
  refunded: 'All that was paid for this trip has been refunded.',
  charged_back: 'Your bank has taken a payment back. We will not charge it again.',
};

export interface Remark {
  kind: 'renewed' | 'auto_off' | 'insurer' | 'late_off' | 'credit';
  title: string;
  body?: string;
}

interface Formats {
  moment: (timeMs: number) => string;
  money: (amount: Money) => string;
}

/** By its times, since a trip that was not billed has no billed hours. */
export function autoOffTitle({ startedAt, endedAt }: Session): string {
  const hours = (Date.parse(endedAt ?? '') - Date.parse(startedAt ?? '')) / HOUR_MS;
  return `Switched off automatically after ${Math.round(hours)} hours`;
}

function endRemark(trip: Session): Remark | null {
  if (trip.insurerReason !== null) {
    const what = trip.state === 'failed' ? 'cancelled this renewal' : 'ended this cover';
    return { kind: 'insurer', title: `The insurer ${what}`, body: trip.insurerReason };
  }
  if (trip.state !== 'ended' || trip.endReason !== 'auto_off') return null;
  return trip.renewal
    ? {
        kind: 'renewed',
        title: 'Renewed with no gap',
        body: 'A renewal took over as this trip ended. It has a receipt of its own.',
      }
    : { kind: 'auto_off', title: autoOffTitle(trip) };
}

function lateOffRemark({ lateOff }: Session, format: Formats): Remark | null {
  if (!lateOff) return null;
  const received = `Your switch-off of ${format.moment(Date.parse(lateOff.offAt))} reached us after this trip had ended, and has not changed its bill.`;
  return lateOff.status === 'in_review'
    ? { kind: 'late_off', title: 'The insurer is reviewing an earlier switch-off', body: received }
    : {
        kind: 'late_off',
        title: 'The insurer did not accept an earlier switch-off',
        body: received,
      };
}

/** Whatever about the trip its times and amounts do not explain. */
export function remarksOn(trip: Session, format: Formats): Remark[] {
  const credits = trip.credits.map(({ amount, reason, at }): Remark => {
    const given = format.money(fromDecimal(amount, trip.currency));
    return {
      kind: 'credit',
      title: `Credit of ${given} given ${format.moment(Date.parse(at))}`,
      body: reason || undefined,
    };
  });
  return [endRemark(trip) ?? [], lateOffRemark(trip, format) ?? [], credits].flat();
}
