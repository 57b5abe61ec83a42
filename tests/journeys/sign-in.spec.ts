import { expect } from '@playwright/test';
import { problemFor } from '../../src/lib/contract/problems';
import { HOUR_MS } from '../../src/lib/domain/time';
import { freshEmail } from '../support/controls';
import { booksFor, test } from './fixtures';
import { PROFILE, saveCard } from './forms';
import { relaunch } from './phone';

const FIREBASE = /\/(identitytoolkit|securetoken)\.googleapis\.com\//;
const REFUSAL = { status: 401, json: problemFor('unauthorized') };

test.beforeEach(({ app }) => app.launch());

test('a wrong code is answered at its field, and a pasted one may hold spaces', async ({
  app,
  rider,
}) => {
  await app.fill({ 'E-mail': 'rider.example.com' });
  await app.button('Send code').click();
  await expect(app.field('E-mail')).toHaveAttribute('aria-invalid', 'true');

  const code = await app.requestCode(` ${rider.email.toUpperCase()} `);
  await app.fill({ Code: code === '000000' ? '000001' : '000000' });
  await app.button('Sign in').click();
  await expect(app.field('Code')).toHaveAccessibleDescription('That code is wrong or has expired.');

  await app.fill({ Code: ` ${code.slice(0, 3)} ${code.slice(3)} ` });
  await app.open('Sign in', 'Home');
  await app.openTab('Account');
  await expect(app.fact('E-mail')).toHaveText(rider.email);
});

test('a code is not wasted while Firebase is unreachable', async ({ page, app, rider }) => {
  await page.route(FIREBASE, (route) => route.abort());
  await app.fill({ Code: await app.requestCode(rider.email) });
  await app.button('Sign in').click();
  await expect(app.text('Connection needed')).toBeVisible();
  await page.unroute(FIREBASE);
  await app.open('Sign in', 'Home');
});

test('interrupted onboarding resumes at the first unfinished step', async ({ page, app }) => {
  await app.signIn(freshEmail(), 'Profile setup');
  await relaunch(page);
  await app.shows('Profile setup');
  await app.fill(PROFILE);
  await app.open('Save and continue', 'Add payment method');
  await relaunch(page);
  await app.shows('Add payment method');
  await saveCard(page);
  await app.shows('Vehicles');
  await relaunch(page);
  await app.shows('Home');
  await expect(app.text('Add your first vehicle')).toBeVisible();
});

test('a Firebase outage signs nobody out, and stops nobody switching off', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await app.signIn(rider.email);
  await expect(app.coverSwitch).toBeChecked();
  const refused = page.waitForResponse(FIREBASE);
  await relaunch(page, async () => {
    await page.route(FIREBASE, (route) =>
      route.fulfill({ status: 503, json: { error: { code: 503, message: 'UNAVAILABLE' } } }),
    );
    await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  });
  expect((await refused).status()).toBe(503);
  await expect(app.text(/^No connection\./)).toBeVisible();
  await app.switchOff();
  await app.shows('Receipt');
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);

  await relaunch(page, () => page.unroute(FIREBASE));
  await app.openTab('History');
  await expect(app.button(/\$5\.00.*Paid/)).toBeVisible();
});

test('a 401 forces one refresh, a second signs out, and off is still on offer', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await app.signIn(rider.email);
  await expect(app.coverSwitch).toBeChecked();
  const calls: string[] = [];
  page.on('request', (request) => {
    const name = /\/v1\/(home|token)\b/.exec(request.url())?.[1];
    if (name) calls.push(name);
  });
  const launchRefused = (times?: number) =>
    relaunch(page, async () => {
      calls.length = 0;
      await page.route('**/api/v1/home', (route) => route.fulfill(REFUSAL), { times });
    });

  await launchRefused(1);
  await expect.poll(() => calls.slice(0, 3)).toEqual(['home', 'token', 'home']);
  await expect(app.text(/^Last confirmed/)).toBeHidden();
  await expect(app.coverSwitch).toBeChecked();

  await launchRefused();
  await expect(app.text('You have been signed out')).toBeVisible();
  expect(calls).toEqual(['home', 'token', 'home']);

  await relaunch(page);
  await app.shows('Sign in');
  await app.button('Switch cover off').click();
  await app.answer('Switch off');
  await expect(app.text('That trip is switched off')).toBeVisible();
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
});
