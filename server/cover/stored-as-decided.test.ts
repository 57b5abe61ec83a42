import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Message } from '../../src/lib/domain/tour/record';
import { dueMinorOf, isWithheld, openCasesOf } from '../../src/lib/domain/tour/tour';
import { activation, deliver, HOUR, RATES, usedDaysOf, worldOf } from '../../tests/orderings/world';
import { succeeded } from '../../tests/support/client';
import { useWorld, world } from '../../tests/support/shared-world';
import { renewTrip, startTrip, type Trip } from '../../tests/support/started-trip';
import { end } from '../../tests/support/trips';

useWorld();

const RUNS = Number(process.env.TOUR_RUNS ?? 12);

const step = fc.record({
  hours: fc.constantFrom(0, 13, 30, 75),
  sweep: fc.boolean(),
  kind: fc.constantFrom(
    'renewal',
    'seen',
    'abandon',
    'off',
    'off',
    'insurer_end',
    'outcome',
    'outcome',
  ),
  which: fc.nat(3),
  backHours: fc.constantFrom(0, 2, 20, 80, 200),
});

// The rules themselves are checked without a server, in tests/orderings.
test('the server stores, bills and opens cases just as the rules decide', async () => {
  await succeeded(world.insurer.patch('/insurer/config', { lateAllowanceDays: 2 }));
  const met = new Set<string>();
  const tours = fc.asyncProperty(
    fc.array(step, { minLength: 3, maxLength: 6 }),
    fc.boolean(),
    async (rest, renews) => {
      const trips: Trip[] = [await startTrip({ seen: false })];
      const [first] = trips;
      let model = worldOf([activation(first.id, Date.parse(first.startedAt))]);
      model.record.allowanceDays = 2;
      const tell = (message: Message) => (model = deliver(model, message, world.ctx.clock.now()));

      await world.ctx.clock.advance(49 * HOUR);
      for (const { hours, sweep, kind, which, backHours } of renews
        ? [{ ...rest[0], hours: 0, kind: 'renewal' }, ...rest]
        : rest) {
        // A minute over, so that no step meets a boundary while the real clock ticks.
        await world.ctx.clock.advance(hours * HOUR + 60_000);
        if (sweep) await world.advance(0);
        tell({ kind: 'deadline' });
        const trip = kind === 'renewal' ? trips.at(-1) : trips[which % trips.length];
        const sessionId = trip.id;
        if (kind === 'renewal') {
          const renewal = { id: 'next', rates: RATES };
          if (deliver(model, { kind, sessionId, renewal }, world.ctx.clock.now()) === model)
            continue;
          trips.push(await renewTrip(trip, false));
          tell({ kind, sessionId, renewal: { ...renewal, id: trips.at(-1).id } });
        } else if (kind === 'off') {
          const deviceEndedAtMs = world.ctx.clock.now() - backHours * HOUR;
          await succeeded(end(trip.rider, sessionId, new Date(deviceEndedAtMs)));
          tell({ kind, sessionId, deviceEndedAtMs });
        } else if (kind === 'insurer_end') {
          await succeeded(
            world.insurer.post(`/insurer/sessions/${sessionId}/end`, { reason: 'Theft' }),
          );
          tell({ kind, sessionId, reason: 'Theft' });
        } else if (kind === 'outcome') {
          const [open] = await trip.cases();
          if (!open) continue;
          const outcome = open.outcomes[which % 2];
          await succeeded(
            world.insurer.post(`/insurer/cases/${open.id}/resolution`, {
              outcome,
              note: 'Checked',
            }),
          );
          tell({ kind, sessionId: open.sessionId, outcome });
          met.add('an outcome');
        } else {
          await trip.tell(kind);
          tell({ kind, sessionId });
        }
        if (model.holds.length > 0) met.add('a hold');
      }

      await world.advance(150 * 3600);
      tell({ kind: 'deadline' });
      const books = await world.payments();
      const rider = await succeeded(world.insurer.get(`/insurer/riders/${first.userId}`));
      for (const [at, session] of model.record.sessions.entries()) {
        const own = ({ sessionId }) => sessionId === session.id;
        const net = books
          .filter(own)
          .reduce(
            (sum, { kind, amount }) => sum + (kind === 'charge' ? 1 : -1) * Number(amount),
            0,
          );
        const cases = rider.openCases
          .filter(own)
          .map(({ kind }) => kind)
          .sort();
        expect({
          ...(await trips[at].read()),
          net,
          cases,
          isHeld: rider.holds.some(own),
        }).toMatchObject({
          state: session.status.state,
          billWithheld: isWithheld(session),
          amount: (dueMinorOf(session) / 100).toFixed(2),
          net: dueMinorOf(session) / 100,
          cases: openCasesOf(session).sort(),
          isHeld: model.holds.includes(session.id),
        });
        if (session.renewalOf) met.add(`a renewal ${session.status.state}`);
      }
      const usedDays = rider.doubts.reduce(
        (sum, { counted, worthDays }) => sum + (counted ? worthDays : 0),
        0,
      );
      expect(usedDays).toBeCloseTo(usedDaysOf(model), 1);
    },
  );
  await fc.assert(tours, { seed: 12, numRuns: RUNS, endOnFailure: true });
  expect([...met].sort()).toEqual(['a hold', 'a renewal ended', 'a renewal failed', 'an outcome']);
}, 600_000);
