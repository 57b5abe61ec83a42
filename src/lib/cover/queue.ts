import type { KeyValueStore } from './ports';
import { findQueued, message, type Message, type Queued, type Store } from './state';
import { orElse, readJson, writeJson } from './stored';

const PREFIX = 'queue:';

type Identity = Pick<Message, 'kind' | 'sessionId'>;

/** One key to a message, so that no write can lose another. */
export const keyOf = ({ kind, sessionId }: Identity): string => `${PREFIX}${kind}:${sessionId}`;

/** Messages in the order they were made, in memory and, as far as it allows, in storage. */
export interface Queue {
  load(): Promise<void>;
  /** Resolves to whether it was stored. Either way it is queued, and a repeat changes nothing. */
  add(message: Message): Promise<boolean>;
  annotate(entry: Identity, change: Partial<Pick<Queued, 'storage' | 'failure'>>): void;
  /** Drops it from memory alone, so that it is sent again after the next launch. */
  forget(entry: Identity): void;
  remove(entry: Identity): Promise<void>;
}

export function createQueue(store: Store, storage: KeyValueStore): Queue {
  const annotate: Queue['annotate'] = (target, change) =>
    store.update({
      queue: store
        .get()
        .queue.map((entry) => (keyOf(entry) === keyOf(target) ? { ...entry, ...change } : entry)),
    });

  const forget: Queue['forget'] = (target) =>
    store.update({ queue: store.get().queue.filter((entry) => keyOf(entry) !== keyOf(target)) });

  return {
    annotate,
    forget,
    async load() {
      const keys = (await orElse(storage.keys(), [])).filter((key) => key.startsWith(PREFIX));
      const stored = await Promise.all(keys.map((key) => readJson(storage, key, message)));
      const queue = stored.flatMap((entry): Queued[] =>
        entry ? [{ ...entry, storage: 'saved', failure: null }] : [],
      );
      store.update({ queue });
    },
    async add(added) {
      const first = findQueued(store.get(), added.kind, added.sessionId);
      if (first?.storage === 'saved') return true;
      if (!first) {
        store.update({
          queue: [...store.get().queue, { ...added, storage: 'saving', failure: null }],
        });
      }
      const saved = await writeJson(storage, keyOf(added), message.parse(first ?? added));
      annotate(added, { storage: saved ? 'saved' : 'unsaved' });
      return saved;
    },
    async remove(target) {
      forget(target);
      await orElse(storage.remove(keyOf(target)), undefined);
    },
  };
}
