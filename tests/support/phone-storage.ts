import { home, type Home } from '../../src/lib/contract/home';
import type { KeyValueStore } from '../../src/lib/cover/ports';
import { upgradeSnapshot } from '../../src/lib/cover/stored-format';
import captured from './phone-storage-2.0.0-on-hold.json';

/** A phone's storage. It outlives the app, and can be made to refuse writes as a full disk does. */
export interface PhoneStorage extends KeyValueStore {
  values: Map<string, string>;
  full: boolean;
}

export function phoneStorage(): PhoneStorage {
  const storage: PhoneStorage = {
    values: new Map(),
    full: false,
    get: async (key) => storage.values.get(key) ?? null,
    keys: async () => [...storage.values.keys()],
    remove: async (key) => void storage.values.delete(key),
    async set(key, value) {
      if (storage.full) throw new Error('The disk is full');
      storage.values.set(key, value);
    },
  };
  return storage;
}

/** A whole Home in today's format, for tests that need no server. Each call makes a new copy. */
export function storedHome(): Home {
  return home.parse(upgradeSnapshot(captured.secure.cover).home);
}
