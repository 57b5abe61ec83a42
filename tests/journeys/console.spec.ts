import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { freshEmail } from '../support/controls';
import { activate, addVehicle, approvedVehicle, end } from '../support/trips';
import { test } from './fixtures';

// The console lists only the first page of decided vehicles.
test.use({ sandboxName: 'console' });

test.beforeEach(({ page }) => page.goto('/sandbox/'));

test('the console shows a sign-in code that works', async ({ page, sandbox }) => {
  const email = freshEmail();
  await succeeded(sandbox.anonymous.post('/auth/code', { email }));
  const code = await page.locator('.mail', { hasText: email }).getByRole('strong').innerText();
  expect((await sandbox.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
});

test('the console approves and suspends a vehicle, whose name stays text', async ({
  page,
  sandbox,
}) => {
  const rider = await sandbox.rider();
  const { id } = await addVehicle(rider, { model: '<img src=x> Superleggera' });
  const card = page.getByRole('article', { name: '<img src=x> Superleggera' });
  await expect(card.getByRole('heading')).toHaveText('2022 Ducati <img src=x> Superleggera');

  await card.getByLabel('Hourly').fill('0');
  await card.getByRole('button', { name: 'Approve' }).click();
  await expect(card.getByRole('alert')).toContainText('above zero');
  await card.getByLabel('Hourly').fill('7.50');
  await card.getByRole('button', { name: 'Approve' }).click();
  await card.getByRole('button', { name: 'Suspend' }).click();

  await expect
    .poll(async () => (await rider.get(`/vehicles/${id}`)).body)
    .toMatchObject({ status: 'suspended', hourlyRate: '7.50', dailyCap: '60.00' });
});

test('the console moves the clock and shows the charge', async ({ page, sandbox }) => {
  const rider = await sandbox.rider();
  const { id } = await succeeded(activate(rider, await approvedVehicle(sandbox, rider)));
  const moved = page.waitForResponse('**/sandbox/clock');
  await page.getByRole('button', { name: '+ 1 hour' }).click();
  await moved;
  await succeeded(end(rider, id));
  await expect(page.locator('.row', { hasText: id })).toContainText('10.00 USD');
});

test('the console sets a fault, and goes on working under it', async ({ page, sandbox }) => {
  await addVehicle(await sandbox.rider(), { model: 'Monster' });
  await page.getByLabel('The API answers 503').check();
  await expect.poll(async () => (await sandbox.anonymous.get('/config')).status).toBe(503);
  await page.reload();
  await expect(page.getByLabel('The API answers 503')).toBeChecked();
  await expect(page.getByRole('article', { name: 'Monster' })).toBeVisible();
});
