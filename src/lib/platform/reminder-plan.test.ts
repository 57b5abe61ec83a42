import { expect, test } from 'vitest';
import { remindersFor } from '../wording/reminders';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import { notificationsFor, planNotifications, spellOutRepeats } from './reminder-plan';

const START_MS = Date.parse('2030-06-01T09:00:00Z');
const trip = {
  sessionId: 'ffffffff-1111-4111-8111-111111111111',
  startedAtMs: START_MS,
  autoOffAtMs: START_MS + 72 * HOUR_MS,
  renewalOf: null,
};
const hoursIn = (list) => list.map(({ atMs }) => (atMs - START_MS) / HOUR_MS);
const wantedFor = (endTokens, { aheadMs = 0, nowMs = START_MS, queue = [] } = {}) =>
  notificationsFor(remindersFor({ endTokens, queue }, nowMs), aheadMs);
const scheduled = wantedFor([trip]);

test('a trip is reminded of in good time, under ids that Android accepts', () => {
  const { schedule } = planNotifications(scheduled, [], START_MS);
  expect(hoursIn(schedule)).toEqual([3, 22, 46, 69, 72]);
  expect(Math.max(...schedule.map(({ id }) => id))).toBeLessThan(2 ** 31);
});

test('the deadline is the session’s own', () => {
  expect(hoursIn(wantedFor([{ ...trip, autoOffAtMs: START_MS + 40 * HOUR_MS }]))).toEqual([
    3, 22, 37, 40,
  ]);
});

test('a moment that has passed is not announced late', () => {
  const { schedule } = planNotifications(scheduled, [], START_MS + 4 * HOUR_MS);
  expect(hoursIn(schedule)).toEqual([22, 46, 69, 72]);
});

test('jitter between the clocks changes nothing, and a changed clock moves them all', () => {
  const jittered = planNotifications(wantedFor([trip], { aheadMs: 900 }), scheduled, START_MS);
  expect(jittered).toEqual({ cancel: [], schedule: [] });

  const aheadMs = 5 * HOUR_MS;
  const moved = planNotifications(wantedFor([trip], { aheadMs }), scheduled, START_MS + aheadMs);
  expect(moved.cancel).toEqual(scheduled);
  expect(hoursIn(moved.schedule)).toEqual([8, 27, 51, 74, 77]);
});

test('switching one vehicle off leaves the reminders of another', () => {
  const other = wantedFor([{ ...trip, sessionId: '0a000000-2222-4222-8222-222222222222' }]);
  const plan = planNotifications(other, [...scheduled, ...other], START_MS + MINUTE_MS);
  expect(plan).toEqual({ cancel: scheduled, schedule: [] });
});

test('running out does not cancel the notice that says so', () => {
  const nowMs = trip.autoOffAtMs;
  const { cancel } = planNotifications(wantedFor([trip], { nowMs }), scheduled, nowMs);
  expect(hoursIn(cancel)).toEqual([3, 22, 46, 69]);
});

test('the reminder of an unsent off is set once, and left to repeat', () => {
  const queue = [{ kind: 'off', sessionId: trip.sessionId, atMs: START_MS, storage: 'saved' }];
  const wanted = wantedFor([trip], { queue });
  expect(planNotifications(wanted, [], START_MS).schedule).toMatchObject([{ atMs: null }]);
  expect(planNotifications(wanted, wanted, START_MS + HOUR_MS)).toEqual({
    cancel: [],
    schedule: [],
  });
});

test('spelled out, it comes every half hour for 72 hours from when the app was last opened', () => {
  const queue = [{ kind: 'off', sessionId: trip.sessionId, atMs: START_MS, storage: 'saved' }];
  const repeating = wantedFor([trip], { queue });
  const all = spellOutRepeats([...scheduled, ...repeating], START_MS);
  const halfHours = Array.from({ length: 144 }, (_, at) => (at + 1) / 2);
  expect(hoursIn(all)).toEqual([...hoursIn(scheduled), ...halfHours]);
  expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
  expect(all.every(({ id }) => id >= 0 && id < 2 ** 31)).toBe(true);

  const later = spellOutRepeats(repeating, START_MS + 10 * HOUR_MS);
  const { cancel, schedule } = planNotifications(later, all, START_MS + 10 * HOUR_MS);
  expect(cancel).toEqual(all);
  expect(hoursIn(schedule)).toEqual(halfHours.map((hours) => hours + 10));
});
