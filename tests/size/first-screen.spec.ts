import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { FIRST_SCREEN_LIMIT_BYTES, firstScreenBytes } from '../support/first-screen';
import { approvedVehicle } from '../support/trips';

test('neither first screen needs over 200 kB of JavaScript', async ({ browser, sandbox }) => {
  const rider = await sandbox.rider();
  await approvedVehicle(sandbox, rider);
  const { signIn, home } = await firstScreenBytes(browser, sandbox, rider.email);

  expect.soft(signIn, 'Signing in').toBeLessThanOrEqual(FIRST_SCREEN_LIMIT_BYTES);
  expect.soft(home, 'Home').toBeLessThanOrEqual(FIRST_SCREEN_LIMIT_BYTES);
});
