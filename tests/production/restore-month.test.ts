import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { query } from '../support/database';
import { DAY_S, HOUR_S } from '../support/shared-world';
import { activate, approvedVehicle, end } from '../support/trips';
import { startRestorablePostgres, startSite } from './restore-rig';

// MONTHS=20 plays that many seeds, and SEED=7 plays that one alone. They start at 2, the first in
// which a restore brings back a deletion request that is overdue.
const { MONTHS = '1', SEED } = process.env;
const SEEDS = SEED ? [Number(SEED)] : Array.from({ length: Number(MONTHS) }, (_, at) => at + 2);

const RIDERS = 3;
const STEPS = 60;
const WAIT_MS = 7 * DAY_S * 1000;
const ODDS = { ride: 8, credit: 4, leave: 4, dump: 2, restore: 1 };

const step = fc.record({
  action: fc.constantFrom(
    ...Object.entries(ODDS).flatMap(([name, odds]) => Array(odds).fill(name)),
  ),
  pick: fc.nat(9999),
  // The mean makes a month of the steps. With no wait, a dump can catch a charge half way.
  waitS: fc.option(fc.integer({ min: 0, max: 30 * HOUR_S }), { nil: null, freq: 5 }),
});

const postgres = await startRestorablePostgres();
afterAll(() => postgres.close());

async function playMonth(seed: number): Promise<void> {
  const on = await startSite(postgres);
  const [bikes, leavers, credits] = [[], [], []];
  for (let count = 0; count < RIDERS; count += 1) {
    const rider = await on.rider();
    bikes.push({ rider, vehicle: await approvedVehicle(on, rider), tripId: null });
    leavers.push(await on.rider());
  }
  let [erased, erasedAtDump, restoredAtMs] = [new Set(), new Set(), 0];
  const requests = () => query(on.databaseUrl, 'table deletion_requests');
  const give = ({ sessionId, id }) =>
    on.insurer.post(`/insurer/sessions/${sessionId}/credits`, {
      id,
      amount: '1.00',
      reason: 'Sorry',
    });

  async function pass(seconds: number): Promise<void> {
    const nowMs = Date.parse(await on.advance(seconds));
    for (const { user_id, status, requested_at } of await requests()) {
      if (status === 'received' || erased.has(user_id)) continue;
      expect(nowMs, 'erased early').toBeGreaterThanOrEqual(
        Math.max(requested_at, restoredAtMs) + WAIT_MS,
      );
      erased.add(user_id);
    }
  }

  // A restore can make any of these a refusal, such as an off for a trip that was lost.
  const actions = {
    async ride(pick) {
      const bike = bikes[pick % RIDERS];
      const { rider, vehicle, tripId } = bike;
      const reply = await (tripId ? end(rider, tripId) : activate(rider, vehicle));
      expect(reply.status).toBeLessThan(500);
      bike.tripId = !tripId && reply.status < 300 ? reply.body.id : null;
      if (bike.tripId && pick % 5 > 0)
        await succeeded(rider.post(`/sessions/${bike.tripId}/seen`, {}));
    },
    async credit(pick) {
      const recent = (await on.payments()).filter(({ kind }) => kind === 'charge').slice(-2);
      if (recent.length === 0) return;
      const credit = { sessionId: recent[pick % recent.length].sessionId, id: randomUUID() };
      if ((await give(credit)).status < 300) credits.push(credit);
    },
    async leave(pick) {
      const { userId, email } = leavers[pick % RIDERS];
      if (erased.has(userId)) return;
      const hasAsked = (await requests()).some(({ user_id }) => user_id === userId);
      const rider = await on.rider(email);
      await succeeded(
        rider.post(hasAsked ? '/deletion-requests/withdrawal' : '/deletion-requests', {}),
      );
    },
    async dump() {
      await on.dump();
      erasedAtDump = new Set(erased);
    },
    async restore() {
      restoredAtMs = on.ctx.clock.now();
      await on.restore();
      erased = new Set(erasedAtDump);
      // Staff repeat every credit at once, as the report asks them to.
      for (const credit of credits) expect((await give(credit)).status).toBeLessThan(500);
      await pass(0);
    },
  };

  await actions.dump();
  for (const { action, pick, waitS } of fc.sample(step, { seed, numRuns: STEPS, unbiased: true })) {
    await actions[action](pick);
    if (waitS !== null) await pass(waitS);
  }
  await actions.restore();
  await pass(4 * DAY_S);
  for (const credit of credits) await give(credit);
  await pass(HOUR_S);

  const moved = await on.payments();
  const lost = [];
  for (const id of new Set(moved.map(({ sessionId }) => sessionId))) {
    const amountsOf = (wanted) =>
      moved
        .filter((it) => it.sessionId === id && it.kind === wanted)
        .map((it) => Number(it.amount));
    const [charge, ...chargedAgain] = amountsOf('charge');
    const refunded = amountsOf('refund').reduce((sum, amount) => sum + amount, 0);
    const credited = credits.filter(({ sessionId }) => sessionId === id).length;
    expect(chargedAgain).toEqual([]);
    const { status, body } = await on.insurer.get(`/insurer/sessions/${id}`);
    if (status === 404) {
      lost.push(id);
      expect(refunded, id).toBeLessThanOrEqual(credited);
    } else {
      const net = charge - credited;
      expect([refunded, Number(body.netPaid), Number(body.cost)], id).toEqual([credited, net, net]);
    }
  }
  // Airwallex keeps real time, in which the whole month has taken a minute.
  const period = new URLSearchParams({
    from: new Date(Date.now() - HOUR_S * 1000).toISOString(),
    to: new Date(Date.now() + HOUR_S * 1000).toISOString(),
  });
  const { differences } = await succeeded(
    on.insurer.get(`/insurer/ledger/reconciliation?${period}`),
  );
  const unmatched = differences.filter(({ kind }) => kind === 'payment').map((it) => it.sessionId);
  expect(unmatched.sort()).toEqual(lost.sort());
  expect(differences.filter(({ sessionId }) => sessionId && !lost.includes(sessionId))).toEqual([]);
  expect(moved.length, 'nothing was paid, so nothing was shown').toBeGreaterThan(0);
}

test.each(SEEDS)(
  'month %i, restored at random, matches Airwallex and erases and refunds nobody wrongly',
  playMonth,
  300_000,
);
