import { billFor, type Rates } from '../billing';
import type { Period } from '../period';

// A tour is a trip and its renewals. These are the facts that decide what it covered and costs.

export type Status =
  | { state: 'scheduled' }
  | { state: 'active' }
  | { state: 'ended'; endedAtMs: number; endReason: 'rider' | 'auto_off' }
  | { state: 'ended'; endedAtMs: number; endReason: 'insurer'; insurerReason: string }
  | { state: 'failed'; insurerReason: string | null };

/**
 * `confirmed` once a phone has shown the cover or switched it off by name. `provisional` is the
 * same, except that we cannot tell yet when it ended: the database has lost time since, or its
 * only off is with the insurer. Neither can be abandoned, and only `confirmed` is billed.
 */
export const CONFIRMATIONS = ['none', 'provisional', 'confirmed'] as const;

/** What the insurer made of cover that ended unconfirmed. `abandon_refused` is billed too. */
export const VERDICTS = ['billed', 'abandon_refused', 'waived'] as const;

export interface TourSession {
  id: string;
  renewalOf: string | null;
  period: Period;
  rates: Rates;
  status: Status;
  confirmation: (typeof CONFIRMATIONS)[number];
  verdict: (typeof VERDICTS)[number] | null;
  abandonedAtMs: number | null;
  /** When the database was found to have lost time while the session was open. */
  restoredAtMs: number | null;
  /** The date of the earliest off that went to the insurer and has not been refused. */
  lateOffAtMs: number | null;
  refusedOffAtMs: number | null;
}

export type CoverCaseKind = 'unconfirmed_cover' | 'late_off';

export function isOpen({ state }: { state: string }): boolean {
  return state === 'active' || state === 'scheduled';
}

/** How a session stands at `nowMs` if no message has come. This is all that time does to cover. */
export function statusAt(
  { status, period }: Pick<TourSession, 'status' | 'period'>,
  nowMs: number,
): Status {
  if (!isOpen(status)) return status;
  if (nowMs >= period.autoOffAtMs) {
    return { state: 'ended', endedAtMs: period.autoOffAtMs, endReason: 'auto_off' };
  }
  return status.state === 'scheduled' && nowMs >= period.startedAtMs ? { state: 'active' } : status;
}

/** The formula's price for the time covered, billed or not. Nothing until the session has ended. */
export function priceMinorOf({ status, period, rates, verdict }: TourSession): number {
  if (status.state !== 'ended' || verdict === 'waived') return 0;
  return billFor(rates, status.endedAtMs - period.startedAtMs).amount.minor;
}

/** It has ended, and is not billed until a phone or the insurer says so. */
export function isWithheld({ status, confirmation, verdict }: TourSession): boolean {
  return status.state === 'ended' && confirmation !== 'confirmed' && verdict === null;
}

export function dueMinorOf(session: TourSession): number {
  return isWithheld(session) ? 0 : priceMinorOf(session);
}

export function billedHoursOf(session: TourSession): number {
  const { status, period, rates } = session;
  if (status.state !== 'ended' || dueMinorOf(session) === 0) return 0;
  return billFor(rates, status.endedAtMs - period.startedAtMs).billedHours;
}

export function isOffInReview({ status, lateOffAtMs }: TourSession): boolean {
  return lateOffAtMs !== null && status.state === 'ended' && lateOffAtMs < status.endedAtMs;
}

export function isAbandonInReview(session: TourSession): boolean {
  const { status, abandonedAtMs, confirmation, verdict } = session;
  const isPending = abandonedAtMs !== null && verdict !== 'abandon_refused';
  return isPending && status.state === 'ended' && confirmation === 'none';
}

/** What the insurer has to decide about the session. */
export function openCasesOf(session: TourSession): CoverCaseKind[] {
  const kinds: CoverCaseKind[] = [];
  if (isWithheld(session) || isAbandonInReview(session)) kinds.push('unconfirmed_cover');
  if (isOffInReview(session)) kinds.push('late_off');
  return kinds;
}

/** The session that takes over from this one, unless it was cancelled. */
export function renewalOf(sessions: TourSession[], id: string): TourSession | undefined {
  return sessions.find((each) => each.renewalOf === id && each.status.state !== 'failed');
}

/** The session and the renewals after it, in order. */
export function onwardFrom(sessions: TourSession[], session: TourSession): TourSession[] {
  const next = renewalOf(sessions, session.id);
  return next ? [session, ...onwardFrom(sessions, next)] : [session];
}

/** The sessions that led up to this one, in order. */
export function leadingUpTo(sessions: TourSession[], session: TourSession): TourSession[] {
  const previous = sessions.find(({ id }) => id === session.renewalOf);
  return previous ? [...leadingUpTo(sessions, previous), previous] : [];
}

/** The whole tour that a session is in, in order. */
export function tourOf(sessions: TourSession[], sessionId: string): TourSession[] {
  const session = sessions.find(({ id }) => id === sessionId);
  if (!session) return [];
  return onwardFrom(sessions, leadingUpTo(sessions, session)[0] ?? session);
}
