import type { KeyValueStore } from './ports';
import { findQueued, message, type Message, type Queued, type Store } from './state';
import { orElse, READ_TIMEOUT_MS, writeJson } from './stored';

const PREFIX = 'queue:';

type Identity = Pick<Message, 'kind' | 'sessionId'>;

/** One key to a message, so that no write can lose another. */
export const keyOf = ({ kind, sessionId }: Identity): string => `${PREFIX}${kind}:${sessionId}`;

/** Messages for the server, in memory and, as far as it allows, in storage. */
export interface Queue {
  /** Does nothing once it has succeeded. Until then, call it again. */
  load(): Promise<void>;
  /** Resolves to whether it was stored. Either way it is queued, and a repeat changes nothing. */
  add(message: Message): Promise<boolean>;
  annotate(entry: Identity, change: Partial<Pick<Queued, 'storage' | 'failure'>>): void;
  /** Drops it from memory alone, so that it is sent again after the next launch. */
  forget(entry: Identity): void;
  remove(entry: Identity): Promise<void>;
}

export function createQueue(store: Store, storage: KeyValueStore): Queue {
  let loaded = false;

  async function readAll(): Promise<Queued[]> {
    const keys = (await storage.keys()).filter((key) => key.startsWith(PREFIX));
    const texts = await Promise.all(keys.map((key) => storage.get(key)));
    return texts.flatMap((text): Queued[] => {
      const { data } = message.safeParse(JSON.parse(text ?? 'null'));
      return data ? [{ ...data, storage: 'saved', failure: null }] : [];
    });
  }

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
      const stored = loaded ? null : await orElse(readAll(), null, READ_TIMEOUT_MS);
      if (!stored) return;
      loaded = true;
      // A stored off is the earlier one, so it replaces any made while storage could not be read.
      const storedKeys = stored.map(keyOf);
      const others = store.get().queue.filter((entry) => !storedKeys.includes(keyOf(entry)));
      store.update({ queue: [...stored, ...others] });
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
