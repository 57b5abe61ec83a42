import { Storage } from '@ionic/storage';
import type { KeyValueStore } from '../cover/ports';

const opened = new Storage({ name: 'queue' }).create();

// The first call is what opens IndexedDB, and a tap on off must not be the one to wait for it.
// If it fails, so do the calls below, where the rider is told.
opened.then((storage) => storage.length()).catch(() => undefined);

export const queueStore: KeyValueStore = {
  get: async (key) => (await (await opened).get(key)) as string | null,
  set: async (key, value) => void (await (await opened).set(key, value)),
  remove: async (key) => void (await (await opened).remove(key)),
  keys: async () => (await opened).keys(),
};
