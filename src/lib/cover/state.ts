import * as z from 'zod/mini';
import type { ApiError } from '../api/api-error';
import type { Home } from '../contract/home';
import type { Session } from '../contract/session';

const about = { sessionId: z.string(), userId: z.string() };

/** What the phone must remember about a session until the server has it too. Ids and times only. */
export const message = z.discriminatedUnion('kind', [
  /** An activation whose outcome is not known yet. */
  z.object({ kind: z.literal('attempt'), ...about, vehicleId: z.string() }),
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
export const offKey = z.object({ ...about, startedAtMs: z.number(), endToken: z.string() });
export type OffKey = z.infer<typeof offKey>;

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
  offKeys: OffKey[];
  /** How much has been sent of each upload that this launch is making, by session id. */
  uploads: Record<string, number>;
  /** Vehicles whose last activation failed. */
  failedVehicleIds: string[];
  /** Sessions whose off has reached the server, until the rider has been shown the receipt. */
  receipts: Session[];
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
    offKeys: [],
    uploads: {},
    failedVehicleIds: [],
    receipts: [],
  };
  return {
    get: () => state,
    update(change) {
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
