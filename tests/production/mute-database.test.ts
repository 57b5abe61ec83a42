import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../support/client';
import { startCluster } from '../support/processes';
import { activate, approvedVehicle, end } from '../support/trips';
import { startRelay } from './relay';

const RECOVERY_MS = 45_000;

test('an off, its charge and readiness all recover from connections that go mute', async () => {
  let relay!: Awaited<ReturnType<typeof startRelay>>;
  const cluster = await startCluster({
    async configure(config) {
      relay = await startRelay(config.database.url);
      return { ...config, database: { url: relay.url } };
    },
  });
  onTestFinished(() => cluster.close().finally(relay.close));
  const rider = await cluster.rider();
  const { id } = await succeeded(activate(rider, await approvedVehicle(cluster, rider)));
  // Fills the pool, so that there are many connections to lose.
  await Promise.all(Array.from({ length: 40 }, () => succeeded(rider.get('/home'))));
  await cluster.advance(0);

  // At the end of the off's transaction, which by then holds the rider's lock.
  const muted = relay.muteAt('commit\0');
  const mutedAt = Date.now();
  const isInTime = () => Date.now() - mutedAt < RECOVERY_MS;
  const probes: { status: number; tookMs: number }[] = [];
  let isPaid = false;
  async function probe(): Promise<void> {
    while (!isPaid && isInTime()) {
      await sleep(500);
      const startedAt = Date.now();
      const { status } = await fetch(`${cluster.url}/readyz`);
      probes.push({ status, tookMs: Date.now() - startedAt });
    }
  }
  const offs: number[] = [];
  async function switchOff(): Promise<void> {
    while (offs.at(-1) !== 200 && isInTime()) offs.push((await end(rider, id)).status);
    while ((await cluster.payments()).length === 0 && isInTime()) await sleep(200);
    isPaid = true;
  }
  await Promise.all([muted.then(probe), switchOff()]);

  expect(isInTime()).toBe(true);
  expect([...new Set(offs)]).toEqual([503, 200]);
  expect(await cluster.payments()).toMatchObject([{ kind: 'charge', sessionId: id }]);
  expect(probes[0]!.status).toBe(503);
  expect(Math.max(...probes.map(({ tookMs }) => tookMs))).toBeLessThan(2000);
  expect((await fetch(`${cluster.url}/readyz`)).status).toBe(200);

  const queueErrors = cluster.logs.filter((line) => line.includes('The job queue failed'));
  expect(queueErrors.join()).toContain('The database stopped answering');
  expect(queueErrors.join()).not.toContain('Not an Error');
}, 120_000);
