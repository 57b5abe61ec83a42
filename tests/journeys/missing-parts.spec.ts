import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { activate, end } from '../support/trips';
import { booksFor, HOUR, test } from './fixtures';
import { hold, relaunch } from './phone';

// On the web, the signal can go before the parts of the app that load later have arrived.

for (const fate of ['hang', 'fail'] as const) {
  test(`an unsent off and cover still on are both told while Home’s notices ${fate}`, async ({
    page,
    app,
    sandbox,
    rider,
    vehicle,
    trip,
  }) => {
    await page.route('**/CoverNotices-*.js', (route) => fate === 'fail' && route.abort());
    await relaunch(page);
    await app.signIn(rider.email);
    const off = await hold(page, 'Request', '/sessions/*/end');
    await app.switchOff();
    await expect(app.text(/^(Sending your switch-off|Switch-off not sent yet)$/)).toBeVisible();
    await succeeded(end(rider, trip.id));
    const second = await succeeded(activate(rider, vehicle));
    await off.release();
    await app.open('Back to Home', 'Home');

    await expect(app.text(/^Cover is still on for Ducati/)).toBeVisible();
    await app.button('Switch cover off').click();
    await app.answer('Switch off');
    await booksFor(sandbox, second).toEqual(['charge 5.00 USD']);
  });
}

test('a renewal’s sheet that cannot load does not say that cover is off', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await page.route('**/ActivationSheet-*.js', (route) => route.abort());
  await relaunch(page, () => sandbox.advance(50 * HOUR));
  await app.signIn(rider.email);
  await expect(app.text(trip.plate)).toBeVisible();
  await app.button('Keep cover on').click();
  await expect(app.question).toContainText('Connect, then reload.');
  await expect(app.question).not.toContainText('Cover is off');
});
