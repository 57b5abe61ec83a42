import { billFor, ratesOf } from './billing';
import { breakdownsOf, type FormatMoney, type MoneyLine } from './breakdown';
import { cardName } from './card';
import { fromDecimal, money } from './money';
import type { REVIEW_STATUSES } from './session';
import { HOUR_MS } from './time';
import { figuresOf, type TripFigures, type TripLedger, type TripOutcome } from './trip-figures';

// A trip's receipt, in the words that the app, the documents and the e-mails share.

/** The part of a session that its receipt reads. */
interface TripRecord extends TripLedger {
  startedAt: string | null;
  endedAt: string | null;
  endReason: string | null;
  insurerReason: string | null;
  renewal: object | null;
  lateOff: { offAt: string } | null;
  review: { of: string; status: (typeof REVIEW_STATUSES)[number] } | null;
  hourlyRate: string;
  dailyCap: string;
  paid: { card: { brand: string; last4: string } | null } | null;
  tax: { name: string; percent: string; amount: string } | null;
  credits: { amount: string; reason: string; at: string }[];
}

interface Formats {
  moment: (timeMs: number) => string;
  money: FormatMoney;
}

interface Remark {
  title: string;
  body?: string;
}

interface Working {
  lines: { label: string; text: string; applies: boolean }[];
  note: string;
}

export interface ReceiptText extends TripFigures {
  explanation: string | null;
  /** How the formula came to the bill. Null while nothing is billed. */
  working: Working | null;
  cost: MoneyLine[];
  payment: MoneyLine[];
  /** Null where there is no tax, or nothing to pay it on. */
  taxNote: string | null;
  /** Whatever the times and the amounts do not explain. */
  remarks: Remark[];
  /** Those that say what a lower bill or a bank has done to the money. */
  moneyRemarks: Remark[];
}

export const EXPLANATIONS: Record<TripOutcome, string | null> = {
  scheduled: 'This renewal has not started. Nothing is billed until it does.',
  active: 'Cover is on. The trip is charged when it ends.',
  failed: 'Cover did not start, so this costs nothing.',
  cancelled: 'This renewal was cancelled, so it costs nothing.',
  unconfirmed:
    'No phone has told us that this cover was used, so it has not been billed. It will be billed if a phone or the insurer confirms it.',
  pending: 'This trip has ended. Its payment has not gone through yet.',
  declined: 'Your card was not charged.',
  unpaid: 'Your card was not charged.',
  paid: null,
  free: 'There is nothing to pay for this trip.',
  refunding: 'More was taken than this trip now costs. The difference is going back to your card.',
  refunded: 'All that was paid for this trip has been refunded.',
  charged_back: 'Your bank has taken this amount back. We will not charge it again.',
};

const durationMsOf = (trip: Pick<TripRecord, 'startedAt' | 'endedAt'>): number =>
  Date.parse(trip.endedAt ?? '') - Date.parse(trip.startedAt ?? '');

function workingOf(trip: TripRecord, billedMinor: number, format: FormatMoney): Working | null {
  if (trip.state !== 'ended' || billedMinor === 0) return null;
  const rates = ratesOf(trip);
  const { billedHours, billedDays, byTheHour, byTheDay, amount } = billFor(
    rates,
    durationMsOf(trip),
  );
  if (amount.minor !== billedMinor) {
    const note =
      'Our records have lost the time at which this trip was switched off. What was billed then stands.';
    return { lines: [], note };
  }
  const capped = byTheDay.minor < byTheHour.minor;
  const hours = `${billedHours} ${billedHours === 1 ? 'hour' : 'hours'} × ${format(rates.hourlyRate)}`;
  const days = `${billedDays} ${billedDays === 1 ? 'day' : 'days'} × ${format(rates.dailyCap)} cap`;
  const hourly = { label: hours, text: format(byTheHour), applies: !capped };
  return capped
    ? {
        lines: [hourly, { label: days, text: format(byTheDay), applies: true }],
        note: 'You pay the lower of the two. The cap applies to each 24 hours or part of them.',
      }
    : {
        lines: [hourly],
        note: `Each hour or part of one is billed, up to ${format(rates.dailyCap)} a day.`,
      };
}

export const taxName = ({ name, percent }: { name: string; percent: string }): string =>
  `${name} at ${percent}%`;

/** It names the amount that the tax is in, since a chargeback lowers the net cost and not the tax. */
function taxNoteOf(
  { tax, currency }: TripRecord,
  { sums }: TripFigures,
  format: FormatMoney,
): string | null {
  const due = money(sums.netCost + sums.chargebackBeyond, currency);
  if (!tax || due.minor === 0) return null;
  const taxed =
    due.minor < sums.billed
      ? `The amount less credits, ${format(due)},`
      : `The amount of ${format(due)}`;
  return `${taxed} includes ${format(fromDecimal(tax.amount, currency))} of ${taxName(tax)}.`;
}

/** By its times, since a trip that was not billed has no billed hours. */
export function autoOffTitle(trip: Pick<TripRecord, 'startedAt' | 'endedAt'>): string {
  return `Switched off automatically after ${Math.round(durationMsOf(trip) / HOUR_MS)} hours`;
}

function endRemarks(trip: TripRecord): Remark[] {
  if (trip.insurerReason !== null) {
    const what = trip.state === 'failed' ? 'cancelled this renewal' : 'ended this cover';
    return [{ title: `The insurer ${what}`, body: trip.insurerReason }];
  }
  if (trip.state !== 'ended' || trip.endReason !== 'auto_off') return [];
  const body = 'Cover went on as this trip ended, as a renewal with a receipt of its own.';
  return [trip.renewal ? { title: 'Renewed with no gap', body } : { title: autoOffTitle(trip) }];
}

const REVIEW_WORDS = {
  open: ['The insurer is reviewing', 'We will give you the outcome here and by e-mail.'],
  // Not always by the insurer: one that comes to fit the allowance is accepted by itself.
  accepted: ['We have accepted', 'This receipt allows for it.'],
  refused: ['The insurer did not accept', 'It has not changed this trip.'],
} as const;

function reviewRemarks({ review, lateOff }: TripRecord, format: Formats): Remark[] {
  if (!review) return [];
  const [outcome, sequel] = REVIEW_WORDS[review.status];
  const deed = review.of === 'off' ? 'an earlier switch-off' : 'your cancellation';
  const dated =
    lateOff && review.of === 'off' ? `, dated ${format.moment(Date.parse(lateOff.offAt))},` : '';
  const body = `It${dated} reached us too late to be applied automatically. ${sequel}`;
  return [{ title: `${outcome} ${deed}`, body }];
}

function moneyRemarksOf(trip: TripRecord, { sums }: TripFigures, format: Formats): Remark[] {
  const price = (minor: number): string => format.money(money(minor, trip.currency));
  const replaced = sums.creditReplaced > 0 && {
    title: `A lower bill has replaced ${price(sums.creditReplaced)} of your credit`,
    body: 'A credit and a later, lower bill do not add up: you pay the lower of the two results.',
  };
  const lowering = sums.credited > 0 ? 'credit' : 'lower bill';
  const counted = sums.chargebackCounted > 0 && {
    title: `The chargeback counts towards your ${lowering}`,
    body: `${price(sums.chargebackCounted)} that we would have refunded has already come back to you through your bank.`,
  };
  const reversals = trip.entries
    .filter(({ kind }) => kind === 'chargeback_reversal')
    .map(({ amount, at }) => ({
      title: `The chargeback of ${format.money(fromDecimal(amount, trip.currency))} was reversed`,
      body: `As of ${format.moment(Date.parse(at))}, the banks had returned it to the insurer. This is not a new charge.`,
    }));
  return [replaced, counted, ...reversals].filter((remark) => remark !== false);
}

export function receiptText(trip: TripRecord, format: Formats): ReceiptText {
  const figures = figuresOf(trip);
  const { outcome, sums } = figures;
  const labels = trip.paid?.card ? { paid: `Paid with ${cardName(trip.paid.card)}` } : {};
  const moneyRemarks = moneyRemarksOf(trip, figures, format);
  const credits = trip.credits.map(({ amount, reason, at }) => ({
    title: `Credit of ${format.money(fromDecimal(amount, trip.currency))} given ${format.moment(Date.parse(at))}`,
    body: reason,
  }));
  const isNet = outcome === 'paid' && sums.refunded > 0;
  return {
    ...figures,
    ...breakdownsOf(sums, trip.currency, format.money, labels),
    explanation: isNet ? 'That is the payment, less what was refunded.' : EXPLANATIONS[outcome],
    working: workingOf(trip, sums.billed, format.money),
    taxNote: taxNoteOf(trip, figures, format.money),
    remarks: [...endRemarks(trip), ...reviewRemarks(trip, format), ...credits, ...moneyRemarks],
    moneyRemarks,
  };
}
