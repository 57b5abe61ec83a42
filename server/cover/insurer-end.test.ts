import { expect, test } from 'vitest';
import { caseKinds, isCovered } from '../../tests/support/back-office';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { renewTrip, startAgain, startTrip, type Trip } from '../../tests/support/started-trip';

useWorld();

const endCover = ({ id }: Trip, reason = 'Reported stolen') =>
  succeeded(world.insurer.post(`/insurer/sessions/${id}/end`, { reason }));

test('cover ends at that moment, is billed to it, and the rider is told why', async () => {
  const trip = await startTrip();
  const before = await world.advance(2.5 * HOUR_S);
  expect((await world.insurer.post(`/insurer/sessions/${trip.id}/end`, {})).status).toBe(422);
  const ended = await endCover(trip);
  expect(ended).toMatchObject({
    endReason: 'insurer',
    insurerReason: 'Reported stolen',
    amount: '15.00',
  });
  expect(ended.endedAt >= before).toBe(true);
  expect([await isCovered(trip, before), await isCovered(trip)]).toEqual([true, false]);

  await world.advance(HOUR_S);
  expect(await endCover(trip, 'Again')).toMatchObject({
    endedAt: ended.endedAt,
    insurerReason: 'Reported stolen',
  });
  await trip.off();
  expect(await trip.moved()).toEqual(['charge 15.00']);
  const told = (await trip.emails()).filter(
    ({ subject }) => subject === 'The insurer has ended your cover',
  );
  expect(told.map(({ text }) => text)).toEqual([
    expect.stringContaining('Reason: Reported stolen'),
  ]);

  expect(await trip.home()).toMatchObject({
    autoOffNotices: [],
    insurerEndNotices: [{ id: trip.id }],
  });
  await trip.tell('auto-off-notice');
  expect(await trip.home()).toMatchObject({
    insurerEndNotices: [],
    endedByInsurer: [{ id: trip.id, insurerReason: 'Reported stolen' }],
  });
});

test('its notice goes once that vehicle is on again, and not for an activation that failed', async () => {
  const trip = await startTrip();
  await startTrip({ rider: trip.rider });
  await endCover(trip);
  await (await startAgain(trip, false)).tell('abandon');
  expect((await trip.home()).insurerEndNotices).toMatchObject([{ id: trip.id }]);
  await startAgain(trip);
  expect(await trip.home()).toMatchObject({ insurerEndNotices: [], endedByInsurer: [] });
});

test('Home says who cancelled a booked renewal and why, while the trip runs on', async () => {
  const trip = await startTrip();
  await world.advance(60 * HOUR_S);
  const renewal = await renewTrip(trip);
  await endCover(renewal, 'Licence revoked');
  expect(await trip.home()).toMatchObject({
    activeSessions: [{ id: trip.id, renewal: null }],
    endedByInsurer: [{ id: renewal.id, state: 'failed', insurerReason: 'Licence revoked' }],
    insurerEndNotices: [],
  });
  await endCover(trip);
  expect((await trip.home()).endedByInsurer).toMatchObject([{ id: trip.id }]);
});

test('an earlier off that arrives afterwards stands', async () => {
  const trip = await startTrip();
  await world.advance(2.5 * HOUR_S);
  await endCover(trip);
  await trip.moved();
  expect(await trip.off(1800)).toMatchObject({ endReason: 'rider', insurerReason: null });
  expect(await trip.moved()).toEqual(['charge 15.00', 'refund 10.00']);
  expect((await trip.home()).insurerEndNotices).toEqual([]);
});

test('a renewal goes too, also one that has already taken over', async () => {
  const trips = [await startTrip(), await startTrip()];
  await world.advance(71 * HOUR_S);
  const [ahead, started] = [await renewTrip(trips[0]), await renewTrip(trips[1])];
  await endCover(trips[0]);
  await world.advance(1.5 * HOUR_S);
  await endCover(trips[1]);

  expect([(await ahead.read()).state, await ahead.moved()]).toEqual(['failed', []]);
  expect((await ahead.emails()).at(-1).text).toContain('cancelled by the insurer');
  expect(await started.read()).toMatchObject({ endReason: 'insurer', amount: '5.00' });
  for (const trip of trips) expect(await isCovered(trip)).toBe(false);
});

test('cover that no phone has shown is ended but not billed', async () => {
  const trip = await startTrip({ seen: false });
  await world.advance(1.5 * HOUR_S);
  await endCover(trip);
  expect([await trip.moved(), await caseKinds(trip)]).toEqual([[], ['unconfirmed_cover']]);
  await trip.tell('seen');
  expect(await trip.moved()).toEqual(['charge 10.00']);
});
