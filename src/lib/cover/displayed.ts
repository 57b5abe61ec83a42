import { APP_VERSION, isOutdated } from '../domain/app-version';
import type { Home } from '../contract/home';
import type { Session } from '../contract/session';
import type { Vehicle } from '../contract/vehicle';
import { activationBlocker, type ActivationBlocker } from '../domain/activation';
import { hasUsableDefault } from '../domain/card';
import { canRenew, isOver, periodOf, type Period } from '../domain/period';
import { calendarDateAt } from '../domain/time';
import { findQueued, type CoverState, type Queued } from './state';
import { isStartUnsettled, isOpen, needsRidersChoice, openSessions, phaseOf } from './trips';
import type { Ending, Phase } from './trips';

type Running = Period & { session: Session };
type OpenSession = Running & { phase: Phase };

/** What follows running cover. None of these changes that cover itself. */
export type DisplayedRenewal =
  | { state: 'offered'; blocker: ActivationBlocker | null }
  | { state: 'sending'; progress: number }
  | { state: 'checking'; sessionId: string }
  | ({ state: 'booked' } & Running)
  | { state: 'cancelling'; saved: boolean };

/** What a vehicle's switch shows. Only `on` may be drawn as covered. */
export type DisplayedCover =
  | {
      state: 'off';
      blocker: ActivationBlocker | null;
      /** Run out by this phone's clock alone. That clock may be wrong, so off stays on offer. */
      ranOut: Running | null;
    }
  | { state: 'activating'; progress: number }
  /**
   * The app died while switching on, the clock was changed around the deadline, or the session is
   * in a state that only a newer app knows.
   */
  | { state: 'checking'; why: 'interrupted' | 'clock' | 'unknown_state'; sessionId: string }
  /** It began long ago and no phone has shown it, so the rider must keep it or cancel it. */
  | ({ state: 'checking'; why: 'choice'; sessionId: string } & Running)
  | ({
      state: 'on';
      confirmedAtMs: number;
      renewal: DisplayedRenewal | null;
      /** What would keep the rider from switching on again, were they to switch off now. */
      restartBlocker: ActivationBlocker | null;
    } & Running)
  | (Ending & Running);

function blockerOf(
  home: Home,
  vehicle: Vehicle,
  atMs: number,
  deed: 'start' | 'renewal' = 'start',
): ActivationBlocker | null {
  const { timeZone, pause } = home.insurer;
  const today = calendarDateAt(atMs, timeZone);
  return activationBlocker({
    vehicleStatus: vehicle.status,
    licenceExpiry: home.holder?.licenceExpiry ?? null,
    today,
    hasValidDefaultCard: hasUsableDefault(home.paymentMethods, today),
    paused: pause !== null && (deed === 'start' || pause.renewals),
    owesMoney: home.debts.length > 0,
    deletionRequested: home.deletionRequest !== null,
    appOutdated: isOutdated(APP_VERSION, home.minAppVersion),
    onHold: home.holds.length > 0,
    alreadyCovered: false,
  });
}

function tripsOf(state: CoverState, vehicle: Vehicle, nowMs: number): OpenSession[] {
  return openSessions(state.home).flatMap((session) => {
    const period = session.vehicleId === vehicle.id && periodOf(session);
    if (!period) return [];
    const trip = { ...period, sessionId: session.id, renewalOf: session.renewalOf };
    return [{ ...period, session, phase: phaseOf(state, trip, nowMs) }];
  });
}

function renewalOf(
  state: CoverState,
  attempt?: Queued,
  next?: OpenSession,
): DisplayedRenewal | null {
  if (attempt) {
    const progress = state.uploads[attempt.sessionId];
    return progress === undefined
      ? { state: 'checking', sessionId: attempt.sessionId }
      : { state: 'sending', progress };
  }
  if (next?.phase.state === 'cancelling') return { state: 'cancelling', saved: next.phase.saved };
  return next?.session.state === 'scheduled' ? { ...next, state: 'booked' } : null;
}

/** `nowMs` is on the server's scale. */
export function displayedCover(state: CoverState, vehicle: Vehicle, nowMs: number): DisplayedCover {
  const { home } = state;
  const owned = tripsOf(state, vehicle, nowMs).filter(
    ({ session }) => !isStartUnsettled(state, session.id),
  );
  const isBegun = ({ phase }: OpenSession) =>
    phase.state !== 'waiting' && phase.state !== 'cancelling';
  const current = owned.filter(isBegun).at(-1);
  const attempt = state.queue.find(
    (entry): entry is Queued & { kind: 'attempt' } =>
      entry.kind === 'attempt' &&
      entry.vehicleId === vehicle.id &&
      // Until its abandon is safely stored, an attempt may yet turn out to be cover.
      findQueued(state, 'abandon', entry.sessionId)?.storage !== 'saved',
  );

  const isRenewing = attempt?.renewalOf !== undefined && current && current.phase.state !== 'over';
  if (attempt && !isRenewing) {
    const progress = state.uploads[attempt.sessionId];
    return progress === undefined
      ? { state: 'checking', why: 'interrupted', sessionId: attempt.sessionId }
      : { state: 'activating', progress };
  }
  if (!home || !current) {
    return { state: 'off', blocker: home && blockerOf(home, vehicle, nowMs), ranOut: null };
  }

  const { phase, ...running } = current;
  if (phase.state === 'ending') return { ...phase, ...running };
  if (needsRidersChoice(state, running.session, nowMs)) {
    return { ...running, state: 'checking', why: 'choice', sessionId: running.session.id };
  }
  if (phase.state === 'over') {
    return isOver(running, nowMs - state.clockSetBackMs)
      ? { state: 'off', blocker: blockerOf(home, vehicle, nowMs), ranOut: running }
      : { state: 'checking', why: 'clock', sessionId: running.session.id };
  }
  if (!isOpen(running.session, nowMs)) {
    return { state: 'checking', why: 'unknown_state', sessionId: running.session.id };
  }
  const next = owned.find(({ session }) => session.renewalOf === running.session.id);
  // Until the rider has read why the insurer cancelled a renewal, they are not invited to make another.
  const wasCancelled = home.endedByInsurer.some(
    ({ id, renewalOf }) => renewalOf === running.session.id && !state.dismissedIds.includes(id),
  );
  const offer = (): DisplayedRenewal | null =>
    canRenew(running, nowMs) && !wasCancelled
      ? { state: 'offered', blocker: blockerOf(home, vehicle, running.autoOffAtMs, 'renewal') }
      : null;
  // A renewal was confirmed when it was booked, which is before it began.
  const begunMs = running.session.state === 'active' ? running.startedAtMs : 0;
  return {
    ...running,
    state: 'on',
    confirmedAtMs: Math.max(Date.parse(home.asOf), begunMs),
    renewal: renewalOf(state, attempt, next) ?? offer(),
    restartBlocker: blockerOf(home, vehicle, nowMs),
  };
}
