import { deleteApp, FirebaseError, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  signInWithCustomToken,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import type { AppConfig } from '../contract/app-config';

/** A user as Firebase persists one. We read only these fields, and keep the rest as they are. */
export interface StoredUser {
  stsTokenManager: { accessToken: string; expirationTime: number };
}

/** The answers that mean this refresh token will never work again. Any other may be an outage. */
const REFUSALS = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
];

/**
 * Firebase's persistence interface is not public, so sign-in.test.ts pins what this relies on.
 * It starts empty because Firebase checks any user that it finds at start-up, and deletes them
 * if the answer is a 503. `offer` then hands one over as another tab would, with no such check.
 */
function createPersistence() {
  let user: StoredUser | null = null;
  let onChange: (() => Promise<void>) | undefined;

  class HandOver {
    readonly type = 'LOCAL';
    _isAvailable = () => Promise.resolve(true);
    _get = () => Promise.resolve(user);
    _set = (_key: string, value: StoredUser) => Promise.resolve(void (user = value));
    _remove = () => Promise.resolve(void (user = null));
    _addListener = (_key: string, listener: () => Promise<void>) => (onChange = listener);
    _removeListener = () => (onChange = undefined);
  }

  return {
    persistence: HandOver as unknown as Persistence,
    async offer(stored: StoredUser) {
      user = stored;
      await onChange?.();
    },
    take(): StoredUser {
      if (!user) throw new Error('Firebase persisted no user');
      return user;
    },
  };
}

/** Each exchange has a Firebase of its own, so one that hangs holds up and overwrites nothing. */
async function exchange(
  { apiKey, projectId, emulatorUrl }: AppConfig['firebase'],
  serverUrl: string,
  act: (auth: Auth, offer: (user: StoredUser) => Promise<void>) => Promise<unknown>,
): Promise<StoredUser> {
  const app = initializeApp({ apiKey, projectId }, crypto.randomUUID());
  try {
    const handOver = createPersistence();
    const auth = initializeAuth(app, { persistence: handOver.persistence });
    if (emulatorUrl !== undefined) {
      connectAuthEmulator(auth, new URL(emulatorUrl, serverUrl).href, { disableWarnings: true });
    }
    await auth.authStateReady();
    await act(auth, (user) => handOver.offer(user));
    return handOver.take();
  } finally {
    await deleteApp(app);
  }
}

export function signInUser(
  config: AppConfig['firebase'],
  serverUrl: string,
  customToken: string,
): Promise<StoredUser> {
  return exchange(config, serverUrl, (auth) => signInWithCustomToken(auth, customToken));
}

/** The user with a new ID token, or null when Firebase refuses them for good. */
export async function refreshUser(
  config: AppConfig['firebase'],
  serverUrl: string,
  user: StoredUser,
): Promise<StoredUser | null> {
  try {
    return await exchange(config, serverUrl, async (auth, offer) => {
      await offer(user);
      if (!auth.currentUser) throw new Error('Firebase did not take the stored user');
      await auth.currentUser.getIdToken(true);
      // Firebase persists only a token that differs, and two issued in one second may not.
      await auth.updateCurrentUser(auth.currentUser);
    });
  } catch (error) {
    if (error instanceof FirebaseError && REFUSALS.includes(error.code)) return null;
    throw error;
  }
}
