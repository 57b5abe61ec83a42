import { afterAll, expect, test } from 'vitest';
import { exchangeCustomToken } from '../../sandbox/riders';
import { succeeded } from '../../tests/support/client';
import { freshEmail } from '../../tests/support/controls';
import { startWorld } from '../../tests/support/world';
import { reviewCodes } from '../db/schema/sign-in';
import { createReviewCode, readReviewAccount, revokeReviewCode } from './review-code';

const world = await startWorld();
afterAll(() => world.close());

const verify = (email, code) => world.anonymous.post('/auth/verify', { email, code });
async function signIn(email, code) {
  const { customToken } = await succeeded(verify(email, code));
  return world.client(await exchangeCustomToken(world.url, customToken));
}

test('no account has a review code until one is given, and only an account can be', async () => {
  expect(await createReviewCode(world.ctx, freshEmail())).toBeNull();
  expect(await readReviewAccount(world.ctx.db)).toBeUndefined();
  expect(await revokeReviewCode(world.ctx)).toBe(false);
});

test('it signs in again and again, through a lockout and a sign-out, until it is revoked', async () => {
  const { email, userId } = await world.signIn();
  const code = await createReviewCode(world.ctx, email);
  const stored = await world.ctx.db.select().from(reviewCodes);
  const first = await signIn(email, code.replace(/\d{4}/g, '$& '));
  await succeeded(first.post('/account/confirmation/verify', { code }));
  await succeeded(first.post('/account/sign-out-everywhere', {}));
  expect((await verify((await world.signIn()).email, code)).body.code).toBe('code_invalid');
  for (let n = 0; n < 5; n += 1) await verify(email, '0'.repeat(24));
  const second = await signIn(email, code);
  expect((await succeeded(second.get('/home'))).user.id).toBe(userId);

  expect(await revokeReviewCode(world.ctx)).toBe(true);
  expect((await second.get('/home')).status).toBe(401);
  await world.advance(3600);
  expect((await verify(email, code)).body.code).toBe('code_invalid');
  const { items } = await succeeded(world.insurer.get(`/insurer/audit?subjectId=${userId}`));
  expect(items.map(({ action }) => action.replace('rider.review_code_', ''))).toEqual([
    'revoked',
    'used',
    'used',
    'used',
    'created',
  ]);
  expect(JSON.stringify([stored, items, world.logs])).not.toContain(code);
});

test('a new code takes the place of the last, and erasure ends it', async () => {
  const [earlier, later] = [await world.signIn(), await world.signIn()];
  const replaced = await createReviewCode(world.ctx, earlier.email);
  const code = await createReviewCode(world.ctx, later.email);
  expect((await verify(earlier.email, replaced)).status).toBe(400);

  await succeeded((await signIn(later.email, code)).post('/deletion-requests', {}));
  await world.advance(8 * 24 * 3600);
  expect((await verify(later.email, code)).status).toBe(400);
  expect(await readReviewAccount(world.ctx.db)).toBeUndefined();
});
