import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { addVehicle, end } from '../support/trips';
import { decide, test } from './fixtures';
import { chooseRegistrationPhoto, MOTORCYCLE } from './forms';
import { resume } from './phone';

const VALUE = 'Declared value (USD)';

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('a declared value is read as it is written there, and asked about if unclear', async ({
    page,
    app,
    rider,
  }) => {
    await app.launchAs(rider);
    await app.open('Add vehicle', 'Add vehicle');
    await app.fill({ ...MOTORCYCLE, [VALUE]: '18.500' });
    await expect(app.field(VALUE)).toHaveAccessibleDescription(/^Read as 18\.500,00\s\$$/);
    await app.fill({ [VALUE]: '18.500,75' });
    await expect(app.field(VALUE)).toHaveAccessibleDescription(/^Read as 18\.500,75\s\$$/);

    await app.fill({ [VALUE]: '24,500' });
    await chooseRegistrationPhoto(page);
    await app.button('Submit for approval').click();
    await expect(app.field(VALUE)).toHaveAccessibleDescription(/^Do you mean 24\.500,00\s\$\?/);
    expect((await rider.get('/vehicles')).body.items).toEqual([]);

    await app.button(/^I mean 24\.500,00/).click();
    await app.open('Submit for approval', 'Home');
    expect((await rider.get('/vehicles')).body.items).toMatchObject([
      { declaredValue: '24500.00', status: 'pending' },
    ]);
  });
});

test('what was typed outlives a refusal, a failed save and Back', async ({
  page,
  app,
  sandbox,
  rider,
}) => {
  await app.launchAs(rider);
  await app.open('Add vehicle', 'Add vehicle');
  await app.fill({ ...MOTORCYCLE, 'Engine size (cc)': '599', [VALUE]: '15000' });
  await chooseRegistrationPhoto(page);
  await app.button('Submit for approval').click();
  await expect(app.field('Engine size (cc)')).toHaveAccessibleDescription(
    /at least 600 cc or a declared value above \$15,000\.00/,
  );

  await app.fill(MOTORCYCLE);
  await sandbox.faults({ unavailable: true });
  await app.button('Submit for approval').click();
  await expect(app.text(/^The service is unavailable/)).toBeVisible();
  await app.button('Back').click();
  await app.answer('Keep editing');
  for (const [label, value] of Object.entries(MOTORCYCLE)) {
    await expect(app.field(label)).toHaveValue(value);
  }

  await sandbox.faults({});
  await app.open('Submit for approval', 'Home');
  await expect(app.text('Awaiting approval')).toBeVisible();
  expect((await rider.get('/vehicles')).body.items).toMatchObject([{ plate: 'DU22 CAT' }]);
});

test('a rejected vehicle is edited back to pending, and an approved one cannot be', async ({
  page,
  app,
  sandbox,
  rider,
}) => {
  const vehicle = await addVehicle(rider);
  await decide(sandbox, vehicle, { status: 'rejected', reason: 'The plate does not match.' });
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open(/Panigale V4.*Rejected/, 'Vehicle');
  await expect(app.text('The plate does not match.')).toBeVisible();

  await app.open('Edit', 'Edit vehicle');
  await expect(app.field('Plate')).toHaveValue(vehicle.plate);
  await app.fill({ Plate: '品川 300 さ 12-34' });
  await app.open('Submit for approval', 'Vehicle');
  await expect(app.text('品川 300 さ 12-34')).toBeVisible();
  await expect(app.text('Pending')).toBeVisible();
  expect((await rider.get(`/vehicles/${vehicle.id}`)).body).toMatchObject({
    status: 'pending',
    plate: '品川 300 さ 12-34',
    declaredValue: '24000.00',
    registrationPhotoUrl: vehicle.registrationPhotoUrl,
  });

  const rates = { hourlyRate: '6.00', dailyCap: '70.00', currency: 'USD' };
  await decide(sandbox, vehicle, { status: 'approved', ...rates });
  await resume(page);
  await expect(app.fact('Hourly rate')).toHaveText('$6.00');
  await expect(app.fact('Daily cap')).toHaveText('$70.00');
  await expect(app.button('Edit')).toBeHidden();
});

test('a vehicle can be deleted once its cover is off, and its trips remain', async ({
  page,
  app,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open(/Panigale V4/, 'Vehicle');
  await expect(app.button('Delete vehicle')).toBeDisabled();

  await succeeded(end(rider, trip.id));
  await resume(page);
  await app.button('Delete vehicle').click();
  await app.answer('Delete');
  await app.shows('Vehicles');
  await expect(app.text('No vehicles yet')).toBeVisible();
  expect((await rider.get('/vehicles')).body.items).toEqual([]);
  await app.openTab('History');
  await app.open(/^Ducati Panigale V4 \$5\.00/, 'Receipt');
  await expect(app.text(trip.plate)).toBeVisible();
});
