import { expect } from '@playwright/test';
import { TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import { succeeded } from '../support/client';
import { activate, approvedVehicle, end } from '../support/trips';
import { test, useAnimations } from './fixtures';
import { E_TYPE, saveCard } from './forms';

useAnimations();

test('a tap on the tab in view asks before it throws typed text away', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.open('Add vehicle', 'Add vehicle');
  await app.fill({ Make: 'Bimota' });
  await page.getByRole('tab', { name: 'Home' }).click();
  await app.answer('Keep editing');
  await expect(app.field('Make')).toHaveValue('Bimota');
  await page.getByRole('tab', { name: 'Home' }).click();
  await app.answer('Discard');
  await app.shows('Home');
});

test('“Back to Home” on another tab asks before it throws a draft on Home’s tab away', async ({
  page,
  app,
  rider,
  trip,
}) => {
  await succeeded(end(rider, trip.id));
  await app.launchAs(rider);
  await page.goto('/home/add-vehicle');
  await app.shows('Add vehicle');
  await app.fill({ Make: 'Bimota' });
  for (const answer of ['Keep editing', 'Discard']) {
    await expect(app.field('Make')).toHaveValue('Bimota');
    await app.openTab('History');
    await app.open(/^Ducati/, 'Receipt');
    await app.button('Back to Home').click();
    await app.answer(answer);
  }
  await app.shows('Home');
});

test('the browser’s Back asks before it throws typed text away', async ({ page, app, rider }) => {
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open('Add vehicle', 'Add vehicle');
  await app.fill({ Make: 'Bimota' });
  await page.goBack();
  await app.answer('Keep editing');
  await expect(app.field('Make')).toHaveValue('Bimota');
  await expect(page).toHaveURL('/vehicles/add-vehicle');

  await page.goBack();
  await app.answer('Discard');
  await app.shows('Vehicles');
  await app.open('Add vehicle', 'Add vehicle');
  await page.goBack();
  await app.shows('Vehicles');
  await page.goBack();
  await app.shows('Home');
});

test('Back stays on its tab, on a screen that the browser’s Back has led to', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await succeeded(end(rider, trip.id));
  await succeeded(activate(rider, await approvedVehicle(sandbox, rider, E_TYPE)));
  await app.launchAs(rider);
  await app.open('Proof of cover', 'Proof of cover');
  await app.open('Certificate of cover', 'Certificate');
  await app.openTab('History');
  await app.open(/^Ducati/, 'Receipt');
  await app.open('Back to Home', 'Home');
  await page.goBack();
  await app.shows('Receipt');
  await app.open('Back', 'History');
  await expect(page).toHaveURL('/history');
});

test('a jump back through the browser’s history asks too, and the form still saves', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Edit profile', 'Edit profile');
  await app.fill({ Phone: '+447700900123' });
  await page.evaluate(() => history.go(-2));
  await app.answer('Keep editing');
  await app.open('Save', 'Account');
  await expect(page).toHaveURL('/account');
  await expect(app.text('+447700900123')).toBeVisible();
});

test('a typed card is not thrown away without a question, also once it has been declined', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Add card', 'Add payment method');
  await expect(app.button('Save card')).toBeEnabled();
  const number = page.frameLocator('iframe').getByLabel('Card number');
  await number.fill('4646');
  await number.blur();
  await expect(app.text('Check the card number.')).toBeVisible();
  await app.button('Back').click();
  await app.answer('Keep editing');
  await expect(number).toHaveValue('4646');

  await saveCard(page, TEST_CARDS.refusedAtOnce);
  await expect(app.text(/^Your bank declined this card/)).toBeVisible();
  await page.goBack();
  await app.answer('Discard');
  await app.shows('Account');
});

test('a typed e-mail address is not thrown away without a question', async ({ app, rider }) => {
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Change e-mail', 'Change e-mail');
  await app.fill({ 'New e-mail': 'half@exam' });
  await app.button('Back').click();
  await app.answer('Keep editing');
  await app.fill({ 'New e-mail': '' });
  await app.open('Back', 'Account');
});
