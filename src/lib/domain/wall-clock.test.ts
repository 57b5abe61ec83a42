import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatWallClock, readWallClock } from './wall-clock';

const momentsOf = (shown, zone) =>
  readWallClock(shown, zone)
    .filter(({ happened }) => happened)
    .map(({ timeMs }) => new Date(timeMs).toISOString().slice(0, 16));

test.each([
  ['UTC', '2027-06-08T23:30:00', ['2027-06-08T23:30']],
  ['Europe/London', '2027-06-08T23:30:00', ['2027-06-08T22:30']],
  ['America/St_Johns', '2027-01-08T23:30:00', ['2027-01-09T03:00']],
  ['Europe/London', '2027-10-31T01:30:00', ['2027-10-31T00:30', '2027-10-31T01:30']],
  ['Europe/London', '2027-10-31T02:00:00', ['2027-10-31T02:00']],
  ['Europe/London', '2027-03-28T01:30:00', []],
  ['Australia/Lord_Howe', '2027-04-04T01:45:00', ['2027-04-03T14:45', '2027-04-03T15:15']],
])('in %s the clocks show %s at %j', (zone, shown, moments) => {
  expect(momentsOf(shown, zone)).toEqual(moments);
});

test('in any zone, a printed time names its moment, with its offset and without', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const seconds = fc.integer({ min: Date.UTC(2020, 0) / 1000, max: Date.UTC(2037, 0) / 1000 });
  fc.assert(
    fc.property(zones, seconds, (zone, second) => {
      const [date, time, offset] = formatWallClock(second * 1000, zone).split(' ');
      expect(Date.parse(`${date}T${time}${offset}`)).toBe(second * 1000);
      expect(readWallClock(`${date}T${time}`, zone)).toContainEqual({
        timeMs: second * 1000,
        offset,
        happened: true,
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
