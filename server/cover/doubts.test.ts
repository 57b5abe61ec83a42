import { expect, test } from 'vitest';
import { succeeded } from '../../tests/support/client';
import {
  caseKinds,
  DAY_S,
  HOUR_S,
  putOnHold,
  resolveCase,
  startAgain,
  startTrip,
  useCoverWorld,
  world,
  type Trip,
} from '../../tests/support/cover';
import { activate } from '../../tests/support/trips';
import { listDoubts } from './doubts';

useCoverWorld();

const doubtsOf = async ({ userId }: Trip) =>
  (await listDoubts(world.ctx.db, userId)).map(({ kind }) => kind).reverse();

/** A trip of two hours, switched off as of its own start. */
async function backDate(trip: Trip): Promise<Trip> {
  await world.advance(2 * HOUR_S);
  await trip.off(0);
  return trip;
}

test.each([
  ['an off 14 minutes late that lowers the bill', true, 70, 56, []],
  ['an off 16 minutes late that lowers the bill', true, 70, 54, ['late_off']],
  ['an off 40 minutes late that lowers nothing', true, 50, 10, []],
  ['an abandon after four minutes', false, 4, null, []],
  ['an abandon after six minutes', false, 6, null, ['late_abandon']],
  ['an abandon of cover that was shown', true, 60, null, []],
  ['an unconfirmed auto-off, however it is settled', false, 80 * 60, null, ['unconfirmed']],
])('%s', async (_name, seen, minutes, offMinutes, expected) => {
  const trip = await startTrip({ seen });
  await world.advance(minutes * 60);
  await (offMinutes === null ? trip.tell('abandon') : trip.off(offMinutes * 60));
  expect(await doubtsOf(trip)).toEqual(expected);
});

test('two honest lost replies bring no case and no suspension', async () => {
  const first = await startTrip({ seen: false });
  await world.advance(80 * HOUR_S);
  await first.tell('abandon');
  const second = await startAgain(first, false);
  await world.advance(80 * HOUR_S);
  await second.tell('abandon');
  expect(await caseKinds(first)).toEqual([]);
  expect((await activate(first.rider, first.vehicle)).status).toBe(201);
});

test('the third doubt opens a case and the sixth a hold, which leaves running cover alone', async () => {
  const first = await backDate(await startTrip());
  const other = await startTrip({ rider: first.rider });
  const seen = [];
  for (let count = 2; count <= 6; count += 1) {
    await backDate(await startAgain(first));
    seen.push([await caseKinds(first), (await first.home()).hold !== null]);
  }
  expect(seen).toEqual([
    [[], false],
    [['doubts'], false],
    [['doubts'], false],
    [['doubts'], false],
    [['doubts'], true],
  ]);
  expect((await first.cases())[0].evidence.doubts).toHaveLength(6);
  expect((await activate(first.rider, first.vehicle)).body.code).toBe('on_hold');
  expect((await other.read()).state).toBe('active');
  expect(await other.off(HOUR_S)).toMatchObject({ endedAt: other.after(HOUR_S), lateOff: null });
});

test('resolving the case restarts the count, and so do 90 days', async () => {
  const first = await backDate(await startTrip());
  for (let more = 0; more < 2; more += 1) await backDate(await startAgain(first));
  await resolveCase(first, 'doubts', 'dismiss');
  for (let more = 0; more < 2; more += 1) await backDate(await startAgain(first));
  expect(await caseKinds(first)).toEqual([]);
  await world.advance(90 * DAY_S);
  await backDate(await startAgain(first));
  expect(await caseKinds(first)).toEqual([]);
});

test('an earlier off counts for 30 days from the start, and is then the insurer’s to decide', async () => {
  const [inTime, accepted, refused] = [await startTrip(), await startTrip(), await startTrip()];
  await world.advance(30 * DAY_S - 600);
  await inTime.off(60);
  expect(await inTime.moved()).toEqual(['charge 180.00', 'refund 175.00']);

  await world.advance(1200);
  for (const trip of [accepted, refused, refused]) {
    expect(await trip.off(60)).toMatchObject({
      endedAt: trip.autoOffAt,
      lateOff: { offAt: trip.after(60), status: 'in_review' },
    });
    expect([await trip.moved(), await caseKinds(trip)]).toEqual([['charge 180.00'], ['late_off']]);
  }

  await resolveCase(accepted, 'late_off', 'accept');
  await resolveCase(refused, 'late_off', 'refuse');
  expect(await accepted.read()).toMatchObject({ endedAt: accepted.after(60), lateOff: null });
  expect(await accepted.moved()).toEqual(['charge 180.00', 'refund 175.00']);
  expect((await refused.off(60)).lateOff.status).toBe('refused');
  expect([await refused.moved(), await caseKinds(refused)]).toEqual([['charge 180.00'], []]);
});

test('on hold, an earlier off for a trip that has ended moves no money', async () => {
  const trip = await startTrip();
  await world.advance(8.5 * HOUR_S);
  await trip.off();
  await putOnHold(trip);
  expect((await trip.off(-HOUR_S)).lateOff).toEqual({ offAt: trip.startedAt, status: 'in_review' });
  expect([await trip.moved(), await caseKinds(trip)]).toEqual([['charge 45.00'], ['late_off']]);

  await succeeded(world.insurer.delete(`/insurer/riders/${trip.userId}/hold`));
  await trip.off(-HOUR_S);
  expect(await trip.moved()).toEqual(['charge 45.00']);
});

test('an off past the limits does not bill unconfirmed cover for 72 hours', async () => {
  const trip = await startTrip({ seen: false });
  await world.advance(31 * DAY_S);
  await trip.off(1800);
  for (const report of ['seen', 'abandon', 'end']) await trip.tell(report);
  expect(await trip.moved()).toEqual([]);
  await resolveCase(trip, 'late_off', 'accept');
  expect([await trip.moved(), await caseKinds(trip)]).toEqual([['charge 5.00'], []]);
});
