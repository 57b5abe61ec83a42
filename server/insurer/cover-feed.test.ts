import { expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { activate, approvedVehicle, end, renew } from '../../tests/support/trips';

useWorld();

/** What a national motor insurance database would hold, fed from the events and nothing else. */
const register = new Map();
let cursor = '';

async function feed() {
  await world.advance(0);
  const { items } = await succeeded(
    world.insurer.get(`/insurer/events?limit=200&cursor=${cursor}`),
  );
  for (const { type, subjectId, data } of items) {
    if (!type.startsWith('session.')) continue;
    if (!data || data.state === 'failed') register.delete(subjectId);
    else {
      const { plate, vin, holderName, startedAt, endedAt, autoOffAt } = data;
      register.set(subjectId, {
        plate,
        vin,
        holderName,
        from: startedAt,
        to: endedAt ?? autoOffAt,
      });
    }
  }
  cursor = items.at(-1)?.cursor ?? cursor;
  return register;
}

test('the events alone say which plate is covered from when to when, through every correction', async () => {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider, { plate: 'MID 1' });

  const abandoned = await succeeded(activate(rider, vehicle));
  expect((await feed()).has(abandoned.id)).toBe(true);
  await succeeded(rider.post(`/sessions/${abandoned.id}/abandon`, {}));
  expect((await feed()).has(abandoned.id)).toBe(false);

  const { id, startedAt, autoOffAt, holderName } = await succeeded(activate(rider, vehicle));
  await succeeded(rider.post(`/sessions/${id}/seen`, {}));
  const period = { plate: 'MID 1', vin: vehicle.vin, holderName, from: startedAt, to: autoOffAt };
  expect((await feed()).get(id)).toEqual(period);

  await world.advance(50 * HOUR_S);
  const { renewal } = await succeeded(renew(rider, id, vehicle));
  expect((await feed()).get(renewal.id)).toMatchObject({ plate: 'MID 1', from: autoOffAt });
  const { endedAt } = await succeeded(end(rider, id));
  expect([...(await feed())]).toEqual([[id, { ...period, to: endedAt }]]);

  // Five minutes earlier lowers no bill, so no event about money could stand in.
  const earlier = new Date(Date.parse(endedAt) - 300_000).toISOString();
  await succeeded(end(rider, id, earlier));
  await succeeded(rider.post(`/vehicles/${vehicle.id}/changes`, { plate: 'MID 2' }));
  expect([...(await feed())]).toEqual([[id, { ...period, to: earlier }]]);
});
