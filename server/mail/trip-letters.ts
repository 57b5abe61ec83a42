import { billFor } from '../../src/lib/domain/billing';
import { formatMoney, money } from '../../src/lib/domain/money';
import { referenceOf } from '../../src/lib/domain/session';
import type { ChargeRow } from '../db/schema/billing';
import type { PolicyRow } from '../db/schema/policy';
import type { SessionRow } from '../db/schema/sessions';
import { formatMoment, letter, type Letter } from './wording';

interface Trip {
  session: SessionRow;
  charge: ChargeRow | null;
  policy: PolicyRow;
  nowMs: number;
}

const NOT_INSURED = 'A vehicle whose cover is off is not insured.';

const vehicleOf = ({ session }: Trip): string =>
  `${session.make} ${session.model} (${session.plate})`;
const referenceLine = ({ session }: Trip): string => `Reference: ${referenceOf(session.id)}`;
const price = ({ session }: Trip, minor: number): string =>
  formatMoney(money(minor, session.currency), 'en-GB');
const count = (quantity: number, unit: string): string =>
  `${quantity} ${unit}${quantity === 1 ? '' : 's'}`;

/** The trip's times and how its amount came about. */
function working(trip: Trip): string {
  const { session, policy } = trip;
  const { startedAt, endedAt, currency, hourlyRateMinor, dailyCapMinor } = session;
  if (session.state !== 'ended' || !startedAt || !endedAt) {
    return `Cover did not start, so there is nothing to pay.\n${referenceLine(trip)}`;
  }
  const bill = billFor(
    { hourlyRate: money(hourlyRateMinor, currency), dailyCap: money(dailyCapMinor, currency) },
    endedAt.getTime() - startedAt.getTime(),
  );
  const autoOff = session.endReason === 'auto_off' ? ' (switched off automatically)' : '';
  return [
    `Cover on: ${formatMoment(startedAt, policy)}`,
    `Cover off: ${formatMoment(endedAt, policy)}${autoOff}`,
    `By the hour: ${count(bill.billedHours, 'hour')} × ${price(trip, hourlyRateMinor)} = ${price(trip, bill.byTheHour.minor)}`,
    `Daily cap: ${count(bill.billedDays, 'day')} × ${price(trip, dailyCapMinor)} = ${price(trip, bill.byTheDay.minor)}`,
    `Amount, the lower of the two: ${price(trip, session.amountMinor)}`,
    referenceLine(trip),
  ].join('\n');
}

/** Each gives null when what it would say has stopped being true since its job was queued. */
export const TRIP_LETTERS: Record<
  'receipt' | 'declined' | 'refunded',
  (trip: Trip) => Letter | null
> = {
  receipt(trip) {
    if (trip.session.state !== 'ended' || trip.charge?.status !== 'paid') return null;
    return letter(trip.policy, 'Your receipt', [
      `You paid ${price(trip, trip.session.amountMinor)} for a trip with your ${vehicleOf(trip)}.`,
      working(trip),
      NOT_INSURED,
    ]);
  },

  declined(trip) {
    if (!trip.charge?.isDebt || trip.charge.status !== 'declined') return null;
    return letter(trip.policy, 'Your payment was declined', [
      `Your card was declined for ${price(trip, trip.charge.dueMinor)}, for a trip with your ${vehicleOf(trip)}.`,
      'Add another card in the app, under Account, and we will try again at once. Until this is paid, cover cannot be switched on for any of your vehicles.',
      working(trip),
    ]);
  },

  refunded(trip) {
    if (!trip.charge?.refundedMinor) return null;
    const { capturedMinor, refundedMinor } = trip.charge;
    return letter(trip.policy, 'Your refund is on its way', [
      `We have refunded ${price(trip, refundedMinor)} of the ${price(trip, capturedMinor)} taken for your ${vehicleOf(trip)}. It can take a few days to reach your card.`,
      working(trip),
    ]);
  },
};
