import { expect } from '@playwright/test';
import { booksFor, test } from './fixtures';

test('an app that is too old is told to update, and still shows proof and switches off', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  // The server refuses a minimum above its own release, which is this app's too.
  await page.route('**/api/v1/home', async (route) => {
    const response = await route.fetch();
    if (response.status() !== 200) return route.fulfill({ response });
    await route.fulfill({
      response,
      json: { ...(await response.json()), minAppVersion: '99.0.0' },
    });
  });
  await app.launchAs(rider);
  await expect(app.text(/^Update the app/).first()).toBeVisible();
  await app.open('Proof of cover', 'Proof of cover');
  await expect(app.fact('Frame number')).toHaveText(trip.vin);
  await app.open('Back', 'Home');
  await app.switchOff();
  await app.open('Back to Home', 'Home');
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
  await expect(app.coverSwitch).toBeDisabled();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
