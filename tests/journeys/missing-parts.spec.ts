import { expect } from '@playwright/test';
import { HOUR, test } from './fixtures';

// On the web, the signal can go before the parts of the app that load later have arrived.

test('a renewal’s sheet that cannot load does not say that cover is off', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await page.route('**/ActivationSheet-*.js', (route) => route.abort());
  await sandbox.advance(50 * HOUR);
  await app.launchAs(rider);
  await expect(app.text(trip.plate)).toBeVisible();
  await app.button('Keep cover on').click();
  await expect(app.question).toContainText('Connect, then reload.');
  await expect(app.question).not.toContainText('Cover is off');
});
