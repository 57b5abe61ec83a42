import { KeychainAccess, SecureStorage } from '@aparajita/capacitor-secure-storage';
import type { KeyValueStore } from '../cover/ports';
import { isIos } from './host';

/**
 * The Keychain outlives the app, so a new install empties it. The mark of an install is a file,
 * since iOS may evict a WebView's storage. Nothing is stored until that file is, so there is
 * never anything live to lose.
 */
async function prepareKeychain(): Promise<void> {
  const { isNewInstall, markInstalled } = await import('./files');
  await SecureStorage.setSynchronize(false);
  await SecureStorage.setDefaultKeychainAccess(KeychainAccess.afterFirstUnlockThisDeviceOnly);
  if (await isNewInstall()) {
    await SecureStorage.clear();
    await markInstalled();
  }
}

let prepared: Promise<unknown> | undefined;

/** Calls that raced the plugin's own lazy load would each get a copy of it, with its defaults. */
function ready(): Promise<unknown> {
  prepared ??= (isIos ? prepareKeychain() : SecureStorage.getKeyPrefix()).catch((error) => {
    prepared = undefined;
    throw error;
  });
  return prepared;
}

/** Android rejects a value whose key has changed, as after a restore. The rider signs in again. */
function get(key: string): Promise<string | null> {
  return ready()
    .then(() => SecureStorage.getItem(key))
    .catch(() => null);
}

async function set(key: string, value: string): Promise<void> {
  await ready();
  try {
    await SecureStorage.setItem(key, value);
  } catch (error) {
    if ((await get(key)) !== null) throw error;
    // A damaged Keystore key refuses every write. Removing the entry has a new one made.
    await SecureStorage.removeItem(key);
    await SecureStorage.setItem(key, value);
  }
}

/** The Keychain or the Keystore on a phone. A browser has neither, and uses localStorage. */
export const secureStore: KeyValueStore = {
  get,
  set,
  remove: (key) => ready().then(() => SecureStorage.removeItem(key)),
  keys: () => ready().then(() => SecureStorage.keys()),
};
