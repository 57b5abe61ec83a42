import { succeeded } from '../../support/client';
import { activate, approvedVehicle, end, switchOnElsewhere } from '../../support/trips';
import { HOUR } from '../fixtures';
import { hold, relaunch, resume } from '../phone';
import { LONG_NAMES, type Tourist } from './tourist';

export async function switchingOn({ page, app, sandbox, stop }: Tourist) {
  const rider = await sandbox.rider();
  await approvedVehicle(sandbox, rider, LONG_NAMES);
  await app.signIn(rider.email);
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await app.coverSwitch.click();
  await app.button('Open settings').click();
  await stop('Sheet, camera denied', app.text('Change it in your browser'));
  await page.context().grantPermissions(['camera']);
  await app.button('Try the camera again').click();
  await app.button('Take front photo').click();
  await stop('Sheet, second photo', app.photo('Front'));
  await app.button('Take rear photo').click();
  await app.terms.check();
  await app.text('Read the full terms').click();
  await sandbox.faults({ unavailable: true });
  await app.button('Confirm').click();
  await stop('Sheet, failed', app.text('Cover is off, and nothing has been charged.'));

  await sandbox.faults({});
  const reply = await hold(page, 'Response', '/sessions');
  await app.button('Confirm').click();
  await reply.reached;
  await stop('Sheet, uploading', page.getByRole('progressbar'));
  await relaunch(page, () => sandbox.faults({ unavailable: true }));
  await stop('Home, checking cover', app.text('Checking cover'));
  await relaunch(page, () => sandbox.faults({}).then(() => sandbox.advance(2 * HOUR)));
  await stop('Home, keep or cancel', app.button('Keep cover'));
}

export async function switchingOff({ page, app, sandbox, stop }: Tourist) {
  const rider = await sandbox.rider();
  await switchOnElsewhere(rider, await approvedVehicle(sandbox, rider, LONG_NAMES));
  await sandbox.advance(30 * HOUR);
  await app.signIn(rider.email);
  await stop('Home, covered', app.text('Covered'));
  await app.open('Proof of cover', 'Proof of cover');
  await stop('Proof of cover', app.fact('Holder'));
  await app.open('Back', 'Home');
  await app.openTab('Account');
  await app.open('Request data deletion', 'Delete your data');
  await stop('Delete your data, while covered', app.button('Switch cover off'));
  await app.open('Back', 'Account');

  await app.openTab('Home');
  await sandbox.faults({ unavailable: true });
  await app.coverSwitch.click();
  await stop('Switch cover off?', app.question);
  await app.answer('Switch off');
  await stop('Home, ending', app.text('Switch-off not sent yet'));
  await app.openTab('History');
  await stop('History, failed to load', app.button('Try again'));
  await app.openTab('Home');

  await sandbox.faults({ payments: 'decline' });
  await resume(page);
  await app.button('View receipt').first().click();
  await app.shows('Receipt');
  await stop('Receipt, declined', app.text('Declined'));
  await app.open('Back to Home', 'Home');
  await stop('Home, with a debt', app.text(/is unpaid$/));
  await app.openTab('Account');
  await stop('Account, with a failed card', app.button('Show numbers'));
}

export async function renewing({ page, app, sandbox, stop }: Tourist) {
  const { insurer } = sandbox;
  const rider = await sandbox.rider();
  const vehicle = await approvedVehicle(sandbox, rider, LONG_NAMES);
  const first = await succeeded(activate(rider, vehicle));
  await app.signIn(rider.email);
  const off = await hold(page, 'Request', '/sessions/*/end');
  await app.switchOff();
  await off.reached;
  await succeeded(end(rider, first.id));
  const trip = await succeeded(activate(rider, vehicle));
  await off.release();
  await app.shows('Receipt');
  await stop('Receipt, with cover still on', app.text(/^Cover is still on/));
  await app.open('Back to Home', 'Home');
  await stop('Home, cover still on', app.text(/^Cover is still on/));
  await app.button('Dismiss').click();

  await sandbox.advance(50 * HOUR);
  const rates = { hourlyRate: '6.00', dailyCap: '70.00', currency: 'USD' };
  await succeeded(insurer.post(`/insurer/vehicles/${vehicle.id}/rates`, rates));
  await resume(page);
  await stop('Home, renewal offered', app.button('Keep cover on'));
  await app.button('Keep cover on').click();
  await app.takePhotos();
  await app.terms.check();
  await stop('Sheet, renewing at a new rate', app.text(/^The rate has changed/));
  await app.open('Confirm', 'Home');
  await stop('Home, renewal booked', app.text('Renewed, with no gap'));
  await app.open('Proof of cover', 'Proof of cover');
  await stop('Proof of cover, renewed', app.fact('Renews'));
  await app.open('Back', 'Home');
  await app.button('Cancel renewal').click();
  await stop('Cancel the renewal?', app.question);
  await app.answer('Keep it');

  const reason = 'The vehicle was reported stolen.';
  await succeeded(insurer.post(`/insurer/sessions/${trip.id}/end`, { reason }));
  await resume(page);
  await stop('Home, ended by the insurer', app.text('The insurer ended your cover'));
  await app.button('Dismiss').click();
  await succeeded(insurer.put(`/insurer/riders/${rider.userId}/hold`, { reason }));
  await resume(page);
  await stop('Home, on hold', app.text(/The reason: /));
}
