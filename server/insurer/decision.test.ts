import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { activate, addVehicle, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';
import { auditLog } from '../db/schema/audit';
import { policy } from '../db/schema/policy';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const APPROVAL = { status: 'approved', hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' };
const read = async ({ id }) => (await world.insurer.get(`/insurer/vehicles/${id}`)).body;
/** At the present revision, unless `body` names one. */
const decide = async (vehicle, body) =>
  world.insurer.post(`/insurer/vehicles/${vehicle.id}/decision`, {
    revision: (await read(vehicle)).revision ?? 1,
    ...body,
  });
const queued = async (vehicle) =>
  (await world.insurer.get('/insurer/vehicles?status=pending&limit=200')).body.items.find(
    ({ id }) => id === vehicle.id,
  );
const auditOf = async (id) =>
  (await world.insurer.get(`/insurer/audit?subjectId=${id}`)).body.items;

test('the queue shows a vehicle with its holder until it is decided', async () => {
  const rider = await world.rider();
  const vehicle = await addVehicle(rider);
  const { fullName, nationalId, licenceNumber } = (await rider.get('/profile')).body;
  expect(await queued(vehicle)).toMatchObject({
    registrationPhotoUrl: vehicle.registrationPhotoUrl,
    holder: { fullName, nationalId, licenceNumber, email: rider.email },
    flags: [],
    revision: 1,
  });

  expect((await decide(vehicle, { ...APPROVAL, revision: 1 })).status).toBe(200);
  expect(await queued(vehicle)).toBeUndefined();
  expect((await rider.get(`/vehicles/${vehicle.id}`)).body).toMatchObject(APPROVAL);
});

test('the queue is paged oldest first, past a vehicle deleted meanwhile', async () => {
  const rider = await world.rider();
  const [first, second, third] = [
    await addVehicle(rider),
    await addVehicle(rider),
    await addVehicle(rider),
  ];
  const page = async (query) =>
    (await world.insurer.get(`/insurer/vehicles?status=pending&${query}`)).body;
  const opening = await page(`limit=${(await page('limit=200')).items.length - 2}`);
  expect(opening.items.at(-1).id).toBe(first.id);
  await rider.delete(`/vehicles/${first.id}`);
  expect(await page(`cursor=${opening.nextCursor}`)).toMatchObject({
    items: [{ id: second.id }, { id: third.id }],
    nextCursor: null,
  });
});

test('a suspended vehicle that is deleted and added again is flagged', async () => {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider);
  await end(rider, (await activate(rider, vehicle)).body.id);
  await decide(vehicle, { status: 'suspended', reason: 'Under review' });
  await rider.delete(`/vehicles/${vehicle.id}`);
  expect((await queued(await addVehicle(rider, { vin: vehicle.vin }))).flags).toEqual([
    'frame_was_suspended',
  ]);
});

test('the same make and frame number under another rider is flagged while both hold it', async () => {
  const [seller, buyer] = [await world.rider(), await world.rider()];
  const sold = await addVehicle(seller, { make: 'Norton', vin: '20M3S/131 337' });
  const bought = await addVehicle(buyer, { make: 'NORTON', vin: '20m3s-131337' });
  expect((await queued(bought)).flags).toEqual(['frame_held_by_another_rider']);

  await seller.delete(`/vehicles/${sold.id}`);
  expect((await queued(bought)).flags).toEqual([]);
  expect(await queued(sold)).toBeUndefined();
  expect((await decide(sold, APPROVAL)).status).toBe(404);
});

test('a vehicle edited after it was read is not decided', async () => {
  const rider = await world.rider();
  const vehicle = await addVehicle(rider);
  await rider.patch(`/vehicles/${vehicle.id}`, { plate: 'NEW 1' });
  const stale = await decide(vehicle, { ...APPROVAL, revision: 1 });
  expect([stale.status, stale.body.code]).toEqual([409, 'vehicle_changed']);
  expect(await queued(vehicle)).toMatchObject({ revision: 2 });
  expect(await auditOf(vehicle.id)).toEqual([]);
});

test('a reprice at the revision read before a suspension does not approve again', async () => {
  const vehicle = await approvedVehicle(world, await world.rider());
  await decide(vehicle, { status: 'suspended', reason: 'Reported stolen', revision: undefined });
  const stale = await decide(vehicle, { ...APPROVAL, revision: vehicle.revision });
  expect([stale.status, (await read(vehicle)).status]).toEqual([409, 'suspended']);
});

test('the rates call changes rates, raises the revision and never changes the status', async () => {
  const vehicle = await approvedVehicle(world, await world.rider());
  const rates = { hourlyRate: '7.00', dailyCap: '70.00', currency: 'EUR' };
  const reprice = (body) => world.insurer.post(`/insurer/vehicles/${vehicle.id}/rates`, body);
  expect((await reprice(rates)).body).toMatchObject({ ...rates, status: 'approved', revision: 3 });
  expect((await auditOf(vehicle.id))[0]).toMatchObject({
    action: 'vehicle.repriced',
    detail: rates,
  });

  await decide(vehicle, { status: 'suspended', reason: 'Reported stolen' });
  expect((await reprice({ ...rates, hourlyRate: '8.00', status: 'approved' })).body).toMatchObject({
    status: 'suspended',
    rejectionReason: 'Reported stolen',
  });
  expect((await reprice({ ...rates, revision: 3 })).status).toBe(409);
  expect((await reprice({ ...rates, dailyCap: '1.00' })).body.errors[0].field).toBe('dailyCap');
});

test('a suspended vehicle with no trips outlives its deletion, and flags its return', async () => {
  const rider = await world.rider();
  const vehicle = await addVehicle(rider);
  await decide(vehicle, { status: 'suspended', reason: 'Reported stolen' });
  await rider.delete(`/vehicles/${vehicle.id}`);
  expect(await read(vehicle)).toMatchObject({ status: 'suspended', deletedAt: expect.any(String) });
  const again = await addVehicle(rider, { vin: vehicle.vin });
  expect((await read(again)).flags).toEqual(['frame_was_suspended']);
});

test('an applicant whose national id another account has is flagged, however it is written', async () => {
  const [first, second] = [await world.rider(), await world.rider()];
  await first.patch('/profile', { nationalId: 'zx-77 123' });
  const vehicle = await addVehicle(second);
  expect((await read(vehicle)).flags).toEqual([]);
  await second.patch('/profile', { nationalId: 'ZX77123' });
  expect((await read(vehicle)).flags).toEqual([
    'national_id_held_by_another_rider',
    'identity_changed',
  ]);
  const record = (await world.insurer.get(`/insurer/riders/${second.userId}`)).body;
  expect(record.sharesNationalIdWith).toEqual([first.userId]);
});

test('vehicles are filtered by rider and by plate', async () => {
  const [rider, other] = [await world.rider(), await world.rider()];
  const munich = await addVehicle(rider, { plate: 'M-AB 123' });
  const lviv = await addVehicle(rider, { plate: 'ВС 4821 КА' });
  const mannheim = await addVehicle(other, { plate: 'MA-B 123' });
  const ids = async (query) =>
    (await world.insurer.get(`/insurer/vehicles?${encodeURI(query)}`)).body.items.map(
      ({ id }) => id,
    );
  expect(await ids(`userId=${rider.userId}`)).toEqual([munich.id, lviv.id]);
  expect(await ids('plate=m ab 123')).toEqual([munich.id]);
  expect(await ids('plate=MAB123')).toEqual([munich.id, mannheim.id]);
  expect(await ids('plate=BC4821KA')).toEqual([lviv.id]);
  expect(await ids(`plate=MAB123&userId=${other.userId}&status=approved`)).toEqual([]);
  expect(await ids('plate=---')).toEqual([]);
});

test('bad decisions name their field and change nothing', async () => {
  const vehicle = await addVehicle(await world.rider());
  const cases = [
    ['hourlyRate', { hourlyRate: '0.00' }],
    ['hourlyRate', { hourlyRate: '-5.00' }],
    ['hourlyRate', { hourlyRate: 5 }],
    ['hourlyRate', { hourlyRate: '5.001' }],
    ['hourlyRate', { hourlyRate: '0.50', currency: 'JPY' }],
    ['dailyCap', { dailyCap: '99999999999999' }],
    ['dailyCap', { dailyCap: undefined }],
    ['currency', { currency: 'ZZZ' }],
    ['currency', { currency: 'IRR', hourlyRate: '5', dailyCap: '60' }],
    ['hourlyRate', { currency: 'HUF', hourlyRate: '99.50', dailyCap: '900' }],
    ['dailyCap', { hourlyRate: '60.00', dailyCap: '5.00' }],
    ['revision', { revision: undefined }],
    ['revision', { revision: '1' }],
    ['status', { status: 'pending' }],
    ['reason', { status: 'rejected' }],
    ['reason', { status: 'suspended', reason: 'nul\u0000' }],
  ] as const;
  for (const [field, change] of cases) {
    const { status, body } = await decide(vehicle, { ...APPROVAL, ...change });
    expect([change, status, body.errors?.[0].field]).toEqual([change, 422, field]);
  }
  expect(await queued(vehicle)).toMatchObject({ hourlyRate: null });
  expect((await decide({ id: randomUUID() }, APPROVAL)).status).toBe(404);
});

test.each([
  ['JPY', '500'],
  ['KWD', '1.255'],
])('rates in %s keep that currency’s decimals', async (currency, rate) => {
  const rates = { currency, hourlyRate: rate, dailyCap: rate };
  const vehicle = await addVehicle(await world.rider());
  expect((await decide(vehicle, { ...APPROVAL, ...rates })).body).toMatchObject(rates);
});

test('new rates and a suspension leave running cover alone, and block the next', async () => {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider);
  const session = (await activate(rider, vehicle)).body;
  await decide(vehicle, { ...APPROVAL, hourlyRate: '9.00' });
  await decide(vehicle, { status: 'suspended', reason: 'Reported stolen' });

  expect((await rider.get(`/sessions/${session.id}`)).body.state).toBe('active');
  expect((await rider.get(`/vehicles/${vehicle.id}`)).body.rejectionReason).toBe('Reported stolen');
  expect((await end(rider, session.id)).body).toMatchObject({ state: 'ended', amount: '5.00' });
  expect((await activate(rider, vehicle)).body.code).toBe('vehicle_suspended');
  expect((await decide(vehicle, APPROVAL)).body.rejectionReason).toBeNull();
});

test('nothing is approved before terms are published', async () => {
  const vehicle = await addVehicle(await world.rider());
  const { termsVersion } = (await world.insurer.get('/insurer/config')).body;
  await world.ctx.db.update(policy).set({ termsVersion: null });
  const refused = await decide(vehicle, APPROVAL);
  await world.ctx.db.update(policy).set({ termsVersion });
  expect([refused.status, refused.body.code]).toEqual([409, 'terms_missing']);
});

test('decisions and the insurer’s photo reads are audited, without free text, for good', async () => {
  const rider = await world.rider();
  const vehicle = await addVehicle(rider);
  const photoPath = vehicle.registrationPhotoUrl.replace('/api/v1', '');
  await rider.get(photoPath);
  expect((await world.insurer.get(photoPath)).status).toBe(200);
  await decide(vehicle, { status: 'rejected', reason: 'Test Rider sent a blurred photo' });
  await decide(vehicle, APPROVAL);

  expect(await auditOf(photoPath.split('/').at(-1))).toMatchObject([{ action: 'photo.read' }]);
  expect((await auditOf(vehicle.id)).map(({ action, detail }) => [action, detail])).toEqual([
    ['vehicle.approved', { revision: 2, hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' }],
    ['vehicle.rejected', { revision: 1 }],
  ]);
  const appendOnly = { cause: { message: 'audit_log is append-only' } };
  await expect(world.ctx.db.delete(auditLog)).rejects.toMatchObject(appendOnly);
  await expect(world.ctx.db.update(auditLog).set({ detail: {} })).rejects.toMatchObject(appendOnly);
});
