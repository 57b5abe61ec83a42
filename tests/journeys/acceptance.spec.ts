import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { freshEmail } from '../support/controls';
import { activate, addVehicle } from '../support/trips';
import { booksFor, HOUR, MINUTE, sandboxDate, sessionsOf, test, useAnimations } from './fixtures';
import { chooseRegistrationPhoto, MOTORCYCLE, PROFILE, saveCard, SECOND_CARD } from './forms';
import { hold } from './phone';

useAnimations();
test.use({ camera: 'browser' });

test.beforeEach(({ app }) => app.launch());

test('Acceptance check 1: first-run flow', async ({ page, app, sandbox }) => {
  const email = freshEmail();
  await app.signIn(email, 'Profile setup');
  await app.fill(PROFILE);
  await app.open('Save and continue', 'Add payment method');
  await saveCard(page);
  await app.shows('Vehicles');
  await expect(app.text('No vehicles yet')).toBeVisible();
  await expect(app.button('Add vehicle')).toBeVisible();

  const rider = await sandbox.rider(email);
  expect((await rider.get('/profile')).body).toMatchObject({
    fullName: 'Test Rider',
    birthDate: '1980-03-04',
    completed: true,
  });
  expect((await rider.get('/payment-methods')).body.items).toMatchObject([
    { last4: '0008', isDefault: true, status: 'valid' },
  ]);
});

test('Acceptance check 2: underage profile', async ({ app, sandbox }) => {
  const email = freshEmail();
  await app.signIn(email, 'Profile setup');
  await app.fill({ ...PROFILE, 'Date of birth': await sandboxDate(sandbox, { years: -17 }) });
  await app.button('Save and continue').click();
  await expect(app.field('Date of birth')).toHaveAccessibleDescription('You must be 18 or older.');
  await app.shows('Profile setup');
  expect((await (await sandbox.rider(email)).get('/profile')).status).toBe(404);
});

test('Acceptance check 3: classic car too new', async ({ page, app, sandbox, rider }) => {
  await app.signIn(rider.email);
  await app.open('Add vehicle', 'Add vehicle');
  await page.getByRole('radio', { name: 'Classic car' }).check();
  await app.fill({ ...MOTORCYCLE, Year: (await sandboxDate(sandbox, { years: -10 })).slice(0, 4) });
  await chooseRegistrationPhoto(page);
  await app.button('Submit for approval').click();
  await expect(app.field('Year')).toHaveAccessibleDescription(/must be at least 30 years old/);
  expect((await rider.get('/vehicles')).body.items).toEqual([]);
});

test('Acceptance check 4: pending vehicle', async ({ app, rider }) => {
  await addVehicle(rider);
  await app.signIn(rider.email);
  await expect(app.coverSwitch).toBeDisabled();
  await expect(app.coverSwitch).not.toBeChecked();
  await expect(app.coverSwitch).toHaveAccessibleDescription('Awaiting approval');
  await expect(app.text('Awaiting approval')).toBeVisible();
});

test('Acceptance check 5: successful activation', async ({ page, app, rider, vehicle }) => {
  await app.signIn(rider.email);
  await app.prepareActivation();
  const upload = await hold(page, 'Request', '/sessions');
  await app.button('Confirm').click();
  await expect(page.getByRole('progressbar', { name: 'Photo upload' })).toBeVisible();
  await app.open('Hide', 'Home');
  await expect(app.text('Activating')).toBeVisible();
  await expect(app.coverSwitch).not.toBeChecked();

  await upload.release();
  await expect(app.text('Covered')).toBeVisible();
  await expect(app.coverSwitch).toBeChecked();
  await expect(app.fact('Cost so far')).toHaveText('$5.00');
  await expect(app.timer).toHaveText(/^00:0\d:\d\d$/);
  await expect(app.timer).not.toHaveText(await app.timer.innerText());

  await app.openTab('History');
  await expect(app.button(/^Ducati Panigale V4 .* Active$/)).toBeVisible();
  const sessions = await sessionsOf(rider);
  expect(sessions).toMatchObject([{ state: 'active', vehicleId: vehicle.id }]);
  for (const url of [sessions[0]!.photoFrontUrl, sessions[0]!.photoRearUrl]) {
    expect((await rider.get(url!)).headers.get('content-type')).toBe('image/jpeg');
  }
});

test('Acceptance check 6: one photo only', async ({ app, rider, vehicle }) => {
  await app.signIn(rider.email);
  await app.coverSwitch.click();
  await app.button('Take front photo').click();
  await expect(app.photo('Front')).toBeVisible();
  await app.terms.check();
  await app.button('Confirm').tap({ force: true });
  await expect(app.button('Confirm')).toBeDisabled();
  expect((await rider.get(`/sessions?vehicleId=${vehicle.id}`)).body.items).toEqual([]);

  await app.button('Take rear photo').click();
  await expect(app.button('Confirm')).toBeEnabled();
  await app.button('Retake front photo').click();
  await expect(app.button('Confirm')).toBeDisabled();
});

test('Acceptance check 7: short session', async ({ app, sandbox, rider, trip }) => {
  await sandbox.advance(20 * MINUTE);
  await app.signIn(rider.email);
  await expect(app.timer).toHaveText(/^00:2\d:/);
  await app.switchOff();
  await app.shows('Receipt');
  await expect(app.fact('Billed hours')).toHaveText('1');
  await expect(app.fact('Amount')).toHaveText('$5.00');
  await expect(app.fact('Ended')).toHaveText(/\d:\d\d/);
  await expect(app.text('Paid')).toBeVisible();
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);

  await app.open('Back to Home', 'Home');
  await expect(app.text('Not insured')).toBeVisible();
});

test('Acceptance check 8: daily cap', async ({ app, sandbox, rider, trip }) => {
  // The clock keeps ticking, and a second past 30 hours would begin the thirty-first.
  await sandbox.advance(30 * HOUR - 10 * MINUTE);
  await app.signIn(rider.email);
  await app.switchOff();
  await app.shows('Receipt');
  await expect(app.fact('30 hours × $5.00')).toHaveText('$150.00');
  await expect(app.fact('2 days × $60.00 cap')).toHaveText('$120.00');
  await expect(app.fact('Amount')).toHaveText('$120.00');
  await booksFor(sandbox, trip).toEqual(['charge 120.00 USD']);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('Acceptance check 9: offline activation', async ({ app, signal, rider, vehicle }) => {
    await app.signIn(rider.email);
    await signal.lose();
    await app.coverSwitch.click();
    await expect(app.text('Connection needed')).toBeVisible();
    await expect(app.coverSwitch).not.toBeChecked();
    await expect(app.sheet).toBeHidden();
    await signal.regain();
    expect((await rider.get(`/sessions?vehicleId=${vehicle.id}`)).body.items).toEqual([]);
  });
});

test('Acceptance check 10: declined charge', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
  trip,
}) => {
  await app.signIn(rider.email);
  await sandbox.faults({ payments: 'decline' });
  await app.switchOff();
  await app.shows('Receipt');
  await expect(app.text('Declined')).toBeVisible();
  await app.open('Back to Home', 'Home');
  await expect(app.coverSwitch).toBeDisabled();
  await expect(app.text('$5.00 is unpaid')).toBeVisible();
  expect((await activate(rider, vehicle)).body.code).toBe('payment_declined');
  await booksFor(sandbox, trip).toEqual([]);

  await sandbox.faults({});
  await app.open('Update card', 'Add payment method');
  await saveCard(page, SECOND_CARD);
  await app.shows('Home');
  await expect(app.coverSwitch).toBeEnabled();
  await expect(app.text('$5.00 is unpaid')).toBeHidden();
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
  await app.coverSwitch.click();
  await expect(app.button('Take front photo')).toBeVisible();
});

test('Acceptance check 11: camera denied', async ({ page, context, app, rider, vehicle }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.signIn(rider.email);
  await page.getByRole('switch', { name: vehicle.plate }).click();
  await expect(app.text('Camera access is turned off')).toBeVisible();
  await expect(app.button('Take front photo')).toBeHidden();
  await expect(page.locator('input[type=file]')).toHaveCount(0);
  await app.button('Open settings').click();
  await expect(app.text(/set Camera to Allow/)).toBeVisible();

  await context.grantPermissions(['camera']);
  await app.button('Try the camera again').click();
  await expect(app.button('Take front photo')).toBeEnabled();
});

test('Acceptance check 12: data deletion', async ({ page, app, sandbox, rider }) => {
  await app.signIn(rider.email);
  await app.openTab('Account');
  await app.open('Request data deletion', 'Delete your data');
  await app.fill({ 'Type DELETE to confirm': 'DELET' });
  await expect(app.button('Delete my data')).toBeDisabled();
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.open('Delete my data', 'Sign in');
  await expect(app.text('Deletion request received')).toBeVisible();

  expect((await rider.get('/profile')).status).toBe(401);
  const { items } = await succeeded((await sandbox.rider(rider.email)).get('/deletion-requests'));
  expect(items).toMatchObject([{ status: 'received', userId: rider.userId }]);
  await page.reload();
  await app.shows('Sign in');
});
