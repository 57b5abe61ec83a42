import { expect, type Page } from '@playwright/test';
import { succeeded } from '../support/client';
import type { Rider } from '../support/controls';
import { jpeg } from '../support/photos';
import { addVehicle } from '../support/trips';
import { decide, test } from './fixtures';
import { chooseRegistrationPhoto, MOTORCYCLE } from './forms';
import { hold, loseReplies, resume } from './phone';
import type { WebApp } from './web-app';

const SUBMIT = 'Submit for approval';
const vehiclesOf = async (rider: Rider) => (await succeeded(rider.get('/vehicles'))).items;

async function fillNewVehicle(page: Page, app: WebApp, rider: Rider) {
  await app.launchAs(rider);
  await app.open('Add vehicle', 'Add vehicle');
  await app.fill(MOTORCYCLE);
  await chooseRegistrationPhoto(page);
}

async function openVehicle(app: WebApp, rider: Rider) {
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open(/Panigale V4/, 'Vehicle');
}

async function openProfile(app: WebApp, rider: Rider) {
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Edit profile', 'Edit profile');
  await expect(app.field('Full name')).not.toHaveValue('');
}

test.describe('a form writes only what was changed', () => {
  test('a new phone number leaves a licence renewed on another phone', async ({ app, rider }) => {
    await openProfile(app, rider);
    const profile = await succeeded(rider.get('/profile'));
    await succeeded(rider.put('/profile', { ...profile, licenceExpiry: '2098-02-03' }));
    await app.fill({ Phone: '+447700900123' });
    await app.open('Save', 'Account');
    expect(await succeeded(rider.get('/profile'))).toMatchObject({
      phone: '+447700900123',
      licenceExpiry: '2098-02-03',
    });
  });

  test('a new model leaves a plate changed on another phone, which the form follows', async ({
    page,
    app,
    rider,
  }) => {
    const { id } = await addVehicle(rider);
    await openVehicle(app, rider);
    await app.open('Edit', 'Edit vehicle');
    await app.fill({ Model: 'Monster' });
    await succeeded(rider.patch(`/vehicles/${id}`, { plate: 'NEW 1' }));
    await resume(page);
    await expect(app.field('Plate')).toHaveValue('NEW 1');
    await succeeded(rider.patch(`/vehicles/${id}`, { plate: 'NEW 2' }));
    await app.open(SUBMIT, 'Vehicle');
    expect(await vehiclesOf(rider)).toMatchObject([{ model: 'Monster', plate: 'NEW 2' }]);
  });

  test('it says when the insurer has decided under it', async ({ page, app, sandbox, rider }) => {
    const vehicle = await addVehicle(rider);
    await openVehicle(app, rider);
    await app.open('Edit', 'Edit vehicle');
    await app.fill({ Model: 'Monster' });
    await decide(sandbox, vehicle, { status: 'rejected', reason: 'The photo is blurred.' });
    await resume(page);
    await expect(app.text('Rejected while this form was open')).toBeVisible();
    await expect(app.field('Model')).toHaveValue('Monster');

    const { revision } = (await vehiclesOf(rider))[0];
    const rates = { hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' };
    await decide(sandbox, vehicle, { status: 'approved', ...rates, revision });
    await resume(page);
    await expect(app.text('The insurer has approved this vehicle')).toBeVisible();
  });

  test('a new name is saved only after a warning, which a change of case does not get', async ({
    app,
    rider,
    vehicle,
  }) => {
    await openProfile(app, rider);
    const warning = app.text('This needs a new review');
    await app.fill({ 'Full name': 'Another Name' });
    await expect(warning).toBeVisible();
    const { fullName } = await succeeded(rider.get('/profile'));
    await app.fill({ 'Full name': fullName.toUpperCase() });
    await expect(warning).toBeHidden();

    await app.fill({ 'Full name': 'Another Name' });
    await app.button('Save').click();
    await app.answer('Save anyway');
    await app.shows('Account');
    expect(await vehiclesOf(rider)).toMatchObject([{ id: vehicle.id, status: 'pending' }]);
  });
});

test.describe('a lost reply ends in the true outcome', () => {
  test('adding, editing and deleting a vehicle', async ({ page, app, rider }) => {
    await fillNewVehicle(page, app, rider);
    await loseReplies(page, '/vehicles*');
    await app.open(SUBMIT, 'Home');
    await app.openTab('Vehicles');
    await app.open(/Panigale V4/, 'Vehicle');
    await app.open('Edit', 'Edit vehicle');
    await app.fill({ Model: 'Monster' });
    await app.open(SUBMIT, 'Vehicle');
    expect(await vehiclesOf(rider)).toMatchObject([{ model: 'Monster' }]);
    await app.button('Delete vehicle').click();
    await app.answer('Delete');
    await app.shows('Vehicles');
    expect(await vehiclesOf(rider)).toEqual([]);
  });

  test('submitting again with a correction makes one vehicle', async ({ page, app, rider }) => {
    await fillNewVehicle(page, app, rider);
    const stop = await loseReplies(page, '/*');
    await app.button(SUBMIT).click();
    await expect(app.text(/^It may already have been saved/)).toBeVisible();
    await app.button('Back').click();
    await expect(app.question).toContainText('may have been saved');
    await app.answer('Keep editing');

    await app.fill({ Model: 'Monster' });
    await expect(app.text('Connection needed')).toBeHidden();
    await stop();
    await app.open(SUBMIT, 'Home');
    expect(await vehiclesOf(rider)).toMatchObject([{ model: 'Monster' }]);
  });

  test('the profile’s form closes by itself once the connection is back', async ({
    page,
    app,
    rider,
  }) => {
    await openProfile(app, rider);
    await app.fill({ Phone: '+447700900123' });
    const stop = await loseReplies(page, '/*');
    await app.button('Save').click();
    await expect(app.text('Connection needed')).toBeVisible();
    await stop();
    await resume(page);
    await app.shows('Account');
    await expect(app.text('+447700900123')).toBeVisible();
  });

  test('Back during a slow submit says that it goes on', async ({ page, app, rider }) => {
    await fillNewVehicle(page, app, rider);
    const held = await hold(page, 'Response', '/vehicles');
    await app.button(SUBMIT).click();
    await held.reached;
    await app.button('Back').click();
    await expect(app.question).toContainText('It goes on');
    await app.answer('Leave');
    await app.shows('Home');
    await app.openTab('Vehicles');
    await app.open('Add vehicle', 'Add vehicle');
    await app.keepToasts();
    await held.release();
    await expect(app.text('Submitted for approval')).toBeVisible();
    await app.shows('Add vehicle');
  });
});

test('Submit waits for a replacement photo that is still being prepared', async ({
  page,
  app,
  rider,
}) => {
  const before = await addVehicle(rider);
  await openVehicle(app, rider);
  await app.open('Edit', 'Edit vehicle');
  await app.fill({ Model: 'Monster' });
  await page.evaluate(`{
    const encode = HTMLCanvasElement.prototype.toBlob;
    const allowed = new Promise((resolve) => (window.allowEncoding = resolve));
    HTMLCanvasElement.prototype.toBlob = function (...given) {
      allowed.then(() => encode.apply(this, given));
    };
  }`);
  const file = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await jpeg() };
  await page.getByLabel('Replace registration photo').setInputFiles(file);
  await app.button(SUBMIT).click();
  await page.evaluate('allowEncoding()');
  await app.shows('Vehicle');
  expect((await vehiclesOf(rider))[0].registrationPhotoUrl).not.toBe(before.registrationPhotoUrl);
});

test('an error goes with its cause, even when another field answers it', async ({
  page,
  app,
  rider,
}) => {
  await addVehicle(rider, { vin: MOTORCYCLE['VIN or frame number'] });
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open('Add vehicle', 'Add vehicle');
  await app.fill(MOTORCYCLE);
  await chooseRegistrationPhoto(page);
  await app.button(SUBMIT).click();
  await expect(app.text(/^You already have/)).toBeVisible();
  await app.fill({ Make: 'Bimota' });
  await expect(app.text(/^You already have/)).toBeHidden();
});

test('“Connection needed” goes when the connection is back', async ({ page, app, rider }) => {
  await addVehicle(rider);
  await openVehicle(app, rider);
  await page.route('**/api/v1/**', (route) => route.abort());
  await app.button('Delete vehicle').click();
  await app.answer('Delete');
  const failure = page.getByRole('alert').filter({ hasText: 'Deleting it could not be confirmed' });
  await expect(failure).toContainText('Connection needed');
  await page.unroute('**/api/v1/**');
  await expect(failure).toContainText('No answer came. Try again.');
});
