import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Session } from '../../src/lib/contract/session';
import { succeeded, type Reply } from '../support/client';
import { jpeg } from '../support/photos';
import { startCluster, type Cluster } from '../support/processes';
import { activate, approvedVehicle, end } from '../support/trips';
import { startOwnPostgres } from './own-postgres';

const RIDERS = 20;
const TRIPS_EACH = 25;
const OUTAGE_MS = 2000;
const RETRY_MS = 100;
const PATIENCE = { timeout: 300_000, interval: 20 };

let postgres: Awaited<ReturnType<typeof startOwnPostgres>>;
let cluster: Cluster;
beforeAll(async () => {
  postgres = await startOwnPostgres();
  cluster = await startCluster({ postgresUrl: postgres.url });
  await cluster.startServer();
});
afterAll(async () => {
  await cluster?.close();
  await postgres?.close();
});

test('500 trips outlive a killed instance and a database crash, each charged once', async () => {
  const failures = { dropped: 0, unavailable: 0 };
  /** Repeats a call as a phone would. Any other failure, a 500 included, fails the test. */
  async function persist(call: () => Promise<Reply>): Promise<Session> {
    for (; ; await sleep(RETRY_MS)) {
      const reply = await call().catch(() => null);
      if (!reply) failures.dropped += 1;
      else if (reply.status === 503) failures.unavailable += 1;
      else return succeeded(reply);
    }
  }

  const fleet = await Promise.all(
    Array.from({ length: RIDERS }, async (_, index) => {
      const rider = await cluster.rider();
      const hourlyRate = `${index + 1}.25`;
      return { rider, hourlyRate, vehicle: await approvedVehicle(cluster, rider, { hourlyRate }) };
    }),
  );

  const trips: { member: (typeof fleet)[number]; on: Session; off: Session }[] = [];
  async function ride(member: (typeof fleet)[number]): Promise<void> {
    for (let trip = 0; trip < TRIPS_EACH; trip++) {
      const upload = { id: randomUUID(), photoFront: await jpeg(), photoRear: await jpeg() };
      const on = await persist(() => activate(member.rider, member.vehicle, upload));
      const off = await persist(() => end(member.rider, on.id));
      trips.push({ member, on, off });
    }
  }
  async function disrupt(): Promise<void> {
    await expect.poll(() => trips.length, PATIENCE).toBeGreaterThan(100);
    // Every rider may be waiting on the other instance just then, and lose no call to the kill.
    await cluster.servers[0]!.kill(() =>
      expect.poll(() => failures.dropped, PATIENCE).toBeGreaterThan(0),
    );
    await cluster.startServer();
    await expect.poll(() => trips.length, PATIENCE).toBeGreaterThan(300);
    await postgres.crash();
    await sleep(OUTAGE_MS);
    const statuses = ['/healthz', '/readyz'].map(async (path) => {
      return (await fetch(cluster.url + path)).status;
    });
    expect(await Promise.all(statuses).finally(postgres.start)).toEqual([200, 503]);
  }
  await Promise.all([disrupt(), ...fleet.map(ride)]);
  expect(failures.dropped).toBeGreaterThan(0);
  expect(failures.unavailable).toBeGreaterThan(0);

  // Far enough for the jobs that the dead instance held to expire and be retried.
  for (let step = 0; step < 4; step++) await cluster.advance(600);

  expect(trips).toHaveLength(RIDERS * TRIPS_EACH);
  for (const { member, on, off } of trips) {
    expect(await succeeded(member.rider.get(`/sessions/${on.id}`))).toMatchObject({
      state: 'ended',
      startedAt: on.startedAt,
      endedAt: off.endedAt,
      amount: member.hourlyRate,
      chargeStatus: 'paid',
    });
    expect((await member.rider.get(on.photoFrontUrl!)).status).toBe(200);
  }
  const books = (await cluster.payments()).map((it) => `${it.kind} ${it.sessionId} ${it.amount}`);
  const bills = trips.map(({ member, on }) => `charge ${on.id} ${member.hourlyRate}`);
  expect(books.sort()).toEqual(bills.sort());
  for (const { url } of cluster.servers) expect((await fetch(`${url}/readyz`)).status).toBe(200);
}, 600_000);
