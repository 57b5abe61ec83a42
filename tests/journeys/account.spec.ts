import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { booksFor, HOUR, sandboxDate, sessionsOf, test } from './fixtures';
import { saveCard, SECOND_CARD } from './forms';
import { hold, relaunch, resume } from './phone';

test('cards are added, chosen and removed, but the last stays while cover runs', async ({
  page,
  app,
  rider,
  trip,
}) => {
  const sent: string[] = [];
  page.on('request', (request) => {
    if (request.frame() === page.mainFrame()) sent.push(request.url() + request.postData());
  });
  const [first, second] = ['0008', '4444'].map((last4) =>
    page.getByRole('group', { name: `ending ${last4}` }),
  );
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Add card', 'Add payment method');
  await saveCard(page, SECOND_CARD);
  await app.shows('Account');
  await expect(first!).toContainText('Default');
  expect(sent.join().replaceAll(' ', '')).not.toContain(SECOND_CARD);

  await second!.getByRole('button', { name: 'Make default' }).click();
  await expect(second!).toContainText('Default');
  await first!.getByRole('button', { name: 'Remove' }).click();
  await app.answer('Remove card');
  await expect(first!).toBeHidden();

  await second!.getByRole('button', { name: 'Remove' }).click();
  await app.answer('Remove card');
  await expect(second!.getByRole('alert')).toContainText('Add another card first');
  expect((await rider.get('/payment-methods')).body.items).toMatchObject([
    { last4: '4444', isDefault: true },
  ]);
  expect(await sessionsOf(rider)).toMatchObject([{ id: trip.id, state: 'active' }]);
});

test('ID and licence numbers are masked until asked for, and again on return', async ({
  page,
  app,
  rider,
}) => {
  const { nationalId, licenceNumber } = await succeeded(rider.get('/profile'));
  await app.launchAs(rider);
  await app.openTab('Account');
  await expect(app.fact('National ID')).toHaveText(/^•+$/);
  expect(await page.content()).not.toMatch(new RegExp(`${nationalId}|${licenceNumber}`));

  await app.button('Show numbers').click();
  await expect(app.fact('National ID')).toHaveText(nationalId);
  await expect(app.fact('Licence number')).toHaveText(licenceNumber);
  await app.openTab('Home');
  await app.openTab('Account');
  await expect(app.fact('Licence number')).toHaveText(/^•+$/);
});

test('a licence is warned of, blocks cover once expired, and can be renewed', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  const profile = await succeeded(rider.get('/profile'));
  const licenceExpiry = await sandboxDate(sandbox, { days: 2 });
  await succeeded(rider.put('/profile', { ...profile, licenceExpiry }));
  const coverSwitch = page.getByRole('switch', { name: vehicle.plate });
  await app.launchAs(rider);
  await expect(app.text(/^Your licence expires on/)).toBeVisible();
  await expect(coverSwitch).toBeEnabled();

  await relaunch(page, () => sandbox.advance(3 * 24 * HOUR));
  await expect(app.text('Update your licence')).toBeVisible();
  await expect(coverSwitch).toBeDisabled();

  await app.open('Edit profile', 'Edit profile');
  await app.fill({ 'Licence expiry': '2099-01-01' });
  await sandbox.faults({ unavailable: true });
  await app.button('Save').click();
  await expect(app.text(/^The service is unavailable/)).toBeVisible();
  await expect(app.field('Licence expiry')).toHaveValue('2099-01-01');
  await sandbox.faults({});
  await app.open('Save', 'Home');
  await expect(coverSwitch).toBeEnabled();
  await expect(app.text(/licence/)).toBeHidden();
});

test('signing out while covered warns first, and leaves cover running', async ({
  app,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await app.signOut();
  await expect(app.question).toContainText('Cover is still on');
  await app.answer('Stay signed in');
  await app.shows('Account');

  await app.button('Sign out').click();
  await app.answer('Sign out anyway');
  await app.shows('Sign in');
  expect(await sessionsOf(rider)).toMatchObject([{ id: trip.id, state: 'active' }]);
});

test('deletion waits for cover to be off, and its status shows on signing in again', async ({
  app,
  sandbox,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Request data deletion', 'Delete your data');
  await app.fill({ 'Type DELETE to confirm': 'delete' });
  await expect(app.text('Switch cover off first.')).toBeVisible();
  await expect(app.button('Delete my data')).toBeDisabled();

  await app.button('Switch cover off').click();
  await app.answer('Switch off');
  await app.open('Delete my data', 'Sign in');
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);

  await app.signIn(rider.email);
  await expect(app.text('Deletion request received')).toBeVisible();
  await expect(app.coverSwitch).toBeDisabled();
  await app.openTab('Account');
  await expect(app.text('Deletion request received')).toBeVisible();
  await expect(app.button('Request data deletion')).toBeHidden();

  await app.open('Sign out', 'Sign in');
  await sandbox.advance(8 * 24 * HOUR);
  await expect
    .poll(async () => (await sandbox.insurer.get('/insurer/deletion-requests')).body.items)
    .toContainEqual(expect.objectContaining({ userId: rider.userId, status: 'done' }));
  await app.signIn(rider.email, 'Profile setup');
});

test('deletion is confirmed even when its own revocation signs the rider out first', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Request data deletion', 'Delete your data');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  const reply = await hold(page, 'Response', '/deletion-requests');
  await app.button('Delete my data').click();
  await reply.reached;
  await resume(page);
  await app.shows('Sign in');

  await reply.release();
  await expect(app.text('Deletion request received')).toBeVisible();
});
