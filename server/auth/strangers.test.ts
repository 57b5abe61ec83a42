import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { latestCode } from '../../sandbox/riders';
import { succeeded } from '../../tests/support/client';
import { freshEmail } from '../../tests/support/controls';
import { startWorld } from '../../tests/support/world';
import { signInCodes } from '../db/schema/sign-in';
import { countUse, networkDigest } from '../http/rate-limit';
import { redeemCode } from './codes';
import { codesOf } from './forget-address';

const world = await startWorld();
afterAll(() => world.close());
afterEach(() => vi.restoreAllMocks());

const MINUTE_MS = 60_000;
/** Only the tests move the time, and each begins once the last one's counts have run out. */
let nowMs = world.ctx.clock.now();
beforeEach(() => {
  nowMs += 120 * MINUTE_MS;
  vi.spyOn(world.ctx.clock, 'now').mockImplementation(() => nowMs);
});

const WRONG = '0'.repeat(24);
const ask = (email, phoneTokens?) => world.anonymous.post('/auth/code', { email, phoneTokens });
const verify = (email, code, phoneTokens?) =>
  world.anonymous.post('/auth/verify', { email, code, phoneTokens });
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const judged = (outcomes) => outcomes.filter((outcome) => outcome === 'code_invalid').length;
const guessFrom = (ip, email, code = WRONG, knownPhone?) =>
  redeemCode(world.ctx, { email, code, ip, knownPhone }).then(
    () => 'signed_in',
    (refusal) => refusal.code,
  );

async function signIn(email, phoneTokens?) {
  await succeeded(ask(email, phoneTokens));
  return verify(email, latestCode(await world.mail(email)), phoneTokens);
}
const tokenFor = async (email) => (await succeeded(signIn(email))).phoneToken;

test('under a stranger’s requests an inbox gets twelve codes an hour, and the last one works', async () => {
  const email = freshEmail();
  for (let minute = 0; minute < 60; minute += 1) {
    expect((await ask(email)).status).toBe(200);
    nowMs += MINUTE_MS;
  }
  const inbox = await world.mail(email);
  expect(inbox).toHaveLength(12);
  await succeeded(ask(email));
  nowMs += 4.9 * MINUTE_MS;
  expect((await verify(email, latestCode(inbox))).status).toBe(200);
});

test('a network that has used up its e-mails still serves a waiting code and a known phone', async () => {
  const [known, waiting] = [freshEmail(), freshEmail()];
  const token = await tokenFor(known);
  await succeeded(ask(waiting));
  const rule = { name: 'codes-asked', max: 600, windowMs: 10 * MINUTE_MS };
  const network = networkDigest(world.ctx, '127.0.0.1');
  await times(598, () => countUse(world.ctx.db, network, rule, nowMs));

  expect((await ask(freshEmail())).status).toBe(429);
  expect([(await signIn(waiting)).status, (await signIn(known, [token])).status]).toEqual([
    200, 200,
  ]);
});

test('twenty wrong codes lock out every phone but one that has signed in to that address', async () => {
  const email = freshEmail();
  const [own, forAnother] = [await tokenFor(email), await tokenFor(freshEmail())];
  await times(20, (n) => guessFrom(`192.0.2.${n}`, email));
  for (const tokens of [undefined, [forAnother], [`x${own}`, 'nonsense', '']]) {
    expect((await signIn(email, tokens)).body.code).toBe('code_locked');
  }
  expect((await signIn(email, [forAnother, own])).body.phoneToken).toBe(own);
});

test('a signed-in phone can ask for its token, and gets the same one each time', async () => {
  const rider = await world.signIn();
  const { phoneToken } = await succeeded(rider.get('/account/phone-token'));
  expect(await succeeded(rider.get('/account/phone-token'))).toEqual({ phoneToken });
  await times(20, (n) => guessFrom(`192.0.2.${n}`, rider.email));
  expect((await signIn(rider.email, [phoneToken])).status).toBe(200);
});

test('a signed-in rider can confirm who they are while strangers are locked out', async () => {
  const rider = await world.signIn();
  await times(20, (n) => guessFrom(`192.0.2.${n}`, rider.email));
  await succeeded(rider.post('/account/confirmation/code', {}));
  const code = latestCode(await world.mail(rider.email));
  await succeeded(rider.post('/account/confirmation/verify', { code }));
});

test('a known phone has five tries of its own, which lock out no other phone', async () => {
  const email = freshEmail();
  const [lost, kept] = [await tokenFor(email), await tokenFor(email)];
  const outcomes = await times(8, async () => (await verify(email, WRONG, [lost])).body.code);
  expect(judged(outcomes)).toBe(5);
  expect([(await signIn(email, [kept])).status, (await signIn(email)).status]).toEqual([200, 200]);
});

test('one network’s chance of getting into an account is at most 1 in 5,000 in any hour', async () => {
  const ip = '203.0.113.9';
  const target = freshEmail();
  let mostLiveCodes = 0;
  for (let minute = 0; minute <= 15; minute += 1) {
    await ask(target);
    const rows = await world.ctx.db.select().from(signInCodes).where(codesOf(world.ctx, target));
    const live = rows.filter(({ expiresAt }) => expiresAt.getTime() > nowMs);
    mostLiveCodes = Math.max(mostLiveCodes, live.length);
    nowMs += MINUTE_MS;
  }

  // One guess starts any count of the hour, and the rest crowd around the moment that it ends.
  await guessFrom(ip, freshEmail());
  nowMs += 59 * MINUTE_MS;
  const outcomes = await times(90, () => guessFrom(ip, freshEmail()));
  nowMs += 2 * MINUTE_MS;
  outcomes.push(...(await times(30, () => guessFrom(ip, freshEmail()))));
  outcomes.push(...(await times(30, (n) => guessFrom(ip, target, WRONG, `phone-${n}`))));
  expect((judged(outcomes) * mostLiveCodes) / 1_000_000).toBe(1 / 5000);
});

test('a network of guessers locks out neither its known phones nor another network', async () => {
  const [known, other] = [freshEmail(), freshEmail()];
  const token = await tokenFor(known);
  await times(80, () => verify(freshEmail(), WRONG));
  expect((await signIn(other)).body.detail).toBe('Too many wrong codes. Try again in 60 minutes.');
  expect((await signIn(known, [token])).status).toBe(200);
  expect(await guessFrom('192.0.2.1', other, latestCode(await world.mail(other)))).toBe(
    'signed_in',
  );
  nowMs += 60 * MINUTE_MS;
  expect((await signIn(other)).status).toBe(200);
});
