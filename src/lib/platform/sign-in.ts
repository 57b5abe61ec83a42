import { ApiError } from '../api/api-error';
import type { Tokens } from '../api/ports';
import type { AppConfig } from '../contract/app-config';
import type { KeyValueStore } from '../cover/ports';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import type { StoredUser } from './firebase';
import { createTurns } from './in-turn';
import { hasStoredUser, USER_KEY } from './stored-user';

/** Leaves a token time to reach the server over a slow connection. */
const EXPIRY_MARGIN_MS = MINUTE_MS;

/** A screen is waiting. Firebase would take 30 s, and an answer that comes later is still kept. */
const REFRESH_TIMEOUT_MS = 6 * SECOND_MS;

/** Longer, as it loads Firebase and makes two calls, and the rider's code has been used up. */
const SIGN_IN_TIMEOUT_MS = 15 * SECOND_MS;

export interface SignIn extends Tokens {
  /** Whether somebody is signed in, from storage alone. */
  restore(): Promise<boolean>;
  signIn(customToken: string): Promise<void>;
  /** Gives the rider who is signed in newer tokens, and leaves their calls undisturbed. */
  renew(customToken: string): Promise<void>;
  signOut(): Promise<void>;
}

interface SignInOptions {
  store: KeyValueStore;
  loadConfig: () => Promise<AppConfig>;
  serverUrl: string;
}

function orOffline<T>(work: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new ApiError('offline'));
    const timer = setTimeout(giveUp, timeoutMs);
    void work.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });
}

function parseUser(text: string | null): StoredUser | null {
  try {
    const user = JSON.parse(text ?? '') as StoredUser;
    return user.stsTokenManager.accessToken ? user : null;
  } catch {
    return null;
  }
}

export function createSignIn({ store, loadConfig, serverUrl }: SignInOptions): SignIn {
  const inTurn = createTurns();
  const loadFirebase = () => Promise.all([import('./firebase'), loadConfig()]);
  const save = (user: StoredUser | null) =>
    inTurn(() => (user ? store.set(USER_KEY, JSON.stringify(user)) : store.remove(USER_KEY)));

  /** Replaced whole by each sign-in and sign-out, which is how a late refresh is told apart. */
  let current: { user: Promise<StoredUser | null>; refreshing?: Promise<void> } | undefined;
  const signedIn = () => (current ??= { user: store.get(USER_KEY).then(parseUser) });

  async function refresh(stale: StoredUser): Promise<void> {
    const askedFor = current;
    const [{ refreshUser }, config] = await loadFirebase();
    const refreshed = await refreshUser(config.firebase, serverUrl, stale);
    // Another tab may have signed out meanwhile, and must not be signed back in.
    const user = (await hasStoredUser(store)) ? refreshed : null;
    if (current !== askedFor || !current) return;
    current.user = Promise.resolve(user);
    // The stored refresh token still works, so a write that fails costs only another refresh.
    await save(user).catch(() => undefined);
  }

  const exchange = (customToken: string): Promise<StoredUser> =>
    orOffline(
      loadFirebase().then(([{ signInUser }, config]) =>
        signInUser(config.firebase, serverUrl, customToken),
      ),
      SIGN_IN_TIMEOUT_MS,
    );

  return {
    restore: async () => (await signedIn().user) !== null,

    async idToken(forceRefresh) {
      const rider = signedIn();
      const user = await rider.user;
      if (!user || rider !== current) return null;
      const { accessToken, expirationTime } = user.stsTokenManager;
      if (!forceRefresh && Date.now() < expirationTime - EXPIRY_MARGIN_MS) return accessToken;

      await (rider.refreshing ??= orOffline(refresh(user), REFRESH_TIMEOUT_MS).finally(
        () => (rider.refreshing = undefined),
      ));
      // A call made for one rider never leaves with the next rider's token.
      if (rider !== current) return null;
      return (await rider.user)?.stsTokenManager.accessToken ?? null;
    },

    async signIn(customToken) {
      const user = await exchange(customToken);
      // From here on, the last rider's refresh can no longer write.
      current = { user: Promise.resolve(null) };
      await save(user).catch(() => {
        throw new ApiError('storage_failed');
      });
      current = { user: Promise.resolve(user) };
    },

    async renew(customToken) {
      const rider = signedIn();
      const user = await exchange(customToken);
      await rider.refreshing?.catch(() => undefined);
      if (rider !== current) return;
      rider.user = Promise.resolve(user);
      // The stored tokens still work, so a write that fails costs only another code.
      await save(user).catch(() => undefined);
    },

    async signOut() {
      current = { user: Promise.resolve(null) };
      await save(null);
    },
  };
}
