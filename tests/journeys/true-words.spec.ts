import { expect } from '@playwright/test';
import { HOUR_MS } from '../../src/lib/domain/time';
import { succeeded } from '../support/client';
import { activate, approvedVehicle, end } from '../support/trips';
import { booksFor, HOUR, MINUTE, sessionsOf, test } from './fixtures';
import { hold, relaunch, resume } from './phone';

test.use({ serviceWorkers: 'allow' });

const OFF = 'Cover is off, and nothing has been charged.';

test('Confirm again while the abandon hangs never says that cover is on', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  await app.prepareActivation();
  const abandon = await hold(page, 'Request', '/sessions/*/abandon');
  await sandbox.faults({ loseReplies: true });
  await app.button('Confirm').click();
  await expect(app.text(OFF)).toBeVisible();
  await sandbox.faults({});

  await app.button('Confirm').click();
  await expect(page.getByRole('alert')).toHaveText(`Your last try was still being cancelled${OFF}`);
  await abandon.release();
  await app.confirm();
  const running = (await sessionsOf(rider)).filter(({ state }) => state !== 'failed');
  expect(running).toMatchObject([{ vehicleId: vehicle.id, state: 'active' }]);
});

test('a phone that said "failed" says that cover did start, once it learns that another showed it', async ({
  page,
  app,
  signal,
  sandbox,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  await app.prepareActivation();
  const reply = await hold(page, 'Response', '/sessions');
  const abandon = await hold(page, 'Request', '/sessions/*/abandon');
  await sandbox.faults({ loseReplies: true });
  await app.button('Confirm').click();
  await reply.release();
  await abandon.reached;
  await sandbox.faults({});
  const [trip] = await sessionsOf(rider);
  await page.context().setOffline(true);
  await app.open('Cancel', 'Home');
  await expect(app.text('Cover did not start, and nothing was charged.')).toBeVisible();
  // Only now, since a request for Home that left before the signal went could still bring the news.
  await succeeded(rider.post(`/sessions/${trip!.id}/seen`, {}));
  await sandbox.advance(4 * HOUR);

  await abandon.release();
  await signal.regain();
  await expect(app.text('Cover did start')).toBeVisible();
  await expect(app.coverSwitch).toBeChecked();
  await expect(page.getByText('nothing was charged')).toBeHidden();
  expect(await sessionsOf(rider)).toMatchObject([{ vehicleId: vehicle.id, state: 'active' }]);
});

test('an off for an earlier trip warns that a later one is running, and offers off', async ({
  app,
  signal,
  sandbox,
  rider,
  vehicle,
  trip,
  page,
}) => {
  await app.launchAs(rider);
  await signal.lose();
  await sandbox.faults({});
  await succeeded(end(rider, trip.id));
  const second = await succeeded(activate(rider, vehicle));
  await app.switchOff();
  await expect(app.text('Switch-off not sent yet')).toBeVisible();

  await signal.regain();
  await expect(
    app.text(`Cover is still on for Ducati Panigale V4 (${vehicle.plate})`),
  ).toBeVisible();
  await expect(page.getByText('Your switch-off was received')).toBeHidden();
  await app.button('Switch cover off').click();
  await expect(app.question).toContainText(vehicle.plate);
  await app.answer('Switch off');
  await app.shows('Receipt');
  await booksFor(sandbox, second).toEqual(['charge 5.00 USD']);
  await app.open('Back to Home', 'Home');
  await expect(page.getByText('Cover is still on')).toBeHidden();
});

test.describe('killed while switching on, and opened two hours later', () => {
  test.beforeEach(async ({ page, app, sandbox, rider, vehicle }) => {
    await app.launchAs(rider);
    await expect(app.text(vehicle.plate)).toBeVisible();
    await app.prepareActivation();
    const reply = await hold(page, 'Response', '/sessions');
    await app.button('Confirm').click();
    await reply.reached;
    await relaunch(page, () => sandbox.advance(2 * HOUR + MINUTE));
    await expect(page.getByText('you pay from its start: $15.00 so far')).toBeVisible();
    await expect(app.coverSwitch).not.toBeChecked();
    expect(await sessionsOf(rider)).toMatchObject([{ confirmed: false }]);
  });

  test('the rider can keep the cover', async ({ app, rider }) => {
    await app.button('Keep cover').click();
    await expect(app.timer).toHaveText(/^02:0\d:/);
    await expect
      .poll(() => sessionsOf(rider))
      .toMatchObject([{ state: 'active', confirmed: true }]);
  });

  test('the rider can cancel it', async ({ app, rider }) => {
    await app.button('Cancel activation').click();
    await expect(app.text('Cover did not start, and nothing was charged.')).toBeVisible();
    await expect.poll(() => sessionsOf(rider)).toMatchObject([{ state: 'failed', amount: '0.00' }]);
  });
});

test('a hold and an end by the insurer each give their reason, until they are over', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  const { insurer } = sandbox;
  await app.launchAs(rider);
  await succeeded(
    insurer.put(`/insurer/riders/${rider.userId}/hold`, { reason: 'We need a word.' }),
  );
  await resume(page);
  await expect(page.getByText('The reason: We need a word.')).toBeVisible();
  await expect(app.coverSwitch).toBeChecked();

  await succeeded(insurer.post(`/insurer/sessions/${trip.id}/end`, { reason: 'Reported stolen.' }));
  await resume(page);
  await expect(page.getByText('Their reason: Reported stolen.')).toBeVisible();
  await expect(app.coverSwitch).toBeDisabled();
  await app.button('Dismiss').click();
  await app.open('Contact the insurer', 'Help');
  await succeeded(insurer.delete(`/insurer/riders/${rider.userId}/hold`));
  await relaunch(page);
  await expect(app.coverSwitch).toBeEnabled();
  await expect(page.getByText('reason')).toBeHidden();
});

test('the insurer’s end of one of two trips is said on its open proof, and in view on Home', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await succeeded(activate(rider, await approvedVehicle(sandbox, rider, { model: 'Monster' })));
  await app.launchAs(rider);
  const card = page.getByRole('article', { name: 'Panigale V4' });
  await card.getByRole('button', { name: 'Proof of cover' }).click();
  await app.shows('Proof of cover');
  const reason = { reason: 'Reported stolen.' };
  await succeeded(sandbox.insurer.post(`/insurer/sessions/${trip.id}/end`, reason));
  await resume(page);
  await expect(app.text(/Their reason: Reported stolen\./)).toBeInViewport();
  await page.goBack();
  await app.shows('Home');
  await expect(app.text(/Their reason: Reported stolen\./)).toBeInViewport({ ratio: 1 });
});

test('a slow answer is never called a missing connection', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  const answer = await hold(page, 'Request', '/home');
  await page.getByRole('switch', { name: vehicle.plate }).click();
  await expect(app.text('Still connecting')).toBeVisible();
  await expect(app.text('Connection needed')).toBeHidden();
  await answer.release();
  await expect(app.sheet).toBeVisible();
  await expect(app.text('Still connecting')).toBeHidden();
});

test('a clock that jumps ahead and back, with no signal, leaves cover on', async ({
  page,
  app,
  signal,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await expect(app.text(trip.plate)).toBeVisible();
  await signal.lose();
  await relaunch(page, () => page.clock.install());
  await expect(app.coverSwitch).toBeChecked();
  await page.clock.setSystemTime(Date.now() + 100 * HOUR_MS);
  await expect(app.text('Not insured')).toBeVisible();
  await page.clock.setSystemTime(Date.now());
  await expect(app.coverSwitch).toBeChecked();
  await expect(app.timer).toHaveText(/^00:0/);
});
