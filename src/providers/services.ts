import { createContext } from 'react';
import { createApi, type Api } from '../lib/api/api';
import { xhrTransport } from '../lib/api/xhr-transport';
import type { AppConfig } from '../lib/contract/app-config';
import { createCover, type Cover } from '../lib/cover/cover';
import { createServerClock, type ServerClock } from '../lib/cover/server-clock';
import { isNative } from '../lib/platform/host';
import { loadKeptTerms } from '../lib/platform/kept-terms';
import { fetchPhoneToken, readPhoneTokens } from '../lib/platform/phone-tokens';
import { clearDraft } from '../lib/platform/photo-draft';
import { queueStore } from '../lib/platform/queue-store';
import { secureStore } from '../lib/platform/secure-store';
import { serverUrl } from '../lib/platform/server-url';
import { createSignIn } from '../lib/platform/sign-in';
import { helpNote, newAddressCodeNote } from '../lib/platform/sign-in-notes';

type SignOutReason = { kind: 'chosen' | 'forced' | 'everywhere' };

export interface Services {
  api: Api;
  cover: Cover;
  clock: ServerClock;
  loadConfig: () => Promise<AppConfig>;
  start: () => Promise<void>;
  signIn: (customToken: string) => Promise<void>;
  /** For a custom token of the rider who is signed in already. */
  renewSignIn: (customToken: string) => Promise<void>;
  signOut: (reason: SignOutReason) => Promise<void>;
  /** Why the last rider was signed out in this launch, for the sign-in screen to say. */
  signOutReason: () => SignOutReason | null;
}

const deleteExports = async (): Promise<void> => {
  if (isNative) await (await import('../lib/platform/share')).deleteSharedFiles();
};

export const ServicesContext = createContext<Services | null>(null);

export function createServices(): Services {
  let config: Promise<AppConfig> | undefined;
  let signOutReason: SignOutReason | null = null;

  function loadConfig(): Promise<AppConfig> {
    return (config ??= api.config().catch((error: unknown) => {
      config = undefined;
      throw error;
    }));
  }

  async function signOut(reason: SignOutReason): Promise<void> {
    signOutReason = reason;
    const insurer = cover.getState().home?.insurer;
    if (insurer) void helpNote.write(insurer);
    void newAddressCodeNote.erase();
    // No other phone is left to switch off from, so this one goes on offering it.
    const keepsOff = reason.kind === 'forced' || reason.kind === 'everywhere';
    const forgotten = cover.signOut(keepsOff ? 'forced' : 'chosen');
    history.replaceState(null, '', '/');
    await Promise.allSettled([forgotten, tokens.signOut(), clearDraft(), deleteExports()]);
  }

  const device = { wallMs: () => Date.now(), monotonicMs: () => performance.now() };
  const clock = createServerClock(device, queueStore, secureStore);
  const tokens = createSignIn({ store: secureStore, loadConfig, serverUrl });
  const api = createApi({
    serverUrl,
    transport: xhrTransport,
    tokens,
    clock,
    onUnauthorized() {
      if (cover.getState().phase === 'signed_in') void signOut({ kind: 'forced' });
    },
  });
  const newId = () => crypto.randomUUID();
  const cover = createCover({ api, clock, queueStore, secureStore, newId });

  /** Help shows the terms with no signal, so they are fetched while there is one. */
  async function syncAll(): Promise<void> {
    await cover.sync();
    const version = cover.getState().home?.insurer.termsVersion;
    if (version) loadKeptTerms(api, version).catch(() => undefined);
  }

  return {
    api,
    cover,
    clock,
    loadConfig,
    signOut,
    signOutReason: () => signOutReason,
    renewSignIn: (customToken) => tokens.renew(customToken),
    async start() {
      await cover.start(tokens.restore());
      if (cover.getState().phase === 'signed_out') void clearDraft();
      await syncAll();
      if (cover.getState().home && (await readPhoneTokens()).length === 0)
        await fetchPhoneToken(api);
    },
    async signIn(customToken) {
      await tokens.signIn(customToken);
      signOutReason = null;
      cover.signIn();
      void syncAll();
    },
  };
}
