import type { Locator, Page } from '@playwright/test';
import type { App } from '../../support/app';
import { succeeded } from '../../support/client';
import { freshEmail, type Controls } from '../../support/controls';
import { activate, addVehicle, approvedVehicle } from '../../support/trips';
import { decide, HOUR, sandboxDate } from '../fixtures';
import { chooseRegistrationPhoto, E_TYPE, MOTORCYCLE, PROFILE, saveCard } from '../forms';
import { hold, relaunch, resume } from '../phone';

export interface Tourist {
  page: Page;
  app: App;
  sandbox: Controls;
  /** Waits for `sign` that the state has been reached, then inspects the screen. */
  stop(name: string, sign: Locator): Promise<void>;
}

const LONG_NAMES = { make: 'MV Agusta', model: 'Superveloce 1000 Serie Oro', plate: 'WAT-MV 1000' };

async function onboarding({ page, app, sandbox, stop }: Tourist) {
  await stop('Sign in', app.field('E-mail'));
  const code = await app.requestCode(freshEmail());
  await app.fill({ Code: '12' });
  await app.button('Sign in').click();
  await stop('Code, wrong', page.getByRole('alert'));
  await app.fill({ Code: code });
  await app.open('Sign in', 'Profile setup');
  await app.fill({ 'Date of birth': await sandboxDate(sandbox, { years: -17 }) });
  await app.button('Save and continue').click();
  await stop('Profile setup, with errors', app.text('You must be 18 or older.'));
  await app.fill(PROFILE);
  await app.open('Save and continue', 'Add payment method');
  await app.button('Save card').click();
  await stop('Add payment method, with errors', app.text('Tick the box to save this card.'));
  await saveCard(page);
  await stop('Vehicles, empty', app.text('No vehicles yet'));
  await app.openTab('History');
  await stop('History, empty', app.text('No trips covered yet.'));
  await app.openTab('Home');
  await stop('Home, empty', app.text('Add your first vehicle'));

  await app.open('Add vehicle', 'Add vehicle');
  await app.fill({ ...MOTORCYCLE, Year: '', 'Declared value (USD)': '24.500' });
  await chooseRegistrationPhoto(page);
  await app.button('Submit for approval').click();
  await stop('Add vehicle, with errors', app.text(/^Do you mean/));
  await app.button('Back').click();
  await stop('Discard your changes?', app.question);
}

async function garage({ page, app, sandbox, stop }: Tourist) {
  const rider = await sandbox.rider();
  const profile = await succeeded(rider.get('/profile'));
  const licenceExpiry = await sandboxDate(sandbox, { days: 20 });
  await succeeded(rider.put('/profile', { ...profile, licenceExpiry }));
  await succeeded(activate(rider, await approvedVehicle(sandbox, rider, E_TYPE)));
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

async function switchingOn({ page, app, sandbox, stop }: Tourist) {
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
}

async function switchingOff({ page, app, sandbox, stop }: Tourist) {
  const rider = await sandbox.rider();
  await succeeded(activate(rider, await approvedVehicle(sandbox, rider, LONG_NAMES)));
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

/** Between them, these visit every screen and each of its main states. */
export const TOUR = {
  onboarding,
  'vehicles and account': garage,
  'switching on': switchingOn,
  'switching off': switchingOff,
};
