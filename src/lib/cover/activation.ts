import type { SessionUpload } from '../api/api';
import { ApiError, toApiError } from '../api/api-error';
import type { Session } from '../contract/session';
import type { CoverContext } from './context';
import type { Delivery } from './delivery';
import { findQueued, type FailedAttempt, type Message } from './state';
import { withoutUpdates } from './trip-updates';
import { isOpen, openSessions } from './trips';

type Attempt = Message & { kind: 'attempt' };

/** With `renewalOf`, the new session begins when that one ends. */
export type ActivationRequest = Omit<SessionUpload, 'id'> & { renewalOf?: string };

export type ActivationOutcome =
  | { kind: 'on'; session: Session }
  /** Nothing has changed, and nothing will be charged for the attempt. */
  | { kind: 'failed'; error: ApiError }
  /** The phone cannot promise either way yet, and says that it is checking. */
  | { kind: 'checking' };

export interface Activation {
  activate(request: ActivationRequest): Promise<ActivationOutcome>;
  /** Gives up an attempt, or cover that no phone has shown. Resolves to whether that is safely stored. */
  abandon(sessionId: string): Promise<boolean>;
  setFailure(vehicleId: string, failure: FailedAttempt | undefined): void;
}

/** What the phone that asked for this session would have queued. */
function attemptAt({ id: sessionId, userId, vehicleId, renewalOf }: Session): Attempt {
  return { kind: 'attempt', sessionId, userId, vehicleId, renewalOf: renewalOf ?? undefined };
}

export function createActivation(
  { api, clock, store, queue, snapshot }: CoverContext,
  delivery: Delivery,
  newId: () => string,
): Activation {
  const byVehicle = new Map<string, Promise<ActivationOutcome>>();

  function setUpload(sessionId: string, progress: number | null): void {
    const others = Object.entries(store.get().uploads).filter(([id]) => id !== sessionId);
    const own = progress === null ? [] : [[sessionId, progress] as const];
    store.update({ uploads: Object.fromEntries([...others, ...own]) });
  }

  function setFailure(vehicleId: string, failure: FailedAttempt | undefined): void {
    const { failedAttempts } = store.get();
    if (failedAttempts[vehicleId] === failure) return;
    store.update({ failedAttempts: { ...failedAttempts, [vehicleId]: failure } });
  }

  function markFailed(
    attempt: Attempt,
    error: ApiError | null,
    earlierAbandonUnsent = false,
  ): void {
    const { sessionId, vehicleId, renewalOf = null } = attempt;
    setFailure(vehicleId, { sessionId, renewalOf, error, earlierAbandonUnsent, atMs: clock.now() });
  }

  async function giveUp(attempt: Attempt): Promise<boolean> {
    const { sessionId, userId } = attempt;
    // The attempt keeps the switch at checking until the abandon is stored.
    const [stored] = await Promise.all([
      queue.add({ kind: 'abandon', sessionId, userId }),
      queue.add(attempt),
    ]);
    if (stored) await queue.remove(attempt);
    return stored;
  }

  async function send(attempt: Attempt, request: ActivationRequest): Promise<Session> {
    const { sessionId: id, userId } = attempt;
    const { renewalOf, vehicleId, ...upload } = request;
    const onProgress = (progress: number): void => {
      if (id in store.get().uploads) setUpload(id, progress);
    };
    const session = await (renewalOf
      ? api.renewSession(renewalOf, { ...upload, id }, onProgress)
      : api.startSession({ ...upload, id, vehicleId }, onProgress));
    const { home, deliveredEnds } = store.get();
    if (session?.id !== id || !isOpen(session, clock.now())) throw new ApiError('internal');
    if (deliveredEnds.some(({ sessionId }) => sessionId === renewalOf)) {
      throw new ApiError('cover_not_running');
    }
    if (home?.user.id !== userId) throw new ApiError('unauthorized');
    return session;
  }

  function keep(session: Session): Promise<boolean> {
    const stays = ({ id, vehicleId }: Session): boolean =>
      vehicleId !== session.vehicleId || id === session.renewalOf;
    const own = (state: Session['state']): Session[] => (session.state === state ? [session] : []);
    // Word of this vehicle's last end would read as word of the new cover.
    const tripUpdates = withoutUpdates(
      store.get().tripUpdates,
      (each) => each.cause !== 'abandon' && each.cause !== 'outcome' && !stays(each.session),
    );
    return snapshot.amend(
      (home) => ({
        activeSessions: [...home.activeSessions.filter(stays), ...own('active')],
        renewals: [...home.renewals.filter(stays), ...own('scheduled')],
        endedByInsurer: home.endedByInsurer.filter(stays),
      }),
      { tripUpdates },
    );
  }

  async function run(attempt: Attempt, request: ActivationRequest): Promise<ActivationOutcome> {
    if (!(await queue.add(attempt))) {
      const error = new ApiError('storage_failed');
      markFailed(attempt, error);
      await queue.remove(attempt);
      return { kind: 'failed', error };
    }
    // The server must hear of this rider's last off or failure before it will start new cover.
    const isEarlier = ({ userId, kind }: Message): boolean =>
      userId === attempt.userId && (kind === 'off' || kind === 'abandon');
    await delivery.flush(isEarlier);
    const earlierAbandonUnsent = store
      .get()
      .queue.some((sent) => isEarlier(sent) && sent.kind !== 'off');
    try {
      const session = await send(attempt, request);
      await keep(session);
      await queue.remove(attempt);
      return { kind: 'on', session };
    } catch (thrown) {
      const error = toApiError(thrown);
      markFailed(attempt, error, earlierAbandonUnsent);
      // Even after a refusal: a copy of the request may still be on its way to the server.
      return (await giveUp(attempt)) ? { kind: 'failed', error } : { kind: 'checking' };
    }
  }

  return {
    setFailure,
    async abandon(sessionId) {
      const state = store.get();
      const session = openSessions(state.home).find(({ id }) => id === sessionId);
      const attempt = findQueued(state, 'attempt', sessionId) ?? (session && attemptAt(session));
      if (!attempt) return true;
      if (!findQueued(store.get(), 'abandon', sessionId)) markFailed(attempt, null);
      return giveUp(attempt);
    },
    activate(request) {
      const { vehicleId, renewalOf } = request;
      const userId = store.get().home?.user.id;
      if (!userId) return Promise.resolve({ kind: 'failed', error: new ApiError('unauthorized') });
      // A second tap joins the first.
      const running = byVehicle.get(vehicleId);
      if (running) return running;

      const sessionId = newId();
      setFailure(vehicleId, undefined);
      setUpload(sessionId, 0);
      const attempt: Attempt = { kind: 'attempt', sessionId, userId, vehicleId, renewalOf };
      const outcome = run(attempt, request).finally(() => {
        byVehicle.delete(vehicleId);
        setUpload(sessionId, null);
      });
      byVehicle.set(vehicleId, outcome);
      return outcome;
    },
  };
}
