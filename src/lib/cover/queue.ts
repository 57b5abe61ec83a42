import type { KeyValueStore } from './ports';
import { findQueued, message, type Message, type Queued, type Store } from './state';
import { orElse, READ_TIMEOUT_MS, writeJson } from './stored';

const PREFIX = 'queue:';

type Identity = Pick<Message, 'kind' | 'sessionId'>;

/** One key to a message, so that no write can lose another. */
export const keyOf = ({ kind, sessionId }: Identity): string => `${PREFIX}${kind}:${sessionId}`;

/** Messages for the server, in memory and, as far as they allow, in every one of the storages. */
export interface Queue {
  /** Does nothing once every storage has been read. Until then, call it again. */
  load(): Promise<void>;
  /** Resolves to whether a copy was stored. Either way it is queued, and a repeat changes nothing. */
  add(message: Message): Promise<boolean>;
  annotate(entry: Identity, change: Partial<Pick<Queued, 'storage' | 'failure'>>): void;
  /** Leaves it in storage, so that it is sent again after the next launch. */
  dropUntilRelaunch(entry: Identity): void;
  remove(entry: Identity): Promise<void>;
}

async function readAll(storage: KeyValueStore): Promise<Message[]> {
  const keys = (await storage.keys()).filter((key) => key.startsWith(PREFIX));
  const texts = await Promise.all(keys.map((key) => storage.get(key)));
  return texts.flatMap((text) => message.safeParse(JSON.parse(text ?? 'null')).data ?? []);
}

const timeOf = (entry: Message): number => (entry.kind === 'off' && entry.atMs) || Infinity;

export function createQueue(store: Store, storages: KeyValueStore[]): Queue {
  const unread = new Set(storages);
  /** A storage that is read late must not bring these back. */
  const finished = new Set<string>();

  const without = (target: Identity): Queued[] =>
    store.get().queue.filter((entry) => keyOf(entry) !== keyOf(target));

  const annotate: Queue['annotate'] = (target, change) =>
    store.update({
      queue: store
        .get()
        .queue.map((entry) => (keyOf(entry) === keyOf(target) ? { ...entry, ...change } : entry)),
    });

  function dropUntilRelaunch(target: Identity): void {
    finished.add(keyOf(target));
    store.update({ queue: without(target) });
  }

  /** Resolves with the first copy, so that a storage that hangs holds nothing up. */
  function write(entry: Message, targets: KeyValueStore[]): Promise<boolean> {
    const copies = targets.map(async (storage) => {
      if (!(await writeJson(storage, keyOf(entry), message.parse(entry)))) throw new Error('Lost');
      return true;
    });
    return Promise.any(copies).catch(() => false);
  }

  async function loadFrom(storage: KeyValueStore): Promise<void> {
    const stored = await orElse(readAll(storage), null, READ_TIMEOUT_MS);
    if (!stored || !unread.delete(storage)) return;
    const others = storages.filter((other) => other !== storage);
    for (const entry of stored.filter((each) => !finished.has(keyOf(each)))) {
      // Of two offs for one session, made while a storage could not be read, the earlier stands.
      const known = findQueued(store.get(), entry.kind, entry.sessionId);
      if (known?.storage === 'saved' && timeOf(known) <= timeOf(entry)) continue;
      store.update({ queue: [...without(entry), { ...entry, storage: 'saved', failure: null }] });
      void write(entry, others);
    }
  }

  return {
    annotate,
    dropUntilRelaunch,
    async load() {
      await Promise.all([...unread].map(loadFrom));
    },
    async add(added) {
      const first = findQueued(store.get(), added.kind, added.sessionId);
      if (first?.storage === 'saved') return true;
      if (!first) {
        store.update({
          queue: [...store.get().queue, { ...added, storage: 'saving', failure: null }],
        });
      }
      const saved = await write(first ?? added, storages);
      annotate(added, { storage: saved ? 'saved' : 'unsaved' });
      return saved;
    },
    async remove(target) {
      dropUntilRelaunch(target);
      await Promise.all(storages.map((each) => orElse(each.remove(keyOf(target)), undefined)));
    },
  };
}
