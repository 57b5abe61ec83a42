import { expect } from '@playwright/test';
import { freshEmail } from '../support/controls';
import { test, useAnimations } from './fixtures';
import { chooseRegistrationPhoto, MOTORCYCLE, PROFILE } from './forms';
import { resume } from './phone';

useAnimations();
test.use({ sandboxName: 'newcomer', camera: 'browser', permissions: [], serviceWorkers: 'allow' });

test('a newcomer gets a receipt with the app and the console alone, and a restart keeps it', async ({
  page,
  context,
  app,
  sandbox,
}) => {
  test.slow();
  const email = freshEmail();
  await app.launch();
  const desk = await context.newPage();
  await desk.goto('/sandbox/');
  await page.bringToFront();
  async function atDesk(act: () => Promise<void>) {
    await desk.bringToFront();
    await act();
    await page.bringToFront();
    await resume(page);
  }

  await test.step('sign up', async () => {
    await app.fill({ 'E-mail': email });
    await app.button('Send code').click();
    const code = desk.locator('.mail', { hasText: email }).getByRole('strong');
    await app.fill({ Code: await code.innerText() });
    await app.open('Sign in', 'Profile setup');
    await app.fill(PROFILE);
    await app.open('Save and continue', 'Add payment method');
    await expect(app.button('Save card')).toBeEnabled();
    await page.frameLocator('iframe').getByRole('button', { name: 'Use a test card' }).click();
    await page.getByRole('checkbox').check();
    await app.open('Save card', 'Vehicles');
  });

  await test.step('add a vehicle and approve it', async () => {
    await app.open('Add vehicle', 'Add vehicle');
    await app.fill(MOTORCYCLE);
    await chooseRegistrationPhoto(page);
    await app.open('Submit for approval', 'Vehicles');
    await expect(app.button(/Ducati Panigale V4.*Pending/)).toBeVisible();
    const review = desk.getByRole('article', { name: 'Ducati Panigale V4' });
    await atDesk(async () => {
      await review.getByRole('button', { name: 'Approve' }).click();
      await expect(review.getByRole('button', { name: 'Approve' })).toBeHidden();
    });
    await expect(app.button(/Ducati Panigale V4.*Approved/)).toBeVisible();
  });

  await test.step('ride', async () => {
    await app.openTab('Home');
    await app.coverSwitch.click();
    await app.button('Use the simulated camera').click();
    await app.takePhotos();
    await app.confirm();
    await atDesk(async () => {
      const moved = desk.waitForResponse('**/sandbox/clock');
      await desk.getByRole('button', { name: '+ 1 hour' }).click();
      await moved;
    });
    await expect(app.timer).toHaveText(/^01:/);
    await app.switchOff();
    await app.shows('Receipt');
    await expect(app.fact('Amount')).toHaveText('$10.00');
    await expect(app.text('Paid')).toBeVisible();
  });
  const reference = await app.fact('Reference').innerText();
  const payments = desk.locator('.row', { hasText: `Session ${reference}` });
  await expect(payments).toHaveText([/^Charge.*10\.00 USD$/]);

  await test.step('restart the sandbox', async () => {
    await Promise.all([page.goto('about:blank'), desk.goto('about:blank')]);
    await sandbox.restart();
    await Promise.all([page.goto('/'), desk.goto('/sandbox/')]);
    await expect(payments).toHaveText([/^Charge.*10\.00 USD$/]);

    await app.openTab('Account');
    await expect(app.fact('Name')).toHaveText('Test Rider');
    await expect(app.text('Visa ending 0008')).toBeVisible();
    await app.openTab('Vehicles');
    await app.open(/Ducati Panigale V4.*Approved/, 'Vehicle');
    const document = page.getByRole('img', { name: 'Registration document' });
    await expect(document).toHaveJSProperty('naturalWidth', 1600);
    await app.open(/\$10\.00.*Paid/, 'Receipt');
    await expect(app.fact('Reference')).toHaveText(reference);
  });
});
