import { expect, type Page } from '@playwright/test';
import { freshEmail } from '../support/controls';
import { test } from './fixtures';
import { relaunch } from './phone';

const link = (page: Page, name: RegExp) => page.getByRole('link', { name });
const heading = (page: Page, name: string) => page.getByRole('heading', { name });

test.beforeEach(({ app }) => app.launch());

test('Help has a public address, which says how to have one’s data deleted', async ({
  page,
  app,
}) => {
  await page.goto('/help');
  await app.shows('Help');
  await expect(heading(page, 'Deleting your data')).toBeVisible();
  await expect(app.text(/^After 7 days, your profile/)).toBeVisible();
  await app.open('Back', 'Sign in');
  await expect(page).toHaveURL('/');

  await app.fill({ 'E-mail': 'half@exam' });
  await app.open('Help', 'Help');
  await page.goBack();
  await expect(app.field('E-mail')).toHaveValue('half@exam');
});

test('Help opens the open-source licences', async ({ page, app }) => {
  await app.open('Help', 'Help');
  const opened = page.context().waitForEvent('page');
  await link(page, /Open-source licences/).click();
  await expect((await opened).locator('body')).toContainText('GNU Lesser General Public License');
});

test('onboarding names who is signed in, and offers Help and another address', async ({ app }) => {
  const email = freshEmail();
  await app.signIn(email, 'Profile setup');
  await expect(app.text(`Signed in as ${email}`)).toBeVisible();
  await app.fill({ 'Full name': 'Test Rider' });
  for (let visit = 0; visit < 2; visit += 1) {
    await app.open('Help', 'Help');
    await app.open('Back', 'Profile setup');
  }
  await expect(app.field('Full name')).toHaveValue('Test Rider');
  await app.button('Use another address').click();
  await app.answer('Sign out');
  await app.shows('Sign in');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('signed out with cover on and no signal, Help has the claims number', async ({
    page,
    app,
    rider,
    trip,
    signal,
  }) => {
    await app.signIn(rider.email);
    await expect(page.getByText(trip.plate).first()).toBeVisible();
    // As on a phone that was signed in before it ever kept Help.
    await page.evaluate(() => localStorage.removeItem('capacitor-storage_help'));
    await signal.lose();
    await app.signOut();
    await app.answer('Sign out anyway');
    await app.shows('Sign in');
    await relaunch(page);

    await app.open('Help', 'Help');
    await expect(link(page, /Call claims/)).toHaveAttribute('href', /^tel:\+\d+$/);
    await expect(link(page, /Call support/)).toBeVisible();
    await expect(heading(page, 'After an accident')).toBeVisible();
    await expect(link(page, /Privacy notice/)).toContainText('Needs a connection');
    await signal.regain();
  });
});
