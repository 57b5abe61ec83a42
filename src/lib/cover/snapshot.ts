import * as z from 'zod/mini';
import { home as homeSchema, type Home } from '../contract/home';
import { periodOf } from '../domain/period';
import type { KeyValueStore } from './ports';
import {
  deliveredEnd,
  findQueued,
  tripUpdate,
  type DeliveredEnd,
  type CoverState,
  type TripUpdate,
} from './state';
import type { HeldEndToken, Store } from './state';
import { readJson, writeJson } from './stored';
import { SNAPSHOT_FORMAT, upgradeSnapshot } from './stored-format';
import { openSessions } from './trips';

const KEY = 'cover';
/** More trips than one rider has running when a backup is made. */
const DELIVERED_ENDS_KEPT = 50;

const storedKey = z.object({
  sessionId: z.string(),
  userId: z.string(),
  endToken: z.string(),
  startedAtMs: z.number(),
  autoOffAtMs: z.number(),
  renewalOf: z.nullable(z.string()),
});

// What this release cannot read is fetched again. It must not take the end tokens with it.
const stored = z.object({
  home: z.catch(z.nullable(homeSchema), null),
  offKeys: z.array(storedKey),
  news: z.catch(z.array(tripUpdate), []),
  closings: z.catch(z.array(deliveredEnd), []),
});

/** The server's last word, kept in secure storage because it holds tokens and personal data. */
export interface Snapshot {
  load(): Promise<void>;
  /** Rises with every change of cover, so that a reply can tell whether it has been overtaken. */
  version(): number;
  /** These change memory at once, and resolve to whether storage followed. */
  replace(home: Home, tripUpdates?: TripUpdate[]): Promise<boolean>;
  amend(change: (home: Home) => Partial<Home>, tripUpdates?: TripUpdate[]): Promise<boolean>;
  setUpdates(tripUpdates: TripUpdate[]): Promise<boolean>;
  /** Forgets the rider. The keys of queued offs always stay. */
  clear(keepRunning: boolean): Promise<boolean>;
  /** The session is no longer open, and nor is its renewal. */
  close(closed: DeliveredEnd, tripUpdates: TripUpdate[]): Promise<boolean>;
}

function keysOf(home: Home): HeldEndToken[] {
  return openSessions(home).flatMap((session) => {
    const { id: sessionId, userId, endToken, renewalOf } = session;
    const period = periodOf(session);
    return period && endToken ? [{ sessionId, userId, endToken, renewalOf, ...period }] : [];
  });
}

export function createSnapshot(store: Store, storage: KeyValueStore): Snapshot {
  let version = 0;
  let lastWrite = Promise.resolve(true);

  function save(change: Partial<CoverState>): Promise<boolean> {
    store.update(change);
    const { home, endTokens: offKeys, tripUpdates: news, deliveredEnds: closings } = store.get();
    // In turn, so that an older state cannot land on a newer one.
    return (lastWrite = lastWrite.then(() =>
      writeJson(storage, KEY, { format: SNAPSHOT_FORMAT, home, offKeys, news, closings }),
    ));
  }

  function commit(change: Partial<CoverState>): Promise<boolean> {
    version += 1;
    return save(change);
  }

  const isQueued = ({ sessionId }: HeldEndToken): boolean =>
    !!findQueued(store.get(), 'off', sessionId);

  function replace(home: Home, tripUpdates = store.get().tripUpdates): Promise<boolean> {
    const open = keysOf(home);
    const waiting = store
      .get()
      .endTokens.filter(
        (key) => isQueued(key) && !open.some((own) => own.sessionId === key.sessionId),
      );
    return commit({ home, tripUpdates, endTokens: [...open, ...waiting] });
  }

  return {
    replace,
    version: () => version,
    setUpdates: (tripUpdates) => save({ tripUpdates }),
    async load() {
      const read = await readJson(storage, KEY, stored, upgradeSnapshot);
      if (!read) return;
      const { offKeys: endTokens, news: tripUpdates, closings: deliveredEnds, ...rest } = read;
      store.update({ ...rest, endTokens, tripUpdates, deliveredEnds });
    },
    amend(change, tripUpdates) {
      const { home } = store.get();
      return home ? replace({ ...home, ...change(home) }, tripUpdates) : commit({});
    },
    clear(keepRunning) {
      const endTokens = store.get().endTokens.filter((key) => keepRunning || isQueued(key));
      return commit({
        home: null,
        tripUpdates: [],
        endTokens,
        ...(!keepRunning && { deliveredEnds: [] }),
      });
    },
    close(closed, tripUpdates) {
      const { home, endTokens, deliveredEnds } = store.get();
      const { sessionId } = closed;
      const stays = ({ id, renewalOf }: { id: string; renewalOf: string | null }): boolean =>
        id !== sessionId && renewalOf !== sessionId;
      return commit({
        tripUpdates,
        home: home && {
          ...home,
          activeSessions: home.activeSessions.filter(stays),
          renewals: home.renewals.filter(stays),
          // What was said of its auto-off no longer holds.
          autoOffNotices: home.autoOffNotices.filter(stays),
        },
        endTokens: endTokens.filter(
          (key) => key.sessionId !== sessionId && (key.renewalOf !== sessionId || isQueued(key)),
        ),
        deliveredEnds: [
          ...deliveredEnds.filter((each) => each.sessionId !== sessionId),
          closed,
        ].slice(-DELIVERED_ENDS_KEPT),
      });
    },
  };
}
