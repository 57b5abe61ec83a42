import { expect, test } from 'vitest';
import * as z from 'zod/mini';
import { periodQuery } from '../../src/lib/contract/back-office';
import { useWorld, world } from '../../tests/support/shared-world';
import { configureInsurer } from './configuration';
import { readPeriod } from './period';

useWorld();

const period = z.object(periodQuery);

test.each([
  ['UTC', '2030-01-01', '2030-01-01T00:00:00.000Z'],
  ['Europe/London', '2027-07-01', '2027-06-30T23:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-07-01', '2027-06-30T10:00:00.000Z'],
  // The clocks go from 23:59 to 01:00.
  ['America/Santiago', '2022-09-11', '2022-09-11T04:00:00.000Z'],
  ['Asia/Tokyo', '2027-06-01T14:30Z', '2027-06-01T14:30:00.000Z'],
  ['UTC', ' 2027-06-01 14:30 +02:00', '2027-06-01T12:30:00.000Z'],
  ['UTC', '2027-06-01t14:30 02:00', '2027-06-01T12:30:00.000Z'],
  ['UTC', '2027-06-01T14:30:15.250-05:00', '2027-06-01T19:30:15.250Z'],
])('in %s, “%s” is %s', async (timeZone, from, expected) => {
  await configureInsurer(world.ctx, { timeZone });
  expect((await readPeriod(world.ctx.db, period.parse({ from }))).from.toISOString()).toBe(
    expected,
  );
});

test.each(['2027-06-01T14:30', '2027-06-01 14:30', '01/06/2027', '2027-02-30', '0000-01-01'])(
  '“%s” is refused',
  (from) => expect(period.safeParse({ from }).success).toBe(false),
);

test('a period that is empty is refused', async () => {
  const query = { from: '2027-06-01', to: '2027-06-01' };
  await expect(readPeriod(world.ctx.db, query)).rejects.toMatchObject({
    issues: [{ field: 'to' }],
  });
});
