import { expect, test } from 'vitest';
import { caseKinds, isCovered, resolveCase } from '../../tests/support/back-office';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { renewTrip, startAgain, startTrip } from '../../tests/support/started-trip';
import { activate } from '../../tests/support/trips';

useWorld();

const lostReply = () => startTrip({ seen: false });

test('it counts as cover, and is mailed as on only once a phone has shown it', async () => {
  const trip = await lostReply();
  expect([trip.confirmed, await isCovered(trip), await trip.subjects()]).toEqual([false, true, []]);
  expect((await trip.tell('seen')).session).toMatchObject({ state: 'active', confirmed: true });
  await trip.tell('seen');
  await world.advance(600);
  expect(await trip.subjects()).toEqual(['Your cover is on']);
});

test('after five minutes the rider is told that it may be on, and told again when it is voided', async () => {
  const [prompt, slow] = [await lostReply(), await lostReply()];
  await world.advance(280);
  await prompt.tell('abandon');
  expect(await slow.subjects()).toEqual([]);
  await world.advance(30);
  expect((await slow.tell('abandon')).session.state).toBe('failed');

  expect(await prompt.subjects()).toEqual([]);
  expect(await slow.subjects()).toEqual(['Your cover may be on', 'Your cover did not start']);
  expect((await slow.emails())[1].text).toContain('The vehicle is not insured');
});

test('the word that it is void does not deny the cover that was switched on since', async () => {
  const trip = await lostReply();
  await world.advance(600);
  await world.faults({ mailDown: true });
  await trip.tell('abandon');
  await world.advance(0);
  await startAgain(trip);
  await world.faults({});
  await world.advance(HOUR_S);
  const { text } = (await trip.emails()).findLast(
    ({ subject }) => subject === 'Your cover did not start',
  );
  expect(text).toContain('The vehicle has other cover');
  expect(text).not.toContain('is not insured');
});

test('at auto-off it is not charged: a seen or an off bills it, and an abandon voids it', async () => {
  const trips = [await lostReply(), await lostReply(), await lostReply(), await lostReply()];
  const [seen, endedEarly, endedLate, abandoned] = trips;
  await world.advance(80 * HOUR_S);
  for (const trip of trips) {
    expect(await trip.read()).toMatchObject({ state: 'ended', amount: '0.00', billWithheld: true });
    expect([await trip.moved(), await caseKinds(trip)]).toEqual([[], ['unconfirmed_cover']]);
  }
  expect((await seen.emails()).at(-1).text).toContain('it is not being billed for now');

  await seen.tell('seen');
  await endedEarly.off(1.5 * HOUR_S);
  await endedLate.off();
  for (const report of ['abandon', 'abandon', 'seen', 'end']) await abandoned.tell(report);

  expect(await Promise.all(trips.map((trip) => trip.moved()))).toEqual([
    ['charge 180.00'],
    ['charge 10.00'],
    ['charge 180.00'],
    [],
  ]);
  expect(await abandoned.read()).toMatchObject({ state: 'failed', chargeStatus: null });
  for (const trip of trips) expect(await caseKinds(trip)).toEqual([]);
});

test('the insurer bills it or waives it, and the time covered stays', async () => {
  const [billed, waived] = [await lostReply(), await lostReply()];
  await world.advance(73 * HOUR_S);
  const listed = async (status) =>
    (
      await succeeded(
        world.insurer.get(`/insurer/sessions?chargeStatus=${status}&userId=${waived.userId}`),
      )
    ).items.length;
  expect([await listed('pending'), await listed('paid')]).toEqual([1, 0]);
  await resolveCase(billed, 'unconfirmed_cover', 'bill');
  await resolveCase(waived, 'unconfirmed_cover', 'waive');
  await waived.tell('seen');
  await waived.off(50 * HOUR_S);

  expect([await billed.moved(), await waived.moved()]).toEqual([['charge 180.00'], []]);
  expect(await waived.read()).toMatchObject({
    amount: '0.00',
    billWithheld: false,
    chargeStatus: 'paid',
  });
  expect([await listed('pending'), await listed('paid')]).toEqual([0, 1]);
  expect(await waived.subjects()).toContain('Your trip will not be charged');
  expect(await isCovered(waived, waived.after(HOUR_S))).toBe(true);
});

test('an abandon of a waived trip voids it, and needs nobody’s review', async () => {
  const trip = await lostReply();
  await world.advance(73 * HOUR_S);
  await resolveCase(trip, 'unconfirmed_cover', 'waive');
  expect((await trip.tell('abandon')).session).toMatchObject({ state: 'failed', review: null });
});

test('a renewal that an off ended unshown is not billed, and the rider is told', async () => {
  const trip = await startTrip();
  await world.advance(71 * HOUR_S);
  const renewal = await renewTrip(trip, false);
  await world.advance(3 * HOUR_S);
  await trip.off();
  await world.advance(600);
  expect([await renewal.moved(), await caseKinds(trip)]).toEqual([[], ['unconfirmed_cover']]);
  expect((await renewal.emails()).at(-1).text).toContain('it is not being billed for now');
});

test('an abandon changes nothing once another phone has shown the cover, and says so', async () => {
  const trip = await startTrip();
  await world.advance(4 * HOUR_S);
  expect((await trip.tell('abandon')).session).toMatchObject({ state: 'active', confirmed: true });
  expect([await isCovered(trip), await trip.moved()]).toEqual([true, []]);
});

test('an upload that arrives after its abandon fails, and only for that rider', async () => {
  const [first, second] = [await startTrip(), await startTrip()];
  const ids = [crypto.randomUUID(), crypto.randomUUID()];
  for (const trip of [first, second]) await trip.off();
  for (const id of ids) {
    expect(await succeeded(first.rider.post(`/sessions/${id}/abandon`, {}))).toEqual({
      session: null,
    });
  }

  expect((await activate(first.rider, first.vehicle, { id: ids[0] })).body).toMatchObject({
    state: 'failed',
    startedAt: null,
  });
  expect((await activate(second.rider, second.vehicle, { id: ids[1] })).body.state).toBe('active');
});
