import { afterAll, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { openRelease } from './release';
import stored from './second-release/sandbox.json';

const { unchanged, credited, waived, billedByCase, lateOff } = stored.trips;

const NO_RATES = 'hourly_rate_minor = null, daily_cap_minor = null';
const EDITED = `model = 'Monster', submitted_at = submitted_at + interval '1 hour'`;

/** What 2.0.0 left in an approved vehicle's row after each of these. */
const HISTORIES = [
  ['suspended', credited, `status = 'suspended'`, true],
  ['rejected', waived, `status = 'rejected'`, true],
  ['edited and rejected', billedByCase, `status = 'rejected', ${EDITED}, ${NO_RATES}`, false],
  ['edited, priced and suspended', lateOff, `status = 'suspended', ${EDITED}`, false],
];

const world = await openRelease(
  'second-release',
  HISTORIES.map(
    ([, { userId }, changes]) =>
      `update public.vehicles set ${changes} where user_id = '${userId}';`,
  ).join('\n'),
);
afterAll(() => world.close());
const { items } = await succeeded(world.insurer.get('/insurer/vehicles?limit=200'));
const vehicleOf = ({ userId }) => items.find((vehicle) => vehicle.userId === userId);

test('a vehicle that 2.0.0 approved can be changed, and is compared with that approval', async () => {
  for (const { status, hourlyRate, lastApproved } of items) {
    if (status === 'approved') expect(lastApproved).toMatchObject({ hourlyRate, differences: [] });
    if (status === 'pending') expect(lastApproved).toBeNull();
  }

  const { id, plate } = vehicleOf(unchanged);
  const rider = await world.rider(unchanged.email);
  await succeeded(rider.post(`/vehicles/${id}/changes`, { plate: 'NEW 1' }));
  const { lastApproved } = await succeeded(world.insurer.get(`/insurer/vehicles/${id}`));
  expect(lastApproved.differences).toEqual([{ field: 'plate', was: plate, now: 'NEW 1' }]);
});

test.each(HISTORIES)(
  'one that was then %s keeps its approval only if the details are the approved ones',
  async (_, owner, __, isKept) => {
    const { id, lastApproved } = vehicleOf(owner);
    const audit = await succeeded(world.insurer.get(`/insurer/audit?subjectId=${id}`));
    const { at } = audit.items.find(({ action }) => action === 'vehicle.approved');
    const approval = { at, hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' };
    expect(lastApproved).toEqual(isKept ? { ...approval, differences: [] } : null);
  },
);
