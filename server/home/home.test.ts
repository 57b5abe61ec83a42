import { expect, test } from 'vitest';
import { SERVER_TIME_HEADER } from '../../src/lib/contract/common';
import { putOnHold } from '../../tests/support/back-office';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { approvedVehicle } from '../../tests/support/trips';

useWorld();

test('an unchanged Home is 304 with the time, and each change is seen at the next poll', async () => {
  const trip = await startTrip();
  let tag = '';
  async function poll(): Promise<number> {
    const headers = { authorization: `Bearer ${trip.rider.token}`, 'if-none-match': tag };
    const reply = await fetch(`${world.url}/api/v1/home`, { headers });
    expect((await reply.text()) === '').toBe(reply.status === 304);
    expect(Date.parse(reply.headers.get(SERVER_TIME_HEADER))).toBeGreaterThan(0);
    tag = reply.headers.get('etag');
    return reply.status;
  }

  const changes = [
    () => undefined,
    () => approvedVehicle(world, trip.rider),
    () => putOnHold(trip),
    () => world.advance(72 * HOUR_S),
    () => trip.tell('auto-off-notice'),
  ];
  for (const change of changes) {
    await change();
    expect(await poll()).toBe(200);
    await world.advance(60);
    expect(await poll()).toBe(304);
  }
  await trip.rider.post('/account/sign-out-everywhere', {});
  const headers = { authorization: `Bearer ${trip.rider.token}`, 'if-none-match': tag };
  expect((await fetch(`${world.url}/api/v1/home`, { headers })).status).toBe(401);
});

test('Home has the quote of each vehicle’s last trip, and the reason for a hold', async () => {
  const trip = await startTrip();
  await trip.off();
  await approvedVehicle(world, trip.rider);
  const rates = { hourlyRate: '9.00', dailyCap: '90.00', currency: 'USD' };
  await world.insurer.post(`/insurer/vehicles/${trip.vehicleId}/rates`, rates);
  const failed = await startTrip({
    rider: trip.rider,
    vehicle: { ...trip.vehicle, ...rates },
    seen: false,
  });
  await failed.tell('abandon');
  expect((await trip.home()).hold).toBeNull();
  await putOnHold(trip);

  const { vehicleId, hourlyRate, dailyCap, currency, termsVersion } = trip;
  expect(await trip.home()).toMatchObject({
    lastQuotes: [{ vehicleId, hourlyRate, dailyCap, currency, termsVersion }],
    hold: { reason: 'Call us' },
  });
});
