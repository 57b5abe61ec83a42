import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { jpeg } from '../../tests/support/photos';
import { activate, addVehicle, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';
import { photos } from '../db/schema/photos';
import { eq } from 'drizzle-orm';

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

async function owner(rates?) {
  const rider = await world.rider();
  return { rider, vehicle: await approvedVehicle(world, rider, rates) };
}
async function decide({ id }, decision) {
  const { revision } = await succeeded(world.insurer.get(`/insurer/vehicles/${id}`));
  return succeeded(
    world.insurer.post(`/insurer/vehicles/${id}/decision`, { revision, ...decision }),
  );
}
const refusal = ({ status, body }) => [status, body.code];
const photoCount = (rider) => world.ctx.db.$count(photos, eq(photos.userId, rider.userId));

test('cover starts at the server’s time, with the quote and both photos', async () => {
  const { rider, vehicle } = await owner();
  const before = world.ctx.clock.now();
  const { status, body } = await activate(rider, vehicle);

  expect(status).toBe(201);
  expect(body).toMatchObject({
    state: 'active',
    vehicleId: vehicle.id,
    hourlyRate: '5.00',
    dailyCap: '60.00',
    plate: vehicle.plate,
    endedAt: null,
    chargeStatus: null,
  });
  expect(Date.parse(body.startedAt)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(body.autoOffAt) - Date.parse(body.startedAt)).toBe(72 * 3_600_000);
  expect((await rider.get(body.photoRearUrl)).headers.get('content-type')).toBe('image/jpeg');
  expect((await rider.get('/home')).body.activeSessions).toEqual([body]);
});

test('the same id again returns the same session, and keeps no more photos', async () => {
  const { rider, vehicle } = await owner();
  const first = await succeeded(activate(rider, vehicle));
  const again = await activate(rider, vehicle, { id: first.id.toUpperCase() });
  expect([again.status, again.body]).toEqual([200, first]);
  expect(await photoCount(rider)).toBe(3);

  const other = await approvedVehicle(world, rider);
  expect(refusal(await activate(rider, other, { id: first.id }))).toEqual([
    409,
    'session_id_taken',
  ]);
  const stranger = await owner();
  expect((await activate(stranger.rider, stranger.vehicle, { id: first.id })).status).toBe(404);
});

test('50 simultaneous activations give one session, and 50 simultaneous ends one charge', async () => {
  const { rider, vehicle } = await owner();
  const fifty = (call) => Promise.all(Array.from({ length: 50 }, call));

  const starts = await fifty(() => activate(rider, vehicle));
  expect(starts.filter(({ body }) => body.code === 'already_covered')).toHaveLength(49);
  const { items } = await succeeded(rider.get('/sessions'));
  expect(items).toHaveLength(1);
  expect(await photoCount(rider)).toBe(3);

  const ends = await fifty(() => succeeded(end(rider, items[0].id)));
  expect(new Set(ends.map(({ endedAt }) => endedAt)).size).toBe(1);
  await world.advance(0);
  expect((await world.payments()).filter(({ sessionId }) => sessionId === items[0].id)).toEqual([
    { kind: 'charge', sessionId: items[0].id, amount: '5.00', currency: 'USD' },
  ]);
});

test('a vehicle that is not approved is refused with the reason', async () => {
  const { rider, vehicle } = await owner();
  const pending = await addVehicle(rider);
  expect(refusal(await activate(rider, vehicle, { vehicleId: pending.id }))).toEqual([
    409,
    'vehicle_pending',
  ]);
  for (const status of ['suspended', 'rejected']) {
    await decide(vehicle, { status, reason: 'Under review' });
    expect(refusal(await activate(rider, vehicle))).toEqual([409, `vehicle_${status}`]);
  }
  expect((await activate(rider, vehicle, { vehicleId: randomUUID() })).status).toBe(404);
  expect(await photoCount(rider)).toBe(2);
});

test('a rider with no card is refused', async () => {
  const { rider, vehicle } = await owner();
  const [card] = (await succeeded(rider.get('/payment-methods'))).items;
  await succeeded(rider.delete(`/payment-methods/${card.id}`));
  expect(refusal(await activate(rider, vehicle))).toEqual([409, 'card_required']);
});

test('a licence that expires mid-trip stops the next trip, and never the off', async () => {
  const { rider, vehicle } = await owner();
  const profile = await succeeded(rider.get('/profile'));
  const tomorrow = new Date(world.ctx.clock.now() + 86_400_000).toISOString().slice(0, 10);
  await succeeded(rider.put('/profile', { ...profile, licenceExpiry: tomorrow }));
  const { id } = await succeeded(activate(rider, vehicle));
  await world.advance(49 * 3600);

  expect((await end(rider, id)).body.endReason).toBe('rider');
  const { body } = await activate(rider, vehicle);
  expect([body.code, body.title]).toEqual(['licence_expired', 'Update your licence']);
});

test.each([
  { hourlyRate: '4.99' },
  { dailyCap: '61' },
  { currency: 'EUR' },
  { termsVersion: 'old' },
])('a quote that differs in %j is refused', async (stale) => {
  const { rider, vehicle } = await owner();
  expect(refusal(await activate(rider, vehicle, stale))).toEqual([409, 'quote_changed']);
  expect((await activate(rider, vehicle, { hourlyRate: '5' })).status).toBe(201);
});

test('a session keeps its rates, holder and plate, and outlasts a suspension', async () => {
  const { rider, vehicle } = await owner();
  const started = await succeeded(activate(rider, vehicle));
  const profile = await succeeded(rider.get('/profile'));
  await succeeded(rider.put('/profile', { ...profile, fullName: 'Renamed Rider' }));
  await decide(vehicle, {
    status: 'approved',
    hourlyRate: '900',
    dailyCap: '9000',
    currency: 'JPY',
  });
  await decide(vehicle, { status: 'suspended', reason: 'Under review' });

  expect((await rider.get(`/sessions/${started.id}`)).body).toEqual(started);
  expect((await end(rider, started.id)).body).toMatchObject({ amount: '5.00', currency: 'USD' });
});

test('a photo serves one trip, unless that trip failed', async () => {
  const { rider, vehicle } = await owner();
  const photoRear = await jpeg();
  const failed = await succeeded(activate(rider, vehicle, { photoRear }));
  await succeeded(rider.post(`/sessions/${failed.id}/abandon`, {}));
  await end(rider, (await succeeded(activate(rider, vehicle, { photoRear }))).id);

  const { body } = await activate(rider, vehicle, { photoFront: photoRear });
  expect([body.code, body.errors[0].field]).toEqual(['photo_reused', 'photoFront']);
  expect((await rider.get('/sessions')).body.items).toHaveLength(2);
});

test('history is paged newest first, and filters by vehicle', async () => {
  const { rider, vehicle } = await owner();
  const other = await approvedVehicle(world, rider);
  const ids = [];
  for (const each of [vehicle, other, vehicle, vehicle]) {
    ids.unshift((await succeeded(activate(rider, each))).id);
    await end(rider, ids[0]);
  }
  const list = async (query) => {
    const { items, nextCursor } = await succeeded(rider.get(`/sessions?${query}`));
    return [items.map(({ id }) => id), nextCursor];
  };
  const [firstPage, cursor] = await list('vehicleId=&cursor=&limit=3');
  expect(firstPage).toEqual(ids.slice(0, 3));
  expect(await list(`limit=3&cursor=${cursor}`)).toEqual([[ids[3]], null]);
  expect(await list(`vehicleId=${other.id}`)).toEqual([[ids[2]], null]);
});
