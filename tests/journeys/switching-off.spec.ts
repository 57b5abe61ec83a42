import { expect } from '@playwright/test';
import { TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/domain/time';
import { succeeded } from '../support/client';
import { end } from '../support/trips';
import { booksFor, decide, HOUR, MINUTE, sessionsOf, test } from './fixtures';
import { saveCard, SECOND_CARD } from './forms';
import { hold, relaunch, resume } from './phone';

test('keeping cover on at the question changes nothing', async ({ app, rider, trip }) => {
  await app.launchAs(rider);
  await app.coverSwitch.click();
  await expect(app.question).toContainText('This trip has cost $5.00 so far');
  await app.answer('Keep cover on');
  await expect(app.coverSwitch).toBeChecked();
  expect(await sessionsOf(rider)).toMatchObject([{ id: trip.id, state: 'active' }]);
});

test('a tap on the question leaves no caret, which would slow every later frame', async ({
  page,
  app,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await expect(app.text(trip.plate)).toBeVisible();
  await app.coverSwitch.tap();
  await page.evaluate(() => getSelection()?.empty());
  await app.question.getByRole('heading').tap();
  expect(await page.evaluate(() => getSelection()?.type)).toBe('None');
});

test('while requests hang, the app opens, switches off, and keeps trying', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await expect(app.coverSwitch).toBeChecked();
  await relaunch(page, () => sandbox.faults({ delayMs: 10 * MINUTE_MS }));
  await expect(app.text(/^Last confirmed/)).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(true);
  await app.switchOff();
  await expect(app.text('Ending')).toBeVisible();
  await expect(app.text('Switch-off not sent yet')).toBeVisible();

  // No reconnection and no resume: only the app's own timer can send it now.
  await sandbox.advance(3 * HOUR);
  await sandbox.faults({});
  await expect(app.text('Your switch-off was received')).toBeVisible();
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
});

test('while requests hang, switching on says that a connection is needed', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  await hold(page, 'Request', '/*');
  await page.getByRole('switch', { name: vehicle.plate }).click();
  await expect(app.text('Connection needed')).toBeVisible();
  await expect(app.coverSwitch).not.toBeChecked();
});

test('an off from another phone is seen on resume', async ({ page, app, rider, trip }) => {
  await app.launchAs(rider);
  await relaunch(page, () => page.clock.install());
  await expect(app.coverSwitch).toBeChecked();
  await expect(app.text(/^Last confirmed/)).toBeHidden();
  // With the app's timers stopped, nothing but the resume can bring the news.
  await page.clock.pauseAt(Date.now() + 10 * MINUTE_MS);
  await succeeded(end(rider, trip.id));

  await resume(page);
  await expect(app.text('Not insured')).toBeVisible();
  await expect(app.coverSwitch).not.toBeChecked();
});

for (const [wrong, hours] of Object.entries({ fast: 9, slow: -9 })) {
  test(`a phone clock that is hours ${wrong} changes neither timer nor bill`, async ({
    page,
    app,
    sandbox,
    rider,
    vehicle,
  }) => {
    const serverMs = Date.parse(await sandbox.advance(0));
    await relaunch(page, () => page.clock.setSystemTime(serverMs + hours * HOUR_MS));
    await app.signIn(rider.email);
    await app.switchOn();
    await expect(app.timer).toHaveText(/^00:0\d:/);
    await sandbox.advance(90 * MINUTE);
    await resume(page);
    await expect(app.timer).toHaveText(/^01:3\d:/);

    // It arrives late, so the bill rests on the phone's word for when it was made.
    const off = await hold(page, 'Request', '/sessions/*/end');
    await app.switchOff();
    await off.reached;
    await sandbox.advance(20 * HOUR);
    await off.release();
    const ended = [{ vehicleId: vehicle.id, state: 'ended', billedHours: 2 }];
    await expect.poll(() => sessionsOf(rider)).toMatchObject(ended);
    await booksFor(sandbox, (await sessionsOf(rider))[0]!).toEqual(['charge 10.00 USD']);
  });
}

test('auto-off is announced at the next launch, once', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  const notice = app.text('Switched off automatically after 72 hours');
  await app.launchAs(rider);
  await expect(app.coverSwitch).toBeChecked();
  await relaunch(page, () => sandbox.advance(80 * HOUR));
  await expect(notice).toBeVisible();
  await expect(app.text(/The trip cost \$180\.00/)).toBeVisible();
  await expect(app.coverSwitch).not.toBeChecked();
  await booksFor(sandbox, trip).toEqual(['charge 180.00 USD']);
  expect(await sessionsOf(rider)).toMatchObject([{ endedAt: trip.autoOffAt }]);

  await app.button('Dismiss').click();
  await expect(notice).toBeHidden();
  await expect.poll(async () => (await rider.get('/home')).body.autoOffNotices).toEqual([]);
  await relaunch(page);
  await expect(app.text('Not insured')).toBeVisible();
  await expect(notice).toBeHidden();
});

test('a vehicle suspended mid-trip keeps a working switch, until it is off', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
  trip,
}) => {
  await app.launchAs(rider);
  await decide(sandbox, vehicle, { status: 'suspended', reason: 'The papers have lapsed.' });
  await resume(page);
  await app.openTab('Vehicles');
  await expect(app.button(/Panigale V4.*Suspended/)).toBeVisible();
  await app.openTab('Home');
  await expect(app.coverSwitch).toBeChecked();
  const warning = /cannot switch on again, because the insurer has suspended this vehicle/;
  await expect(app.text(warning)).toBeVisible();

  await app.coverSwitch.click();
  await expect(app.question).toContainText(warning);
  await app.answer('Switch off');
  await app.shows('Receipt');
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
  await app.open('Back to Home', 'Home');
  await expect(app.coverSwitch).toBeDisabled();
  await app.open('See why', 'Vehicle');
  await expect(app.text('The papers have lapsed.')).toBeVisible();
});

test('a debt is tried with each new card, paid once, and cover starts again', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await sandbox.faults({ payments: 'decline' });
  await succeeded(end(rider, trip.id));
  await expect.poll(() => sessionsOf(rider)).toMatchObject([{ chargeStatus: 'declined' }]);
  await sandbox.faults({});
  await app.launchAs(rider);

  await app.open('Add another card', 'Add payment method');
  await saveCard(page, TEST_CARDS.declinesCharges);
  await app.shows('Home');
  await app.openTab('Account');
  await expect(page.getByRole('group', { name: 'ending 4518' })).toContainText('Failed');
  await booksFor(sandbox, trip).toEqual([]);

  await app.open('Add card', 'Add payment method');
  await saveCard(page, SECOND_CARD);
  await app.shows('Account');
  await expect(page.getByRole('group', { name: 'ending 4444' })).toContainText('Default');
  await app.openTab('Home');
  await app.switchOn();
  await app.openTab('History');
  await expect(app.button(/^Ducati/)).toHaveText([/Active$/, /\$5\.00.*Paid$/]);
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
});

test('a charge stays pending while payments are down, and blocks nothing', async ({
  app,
  sandbox,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await sandbox.faults({ payments: 'unreachable' });
  await app.switchOff();
  await expect(
    app.text('This trip has ended. Its payment has not gone through yet.'),
  ).toBeVisible();
  await app.shows('Receipt');
  await app.open('Back to Home', 'Home');
  await expect(app.coverSwitch).toBeEnabled();

  await sandbox.faults({});
  await sandbox.advance(HOUR);
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
});
