import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { activationBlocker } from './activation';
import { money } from './money';
import { ageOn, isLicenceValid, licenceExpiresSoon, profileIssues } from './profile';
import { comparisonKey } from './text';
import { calendarDateAt, DAY_MS, HOUR_MS } from './time';
import { eligibilityIssues } from './vehicle';

const seeded = { seed: 3, numRuns: 1000 };
const dayOf = (ms) => new Date(ms).toISOString().slice(0, 10);
const dayMs = fc.integer({ min: -20_000, max: 40_000 }).map((days) => days * DAY_MS);

describe('dates', () => {
  test('a rider turns 18 on their birthday and not the day before', () => {
    fc.assert(
      fc.property(dayMs, (bornMs) => {
        const birthdayMs = new Date(bornMs).setUTCFullYear(new Date(bornMs).getUTCFullYear() + 18);
        expect(ageOn(dayOf(bornMs), dayOf(birthdayMs))).toBe(18);
        expect(ageOn(dayOf(bornMs), dayOf(birthdayMs - DAY_MS))).toBe(17);
      }),
      { ...seeded, examples: [[Date.parse('2008-02-29')]] },
    );
  });

  test('a licence is valid through its last day, and flagged in its last 30', () => {
    fc.assert(
      fc.property(dayMs, fc.integer({ min: -40, max: 40 }), (todayMs, daysLeft) => {
        const [expiry, today] = [dayOf(todayMs + daysLeft * DAY_MS), dayOf(todayMs)];
        expect(isLicenceValid(expiry, today)).toBe(daysLeft >= 0);
        expect(licenceExpiresSoon(expiry, today)).toBe(daysLeft >= 0 && daysLeft <= 30);
      }),
      seeded,
    );
  });

  test('today is the day in the insurer’s time zone', () => {
    const zone = fc.constantFrom<[string, number]>(
      ['UTC', 0],
      ['Asia/Tokyo', 9],
      ['Pacific/Honolulu', -10],
    );
    fc.assert(
      fc.property(fc.integer({ min: 1.7e12, max: 2.5e12 }), zone, (ms, [name, hours]) => {
        expect(calendarDateAt(ms, name)).toBe(dayOf(ms + hours * HOUR_MS));
      }),
      seeded,
    );
  });

  test.each([
    ['2009-01-06', '2030-01-01', ['birthDate']],
    ['2009-01-05', '2027-01-05', []],
    ['0990-01-01', '2027-01-04', ['birthDate', 'licenceExpiry']],
  ])('born %s with a licence to %s', (birthDate, licenceExpiry, fields) => {
    const issues = profileIssues({ birthDate, licenceExpiry }, '2027-01-05');
    expect(issues.map(({ field }) => field)).toEqual(fields);
  });
});

test.each([
  ['motorcycle', 2020, 600, 100, []],
  ['motorcycle', 2020, 599, 1_500_000, ['engineCc']],
  ['motorcycle', 2020, 599, 1_500_001, []],
  ['motorcycle', 2028, 0, 2_000_000, []],
  ['motorcycle', 2029, 1000, 100, ['year']],
  ['classic_car', 1997, 500, 100, []],
  ['classic_car', 1998, 5000, 9_000_000, ['year']],
])(
  'a %s of %i with %i cc worth %i cents has issues with %j',
  (type, year, engineCc, cents, fields) => {
    const vehicle = { type, year, engineCc, declaredValue: money(cents, 'USD') };
    const issues = eligibilityIssues(vehicle, money(1_500_000, 'USD'), '2027-01-05');
    expect(issues.map(({ field }) => field)).toEqual(fields);
  },
);

test.each([
  ['ab-12 cde', 'AB12CDE'],
  ['1E 10001/a', '1e10001A'],
  ['品川 ３００ さ 12-34', '品川300さ1234'],
  ['а 123 вс', 'А123ВС'],
  ['أ ب ج ١٢٣', 'أبج123'],
])('"%s" and "%s" are the same plate', (a, b) => {
  expect(comparisonKey(a)).toBe(comparisonKey(b));
  expect(comparisonKey(a)).not.toBe(comparisonKey(`${b}1`));
});

test.each([
  [{}, null],
  [{ vehicleStatus: 'pending' }, 'vehicle_pending'],
  [{ vehicleStatus: 'rejected' }, 'vehicle_rejected'],
  [{ vehicleStatus: 'suspended' }, 'vehicle_suspended'],
  [{ licenceExpiry: null }, 'profile_incomplete'],
  [{ licenceExpiry: '2027-01-04' }, 'licence_expired'],
  [{ owesMoney: true, hasValidDefaultCard: false }, 'payment_declined'],
  [{ hasValidDefaultCard: false }, 'card_required'],
  [{ deletionRequested: true }, 'deletion_requested'],
  [{ alreadyCovered: true }, 'already_covered'],
])('activation with %j is blocked by %s', (change, blocker) => {
  const ready = {
    vehicleStatus: 'approved',
    licenceExpiry: '2027-01-05',
    today: '2027-01-05',
    hasValidDefaultCard: true,
    owesMoney: false,
    deletionRequested: false,
    alreadyCovered: false,
  };
  expect(activationBlocker({ ...ready, ...change })).toBe(blocker);
});
