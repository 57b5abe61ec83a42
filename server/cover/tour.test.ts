import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/lib/domain/time';
import { succeeded } from '../../tests/support/client';
import {
  isCovered,
  renewTrip,
  startTrip,
  useCoverWorld,
  world,
  type Trip,
} from '../../tests/support/cover';
import { end } from '../../tests/support/trips';

useCoverWorld();

const RUNS = Number(process.env.TOUR_RUNS ?? 15);

/** What the rules say of one session, worked out apart from the server's code. */
interface Leg {
  trip: Trip;
  startMs: number;
  endMs: number;
  failed: boolean;
  confirmed: boolean;
  isRenewal: boolean;
}

const legOf = (trip: Trip, isRenewal: boolean): Leg => {
  const startMs = Date.parse(trip.startedAt);
  return {
    trip,
    startMs,
    endMs: startMs + 72 * HOUR_MS,
    failed: false,
    confirmed: false,
    isRenewal,
  };
};

function costOf({ failed, confirmed, startMs, endMs }: Leg): number {
  const hours = Math.max(1, Math.ceil((endMs - startMs) / HOUR_MS));
  return failed || !confirmed ? 0 : Math.min(5 * hours, 60 * Math.ceil(hours / 24));
}

/** The hours wait a minute over, so that no step meets a boundary while the real clock ticks. */
const step = fc.record({
  hours: fc.constantFrom(0, 1, 13, 30, 50, 75),
  sweep: fc.boolean(),
  act: fc.constantFrom('renew', 'renew', 'seen', 'abandon', 'off', 'off', 'insurer'),
  which: fc.nat(3),
  backHours: fc.constantFrom(0, 0, 2, 20, 80, 200),
});

test('in any order of renewals, reports and offs, each session is covered and charged as ruled', async () => {
  const met = new Set<string>();
  const tours = fc.asyncProperty(
    fc.array(step, { minLength: 3, maxLength: 7 }),
    fc.nat(3),
    async (rest, start) => {
      const steps = start ? [{ ...rest[0], hours: 0, act: 'renew' }, ...rest] : rest;
      const all = [legOf(await startTrip({ seen: false }), false)];
      await world.ctx.clock.advance(49 * HOUR_MS);
      for (const { hours, sweep, act, which, backHours } of steps) {
        await world.ctx.clock.advance(hours * HOUR_MS + 60_000);
        if (sweep) await world.advance(0);
        const nowMs = world.ctx.clock.now();
        const live = all.filter(({ failed }) => !failed);
        if (live.length === 0) break;
        const at = act === 'renew' ? live.length - 1 : which % live.length;
        const [leg, onwards] = [live[at], live.slice(at)];
        const confirm = (legs: Leg[]) => legs.forEach((each) => (each.confirmed = true));

        if (act === 'renew') {
          const leftMs = leg.endMs - nowMs;
          if (leftMs <= 0 || leftMs > 24 * HOUR_MS) continue;
          all.push(legOf(await renewTrip(leg.trip, false), true));
          confirm(live);
        } else if (act === 'seen') {
          await leg.trip.tell('seen');
          confirm(live.slice(0, at + 1));
        } else if (act === 'abandon') {
          await leg.trip.tell('abandon');
          if (!leg.confirmed) onwards.forEach((each) => (each.failed = true));
        } else if (act === 'off') {
          const offMs = nowMs - backHours * HOUR_MS;
          await succeeded(end(leg.trip.rider, leg.trip.id, new Date(offMs)));
          for (const each of onwards) {
            if (each.isRenewal && offMs < each.startMs) each.failed = true;
            if (each.failed && each.startMs < nowMs) met.add('a started renewal cancelled');
            each.endMs = Math.min(each.endMs, Math.max(offMs, each.startMs));
          }
          if (!leg.failed) confirm(live);
        } else {
          await succeeded(
            world.insurer.post(`/insurer/sessions/${leg.trip.id}/end`, { reason: 'Theft' }),
          );
          for (const each of onwards.filter(({ endMs }) => endMs > nowMs)) {
            if (each.startMs > nowMs) each.failed = true;
            else each.endMs = Date.parse((await each.trip.read()).endedAt);
            expect(each.failed || Math.abs(each.endMs - nowMs) < 30_000).toBe(true);
          }
        }
      }

      await world.advance(100 * 3600);
      const books = await world.payments();
      for (const leg of all) {
        const { id } = leg.trip;
        const net = books
          .filter(({ sessionId }) => sessionId === id)
          .reduce(
            (sum, { kind, amount }) => sum + (kind === 'charge' ? 1 : -1) * Number(amount),
            0,
          );
        expect({ ...(await leg.trip.read()), net }).toMatchObject({
          state: leg.failed ? 'failed' : 'ended',
          endedAt: leg.failed ? null : new Date(leg.endMs).toISOString(),
          billWithheld: !leg.failed && !leg.confirmed,
          net: costOf(leg),
        });
        for (const ms of [leg.startMs - 1, leg.startMs, leg.endMs - 1, leg.endMs]) {
          const covered = all.some((each) => !each.failed && each.startMs <= ms && ms < each.endMs);
          expect(await isCovered(leg.trip, new Date(ms).toISOString())).toBe(covered);
        }
        if (leg.isRenewal && !leg.failed)
          met.add(leg.confirmed ? 'a renewal billed' : 'a renewal withheld');
      }
    },
  );
  await fc.assert(tours, { seed: 11, numRuns: RUNS, endOnFailure: true });
  expect([...met].sort()).toEqual([
    'a renewal billed',
    'a renewal withheld',
    'a started renewal cancelled',
  ]);
}, 600_000);
