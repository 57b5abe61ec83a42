import { describe, expect, test } from 'vitest';
import {
  activation,
  billOf,
  casesOf,
  DAY,
  deliver,
  HOUR,
  MINUTE,
  RATES,
  usedDaysOf,
  worldOf,
  type World,
} from '../../../../tests/orderings/world';
import type { Message, Outcome } from './record';

type Step = [nowMs: number, message: Message];

const seen = (nowMs = 0, sessionId = 'trip'): Step => [nowMs, { kind: 'seen', sessionId }];
const abandon = (nowMs: number, sessionId = 'trip'): Step => [
  nowMs,
  { kind: 'abandon', sessionId },
];
const off = (nowMs: number, deviceEndedAtMs: number | null = null, sessionId = 'trip'): Step => [
  nowMs,
  { kind: 'off', sessionId, deviceEndedAtMs },
];
const renewal = (nowMs: number, sessionId = 'trip', id = 'renewal'): Step => [
  nowMs,
  { kind: 'renewal', sessionId, renewal: { id, rates: RATES } },
];
const outcome = (nowMs: number, outcome: Outcome, sessionId = 'trip'): Step => [
  nowMs,
  { kind: 'outcome', sessionId, outcome },
];
const wait = (nowMs: number): Step => [nowMs, { kind: 'deadline' }];
const restore = (nowMs: number): Step => [nowMs, { kind: 'time_lost' }];

const oneTrip = (usedDays = 0) => worldOf([activation('trip', 0)], usedDays);
const play = (steps: Step[], world = oneTrip()): World =>
  steps.reduce((before, [nowMs, message]) => deliver(before, message, nowMs), world);
const summary = (world: World) => ({
  bill: billOf(world) / 100,
  cases: casesOf(world),
  isHeld: world.holds.length > 0,
});
const billed = (bill: number) => ({ bill, cases: [], isHeld: false });

describe('a doubt', () => {
  test.each<[string, Step[], number]>([
    ['an off 15 minutes late that lowers the bill', [seen(), off(70 * MINUTE, 55 * MINUTE)], 0],
    ['an off a moment later than that', [seen(), off(70 * MINUTE + 1, 55 * MINUTE)], 5 / 60],
    ['a late off that lowers nothing', [seen(), off(50 * MINUTE, 10 * MINUTE)], 0],
    ['a late off that cancels a renewal too', [renewal(70 * HOUR), off(96 * HOUR, 48 * HOUR)], 2],
    ['an abandon after five minutes', [abandon(5 * MINUTE)], 0],
    ['an abandon a moment later than that', [abandon(5 * MINUTE + 1)], 5 / 60],
    ['an abandon of cover that was shown', [seen(), abandon(HOUR)], 0],
    ['a trip that ends unconfirmed', [wait(72 * HOUR)], 3],
    ['one that is then abandoned', [wait(72 * HOUR), abandon(80 * HOUR)], 3],
    ['one that is then switched off late', [wait(72 * HOUR), off(80 * HOUR, 24 * HOUR)], 2],
    ['one that a phone then shows', [wait(72 * HOUR), seen(80 * HOUR)], 0],
    ['one that the insurer bills', [outcome(80 * HOUR, 'bill')], 0],
  ])('%s', (_name, steps, worthDays) => {
    expect(usedDaysOf(play(steps))).toBeCloseTo(worthDays, 4);
  });

  test('a restore does not let an off rewrite a bill after 30 days', () => {
    const shownAgain = [seen(), restore(HOUR), seen(2 * HOUR)];
    expect(summary(play([...shownAgain, off(30 * DAY, MINUTE)], oneTrip(6)))).toEqual(billed(5));
    expect(summary(play([...shownAgain, off(30 * DAY + 1, MINUTE)]))).toEqual({
      ...billed(180),
      cases: ['late_off'],
    });
  });

  test('it is applied for 30 days from its trip’s start, and is then the insurer’s', () => {
    expect(summary(play([seen(), off(30 * DAY, MINUTE)]))).toEqual(billed(5));
    expect(summary(play([seen(), off(30 * DAY + 1, MINUTE)]))).toEqual({
      bill: 180,
      cases: ['late_off'],
      isHeld: false,
    });
    expect(summary(play([abandon(30 * DAY)]))).toEqual(billed(0));
    expect(summary(play([abandon(30 * DAY + 1)]))).toEqual({
      bill: 0,
      cases: ['unconfirmed_cover'],
      isHeld: false,
    });
  });

  test('an off that goes to the insurer does not bill cover that no phone showed', () => {
    const waiting = play([off(31 * DAY, 30 * MINUTE), abandon(31 * DAY)]);
    expect(billOf(waiting)).toBe(0);
    expect(summary(play([outcome(32 * DAY, 'accept')], waiting))).toEqual(billed(5));
    expect(summary(play([outcome(32 * DAY, 'refuse')], waiting))).toEqual(billed(180));
  });

  test('after a refusal, another date opens a case again, however well it fits', () => {
    const refused = play(
      [seen(), off(71 * HOUR, MINUTE), outcome(72 * HOUR, 'refuse')],
      oneTrip(4),
    );
    expect(summary(play([off(73 * HOUR, MINUTE)], refused))).toEqual(billed(180));
    expect(summary(play([off(73 * HOUR, 48 * HOUR)], refused))).toMatchObject({
      bill: 180,
      cases: ['late_off'],
    });
  });
});

describe('the allowance', () => {
  const ids = (count: number) => Array.from({ length: count }, (_, at) => `trip ${at}`);

  test('of ten vehicles switched off 71 hours back, two fit and the rest are cases', () => {
    const world = worldOf(ids(10).map((id) => activation(id, 0)));
    const steps = [
      ...ids(10).map((id) => seen(0, id)),
      ...ids(10).map((id) => off(71 * HOUR, MINUTE, id)),
    ];
    expect(summary(play(steps, world))).toEqual({
      bill: 2 * 5 + 8 * 180,
      cases: Array(8).fill('late_off'),
      isHeld: false,
    });
  });

  test('an off dated before eight renewals ends the tour on receipt', () => {
    const tour = ids(9);
    const renewals = tour
      .slice(1)
      .flatMap((id, at) => [
        renewal((at * 72 + 70) * HOUR, tour[at], id),
        seen((at * 72 + 70) * HOUR, id),
      ]);
    const world = play(
      [...renewals, off((8 * 72 + 2) * HOUR, MINUTE, tour[0])],
      worldOf([activation(tour[0], 0)]),
    );
    expect(summary(world)).toEqual({ bill: 8 * 180 + 10, cases: ['late_off'], isHeld: false });
  });

  test('six offs that each come 25 minutes late bring no case and no hold', () => {
    const world = worldOf(ids(6).map((id) => activation(id, 0)));
    const steps = ids(6).map((id) => off(75 * MINUTE, 50 * MINUTE, id));
    expect(summary(play(steps, world))).toEqual(billed(6 * 5));
  });

  test('a doubt that fills it exactly fits', () => {
    expect(summary(play([abandon(71 * HOUR)], oneTrip(3)))).toEqual(billed(0));
    expect(summary(play([abandon(71 * HOUR)], oneTrip(3.001)))).toEqual({
      bill: 0,
      cases: ['unconfirmed_cover'],
      isHeld: true,
    });
  });

  test('a doubt counts for 365 days', () => {
    const casesAt = (nowMs: number) =>
      casesOf(play([abandon(nowMs)], worldOf([activation('trip', 364 * DAY)], 6)));
    expect([casesAt(365 * DAY - 1), casesAt(365 * DAY)]).toEqual([['unconfirmed_cover'], []]);
  });

  test.each<[Outcome, Step[], number]>([
    ['waive', [], 0],
    ['bill', [], 4],
    ['accept', [seen(), off(71 * HOUR, MINUTE)], 0],
    ['refuse', [seen(), off(71 * HOUR, MINUTE)], 4],
  ])('it restarts only when the insurer decides for the rider: %s', (given, steps, usedDays) => {
    const world = play([...steps, outcome(80 * HOUR, given)], oneTrip(4));
    expect([usedDaysOf(world), casesOf(world), world.holds]).toEqual([usedDays, [], []]);
  });
});

describe('after the database has lost time', () => {
  const restored = play([seen(), restore(80 * HOUR)], oneTrip(6));

  test('a trip is not charged at auto-off, and that is no doubt', () => {
    expect(summary(restored)).toEqual({ bill: 0, cases: ['unconfirmed_cover'], isHeld: false });
    expect(usedDaysOf(restored)).toBe(6);
  });

  test('a phone that shows it or switches it off bills it, whatever is left of the allowance', () => {
    expect(summary(play([seen(81 * HOUR)], restored))).toEqual(billed(180));
    expect(summary(play([off(81 * HOUR, 2 * HOUR)], restored))).toEqual(billed(10));
  });

  test('an off on the trip before bills a renewal that had been seen, and no other', () => {
    const billOfTour = (shown: Step[]) =>
      billOf(play([renewal(70 * HOUR), ...shown, restore(73 * HOUR), off(74 * HOUR)])) / 100;
    expect([billOfTour([seen(70 * HOUR, 'renewal')]), billOfTour([])]).toEqual([190, 180]);
  });

  test('a trip that had been seen still cannot be abandoned', () => {
    expect(play([abandon(81 * HOUR)], restored)).toBe(restored);
    expect(summary(play([restore(80 * HOUR), abandon(81 * HOUR)], oneTrip(6)))).toEqual(billed(0));
  });

  test('a renewal booked afterwards is weighed like any other', () => {
    const steps = [
      restore(HOUR),
      renewal(70 * HOUR),
      seen(70 * HOUR, 'renewal'),
      off(96 * HOUR, 2 * HOUR),
    ];
    expect(usedDaysOf(play(steps))).toBe(1);
  });
});
