import * as z from 'zod/mini';
import { home as homeSchema, type Home } from '../contract/home';
import { periodOf } from '../domain/period';
import type { KeyValueStore } from './ports';
import { deliveredEnd, findQueued, heldEndToken, missingTrip, tripUpdate } from './state';
import type { CoverState, DeliveredEnd, HeldEndToken, Store } from './state';
import { readJson, writeJson } from './stored';
import { SNAPSHOT_FORMAT, upgradeSnapshot } from './stored-format';
import { openSessions } from './trips';

const KEY = 'cover';
/** More trips than one rider has running when a backup is made. */
const DELIVERED_ENDS_KEPT = 50;

// What this release cannot read is fetched again. It must not take the end tokens with it.
const stored = z.object({
  home: z.catch(z.nullable(homeSchema), null),
  offKeys: z.array(heldEndToken),
  news: z.catch(z.array(tripUpdate), []),
  closings: z.catch(z.array(deliveredEnd), []),
  missingTrips: z.catch(z.array(missingTrip), []),
  dismissedIds: z.catch(z.array(z.string()), []),
});

/** What the rider has yet to be told, or has read. */
type Reading = Partial<Pick<CoverState, 'tripUpdates' | 'missingTrips' | 'dismissedIds'>>;

/** The server's last word, kept in secure storage because it holds tokens and personal data. */
export interface Snapshot {
  load(): Promise<void>;
  /** Rises with every change of cover, so that a reply can tell whether it has been overtaken. */
  version(): number;
  /** These change memory at once, and resolve to whether storage followed. */
  replace(home: Home, reading?: Reading): Promise<boolean>;
  amend(change: (home: Home) => Partial<Home>, reading?: Reading): Promise<boolean>;
  remember(reading: Reading): Promise<boolean>;
  /** Forgets the rider. The end tokens of queued offs always stay. */
  clear(keepRunning: boolean): Promise<boolean>;
  /** The session is no longer open, and nor is its renewal. */
  close(closed: DeliveredEnd, reading: Reading): Promise<boolean>;
}

function endTokensIn(home: Home): HeldEndToken[] {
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
    const { home, endTokens, tripUpdates, deliveredEnds, missingTrips, dismissedIds } = store.get();
    const snapshot = {
      format: SNAPSHOT_FORMAT,
      home,
      offKeys: endTokens,
      news: tripUpdates,
      closings: deliveredEnds,
      missingTrips,
      dismissedIds,
    };
    // In turn, so that an older state cannot land on a newer one.
    return (lastWrite = lastWrite.then(() => writeJson(storage, KEY, snapshot)));
  }

  function commit(change: Partial<CoverState>): Promise<boolean> {
    version += 1;
    return save(change);
  }

  const hasQueuedOff = ({ sessionId }: HeldEndToken): boolean =>
    !!findQueued(store.get(), 'off', sessionId);

  function replace(home: Home, reading?: Reading): Promise<boolean> {
    const open = endTokensIn(home);
    const isClosed = ({ sessionId }: { sessionId: string }): boolean =>
      !open.some((own) => own.sessionId === sessionId);
    const { endTokens, missingTrips } = store.get();
    return commit({
      home,
      endTokens: [...open, ...endTokens.filter((held) => hasQueuedOff(held) && isClosed(held))],
      missingTrips: missingTrips.filter((each) => each.userId === home.user.id && isClosed(each)),
      ...reading,
    });
  }

  return {
    replace,
    version: () => version,
    remember: save,
    async load() {
      const read = await readJson(storage, KEY, stored, upgradeSnapshot);
      if (!read) return;
      const { offKeys: endTokens, news: tripUpdates, closings: deliveredEnds, ...rest } = read;
      store.update({ ...rest, endTokens, tripUpdates, deliveredEnds });
    },
    amend(change, reading) {
      const { home } = store.get();
      return home ? replace({ ...home, ...change(home) }, reading) : commit({});
    },
    clear(keepRunning) {
      return commit({
        home: null,
        tripUpdates: [],
        endTokens: store.get().endTokens.filter((held) => keepRunning || hasQueuedOff(held)),
        ...(!keepRunning && { deliveredEnds: [], missingTrips: [] }),
      });
    },
    close(closed, reading) {
      const { home, endTokens, deliveredEnds } = store.get();
      const { sessionId } = closed;
      const stays = ({ id, renewalOf }: { id: string; renewalOf: string | null }): boolean =>
        id !== sessionId && renewalOf !== sessionId;
      const earlier = deliveredEnds.filter((each) => each.sessionId !== sessionId);
      return commit({
        ...reading,
        home: home && {
          ...home,
          activeSessions: home.activeSessions.filter(stays),
          renewals: home.renewals.filter(stays),
          // What was said of its auto-off no longer holds.
          autoOffNotices: home.autoOffNotices.filter(stays),
        },
        endTokens: endTokens.filter(
          (held) =>
            held.sessionId !== sessionId && (held.renewalOf !== sessionId || hasQueuedOff(held)),
        ),
        deliveredEnds: [...earlier, closed].slice(-DELIVERED_ENDS_KEPT),
      });
    },
  };
}
