import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../tests/support/client';
import { activate, approvedVehicle, end } from '../tests/support/trips';
import { startWorld, type World } from '../tests/support/world';
import { createMetrics } from './metrics';

let world: World;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

test('the age of the oldest unsettled charge rises until it settles', async () => {
  const { registry } = createMetrics(world.ctx);
  const age = async () =>
    Number(/^ppuv_oldest_unsettled_charge_age_seconds (.+)$/m.exec(await registry.metrics())![1]);
  const rider = await world.rider();
  const { id } = await succeeded(activate(rider, await approvedVehicle(world, rider)));
  expect(await age()).toBe(0);

  await world.faults({ payments: 'unreachable' });
  await succeeded(end(rider, id));
  await world.advance(1800);
  expect(await age()).toBeGreaterThanOrEqual(1800);
  expect(await age()).toBeLessThan(1860);

  await world.faults({});
  await world.advance(7200);
  expect(await age()).toBe(0);
});
