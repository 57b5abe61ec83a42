import { expect } from '@playwright/test';
import { TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import { succeeded } from '../support/client';
import { end } from '../support/trips';
import { booksFor, test, useAnimations } from './fixtures';
import { chooseRegistrationPhoto, MOTORCYCLE, saveCard, SECOND_CARD } from './forms';
import { stillness } from './walk/sight';

useAnimations();

test('one vehicle after another can be added, each from an empty form', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  for (const frame of ['FRAME1', 'FRAME2']) {
    await app.open('Add vehicle', 'Add vehicle');
    await expect(app.field('Make')).toHaveValue('');
    await app.fill({ ...MOTORCYCLE, 'VIN or frame number': frame });
    await chooseRegistrationPhoto(page);
    await app.open('Submit for approval', 'Vehicles');
  }
  await expect(app.text('Pending')).toHaveCount(2);
});

test('the profile can be edited, and a card added, twice in a row', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.openTab('Account');
  for (const phone of ['+447700900123', '+447700900124']) {
    await app.open('Edit profile', 'Edit profile');
    await app.fill({ Phone: phone });
    await app.open('Save', 'Account');
    await expect(app.text(phone)).toBeVisible();
  }
  await app.open('Add card', 'Add payment method');
  await saveCard(page, SECOND_CARD);
  await app.shows('Account');
  await app.open('Add card', 'Add payment method');
  await expect(page.getByRole('checkbox', { name: /^I agree/ })).not.toBeChecked();
});

test('a rider whose second card is declined too can update it again', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await sandbox.faults({ payments: 'decline' });
  await succeeded(end(rider, trip.id));
  await sandbox.advance(0);
  await sandbox.faults({});
  await app.launchAs(rider);
  for (const number of [TEST_CARDS.declinesCharges, SECOND_CARD]) {
    await app.open('Update card', 'Add payment method');
    await saveCard(page, number);
    await app.shows('Home');
  }
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
});

test('Add card reopens with no number, tick or challenge from the last time', async ({
  page,
  app,
  rider,
}) => {
  const challenge = page.getByLabel('Code from your bank');
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Add card', 'Add payment method');
  await saveCard(page, TEST_CARDS.challenged);
  await expect(challenge).toBeVisible();
  await app.open('Back', 'Account');

  await app.open('Add card', 'Add payment method');
  await expect(page.frameLocator('iframe').getByLabel('Card number')).toHaveValue('');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await expect(challenge).toHaveCount(0);
  await saveCard(page, SECOND_CARD);
  await app.shows('Account');
});

test('what was typed survives a change of tab, and nothing else', async ({ page, app, rider }) => {
  const word = page.getByRole('textbox', { name: /DELETE/ });
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Request data deletion', 'Delete your data');
  await word.fill('DELETE');
  await app.openTab('History');
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(word).toHaveValue('DELETE');
  await app.open('Back', 'Account');
  await app.open('Request data deletion', 'Delete your data');
  await expect(word).toHaveValue('');
});

test('a fresh vehicle form shows none of the last one’s errors', async ({ app, rider }) => {
  await app.launchAs(rider);
  await app.open('Add vehicle', 'Add vehicle');
  await app.button('Submit for approval').click();
  await expect(app.text('Enter the make.')).toBeVisible();
  await app.open('Back', 'Home');
  await app.open('Add vehicle', 'Add vehicle');
  await expect(app.text('Enter the make.')).toHaveCount(0);
});

test('a tab does not reopen on an old receipt', async ({ page, app, rider, trip }) => {
  await succeeded(end(rider, trip.id));
  await app.launchAs(rider);
  await app.openTab('History');
  await app.open(/Panigale/, 'Receipt');
  await app.open('Back to Home', 'Home');
  await app.openTab('History');
  await app.open(/Panigale/, 'Receipt');
  await app.openTab('Account');
  await app.openTab('History');
  await expect(page).toHaveURL(/\/history$/);
});

test('a link to a form that cannot be saved says why', async ({ page, app, rider }) => {
  await succeeded(rider.post('/deletion-requests', {}));
  await app.launchAs(rider);
  for (const [path, title] of [
    ['/vehicles/add-vehicle', 'Add vehicle'],
    ['/account/profile', 'Edit profile'],
  ] as const) {
    await page.goto(path);
    await app.shows(title);
    await expect(page.getByRole('status').filter({ hasText: /delet/i })).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  }
});

test('a tab tapped while a page is sliding away is the only page that shows', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open('Add vehicle', 'Add vehicle');
  await app.open('Back', 'Vehicles');
  await app.button('Add vehicle').click();
  await page.getByRole('button', { name: 'Back' }).evaluate(async (back: HTMLElement) => {
    back.click();
    await new Promise((resolve) => addEventListener('popstate', resolve));
    await new Promise(requestAnimationFrame);
    document.querySelector<HTMLElement>('#tab-button-account')!.click();
  });
  await app.shows('Account');
  await stillness(page);
  await expect(page.locator('ion-content').filter({ visible: true })).toHaveCount(1);
});
