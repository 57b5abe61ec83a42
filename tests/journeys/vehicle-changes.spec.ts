import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { approvedVehicle } from '../support/trips';
import { decide, test } from './fixtures';
import { resume } from './phone';

const RATES = { hourlyRate: '9.00', dailyCap: '90.00', currency: 'USD' };

test('a change is requested after a warning, and again with its reply lost', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  const stored = () => succeeded(rider.get(`/vehicles/${vehicle.id}`));
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open(/Panigale V4.*Approved/, 'Vehicle');
  await app.open('Request a change', 'Request a change');
  await expect(app.field('VIN or frame number')).not.toBeEditable();
  await app.fill({ 'Declared value (USD)': '24,000.00' });
  await app.keepToasts();
  await app.button('Submit for approval').click();
  await expect(app.text('Nothing was changed')).toBeVisible();
  await app.shows('Vehicle');

  await app.open('Request a change', 'Request a change');
  await app.fill({ Plate: 'NEW 1' });
  await app.button('Submit for approval').click();
  await expect(app.question).toContainText('You cannot switch its cover on until');
  await app.answer('Keep editing');
  expect(await stored()).toEqual(vehicle);
  await app.button('Submit for approval').click();
  await app.answer('Send the change');
  await app.shows('Vehicle');
  await expect(app.text('Awaiting approval')).toBeVisible();

  const { revision } = await decide(sandbox, vehicle, { status: 'approved', ...RATES });
  await resume(page);
  await app.open('Request a change', 'Request a change');
  await expect(app.field('Plate')).toHaveValue('NEW 1');
  await app.fill({ 'Declared value (USD)': '30000' });
  await page.route('**/changes', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await app.button('Submit for approval').click();
  await app.answer('Send the change');
  await app.shows('Vehicle');
  await expect(app.fact('Declared value')).toHaveText('$30,000.00');
  expect(await stored()).toMatchObject({ status: 'pending', revision: revision + 1 });
});

test('a vehicle’s page leads to its switch, and keeps a trip’s rate apart from a new one', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
  trip,
}) => {
  for (let n = 1; n <= 8; n += 1) await approvedVehicle(sandbox, rider, { model: `Monster ${n}` });
  await succeeded(sandbox.insurer.post(`/insurer/vehicles/${vehicle.id}/rates`, RATES));
  await app.launchAs(rider);
  for (const model of ['Monster 8', 'Monster 8', 'Monster 4', 'Panigale V4']) {
    await app.openTab('Vehicles');
    await app.open(new RegExp(model), 'Vehicle');
    if (model === vehicle.model) {
      await expect(app.fact('Hourly rate')).toHaveText([`$${trip.hourlyRate}`, '$9.00']);
      await expect(app.text('Rate from your next trip')).toBeVisible();
      await expect(app.button('Request a change')).toBeHidden();
    }
    await app.open('Go to its switch', 'Home');
    const sought = page.getByRole('switch', { name: model });
    await expect(sought).toBeInViewport({ ratio: 1 });
    await expect(sought).toBeFocused();
    await page.getByRole('tab', { name: 'Vehicles' }).click();
    await app.open('Back', 'Vehicles');
  }
});
