import * as z from 'zod/mini';
import type { ApiError } from '../api/api-error';
import type { Home } from '../contract/home';
import { session } from '../contract/session';

const about = { sessionId: z.string(), userId: z.string() };

/** What the phone must remember about a session until the server has it too. Ids and times only. */
export const message = z.discriminatedUnion('kind', [
  /** An activation or a renewal whose outcome is not known yet. */
  z.object({
    kind: z.literal('attempt'),
    ...about,
    vehicleId: z.string(),
    renewalOf: z.optional(z.string()),
  }),
  /** `atMs` is null when the phone's clock could not be trusted. */
  z.object({ kind: z.literal('off'), ...about, atMs: z.nullable(z.number()) }),
  z.object({ kind: z.enum(['abandon', 'seen', 'auto-off-notice']), ...about }),
]);
export type Message = z.infer<typeof message>;

export type Queued = Message & {
  storage: 'saving' | 'saved' | 'unsaved';
  /** Why the last try to send it failed. */
  failure: ApiError | null;
};

/** Enough to switch a session off with nobody signed in, and nothing personal. */
export const heldEndToken = z.object({
  ...about,
  endToken: z.string(),
  startedAtMs: z.number(),
  autoOffAtMs: z.number(),
  renewalOf: z.nullable(z.string()),
});
export type HeldEndToken = z.infer<typeof heldEndToken>;

/** A trip that this phone knew of and the server does not, as after a restore of its database. */
export const missingTrip = z.object({
  ...about,
  vehicleId: z.optional(z.string()),
  startedAtMs: z.number(),
});
export type MissingTrip = z.infer<typeof missingTrip>;

/** Something that became of a session, kept until the rider has read it. */
export const tripUpdate = z.object({
  /**
   * This phone's off arrived, its abandon met cover that had started, the session left Home, or the
   * rider has read that its case is open and waits for the outcome.
   */
  cause: z.enum(['off', 'abandon', 'left_home', 'outcome']),
  session,
  /** Whether Home has been fetched since, so that any later trip is known too. */
  checked: z.boolean(),
});
export type TripUpdate = z.infer<typeof tripUpdate>;

/** A delivered off, or with no time an abandon. A restored database may have forgotten it. */
export const deliveredEnd = z.object({ sessionId: z.string(), offAtMs: z.nullable(z.number()) });
export type DeliveredEnd = z.infer<typeof deliveredEnd>;

/** An attempt that was given up. */
export interface FailedAttempt {
  sessionId: string;
  renewalOf: string | null;
  atMs: number;
  /** Null when there was no refusal, or it no longer needs saying. */
  error: ApiError | null;
  /** It left while the server had yet to hear of an earlier abandon. */
  earlierAbandonUnsent: boolean;
}

export interface CoverState {
  /** `starting` until storage has been read, which needs no network. */
  phase: 'starting' | 'signed_in' | 'signed_out';
  /** The server's last word, perhaps from an earlier launch. Draw switches with `displayedCover`. */
  home: Home | null;
  /** Whether the server has answered since this launch or sign-in. */
  fresh: boolean;
  /** Why the last refresh failed, or null if it succeeded. */
  failure: ApiError | null;
  queue: Queued[];
  endTokens: HeldEndToken[];
  /** How much has been sent of each upload that this launch is making, by session id. */
  uploads: Record<string, number>;
  /** By vehicle id. */
  failedAttempts: Record<string, FailedAttempt | undefined>;
  tripUpdates: TripUpdate[];
  deliveredEnds: DeliveredEnd[];
  missingTrips: MissingTrip[];
  /** Those of Home's `endedByInsurer` that have been read on this phone. */
  dismissedIds: string[];
  /** How far the phone's clock has been set back since the server last gave the time. */
  clockSetBackMs: number;
}

export interface Store {
  get(): CoverState;
  update(change: Partial<CoverState>): void;
  subscribe(listener: () => void): () => void;
}

export function createStore(): Store {
  const listeners = new Set<() => void>();
  let state: CoverState = {
    phase: 'starting',
    home: null,
    fresh: false,
    failure: null,
    queue: [],
    endTokens: [],
    uploads: {},
    failedAttempts: {},
    tripUpdates: [],
    deliveredEnds: [],
    missingTrips: [],
    dismissedIds: [],
    clockSetBackMs: 0,
  };
  return {
    get: () => state,
    update(change) {
      // Every switch is worked out again for each change, and most polls set some things as they were.
      const keys = Object.keys(change) as (keyof CoverState)[];
      if (keys.every((key) => change[key] === state[key])) return;
      state = { ...state, ...change };
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function findQueued<Kind extends Message['kind']>(
  state: CoverState,
  kind: Kind,
  sessionId: string,
): (Queued & { kind: Kind }) | undefined {
  return state.queue.find(
    (entry): entry is Queued & { kind: Kind } =>
      entry.kind === kind && entry.sessionId === sessionId,
  );
}
