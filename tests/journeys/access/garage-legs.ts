import { randomUUID } from 'node:crypto';
import { succeeded } from '../../support/client';
import { activate, addVehicle, approvedVehicle, end } from '../../support/trips';
import { decide, HOUR, sandboxDate } from '../fixtures';
import { E_TYPE } from '../forms';
import { LONG_NAMES, type Tourist } from './tourist';

export async function garage({ page, app, sandbox, stop }: Tourist) {
  const rider = await sandbox.rider();
  const profile = await succeeded(rider.get('/profile'));
  const licenceExpiry = await sandboxDate(sandbox, { days: 20 });
  await succeeded(rider.put('/profile', { ...profile, licenceExpiry }));
  const trip = await succeeded(activate(rider, await approvedVehicle(sandbox, rider, E_TYPE)));
  await succeeded(rider.post(`/sessions/${trip.id}/seen`, {}));
  await addVehicle(rider);
  const reason = 'The registration photo is not readable.';
  await decide(sandbox, await addVehicle(rider, LONG_NAMES), { status: 'rejected', reason });
  await sandbox.advance(73 * HOUR);

  await app.signIn(rider.email);
  await stop('Home, with notices and each status', app.text(/^Switched off automatically/));
  await app.openTab('Vehicles');
  await stop('Vehicles', app.button(/Superveloce/));
  await app.open(/Superveloce/, 'Vehicle');
  await stop('Vehicle, rejected', page.getByRole('img', { name: 'Registration document' }));
  await app.open('Edit', 'Edit vehicle');
  await stop('Edit vehicle', app.field('Make'));
  await app.button(/Enlarge$/).click();
  await stop('Enlarged photo', app.button('Zoom in'));
  await app.button('Close').click();
  await app.open('Back', 'Vehicle');
  await app.open('Back', 'Vehicles');
  await app.open(/E-type/, 'Vehicle');
  await stop('Vehicle, approved', app.button(/Paid$/));
  await app.open(/Paid$/, 'Receipt');
  await stop('Receipt, capped', app.fact('3 days × $60.00 cap'));
  await app.openTab('History');
  await stop('History', app.button(/Paid$/));
  await app.openTab('Account');
  await app.open('Edit profile', 'Edit profile');
  await stop('Edit profile', app.field('Full name'));
  await app.open('Back', 'Account');
  await app.open('Request data deletion', 'Delete your data');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.open('Delete my data', 'Sign in');
  await stop('Sign in, after deletion', app.text('Deletion request received'));
  await page.goto('/card');
  await stop('Card page, expired', app.text('This link has expired'));
}

export async function records({ page, app, sandbox, stop }: Tourist) {
  const rider = await sandbox.rider();
  const car = await approvedVehicle(sandbox, rider, { ...E_TYPE, currency: 'EUR' });
  await succeeded(end(rider, (await succeeded(activate(rider, car))).id));
  const trip = await succeeded(activate(rider, await approvedVehicle(sandbox, rider, LONG_NAMES)));
  await sandbox.advance(30 * HOUR);
  await succeeded(end(rider, trip.id));
  await sandbox.advance(0);
  const credit = { id: randomUUID(), amount: '20.00', reason: 'For the night at the workshop.' };
  await succeeded(sandbox.insurer.post(`/insurer/sessions/${trip.id}/credits`, credit));
  await sandbox.advance(0);
  await Promise.all(Array.from({ length: 7 }, () => addVehicle(rider)));

  await app.signIn(rider.email);
  await app.openTab('Vehicles');
  await page.getByRole('searchbox').fill('wat mv');
  await stop('Vehicles, searched', app.button(/Superveloce/));
  await page.getByRole('searchbox').fill('Norton');
  await stop('Vehicles, with no match', app.text('No vehicle matches'));
  await app.openTab('History');
  await stop('History, with totals', app.text(/€5\.00 \+|\+ €5\.00/).first());
  await app
    .button(/^Statement for/)
    .first()
    .click();
  await stop('Statement', app.button('Share link'));
  await app.open('Back', 'History');
  await app.open(/^MV Agusta/, 'Receipt');
  await stop('Receipt, with a credit and photos', page.getByRole('img', { name: /^Rear view/ }));
  for (const [row, title] of [
    ['Certificate of cover', 'Certificate'],
    ['Receipt to print', 'Receipt to print'],
  ] as const) {
    await app.open(row, title);
    await stop(title, app.button('Share link'));
    await app.open('Back', 'Receipt');
  }
}
