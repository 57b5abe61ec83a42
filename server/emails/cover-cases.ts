import type { WriteEmail } from '../outbox/draft';
import type { CoverCaseEmailKind } from '../outbox/kinds';
import { whomToContact } from '../policy/policy';
import { aboutTrip, asItStands, coverNow, notBilled, write, type CoverFacts } from './cover-facts';

const isAbandon = ({ session: { review } }: CoverFacts, status: string): boolean =>
  review?.of === 'abandon' && review.status === status;

const theTrip = (trip: CoverFacts): string =>
  `the trip with your ${trip.vehicle} that began on ${trip.when(trip.session.startedAt)}`;

const toAsk = ({ policy }: CoverFacts): string =>
  `To ask about this, contact ${whomToContact(policy)}.`;

/** That the insurer has something to decide about a trip, and what it decided. */
export const COVER_CASE_EMAILS: Record<CoverCaseEmailKind, WriteEmail> = {
  not_billed: aboutTrip((trip) => {
    const { billWithheld, review, endedAt } = trip.session;
    if (!billWithheld || review) return null;
    return write('Your cover has ended', [
      `Cover for ${theTrip(trip)} was switched off on ${trip.when(endedAt)}.`,
      coverNow(trip),
      notBilled(trip),
    ]);
  }),

  waived: aboutTrip((trip) => {
    if (trip.session.state !== 'ended' || trip.session.billedHours > 0) return null;
    return write('Your trip will not be charged', [
      `The insurer has decided not to charge for ${theTrip(trip)}.`,
    ]);
  }),

  off_in_review: aboutTrip((trip) => {
    const { lateOff } = trip.session;
    if (lateOff?.status !== 'in_review') return null;
    return write('The insurer is reviewing your switch-off', [
      `Your switch-off of ${trip.when(lateOff.offAt)} reached us late, so the insurer will decide whether that time counts for ${theTrip(trip)}.`,
      `${asItStands(trip)} If your time is accepted, you pay only up to it, and anything paid beyond that is refunded. We will e-mail you the decision.`,
      coverNow(trip),
    ]);
  }),

  off_accepted: aboutTrip((trip) => {
    const { endReason, lateOff, review } = trip.session;
    if (endReason !== 'rider' || !review || lateOff) return null;
    return write('Your switch-off is accepted', [
      `Your earlier switch-off counts for ${theTrip(trip)}.`,
      `${asItStands(trip)} Anything paid beyond that is refunded.`,
    ]);
  }),

  off_refused: aboutTrip((trip) => {
    const { lateOff } = trip.session;
    if (lateOff?.status !== 'refused') return null;
    return write('Your switch-off was not accepted', [
      `The insurer has decided that your switch-off of ${trip.when(lateOff.offAt)}, which reached us late, does not change ${theTrip(trip)}.`,
      asItStands(trip),
      toAsk(trip),
    ]);
  }),

  abandon_in_review: aboutTrip((trip) => {
    if (!isAbandon(trip, 'open')) return null;
    return write('The insurer is reviewing your cancellation', [
      `Your phone has reported that ${theTrip(trip)} did not start. That reached us late, so the insurer will decide whether the trip is cancelled.`,
      `${asItStands(trip)} If it is cancelled, it costs nothing. We will e-mail you the decision.`,
      coverNow(trip),
    ]);
  }),

  abandon_refused: aboutTrip((trip) => {
    if (!isAbandon(trip, 'refused')) return null;
    return write('Your cancellation was not accepted', [
      `The insurer has decided that ${theTrip(trip)} counts as cover.`,
      asItStands(trip),
      toAsk(trip),
    ]);
  }),
};
