import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { claimsOf, unsignedToken } from '../../sandbox/firebase/tokens';
import { exchangeCustomToken, latestCode } from '../../sandbox/riders';
import { succeeded } from '../../tests/support/client';
import { freshEmail } from '../../tests/support/controls';
import { activate, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';
import { addressChanges, users } from '../db/schema/riders';
import { packagePath } from '../package-root';
import { changeEmail } from './change-email';

const world = await startWorld();
afterAll(() => world.close());
afterEach(() => vi.restoreAllMocks());

const codeIn = async (email) => latestCode(await world.mail(email));
const emailOf = async (rider) => (await succeeded(rider.get('/home'))).user.email;
const changeEmailsTo = async (email) =>
  (await world.mail(email)).filter(({ subject }) => subject.includes('has been changed'));
async function askToMove(rider, email = freshEmail()) {
  await succeeded(rider.post('/account/email/code', { email }));
  return { email, code: await codeIn(email) };
}
const move = (rider, proof) => rider.post('/account/email/verify', proof);
async function storedAs(email) {
  const values = { email, authId: randomUUID(), createdAt: new Date(world.ctx.clock.now()) };
  return (await world.ctx.db.insert(users).values(values).returning())[0].id;
}
/** The mailbox is the same, however the address is spelt. */
async function userSignedInAs(email, mailbox) {
  await succeeded(world.anonymous.post('/auth/code', { email }));
  const code = await codeIn(mailbox);
  const { customToken } = await succeeded(world.anonymous.post('/auth/verify', { email, code }));
  const token = await exchangeCustomToken(world.url, customToken);
  return (await succeeded(world.client(token).get('/home'))).user.id;
}

test('a domain is one account in Unicode and in Punycode', async () => {
  const [unicode, punycode] = ['moto@müller.example', 'moto@xn--mller-kva.example'];
  expect(await userSignedInAs(punycode, unicode)).toBe(await userSignedInAs(unicode, unicode));
});

test('an account stored in Punycode opens in either spelling', async () => {
  const [unicode, punycode] = ['old@müller.example', 'old@xn--mller-kva.example'];
  const id = await storedAs(punycode);
  expect([await userSignedInAs(unicode, unicode), await userSignedInAs(punycode, unicode)]).toEqual(
    [id, id],
  );
});

test('two stored accounts of one mailbox each open in their own spelling', async () => {
  const [unicode, punycode] = ['twin@müller.example', 'twin@xn--mller-kva.example'];
  const ids = [await storedAs(unicode), await storedAs(punycode)];
  expect([await userSignedInAs(unicode, unicode), await userSignedInAs(punycode, unicode)]).toEqual(
    ids,
  );
});

test('an account stored with a pasted variation selector opens after its migration', async () => {
  const pasted = await storedAs('pasted@example.com\ufe0d');
  const [clean] = [await storedAs('both@example.com'), await storedAs('both\ufe0d@example.com')];
  const migration = readFileSync(packagePath('server/db/migrations/0006_account.sql'), 'utf8');
  await world.ctx.db.execute(sql.raw(migration.split('--> statement-breakpoint').at(-1)));
  expect(await userSignedInAs('pasted@example.com\ufe0d', 'pasted@example.com')).toBe(pasted);
  expect(await userSignedInAs('both@example.com', 'both@example.com')).toBe(clean);
});

test('signing out everywhere refuses every token and code so far, and off still works', async () => {
  const rider = await world.rider();
  const trip = await succeeded(activate(rider, await approvedVehicle(world, rider)));
  const { email } = rider;
  await world.anonymous.post('/auth/code', { email });
  const attempt = { email, code: await codeIn(email), attemptId: randomUUID() };
  const { customToken } = await succeeded(world.anonymous.post('/auth/verify', attempt));

  await succeeded(rider.post('/account/sign-out-everywhere', {}));
  const lostPhone = world.client(await exchangeCustomToken(world.url, customToken));
  expect([(await rider.get('/home')).status, (await lostPhone.get('/home')).status]).toEqual([
    401, 401,
  ]);
  expect((await world.anonymous.post('/auth/verify', attempt)).body.code).toBe('code_invalid');
  expect((await end(world.client(trip.endToken), trip.id)).body.state).toBe('ended');
  expect((await world.signIn(email)).userId).toBe(rider.userId);
});

test('an address changes with a code to the new one, and the old one is told once', async () => {
  const rider = await world.signIn();
  const proof = await askToMove(rider);
  expect(
    (await move(rider, { ...proof, code: proof.code === '000000' ? '000001' : '000000' })).body
      .code,
  ).toBe('code_invalid');
  expect(await emailOf(rider)).toBe(rider.email);

  await succeeded(move(rider, proof));
  await succeeded(move(rider, proof));
  await world.advance(0);
  expect(await emailOf(rider)).toBe(proof.email);
  const told = await changeEmailsTo(rider.email);
  expect(told).toHaveLength(1);
  expect(told[0].text).not.toContain(proof.email);
  expect(await world.ctx.db.select().from(addressChanges)).toEqual([]);
  expect((await world.signIn(proof.email)).userId).toBe(rider.userId);
  expect((await world.signIn(rider.email)).userId).not.toBe(rider.userId);
});

test('codes that others ask for an address do not void its sign-in code', async () => {
  const email = freshEmail();
  await succeeded(world.anonymous.post('/auth/code', { email }));
  const code = await codeIn(email);
  for (let n = 0; n < 4; n += 1) {
    await succeeded((await world.signIn()).post('/account/email/code', { email }));
  }
  expect((await world.anonymous.post('/auth/verify', { email, code })).status).toBe(200);
});

test('a code works for its own purpose and rider alone, and not after signing out everywhere', async () => {
  const [rider, other] = [await world.signIn(), await world.signIn()];
  const proof = await askToMove(rider);
  expect((await world.anonymous.post('/auth/verify', proof)).body.code).toBe('code_invalid');
  expect((await move(other, proof)).body.code).toBe('code_invalid');
  await succeeded(rider.post('/account/sign-out-everywhere', {}));
  expect((await move(await world.signIn(rider.email), proof)).body.code).toBe('code_invalid');
});

test('that an address has an account is told only to someone who can read its mail', async () => {
  const [rider, other] = [await world.signIn(), await world.rider()];
  const proof = await askToMove(rider, other.email);
  expect(await move(rider, proof)).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  expect(await emailOf(rider)).toBe(rider.email);
});

test('an account that was only signed in to gives way to a move, and its phone is signed out', async () => {
  const [rider, stray] = [await world.rider(), await world.signIn()];
  await succeeded(move(rider, await askToMove(rider, stray.email)));
  expect((await world.signIn(stray.email)).userId).toBe(rider.userId);
  expect((await stray.get('/home')).status).toBe(401);
  expect((await world.insurer.get(`/insurer/riders/${stray.userId}`)).status).toBe(404);
});

test('an account with a hold and nothing else does not give way', async () => {
  const [rider, held] = [await world.signIn(), await world.signIn()];
  await succeeded(world.insurer.put(`/insurer/riders/${held.userId}/hold`, { reason: 'Checks' }));
  expect((await move(rider, await askToMove(rider, held.email))).body.code).toBe('email_taken');
});

test('strangers who ask to move to an address neither flood it nor block its owner', async () => {
  const email = freshEmail();
  for (let n = 0; n < 3; n += 1) await askToMove(await world.signIn(), email);
  const rider = await world.signIn();
  const proof = await askToMove(rider, email);
  expect(await world.mail(email)).toHaveLength(1);
  await succeeded(move(rider, proof));
});

const SIGN_OUTS = [
  ['the rider', (rider) => rider.post('/account/sign-out-everywhere', {})],
  ['the insurer', ({ userId }) => world.insurer.post(`/insurer/riders/${userId}/sign-out`, {})],
  ['a deletion request', (rider) => rider.post('/deletion-requests', {})],
];

test.each(SIGN_OUTS)(
  'a sign-out by %s, repeated after a restore, brings no token back',
  async (_, signOut) => {
    const revoke = vi.spyOn(world.ctx.identity, 'revoke').mockResolvedValue();
    const first = await world.signIn();
    const row = eq(users.id, first.userId);
    const [dumped] = await world.ctx.db.select().from(users).where(row);
    await succeeded(signOut(first));
    expect(revoke).toHaveBeenCalledWith(dumped.authId);
    const stolen = await world.signIn(first.email);
    await succeeded(stolen.post('/deletion-requests/withdrawal', {}));
    await succeeded(signOut(stolen));
    await succeeded((await world.signIn(first.email)).post('/deletion-requests/withdrawal', {}));

    await world.ctx.db.update(users).set(dumped).where(row);
    expect((await stolen.get('/home')).status).toBe(401);
    await succeeded(signOut(await world.signIn(first.email)));
    expect([(await first.get('/home')).status, (await stolen.get('/home')).status]).toEqual([
      401, 401,
    ]);
  },
);

test.each([
  ...SIGN_OUTS,
  [
    'a change of address',
    ({ userId }) => world.insurer.put(`/insurer/riders/${userId}/email`, { email: freshEmail() }),
  ],
])('a sign-out by %s works while Firebase is down, and reaches it later', async (_, signOut) => {
  const revoke = vi.spyOn(world.ctx.identity, 'revoke').mockRejectedValue(new Error('Down'));
  const rider = await world.signIn();
  await succeeded(signOut(rider));
  expect((await rider.get('/home')).status).toBe(401);
  await world.advance(0);

  revoke.mockClear().mockResolvedValue();
  await world.advance(60);
  const [{ authId }] = await world.ctx.db.select().from(users).where(eq(users.id, rider.userId));
  expect(revoke.mock.calls).toEqual([[authId]]);
});

test('the insurer’s change of address signs out every phone', async () => {
  const rider = await world.signIn();
  const change = { userId: rider.userId, email: freshEmail(), by: 'insurer' };
  await world.ctx.db.transaction((tx) => changeEmail(world.ctx, tx, change));
  await world.advance(0);
  expect((await rider.get('/home')).status).toBe(401);
  expect(await changeEmailsTo(rider.email)).toMatchObject([
    { text: expect.stringContaining('support') },
  ]);
  expect((await world.signIn(change.email)).userId).toBe(rider.userId);
});

test('ten minutes after sign-in, a change of address and an export need a code', async () => {
  const rider = await world.rider();
  const statuses = async (client) => [
    (await client.get('/account/export')).status,
    (await client.post('/account/email/code', { email: freshEmail() })).status,
  ];
  await world.advance(9 * 60);
  expect(await statuses(rider)).toEqual([200, 200]);
  await world.advance(61);
  expect(await statuses(rider)).toEqual([403, 403]);
  expect((await rider.get('/account/export')).body.code).toBe('confirmation_required');

  await succeeded(rider.post('/account/confirmation/code', {}));
  const code = await codeIn(rider.email);
  const { customToken } = await succeeded(rider.post('/account/confirmation/verify', { code }));
  const confirmed = world.client(await exchangeCustomToken(world.url, customToken));
  expect(await statuses(confirmed)).toEqual([200, 200]);
  expect(await statuses(rider)).toEqual([403, 403]);
  expect(await statuses(await world.rider(rider.email))).toEqual([200, 200]);
});

test('a token from before sign-ins were dated works, and is not recent', async () => {
  const { token } = await world.signIn();
  const undated = world.client(unsignedToken({ ...claimsOf(token), signedInAtMs: undefined }));
  expect([
    (await undated.get('/vehicles')).status,
    (await undated.get('/account/export')).status,
  ]).toEqual([200, 403]);
});

test('changes of address and exports are limited, and the refusal gives the wait', async () => {
  const rider = await world.signIn();
  for (let n = 0; n < 10; n += 1) await askToMove(rider);
  expect(await rider.post('/account/email/code', { email: freshEmail() })).toMatchObject({
    status: 429,
    body: { detail: 'Too many attempts. Try again in 24 hours.' },
  });
  for (let n = 0; n < 5; n += 1) await succeeded(rider.get('/account/export'));
  await world.advance(8 * 60);
  expect((await rider.get('/account/export')).body.detail).toBe(
    'Too many attempts. Try again in 52 minutes.',
  );
});
