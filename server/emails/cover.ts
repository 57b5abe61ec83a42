import { billFor, ratesOf } from '../../src/lib/domain/billing';
import { periodOf, warningsFor, type Warning } from '../../src/lib/domain/period';
import { isOpen } from '../../src/lib/domain/tour/tour';
import { amountText } from '../documents/page';
import type { WriteEmail } from '../outbox/draft';
import type { CoverEmailKind } from '../outbox/kinds';
import { formatMoment } from '../policy/format-moment';
import { COVER_CASE_EMAILS } from './cover-cases';
import { aboutTrip, asItStands, coverNow, notBilled, write } from './cover-facts';

function newDay(kind: Warning['kind']): WriteEmail {
  return aboutTrip((trip) => {
    const { session, policy, nowMs } = trip;
    const period = periodOf(session);
    if (session.state !== 'active' || !period) return null;
    const risesAtMs = warningsFor(period).find((each) => each.kind === kind)?.happensAtMs;
    if (risesAtMs === undefined || nowMs >= risesAtMs) return null;
    const before = billFor(ratesOf(session), risesAtMs - period.startedAtMs);
    const after = billFor(ratesOf(session), risesAtMs - period.startedAtMs + 1);
    return write('Your trip is about to begin another day', [
      `If cover for your ${trip.vehicle} is left on past ${formatMoment(risesAtMs, policy)}, the trip begins its ${after.billedHours}th hour and another day. Its cost then rises from ${amountText(before.amount)} to ${amountText(after.amount)}.`,
      'If you have finished, switch cover off in the app before then.',
    ]);
  });
}

export const COVER_EMAILS: Record<CoverEmailKind, WriteEmail> = {
  ...COVER_CASE_EMAILS,

  started: aboutTrip((trip) => {
    const { session, policy } = trip;
    if (!isOpen(session) || !session.confirmed) return null;
    const ahead = session.state === 'scheduled';
    return write(ahead ? 'Your cover is renewed' : 'Your cover is on', [
      ahead
        ? `Cover for your ${trip.vehicle} carries on without a gap, as a new trip that is billed on its own. You can cancel that in the app, for free, until it starts.`
        : `Cover is on for your ${trip.vehicle}.`,
      [
        `${ahead ? 'Starts' : 'Started'}: ${trip.when(session.startedAt)}`,
        `Switches off by itself, unless renewed: ${trip.when(session.autoOffAt)}`,
        `Rate: ${trip.price(session.hourlyRate)} an hour, at most ${trip.price(session.dailyCap)} a day`,
        `Terms: version ${session.termsVersion}`,
        ...(policy.claimsPhone ? [`Claims: ${policy.claimsPhone}`] : []),
      ].join('\n'),
      'Switch cover off in the app when your trip ends. The app always shows whether it is still on.',
    ]);
  }),

  may_be_on: aboutTrip((trip) => {
    const { session } = trip;
    if (!isOpen(session) || session.confirmed) return null;
    const ahead = session.state === 'scheduled';
    const cover = `${ahead ? 'A renewal' : 'Cover'} for your ${trip.vehicle}, from ${trip.when(session.startedAt)},`;
    return write(ahead ? 'Your cover may be renewed' : 'Your cover may be on', [
      session.restoredAt
        ? `${cover} is in our records, but they may have lost recent changes. If you have switched it off, we may not know.`
        : `${cover} was asked for, but no phone has confirmed it.`,
      'Open the app now to see how it stands. Do not rely on this cover until the app shows it.',
    ]);
  }),

  voided: aboutTrip((trip) => {
    const { session, others } = trip;
    if (session.state !== 'failed' || !session.startedAt) return null;
    const { renewalOf, insurerReason } = session;
    if (renewalOf && others.some((other) => other.renewalOf === renewalOf)) return null;
    return write(renewalOf ? 'Your renewal is cancelled' : 'Your cover did not start', [
      `The ${renewalOf ? 'renewal of cover' : 'cover'} for your ${trip.vehicle} from ${trip.when(session.startedAt)} has been cancelled${insurerReason ? ' by the insurer' : ''}. It does not insure you, and it costs nothing.`,
      insurerReason !== null && `Reason: ${insurerReason}`,
      coverNow(trip),
    ]);
  }),

  second_day: newDay('second_day'),
  third_day: newDay('third_day'),

  auto_off_warning: aboutTrip((trip) => {
    const { session } = trip;
    if (session.state !== 'active' || session.renewal) return null;
    return write('Your cover switches off soon', [
      `Cover for your ${trip.vehicle} switches off by itself on ${trip.when(session.autoOffAt)}, if you have not switched it off by then. After that the vehicle is not insured.`,
      'To stay covered without a gap, stop somewhere safe, open the app and choose “Keep cover on”.',
    ]);
  }),

  ran_out: aboutTrip((trip) => {
    const { session } = trip;
    if (session.endReason !== 'auto_off' || session.renewal) return null;
    return write('Your cover has switched off', [
      `Cover for your ${trip.vehicle} switched off by itself on ${trip.when(session.autoOffAt)}.`,
      coverNow(trip),
      notBilled(trip),
    ]);
  }),

  ended_by_insurer: aboutTrip((trip) => {
    const { session } = trip;
    if (session.endReason !== 'insurer' || !session.endedAt) return null;
    return write('The insurer has ended your cover', [
      `The insurer ended cover for your ${trip.vehicle} on ${trip.when(session.endedAt)}. No time after that is billed.`,
      `Reason: ${session.insurerReason}`,
      trip.others.length > 0 ? coverNow(trip) : 'The vehicle is not insured now.',
      'To ask about this, open Account in the app, then Help.',
      notBilled(trip),
    ]);
  }),

  end_corrected: aboutTrip((trip) => {
    const { session } = trip;
    if (session.endReason !== 'rider' || !session.endedAt) return null;
    return write('Your trip’s end time is corrected', [
      `An earlier switch-off for your ${trip.vehicle} has reached us, for the trip that began on ${trip.when(session.startedAt)}.`,
      `${asItStands(trip)} The receipt in the app shows the corrected times.`,
    ]);
  }),
};
