import type { Api } from '../api/api';
import { ApiError, toApiError } from '../api/api-error';
import type { Session } from '../contract/session';
import { SECOND_MS } from '../domain/time';
import { createActivation, type ActivationOutcome, type ActivationRequest } from './activation';
import { createDelivery } from './delivery';
import { displayedCover } from './displayed';
import type { KeyValueStore } from './ports';
import { createQueue } from './queue';
import type { ServerClock } from './server-clock';
import { createSnapshot } from './snapshot';
import { createStore, type CoverState, type Queued } from './state';

/** How often `tick` is to be called while the app is open. */
export const TICK_MS = 5 * SECOND_MS;
/** Another phone, or the insurer, may change things at any time. */
const TICKS_PER_REFRESH = 3;

export interface CoverOptions {
  api: Api;
  clock: ServerClock;
  queueStore: KeyValueStore;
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
  activate(request: ActivationRequest): Promise<ActivationOutcome>;
  /** Gives up an activation that shows "Checking cover". It works offline. */
  cancelActivation(sessionId: string): Promise<void>;
  /** Resolves after the first try to send it: to the ended session, or to null if it is still queued. */
  switchOff(sessionId: string): Promise<Session | null>;
  dismissReceipt(sessionId: string): void;
  acknowledgeAutoOff(sessionId: string): Promise<void>;
}

export function createCover(options: CoverOptions): Cover {
  const { api, clock } = options;
  const store = createStore();
  const queue = createQueue(store, options.queueStore);
  const snapshot = createSnapshot(store, options.secureStore);
  const parts = { api, clock, store, queue, snapshot };
  const delivery = createDelivery(parts);
  const activation = createActivation(parts, delivery, () => options.newId());
  const reportedSeen = new Set<string>();
  let refreshing = 0;
  let ticksSinceRefresh = 0;

  /** Tells the server of each session that this phone shows as on, once a launch. */
  async function reportSeen(): Promise<void> {
    const state = store.get();
    const { vehicles = [], activeSessions = [] } = state.home ?? {};
    for (const { id: sessionId, userId, vehicleId } of activeSessions) {
      const vehicle = vehicles.find(({ id }) => id === vehicleId);
      const shown = vehicle && displayedCover(state, vehicle, clock.now());
      if (shown?.state !== 'on') continue;
      activation.forgetFailure(vehicleId);
      if (reportedSeen.has(sessionId)) continue;
      reportedSeen.add(sessionId);
      await queue.add({ kind: 'seen', sessionId, userId });
    }
  }

  async function refresh(): Promise<ApiError | null> {
    if (store.get().phase !== 'signed_in') return new ApiError('unauthorized');
    const version = snapshot.version();
    ticksSinceRefresh = 0;
    refreshing += 1;
    const reply = await api.home().catch(toApiError);
    refreshing -= 1;

    if (reply instanceof ApiError) {
      if (snapshot.version() === version) store.update({ failure: reply });
      return reply;
    }
    // What happened here meanwhile may be newer than this reply.
    if (snapshot.version() !== version) return refresh();
    const saved = snapshot.replace(reply);
    store.update({ fresh: true, failure: null });
    await Promise.all([activation.resolveInterrupted(), clock.save(), saved]);
    await reportSeen();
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
    store.update({
      phase: 'signed_out',
      fresh: false,
      failure: null,
      failedVehicleIds: [],
      receipts: [],
    });
    reportedSeen.clear();
    const reports = store
      .get()
      .queue.filter(({ kind }) => kind === 'seen' || kind === 'auto-off-notice');
    await Promise.all([cleared, ...reports.map((entry) => queue.remove(entry))]);
  }

  return {
    getState: () => store.get(),
    subscribe: (listener) => store.subscribe(listener),
    sync,
    refresh,
    signOut,
    async start(signedIn) {
      const [isSignedIn] = await Promise.all([
        signedIn,
        queue.load(),
        snapshot.load(),
        clock.load(),
      ]);
      if (isSignedIn) store.update({ phase: 'signed_in' });
      else if (store.get().home) await signOut('forced');
      else store.update({ phase: 'signed_out' });
      void reportSeen();
    },
    signIn() {
      store.update({ phase: 'signed_in' });
    },
    async tick() {
      void queue.load();
      const { failure, fresh, home, offKeys } = store.get();
      ticksSinceRefresh += 1;
      const unsettled = failure !== null || !fresh || home?.debts.some((debt) => debt.retrying);
      const due = refreshing === 0 && (unsettled || ticksSinceRefresh >= TICKS_PER_REFRESH);
      await Promise.all([due ? sync() : flush(), offKeys.length > 0 && clock.save()]);
    },
    async activate(request) {
      const outcome = await activation.activate(request);
      void reportSeen().then(sync);
      return outcome;
    },
    async cancelActivation(sessionId) {
      if (sessionId in store.get().uploads) return;
      await activation.abandon(sessionId);
      void flush();
    },
    async switchOff(sessionId) {
      const atMs = clock.isTrusted() ? clock.now() : null;
      const userId = store.get().offKeys.find((key) => key.sessionId === sessionId)?.userId;
      const owner = userId ?? store.get().home?.user.id;
      if (!owner) return null;
      await queue.add({ kind: 'off', sessionId, userId: owner, atMs });
      if (await delivery.flush((entry) => entry.kind === 'off' && entry.sessionId === sessionId)) {
        void refresh();
      }
      return store.get().receipts.find(({ id }) => id === sessionId) ?? null;
    },
    dismissReceipt(sessionId) {
      store.update({ receipts: store.get().receipts.filter(({ id }) => id !== sessionId) });
    },
    async acknowledgeAutoOff(sessionId) {
      const userId = store.get().home?.user.id;
      if (userId) await queue.add({ kind: 'auto-off-notice', sessionId, userId });
      void flush();
    },
  };
}
