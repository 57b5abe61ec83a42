import { eq } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { AUTO_OFF_AFTER_MS } from '../../src/lib/domain/session';
import { succeeded } from '../../tests/support/client';
import { jpeg } from '../../tests/support/photos';
import { storedPhotos } from '../../tests/support/stored-photos';
import {
  activate,
  addVehicle,
  approvedVehicle,
  end,
  form,
  submitVehicle,
} from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';
import { isVehicleCovered } from '../cover/queries';
import { policy } from '../db/schema/policy';
import { vehicles } from '../db/schema/vehicles';

const world = await startWorld();
afterAll(() => world.close());
const rider = await world.rider();

const edit = ({ id }, body, client = rider) => client.patch(`/vehicles/${id}`, body);
const remove = ({ id }, client = rider) => client.delete(`/vehicles/${id}`);
const newPhoto = async (fields = {}) => form(fields, { registrationPhoto: await jpeg() });
const decide = ({ id }, status) =>
  succeeded(world.insurer.post(`/insurer/vehicles/${id}/decision`, { status, reason: 'Unclear' }));
const isStored = async ({ registrationPhotoUrl }) =>
  JSON.stringify(await storedPhotos(world)).includes(registrationPhotoUrl.split('/').at(-1));
const rowCount = ({ id }) => world.ctx.db.$count(vehicles, eq(vehicles.id, id));

async function covered() {
  const vehicle = await approvedVehicle(world, rider);
  return { vehicle, session: await succeeded(activate(rider, vehicle)) };
}

test('editing a rejected vehicle submits it again, with only what was sent changed', async () => {
  const vehicle = await addVehicle(rider);
  await decide(vehicle, 'rejected');
  const { body } = await edit(vehicle, { plate: 'NEW 1', status: 'approved' });
  expect(body).toEqual({ ...vehicle, plate: 'NEW 1', revision: 3 });
  expect((await edit(vehicle, form({ year: 2021 }))).body).toEqual({
    ...body,
    year: 2021,
    revision: 4,
  });
});

test('an approved or a suspended vehicle cannot be edited', async () => {
  const vehicle = await approvedVehicle(world, rider);
  const before = await storedPhotos(world);
  expect((await edit(vehicle, await newPhoto())).body.code).toBe('vehicle_not_editable');
  await decide(vehicle, 'suspended');
  expect((await edit(vehicle, { plate: 'NEW 1' })).body.code).toBe('vehicle_not_editable');
  expect(await storedPhotos(world)).toEqual(before);
});

test.each([
  [{ type: 'classic_car' }, 'year'],
  [{ engineCc: 125, declaredValue: '3000' }, 'engineCc'],
  [{ make: 'Du\0cati' }, 'make'],
  [{ model: 'V4\ud800' }, 'model'],
  [{ plate: null }, 'plate'],
  [{}, 'body'],
  [[], 'body'],
  [undefined, 'body'],
])('the edit %j is refused, naming %s', async (changes, field) => {
  const vehicle = await addVehicle(rider);
  expect(await edit(vehicle, changes)).toMatchObject({
    status: 422,
    body: { errors: [{ field }] },
  });
  expect((await rider.get(`/vehicles/${vehicle.id}`)).body).toEqual(vehicle);
});

test('an edit that makes a duplicate is refused, and the old photo stays', async () => {
  const [first, second] = [await addVehicle(rider), await addVehicle(rider)];
  const before = await storedPhotos(world);
  const { body } = await edit(second, await newPhoto({ vin: first.vin.toLowerCase() }));
  expect(body.code).toBe('vehicle_duplicate');
  expect(await storedPhotos(world)).toEqual(before);
  expect((await rider.get(second.registrationPhotoUrl)).status).toBe(200);
});

test('after the insurer changes currency, an edit has to declare the value again', async () => {
  const vehicle = await addVehicle(rider);
  await world.ctx.db.update(policy).set({ currency: 'KWD' });
  onTestFinished(() => world.ctx.db.update(policy).set({ currency: 'USD' }));
  expect((await edit(vehicle, { plate: 'NEW 1' })).body.errors[0].field).toBe('declaredValue');
  expect((await edit(vehicle, { declaredValue: '7400' })).body.declaredValue).toBe('7400.000');
});

test('a replaced registration photo is removed, unless a trip began with it', async () => {
  const { vehicle, session } = await covered();
  await end(rider, session.id);
  await decide(vehicle, 'rejected');
  const second = await succeeded(edit(vehicle, await newPhoto()));
  const third = await succeeded(edit(vehicle, await newPhoto()));
  expect(await Promise.all([vehicle, second, third].map(isStored))).toEqual([true, false, true]);
});

test('a covered vehicle can be neither edited nor deleted, even once rejected', async () => {
  const { vehicle } = await covered();
  await decide(vehicle, 'rejected');
  expect((await edit(vehicle, { plate: 'NEW 1' })).body.code).toBe('vehicle_covered');
  expect((await remove(vehicle)).body.code).toBe('vehicle_covered');
});

test('cover that has run out blocks nothing, though its session is still open', async () => {
  const { vehicle, session } = await covered();
  const runsOutAtMs = Date.parse(session.startedAt) + AUTO_OFF_AFTER_MS;
  const isCoveredAt = (nowMs) => isVehicleCovered(world.ctx.db, vehicle.id, nowMs);
  expect([await isCoveredAt(runsOutAtMs - 1), await isCoveredAt(runsOutAtMs)]).toEqual([
    true,
    false,
  ]);
});

test('deleting a vehicle without history leaves nothing of it', async () => {
  const vehicle = await addVehicle(rider);
  expect((await remove(vehicle)).status).toBe(200);
  expect([await rowCount(vehicle), await isStored(vehicle)]).toEqual([0, false]);
});

test('deleting works while the photo store is down, and the sweep finishes it', async () => {
  const vehicle = await addVehicle(rider);
  const down = vi.spyOn(world.ctx.photoStore, 'remove').mockRejectedValue(new Error('Down'));
  expect((await remove(vehicle)).status).toBe(200);
  expect((await rider.get(vehicle.registrationPhotoUrl)).status).toBe(404);
  down.mockRestore();
  await world.advance(0);
  expect(await isStored(vehicle)).toBe(false);
});

test('a deleted vehicle with history is gone for its rider, but its trips remain', async () => {
  const { vehicle, session } = await covered();
  await end(rider, session.id);
  await succeeded(remove(vehicle));
  const calls = [
    rider.get(`/vehicles/${vehicle.id}`),
    edit(vehicle, { year: 2020 }),
    remove(vehicle),
  ];
  for (const call of calls) expect((await call).status).toBe(404);
  expect(JSON.stringify((await rider.get('/vehicles')).body)).not.toContain(vehicle.id);
  expect((await rider.get(`/sessions/${session.id}`)).body.plate).toBe(vehicle.plate);
  expect([await rowCount(vehicle), await isStored(vehicle)]).toEqual([1, true]);
  expect((await submitVehicle(rider, { vin: vehicle.vin })).status).toBe(201);
});

test('deleting and switching on at once never leaves a deleted vehicle covered', async () => {
  for (let round = 0; round < 5; round += 1) {
    const vehicle = await approvedVehicle(world, rider);
    const activation = activate(rider, vehicle);
    await new Promise((resolve) => setTimeout(resolve, round * 15));
    const statuses = [(await remove(vehicle)).status, (await activation).status].join();
    expect(['200,404', '409,201']).toContain(statuses);
  }
});

test('another rider’s vehicle is not found', async () => {
  const [vehicle, other] = [await addVehicle(rider), await world.signIn()];
  expect((await other.get(`/vehicles/${vehicle.id}`)).status).toBe(404);
  expect((await edit(vehicle, await newPhoto(), other)).status).toBe(404);
  expect((await remove(vehicle, other)).status).toBe(404);
  expect((await other.get('/vehicles')).body.items).toEqual([]);
});

test('a rider who asked for deletion cannot add or change vehicles', async () => {
  const first = await world.signIn();
  const vehicle = await addVehicle(first);
  await succeeded(first.post('/deletion-requests', {}));
  const back = await world.signIn(first.email);
  const calls = [submitVehicle(back), edit(vehicle, { year: 2020 }, back), remove(vehicle, back)];
  for (const call of calls) expect((await call).body.code).toBe('deletion_requested');
});
