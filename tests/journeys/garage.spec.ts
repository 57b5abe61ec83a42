import { expect } from '@playwright/test';
import { addVehicle } from '../support/trips';
import { decide, test } from './fixtures';
import { chooseRegistrationPhoto, MOTORCYCLE } from './forms';

test('a large garage can be searched, and a new vehicle is in sight', async ({
  page,
  app,
  rider,
}) => {
  await addVehicle(rider, { make: 'Citroën', plate: 'ВС 4821 КА' });
  await Promise.all(Array.from({ length: 11 }, () => addVehicle(rider)));
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await expect(app.button(/Panigale V4/)).toHaveCount(12);
  for (const typed of ['bc4821', 'citroen panigale']) {
    await page.getByRole('searchbox').fill(typed);
    await expect(app.button(/Panigale V4/)).toHaveText([/Citroën/]);
  }
  await page.getByRole('searchbox').fill('ducati');
  await app
    .button(/Panigale V4/)
    .last()
    .scrollIntoViewIfNeeded();

  await app.open('Add vehicle', 'Add vehicle');
  await app.fill({ ...MOTORCYCLE, Make: 'Bimota' });
  await chooseRegistrationPhoto(page);
  await app.open('Submit for approval', 'Vehicles');
  await expect(app.button(/^Bimota/)).toBeInViewport({ ratio: 1 });
});

test('the list and the vehicle’s page show that cover is on', async ({ app, rider, trip }) => {
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open(new RegExp(`${trip.plate}.*Covered`), 'Vehicle');
  await expect(app.text('Covered')).toBeVisible();
});

test('the edit form shows why it was rejected, and enlarges the registration', async ({
  page,
  app,
  sandbox,
  rider,
}) => {
  await decide(sandbox, await addVehicle(rider), { status: 'rejected', reason: 'Blurred.' });
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open(/Panigale V4/, 'Vehicle');
  await app.open('Edit', 'Edit vehicle');
  await expect(app.text('Blurred.')).toBeVisible();

  await app.button(/Enlarge$/).click();
  await app.button('Zoom in').click();
  const photo = page.getByRole('region', { name: 'Registration document' }).getByRole('img');
  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(1000);
  await app.button('Close').click();
  await app.open('Submit for approval', 'Vehicle');
  await expect(app.text('Pending')).toBeVisible();
});
