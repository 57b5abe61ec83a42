import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { referenceOf } from '../../src/lib/domain/session';
import { succeeded } from '../support/client';
import { activate, approvedVehicle, end } from '../support/trips';
import { HOUR, test } from './fixtures';
import { E_TYPE } from './forms';
import { failUntilTap } from './phone';

const FIRST_PAGE = 12;
const RECEIPT_POLL_MS = 15_000;
const ROWS = /^(Ducati|Jaguar)/;

async function endOutage(sandbox) {
  await sandbox.faults({});
  // A try that fails as the clock moves is put off from the new time.
  await sandbox.advance(0);
  await sandbox.advance(HOUR);
}

test('History says when it cannot load, and when there is nothing in it', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await failUntilTap(page, '/sessions?*', 'Try again');
  await app.openTab('History');
  await expect(app.text('Your latest trips could not be loaded.')).toBeVisible();
  await expect(app.text('No trips covered yet.')).toBeHidden();

  await app.button('Try again').click();
  await expect(app.text('No trips covered yet.')).toBeVisible();
});

test('History pages from the newest trip back, and filters by vehicle', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  test.slow();
  const car = await approvedVehicle(sandbox, rider, E_TYPE);
  const ids: string[] = [];
  for (const driven of [car, ...Array<typeof vehicle>(FIRST_PAGE + 1).fill(vehicle)]) {
    const { id } = await succeeded(activate(rider, driven));
    await succeeded(end(rider, id));
    ids.push(id);
  }
  await app.launchAs(rider);
  await app.openTab('History');
  const rows = app.button(ROWS);
  await expect(rows).toHaveCount(FIRST_PAGE);
  await rows.last().scrollIntoViewIfNeeded();
  await expect(rows).toHaveCount(FIRST_PAGE + 2);
  await expect(rows.last()).toContainText('Jaguar E-type');
  await expect(app.button('Show earlier trips')).toBeHidden();

  await rows.first().click();
  await expect(app.fact('Reference')).toHaveText(referenceOf(ids.at(-1)!));
  await app.shows('Receipt');
  await app.open('Back', 'History');
  await page.getByRole('combobox', { name: 'Vehicle' }).selectOption('Jaguar E-type, JAG 65E');
  await expect(rows).toHaveText([/^Jaguar E-type \$5\.00/]);

  await app.openTab('Vehicles');
  await app.open(/Panigale V4/, 'Vehicle');
  await expect(rows).toHaveCount(5);
});

test('a new trip joins a list that has been paged, and no row is lost or doubled', async ({
  app,
  rider,
  vehicle,
}) => {
  test.slow();
  const ride = async () => succeeded(end(rider, (await succeeded(activate(rider, vehicle))).id));
  for (let count = 0; count < FIRST_PAGE + 2; count += 1) await ride();
  await app.launchAs(rider);
  await app.openTab('History');
  const rows = app.button(ROWS);
  await rows.nth(FIRST_PAGE - 1).scrollIntoViewIfNeeded();
  await expect(rows).toHaveCount(FIRST_PAGE + 2);
  const oldest = await rows.last().elementHandle();

  for (const count of [FIRST_PAGE + 3, FIRST_PAGE + 4]) {
    await app.openTab('Account');
    await ride();
    await app.openTab('History');
    await expect(rows).toHaveCount(count);
    expect(await oldest.evaluate((row) => row.isConnected)).toBe(true);
  }
});

test('with 150 trips loaded, Pending has turned to Paid after a resume', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  test.slow();
  const vehicles = [vehicle];
  while (vehicles.length < 5) vehicles.push(await approvedVehicle(sandbox, rider));
  const ride = async (ridden: typeof vehicle) =>
    succeeded(end(rider, (await succeeded(activate(rider, ridden))).id));
  await sandbox.faults({ payments: 'unreachable' });
  for (let round = 0; round < 30; round += 1) await Promise.all(vehicles.map(ride));
  await app.launchAs(rider);
  await app.openTab('History');
  // By their text, since finding 150 buttons by name takes seconds.
  const rows = (status = '') =>
    page.locator('button', { hasText: new RegExp(`^Ducati.*${status}`) });
  for (const count of [FIRST_PAGE, FIRST_PAGE + 50, FIRST_PAGE + 100]) {
    await rows()
      .nth(count - 1)
      .scrollIntoViewIfNeeded();
  }
  await expect(rows('Pending')).toHaveCount(150);

  const showApp = (state: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);
  await showApp('hidden');
  await endOutage(sandbox);
  await showApp('visible');
  await expect(rows('Paid')).toHaveCount(150);
});

test('Pending turns to Paid by itself, also deep in a long list', async ({
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  test.slow();
  await sandbox.faults({ payments: 'unreachable' });
  for (let count = 0; count <= FIRST_PAGE; count += 1) {
    await succeeded(end(rider, (await succeeded(activate(rider, vehicle))).id));
  }
  await app.launchAs(rider);
  await app.openTab('History');
  const rows = app.button(ROWS);
  await rows.nth(FIRST_PAGE - 1).scrollIntoViewIfNeeded();
  await expect(rows.filter({ hasText: 'Pending' })).toHaveCount(FIRST_PAGE + 1);
  await endOutage(sandbox);
  await expect(rows.filter({ hasText: 'Paid' })).toHaveCount(FIRST_PAGE + 1, { timeout: 15_000 });
});

test('a credit on an older trip changes its row with the totals, and an open receipt too', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  test.slow();
  const ids: string[] = [];
  for (let trips = 0; trips < 52; trips += 1) {
    ids.push((await succeeded(activate(rider, vehicle))).id);
    await succeeded(end(rider, ids.at(-1)!));
  }
  async function creditOldest(amount: string) {
    const credit = { id: randomUUID(), amount, reason: 'Goodwill' };
    await succeeded(sandbox.insurer.post(`/insurer/sessions/${ids[0]}/credits`, credit));
    await sandbox.advance(0);
  }
  await sandbox.advance(0);
  await page.clock.install();
  await app.launchAs(rider);
  await app.openTab('History');
  const rows = app.button(ROWS);
  await rows.nth(FIRST_PAGE - 1).scrollIntoViewIfNeeded();
  await expect(rows).toHaveCount(52);

  await app.openTab('Home');
  await creditOldest('2.00');
  await app.openTab('History');
  await expect(app.fact('Month’s total')).toHaveText('$258.00');
  await expect.soft(rows.last()).toContainText('$2.00 credited');

  await rows.last().click();
  await expect(app.fact('Net cost')).toHaveText('$3.00');
  await creditOldest('1.00');
  await page.clock.fastForward(RECEIPT_POLL_MS);
  await expect(app.fact('Net cost')).toHaveText('$2.00', { timeout: 20_000 });
});

test('History adds up by currency, shows credits, and filters by a deleted vehicle', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
  trip,
}) => {
  await succeeded(end(rider, trip.id));
  const car = await approvedVehicle(sandbox, rider, { ...E_TYPE, currency: 'EUR' });
  await succeeded(end(rider, (await succeeded(activate(rider, car))).id));
  await sandbox.advance(0);
  await succeeded(rider.delete(`/vehicles/${car.id}`));
  const credit = { id: randomUUID(), amount: '2.00', reason: 'Goodwill' };
  await succeeded(sandbox.insurer.post(`/insurer/sessions/${trip.id}/credits`, credit));
  await sandbox.advance(0);

  await app.launchAs(rider);
  await app.openTab('History');
  await expect(app.fact('Month’s total')).toHaveText(/^(€5.00 \+ \$3.00|\$3.00 \+ €5.00)$/);
  const row = app.button(/^Ducati/);
  await expect(row).toContainText(vehicle.plate);
  await expect(row).toContainText('Visa ending 0008 · $2.00 credited · $2.00 refunded');

  await app.open(/^Ducati/, 'Receipt');
  await expect(app.fact('Net paid')).toHaveText('$3.00');
  await expect(app.text('Goodwill')).toBeVisible();
  await expect(page.getByRole('img', { name: /view at the start/ })).toHaveCount(2);
  await expect(app.text('Read the full terms')).toBeVisible();

  await app.open('Back', 'History');
  const filter = page.getByRole('combobox', { name: 'Vehicle' });
  await filter.selectOption('Jaguar E-type, JAG 65E (deleted)');
  await expect(app.button(ROWS)).toHaveText([/^Jaguar E-type €5\.00/]);
  await expect(app.fact('Month’s total')).toHaveText('€5.00');
});
