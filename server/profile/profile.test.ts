import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startWorld } from '../../tests/support/world';
import { policy } from '../db/schema/policy';
import { profiles } from '../db/schema/riders';
import { createKeyring } from '../keyring';
import { readProfile } from './profile';
import { resealProfiles } from './reseal';

const world = await startWorld();
afterAll(() => world.close());
const rider = await world.signIn();

const VALID = {
  fullName: 'Test Rider',
  nationalId: 'AB 123456 C',
  birthDate: '1985-06-15',
  phone: '+447700900123',
  licenceNumber: 'RIDER851234TR9',
  licenceExpiry: '2099-01-31',
};
const save = (changes, client = rider) => client.put('/profile', { ...VALID, ...changes });
const refusedFields = ({ body }) => body.errors?.map(({ field }) => field) ?? [];
const rowOf = async ({ userId }) =>
  (await world.ctx.db.select().from(profiles).where(eq(profiles.userId, userId)))[0];

test('a profile is missing until it is saved, and is its rider’s alone', async () => {
  const [own, other] = [await world.signIn(), await world.signIn()];
  expect((await own.get('/profile')).status).toBe(404);
  await save({ fullName: 'First Draft' }, own);
  const expected = { ...VALID, userId: own.userId, completed: true };
  expect((await save({ userId: other.userId }, own)).body).toEqual(expected);
  expect((await own.get('/profile')).body).toEqual(expected);
  expect((await other.get('/profile')).status).toBe(404);
});

test.each([
  ['fullName', 'Mononym', 'Mononym'],
  ['fullName', '山田 太郎', '山田 太郎'],
  ['fullName', 'علی\u200cرضا', 'علی\u200cرضا'],
  ['fullName', "  Zoe\u0308  O'Test-Rider ", "Zoë O'Test-Rider"],
  ['fullName', '𠮷田', '𠮷田'],
  ['nationalId', 'X1234567-L', 'X1234567-L'],
  ['nationalId', '123.456.789-09', '123.456.789-09'],
  ['nationalId', 'A123456(7)', 'A123456(7)'],
  ['nationalId', 'ÑA&O800101HD1', 'ÑA&O800101HD1'],
  ['licenceNumber', '77 АВ 123456', '77 АВ 123456'],
  ['phone', '+44 (0)7700 900123', '+447700900123'],
  ['phone', '(202) 555-0123', '2025550123'],
  ['phone', '(+34) 600 00 00 00', '+34600000000'],
  ['phone', '＋８１ ９０ １２３４ ５６７８', '+819012345678'],
  ['phone', '٠٥٠ ١٢٣ ٤٥٦٧', '0501234567'],
])('%s %j is saved as %j', async (field, typed, saved) => {
  expect((await save({ [field]: typed })).status).toBe(200);
  expect((await rider.get('/profile')).body[field]).toBe(saved);
});

test.each([
  ...Object.keys(VALID).flatMap((field) =>
    [undefined, ' ', 7, `${VALID[field]}\0`, `${VALID[field]}\ud800`, '1'.repeat(300)].map(
      (value) => [field, value],
    ),
  ),
  ['nationalId', '- -'],
  ['phone', 'call me'],
  ['birthDate', '1985-02-30'],
  ['birthDate', '0000-01-01'],
  ['birthDate', '15/06/1985'],
  ['licenceExpiry', '2001-01-01'],
])('refuses %s (case %#) by name and changes nothing', async (field, value) => {
  const before = await rowOf(rider);
  const reply = await save({ [field]: value });
  expect([reply.status, refusedFields(reply)]).toEqual([422, [field]]);
  expect(await rowOf(rider)).toEqual(before);
});

test('dates are judged in the insurer’s time zone, and a licence through its last day', async () => {
  const year = new Date().getUTCFullYear() + 1;
  const now = vi.spyOn(world.ctx.clock, 'now').mockReturnValue(Date.UTC(year, 5, 15, 20));
  const inZone = (timeZone) => world.ctx.db.update(policy).set({ timeZone });
  onTestFinished(async () => {
    now.mockRestore();
    await inZone('UTC');
  });
  const dates = { birthDate: `${year - 18}-06-16`, licenceExpiry: `${year}-06-15` };
  expect(refusedFields(await save(dates))).toEqual(['birthDate']);
  await inZone('Asia/Tokyo');
  expect(refusedFields(await save(dates))).toEqual(['licenceExpiry']);
});

test('document numbers are sealed, and compared without case or separators', async () => {
  const other = await world.signIn();
  await save({});
  await save({ nationalId: 'ab-123456-c' }, other);
  const [own, others] = [await rowOf(rider), await rowOf(other)];
  expect(JSON.stringify([own, world.logs])).not.toMatch(/AB 123456|RIDER851234/);
  expect(own.nationalIdDigest).toBe(others.nationalIdDigest);
});

test('a rider who asked for deletion cannot change the profile', async () => {
  const leaving = await world.signIn();
  await leaving.post('/deletion-requests', {});
  const reply = await save({}, await world.signIn(leaving.email));
  expect(reply).toMatchObject({ status: 409, body: { code: 'deletion_requested' } });
});

test('after resealing, the old data key is no longer needed', async () => {
  await save({});
  const { db, config } = world.ctx;
  const withKeys = (keys) => ({ ...world.ctx, keyring: createKeyring(config.secret, keys) });
  const newKey = randomBytes(32);
  await expect(readProfile(withKeys([newKey]), db, rider.userId)).rejects.toThrow('Data key');

  const rotated = withKeys([newKey, ...config.dataKeys]);
  expect(await resealProfiles(rotated)).toBe(await db.$count(profiles));
  expect(await resealProfiles(rotated)).toBe(0);
  expect(await readProfile(withKeys([newKey]), db, rider.userId)).toMatchObject(VALID);
});
