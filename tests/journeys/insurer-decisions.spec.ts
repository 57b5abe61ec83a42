import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { booksFor, sessionsOf, test } from './fixtures';
import { hold, resume } from './phone';

// A pause is for every rider of a sandbox.
test.use({ sandboxName: 'paused' });

const STORM = /A storm is on its way/;

test('the sheet and the proof show the sum insured, and a pause stops all but running cover', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  const configure = (changes) => succeeded(sandbox.insurer.patch('/insurer/config', changes));
  const pause = () => configure({ pause: { reason: STORM.source } });
  await configure({ tax: { name: 'IPT', percent: '12' }, pause: null });
  await app.launchAs(rider);
  await expect(app.text(vehicle.plate)).toBeVisible();
  await app.prepareActivation();
  await expect(app.fact('Sum insured')).toHaveText('$24,000.00');
  await expect(app.text(/^The rate includes IPT at 12%\./)).toBeVisible();

  // After the tap, since the app would disable Confirm if it heard of the pause first.
  const upload = await hold(page, 'Request', '/sessions');
  await app.button('Confirm').click();
  await upload.reached;
  await pause();
  await upload.release();
  await expect(page.locator('ion-modal')).toContainText('The insurer has paused new cover');
  await app.open('Cancel', 'Home');
  await expect(app.text(STORM)).toBeVisible();
  await expect(app.coverSwitch).toBeDisabled();
  expect(await sessionsOf(rider)).toEqual([]);

  await configure({ tax: null, pause: null });
  await resume(page);
  await app.coverSwitch.click();
  await expect(app.text(/^Each hour or part of one is billed/)).toBeVisible();
  await app.confirm();

  await pause();
  await resume(page);
  await expect(app.text(STORM)).toBeVisible();
  await app.open('Proof of cover', 'Proof of cover');
  await expect(app.fact('Sum insured')).toHaveText('$24,000.00');
  await app.open('Back', 'Home');
  await app.switchOff();
  await booksFor(sandbox, (await sessionsOf(rider))[0]).toEqual(['charge 5.00 USD']);
});
