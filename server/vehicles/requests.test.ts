import { describe, expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { jpeg } from '../../tests/support/photos';
import { useWorld, world } from '../../tests/support/shared-world';
import { activate, addVehicle, approvedVehicle, end, form } from '../../tests/support/trips';

useWorld();

const RATES = { hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' };
const reviewed = ({ id }) => succeeded(world.insurer.get(`/insurer/vehicles/${id}`));
async function decide(vehicle, decision) {
  const { revision } = await reviewed(vehicle);
  return world.insurer.post(`/insurer/vehicles/${vehicle.id}/decision`, { revision, ...decision });
}
const approve = (vehicle, more = {}) => decide(vehicle, { status: 'approved', ...RATES, ...more });

async function eventsAbout({ id }) {
  const { items } = await succeeded(world.insurer.get('/insurer/events?limit=200'));
  return items.filter(({ subjectId }) => subjectId === id);
}

async function owned(details = {}) {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider, details);
  return { rider, vehicle, request: (body) => rider.post(`/vehicles/${vehicle.id}/changes`, body) };
}

describe('a request for a change', () => {
  test('makes the vehicle pending, keeps its trips and shows the underwriter what differs', async () => {
    const { rider, vehicle, request } = await owned({ plate: 'OLD 1' });
    const trip = await succeeded(activate(rider, vehicle));
    await succeeded(end(rider, trip.id));
    const changed = await succeeded(
      request(form({ plate: 'NEW 1' }, { registrationPhoto: await jpeg() })),
    );
    expect(changed).toMatchObject({
      id: vehicle.id,
      status: 'pending',
      plate: 'NEW 1',
      hourlyRate: null,
    });
    await succeeded(rider.patch(`/vehicles/${vehicle.id}`, { declaredValue: '250000' }));

    expect((await reviewed(vehicle)).lastApproved).toMatchObject({
      ...RATES,
      differences: [
        { field: 'plate', was: 'OLD 1', now: 'NEW 1' },
        { field: 'declaredValue', was: '24000.00 USD', now: '250000.00 USD' },
        { field: 'registrationPhotoUrl', was: vehicle.registrationPhotoUrl },
      ],
    });
    expect((await succeeded(approve(vehicle))).lastApproved.differences).toEqual([]);
    const trips = await succeeded(rider.get(`/sessions?vehicleId=${vehicle.id}`));
    expect(trips.items).toMatchObject([{ id: trip.id, plate: 'OLD 1' }]);
    expect((await world.insurer.get(vehicle.registrationPhotoUrl)).status).toBe(200);
  });

  test('sent again does nothing: at once, after a rejection and after an approval', async () => {
    const { vehicle, request } = await owned();
    const registrationPhoto = await jpeg();
    const send = () => succeeded(request(form({ declaredValue: '30000' }, { registrationPhoto })));
    const [first, second] = await Promise.all([send(), send()]);
    expect([first.revision, second]).toEqual([vehicle.revision + 1, first]);
    await decide(vehicle, { status: 'rejected', reason: 'Send a valuation' });
    expect(await send()).toMatchObject({ status: 'rejected' });
    expect((await request({ year: 2020, seenStatus: 'approved' })).body.code).toBe(
      'vehicle_rejected',
    );
    await approve(vehicle);
    expect(await send()).toMatchObject({ status: 'approved', declaredValue: '30000.00' });
    expect(await eventsAbout(vehicle)).toHaveLength(2);
  });

  test('shows the last rates, and when it was approved rather than repriced', async () => {
    const { vehicle, request } = await owned();
    const { at } = (await reviewed(vehicle)).lastApproved;
    await world.advance(60);
    const rates = { ...RATES, hourlyRate: '6.00' };
    await succeeded(world.insurer.post(`/insurer/vehicles/${vehicle.id}/rates`, rates));
    await succeeded(request({ plate: 'NEW 3' }));
    expect((await reviewed(vehicle)).lastApproved).toMatchObject({ at, ...rates });
  });

  test('is refused while covered or suspended, and to anyone else', async () => {
    const { rider, vehicle, request } = await owned();
    const stranger = await world.signIn();
    expect((await stranger.post(`/vehicles/${vehicle.id}/changes`, { year: 2020 })).status).toBe(
      404,
    );
    const trip = await succeeded(activate(rider, vehicle));
    expect((await request({ year: 2020 })).body.code).toBe('vehicle_covered');
    await end(rider, trip.id);
    await decide(vehicle, { status: 'suspended', reason: 'Stolen' });
    expect((await request({ year: 2020 })).body.code).toBe('vehicle_suspended');
  });

  test('cannot make it another vehicle or an ineligible one, in one step or in two', async () => {
    const { rider, vehicle, request } = await owned();
    const refused = async (reply) => (await reply).body.errors?.map(({ field }) => field);
    expect(await refused(request({ make: 'Honda', vin: 'X1' }))).toEqual(['make', 'vin']);
    expect(await refused(request({ engineCc: 125, declaredValue: '900' }))).toEqual(['engineCc']);
    expect((await reviewed(vehicle)).status).toBe('approved');
    await succeeded(request({ make: 'DUCATI' }));
    expect(await refused(rider.patch(`/vehicles/${vehicle.id}`, { vin: 'X1' }))).toEqual(['vin']);
  });

  test('never brings an e-mail that says "not approved", even when it is turned down', async () => {
    const { rider, vehicle, request } = await owned();
    await request({ declaredValue: '30000' });
    await decide(vehicle, { status: 'rejected', reason: 'Send a valuation' });
    await world.advance(0);
    await approve(vehicle);
    await world.advance(0);
    const emails = (await world.mail(rider.email)).map(({ subject, text }) => `${subject} ${text}`);
    expect(emails[0]).toContain('declared value of US$30,000.00');
    expect(emails[1]).toContain('Send a valuation');
    expect(emails.join()).not.toMatch(/not approve/);
  });

  test('is not flagged for a change of name that the insurer has already accepted', async () => {
    const { rider, vehicle, request } = await owned();
    await succeeded(rider.patch('/profile', { fullName: 'Another Name' }));
    expect((await reviewed(vehicle)).flags).toEqual(['identity_changed']);
    await approve(vehicle);
    await request({ year: 2020 });
    expect((await reviewed(vehicle)).flags).toEqual([]);
  });
});

describe('a sale', () => {
  test('deleting a vehicle is an event, with its plate if it ever had cover', async () => {
    const { rider, vehicle } = await owned();
    const unused = await addVehicle(rider);
    await end(rider, (await succeeded(activate(rider, vehicle))).id);
    for (const { id } of [vehicle, unused]) await succeeded(rider.delete(`/vehicles/${id}`));
    expect((await eventsAbout(vehicle)).at(-1)).toMatchObject({
      type: 'vehicle.deleted',
      data: { plate: vehicle.plate, deletedAt: expect.any(String) },
    });
    expect((await eventsAbout(unused)).at(-1)).toMatchObject({
      type: 'vehicle.deleted',
      data: null,
    });
  });

  test('a plate is flagged while another vehicle has it, the rider’s own too', async () => {
    const { rider, vehicle } = await owned({ plate: 'M-AB 123' });
    const flagsFor = async (plate) => (await reviewed(await addVehicle(rider, { plate }))).flags;
    expect(await flagsFor('MA-B 123')).toEqual([]);
    const next = await addVehicle(rider, { plate: 'm ab 123' });
    expect((await reviewed(next)).flags).toEqual(['plate_held_by_another_vehicle']);
    await end(rider, (await succeeded(activate(rider, vehicle))).id);
    await rider.delete(`/vehicles/${vehicle.id}`);
    expect((await reviewed(next)).flags).toEqual([]);
  });

  test('a frame that the seller holds needs an override, which is audited', async () => {
    const { rider: seller, vehicle: sold } = await owned();
    const buyer = await world.rider();
    const bought = await addVehicle(buyer, { vin: sold.vin.toLowerCase() });
    const found = await succeeded(world.insurer.get(`/insurer/riders?q=${sold.vin.toLowerCase()}`));
    expect(found.items.map(({ id }) => id).sort()).toEqual([seller.userId, buyer.userId].sort());

    expect(await approve(bought)).toMatchObject({ status: 409, body: { code: 'frame_held' } });
    expect((await approve(sold, { hourlyRate: '6.00' })).status, 'a new rate').toBe(200);
    await succeeded(approve(bought, { allowSharedFrame: true }));
    const { items } = await succeeded(world.insurer.get(`/insurer/audit?subjectId=${bought.id}`));
    expect(items).toMatchObject([
      { action: 'vehicle.approved', detail: { override: 'frame_held' } },
    ]);
  });

  test('once the seller has deleted it, no override is needed', async () => {
    const { rider: seller, vehicle: sold } = await owned();
    await end(seller, (await succeeded(activate(seller, sold))).id);
    const bought = await addVehicle(await world.rider(), { vin: sold.vin });
    await seller.delete(`/vehicles/${sold.id}`);
    expect((await approve(bought)).status).toBe(200);
  });

  test('erasing a rider deletes their vehicles, with an event for each', async () => {
    const { rider, vehicle } = await owned();
    await succeeded(rider.post('/deletion-requests', {}));
    await world.advance(8 * 24 * 60 * 60);
    expect((await eventsAbout(vehicle)).map(({ type }) => type)).toEqual([
      'vehicle.submitted',
      'vehicle.deleted',
    ]);
  });
});
