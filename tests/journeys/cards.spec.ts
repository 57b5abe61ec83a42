import { expect } from '@playwright/test';
import { TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import { send, succeeded } from '../support/client';
import { freshEmail, type Controls, type Rider } from '../support/controls';
import { activate, approvedVehicle, end } from '../support/trips';
import { booksFor, test } from './fixtures';
import { PROFILE, saveCard, SECOND_CARD } from './forms';
import { failUntilTap, loseReplies } from './phone';

const cardsOf = async (rider: Rider) => (await succeeded(rider.get('/payment-methods'))).items;

async function addCard({ url }: Controls, rider: Rider, number = SECOND_CARD) {
  const setup = await succeeded(rider.post('/card-setups', {}));
  await succeeded(
    send('POST', `${url}/sandbox/airwallex/frame/confirm`, {
      intent_id: setup.intentId,
      client_secret: setup.clientSecret,
      number,
      payment_consent: { next_triggered_by: 'merchant' },
    }),
  );
  return succeeded(rider.post(`/card-setups/${setup.id}/complete`, {}));
}

test('a card whose reply is lost is saved once, and no other is taken meanwhile', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Add card', 'Add payment method');
  await failUntilTap(page, '/home', 'Check again');
  const stopLosing = await loseReplies(page, '/card-setups/*/complete');
  await saveCard(page, SECOND_CARD);
  await expect(app.text('We have not heard whether your card was saved')).toBeVisible();
  await expect(app.button('Save card')).toBeHidden();

  await app.open('Check again', 'Account');
  await expect(page.getByRole('group', { name: 'Mastercard ending 4444' })).toContainText(
    'Expires 12/99',
  );
  await stopLosing();

  await app.open('Add card', 'Add payment method');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await saveCard(page, '378282246310005');
  await app.shows('Account');
  expect(await cardsOf(rider)).toMatchObject([{}, { last4: '4444' }, { last4: '0005' }]);
});

test('onboarding says that the card is saved when Home cannot be fetched', async ({
  page,
  app,
}) => {
  await app.launch();
  await app.signIn(freshEmail(), 'Profile setup');
  await app.fill(PROFILE);
  await app.open('Save and continue', 'Add payment method');
  await page.route('**/api/v1/home', (route) => route.abort());
  await saveCard(page);
  await expect(app.text('Card saved')).toBeVisible();
  await expect(app.button('Save card')).toBeHidden();
  await app.open('Continue', 'Home');
});

test('the limit of cards is shown before any is typed, and lost replies end in the truth', async ({
  page,
  app,
  sandbox,
  rider,
}) => {
  for (let count = 0; count < 3; count += 1) await addCard(sandbox, rider, TEST_CARDS.succeeds);
  await addCard(sandbox, rider);
  await app.launchAs(rider);
  await app.openTab('Account');
  await expect(app.text('You can keep 5 cards. Remove one to add another.')).toBeVisible();
  await expect(app.button('Add card')).toBeHidden();
  await page.goto('/account/add-card');
  await expect(app.text('You can keep 5 cards')).toBeVisible();
  await expect(app.button('Save card')).toBeHidden();
  await app.open('Back', 'Account');

  await loseReplies(page, '/payment-methods/*');
  const card = page.getByRole('group', { name: 'Mastercard ending 4444' });
  await card.getByRole('button', { name: 'Make default' }).click();
  await expect(card).toContainText('Default');
  await card.getByRole('button', { name: 'Remove' }).click();
  await app.answer('Remove card');
  await expect(card).toBeHidden();
  await expect(app.button('Add card')).toBeVisible();
  await expect(app.text('Connection needed')).toBeHidden();
});

test('a card’s refusal goes when another card is being typed, and comes back with its own', async ({
  page,
  app,
  rider,
}) => {
  const refusal = app.text(/^Your bank declined this card/);
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Add card', 'Add payment method');
  await saveCard(page, TEST_CARDS.refusedAtOnce);
  await expect(refusal).toBeVisible();
  await page.frameLocator('iframe').getByLabel('Card number').fill('55');
  await expect(refusal).toBeHidden();
  await saveCard(page, TEST_CARDS.refusedAtOnce);
  await expect(refusal).toBeVisible();
});

test('a refusal is shown, though the card was being changed while it was on its way', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.openTab('Account');
  await app.open('Add card', 'Add payment method');
  await page.route('**/card-setups/*/complete', async (route) => {
    await page.frameLocator('iframe').getByLabel('Card number').fill('55');
    await expect(app.text('Enter all of the card’s details.')).toBeVisible();
    await route.continue();
  });
  await saveCard(page, TEST_CARDS.refusedAtOnce);
  await expect(app.text(/^Your bank declined this card/)).toBeVisible();
});

test('a card form that could not load does so by itself once it can', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await page.route('**/api/v1/config', (route) => route.abort());
  await page.goto('/account/add-card');
  await expect(app.text('Connection needed')).toBeVisible();
  await page.unrouteAll();
  await expect(app.button('Save card')).toBeEnabled();
  await expect(app.text('Connection needed')).toBeHidden();
});

test('a debt says what happened each time, and offers the saved card', async ({
  app,
  sandbox,
  rider,
  trip,
}) => {
  await sandbox.faults({ payments: 'decline' });
  await succeeded(end(rider, trip.id));
  await sandbox.advance(0);
  await app.launchAs(rider);
  await expect(app.text(/^Visa ending 0008 was declined on /)).toBeVisible();
  await app.button('Try Visa ending 0008 again').click();
  await expect(app.text(/^Try 2 failed too: Visa ending 0008 was declined/)).toBeVisible();

  await sandbox.faults({ payments: 'unreachable' });
  await app.button('Try Visa ending 0008 again').click();
  await expect(app.text('Your payment of $5.00 is delayed')).toBeVisible();
  await expect(app.button('Update card')).toBeHidden();
  await app.openTab('Account');
  await expect(app.button(/another card|Retry this card/)).toBeHidden();
  await sandbox.advance(3600);
  await sandbox.faults({});
  await app.button('Try now').click();
  await expect(app.text('Your payment of $5.00 is delayed')).toBeHidden();
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);
});

test('a trip that ends with a failed default says that no card was tried', async ({
  app,
  sandbox,
  rider,
  trip,
}) => {
  const other = await succeeded(activate(rider, await approvedVehicle(sandbox, rider)));
  await addCard(sandbox, rider);
  await sandbox.faults({ payments: 'decline' });
  await succeeded(end(rider, other.id));
  await sandbox.advance(0);
  await sandbox.faults({});
  await succeeded(end(rider, trip.id));
  await sandbox.advance(0);

  await app.launchAs(rider);
  await app.open('View receipt', 'Receipt');
  await expect(app.text(/^For \$5\.00 of it: No card was tried/)).toBeVisible();
  await app.button('Pay with Mastercard ending 4444').click();
  await expect(app.fact('Paid with Mastercard ending 4444')).toHaveText('$5.00');
});
