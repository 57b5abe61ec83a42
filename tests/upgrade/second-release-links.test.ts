import { expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../support/client';
import { wordsAt } from '../support/documents';
import { openRelease } from './release';
import { receiptLink } from './second-release/sandbox.json';

const HOLDER = '95297cef-5c6f-4842-87b6-dadc0416beb0';

test('a link that 2.0.0 made opens without the card, until its holder signs out everywhere', async () => {
  const world = await openRelease('second-release');
  onTestFinished(() => world.close());
  const url = `${world.url}${receiptLink}`;
  expect(await wordsAt(url)).toContain('Paid by card US$180.00 Refunded −US$20.00');

  const rider = await world.rider('credited@example.com');
  await succeeded(rider.post('/account/sign-out-everywhere', {}));
  expect(await wordsAt(url)).toContain('This link does not work');
});

test('a link that a request for deletion had closed stays closed', async () => {
  const asked = `update public.deletion_requests set user_id = '${HOLDER}';`;
  const world = await openRelease('second-release', asked);
  onTestFinished(() => world.close());
  expect(await wordsAt(`${world.url}${receiptLink}`)).toContain('This link does not work');
});
