import type { ApiError } from '../api/api-error';
import type { Home } from '../contract/home';
import type { Session } from '../contract/session';
import { endWithin, isOver, periodOf, type Period } from '../domain/period';
import { MINUTE_MS } from '../domain/time';
import { findQueued, type CoverState, type HeldEndToken, type MissingTrip } from './state';

/** Past this, the rider may have given the trip up, and is asked before being billed for it. */
const ASK_AFTER_MS = 15 * MINUTE_MS;

/** An off that the server has not confirmed yet. */
export interface Ending {
  state: 'ending';
  /** When cover and billing stop. Null if the phone's clock was wound back: then it is on receipt. */
  endsAtMs: number | null;
  /** It was tapped after the deadline, so it also ends any renewal that this phone has not heard of. */
  pastDeadline: boolean;
  /** False when the phone could not store the off, so it is lost if the app closes first. */
  saved: boolean;
  /** Why it has not been sent yet, once a try has failed. */
  failure: ApiError | null;
}

/** Where an open session stands, by what this phone knows. Only a renewal waits or is cancelled. */
export type Phase =
  { state: 'waiting' | 'on' | 'over' } | Ending | (Omit<Ending, 'state'> & { state: 'cancelling' });

/** Running sessions, then the renewals that follow them. */
export function openSessions(home: Home | null): Session[] {
  return home ? [...home.activeSessions, ...home.renewals] : [];
}

/** A reply can be read days after it was sent, if the app was suspended in between. */
export function isOpen(session: Session, nowMs: number): boolean {
  const period = periodOf(session);
  return ['active', 'scheduled'].includes(session.state) && !!period && !isOver(period, nowMs);
}

/** No phone has shown this cover, and it began so long ago that the rider must keep or cancel it. */
export function needsRidersChoice(state: CoverState, session: Session, nowMs: number): boolean {
  const isShown = session.everConfirmed || findQueued(state, 'seen', session.id);
  return !isShown && nowMs - Date.parse(session.startedAt ?? '') > ASK_AFTER_MS;
}

/** This phone has yet to learn, or has denied, that the session began. */
export function isStartUnsettled(state: CoverState, sessionId: string): boolean {
  return !!(findQueued(state, 'abandon', sessionId) ?? findQueued(state, 'attempt', sessionId));
}

export function phaseOf(
  state: CoverState,
  trip: Period & Pick<HeldEndToken, 'sessionId' | 'renewalOf'>,
  nowMs: number,
): Phase {
  // An off on a session reaches its renewal too.
  const [off] = [trip.sessionId, trip.renewalOf]
    .flatMap((id) => (id && findQueued(state, 'off', id)) || [])
    .filter(({ storage }) => storage !== 'saving')
    .sort((first, second) => (first.atMs ?? nowMs) - (second.atMs ?? nowMs));
  const isEarly = trip.renewalOf !== null && (off?.atMs ?? nowMs) < trip.startedAtMs;
  if (!off) return { state: isEarly ? 'waiting' : isOver(trip, nowMs) ? 'over' : 'on' };
  return {
    state: isEarly ? 'cancelling' : 'ending',
    endsAtMs: off.atMs === null ? null : endWithin(trip, off.atMs),
    pastDeadline: isOver(trip, off.atMs ?? nowMs),
    saved: off.storage === 'saved',
    failure: off.failure,
  };
}

/** Cover that the sign-in screen offers to switch off, or is still switching off. */
export type SignedOutCover = Pick<HeldEndToken, 'sessionId' | 'startedAtMs'> &
  ({ state: 'on' } | Ending);

export function signedOutCover(state: CoverState, nowMs: number): SignedOutCover[] {
  const shown = state.endTokens.flatMap((held): (SignedOutCover & HeldEndToken)[] => {
    const phase = phaseOf(state, held, nowMs);
    if (phase.state === 'ending') return [{ ...held, ...phase }];
    return phase.state === 'on' && !isStartUnsettled(state, held.sessionId)
      ? [{ ...held, state: 'on' }]
      : [];
  });
  return shown.filter(({ sessionId }) => !shown.some(({ renewalOf }) => renewalOf === sessionId));
}

/** What the phone already knows of a session, without asking. */
export function heldSession(
  { home, tripUpdates }: CoverState,
  sessionId: string,
): Session | undefined {
  return [
    ...tripUpdates.map(({ session }) => session).filter(({ endedAt }) => endedAt !== null),
    ...(home ? [...home.autoOffNotices, ...home.endedByInsurer] : []),
    ...openSessions(home),
  ].find(({ id }) => id === sessionId);
}

/** The missing trips, once the server has said that it does not know these sessions either. */
export function withMissing(state: CoverState, sessionIds: string[]): MissingTrip[] {
  const sessions = [
    ...state.tripUpdates.map(({ session }) => session),
    ...openSessions(state.home),
  ];
  const found = sessionIds.flatMap((sessionId): MissingTrip[] => {
    const session = sessions.find(({ id }) => id === sessionId);
    const held = state.endTokens.find((each) => each.sessionId === sessionId);
    const userId = session?.userId ?? held?.userId;
    const startedAtMs = held?.startedAtMs ?? (session && periodOf(session))?.startedAtMs;
    if (!userId || !startedAtMs) return [];
    return [{ sessionId, userId, startedAtMs, vehicleId: session?.vehicleId }];
  });
  const earlier = state.missingTrips.filter(({ sessionId }) => !sessionIds.includes(sessionId));
  return [...earlier, ...found];
}
