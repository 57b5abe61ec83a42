import type { CardName } from '../../src/lib/contract/payment';
import type { Session } from '../../src/lib/contract/session';
import { billFor, ratesOf } from '../../src/lib/domain/billing';
import { cardName } from '../../src/lib/domain/card';
import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { formatMoney, money } from '../../src/lib/domain/money';
import { referenceOf } from '../../src/lib/domain/session';
import { formatDuration } from '../../src/lib/domain/time';
import type { Charge } from '../settlement/charge-record';
import type { EmailedMoney } from '../db/schema/emails';
import type { PolicyRow } from '../db/schema/policy';
import type { Draft } from '../outbox/draft';
import { formatMoment } from '../policy/format-moment';

export interface TripMoney {
  session: Session;
  charge: Charge;
  /** Null when the rider has had no e-mail about this trip's money. */
  lastSaid: EmailedMoney | null;
  /** A usable card that is not the default, and so has not been tried. */
  spareCard: CardName | null;
  policy: PolicyRow;
}

const BLOCKS = 'Until this is paid, cover cannot be switched on for any of your vehicles.';

const price = ({ charge }: TripMoney, minor: number): string =>
  formatMoney(money(minor, charge.currency), 'en-GB');
const count = (quantity: number, unit: string): string =>
  `${quantity} ${unit}${quantity === 1 ? '' : 's'}`;
const tripName = ({ session }: TripMoney): string =>
  `a trip with your ${session.make} ${session.model} (${session.plate})`;

export const creditsOf = ({ entries }: Charge): Charge['entries'] =>
  entries.filter(({ kind }) => kind === 'credit');

/** The trip's times and how its cost came about. */
function working(trip: TripMoney): string[] {
  const { session, charge, policy } = trip;
  if (session.state !== 'ended' || !session.startedAt || !session.endedAt) {
    return ['Cover did not start, so it costs nothing.'];
  }
  const [startedAtMs, endedAtMs] = [Date.parse(session.startedAt), Date.parse(session.endedAt)];
  const rates = ratesOf(session);
  const bill = billFor(rates, endedAtMs - startedAtMs);
  if (bill.amount.minor !== charge.billedMinor) {
    return [
      `Cover on: ${formatMoment(startedAtMs, policy)}`,
      'Our records have lost the time at which this trip was switched off. What was billed then stands.',
    ];
  }
  const atDeadline = session.renewal ? ' (a renewal follows)' : ' (switched off automatically)';
  const autoOff = session.endReason === 'auto_off' ? atDeadline : '';
  return [
    `Cover on: ${formatMoment(startedAtMs, policy)}`,
    `Cover off: ${formatMoment(endedAtMs, policy)}${autoOff}`,
    `Duration: ${formatDuration(endedAtMs - startedAtMs)}`,
    `By the hour: ${count(bill.billedHours, 'hour')} × ${price(trip, rates.hourlyRate.minor)} = ${price(trip, bill.byTheHour.minor)}`,
    `Daily cap: ${count(bill.billedDays, 'day')} × ${price(trip, rates.dailyCap.minor)} = ${price(trip, bill.byTheDay.minor)}`,
    `Amount, the lower of the two: ${price(trip, bill.amount.minor)}`,
    ...(charge.creditedMinor > 0 ? [`After credits: ${price(trip, charge.dueMinor)}`] : []),
  ];
}

type Standing = [subject: string, ...paragraphs: string[]];

function debtStanding(trip: TripMoney): Standing {
  const { charge, lastSaid, spareCard } = trip;
  const owed = price(trip, charge.dueMinor);
  const remedy = spareCard
    ? `Your ${cardName(spareCard)} is saved and has not been tried. Open the app to pay with it, or to add another card.`
    : 'Add another card in the app, under Account, and we will try again at once.';
  const advice = `${remedy} ${BLOCKS}`;
  const alreadyTold =
    lastSaid?.status === 'declined' &&
    lastSaid.declines === charge.declines &&
    lastSaid.debtReason === charge.debtReason;
  if (alreadyTold) {
    return lastSaid.dueMinor > charge.dueMinor
      ? ['You now owe less', `You now owe ${owed} for ${tripName(trip)}.`, advice]
      : ['A trip is unpaid', `You still owe ${owed} for ${tripName(trip)}.`, advice];
  }
  if (charge.debtReason === 'not_collected') {
    return [
      'A trip is unpaid',
      `We could not collect ${owed} for ${tripName(trip)}. It is still owed.`,
    ];
  }
  if (charge.debtReason === 'no_usable_card') {
    const why = 'No card was tried, because you have no default card that can be charged.';
    return ['A trip is unpaid', `You owe ${owed} for ${tripName(trip)}. ${why}`, advice];
  }
  const again = charge.declines > 1;
  return [
    again ? 'Your payment was declined again' : 'Your payment was declined',
    `${again ? 'We tried again. ' : ''}Your ${charge.card ? cardName(charge.card) : 'card'} was declined, so you owe ${owed} for ${tripName(trip)}.`,
    advice,
  ];
}

function unpaidStanding(trip: TripMoney): Standing {
  const { dueMinor, status, debtReason } = trip.charge;
  if (dueMinor === 0) {
    const doubt =
      status === 'pending' ? ' Should your card have been charged, we will refund it.' : '';
    return ['There is nothing to pay', `You owe nothing for ${tripName(trip)}.${doubt}`];
  }
  if (status === 'declined') return debtStanding(trip);
  return [
    'Your payment is delayed',
    `${price(trip, dueMinor)} is due for ${tripName(trip)}. Our payment provider has not confirmed the payment yet. We keep trying, and will charge it once only.`,
    debtReason ? BLOCKS : 'You need do nothing, and this does not stop you switching cover on.',
  ];
}

function paidStanding(trip: TripMoney): Standing {
  const { charge, lastSaid } = trip;
  const { capturedMinor, refundedMinor, chargedBackMinor, netPaidMinor, entries } = charge;
  const card = entries.find(({ kind }) => kind === 'payment')?.card;
  const overpaidMinor = overpaidMinorOf(charge);
  const facts = [
    `You paid ${price(trip, capturedMinor)} for ${tripName(trip)}${card ? `, by ${cardName(card)}` : ''}.`,
    refundedMinor > 0 &&
      `We have refunded ${price(trip, refundedMinor)} of it. A refund can take a few days to reach your card.`,
    chargedBackMinor > 0 && `Your bank has taken back ${price(trip, chargedBackMinor)} of it.`,
    overpaidMinor > 0
      ? `A refund of ${price(trip, overpaidMinor)} is due to you and has not gone through yet. We keep trying, and will write when it has.`
      : netPaidMinor < capturedMinor &&
        `That leaves ${price(trip, Math.max(0, netPaidMinor))} paid.`,
  ]
    .filter(Boolean)
    .join(' ');
  if (overpaidMinor > 0) return ['Your refund is delayed', facts];
  if (refundedMinor > (lastSaid?.refundedMinor ?? 0)) return ['Your refund is on its way', facts];
  if (chargedBackMinor > 0) return ['Your payment was disputed', facts];
  return ['Your receipt', facts];
}

/** How the trip's money stands now, led by whatever is new since the last e-mail. */
export function moneyDraft(trip: TripMoney): Draft {
  const { session, charge, lastSaid } = trip;
  const [subject, ...standing] = (charge.capturedMinor > 0 ? paidStanding : unpaidStanding)(trip);
  const newCredits = creditsOf(charge).slice(lastSaid?.credits ?? 0);
  return {
    subject: newCredits.length > 0 ? 'You have been given a credit' : subject,
    paragraphs: [
      ...newCredits.map(
        ({ minor, reason }) => `The insurer has credited ${price(trip, minor)}.\nReason: ${reason}`,
      ),
      ...standing,
      [...working(trip), `Reference: ${referenceOf(session.id)}`].join('\n'),
      session.renewal
        ? 'Cover went on without a gap, as a renewal that is billed on its own. The app shows whether it is still on.'
        : 'A vehicle whose cover is off is not insured.',
    ],
  };
}
