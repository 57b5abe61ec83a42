import { fits, isTooOld, worthOf, type Doubt } from './allowance';
import { effectOf, effectOfLostTime, voided } from './messages';
import { reconsiderOffs } from './off';
import {
  applyChange,
  type CoverChange,
  type CoverRecord,
  type Effect,
  type Message,
} from './record';
import { isAbandonInReview, isWithheld, priceMinorOf, statusAt, type TourSession } from './tour';

/**
 * What a message, and the time that has passed before it, change about a rider's cover. Bills and
 * cases follow from the sessions that result: see `dueMinorOf` and `openCasesOf`.
 */
export function decide(stored: CoverRecord, message: Message, nowMs: number): CoverChange[] {
  const changes: CoverChange[] = [];
  let record = stored;

  function make(change: CoverChange): void {
    changes.push(change);
    record = applyChange(record, change);
  }

  function carryOut(cause: Message['kind'], { sessions, also = [] }: Effect, atMs: number): void {
    const changed = sessions.flatMap((after) => {
      const before = record.sessions.find(({ id }) => id === after.id);
      return before && differ(before, after) ? [{ before, after }] : [];
    });
    for (const { before } of changed) {
      if (isWithheld(before)) make({ kind: 'doubt_withdrawn', sessionId: before.id });
    }
    also.forEach(make);
    for (const { before, after } of changed) {
      const doubt = doubtOfWithholding(record, after, atMs);
      const isVoid = doubt?.counted && mayBeVoided(after);
      make({ kind: 'session', cause, before, after: isVoid ? voided(after) : after });
      if (doubt) make({ kind: 'doubt_raised', doubt });
      if (doubt && !doubt.counted) make({ kind: 'hold_placed', sessionId: after.id });
    }
  }

  // Before time passes, or a trip that only seems to have run on would be billed.
  if (message.kind === 'time_lost') carryOut('time_lost', effectOfLostTime(record, nowMs), nowMs);
  for (const { session, atMs } of passedMoments(record.sessions, nowMs)) {
    carryOut('deadline', { sessions: [{ ...session, status: statusAt(session, atMs) }] }, atMs);
  }
  if (!('sessionId' in message)) return changes;

  const madeByTime = changes.length;
  carryOut(message.kind, effectOf(record, message, nowMs), nowMs);
  if (changes.length > madeByTime) {
    carryOut('outcome', reconsiderOffs(record, message.sessionId, nowMs), nowMs);
  }
  return changes;
}

/** A status that is the same is the same object. */
function differ(one: TourSession, other: TourSession): boolean {
  return (Object.keys(one) as (keyof TourSession)[]).some((key) => one[key] !== other[key]);
}

/** The handovers and deadlines that are due, in order. A trip ends before its renewal starts. */
function passedMoments(
  sessions: TourSession[],
  nowMs: number,
): { session: TourSession; atMs: number }[] {
  const due = sessions.filter((session) => statusAt(session, nowMs) !== session.status);
  const deadlines = due.map((session) => ({ session, atMs: session.period.autoOffAtMs }));
  const starts = due
    .filter(({ status }) => status.state === 'scheduled')
    .map((session) => ({ session, atMs: session.period.startedAtMs }));
  return [...deadlines, ...starts]
    .filter(({ atMs }) => atMs <= nowMs)
    .sort((a, b) => a.atMs - b.atMs);
}

/** Cover that goes uncharged is worth its price. What the database forgot is not held against the rider. */
function doubtOfWithholding(record: CoverRecord, session: TourSession, atMs: number): Doubt | null {
  if (!isWithheld(session) || session.restoredAtMs !== null) return null;
  const worth = worthOf(session, priceMinorOf(session));
  const kind = isAbandonInReview(session) ? 'late_abandon' : 'unconfirmed';
  return { sessionId: session.id, kind, atMs, worth, counted: fits(record, worth, atMs) };
}

function mayBeVoided(session: TourSession): boolean {
  return isAbandonInReview(session) && !isTooOld(session, session.abandonedAtMs ?? Infinity);
}
