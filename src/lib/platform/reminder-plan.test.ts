import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import { planReminders, remindersFor } from './reminder-plan';

const START_MS = Date.parse('2030-06-01T09:00:00Z');
const trip = { sessionId: 'ffffffff-1111-4111-8111-111111111111', startedAtMs: START_MS };
const hoursIn = (reminders: { atMs: number }[]) =>
  reminders.map(({ atMs }) => (atMs - START_MS) / HOUR_MS);
const scheduled = remindersFor([trip], 0);

test('a trip is reminded of at 3, 71 and 72 hours, under ids that Android accepts', () => {
  const { schedule } = planReminders(scheduled, [], START_MS);
  expect(hoursIn(schedule)).toEqual([3, 71, 72]);
  expect(Math.max(...schedule.map(({ id }) => id))).toBeLessThan(2 ** 31);
});

test('a moment that has passed is not announced late', () => {
  expect(hoursIn(planReminders(scheduled, [], START_MS + 4 * HOUR_MS).schedule)).toEqual([71, 72]);
});

test('jitter between the clocks changes nothing, and a changed clock moves all three', () => {
  const jittered = planReminders(remindersFor([trip], 900), scheduled, START_MS);
  expect(jittered).toEqual({ cancel: [], schedule: [] });

  const moved = planReminders(remindersFor([trip], 5 * HOUR_MS), scheduled, START_MS + 5 * HOUR_MS);
  expect(moved.cancel).toEqual(scheduled);
  expect(hoursIn(moved.schedule)).toEqual([8, 76, 77]);
});

test('switching one vehicle off leaves the reminders of another', () => {
  const other = remindersFor([{ ...trip, sessionId: '0a000000-2222-4222-8222-222222222222' }], 0);
  const plan = planReminders(other, [...scheduled, ...other], START_MS + MINUTE_MS);
  expect(plan).toEqual({ cancel: scheduled, schedule: [] });
});

test('running out does not cancel the notice that says so', () => {
  expect(hoursIn(planReminders([], scheduled, START_MS + 72 * HOUR_MS).cancel)).toEqual([3, 71]);
});
