import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { freshEmail } from '../support/controls';
import { activate, addVehicle, approvedVehicle, end, form } from '../support/trips';
import { booksFor, test, useOwnSandbox } from './fixtures';
import { loseReplies } from './phone';

// The console lists every rider's vehicles.
useOwnSandbox('console');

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

test('a double click on Approve decides one vehicle, once', async ({ page, rider }) => {
  const [first, second] = [await addVehicle(rider), await addVehicle(rider)];
  const card = page.getByRole('article').filter({ hasText: second.vin });
  await card.getByRole('button', { name: 'Approve' }).hover();
  const frames = page.getByText(/^Frame /);
  const order = await frames.allTextContents();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
    await expect(card.getByRole('button', { name: 'Set rates' })).toBeVisible();
  }
  await page.waitForResponse('**/insurer/vehicles?*');
  await expect(frames, 'no other vehicle takes its place').toHaveText(order);
  expect((await succeeded(rider.get('/vehicles'))).items).toMatchObject([
    { id: first.id, status: 'pending' },
    { id: second.id, status: 'approved', revision: second.revision + 1 },
  ]);
});

test('the console shows what a decision rests on, and an edit must be read first', async ({
  page,
  sandbox,
  rider,
}) => {
  const { id, vin } = await addVehicle(rider, { model: 'Diavel' });
  await addVehicle(await sandbox.rider(), { vin });
  const card = page.getByRole('article', { name: 'Diavel' });
  await expect(card).toContainText(`Frame ${vin} · 1103 cc · 24000.00 USD`);
  await expect(card).toContainText('Another rider still holds this make and frame number');
  await card.getByLabel('Hourly').fill('9.25');
  await card.getByRole('img').scrollIntoViewIfNeeded();
  await expect(card.getByRole('img')).toHaveJSProperty('naturalWidth', 1600);

  await succeeded(rider.patch(`/vehicles/${id}`, form({ declaredValue: '900000' })));
  await expect(card).toContainText('900000.00 USD');
  await expect(card.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await card.getByRole('button', { name: 'I have read it' }).click();
  await card.getByLabel('Approve although').check();
  await card.getByRole('button', { name: 'Approve' }).click();
  await expect.poll(async () => (await rider.get(`/vehicles/${id}`)).body.hourlyRate).toBe('9.25');
});

test('on approving again the console offers the last rates, and says what differs', async ({
  page,
  sandbox,
  rider,
}) => {
  const { id } = await approvedVehicle(sandbox, rider, { model: 'Scrambler', hourlyRate: '7.00' });
  const card = page.getByRole('article', { name: 'Scrambler' });
  await expect(card).toContainText('Motorcycle');
  const rates = { hourlyRate: '8.00', dailyCap: '80.00', currency: 'EUR' };
  await succeeded(sandbox.insurer.post(`/insurer/vehicles/${id}/rates`, rates));
  await expect(card.getByLabel('Hourly (EUR)')).toHaveValue('8.00');

  await succeeded(rider.post(`/vehicles/${id}/changes`, { declaredValue: '50000' }));
  await page.reload();
  await expect(card).toContainText('Declared value was 24000.00 USD, now 50000.00 USD');
  await card.getByRole('button', { name: 'Approve' }).click();
  await expect.poll(async () => (await rider.get(`/vehicles/${id}`)).body).toMatchObject(rates);
});

test('the console lists vehicles beyond the first page', async ({ page, rider }) => {
  await page.route('**/insurer/vehicles?*', (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/limit=\d+/, 'limit=2'),
    }),
  );
  const vins = [];
  for (let added = 0; added < 5; added += 1) vins.push((await addVehicle(rider)).vin);
  for (const vin of vins) await expect(page.getByText(vin)).toBeVisible();
});

test('the console gives money back in all three ways, and wins a dispute', async ({
  page,
  sandbox,
  rider,
  trip,
}) => {
  await succeeded(end(rider, trip.id));
  const charge = page
    .getByRole('article')
    .filter({ hasText: new RegExp(`^ChargeSession ${trip.id}`) });
  await charge.getByText('Give money back').click();
  const books = ['charge 5.00 USD'];
  for (const [action, amount, entry] of [
    ['Credit', '1.00', 'refund'],
    ['Refund at Airwallex', '1.50', 'refund'],
    ['Chargeback', '2.50', 'chargeback'],
  ] as const) {
    await charge.getByLabel('Amount').fill(amount);
    await charge.getByRole('button', { name: action }).dblclick();
    books.push(`${entry} ${amount} USD`);
    await booksFor(sandbox, trip).toEqual(books);
    // Its row pushes the buttons down, and must not do so in the middle of the next click.
    await expect(page.locator('.row', { hasText: `${trip.id}−${amount} USD` })).toBeVisible();
  }
  await expect(page.locator('.row', { hasText: `ChargebackSession ${trip.id}` })).toContainText(
    '−2.50',
  );
  const dispute = page.getByRole('article').filter({ hasText: `ChargebackSession ${trip.id}` });
  await dispute.getByRole('button', { name: 'Win the dispute' }).dblclick();
  await booksFor(sandbox, trip).toEqual(books.slice(0, -1));
  await expect(dispute).toHaveCount(0);
});

test('a credit that is repeated after a lost reply is given once', async ({
  page,
  rider,
  trip,
}) => {
  await succeeded(end(rider, trip.id));
  const charge = page
    .getByRole('article')
    .filter({ hasText: new RegExp(`^ChargeSession ${trip.id}`) });
  const credit = charge.getByRole('button', { name: 'Credit' });
  const creditAgain = () => Promise.all([page.waitForResponse('**/credits'), credit.click()]);
  const credits = async () => (await succeeded(rider.get(`/sessions/${trip.id}`))).credits;
  await charge.getByText('Give money back').click();
  await charge.getByLabel('Amount').fill('1.00');
  const mend = await loseReplies(page, '/insurer/sessions/*/credits');
  await credit.click();
  await expect(charge.getByRole('alert')).not.toBeEmpty();
  await mend();

  await creditAgain();
  expect(await credits()).toHaveLength(1);
  await creditAgain();
  expect(await credits()).toHaveLength(2);
});
