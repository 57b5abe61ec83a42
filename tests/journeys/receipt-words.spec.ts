import { expect } from '@playwright/test';
import { send, succeeded } from '../support/client';
import type { Rider } from '../support/controls';
import { activate, end } from '../support/trips';
import { booksFor, HOUR, test, useOwnSandbox } from './fixtures';
import { hold, resume } from './phone';
import type { WebApp } from './web-app';

// New terms are published here, for every rider.
useOwnSandbox('new terms');

async function openReceipt(app: WebApp, rider: Rider) {
  await app.launchAs(rider);
  await app.openTab('History');
  await app.open(/^Ducati/, 'Receipt');
}

test('a receipt that opens while a later trip runs says so, and offers off', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
  trip,
}) => {
  await app.launchAs(rider);
  const off = await hold(page, 'Request', '/sessions/*/end');
  await app.switchOff();
  await off.reached;
  await succeeded(end(rider, trip.id));
  const second = await succeeded(activate(rider, vehicle));
  await off.release();
  await app.shows('Receipt');
  await expect(app.text(/^Cover is still on for Ducati/)).toBeVisible();
  await app.button('Switch cover off').click();
  await app.answer('Switch off');
  await app.shows('Home');
  await booksFor(sandbox, second).toEqual(['charge 5.00 USD']);
  await expect(app.text(/^Cover is still on/)).toBeHidden();
});

test('a receipt shows what the bank took back', async ({ app, sandbox, rider, trip }) => {
  await succeeded(end(rider, trip.id));
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
  const chargeback = { kind: 'chargeback', sessionId: trip.id, amount: '5.00' };
  await succeeded(send('POST', `${sandbox.url}/sandbox/payments`, chargeback));
  await sandbox.advance(0);
  await openReceipt(app, rider);
  await expect(app.text('Charged back')).toBeVisible();
  await expect(app.text(/We will not charge it again\.$/)).toBeVisible();
  await expect(app.fact('Taken back by your bank')).toHaveText('−$5.00');
  await expect(app.fact('Net paid')).toHaveText('$0.00');
  await expect(app.fact('Still to pay')).toBeHidden();
});

test('a receipt follows an off that came past the limits, up to the insurer’s refusal', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  const { insurer } = sandbox;
  await sandbox.advance(8.5 * HOUR);
  await succeeded(end(rider, trip.id));
  await sandbox.advance(31 * 24 * HOUR);
  await succeeded(end(rider, trip.id, trip.startedAt!));
  await openReceipt(app, rider);
  await expect(app.text('The insurer is reviewing an earlier switch-off')).toBeVisible();
  await expect(app.text(/reached us too late to be applied automatically\./)).toBeVisible();
  await expect(app.fact('Amount')).toHaveText('$45.00');

  const { items } = await succeeded(insurer.get(`/insurer/cases?userId=${rider.userId}`));
  const refusal = { outcome: 'refuse', note: 'Seen riding.' };
  await succeeded(insurer.post(`/insurer/cases/${items[0].id}/resolution`, refusal));
  await resume(page);
  await expect(app.text('The insurer did not accept an earlier switch-off')).toBeVisible();
});

test('a receipt gives the insurer’s reason for an end, until an earlier off replaces it', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await succeeded(rider.post(`/sessions/${trip.id}/seen`, {}));
  await sandbox.advance(2.5 * HOUR);
  const reason = 'Reported <b>stolen</b>.';
  await succeeded(sandbox.insurer.post(`/insurer/sessions/${trip.id}/end`, { reason }));
  await openReceipt(app, rider);
  await expect(app.text('The insurer ended this cover')).toBeVisible();
  await expect(app.text(reason)).toBeVisible();
  await expect(app.fact('Amount')).toHaveText('$15.00');

  await succeeded(end(rider, trip.id, trip.startedAt!));
  await resume(page);
  await expect(app.fact('Amount')).toHaveText('$5.00');
  await expect(app.text('The insurer ended this cover')).toBeHidden();
});

test('a receipt for cover that no phone showed names no amount', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  const trip = await succeeded(activate(rider, vehicle));
  await sandbox.advance(73 * HOUR);
  await openReceipt(app, rider);
  await expect(app.text('Not billed')).toBeVisible();
  await expect(app.text(/so it has not been billed\./)).toBeVisible();
  await expect(app.text('Switched off automatically after 72 hours')).toBeVisible();
  const sumInsured = '$24,000.00';
  await expect(page.getByText('$').filter({ visible: true })).toHaveText([sumInsured]);
  await booksFor(sandbox, trip).toEqual([]);
});

test('the sheet points out new terms, until a trip has run under them', async ({
  app,
  sandbox,
  rider,
  trip,
}) => {
  const changed = app.text('The terms have changed since your last trip');
  await succeeded(end(rider, trip.id));
  const terms = {
    version: trip.id.slice(0, 8),
    text: 'New.',
    covered: ['Fire'],
    notCovered: ['Racing'],
  };
  await succeeded(sandbox.insurer.patch('/insurer/config', { terms }));
  await app.launchAs(rider);
  await app.prepareActivation();
  await expect(changed).toBeVisible();
  await expect(app.text(/^The rate has changed/)).toBeHidden();
  await app.confirm();
  await app.switchOff();
  await app.open('Back to Home', 'Home');
  await app.prepareActivation();
  await expect(changed).toBeHidden();
});
