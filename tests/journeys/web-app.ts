import type { Page } from '@playwright/test';
import { latestCode } from '../../sandbox/riders';
import { signInUser } from '../../src/lib/platform/firebase';
import { USER_KEY } from '../../src/lib/platform/stored-user';
import { appOn } from '../support/app';
import { succeeded } from '../support/client';
import type { Controls, Rider } from '../support/controls';

export type WebApp = ReturnType<typeof webAppOn>;

/** What the app stores at sign-in, made here by the same calls. */
async function signedInUser(sandbox: Controls, email: string) {
  const { anonymous, url } = sandbox;
  await succeeded(anonymous.post('/auth/code', { email }));
  const code = latestCode(await sandbox.mail(email));
  const { customToken } = await succeeded(anonymous.post('/auth/verify', { email, code }));
  const { firebase } = await succeeded(anonymous.get('/config'));
  return signInUser(firebase, url, customToken);
}

/** The web build, which a test starts in one of two ways. */
export function webAppOn(page: Page, sandbox: Controls) {
  const app = appOn(page, sandbox);
  return {
    ...app,
    /** A fresh install opens on the sign-in screen. */
    launch: async () => void (await page.goto('/')),
    /** Opens on Home, for a test that is not about signing in. The form takes a third of a short test. */
    async launchAs({ email }: Rider) {
      const user = JSON.stringify(await signedInUser(sandbox, email));
      const storing = await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [
        `capacitor-storage_${USER_KEY}`,
        user,
      ] as const);
      await page.goto('/');
      await storing.dispose();
      await app.shows('Home');
    },
  };
}
