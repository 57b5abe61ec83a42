import * as z from 'zod/mini';
import { home as homeSchema, type Home } from '../contract/home';
import type { KeyValueStore } from './ports';
import { findQueued, offKey, type OffKey, type Store } from './state';
import { readJson, writeJson } from './stored';

const KEY = 'cover';

// A Home that this release cannot read is fetched again. It must not take the off keys with it.
const stored = z.object({ home: z.catch(z.nullable(homeSchema), null), offKeys: z.array(offKey) });

/** The server's last word, kept in secure storage because it holds tokens and personal data. */
export interface Snapshot {
  load(): Promise<void>;
  /** Rises with every change, so that a reply can tell whether it has been overtaken. */
  version(): number;
  /** These change memory at once, and resolve to whether storage followed. */
  replace(home: Home): Promise<boolean>;
  amend(change: (home: Home) => Partial<Home>): Promise<boolean>;
  /** Forgets the rider. The keys of queued offs always stay. */
  clear(keepRunning: boolean): Promise<boolean>;
  /** The session is no longer open. */
  close(sessionId: string): Promise<boolean>;
}

export function createSnapshot(store: Store, storage: KeyValueStore): Snapshot {
  let version = 0;
  let lastWrite = Promise.resolve(true);

  function commit(home: Home | null, offKeys: OffKey[]): Promise<boolean> {
    version += 1;
    store.update({ home, offKeys });
    // In turn, so that an older state cannot land on a newer one.
    return (lastWrite = lastWrite.then(() => writeJson(storage, KEY, { home, offKeys })));
  }

  const queuedKeys = (): OffKey[] =>
    store.get().offKeys.filter(({ sessionId }) => findQueued(store.get(), 'off', sessionId));

  function replace(home: Home): Promise<boolean> {
    const running = home.activeSessions.flatMap(({ id, userId, startedAt, endToken }) =>
      startedAt && endToken
        ? [{ sessionId: id, userId, startedAtMs: Date.parse(startedAt), endToken }]
        : [],
    );
    const waiting = queuedKeys().filter(
      (key) => !running.some((own) => own.sessionId === key.sessionId),
    );
    return commit(home, [...running, ...waiting]);
  }

  return {
    replace,
    version: () => version,
    async load() {
      store.update((await readJson(storage, KEY, stored)) ?? {});
    },
    amend(change) {
      const { home, offKeys } = store.get();
      return home ? replace({ ...home, ...change(home) }) : commit(null, offKeys);
    },
    clear: (keepRunning) => commit(null, keepRunning ? store.get().offKeys : queuedKeys()),
    close(sessionId) {
      const { home, offKeys } = store.get();
      return commit(
        home && {
          ...home,
          activeSessions: home.activeSessions.filter(({ id }) => id !== sessionId),
        },
        offKeys.filter((key) => key.sessionId !== sessionId),
      );
    },
  };
}
