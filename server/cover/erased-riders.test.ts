import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import type { Rider } from '../../tests/support/controls';
import { DAY_S, HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { startAgain, startTrip } from '../../tests/support/started-trip';
import { addVehicle, end } from '../../tests/support/trips';

useWorld();

/** Erases the account, and resolves to a way to read the flags of a new one with its national ID. */
async function eraseAndReturn(rider: Rider) {
  const { nationalId } = await succeeded(rider.get('/profile'));
  await succeeded(rider.post('/deletion-requests', {}));
  await world.advance(8 * DAY_S);
  const again = await world.rider();
  await succeeded(again.patch('/profile', { nationalId }));
  const { id } = await addVehicle(again);
  return async () =>
    (await succeeded(world.insurer.get(`/insurer/vehicles/${id}`))).flags.filter((flag) =>
      flag.includes('matches'),
    );
}

const statusOf = async ({ id }) => (await world.insurer.get(`/insurer/sessions/${id}`)).status;

test('voided cover that ran over five minutes is kept, and its doubt flags a new account', async () => {
  const prompt = await startTrip({ seen: false });
  await prompt.tell('abandon');
  const late = await startAgain(prompt, false);
  await world.advance(71 * HOUR_S);
  await late.tell('abandon');
  const flags = await eraseAndReturn(late.rider);
  expect([await statusOf(prompt), await statusOf(late)]).toEqual([404, 200]);
  expect((await world.insurer.get(late.photoFrontUrl)).status).toBe(200);
  expect(await flags()).toEqual(['national_id_matches_doubt']);
});

test('an off for an erased account is told that there is nothing to end, and a forged one is not', async () => {
  const trip = await startTrip();
  await world.advance(73 * HOUR_S);
  await eraseAndReturn(trip.rider);
  const off = (id: string) => end(world.client(trip.endToken), id, trip.after(60));
  expect((await off(trip.id)).body.code).toBe('not_found');
  expect((await off(randomUUID())).status).toBe(401);
});

test('a hold is kept without any trip, and flags a new account until the purge', async () => {
  const rider = await world.rider();
  await succeeded(
    world.insurer.put(`/insurer/riders/${rider.userId}/hold`, { reason: 'Forged licence' }),
  );
  const flags = await eraseAndReturn(rider);
  expect(await flags()).toEqual(['national_id_matches_hold']);

  await succeeded(world.insurer.patch('/insurer/config', { retentionDays: 1 }));
  await world.advance(2 * DAY_S);
  expect(await flags()).toEqual([]);
  expect(await succeeded(world.insurer.get(`/insurer/riders/${rider.userId}`))).toMatchObject({
    holds: [],
    holder: null,
  });
});
