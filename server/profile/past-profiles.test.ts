import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { activate, addVehicle, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';
import { pastProfiles } from '../db/schema/riders';
import { createKeyring } from '../keyring';
import { toProfile } from './profile';
import { resealProfiles } from './reseal';

const WAIT_S = 8 * 86_400;

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

async function becomes(rider, nationalId) {
  await succeeded(
    rider.put('/profile', { ...(await succeeded(rider.get('/profile'))), nationalId }),
  );
}
const idOnTrip = async ({ id }) =>
  (await succeeded(world.insurer.get(`/insurer/sessions/${id}`))).holder.nationalId;
const archived = (rider) =>
  world.ctx.db.select().from(pastProfiles).where(eq(pastProfiles.userId, rider.userId));

test('each trip keeps the identity that it started with, and erasure keeps no other', async () => {
  const rider = await world.rider();
  const trips = [];
  for (const [nationalId, verb] of [
    ['A1', 'end'],
    ['B2', 'abandon'],
    ['C3', 'end'],
    ['D4', 'end'],
  ]) {
    await becomes(rider, 'never used');
    await becomes(rider, nationalId);
    trips.push(await succeeded(activate(rider, await approvedVehicle(world, rider))));
    await succeeded(rider.post(`/sessions/${trips.at(-1).id}/${verb}`, {}));
  }
  expect(await Promise.all(trips.map(idOnTrip))).toEqual(['A1', 'B2', 'C3', 'D4']);

  await succeeded(rider.post('/deletion-requests'));
  await world.advance(WAIT_S);
  expect(await Promise.all([trips[0], trips[2], trips[3]].map(idOnTrip))).toEqual([
    'A1',
    'C3',
    'D4',
  ]);
  expect(await archived(rider)).toHaveLength(2);
});

test('a debt is matched by the id that its trip had', async () => {
  const [debtor, applicant] = [await world.rider(), await world.rider()];
  await becomes(debtor, 'OWES-1');
  const trip = await succeeded(activate(debtor, await approvedVehicle(world, debtor)));
  await world.faults({ payments: 'decline' });
  await end(debtor, trip.id);
  await world.advance(0);
  await world.faults({});
  await becomes(debtor, 'SOMEONE-ELSE');

  await becomes(applicant, 'owes 1');
  const { id } = await addVehicle(applicant);
  expect((await world.insurer.get(`/insurer/vehicles/${id}`)).body.flags).toEqual([
    'national_id_matches_debt',
    'identity_changed',
  ]);
});

test('a new data key reseals past profiles too', async () => {
  const rider = await world.rider();
  await becomes(rider, 'BEFORE');
  await succeeded(activate(rider, await approvedVehicle(world, rider)));
  await becomes(rider, 'AFTER');

  const { db, config } = world.ctx;
  const newKey = randomBytes(32);
  await resealProfiles({ db, keyring: createKeyring(config.secret, [newKey, ...config.dataKeys]) });
  const keyring = createKeyring(config.secret, [newKey]);
  expect(toProfile({ keyring }, (await archived(rider))[0]).nationalId).toBe('BEFORE');
});
