import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { firstScreenBytes } from '../support/first-screen';
import { approvedVehicle } from '../support/trips';

/** As `npm run bench -- bundle` last measured them. Lower these when a screen gets lighter. */
const ACHIEVED_BYTES = { signIn: 188_200, home: 198_500 };
const ALLOWANCE = 1.05;

test('neither first screen has grown by more than 5%', async ({ browser, sandbox }) => {
  const rider = await sandbox.rider();
  await approvedVehicle(sandbox, rider);
  const { signIn, home } = await firstScreenBytes(browser, sandbox, rider.email);

  expect.soft(signIn, 'Signing in').toBeLessThanOrEqual(ACHIEVED_BYTES.signIn * ALLOWANCE);
  expect.soft(home, 'Home').toBeLessThanOrEqual(ACHIEVED_BYTES.home * ALLOWANCE);
});
