import type { Api } from '../api/api';
import { ApiError, toApiError } from '../api/api-error';
import type { Tagged } from '../api/client';
import type { Home } from '../contract/home';
import type { Session } from '../contract/session';
import { SECOND_MS } from '../domain/time';
import { createActivation, type ActivationOutcome, type ActivationRequest } from './activation';
import { createDelivery } from './delivery';
import { updatesAfter, rereadUpdates, withoutUpdates } from './trip-updates';
import type { KeyValueStore } from './ports';
import { createQueue } from './queue';
import { createReconciler } from './reconcile';
import type { ServerClock } from './server-clock';
import { createSnapshot } from './snapshot';
import { createStore, type CoverState, type Queued } from './state';
import { heldSession, isStartUnsettled } from './trips';

/** How often `tick` is to be called while the app is open. */
export const TICK_MS = 5 * SECOND_MS;
/** Another phone, or the insurer, may change things at any time. */
const TICKS_PER_REFRESH = 3;

export interface CoverOptions {
  api: Api;
  clock: ServerClock;
  queueStore: KeyValueStore;
  /** Holds the snapshot, and a second copy of the queue, since iOS may take the first away. */
  secureStore: KeyValueStore;
  newId(): string;
}

/** Everything that decides what the switches show. No method rejects. */
export interface Cover {
  getState: () => CoverState;
  subscribe: (listener: () => void) => () => void;
  /** Reads storage and resolves without waiting for the network. Follow it with `sync`. */
  start(signedIn: Promise<boolean>): Promise<void>;
  /** A rider has just signed in. Follow it with `sync`. */
  signIn(): void;
  /** Call it before the tokens are dropped. After a forced sign-out, off stays on offer. */
  signOut(how: 'chosen' | 'forced'): Promise<void>;
  /** Sends what is queued and fetches Home: on launch, resume and reconnect, and after any change. */
  sync(): Promise<void>;
  /** Fetches Home alone. Resolves to why that failed, or to null. */
  refresh(): Promise<ApiError | null>;
  tick(): Promise<void>;
  /** Switches cover on, or renews it. */
  activate(request: ActivationRequest): Promise<ActivationOutcome>;
  /** Gives up an activation or a renewal that is being checked, whichever phone made it. It works offline. */
  cancelActivation(sessionId: string): Promise<void>;
  /** Keeps cover that started unseen, to be billed from its start. */
  keepActivation(sessionId: string): Promise<void>;
  /** Resolves after the first try to send it: to the session if this off ended it, or else to null. */
  switchOff(sessionId: string): Promise<Session | null>;
  /** Does nothing once the renewal has begun. It works offline. */
  cancelRenewal(sessionId: string): Promise<void>;
  /** The rider has read what became of a session. */
  dismissNotice(sessionId: string): Promise<void>;
  dismissFailure(vehicleId: string): void;
}

export function createCover(options: CoverOptions): Cover {
  const { api, clock, queueStore, secureStore } = options;
  const store = createStore();
  const queue = createQueue(store, [queueStore, secureStore]);
  const snapshot = createSnapshot(store, secureStore);
  const context = { api, clock, store, queue, snapshot };
  const delivery = createDelivery(context);
  const activation = createActivation(context, delivery, () => options.newId());
  const reconciler = createReconciler(context, activation, delivery);
  let lastReply: Tagged<Home> | undefined;
  let refreshing = 0;
  let ticksSinceRefresh = 0;

  async function refresh(): Promise<ApiError | null> {
    if (store.get().phase !== 'signed_in') return new ApiError('unauthorized');
    const version = snapshot.version();
    const isOvertaken = (): boolean => snapshot.version() !== version;
    ticksSinceRefresh = 0;
    refreshing += 1;
    const reply = await api.home(lastReply).catch(toApiError);
    refreshing -= 1;

    if (reply instanceof ApiError) {
      if (!isOvertaken()) store.update({ failure: reply, clockSetBackMs: clock.setBackMs() });
      return reply;
    }
    if (!isOvertaken()) await reconciler.repeatForgotten(reply.value);
    // What happened here meanwhile may be newer than this reply.
    if (isOvertaken()) return refresh();
    lastReply = reply;
    const saved = snapshot.replace(reply.value, {
      tripUpdates: updatesAfter(store.get(), reply.value),
    });
    store.update({ fresh: true, failure: null, clockSetBackMs: clock.setBackMs() });
    await Promise.all([reconciler.decideAttempts(), clock.save(), saved]);
    await reconciler.confirmShown();
    void rereadUpdates(context);
    // A failed message waits for the timer. These are new, or were waiting to learn who is signed in.
    void flush((entry) => entry.failure === null);
    return null;
  }

  async function flush(matching?: (entry: Queued) => boolean): Promise<void> {
    if (await delivery.flush(matching)) await refresh();
  }

  async function sync(): Promise<void> {
    await Promise.all([flush(), refresh()]);
  }

  async function signOut(how: 'chosen' | 'forced'): Promise<void> {
    const cleared = snapshot.clear(how === 'forced');
    store.update({ phase: 'signed_out', fresh: false, failure: null, failedAttempts: {} });
    lastReply = undefined;
    await cleared;
  }

  const endTokenFor = (id?: string | null) =>
    store.get().endTokens.find((held) => held.sessionId === id);

  async function sendOff(sessionId: string): Promise<void> {
    const atMs = clock.isTrusted() ? clock.now() : null;
    const userId = endTokenFor(sessionId)?.userId ?? store.get().home?.user.id;
    if (!userId) return;
    await queue.add({ kind: 'off', sessionId, userId, atMs });
    if (await delivery.flush((entry) => entry.kind === 'off' && entry.sessionId === sessionId)) {
      void refresh();
    }
  }

  return {
    getState: () => store.get(),
    subscribe: (listener) => store.subscribe(listener),
    sync,
    refresh,
    signOut,
    dismissFailure: (vehicleId) => activation.setFailure(vehicleId, undefined),
    async start(signedIn) {
      const [isSignedIn] = await Promise.all([
        signedIn,
        queue.load(),
        snapshot.load(),
        clock.load(),
      ]);
      store.update({ clockSetBackMs: clock.setBackMs() });
      if (isSignedIn) store.update({ phase: 'signed_in' });
      else if (store.get().home) await signOut('forced');
      else store.update({ phase: 'signed_out' });
      void reconciler.confirmShown();
    },
    signIn() {
      store.update({ phase: 'signed_in' });
    },
    async tick() {
      void queue.load();
      const { failure, fresh, home, endTokens } = store.get();
      ticksSinceRefresh += 1;
      const unsettled = failure !== null || !fresh || home?.debts.some((debt) => debt.retrying);
      const due = refreshing === 0 && (unsettled || ticksSinceRefresh >= TICKS_PER_REFRESH);
      await Promise.all([due ? sync() : flush(), endTokens.length > 0 && clock.save()]);
    },
    async activate(request) {
      const outcome = await activation.activate(request);
      void reconciler.confirmShown().then(sync);
      return outcome;
    },
    async cancelActivation(sessionId) {
      if (sessionId in store.get().uploads) return;
      await activation.abandon(sessionId);
      void flush();
    },
    async keepActivation(sessionId) {
      const userId = store.get().home?.user.id;
      if (!userId || isStartUnsettled(store.get(), sessionId)) return;
      await queue.add({ kind: 'seen', sessionId, userId });
      await reconciler.confirmShown();
      void flush();
    },
    async switchOff(sessionId) {
      const tappedAtMs = clock.now();
      // Sent to the older of two, it ends whichever the server finds running at that time.
      await sendOff(endTokenFor(endTokenFor(sessionId)?.renewalOf)?.sessionId ?? sessionId);
      const session = heldSession(store.get(), sessionId);
      const endedAtMs = Date.parse(session?.endedAt ?? '');
      return session?.endReason === 'rider' && endedAtMs > tappedAtMs - TICK_MS ? session : null;
    },
    async cancelRenewal(sessionId) {
      if (clock.now() < (endTokenFor(sessionId)?.startedAtMs ?? 0)) await sendOff(sessionId);
    },
    async dismissNotice(sessionId) {
      const { home, tripUpdates, missingTrips, dismissedIds } = store.get();
      void snapshot.remember({
        tripUpdates: withoutUpdates(tripUpdates, ({ session }) => session.id === sessionId),
        missingTrips: missingTrips.filter((each) => each.sessionId !== sessionId),
        dismissedIds: (home?.endedByInsurer ?? [])
          .map(({ id }) => id)
          .filter((id) => id === sessionId || dismissedIds.includes(id)),
      });
      if (!home?.autoOffNotices.some(({ id }) => id === sessionId)) return;
      await queue.add({ kind: 'auto-off-notice', sessionId, userId: home.user.id });
      void flush();
    },
  };
}
