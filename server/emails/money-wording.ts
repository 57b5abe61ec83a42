import type { CardName } from '../../src/lib/contract/payment';
import type { Session } from '../../src/lib/contract/session';
import { cardName } from '../../src/lib/domain/card';
import { fromDecimal, money } from '../../src/lib/domain/money';
import { receiptText, type ReceiptText } from '../../src/lib/domain/receipt';
import { referenceOf } from '../../src/lib/domain/session';
import { formatDuration } from '../../src/lib/domain/time';
import { amountText } from '../documents/page';
import type { Charge } from '../settlement/charge-record';
import type { EmailedMoney } from '../db/schema/emails';
import type { PolicyRow } from '../db/schema/policy';
import type { Draft } from '../outbox/draft';
import { formatMoment } from '../policy/format-moment';
import { vehicleName } from './phrases';

interface MoneyFacts {
  session: Session;
  charge: Charge;
  /** Null when the rider has had no e-mail about this trip's money. */
  lastSaid: EmailedMoney | null;
  /** A usable card that is not the default, and so has not been tried. */
  spareCard: CardName | null;
  policy: PolicyRow;
}

type TripMoney = MoneyFacts & { receipt: ReceiptText };

const BLOCKS = 'Until this is paid, cover cannot be switched on for any of your vehicles.';

const price = ({ charge }: TripMoney, minor: number): string =>
  amountText(money(minor, charge.currency));
const tripName = ({ session }: TripMoney): string => `a trip with your ${vehicleName(session)}`;

/** The trip's times and how its cost came about. */
function working({ session, policy, receipt }: TripMoney): string[] {
  if (session.state !== 'ended' || !session.startedAt || !session.endedAt) {
    return ['Cover did not start, so it costs nothing.'];
  }
  const [startedAtMs, endedAtMs] = [Date.parse(session.startedAt), Date.parse(session.endedAt)];
  const { lines = [], note } = receipt.working ?? {};
  const atDeadline = session.renewal ? ' (a renewal follows)' : ' (switched off automatically)';
  const autoOff = session.endReason === 'auto_off' ? atDeadline : '';
  const end = [
    `Cover off: ${formatMoment(endedAtMs, policy)}${autoOff}`,
    `Duration: ${formatDuration(endedAtMs - startedAtMs)}`,
  ];
  return [
    `Cover on: ${formatMoment(startedAtMs, policy)}`,
    ...(lines.length > 0 ? end : []),
    ...lines.map(({ label, text }) => `${label} = ${text}`),
    ...(note ? [note] : []),
    ...receipt.cost.map(({ label, text }) => `${label}: ${text}`),
    ...(receipt.taxNote ? [receipt.taxNote] : []),
  ];
}

type Standing = [subject: string, ...paragraphs: string[]];

function debtStanding(trip: TripMoney): Standing {
  const { charge, lastSaid, spareCard } = trip;
  const { toPay } = trip.receipt.sums;
  const owed = price(trip, toPay);
  const remedy = spareCard
    ? `Your ${cardName(spareCard)} is saved and has not been tried. Open the app to pay with it, or to add another card.`
    : 'Add another card in the app, under Account, and we will try again at once.';
  const advice = `${remedy} ${BLOCKS}`;
  const alreadyTold =
    lastSaid?.status === 'declined' &&
    lastSaid.declines === charge.declines &&
    lastSaid.debtReason === charge.debtReason;
  if (alreadyTold) {
    return lastSaid.dueMinor > toPay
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
  const { status, debtReason } = trip.charge;
  const { toPay } = trip.receipt.sums;
  if (toPay === 0) {
    const doubt =
      status === 'pending' ? ' Should your card have been charged, we will refund it.' : '';
    return ['There is nothing to pay', `You owe nothing for ${tripName(trip)}.${doubt}`];
  }
  if (status === 'declined') return debtStanding(trip);
  return [
    'Your payment is delayed',
    `${price(trip, toPay)} is due for ${tripName(trip)}. Our payment provider has not confirmed the payment yet. We keep trying, and will charge it once only.`,
    debtReason ? BLOCKS : 'You need do nothing, and this does not stop you switching cover on.',
  ];
}

function paidStanding(trip: TripMoney): Standing {
  const { session, receipt, lastSaid } = trip;
  const { paid, refunded, chargedBack, netPaid, toRefund } = receipt.sums;
  const card = session.paid?.card;
  const facts = [
    `You paid ${price(trip, paid)} for ${tripName(trip)}${card ? `, by ${cardName(card)}` : ''}.`,
    refunded > 0 &&
      `We have refunded ${price(trip, refunded)} of it. A refund can take a few days to reach your card.`,
    chargedBack > 0 && `Your bank has taken back ${price(trip, chargedBack)} of it.`,
    toRefund > 0
      ? `A refund of ${price(trip, toRefund)} is due to you and has not gone through yet. We keep trying, and will write when it has.`
      : netPaid < paid && `That leaves ${price(trip, netPaid)} paid.`,
  ]
    .filter(Boolean)
    .join(' ');
  if (chargedBack < (lastSaid?.chargedBackMinor ?? 0))
    return ['The chargeback was reversed', facts];
  if (toRefund > 0) return ['Your refund is delayed', facts];
  if (refunded > (lastSaid?.refundedMinor ?? 0)) return ['Your refund is on its way', facts];
  if (chargedBack > 0) return ['Your payment was disputed', facts];
  return ['Your receipt', facts];
}

/** How the trip's money stands now, led by whatever its amounts do not explain. */
export function moneyDraft(facts: MoneyFacts): Draft {
  const { session, lastSaid, policy } = facts;
  const moment = (timeMs: number): string => formatMoment(timeMs, policy);
  const receipt = receiptText(session, { moment, money: amountText });
  const trip = { ...facts, receipt };
  const [subject, ...standing] = (receipt.sums.paid > 0 ? paidStanding : unpaidStanding)(trip);
  const newCredits = session.credits.slice(lastSaid?.credits ?? 0);
  return {
    subject: newCredits.length > 0 ? 'You have been given a credit' : subject,
    paragraphs: [
      ...newCredits.map(({ amount, reason }) => {
        const given = price(trip, fromDecimal(amount, session.currency).minor);
        return `The insurer has credited ${given}.\nReason: ${reason}`;
      }),
      ...receipt.moneyRemarks.map(({ title, body }) => `${title}. ${body}`),
      ...standing,
      [...working(trip), `Reference: ${referenceOf(session.id)}`].join('\n'),
      session.renewal
        ? 'Cover went on without a gap, as a renewal that is billed on its own. The app shows whether it is still on.'
        : 'A vehicle whose cover is off is not insured.',
      ...(policy.legalText ? [policy.legalText] : []),
    ],
  };
}
