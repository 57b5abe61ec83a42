import { isLate } from '../session';
import { fits, isTooOld, withoutDoubtOfWithholding, worthOf } from './allowance';
import type { CoverRecord, Effect } from './record';
import { isOffInReview, onwardFrom, priceMinorOf, tourOf, type TourSession } from './tour';

/** Only a renewal can be switched off before its start, which cancels it. */
function datedFor({ renewalOf, period }: TourSession, offAtMs: number): number {
  return renewalOf ? offAtMs : Math.max(offAtMs, period.startedAtMs);
}

/** The session after an off with this date, with no regard to the limits. The same one if it is unmoved. */
export function switchedOff(session: TourSession, offAtMs: number): TourSession {
  const { status, period } = session;
  const endedAtMs = datedFor(session, offAtMs);
  if (endedAtMs < period.startedAtMs) {
    return { ...session, status: { state: 'failed', insurerReason: null } };
  }
  if (status.state === 'ended' && status.endedAtMs <= endedAtMs) return session;
  return { ...session, status: { state: 'ended', endedAtMs, endReason: 'rider' } };
}

/** A late off that lowers the bill or was refused before, with the first session that its date changes. */
interface LateOff {
  session: TourSession;
  offAtMs: number;
  worth: number;
}

function asLateOff(onward: TourSession[], dateMs: number, nowMs: number): LateOff | null {
  const session = onward.find((each) => switchedOff(each, dateMs) !== each);
  if (!session || !isLate(datedFor(session, dateMs), nowMs)) return null;
  const savings = onward.map((each) => {
    const minor = priceMinorOf(switchedOff(each, nowMs)) - priceMinorOf(switchedOff(each, dateMs));
    // After a restore, we may have had this off in time and lost it.
    return { minor, worth: each.restoredAtMs === null ? worthOf(each, minor) : 0 };
  });
  const offAtMs = datedFor(session, dateMs);
  if (savings.every(({ minor }) => minor === 0) && offAtMs !== session.refusedOffAtMs) return null;
  const worth = savings.reduce((sum, saving) => sum + saving.worth, 0);
  return { session, offAtMs, worth };
}

/** Whether an off that changes this session would take back what the insurer has decided. */
export function wouldUndoOutcome(sessions: TourSession[], session: TourSession): boolean {
  return (
    tourOf(sessions, session.id).some(({ refusedOffAtMs }) => refusedOffAtMs !== null) ||
    onwardFrom(sessions, session).some(({ verdict }) => verdict !== null && verdict !== 'waived')
  );
}

function needsInsurer(record: CoverRecord, { session, worth }: LateOff, nowMs: number): boolean {
  if (wouldUndoOutcome(record.sessions, session)) return true;
  const onward = onwardFrom(record.sessions, session);
  // What a withheld trip has taken from the allowance comes back when an off changes it.
  const doubts = onward.reduce(
    (rest, { id }) => withoutDoubtOfWithholding(rest, id),
    record.doubts,
  );
  return isTooOld(session, nowMs) || (worth > 0 && !fits({ ...record, doubts }, worth, nowMs));
}

/** The insurer decides on the earliest off that it has been given, and on each only once. */
function isNewToInsurer({ session, offAtMs }: LateOff): boolean {
  const isEarliest = !isOffInReview(session) || offAtMs < (session.lateOffAtMs ?? Infinity);
  return isEarliest && offAtMs !== session.refusedOffAtMs;
}

function doubtOf(late: LateOff | null, counted: boolean, atMs: number): Effect['also'] {
  if (!late?.worth) return [];
  const { session, worth } = late;
  return [
    {
      kind: 'doubt_raised',
      doubt: { sessionId: session.id, kind: 'late_off', atMs, worth, counted },
    },
  ];
}

function confirmedByOff(session: TourSession, dateMs: number): TourSession {
  if (session.confirmation === 'confirmed') return session;
  const awaitsInsurer = isOffInReview(session) && switchedOff(session, dateMs) !== session;
  return { ...session, confirmation: awaitsInsurer ? 'provisional' : 'confirmed' };
}

/** Once its late off has been decided either way, we know when the session ended. */
export function withOffDecided(session: TourSession): TourSession {
  return session.confirmation === 'provisional'
    ? { ...session, confirmation: 'confirmed' }
    : session;
}

/** What an off makes of the session that it names and of the renewals after it. It refuses nothing. */
export function switchOff(
  record: CoverRecord,
  named: TourSession,
  dateMs: number,
  nowMs: number,
): Effect {
  const onward = onwardFrom(record.sessions, named);
  const late = asLateOff(onward, dateMs, nowMs);
  const isRepeat = late?.offAtMs === late?.session.lateOffAtMs;
  const applies = !late || !(isRepeat || needsInsurer(record, late, nowMs));
  const referred = late && !applies && isNewToInsurer(late) ? late : null;
  const sessions = onward
    .map((each) => switchedOff(each, applies ? dateMs : nowMs))
    .map((each) =>
      each.id === referred?.session.id ? { ...each, lateOffAtMs: referred.offAtMs } : each,
    )
    // It ends a renewal that no phone has shown, but does not confirm it.
    .map((each) =>
      each.id === named.id || each.confirmation !== 'none' ? confirmedByOff(each, dateMs) : each,
    );
  return { sessions, also: applies || referred ? doubtOf(late, applies, nowMs) : [] };
}

/**
 * An off that is with the insurer may need it no longer once another message has taken part of its
 * worth away. Weighing it again gives the same result whichever of the two came first.
 */
export function reconsiderOffs(record: CoverRecord, sessionId: string, nowMs: number): Effect {
  for (const session of tourOf(record.sessions, sessionId).filter(isOffInReview)) {
    const dateMs = session.lateOffAtMs ?? nowMs;
    const onward = onwardFrom(record.sessions, withOffDecided(session));
    const late = asLateOff(onward, dateMs, nowMs);
    if (late && needsInsurer(record, late, nowMs)) continue;
    const sessions = onward.map((each) => switchedOff(each, dateMs));
    return { sessions, also: doubtOf(late, true, nowMs) };
  }
  return { sessions: [] };
}
