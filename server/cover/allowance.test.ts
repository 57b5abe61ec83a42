import { expect, test } from 'vitest';
import { caseKinds, isCovered, putOnHold, resolveCase } from '../../tests/support/back-office';
import { succeeded } from '../../tests/support/client';
import { DAY_S, HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { renewTrip, startTrip, type Trip } from '../../tests/support/started-trip';
import { activate } from '../../tests/support/trips';

useWorld();

const recordOf = ({ userId }: Trip) => succeeded(world.insurer.get(`/insurer/riders/${userId}`));
const allow = (lateAllowanceDays) => world.insurer.patch('/insurer/config', { lateAllowanceDays });

async function startTrips(count: number, seen = true): Promise<Trip[]> {
  const trips = [await startTrip({ seen })];
  while (trips.length < count) trips.push(await startTrip({ rider: trips[0].rider, seen }));
  return trips;
}

test('of several back-dated offs two fit, and accepting another restarts the allowance', async () => {
  const trips = await startTrips(4);
  const [first, , third, fourth] = trips;
  await world.advance(71 * HOUR_S);
  for (const trip of trips.slice(0, 3)) await trip.off(60);
  expect(await third.read()).toMatchObject({
    amount: '180.00',
    review: { of: 'off', status: 'open' },
  });
  expect(await recordOf(first)).toMatchObject({
    holds: [],
    doubts: [false, true, true].map((counted) => ({ kind: 'late_off', worthDays: 2.92, counted })),
    openCases: [
      { kind: 'late_off', evidence: { cause: 'past_allowance', amountIfAccepted: '5.00' } },
    ],
  });
  expect([await first.moved(), await third.moved()]).toEqual([['charge 5.00'], ['charge 180.00']]);

  await resolveCase(third, 'late_off', 'accept');
  expect(await third.read()).toMatchObject({ lateOff: null, review: { status: 'accepted' } });
  expect(await third.moved()).toEqual(['charge 180.00', 'refund 175.00']);
  expect(await third.subjects()).toContain('Your switch-off is accepted');
  expect(await fourth.off(60)).toMatchObject({ amount: '5.00', review: null });
});

test('an off dated before a tour’s renewals ends it on receipt, and both steps of its case are e-mailed', async () => {
  const tour = [await startTrip()];
  await world.advance(HOUR_S);
  while (tour.length < 4) {
    await world.advance(tour.length === 1 ? 70 * HOUR_S : 72 * HOUR_S);
    tour.push(await renewTrip(tour.at(-1)));
  }
  await world.advance(2.5 * HOUR_S);
  const [first] = tour;
  expect((await first.off(60)).lateOff).toEqual({ offAt: first.after(60), status: 'in_review' });
  expect(await isCovered(first)).toBe(false);
  expect((await first.cases())[0].evidence.renewals).toHaveLength(3);
  expect(await first.subjects()).toContain('The insurer is reviewing your switch-off');

  await resolveCase(first, 'late_off', 'refuse');
  expect((await first.off(60)).lateOff.status).toBe('refused');
  expect((await first.subjects()).at(-1)).toBe('Your switch-off was not accepted');
  expect(await caseKinds(first)).toEqual([]);
  const moved = [];
  for (const trip of tour) moved.push(...(await trip.moved()));
  expect(moved).toEqual([...Array(3).fill('charge 180.00'), 'charge 10.00']);
  expect((await first.record()).transitions).toEqual(
    expect.arrayContaining(
      ['earlier_off_received', 'earlier_off_refused'].map((event) =>
        expect.objectContaining({ event, detail: { deviceEndedAt: first.after(60) } }),
      ),
    ),
  );
});

test('an abandon that would undo the insurer’s bill opens a case, and moves no money', async () => {
  const [refused, accepted] = [await startTrip({ seen: false }), await startTrip({ seen: false })];
  await world.advance(73 * HOUR_S);
  for (const trip of [refused, accepted]) await resolveCase(trip, 'unconfirmed_cover', 'bill');
  await world.advance(60 * DAY_S);
  for (const trip of [refused, accepted]) {
    expect((await trip.tell('abandon')).session.review).toEqual({ of: 'abandon', status: 'open' });
    expect([await trip.moved(), await caseKinds(trip)]).toEqual([
      ['charge 180.00'],
      ['unconfirmed_cover'],
    ]);
  }

  await resolveCase(refused, 'unconfirmed_cover', 'bill');
  await resolveCase(accepted, 'unconfirmed_cover', 'waive');
  expect((await refused.tell('abandon')).session.review.status).toBe('refused');
  expect([await refused.moved(), await caseKinds(refused)]).toEqual([['charge 180.00'], []]);
  expect((await refused.subjects()).slice(-2)).toEqual([
    'The insurer is reviewing your cancellation',
    'Your cancellation was not accepted',
  ]);
  expect(await accepted.read()).toMatchObject({ state: 'failed', review: { status: 'accepted' } });
  expect(await accepted.moved()).toEqual(['charge 180.00', 'refund 180.00']);
});

test('an abandon past the allowance ends cover uncharged, with a hold until its case is resolved', async () => {
  const trips = await startTrips(3, false);
  const last = trips[2];
  await world.advance(71 * HOUR_S);
  const states = [];
  for (const trip of trips) states.push((await trip.tell('abandon')).session.state);
  expect([states, await last.moved()]).toEqual([['failed', 'failed', 'ended'], []]);
  expect((await last.home()).holds).toMatchObject([{ cause: 'doubts', sessionId: last.id }]);
  expect((await activate(last.rider, last.vehicle)).body.code).toBe('on_hold');
  expect(await last.subjects()).toContain('Your account is on hold');

  await resolveCase(last, 'unconfirmed_cover', 'bill');
  expect([await last.moved(), (await last.home()).holds]).toEqual([['charge 180.00'], []]);
});

test('a phone that shows the trip after all bills it, which lifts its hold and takes back its doubt', async () => {
  const trips = await startTrips(3, false);
  await world.advance(73 * HOUR_S);
  expect((await recordOf(trips[0])).holds).toHaveLength(1);
  for (const trip of trips) await trip.tell('seen');
  expect(await recordOf(trips[0])).toMatchObject({ holds: [], doubts: [], openCases: [] });
});

test('an honest late off from a rider who is on hold is billed to the tap', async () => {
  const trip = await startTrip();
  await putOnHold(trip);
  await world.advance(73 * HOUR_S);
  expect(await trip.off(2 * HOUR_S)).toMatchObject({ amount: '10.00', lateOff: null });
  expect(await caseKinds(trip)).toEqual([]);
});

test('the insurer can change the allowance, or lift it', async () => {
  expect((await world.insurer.get('/insurer/config')).body.lateAllowanceDays).toBe(6);
  for (const wrong of [-1, 1.5, '6']) expect((await allow(wrong)).status).toBe(422);
  const trips = await startTrips(4);
  await world.advance(71 * HOUR_S);
  const amounts = [];
  for (const [at, days] of [0, null, null, null].entries()) {
    await succeeded(allow(days));
    amounts.push((await trips[at].off(60)).amount);
  }
  await succeeded(allow(6));
  expect(amounts).toEqual(['180.00', '5.00', '5.00', '5.00']);
});
