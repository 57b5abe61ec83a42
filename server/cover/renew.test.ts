import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { caseKinds, isCovered, putOnHold } from '../../tests/support/back-office';
import { succeeded } from '../../tests/support/client';
import { DAY_S, HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { renewTrip, startTrip } from '../../tests/support/started-trip';
import { activate, end, renew } from '../../tests/support/trips';
import { sessions } from '../db/schema/sessions';
import { listDoubts } from './doubts';

useWorld();

/** A trip in its 61st hour, and its renewal. */
async function renewed(seen = true) {
  const trip = await startTrip();
  await world.advance(60 * HOUR_S + 60);
  return { trip, renewal: await renewTrip(trip, seen) };
}

test('a five-day tour is covered at every instant and costs 300.00', async () => {
  const { trip, renewal } = await renewed();
  expect(renewal).toMatchObject({
    state: 'scheduled',
    startedAt: trip.autoOffAt,
    renewalOf: trip.id,
  });
  expect(await trip.home()).toMatchObject({
    activeSessions: [{ id: trip.id, renewal: { id: renewal.id, startsAt: trip.autoOffAt } }],
    renewals: [{ id: renewal.id, endToken: renewal.endToken }],
  });
  expect((await trip.rider.get('/sessions')).body.items).toHaveLength(1);
  expect(await renewal.subjects()).toEqual(['Your cover is renewed']);

  // No job runs at the handover.
  await world.ctx.clock.advance(13 * HOUR_S * 1000);
  const handedOver = { activeSessions: [{ id: renewal.id }], renewals: [], autoOffNotices: [] };
  expect(await trip.home()).toMatchObject(handedOver);
  for (const seconds of [-0.001, 0, 0.001])
    expect(await isCovered(trip, renewal.after(seconds))).toBe(true);
  expect((await activate(trip.rider, trip.vehicle)).body.code).toBe('already_covered');

  await world.advance(47 * HOUR_S);
  expect(await trip.home()).toMatchObject(handedOver);
  await succeeded(end(world.client(renewal.endToken), renewal.id, trip.after(5 * DAY_S)));
  expect([await trip.moved(), await renewal.moved()]).toEqual([
    ['charge 180.00'],
    ['charge 120.00'],
  ]);
  expect(await trip.subjects()).not.toContain('Your cover has switched off');
});

describe('asking', () => {
  test('only in the last 24 hours, once, and while cover runs', async () => {
    const trip = await startTrip();
    const ask = async (overrides?) =>
      (await renew(trip.rider, trip.id, trip.vehicle, overrides)).body;
    await world.advance(48 * HOUR_S - 60);
    expect((await ask()).code).toBe('renewal_too_early');
    await world.advance(60);
    expect((await ask({ hourlyRate: '4.00' })).code).toBe('quote_changed');
    expect((await ask({ id: trip.id })).code).toBe('session_id_taken');
    expect((await renew(await world.rider(), trip.id, trip.vehicle)).status).toBe(404);

    const ids = [randomUUID(), randomUUID()];
    const replies = await Promise.all(ids.map((id) => ask({ id })));
    expect(replies.map(({ code }) => code).sort()).toEqual(['already_renewed', undefined]);
    const { renewal } = await trip.read();
    expect((await ask({ id: renewal.id })).renewal).toEqual(renewal);
    await trip.off();
    expect((await ask()).code).toBe('cover_not_running');
  });

  test('the database holds a session to one renewal', async () => {
    const { renewal } = await renewed();
    const [row] = await world.ctx.db.select().from(sessions).where(eq(sessions.id, renewal.id));
    const twin = { ...row, id: randomUUID(), seq: undefined };
    await expect(world.ctx.db.insert(sessions).values(twin)).rejects.toMatchObject({
      cause: { constraint: 'sessions_one_renewal' },
    });
  });

  test('a hold, or a licence that ends before the start, refuses it and leaves cover on', async () => {
    const [held, unlicensed] = [await startTrip(), await startTrip()];
    await world.advance(48 * HOUR_S);
    await putOnHold(held);
    const licenceExpiry = unlicensed.after(2 * DAY_S).slice(0, 10);
    await succeeded(unlicensed.rider.patch('/profile', { licenceExpiry }));

    for (const [trip, code] of [
      [held, 'on_hold'],
      [unlicensed, 'licence_expired'],
    ] as const) {
      expect((await renew(trip.rider, trip.id, trip.vehicle)).body.code).toBe(code);
      expect(await trip.read()).toMatchObject({ state: 'active', renewal: null });
    }
  });

  test('it takes the current rate, and stands when the vehicle is suspended afterwards', async () => {
    const trip = await startTrip();
    await world.advance(60 * HOUR_S);
    const rates = { hourlyRate: '7.00', dailyCap: '70.00', currency: 'USD' };
    await succeeded(world.insurer.post(`/insurer/vehicles/${trip.vehicleId}/rates`, rates));
    const renewal = await renewTrip({ ...trip, vehicle: { ...trip.vehicle, ...rates } });
    const suspension = { status: 'suspended', reason: 'Papers' };
    await succeeded(world.insurer.post(`/insurer/vehicles/${trip.vehicleId}/decision`, suspension));
    await world.advance(12.5 * HOUR_S);
    expect((await trip.home()).lastQuotes).toMatchObject([{ vehicleId: trip.vehicleId, ...rates }]);
    expect((await renewal.off()).amount).toBe('7.00');
  });
});

describe('cancelling', () => {
  test('an off on the renewal before its start is free, and leaves running cover alone', async () => {
    const { trip, renewal } = await renewed();
    await renewal.tell('abandon');
    expect((await renewal.read()).state).toBe('scheduled');
    expect((await end(world.client(renewal.endToken), renewal.id)).body.state).toBe('failed');
    expect(await trip.read()).toMatchObject({ state: 'active', renewal: null });
    expect((await renewal.emails()).at(-1).subject).toBe('Your renewal is cancelled');

    const again = await renewTrip(trip);
    await world.advance(13 * HOUR_S);
    expect([(await again.read()).state, await renewal.moved()]).toEqual(['active', []]);
  });

  test('delivered after the handover, it brings the notice and the e-mail of auto-off', async () => {
    const { trip, renewal } = await renewed();
    await world.advance(13 * HOUR_S);
    expect((await trip.emails()).at(-1).text).toContain('Cover went on without a gap');
    expect((await trip.emails()).at(-1).text).not.toContain('is not insured');
    await renewal.off(-HOUR_S);
    expect((await trip.home()).autoOffNotices).toMatchObject([{ id: trip.id, renewal: null }]);
    expect(await trip.subjects()).toContain('Your cover has switched off');
  });

  test('one whose reply was lost is abandoned, before or after its upload or its start', async () => {
    const { trip, renewal } = await renewed(false);
    await renewal.tell('abandon');
    const id = randomUUID();
    await succeeded(trip.rider.post(`/sessions/${id}/abandon`, {}));
    expect((await renew(trip.rider, trip.id, trip.vehicle, { id })).body).toMatchObject({
      state: 'active',
      renewal: null,
    });
    expect(await listDoubts(world.ctx.db, trip.userId)).toEqual([]);

    const started = await renewTrip(trip, false);
    await world.advance(600);
    await world.advance(13 * HOUR_S);
    await started.tell('abandon');
    expect(await trip.home()).toMatchObject({
      activeSessions: [],
      autoOffNotices: [{ id: trip.id }],
    });
    expect(await started.subjects()).toEqual([
      'Your cover may be renewed',
      'Your renewal is cancelled',
    ]);
    expect([await trip.moved(), await started.moved()]).toEqual([['charge 180.00'], []]);
  });
});

describe('one tap', () => {
  test('before the handover it ends the trip and cancels the renewal', async () => {
    const { trip, renewal } = await renewed();
    expect(await trip.off()).toMatchObject({ state: 'ended', renewal: null });
    await world.advance(13 * HOUR_S);
    expect([(await renewal.read()).state, await isCovered(trip)]).toEqual(['failed', false]);
  });

  test('after the handover, the old session’s token ends the renewal', async () => {
    const { trip, renewal } = await renewed();
    await world.advance(13.5 * HOUR_S);
    await succeeded(end(world.client(trip.endToken), trip.id));
    expect(await trip.read()).toMatchObject({ endedAt: trip.autoOffAt });
    expect([await trip.moved(), await renewal.moved()]).toEqual([
      ['charge 180.00'],
      ['charge 10.00'],
    ]);
  });

  test('arriving after the renewal was charged, it refunds both', async () => {
    const { trip, renewal } = await renewed();
    await world.advance(5 * DAY_S);
    for (const { id } of [renewal, trip])
      await succeeded(end(trip.rider, id, trip.after(47 * HOUR_S)));
    expect([await trip.moved(), await renewal.moved()]).toEqual([
      ['charge 180.00', 'refund 60.00'],
      ['charge 180.00', 'refund 180.00'],
    ]);
    expect(await isCovered(trip, renewal.after(60))).toBe(false);
  });

  test.each([
    ['off', 'abandon'],
    ['abandon', 'off'],
  ])('with a renewal whose reply was lost, %s then %s costs 180.00', async (...order) => {
    const { trip, renewal } = await renewed(false);
    await world.advance(14.5 * HOUR_S);
    for (const message of order) await (message === 'off' ? trip.off() : renewal.tell('abandon'));
    expect([await trip.moved(), await renewal.moved()]).toEqual([['charge 180.00'], []]);
    expect(await renewal.read()).toMatchObject({ state: 'failed', everConfirmed: false });
    expect(await caseKinds(trip)).toEqual([]);
  });
});
