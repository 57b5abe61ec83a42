import { latestCode } from '../../../sandbox/riders';
import { succeeded } from '../../support/client';
import { freshEmail } from '../../support/controls';
import { MINUTE, sandboxDate } from '../fixtures';
import { chooseRegistrationPhoto, MOTORCYCLE, PROFILE, saveCard } from '../forms';
import type { Tourist } from './tourist';

export async function onboarding({ page, app, sandbox, stop }: Tourist) {
  await stop('Sign in', app.field('E-mail'));
  await app.open('Help', 'Help');
  await stop('Help, signed out', page.getByRole('heading', { name: 'Deleting your data' }));
  await app.open('Back', 'Sign in');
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

export async function ownAccount({ page, app, sandbox, stop }: Tourist) {
  const rider = await sandbox.rider();
  const code = await app.requestCode(rider.email);
  await stop('Code, with help', app.text('Lost access to that mailbox?'));
  await app.fill({ Code: code });
  await app.open('Sign in', 'Home');
  await app.openTab('Account');
  await stop('Account', app.button('Change e-mail'));
  await app.open('Help', 'Help');
  await app.text('Read the full terms').click();
  await stop('Help', page.getByRole('heading', { name: 'After an accident' }));
  await app.open('Back', 'Account');
  await app.open('Download my data', 'Your data');
  await stop('Your data', app.field('Include my photos'));
  await app.open('Back', 'Account');

  const address = freshEmail();
  async function enterCode(sentTo: string, button: string) {
    await app.fill({ Code: latestCode(await sandbox.mail(sentTo)) });
    await app.button(button).click();
  }
  await app.open('Change e-mail', 'Change e-mail');
  await app.fill({ 'New e-mail': rider.email });
  await app.button('Send code').click();
  await stop('Change e-mail, with an error', app.text('That is your address already.'));
  await sandbox.advance(11 * MINUTE);
  await app.fill({ 'New e-mail': address });
  await app.button('Send code').click();
  await stop('Confirm that it is you', app.field('Code'));
  await enterCode(rider.email, 'Continue');
  await stop('Code for the new address', app.button('Change address'));
  await enterCode(address, 'Change address');
  await stop('Address changed', app.text('Your address has been changed'));
  await app.open('Done', 'Account');
  await app.open('Download my data', 'Your data');
  await app.button('Download').click();
  await stop('Your data, ready', app.text('Your file is ready'));
  await app.open('Back', 'Account');
  await app.button('Sign out everywhere').click();
  await stop('Sign out everywhere?', app.question);
  await app.answer('Sign out everywhere');
  await stop('Signed out everywhere', app.text('You are signed out on every device'));

  await succeeded((await sandbox.rider(address)).post('/deletion-requests', {}));
  await app.signIn(address);
  await app.openTab('Account');
  await stop('Account, with deletion requested', app.button('Withdraw request'));
}
