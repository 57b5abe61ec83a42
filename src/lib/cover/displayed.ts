import type { ApiError } from '../api/api-error';
import type { Home } from '../contract/home';
import type { Session } from '../contract/session';
import type { Vehicle } from '../contract/vehicle';
import { activationBlocker, type ActivationBlocker } from '../domain/activation';
import { endOfCover, hasRunOut } from '../domain/session';
import { calendarDateAt } from '../domain/time';
import { findQueued, type CoverState, type OffKey, type Queued } from './state';

/** An off that the server has not confirmed yet. */
export interface Ending {
  state: 'ending';
  /** When cover and billing stop. Null if the phone's clock was wound back: then it is on receipt. */
  endsAtMs: number | null;
  /** False when the phone could not store the off, so it is lost if the app closes first. */
  saved: boolean;
  /** Why it has not been sent yet, once a try has failed. */
  failure: ApiError | null;
}

interface Running {
  session: Session;
  startedAtMs: number;
}

/** What a vehicle's switch shows. Only `on` may be drawn as covered. */
export type DisplayedCover =
  | {
      state: 'off';
      blocker: ActivationBlocker | null;
      note: 'activation_failed' | 'ran_out' | null;
      /** Run out by this phone's clock alone. That clock may be wrong, so off stays on offer. */
      ranOutSessionId: string | null;
    }
  | { state: 'activating'; progress: number }
  | { state: 'checking'; sessionId: string }
  | ({ state: 'on'; confirmedAtMs: number } & Running)
  | (Ending & Running);

/** A reply can be read days after it was sent, if the app was suspended in between. */
export function isRunning({ state, startedAt }: Session, nowMs: number): boolean {
  return state === 'active' && startedAt !== null && !hasRunOut(Date.parse(startedAt), nowMs);
}

function endingOf(state: CoverState, sessionId: string, startedAtMs: number): Ending | null {
  const off = findQueued(state, 'off', sessionId);
  if (!off || off.storage === 'saving') return null;
  return {
    state: 'ending',
    endsAtMs: off.atMs === null ? null : endOfCover(startedAtMs, off.atMs),
    saved: off.storage === 'saved',
    failure: off.failure,
  };
}

/** Until its abandon is safely stored, an attempt may yet turn out to be cover. */
function isUndecided(state: CoverState, entry: Queued): boolean {
  return findQueued(state, 'abandon', entry.sessionId)?.storage !== 'saved';
}

function blockerOf(home: Home, vehicle: Vehicle, nowMs: number): ActivationBlocker | null {
  return activationBlocker({
    vehicleStatus: vehicle.status,
    licenceExpiry: home.holder?.licenceExpiry ?? null,
    today: calendarDateAt(nowMs, home.insurer.timeZone),
    hasValidDefaultCard: home.paymentMethods.some(
      (card) => card.isDefault && card.status === 'valid',
    ),
    owesMoney: home.debts.length > 0,
    deletionRequested: home.deletionRequest !== null,
    alreadyCovered: false,
  });
}

/** `nowMs` is on the server's scale. */
export function displayedCover(state: CoverState, vehicle: Vehicle, nowMs: number): DisplayedCover {
  const attempt = state.queue.find(
    (entry) =>
      entry.kind === 'attempt' && entry.vehicleId === vehicle.id && isUndecided(state, entry),
  );
  if (attempt) {
    const progress = state.uploads[attempt.sessionId];
    return progress === undefined
      ? { state: 'checking', sessionId: attempt.sessionId }
      : { state: 'activating', progress };
  }

  const { home } = state;
  const session = home?.activeSessions.find(
    ({ id, vehicleId }) => vehicleId === vehicle.id && !findQueued(state, 'abandon', id),
  );
  if (home && session?.startedAt) {
    const running = { session, startedAtMs: Date.parse(session.startedAt) };
    const ending = endingOf(state, session.id, running.startedAtMs);
    if (ending) return { ...ending, ...running };
    if (isRunning(session, nowMs)) {
      const confirmedAtMs = Math.max(Date.parse(home.asOf), running.startedAtMs);
      return { state: 'on', confirmedAtMs, ...running };
    }
  }
  const failed = state.failedVehicleIds.includes(vehicle.id);
  return {
    state: 'off',
    blocker: home && blockerOf(home, vehicle, nowMs),
    note: failed ? 'activation_failed' : session ? 'ran_out' : null,
    ranOutSessionId: session?.id ?? null,
  };
}

/** Cover that the sign-in screen offers to switch off, or is still switching off. */
export type SignedOutCover = Pick<OffKey, 'sessionId' | 'startedAtMs'> & ({ state: 'on' } | Ending);

export function signedOutCover(state: CoverState, nowMs: number): SignedOutCover[] {
  return state.offKeys.flatMap(({ sessionId, startedAtMs }): SignedOutCover[] => {
    const ending = endingOf(state, sessionId, startedAtMs);
    const disowned =
      findQueued(state, 'abandon', sessionId) ?? findQueued(state, 'attempt', sessionId);
    if (!ending && (disowned || hasRunOut(startedAtMs, nowMs))) return [];
    return [{ sessionId, startedAtMs, ...(ending ?? { state: 'on' }) }];
  });
}

/** Auto-offs to tell the rider about. One that their own off or abandon will overrule is left out. */
export function autoOffNotices(state: CoverState): Session[] {
  return (state.home?.autoOffNotices ?? []).filter(
    ({ id }) => !state.queue.some((entry) => entry.sessionId === id && entry.kind !== 'seen'),
  );
}
