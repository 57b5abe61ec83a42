import { randomInt, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { dumpTables } from '../../tests/support/table-dump';
import { activate, addVehicle, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';
import { addressDigest } from '../auth/forget-address';
import { customers, paymentMethods } from '../db/schema/cards';
import { profiles, users } from '../db/schema/riders';
import { eraseRider } from './erase';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => world.close());

const DAY_S = 86_400;
const serial = (prefix) => `${prefix}${randomInt(10 ** 11, 10 ** 12)}`;
const requestOf = async ({ userId }) =>
  (await world.insurer.get('/insurer/deletion-requests')).body.items.find(
    (item) => item.userId === userId,
  );

/** The labels of the values that appear in any table of any schema, or in the logs. */
async function traces(values: Record<string, string>): Promise<string[]> {
  const dump = await dumpTables(world.ctx.db);
  expect(Object.keys(dump)).toContain('pgboss.job');
  const everything = [...world.logs, ...Object.values(dump)].join('\n').toLowerCase();
  return Object.keys(values).filter((label) => everything.includes(values[label].toLowerCase()));
}

async function storedPhotos(urls: string[]): Promise<string[]> {
  const files = (await readdir(world.ctx.config.photos.directory, { recursive: true })).join();
  return urls.filter((url) => files.includes(url.split('/').at(-1)));
}

let marked = 0;

/** A rider whose every value is their own, with a vehicle that was never covered. */
async function markedRider() {
  const rider = await world.rider();
  await world.signIn(rider.email);
  const { db } = world.ctx;
  marked += 1;
  const profile = {
    fullName: serial('Test Rider '),
    nationalId: serial('ID'),
    licenceNumber: serial('DL'),
    phone: `+120255540${10 + marked}`,
    birthDate: `19${40 + marked}-03-17`,
    licenceExpiry: `20${70 + marked}-03-17`,
  };
  await succeeded(rider.put('/profile', profile));
  const spare = await approvedVehicle(world, rider, { plate: serial('P'), model: serial('M') });
  const failed = await succeeded(activate(rider, spare));
  await succeeded(rider.post(`/sessions/${failed.id}/abandon`, {}));
  const earlyAbandon = randomUUID();
  await succeeded(rider.post(`/sessions/${earlyAbandon}/abandon`, {}));
  const reason = serial('Reason ');
  await succeeded(
    world.insurer.post(`/insurer/vehicles/${spare.id}/decision`, { status: 'rejected', reason }),
  );
  const setup = await succeeded(rider.post('/card-setups', {}));

  const own = async (table, column) =>
    (await db.select().from(table).where(eq(column, rider.userId)))[0];
  const { nationalIdSealed, nationalIdDigest, licenceNumberSealed } = await own(
    profiles,
    profiles.userId,
  );
  const { consentId, providerMethodId } = await own(paymentMethods, paymentMethods.userId);
  const { fullName, birthDate, licenceExpiry, nationalId, licenceNumber, phone } = profile;
  return {
    rider,
    profile,
    neverInTheClear: { nationalId, licenceNumber },
    identity: {
      fullName,
      birthDate,
      licenceExpiry,
      nationalIdSealed,
      nationalIdDigest,
      licenceNumberSealed,
    },
    erased: {
      email: rider.email,
      addressDigest: addressDigest(world.ctx, rider.email),
      authId: (await own(users, users.id)).authId,
      customerId: (await own(customers, customers.userId)).customerId,
      setupIntentId: setup.intentId,
      phone,
      consentId,
      providerMethodId,
      earlyAbandon,
      reason,
      sparePlate: spare.plate,
      spareVin: spare.vin,
      spareModel: spare.model,
    },
    erasedPhotos: [spare.registrationPhotoUrl, failed.photoFrontUrl, failed.photoRearUrl],
  };
}

async function eraseAfterWaiting(rider) {
  await succeeded(rider.post('/deletion-requests', {}));
  await world.advance(7 * DAY_S - 300);
  // Signing in during the wait leaves rows of its own.
  await world.signIn(rider.email);
  await world.anonymous.post('/auth/code', { email: rider.email });
  await world.advance(300);
}

test('nothing personal stays of a rider who never had cover, and the address starts afresh', async () => {
  const bystander = await markedRider();
  const { rider, neverInTheClear, identity, erased, erasedPhotos } = await markedRider();
  const all = { ...identity, ...erased };
  expect(await traces({ ...all, ...neverInTheClear })).toEqual(Object.keys(all));
  expect(await storedPhotos(erasedPhotos)).toEqual(erasedPhotos);
  const deleteUser = vi.spyOn(world.ctx.identity, 'deleteUser');

  await eraseAfterWaiting(rider);
  expect(await requestOf(rider)).toMatchObject({ status: 'done', recordsKept: false });
  expect(await traces({ ...all, ...neverInTheClear })).toEqual([]);
  expect(await storedPhotos(erasedPhotos)).toEqual([]);
  expect(deleteUser).toHaveResolvedTimes(1);
  expect(deleteUser).toHaveBeenCalledWith(erased.authId);
  expect((await world.ctx.processor.readConsent(erased.consentId)).chargeable).toBe(false);

  expect(await traces(bystander.identity)).toEqual(Object.keys(bystander.identity));
  expect(await storedPhotos(bystander.erasedPhotos)).toEqual(bystander.erasedPhotos);
  const afresh = await world.signIn(rider.email);
  expect(afresh.userId).not.toBe(rider.userId);
  expect((await afresh.get('/home')).body).toMatchObject({
    holder: null,
    vehicles: [],
    deletionRequest: null,
  });
});

test('of a rider who had cover only its evidence stays, for the insurer alone, until the purge', async () => {
  const { rider, profile, neverInTheClear, identity, erased, erasedPhotos } = await markedRider();
  const vehicle = await approvedVehicle(world, rider, { plate: serial('K') });
  const session = await succeeded(activate(rider, vehicle));
  await world.faults({ payments: 'decline' });
  await end(rider, session.id);
  await world.advance(0);
  await world.faults({});
  const kept = { ...identity, plate: vehicle.plate, vin: vehicle.vin };
  const keptPhotos = [vehicle.registrationPhotoUrl, session.photoFrontUrl, session.photoRearUrl];
  const search = async () => [
    await traces({ ...kept, ...erased, ...neverInTheClear }),
    await storedPhotos([...keptPhotos, ...erasedPhotos]),
  ];

  await eraseAfterWaiting(rider);
  expect(await requestOf(rider)).toMatchObject({ status: 'done', recordsKept: true });
  expect(await search()).toEqual([Object.keys(kept), keptPhotos]);
  expect((await world.insurer.get(`/insurer/sessions/${session.id}`)).body).toMatchObject({
    chargeStatus: 'declined',
    registrationPhotoUrl: vehicle.registrationPhotoUrl,
    holder: { ...profile, email: null, phone: null },
  });
  expect((await world.insurer.get(`/insurer/vehicles/${vehicle.id}`)).body.plate).toBe(
    vehicle.plate,
  );
  expect((await world.insurer.get(session.photoFrontUrl)).status).toBe(200);

  const returning = await world.rider(rider.email);
  expect((await returning.get(`/sessions/${session.id}`)).status).toBe(404);
  expect((await returning.get(session.photoFrontUrl)).status).toBe(404);
  const asBefore = (await returning.get('/profile')).body;
  const { id } = await addVehicle(returning);
  const flags = async () => (await world.insurer.get(`/insurer/vehicles/${id}`)).body.flags;
  expect(await flags()).toEqual([]);
  await succeeded(
    returning.put('/profile', { ...asBefore, nationalId: profile.nationalId.replace('ID', 'id-') }),
  );
  expect(await flags()).toEqual([
    'national_id_held_by_another_rider',
    'national_id_matches_debt',
    'identity_changed',
  ]);
  await eraseAfterWaiting(returning);

  await world.advance(3643 * DAY_S);
  expect(await search()).toEqual([Object.keys(kept), keptPhotos]);
  await succeeded(world.insurer.patch('/insurer/config', { retentionDays: 3651 }));
  await world.advance(0);
  expect(await search()).toEqual([Object.keys(kept), keptPhotos]);
  await world.advance(DAY_S);
  expect(await search()).toEqual([[], []]);
  expect(await requestOf(rider)).toMatchObject({ status: 'done', recordsKept: false });
  await succeeded(world.insurer.patch('/insurer/config', { retentionDays: null }));
});

test.each([
  ['processor', 'disableConsent'],
  ['identity', 'deleteUser'],
  ['photoStore', 'remove'],
])(
  'when %s.%s fails, others go on and two instances later finish together',
  async (service, call) => {
    const { rider, identity, erased, erasedPhotos } = await markedRider();
    const next = await world.signIn();
    await succeeded(rider.post('/deletion-requests', {}));
    await succeeded(next.post('/deletion-requests', {}));
    const real = world.ctx[service][call];
    const theirs = [erased.consentId, erased.authId, ...erasedPhotos].join();
    const outage = vi
      .spyOn(world.ctx[service], call)
      .mockImplementation((id) =>
        theirs.includes(id) ? Promise.reject(new Error('Outage')) : real(id),
      );

    await world.advance(7 * DAY_S);
    expect([(await requestOf(rider)).status, (await requestOf(next)).status]).toEqual([
      'processing',
      'done',
    ]);
    outage.mockRestore();
    await Promise.all([eraseRider(world.ctx, rider.userId), eraseRider(world.ctx, rider.userId)]);
    expect((await requestOf(rider)).status).toBe('done');
    await world.advance(0);
    const told = (await world.mail(rider.email)).filter(({ subject }) => /erased/.test(subject));
    expect(told).toHaveLength(1);
    expect(await traces({ ...identity, ...erased })).toEqual([]);
    expect(await storedPhotos(erasedPhotos)).toEqual([]);
  },
);
