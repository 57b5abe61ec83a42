import { expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../support/client';
import { openRelease } from './release';
import stored from './second-release/sandbox.json';

test('a vehicle that 2.0.0 approved can be changed, and is compared with that approval', async () => {
  const world = await openRelease('second-release');
  onTestFinished(() => world.close());
  const { items } = await succeeded(world.insurer.get('/insurer/vehicles?limit=200'));
  for (const { status, hourlyRate, lastApproved } of items) {
    if (status === 'approved') expect(lastApproved).toMatchObject({ hourlyRate, differences: [] });
    if (status === 'pending') expect(lastApproved).toBeNull();
  }

  const { email, userId } = stored.trips.unchanged;
  const { id, plate } = items.find((vehicle) => vehicle.userId === userId);
  await succeeded((await world.rider(email)).post(`/vehicles/${id}/changes`, { plate: 'NEW 1' }));
  const { lastApproved } = await succeeded(world.insurer.get(`/insurer/vehicles/${id}`));
  expect(lastApproved.differences).toEqual([{ field: 'plate', was: plate, now: 'NEW 1' }]);
});
