import { afterAll, expect, test } from 'vitest';
import { calendarDateAt, DAY_MS } from '../../src/lib/domain/time';
import { succeeded } from '../../tests/support/client';
import { activate, addVehicle, approvedVehicle } from '../../tests/support/trips';
import { startWorld } from '../../tests/support/world';

const world = await startWorld();
afterAll(() => world.close());

const DAY_S = 86_400;
const inDays = (days) => calendarDateAt(world.ctx.clock.now() + days * DAY_MS, 'UTC');
const change = (rider, changes) => succeeded(rider.patch('/profile', changes));
const read = (rider, { id }) => succeeded(rider.get(`/vehicles/${id}`));
const warnings = async ({ email }) =>
  (await world.mail(email)).filter(({ subject }) => subject.includes('licence'));

test('two phones that change different fields keep both changes', async () => {
  const rider = await world.rider();
  const before = await succeeded(rider.get('/profile'));
  await Promise.all([
    change(rider, { licenceExpiry: '2060-01-31' }),
    change(rider, { phone: '+44 7700 900123' }),
  ]);
  expect((await rider.get('/profile')).body).toEqual({
    ...before,
    licenceExpiry: '2060-01-31',
    phone: '+447700900123',
  });
});

test('only the fields that are sent are judged, and a first profile must be whole', async () => {
  const rider = await world.rider();
  await change(rider, { licenceExpiry: inDays(0) });
  await world.advance(2 * DAY_S);
  await change(rider, { phone: '+44 7700 900123' });
  expect((await rider.patch('/profile', { birthDate: inDays(-365) })).body.errors).toMatchObject([
    { field: 'birthDate' },
  ]);
  const newcomer = await world.signIn();
  expect((await newcomer.patch('/profile', { phone: '+44 7700 900123' })).body.code).toBe(
    'profile_incomplete',
  );
});

test.each([{ fullName: 'Other Rider' }, { birthDate: '2001-02-03' }, { nationalId: 'X 1' }])(
  '%j sends approved vehicles back to review, tells the insurer and leaves cover running',
  async (changes) => {
    const [rider, bystander] = [await world.rider(), await world.rider()];
    const [approved, pending] = [await approvedVehicle(world, rider), await addVehicle(rider)];
    const theirs = await approvedVehicle(world, bystander);
    const trip = await succeeded(activate(rider, approved));
    const submissions = async () =>
      (await succeeded(world.insurer.get('/insurer/events?limit=200'))).items.filter(
        (event) =>
          event.type === 'vehicle.submitted' && JSON.stringify(event).includes(approved.id),
      );
    expect(await submissions()).toHaveLength(1);

    await change(rider, changes);
    await change(rider, changes);
    expect(await read(rider, approved)).toMatchObject({
      status: 'pending',
      revision: approved.revision + 1,
    });
    expect(await submissions()).toHaveLength(2);
    const decision = { status: 'approved', hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' };
    const stale = await world.insurer.post(`/insurer/vehicles/${pending.id}/decision`, {
      ...decision,
      revision: pending.revision,
    });
    expect(stale.status).toBe(409);
    expect((await rider.get(`/sessions/${trip.id}`)).body.state).toBe('active');
    expect(await read(bystander, theirs)).toEqual(theirs);
  },
);

test('case, spacing, a new phone and a renewed licence send nothing back', async () => {
  const rider = await world.rider();
  const vehicle = await approvedVehicle(world, rider);
  const { nationalId } = await succeeded(rider.get('/profile'));
  await change(rider, {
    fullName: 'SAMPLE  rider',
    nationalId: nationalId.replace('N', 'n '),
    phone: '+44 7700 900123',
    licenceNumber: 'NEW 1',
    licenceExpiry: '2060-01-31',
  });
  expect(await read(rider, vehicle)).toEqual(vehicle);
});

test('a licence is warned of once, 30 days ahead, and its successor in its turn', async () => {
  const rider = await world.rider();
  await change(rider, { licenceExpiry: inDays(32) });
  await world.advance(DAY_S);
  expect(await warnings(rider)).toEqual([]);
  await world.advance(DAY_S);
  await change(rider, { phone: '+44 7700 900123' });
  await world.advance(DAY_S);
  expect(await warnings(rider)).toMatchObject([{ text: expect.stringContaining('Edit profile') }]);

  await change(rider, { licenceExpiry: inDays(60) });
  await world.advance(31 * DAY_S);
  expect(await warnings(rider)).toHaveLength(2);
});

test('a warning that waited out a mail outage is dropped once the licence has been renewed', async () => {
  const [renewing, idle] = [await world.rider(), await world.rider()];
  await world.faults({ mailDown: true });
  for (const rider of [renewing, idle]) await change(rider, { licenceExpiry: inDays(10) });
  await world.advance(0);
  await change(renewing, { licenceExpiry: inDays(3000) });
  await world.faults({});
  await world.advance(3600);
  expect([(await warnings(renewing)).length, (await warnings(idle)).length]).toEqual([0, 1]);
});
