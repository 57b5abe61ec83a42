import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import { activate, approvedVehicle, end } from '../../tests/support/trips';
import { startWorld, type World } from '../../tests/support/world';
import { createMetrics } from '../metrics';
import { readBacklog } from './backlog';
import { QUEUES, retriesOf } from './catalogue';

let world: World;
beforeAll(async () => void (world = await startWorld()));
afterEach(() => world.faults({}));
afterAll(() => world.close());

const HOUR_S = 3600;
const ALARM = 'Jobs have waited too long or given up';
const alarms = () => world.logs.map((line) => JSON.parse(line)).filter(({ msg }) => msg === ALARM);

/** The highest of a gauge's queues. */
async function gauge(name: string): Promise<number> {
  const { values } = await createMetrics(world.ctx).registry.getSingleMetric(name)!.get();
  return Math.max(...values.map(({ value }) => value));
}

async function retryAll(): Promise<void> {
  for (const { queue } of await readBacklog(world.ctx.db, world.ctx.clock.now())) {
    await world.ctx.jobs.retryNow(queue);
  }
  await world.advance(0);
}

/** Ends a trip while mail is down, and resolves to what counts the receipts that its rider has. */
async function endWhileMailIsDown(): Promise<() => Promise<number>> {
  const rider = await world.rider();
  const { id } = await succeeded(activate(rider, await approvedVehicle(world, rider)));
  await world.advance(60);
  await world.faults({ mailDown: true });
  await succeeded(end(rider, id));
  await world.advance(0);
  return async () =>
    (await world.mail(rider.email)).filter(({ subject }) => subject === 'Your receipt').length;
}

/** Restarts the server on a catalogue whose queues all have another limit. */
async function restartWithRetryLimit(retryLimit: number): Promise<() => Promise<void>> {
  const original = { ...QUEUES };
  for (const name in QUEUES) QUEUES[name] = { ...QUEUES[name], retryLimit };
  await world.restartServer();
  return () => {
    Object.assign(QUEUES, original);
    return world.restartServer();
  };
}

test('a receipt outlives a week without mail, which raises a metric and an error', async () => {
  const receipts = await endWhileMailIsDown();
  expect(alarms()).toEqual([]);
  for (let hour = 0; hour < 7 * 24; hour += 4) await world.advance(4 * HOUR_S);

  expect(await receipts()).toBe(0);
  expect(await gauge('ppuv_oldest_job_age_seconds')).toBeGreaterThanOrEqual(7 * 24 * HOUR_S);
  expect(alarms().at(-1)).toMatchObject({ level: 50, lastError: expect.stringContaining('451') });

  await world.faults({});
  await world.advance(HOUR_S);
  expect(await receipts()).toBe(1);
  expect(await gauge('ppuv_oldest_job_age_seconds')).toBeLessThan(60);
}, 240_000);

test('a failed job can be retried without its wait', async () => {
  const receipts = await endWhileMailIsDown();
  for (let tries = 0; tries < 6; tries++) await world.advance(HOUR_S);
  await world.faults({});
  await world.advance(0);
  expect(await receipts()).toBe(0);
  await retryAll();
  expect(await receipts()).toBe(1);
});

test('a changed catalogue reaches waiting jobs, and one that gives up is kept to retry', async () => {
  const receipts = await endWhileMailIsDown();
  const restore = await restartWithRetryLimit(2);
  for (let tries = 0; tries < 4; tries++) await world.advance(HOUR_S);
  await restore();
  await world.faults({});
  await world.advance(60 * 24 * HOUR_S);

  expect(await receipts()).toBe(0);
  expect(await gauge('ppuv_jobs_given_up')).toBe(1);
  expect(alarms().at(-1)).toMatchObject({ givenUp: 1, lastError: expect.stringContaining('451') });

  await retryAll();
  expect(await receipts()).toBe(1);
  expect(await gauge('ppuv_jobs_given_up')).toBe(0);
});

test('an e-mail has the retries for a month of hourly attempts', () => {
  const { retryLimit, retryDelayMax } = retriesOf('email');
  expect(retryLimit * retryDelayMax).toBeGreaterThan(30 * 24 * HOUR_S);
});
