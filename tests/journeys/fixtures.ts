import { expect } from '@playwright/test';
import type { Session } from '../../src/lib/contract/session';
import type { Vehicle } from '../../src/lib/contract/vehicle';
import { test as withSandbox } from '../support/browser';
import { succeeded } from '../support/client';
import type { Controls, Rider } from '../support/controls';
import { watchPageFaults } from '../support/page-faults';
import { approvedVehicle, switchOnElsewhere } from '../support/trips';
import { fitCamera, signalOf } from './phone';
import { webAppOn, type WebApp } from './web-app';

/** In seconds, as the sandbox's clock takes them. */
export const MINUTE = 60;
export const HOUR = 60 * MINUTE;

interface Fixtures {
  /** `browser` leaves Chromium's own camera, behind its permission. */
  camera: 'fitted' | 'browser';
  /** A test fails if it leaves any. */
  pageFaults: string[];
  /** Has a profile and a card. */
  rider: Rider;
  /** The rider's Ducati, approved at 5.00 an hour and 60.00 a day. */
  vehicle: Vehicle;
  /** Cover that is running on `vehicle`, switched on from another phone. */
  trip: Session;
  signal: ReturnType<typeof signalOf>;
  /** A fresh install, yet to be launched. */
  app: WebApp;
}

export const test = withSandbox.extend<Fixtures>({
  camera: ['fitted', { option: true }],
  permissions: ['camera'],
  // It would take over at a moment of its own choosing, so only tests that need it have it.
  serviceWorkers: 'block',

  pageFaults: [
    async ({ context }, use) => {
      const faults = await watchPageFaults(context);
      await use(faults);
      expect(faults, 'uncaught errors and policy violations').toEqual([]);
    },
    { auto: true },
  ],
  rider: async ({ sandbox }, use) => use(await sandbox.rider()),
  vehicle: async ({ sandbox, rider }, use) => use(await approvedVehicle(sandbox, rider)),
  trip: async ({ rider, vehicle }, use) => use(await switchOnElsewhere(rider, vehicle)),
  signal: ({ page, sandbox }, use) => use(signalOf(page, sandbox)),
  async app({ page, context, sandbox, camera }, use) {
    if (camera === 'fitted') await fitCamera(context);
    await use(webAppOn(page, sandbox));
  },
});

/** For a file that changes what other tests rely on. One worker runs it, as each starts a sandbox. */
export function useOwnSandbox(sandboxName: string): void {
  test.use({ sandboxName });
  test.describe.configure({ mode: 'default' });
}

/** For a file about what happens while pages and sheets slide. Other tests do not wait for that. */
export function useAnimations(): void {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });
}

/** The rider's sessions on the server, newest first. */
export async function sessionsOf(rider: Rider): Promise<Session[]> {
  return (await succeeded(rider.get('/sessions'))).items;
}

/** The money that has moved for a trip, by the payment stand-in's books: `charge 5.00 USD`. */
export function booksFor(sandbox: Controls, { id }: { id: string }) {
  return expect.poll(async () =>
    (await sandbox.payments())
      .filter(({ sessionId }) => sessionId === id)
      .map(({ kind, amount, currency }) => `${kind} ${amount} ${currency}`),
  );
}

/** A calendar date relative to the sandbox's today, which earlier tests may have moved. */
export async function sandboxDate(sandbox: Controls, { years = 0, days = 0 }) {
  const date = new Date(await sandbox.advance(0));
  date.setUTCFullYear(date.getUTCFullYear() + years, date.getUTCMonth(), date.getUTCDate() + days);
  return date.toISOString().slice(0, 10);
}

export async function decide({ insurer }: Controls, { id }: Vehicle, decision: object) {
  const { revision } = await succeeded(insurer.get(`/insurer/vehicles/${id}`));
  return succeeded(
    insurer.post(`/insurer/vehicles/${id}/decision`, {
      revision,
      allowSharedFrame: true,
      ...decision,
    }),
  );
}
