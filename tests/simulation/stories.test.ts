import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld } from '../support/world';
import type { Weather } from './network';
import { play } from './play';
import { OFFLINE, type Step } from './scenario';

const [A, B] = [0, 1];
const RATES = { hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' };
const LOST_REPLY: Weather = { ...OFFLINE, start: 'lose_reply' };

const at = (phone: number, weather: Weather) => ({
  phone,
  weather,
  vehicle: 0,
  writesToLive: Infinity,
});
const tap = (phone: number, weather: Weather = {}): Step => ({
  kind: 'tap',
  keeps: true,
  ...at(phone, weather),
});
const button = (phone: number, weather: Weather = {}): Step => ({
  kind: 'button',
  first: true,
  ...at(phone, weather),
});
const wait = (hours: number): Step => ({ kind: 'wait', seconds: hours * 3600 - 30, jobsRun: true });
const reconnect = (phone: number): Step => ({ kind: 'reconnect', phone });
const workCases = (believes: boolean): Step => ({ kind: 'work_cases', believes });

/** The steps, and what each session comes to, oldest first. */
const STORIES: Record<string, [Step[], string[]]> = {
  'Confirm again while the abandon of a lost reply still hangs': [
    [tap(A, LOST_REPLY), tap(A, { abandon: 'lose_request' })],
    ['failed'],
  ],
  'a lost reply whose abandon comes an hour later': [
    [tap(A, LOST_REPLY), wait(1), reconnect(A)],
    ['failed'],
  ],
  'a lost reply, and the app stays closed for 80 hours': [
    [tap(A, LOST_REPLY), { kind: 'pocket', phone: A, seconds: 80 * 3600 }],
    ['failed'],
  ],
  'a lost reply that the insurer bills, and waives when its abandon comes': [
    [tap(A, LOST_REPLY), wait(80), workCases(false), reconnect(A), workCases(true)],
    ['failed'],
  ],
  'a lost reply that the other phone shows as on': [
    [tap(A, LOST_REPLY), reconnect(B), wait(4), reconnect(A), wait(1)],
    ['25.00'],
  ],
  'an offline off that arrives after the other phone’s': [
    [tap(A), reconnect(B), wait(0.5), tap(A, OFFLINE), wait(8.5), tap(B), reconnect(A)],
    ['5.00'],
  ],
  'an offline off whose first copy the phone loses': [
    [tap(A), tap(A, OFFLINE), { kind: 'lose_storage', phone: A }, wait(9)],
    ['5.00'],
  ],
  'a five-day tour that ends with no signal': [
    [tap(A), wait(50), button(A), wait(70), tap(A, OFFLINE), wait(5)],
    ['180.00', '120.00'],
  ],
  'an offline off before a renewal that starts meanwhile': [
    [tap(A), wait(50), button(A), tap(A, OFFLINE), wait(40)],
    ['180.00', 'failed'],
  ],
  'a lost renewal whose off overtakes its abandon, which waits for a token': [
    [
      ...[tap(A), wait(70), button(A, { ...OFFLINE, renew: 'lose_reply' }), wait(4.5)],
      ...[button(A, OFFLINE), { kind: 'signal', ...at(A, { token: 'delayed' }) } as const],
    ],
    ['180.00', 'failed'],
  ],
};

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

test.for(Object.entries(STORIES))('%s', async ([, [steps, outcomes]]) => {
  const story = {
    steps,
    skewsMs: [0, 0],
    rates: [RATES, RATES],
    repeats: 'reject',
    allowanceDays: 6,
  };
  const { sessions, broken } = await play(world, story, new Set());
  expect(broken).toEqual([]);
  expect(
    sessions.reverse().map(({ state, amount }) => (state === 'ended' ? amount : state)),
  ).toEqual(outcomes);
});
