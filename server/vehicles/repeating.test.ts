import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { jpeg } from '../../tests/support/photos';
import { storedPhotos } from '../../tests/support/stored-photos';
import { addVehicle, submitVehicle } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';

const world = await startWorld();
afterAll(() => world.close());
const rider = await world.rider();

const decide = ({ id }, status) =>
  succeeded(world.insurer.post(`/insurer/vehicles/${id}/decision`, { status, reason: 'Stolen' }));
const reviewed = ({ id }) => succeeded(world.insurer.get(`/insurer/vehicles/${id}`));

async function request() {
  const id = randomUUID();
  return { id, vin: id, plate: 'AB 12', registrationPhoto: await jpeg() };
}

test('adding with the same id again changes nothing, at once or after a decision', async () => {
  const sent = await request();
  const photosBefore = (await storedPhotos(world)).files.length;
  const [first, second] = await Promise.all([addVehicle(rider, sent), addVehicle(rider, sent)]);
  expect(second).toEqual(first);
  expect(first).toMatchObject({ id: sent.id, revision: 1 });
  await decide(first, 'rejected');
  expect(await addVehicle(rider, sent)).toMatchObject({ id: sent.id, status: 'rejected' });
  expect((await storedPhotos(world)).files).toHaveLength(photosBefore + 1);
});

test('adding again with a correction edits the vehicle, for as long as it can be edited', async () => {
  const sent = await request();
  const first = await addVehicle(rider, sent);
  expect(await addVehicle(rider, { ...sent, year: 2020 })).toMatchObject({
    year: 2020,
    revision: 2,
  });
  const third = await addVehicle(rider, { ...sent, year: 2020, registrationPhoto: await jpeg() });
  expect(third).toMatchObject({ id: first.id, revision: 3 });
  await decide(first, 'suspended');
  expect((await submitVehicle(rider, sent)).body.code).toBe('vehicle_not_editable');
});

test('the id of another rider’s vehicle neither shows nor changes it', async () => {
  const sent = await request();
  const vehicle = await addVehicle(rider, sent);
  const { status, body } = await submitVehicle(await world.signIn(), sent);
  expect([status, body.errors[0].field]).toEqual([422, 'id']);
  expect(await succeeded(rider.get(`/vehicles/${vehicle.id}`))).toEqual(vehicle);
});

test('an edit cannot wipe a rejection that its rider has not seen', async () => {
  const vehicle = await addVehicle(rider);
  await decide(vehicle, 'rejected');
  const edit = (body) => rider.patch(`/vehicles/${vehicle.id}`, body);
  expect((await edit({ year: 2020, seenStatus: 'pending' })).body.code).toBe('vehicle_rejected');
  expect((await edit({ seenStatus: 'rejected' })).body).toMatchObject({
    status: 'pending',
    year: vehicle.year,
  });
});

test('a suspension outlives the deletion of a vehicle that has made no trips', async () => {
  const vehicle = await addVehicle(rider);
  await decide(vehicle, 'suspended');
  await succeeded(rider.delete(`/vehicles/${vehicle.id}`));
  expect((await rider.get(`/vehicles/${vehicle.id}`)).status).toBe(404);

  const again = await addVehicle(rider, { vin: vehicle.vin });
  expect((await reviewed(again)).flags).toContain('frame_was_suspended');
  expect(await reviewed(vehicle)).toMatchObject({
    status: 'suspended',
    deletedAt: expect.any(String),
  });
});

test('a frame number in Cyrillic or Greek is the Latin one that it looks like', async () => {
  await addVehicle(rider, { vin: 'XTA 2101 BEK' });
  for (const vin of ['хта-2101-век', 'ΧΤΑ2101ΒΕΚ']) {
    expect((await submitVehicle(rider, { vin })).body.code).toBe('vehicle_duplicate');
  }
});
