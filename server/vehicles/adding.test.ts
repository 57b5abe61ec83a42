import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_VEHICLES } from '../../src/lib/domain/vehicle';
import { storedPhotos } from '../../tests/support/stored-photos';
import { addVehicle, submitVehicle } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';
import { policy } from '../db/schema/policy';

const world = await startWorld();
afterAll(() => world.close());
const rider = await world.signIn();
const thisYear = new Date().getUTCFullYear();

async function configure(settings) {
  const [before] = await world.ctx.db.select().from(policy);
  await world.ctx.db.update(policy).set(settings);
  onTestFinished(() => world.ctx.db.update(policy).set(before));
}
const refusedFields = async (fields) =>
  (await submitVehicle(rider, fields)).body.errors?.map(({ field }) => field) ?? [];

test('a submitted vehicle is pending, and the insurer is told', async () => {
  const { status, body } = await submitVehicle(rider);
  expect(status).toBe(201);
  expect(body).toMatchObject({
    userId: rider.userId,
    status: 'pending',
    declaredValue: '24000.00',
    hourlyRate: null,
    termsVersion: null,
    revision: 1,
  });
  expect((await rider.get(`/vehicles/${body.id}`)).body).toEqual(body);
  expect((await world.insurer.get('/insurer/events')).body.items).toMatchObject([
    { type: 'vehicle.submitted', subjectId: body.id },
  ]);
});

test.each([
  [{ engineCc: 600, declaredValue: '100' }, []],
  [{ engineCc: 599, declaredValue: '15000.00' }, ['engineCc']],
  [{ engineCc: 599, declaredValue: '15000.01' }, []],
  [{ engineCc: 0, declaredValue: '22000' }, []],
  [{ year: thisYear + 2 }, ['year']],
  [{ type: 'classic_car', year: thisYear - 30, engineCc: 479, declaredValue: '900' }, []],
  [{ type: 'classic_car', year: thisYear - 29, declaredValue: '900000' }, ['year']],
])('eligibility of %j refuses %j', async (fields, refused) => {
  const { status, body } = await submitVehicle(rider, fields);
  expect(body.errors?.map(({ field }) => field) ?? []).toEqual(refused);
  expect(status).toBe(refused.length > 0 ? 422 : 201);
});

test('the threshold and its currency are the insurer’s', async () => {
  await configure({ currency: 'JPY', thresholdMinor: 2_000_000 });
  expect(await refusedFields({ engineCc: 400, declaredValue: '2000000' })).toEqual(['engineCc']);
  expect(await addVehicle(rider, { engineCc: 400, declaredValue: '2000001' })).toMatchObject({
    declaredValue: '2000001',
    declaredValueCurrency: 'JPY',
  });
});

test('a car becomes a classic at new year in the insurer’s time zone', async () => {
  const now = vi.spyOn(world.ctx.clock, 'now').mockReturnValue(Date.UTC(thisYear, 11, 31, 20));
  onTestFinished(() => now.mockRestore());
  const car = { type: 'classic_car', year: thisYear - 29 };
  expect(await refusedFields(car)).toEqual(['year']);
  await configure({ timeZone: 'Asia/Tokyo' });
  expect((await submitVehicle(rider, car)).status).toBe(201);
});

test.each([
  ['vin', '1E 12345'],
  ['vin', '875'],
  ['vin', 'HAN6-L/40.123'],
  ['vin', '*ZFA110F*0123456*'],
  ['plate', '品川 300 あ 12-34'],
  ['plate', '京A·12345'],
  ['plate', 'А123ВС 77'],
  ['plate', 'أ ب ج ١٢٣٤'],
  ['plate', 'MÜ-AB 123H'],
  ['make', 'Citroën'],
  ['model', '<b>R 90/S</b> "Daytona"; --'],
])('%s %j is kept as typed', async (field, typed) => {
  expect((await addVehicle(rider, { [field]: typed }))[field]).toBe(typed);
});

test.each([
  ...['type', 'make', 'model', 'year', 'plate', 'vin', 'engineCc', 'declaredValue'].flatMap(
    (field) => [undefined, ' ', '1990\0', '1'.repeat(5000)].map((value) => [field, value]),
  ),
  // Each could be read as a thousand times too much or too little.
  ...['24.000', '24,000', '24.000,00', '2.4e4'].map((value) => ['declaredValue', value]),
  ['declaredValue', '-1'],
  ['declaredValue', '0'],
  ['declaredValue', '9'.repeat(14)],
  ['year', '67'],
  ['engineCc', '99999999999'],
  ['plate', '---'],
  ['registrationPhoto', undefined],
  ['status', 'approved'],
])('refuses %s (case %#) by name and leaves nothing', async (field, value) => {
  const before = [await storedPhotos(world), await rider.get('/vehicles').then((r) => r.body)];
  expect(await refusedFields({ [field]: value })).toEqual([field]);
  expect([await storedPhotos(world), (await rider.get('/vehicles')).body]).toEqual(before);
});

test('one rider cannot hold a make and frame number twice, however it is written', async () => {
  const { id } = await addVehicle(rider, { make: 'Moto Guzzi', vin: 'VE-12345' });
  const again = { make: 'moto-guzzi', vin: 've 12.345' };
  const before = await storedPhotos(world);
  expect(await submitVehicle(rider, again)).toMatchObject({
    status: 409,
    body: { code: 'vehicle_duplicate', errors: [{ field: 'vin' }] },
  });
  expect(await storedPhotos(world)).toEqual(before);

  expect((await submitVehicle(rider, { ...again, make: 'Norton' })).status).toBe(201);
  expect((await submitVehicle(await world.signIn(), again)).status).toBe(201);
  await rider.delete(`/vehicles/${id}`);
  expect((await submitVehicle(rider, again)).status).toBe(201);
});

test('the same vehicle sent ten times at once is added once', async () => {
  const before = await storedPhotos(world);
  const sends = Array.from({ length: 10 }, () => submitVehicle(rider, { vin: 'TAPPED TWICE' }));
  const statuses = (await Promise.all(sends)).map(({ status }) => status);
  expect(statuses.sort()).toEqual([201, ...Array(9).fill(409)]);
  const after = await storedPhotos(world);
  expect(after.files).toEqual(after.rows);
  expect(after.rows).toHaveLength(before.rows.length + 1);
});

test('a collector can enter vehicles up to the limit, and page through them', async () => {
  const collector = await world.signIn();
  const sends = Array.from({ length: MAX_VEHICLES + 2 }, () => submitVehicle(collector));
  const refusals = (await Promise.all(sends)).flatMap(({ body }) => body.code ?? []);
  expect(refusals).toEqual(['vehicle_limit', 'vehicle_limit']);

  const first = (await collector.get('/vehicles?limit=60')).body;
  const second = (await collector.get(`/vehicles?limit=60&cursor=${first.nextCursor}`)).body;
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(MAX_VEHICLES);
  expect(second.nextCursor).toBeNull();
});
