import { expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../support/client';
import { query } from '../support/database';
import { activate, approvedVehicle, end } from '../support/trips';
import { startWorld } from '../support/world';
import { command, commandOn, freshDatabase } from './serve';

test('jobs list says why mail waits, and jobs retry sends it', async () => {
  const world = await startWorld();
  onTestFinished(() => world.close());
  const { url } = world.ctx.config.database;
  const rider = await world.rider();
  const { id } = await succeeded(activate(rider, await approvedVehicle(world, rider)));
  await world.advance(0);
  await world.faults({ mailDown: true });
  await succeeded(end(rider, id));
  await world.advance(0);
  // The command reads real time, so the long wait of a late retry is written in.
  await query(url, `update pgboss.job set start_after = now() + '1 hour' where state = 'retry'`);
  await world.faults({});
  const subjects = async () => (await world.mail(rider.email)).map(({ subject }) => subject);

  const { items } = await commandOn(url, ['jobs', 'list']);
  const waiting = items.filter((item) => item.waiting > 0);
  expect(waiting).toMatchObject([{ waiting: 1, lastError: expect.stringContaining('451') }]);
  expect(await subjects()).not.toContain('Your receipt');

  expect(await commandOn(url, ['jobs', 'retry', waiting[0].queue])).toEqual({ retried: 1 });
  await expect.poll(subjects, { timeout: 10_000 }).toContain('Your receipt');
});

test('a database that has never served has no jobs, and an unknown queue is refused', async () => {
  const env = { DATABASE_URL: await freshDatabase() };
  const list = command(['jobs', 'list'], env);
  expect([await list.exited, list.output()]).toEqual([0, 'No job is waiting.\n']);
  const retry = command(['jobs', 'retry', 'post'], env);
  expect([await retry.exited, retry.output()]).toEqual([
    1,
    expect.stringContaining('insurer-webhook'),
  ]);
});
