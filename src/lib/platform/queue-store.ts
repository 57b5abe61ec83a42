import { Drivers, Storage } from '@ionic/storage';
import type { KeyValueStore } from '../cover/ports';

// Left to choose, it falls back to localStorage, which the next healthy launch does not read.
const opened = new Storage({ name: 'queue', driverOrder: [Drivers.IndexedDB] }).create();

// The first call is what opens IndexedDB, and a tap on off must not be the one to wait for it.
// If it fails, so do the calls below, and the queue rests on its copy in the secure store.
opened.then((storage) => storage.length()).catch(() => undefined);

export const queueStore: KeyValueStore = {
  get: async (key) => (await (await opened).get(key)) as string | null,
  set: async (key, value) => void (await (await opened).set(key, value)),
  remove: async (key) => void (await (await opened).remove(key)),
  keys: async () => (await opened).keys(),
};
