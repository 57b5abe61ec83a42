import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { claimsOf } from '../../sandbox/firebase/tokens';
import { latestCode } from '../../sandbox/riders';
import { freshEmail } from '../../tests/support/controls';
import { startWorld } from '../../tests/support/world';
import { counters, signInCodes } from '../db/schema/sign-in';
import { createKeyring } from '../keyring';
import { redeemCode } from './codes';
import { addressDigest, codesOf, forgetAddress } from './forget-address';

const world = await startWorld();
afterAll(() => world.close());
afterEach(() => vi.restoreAllMocks());

const ask = (email) => world.anonymous.post('/auth/code', { email });
const verify = (email, code) => world.anonymous.post('/auth/verify', { email, code });
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const howMany = (outcomes, wanted) => outcomes.filter((outcome) => outcome === wanted).length;

async function mailedCode(email = freshEmail()) {
  expect((await ask(email)).status).toBe(200);
  const inbox = await world.mail(email);
  const code = latestCode(inbox);
  return { email, code, mail: inbox.find(({ subject }) => subject.startsWith(code)) };
}
const outcomeFrom = (ip, email, code) =>
  redeemCode(world.ctx, { email, code, ip }).then(
    () => 'signed_in',
    (refusal) => refusal.code,
  );

test('the mailed code signs in, and Firebase is not told the address', async () => {
  const { email, code, mail } = await mailedCode();
  expect(`${mail.subject} ${mail.text}`.match(/\d{6,}/g)).toEqual([code, code]);
  const { status, body } = await verify(email, code);
  expect(status).toBe(200);
  expect(JSON.stringify(claimsOf(body.customToken))).not.toContain(email);
});

test('neither the code nor the address is stored or logged before sign-in', async () => {
  const { email, code } = await mailedCode();
  await verify(email, otherThan(code));
  const rows = await Promise.all([signInCodes, counters].map((t) => world.ctx.db.select().from(t)));
  expect(JSON.stringify([rows, world.logs])).not.toMatch(new RegExp(`${email}|\\b${code}\\b`));
});

test('an address ignores case and outer spaces, and a pasted code may hold spaces', async () => {
  const { email, userId } = await world.signIn();
  await ask(`  ${email.toUpperCase()}\n`);
  const code = latestCode(await world.mail(email));
  const pasted = ` ${code.slice(0, 3)}\u00a0${code.slice(3)} `;
  expect((await verify(` ${email.toUpperCase()}`, pasted)).status).toBe(200);
  expect((await world.signIn(email)).userId).toBe(userId);
});

test('an address in another script signs in', async () => {
  const { email, code } = await mailedCode('ездок@пример.example');
  expect((await verify(email, code)).status).toBe(200);
});

test.each([
  'rider',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'a\0@example.com',
  'a\ud800@example.com',
  `${'a'.repeat(250)}@example.com`,
  42,
])('%j is not an address', async (email) => {
  expect(await ask(email)).toMatchObject({ status: 422, body: { errors: [{ field: 'email' }] } });
});

test('a code works once, even when sent ten times at once', async () => {
  const { email, code } = await mailedCode();
  // Holds each call until all ten have been found to carry the right code.
  const mint = vi.spyOn(world.ctx.identity, 'mintCustomToken').mockImplementation(async () => {
    await vi.waitUntil(() => mint.mock.calls.length === 10, { timeout: 20_000 });
    return 'token';
  });
  const statuses = await times(10, async () => (await verify(email, code)).status);
  expect(howMany(statuses, 200)).toBe(1);
  expect((await verify(email, code)).status).not.toBe(200);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await mailedCode(), await mailedCode()];
  await world.advance(9 * 60);
  expect((await verify(early.email, early.code)).status).toBe(200);
  vi.spyOn(world.ctx.clock, 'now').mockReturnValue(world.ctx.clock.now() + 60_000);
  expect((await verify(late.email, late.code)).body.code).toBe('code_invalid');
});

test('a code is for its own address', async () => {
  const { code } = await mailedCode();
  expect((await verify(freshEmail(), code)).body.code).toBe('code_invalid');
});

test('asking again within five minutes, even at once or after a restart, sends nothing more', async () => {
  const email = freshEmail();
  await times(6, () => ask(email));
  await world.restartServer();
  const { code } = await mailedCode(email);
  const subjects = (await world.mail(email)).map(({ subject }) => subject.slice(0, 6));
  expect(subjects).toEqual([code]);
  expect(await world.ctx.db.$count(signInCodes, codesOf(world.ctx, email))).toBe(1);
  expect((await verify(email, code)).status).toBe(200);
});

test('asking again does not make a code last longer', async () => {
  const { email, code } = await mailedCode();
  await world.advance(4 * 60);
  await ask(email);
  await world.advance(6 * 60);
  expect((await verify(email, code)).body.code).toBe('code_invalid');
});

test.each([
  ['the earlier code still works', 0, 'earlier'],
  ['the later code lasts its own ten minutes', 9 * 60, 'later'],
])('after asking again late, %s', async (_, waitSeconds, which) => {
  const earlier = await mailedCode();
  await world.advance(6 * 60);
  const [, later] = [await mailedCode(earlier.email), await mailedCode(earlier.email)];
  expect(await world.ctx.db.$count(signInCodes, codesOf(world.ctx, earlier.email))).toBe(2);
  await world.advance(waitSeconds);
  expect((await verify(earlier.email, { earlier, later }[which].code)).status).toBe(200);
});

test('once a code is used, the next is sent at once', async () => {
  const { email } = await world.signIn();
  await world.signIn(email);
  expect(await world.mail(email)).toHaveLength(2);
});

test('a spent code works again for the attempt that spent it, and for no other', async () => {
  const { email, code } = await mailedCode();
  const attempt = (attemptId) => world.anonymous.post('/auth/verify', { email, code, attemptId });
  const own = randomUUID();
  await world.faults({ loseReplies: true });
  await expect(attempt(own)).rejects.toThrow();
  await world.faults({});
  expect([(await attempt(randomUUID())).status, (await attempt()).status]).toEqual([400, 400]);
  expect((await attempt(own)).status).toBe(200);
});

test('an e-mail that lands after the code does not stand in for it', async () => {
  const email = freshEmail();
  const { mailer } = world.ctx;
  const send = mailer.send.bind(mailer);
  vi.spyOn(mailer, 'send').mockImplementationOnce(async (mail) => {
    await send(mail);
    await send({ to: email, subject: 'Your receipt', text: 'Plate 123456' });
  });
  expect((await world.signIn(email)).email).toBe(email);
});

test('five wrong tries lock the address for that IP, through a resend and a restart', async () => {
  const { email, code } = await mailedCode();
  await times(4, () => verify(email, otherThan(code)));
  const resent = await mailedCode(email);
  await world.restartServer();
  expect((await verify(email, otherThan(resent.code))).body.code).toBe('code_invalid');

  const locked = await verify(email, resent.code);
  expect(locked).toMatchObject({ status: 429, body: { code: 'code_locked' } });
  expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(3500);
  expect(await outcomeFrom('192.0.2.1', email, resent.code)).toBe('signed_in');
});

test('parallel guesses get five tries, and cannot lock the address elsewhere', async () => {
  const { email, code } = await mailedCode();
  const codes = await times(40, async () => (await verify(email, otherThan(code))).body.code);
  expect([howMany(codes, 'code_invalid'), howMany(codes, 'code_locked')]).toEqual([5, 35]);
  expect(await outcomeFrom('192.0.2.1', email, code)).toBe('signed_in');
});

test('twenty wrong tries lock the address everywhere, for an hour from the last', async () => {
  const { email } = await mailedCode();
  await times(10, (n) => outcomeFrom(`192.0.2.${n}`, email, 'wrong'));
  await world.advance(50 * 60);
  const outcomes = await times(30, (n) => outcomeFrom(`198.51.100.${n}`, email, 'wrong'));
  expect(howMany(outcomes, 'code_invalid')).toBe(10);

  await world.advance(58 * 60);
  const { code } = await mailedCode(email);
  expect((await verify(email, code)).body.detail).toBe(
    'Too many wrong codes. Try again in 2 minutes.',
  );
  await world.advance(2 * 60);
  expect((await verify(email, code)).status).toBe(200);
});

test('the addresses of one IPv6 network count as one IP', async () => {
  const { email, code } = await mailedCode();
  await times(5, (n) => outcomeFrom(`2001:db8::${n + 1}`, email, otherThan(code)));
  expect(await outcomeFrom('2001:db8:0:0:1:2:3:4', email, code)).toBe('code_locked');
  expect(await outcomeFrom('2001:db8:0:1::1', email, code)).toBe('signed_in');
});

test('a code that was mailed before the secret was rotated still signs in', async () => {
  const { email, code } = await mailedCode();
  const { secret, dataKeys } = world.ctx.config;
  const rotated = { ...world.ctx, keyring: createKeyring('the next secret', dataKeys, [secret]) };
  await expect(redeemCode(rotated, { email, code, ip: '192.0.2.1' })).resolves.toMatch(/^ey/);
  expect((await verify(email, code)).body.code).toBe('code_invalid');
});

test('replies are the same whether or not the account exists', async () => {
  async function replies(email) {
    const all = [await ask(email)];
    for (let n = 0; n < 6; n += 1) all.push(await verify(email, '000000'));
    return all.map(({ status, body }) => ({ status, body }));
  }
  expect(await replies((await world.signIn()).email)).toEqual(await replies(freshEmail()));
});

test('a mail outage is a 503 that neither cancels the earlier code nor holds back the next', async () => {
  const { email, code } = await mailedCode();
  await world.advance(5 * 60);
  const send = vi.spyOn(world.ctx.mailer, 'send').mockRejectedValue(new Error('Down'));
  expect([(await ask(email)).status, (await ask(email)).status]).toEqual([503, 503]);
  send.mockRestore();
  await ask(email);
  expect(await world.mail(email)).toHaveLength(2);
  expect((await verify(email, code)).status).toBe(200);
});

test('an address that the mail server refuses for good is the rider’s to correct', async () => {
  const refused = Object.assign(new Error('No such user'), {
    responseCode: 550,
    command: 'RCPT TO',
  });
  vi.spyOn(world.ctx.mailer, 'send').mockRejectedValueOnce(refused);
  const { status, body } = await ask('mistyped@example.com');
  expect([status, body.errors[0].field]).toEqual([422, 'email']);
});

test('a Firebase outage is a 503 that leaves the code usable', async () => {
  const { email, code } = await mailedCode();
  vi.spyOn(world.ctx.identity, 'mintCustomToken').mockRejectedValueOnce(new Error('Down'));
  expect((await verify(email, code)).status).toBe(503);
  expect((await verify(email, code)).status).toBe(200);
});

test('forgetting an address erases its rows, and the sweep erases the rest in time', async () => {
  const { email, code } = await mailedCode();
  await verify(email, otherThan(code));
  const { db } = world.ctx;
  const stored = async () =>
    JSON.stringify([await db.select().from(signInCodes), await db.select().from(counters)]);
  expect(await stored()).toContain(addressDigest(world.ctx, email));
  await forgetAddress(world.ctx, db, email);
  expect(await stored()).not.toContain(addressDigest(world.ctx, email));
  await mailedCode();
  await world.advance(3600);
  expect(await stored()).toBe('[[],[]]');
});
