import { join } from 'node:path';
import { devices, expect, type Page } from '@playwright/test';
import { test as withSandbox } from '../support/browser';
import type { Controls } from '../support/controls';
import { approvedVehicle } from '../support/trips';
import { Phone } from './phone/phone';
import type { Os } from './phone/plugin';
import { buildPhoneApp } from './phone/web-view';

const BUILD_TIMEOUT_MS = 120_000;
const DEVICES = { android: devices['Pixel 7'], ios: devices['iPhone 14'] };

/** The app as its rider works it. */
export function appOn(page: Page, sandbox: Controls) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const app = {
    button,
    coverSwitch: page.getByRole('switch'),
    photo: (view: 'Front' | 'Rear') => page.getByRole('img', { name: `${view} photo` }),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    async signIn(email: string) {
      await page.getByLabel('E-mail').fill(email);
      await button('Send code').click();
      await page.getByLabel('Code').waitFor();
      const code = async () => /\b\d{6}\b/.exec((await sandbox.mail(email))[0]?.text ?? '')?.[0];
      await expect.poll(code).toBeDefined();
      await page.getByLabel('Code').fill((await code())!);
      await button('Sign in').click();
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    },
    async confirm() {
      await page.getByRole('checkbox', { name: 'I accept the terms' }).check();
      await button('Confirm').click();
      await expect(app.coverSwitch).toBeChecked();
    },
    async switchOn() {
      await app.coverSwitch.click();
      await button('Take front photo').click();
      await button('Take rear photo').click();
      await app.confirm();
    },
    async switchOff() {
      await app.coverSwitch.click();
      await button('Switch off').click();
    },
    async signOut() {
      await app.openTab('Account');
      await button('Sign out').click();
    },
  };
  return app;
}

async function riderWithVehicle(sandbox: Controls) {
  const rider = await sandbox.rider();
  return { ...rider, vehicle: await approvedVehicle(sandbox, rider) };
}

interface Fixtures {
  os: Os;
  phone: Phone;
  /** Signed in on the phone, with one approved vehicle. */
  rider: Awaited<ReturnType<typeof riderWithVehicle>>;
  /** On Home, with `rider` signed in. */
  app: ReturnType<typeof appOn>;
}

export const test = withSandbox.extend<Fixtures, { build: string }>({
  build: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use, { project }) => {
      // Playwright empties this folder before each run.
      const directory = join(project.outputDir, 'phone-build');
      await buildPhoneApp(directory);
      await use(directory);
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
  os: ['android', { option: true }],
  userAgent: ({ os }, use) => use(DEVICES[os].userAgent),
  // The sandbox is on loopback, which Chromium guards from other origins.
  permissions: ['local-network-access'],

  async phone({ page, os, build, sandbox }, use) {
    const phone = new Phone(page, os);
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    await phone.install(build, sandbox.url);
    await use(phone);
    expect([...faults, ...phone.bridge.unanswered]).toEqual([]);
  },
  rider: async ({ sandbox }, use) => use(await riderWithVehicle(sandbox)),
  async app({ page, phone, sandbox, rider }, use) {
    const app = appOn(page, sandbox);
    await phone.launch();
    await app.signIn(rider.email);
    await use(app);
  },
});

/** Declares the same tests for each system named, or for both. */
export function onPhones(declare: (os: Os) => void, systems: Os[] = ['android', 'ios']) {
  for (const os of systems) {
    test.describe(os, () => {
      test.use({ os });
      declare(os);
    });
  }
}
