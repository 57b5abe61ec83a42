import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { send, succeeded } from '../../support/client';
import { approvedVehicle, switchOnElsewhere } from '../../support/trips';
import { booksFor, HOUR } from '../fixtures';
import { resume } from '../phone';
import { LONG_NAMES, type Tourist } from './tourist';

const legalText = 'Underwritten by Example Insurance plc, registered number 0123456.';

export async function insurersDecisions({ page, app, sandbox, stop }: Tourist) {
  const { insurer } = sandbox;
  const configure = (changes) => succeeded(insurer.patch('/insurer/config', changes));
  await configure({ tax: { name: 'IPT', percent: '12' }, legalText });
  const rider = await sandbox.rider();
  const trip = await switchOnElsewhere(rider, await approvedVehicle(sandbox, rider, LONG_NAMES));
  await sandbox.advance(40 * HOUR);
  await configure({ pause: { reason: 'A storm is on its way.' } });

  await app.signIn(rider.email);
  await stop('Home, paused while covered', app.text('Before you switch off'));
  await app.coverSwitch.click();
  await stop('Switch cover off, while paused?', app.question);
  await app.answer('Switch off');
  await app.shows('Receipt');
  await booksFor(sandbox, trip).toEqual(['charge 120.00 USD']);

  const credit = { id: randomUUID(), amount: '35.00', reason: 'For the night at the workshop.' };
  await succeeded(insurer.post(`/insurer/sessions/${trip.id}/credits`, credit));
  await sandbox.advance(0);
  const chargeback = { kind: 'chargeback', sessionId: trip.id, amount: '30.00' };
  await succeeded(send('POST', `${sandbox.url}/sandbox/payments`, chargeback));
  await sandbox.advance(HOUR);
  await resume(page);
  await expect(app.fact('Net paid')).toHaveText('$55.00');
  await expect(app.text(/less credits, \$85\.00, includes \$9\.11 of IPT/)).toBeVisible();
  await stop('Receipt, with tax and a chargeback', app.text(legalText));
  await app.open('Back to Home', 'Home');
  await stop('Home, on hold for a chargeback', app.text(/disputed with your bank/));

  await app.openTab('Vehicles');
  await app.open(/Superveloce/, 'Vehicle');
  await app.open('Request a change', 'Request a change');
  await stop('Request a change', app.field('Plate'));
  await app.fill({ Plate: 'NEW 1' });
  await app.button('Submit for approval').click();
  await stop('Send the change?', app.question);

  // The worker's next test has the same sandbox, unless this one has failed.
  await configure({ tax: null, legalText: null, pause: null });
}
