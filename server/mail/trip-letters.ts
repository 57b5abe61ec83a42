import { billFor } from '../../src/lib/domain/billing';
import { formatMoney, money } from '../../src/lib/domain/money';
import { AUTO_OFF_AFTER_MS, hasRunOut, referenceOf } from '../../src/lib/domain/session';
import type { ChargeRow } from '../db/schema/billing';
import type { PolicyRow } from '../db/schema/policy';
import type { SessionRow } from '../db/schema/sessions';
import type { JobData } from '../jobs/catalogue';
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

/** When cover started, if it is still on. */
function runningSinceMs({ session, nowMs }: Trip): number | null {
  const startedAtMs = session.startedAt?.getTime();
  if (session.state !== 'active' || startedAtMs === undefined) return null;
  return hasRunOut(startedAtMs, nowMs) ? null : startedAtMs;
}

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
export const TRIP_LETTERS: Record<JobData['rider-mail']['kind'], (trip: Trip) => Letter | null> = {
  started(trip) {
    const { session, policy } = trip;
    const sinceMs = runningSinceMs(trip);
    if (sinceMs === null) return null;
    return letter(policy, 'Your cover is on', [
      `Cover is on for your ${vehicleOf(trip)}.`,
      [
        `Started: ${formatMoment(sinceMs, policy)}`,
        `Switches off by itself: ${formatMoment(sinceMs + AUTO_OFF_AFTER_MS, policy)}`,
        `Rate: ${price(trip, session.hourlyRateMinor)} an hour, at most ${price(trip, session.dailyCapMinor)} a day`,
        `Terms: version ${session.termsVersion}`,
        referenceLine(trip),
        ...(policy.claimsPhone ? [`Claims: ${policy.claimsPhone}`] : []),
      ].join('\n'),
      'Switch cover off in the app when your trip ends. The app always shows whether it is still on.',
    ]);
  },

  auto_off_warning(trip) {
    const sinceMs = runningSinceMs(trip);
    if (sinceMs === null) return null;
    const autoOff = formatMoment(sinceMs + AUTO_OFF_AFTER_MS, trip.policy);
    return letter(trip.policy, 'Your cover switches off within the hour', [
      `Cover for your ${vehicleOf(trip)} switches off by itself on ${autoOff}. ${NOT_INSURED}`,
      'To stay covered, stop somewhere safe, switch cover off in the app, then switch it on again.',
      referenceLine(trip),
    ]);
  },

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
