import type { SessionUpload } from '../api/api';
import { ApiError, toApiError } from '../api/api-error';
import type { Session } from '../contract/session';
import type { Delivery } from './delivery';
import { isRunning } from './displayed';
import type { Parts } from './parts';
import { findQueued, type Message } from './state';

type Attempt = Message & { kind: 'attempt' };

export type ActivationRequest = Omit<SessionUpload, 'id'>;

export type ActivationOutcome =
  | { kind: 'on'; session: Session }
  /** Cover is off and nothing will be charged. */
  | { kind: 'failed'; error: ApiError }
  /** The phone cannot promise either way yet, and the switch shows "Checking cover". */
  | { kind: 'checking' };

export interface Activation {
  activate(request: ActivationRequest): Promise<ActivationOutcome>;
  /** Gives an attempt up. Resolves to whether that is safely stored. */
  abandon(sessionId: string): Promise<boolean>;
  /** Takes back the word that a vehicle's activation failed, once it has cover after all. */
  forgetFailure(vehicleId: string): void;
  /** Decides attempts that an earlier launch left open. Call it just after Home has been fetched. */
  resolveInterrupted(): Promise<void>;
}

export function createActivation(
  { api, clock, store, queue, snapshot }: Parts,
  delivery: Delivery,
  newId: () => string,
): Activation {
  const byVehicle = new Map<string, Promise<ActivationOutcome>>();

  function setUpload(sessionId: string, progress: number | null): void {
    const others = Object.entries(store.get().uploads).filter(([id]) => id !== sessionId);
    const own = progress === null ? [] : [[sessionId, progress] as const];
    store.update({ uploads: Object.fromEntries([...others, ...own]) });
  }

  function markFailed(vehicleId: string, failed: boolean): void {
    const others = store.get().failedVehicleIds.filter((id) => id !== vehicleId);
    store.update({ failedVehicleIds: failed ? [...others, vehicleId] : others });
  }

  async function abandon(sessionId: string): Promise<boolean> {
    const attempt = findQueued(store.get(), 'attempt', sessionId);
    if (!attempt) return true;
    markFailed(attempt.vehicleId, true);
    const stored = await queue.add({ kind: 'abandon', sessionId, userId: attempt.userId });
    if (stored) await queue.remove(attempt);
    return stored;
  }

  async function send(attempt: Attempt, request: ActivationRequest): Promise<Session> {
    const { sessionId, userId } = attempt;
    // The server must hear of this rider's last off or failure before it will start new cover.
    await delivery.flush(
      (entry) => entry.userId === userId && ['off', 'abandon'].includes(entry.kind),
    );
    const session = await api.startSession({ ...request, id: sessionId }, (progress) => {
      if (sessionId in store.get().uploads) setUpload(sessionId, progress);
    });
    if (!isRunning(session, clock.now())) throw new ApiError('internal');
    if (store.get().home?.user.id !== userId) throw new ApiError('unauthorized');
    return session;
  }

  async function run(attempt: Attempt, request: ActivationRequest): Promise<ActivationOutcome> {
    if (!(await queue.add(attempt))) {
      await queue.remove(attempt);
      return { kind: 'failed', error: new ApiError('storage_failed') };
    }
    try {
      const session = await send(attempt, request);
      await snapshot.amend((home) => ({
        activeSessions: [
          ...home.activeSessions.filter(({ vehicleId }) => vehicleId !== session.vehicleId),
          session,
        ],
      }));
      await queue.remove(attempt);
      return { kind: 'on', session };
    } catch (error) {
      // Even after a refusal: a copy of the request may still be on its way to the server.
      const stored = await abandon(attempt.sessionId);
      return stored ? { kind: 'failed', error: toApiError(error) } : { kind: 'checking' };
    }
  }

  return {
    abandon,
    forgetFailure: (vehicleId) => markFailed(vehicleId, false),
    activate(request) {
      const { vehicleId } = request;
      const userId = store.get().home?.user.id;
      if (!userId) return Promise.resolve({ kind: 'failed', error: new ApiError('unauthorized') });
      // A second tap joins the first.
      const running = byVehicle.get(vehicleId);
      if (running) return running;

      const sessionId = newId();
      markFailed(vehicleId, false);
      setUpload(sessionId, 0);
      const outcome = run({ kind: 'attempt', sessionId, userId, vehicleId }, request).finally(
        () => {
          byVehicle.delete(vehicleId);
          setUpload(sessionId, null);
        },
      );
      byVehicle.set(vehicleId, outcome);
      return outcome;
    },
    async resolveInterrupted() {
      const state = store.get();
      const open = state.queue.filter(
        ({ kind, sessionId, userId }) =>
          kind === 'attempt' && userId === state.home?.user.id && !(sessionId in state.uploads),
      );
      await Promise.all(
        open.map((attempt) => {
          const { sessionId } = attempt;
          const isOn = state.home?.activeSessions.some(
            (session) => session.id === sessionId && isRunning(session, clock.now()),
          );
          // One that is not running may still be arriving, or may have run to auto-off unseen.
          return isOn && !findQueued(state, 'abandon', sessionId)
            ? queue.remove(attempt)
            : abandon(sessionId);
        }),
      );
    },
  };
}
