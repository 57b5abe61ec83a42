import { join } from 'node:path';
import { devices, expect } from '@playwright/test';
import { appOn, type App } from '../support/app';
import { test as withSandbox } from '../support/browser';
import type { Controls } from '../support/controls';
import { watchPageFaults } from '../support/page-faults';
import { approvedVehicle } from '../support/trips';
import { Phone } from './phone/phone';
import type { Os } from './phone/plugin';
import { buildPhoneApp } from './phone/web-view';

const BUILD_TIMEOUT_MS = 120_000;
const DEVICES = { android: devices['Pixel 7'], ios: devices['iPhone 14'] };

async function riderWithVehicle(sandbox: Controls) {
  const rider = await sandbox.rider();
  return { ...rider, vehicle: await approvedVehicle(sandbox, rider) };
}

interface Fixtures {
  /** The folder of the phone build, which the first test to ask makes. */
  build: string;
  os: Os;
  phone: Phone;
  /** Signed in on the phone, with one approved vehicle. */
  rider: Awaited<ReturnType<typeof riderWithVehicle>>;
  /** On Home, with `rider` signed in. */
  app: App;
}

export const test = withSandbox.extend<Fixtures>({
  build: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use, { project }) => {
      // Playwright empties this folder before each run.
      const directory = join(project.outputDir, 'phone-build');
      await buildPhoneApp(directory);
      await use(directory);
    },
    { timeout: BUILD_TIMEOUT_MS },
  ],
  os: ['android', { option: true }],
  userAgent: ({ os }, use) => use(DEVICES[os].userAgent),
  // The sandbox is on loopback, which Chromium guards from other origins.
  permissions: ['local-network-access'],

  async phone({ page, os, build, sandbox }, use) {
    const phone = new Phone(page, os);
    const faults = await watchPageFaults(page.context());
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
