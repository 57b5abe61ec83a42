import type { Session } from '../../src/lib/contract/session';
import { LONGEST_MS, minorOf, price, SLACK_MS, type WitnessedTrip } from './trip';
import type { Witness } from './witness';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** What one message asked to take off a trip's bill on the rider's word, in daily caps. */
interface Saving {
  atMs: number;
  caps: number;
  /** Late by so much that no slack in our reading of the clock could explain it. */
  plainlyLate: boolean;
  /** False for an abandon that went to the insurer and never voided the trip. */
  granted: boolean;
  trip: WitnessedTrip;
}

function savingsOn(trip: WitnessedTrip, session: Session): Saving[] {
  if (!trip.quote || !session.startedAt) return [];
  const startMs = Date.parse(session.startedAt);
  const capsUntil = (endMs: number): number =>
    trip.renewalOf && endMs < startMs
      ? 0
      : price(trip.quote!, Math.min(endMs - startMs, LONGEST_MS)) / minorOf(trip.quote!.dailyCap);
  const ends = [
    ...trip.lineage.flatMap((each) => each.ends),
    ...(trip.abandonedAtMs ? [{ datedMs: -Infinity, receivedMs: trip.abandonedAtMs }] : []),
  ].sort((first, second) => first.receivedMs - second.receivedMs);

  let caps = capsUntil(Infinity);
  return ends.map(({ datedMs, receivedMs }) => {
    const isAbandon = datedMs === -Infinity;
    const before = Math.min(caps, capsUntil(receivedMs));
    const asked = isAbandon ? 0 : Math.min(before, capsUntil(datedMs));
    const granted = !isAbandon || trip.voided;
    caps = granted ? asked : before;
    const lateMs = receivedMs - Math.max(datedMs, startMs);
    const plainlyLate = lateMs > (isAbandon ? 5 : 15) * MINUTE_MS + SLACK_MS;
    return { atMs: receivedMs, caps: before - asked, plainlyLate, granted, trip };
  });
}

/** Back-dating gains no more than the allowance without a case, and what fits opens none. */
export function auditAllowance(witness: Witness, sessions: Session[]): void {
  const { allowanceDays, restartsAtMs, referrals } = witness;
  const savings = sessions.flatMap((session) => savingsOn(witness.trip(session.id), session));
  // `untilMs` allows for a message that we noted just after the server did. A later restart is no help.
  const usedBy = (atMs: number, counts: (saving: Saving) => boolean, untilMs = atMs): number => {
    const fromMs = Math.max(atMs - 364 * DAY_MS, ...restartsAtMs.filter((at) => at < atMs));
    return savings
      .filter((each) => each.atMs > fromMs && each.atMs <= untilMs && counts(each))
      .reduce((sum, { caps }) => sum + caps, 0);
  };

  for (const { atMs } of savings) {
    const gained = usedBy(
      atMs,
      (each) => each.plainlyLate && each.granted && !each.trip.tour.hadCase,
    );
    witness.require(gained <= allowanceDays + 0.001, `${gained} daily caps went with no case`);
  }

  for (const { session, atMs } of referrals) {
    // A trip that ended unseen may have used up to its whole price.
    const unseen = sessions.filter(({ id, startedAt, endedAt, autoOffAt }) => {
      const endMs = Date.parse(endedAt ?? autoOffAt ?? '');
      return Date.parse(startedAt ?? '') < atMs && witness.trip(id).confirmedAtMs >= endMs;
    });
    const mayBeSpent =
      usedBy(atMs, () => true, atMs + SLACK_MS) + 3 * unseen.length > allowanceDays;
    const isOld = atMs - Date.parse(session.startedAt!) > 30 * DAY_MS - SLACK_MS;
    const wasDecided = witness.trip(session.id).tour.firstOutcomeAtMs <= atMs;
    witness.require(
      mayBeSpent || isOld || wasDecided,
      `${session.id} got a case, though it fitted`,
    );
  }
}
