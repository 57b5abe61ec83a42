import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { latestCode } from '../../sandbox/riders';
import { succeeded } from '../support/client';
import { freshEmail } from '../support/controls';
import { end } from '../support/trips';
import { booksFor, HOUR, MINUTE, test, useOwnSandbox } from './fixtures';
import { relaunch, resume } from './phone';

useOwnSandbox('days pass');

/** The server acts on the next such call, and the phone never hears of it. */
const loseReply = (page, path: string) =>
  page.route(
    `**/api/v1${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

async function enterCode(app, sandbox, email: string, button: string) {
  await expect(app.text(email)).toBeVisible();
  await app.field('Code').fill(latestCode(await sandbox.mail(email)));
  await app.button(button).click();
}

test.beforeEach(({ app }) => app.launch());

test('a right code survives a restart, a resend and a lost reply', async ({ page, app, rider }) => {
  const code = await app.requestCode(rider.email);
  await relaunch(page);
  await expect(app.text(rider.email)).toBeVisible();
  await app.button('Send another e-mail').click();
  await expect(app.text('Check your inbox and spam folder')).toBeVisible();

  await loseReply(page, '/auth/verify');
  await app.fill({ Code: code });
  await app.button('Sign in').click();
  await expect(app.text('Connection needed')).toBeVisible();
  await relaunch(page);
  await app.fill({ Code: code });
  await app.open('Sign in', 'Home');

  await app.signOut();
  await expect(app.field('E-mail')).toBeEmpty();
});

test('a lockout says how long to wait, and spares a phone that has signed in before', async ({
  page,
  app,
  sandbox,
  rider,
}) => {
  const { email } = rider;
  async function lockOut() {
    for (let n = 0; n < 5; n += 1) {
      await sandbox.anonymous.post('/auth/verify', { email, code: '0'.repeat(24) });
    }
  }
  await lockOut();
  await sandbox.advance(18 * MINUTE);
  await app.fill({ Code: await app.requestCode(email) });
  await app.button('Sign in').click();
  await expect(app.text('Too many wrong codes. Try again in 42 minutes.')).toBeVisible();
  await sandbox.advance(42 * MINUTE);
  await app.button('Use another address').click();
  await app.signIn(email);
  await app.signOut();
  await lockOut();
  await app.signIn(email);

  // A phone that is signed in and holds no token, as after an update, asks for one at launch.
  const key = 'capacitor-storage_phone-tokens';
  await page.evaluate((name) => localStorage.removeItem(name), key);
  await relaunch(page);
  await page.waitForFunction((name) => localStorage.getItem(name), key);
  await app.signOut();
  await app.signIn(email);
});

test('the address is changed twice: at once, then with a code and a lost reply', async ({
  page,
  app,
  sandbox,
  rider,
}) => {
  const [second, third] = [freshEmail(), freshEmail()];
  await app.signIn(rider.email);
  await app.openTab('Account');
  await app.open('Change e-mail', 'Change e-mail');
  await app.fill({ 'New e-mail': rider.email });
  await app.button('Send code').click();
  await expect(app.field('New e-mail')).toHaveAccessibleDescription(
    'That is your address already.',
  );
  await app.fill({ 'New e-mail': second });
  await app.button('Send code').click();
  await enterCode(app, sandbox, second, 'Change address');
  await app.open('Done', 'Account');
  await expect(app.fact('E-mail')).toHaveText(second);

  await sandbox.advance(11 * MINUTE);
  await app.open('Change e-mail', 'Change e-mail');
  await app.fill({ 'New e-mail': third });
  await app.button('Send code').click();
  await expect(app.text('Confirm that it is you')).toBeVisible();
  await enterCode(app, sandbox, second, 'Continue');
  await loseReply(page, '/account/email/verify');
  await enterCode(app, sandbox, third, 'Change address');
  await expect(app.text('Your address has been changed')).toBeVisible();
  await app.open('Done', 'Account');
  await expect(app.fact('E-mail')).toHaveText(third);
});

test('a refused address is corrected at its field, and a restart remembers the code', async ({
  page,
  app,
  sandbox,
  rider,
}) => {
  const [taken, free] = [(await sandbox.rider()).email, freshEmail()];
  async function ask(email: string) {
    await app.fill({ 'New e-mail': email });
    await app.button('Send code').click();
  }
  await app.signIn(rider.email);
  await sandbox.advance(11 * MINUTE);
  await app.openTab('Account');
  await app.open('Change e-mail', 'Change e-mail');
  await ask(rider.email);
  await expect(app.text('Confirm that it is you')).toBeVisible();
  await enterCode(app, sandbox, rider.email, 'Continue');
  await expect(app.field('New e-mail')).toHaveAccessibleDescription(/your address already/);

  await ask(taken);
  await enterCode(app, sandbox, taken, 'Change address');
  await expect(app.field('New e-mail')).toHaveValue(taken);
  await expect(app.field('New e-mail')).toHaveAccessibleDescription(/an account of its own/);

  await ask(free);
  await expect(app.field('Code')).toBeVisible();
  await relaunch(page);
  await app.openTab('Account');
  await app.open('Change e-mail', 'Change e-mail');
  await enterCode(app, sandbox, free, 'Change address');
  await expect(app.text('Your address has been changed')).toBeVisible();
});

test('data is downloaded after a code, and again without one', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  async function downloaded(tap: () => Promise<unknown>) {
    const [download] = await Promise.all([page.waitForEvent('download'), tap()]);
    await expect(app.text('Your file is ready')).toBeVisible();
    return JSON.parse(readFileSync(await download.path(), 'utf8'));
  }
  await app.signIn(rider.email);
  await sandbox.advance(11 * MINUTE);
  await app.openTab('Account');
  await app.open('Download my data', 'Your data');
  await app.button('Download').click();
  expect(await downloaded(() => enterCode(app, sandbox, rider.email, 'Continue'))).toMatchObject({
    account: { email: rider.email },
    vehicles: [{ plate: vehicle.plate }],
    photos: [{ jpegBase64: expect.stringMatching(/^\/9j\//) }],
  });

  await app.field('Include my photos').uncheck();
  const { photos } = await downloaded(() => app.button('Download').click());
  expect(photos).toEqual([{ id: expect.any(String), url: vehicle.registrationPhotoUrl }]);
});

test('signing out everywhere reaches another phone, and leaves off on offer', async ({
  app,
  sandbox,
  rider,
  trip,
}) => {
  await app.signIn(rider.email);
  await app.openTab('Account');
  await app.button('Sign out everywhere').click();
  await expect(app.question).toContainText('Cover is still on');
  await expect(app.question).toContainText('A lost phone can still switch cover off');
  await app.answer('Sign out everywhere');
  await expect(app.text('You are signed out on every device')).toBeVisible();
  expect((await rider.get('/home')).status).toBe(401);
  await app.button('Switch cover off').click();
  await app.answer('Switch off');
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
});

test('deletion names a debt, outlives a lost reply, is withdrawn, and then says that it is done', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  async function askForDeletion() {
    await app.open('Request data deletion', 'Delete your data');
    await expect(app.text('You owe $5.00')).toBeVisible();
    await expect(app.field('Type DELETE to confirm')).toBeEmpty();
    await app.fill({ 'Type DELETE to confirm': 'delete' });
    await app.open('Delete my data', 'Sign in');
    await expect(app.text('Deletion request received')).toBeVisible();
  }
  await sandbox.faults({ payments: 'decline' });
  await succeeded(end(rider, trip.id));
  await sandbox.advance(0);
  await sandbox.faults({});
  await app.signIn(rider.email);
  await app.openTab('Account');
  await loseReply(page, '/deletion-requests');
  await askForDeletion();

  await app.signIn(rider.email);
  await app.openTab('Account');
  await loseReply(page, '/deletion-requests/withdrawal');
  await app.button('Withdraw request').click();
  await expect(app.text('Deletion request received')).toBeHidden();
  await askForDeletion();

  await succeeded((await sandbox.rider(rider.email)).post('/deletion-requests/withdrawal', {}));
  await resume(page);
  await expect(app.text('Deletion request received')).toBeHidden();
  await app.signIn(rider.email);
  await app.openTab('Account');
  await askForDeletion();

  await sandbox.advance(7 * 24 * HOUR);
  await resume(page);
  await expect(app.text('Deletion request done')).toBeVisible();
  await app.requestCode(freshEmail());
  await app.button('Use another address').click();
  await expect(app.field('E-mail')).toBeVisible();
  await expect(app.text(/^Deletion request/)).toBeHidden();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('Help is whole on its first opening, with no signal and no cover', async ({
    page,
    app,
    sandbox,
    rider,
    signal,
  }) => {
    const { insurer } = await succeeded(rider.get('/home'));
    const terms = await succeeded(sandbox.anonymous.get(`/terms/${insurer.termsVersion}`));
    const link = (name: string | RegExp) => page.getByRole('link', { name });
    await expect(link('Privacy notice')).toHaveAttribute('href', insurer.privacyNoticeUrl);
    await app.signIn(rider.email);
    await page.waitForFunction(() => localStorage.getItem('capacitor-storage_terms'));
    await signal.lose();
    await relaunch(page);

    await app.openTab('Account');
    await expect(link('Privacy notice')).toHaveAttribute('href', insurer.privacyNoticeUrl);
    await app.open('Help', 'Help');
    await expect(link(/Call claims/)).toHaveAttribute('href', /^tel:\+\d+$/);
    await expect(link(/Call support/)).toHaveAttribute('href', /^tel:\+\d+$/);
    await expect(link(/Write to support/)).toHaveAttribute(
      'href',
      `mailto:${insurer.supportEmail}`,
    );
    await expect(page.getByRole('heading', { name: 'After an accident' })).toBeVisible();
    await app.text('Read the full terms').click();
    await expect(app.text(terms.text)).toBeVisible();
    await expect(app.fact('App version')).toHaveText(/^\d+\.\d+\.\d+/);
    await signal.regain();
  });
});
