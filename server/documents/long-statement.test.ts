import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { expect, test } from 'vitest';
import { useBillingWorld } from '../../tests/support/billing';
import { linkTo, wordsAt } from '../../tests/support/documents';
import { world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { sessions } from '../db/schema/sessions';
import { tripsOfYear } from '../cover/trips-of-year';

useBillingWorld();

/** Copies of a trip, an hour apart, made newest first in the year before it. */
async function copy({ id }, count, year) {
  const start = sql`make_timestamptz(${year}, 12, 1, 0, 0, 0, 'UTC') - n * interval '1 hour'`;
  const changed = {
    id: sql`gen_random_uuid()`,
    started_at: start,
    ended_at: sql`${start} + interval '1 minute'`,
  };
  const columns = Object.keys(getTableColumns(sessions))
    .map(toSnakeCase)
    .filter((name) => name !== 'seq');
  const values = columns.map((name) => changed[name] ?? sql.identifier(name));
  await world.ctx.db.execute(sql`insert into sessions (${sql.raw(columns.join())})
    select ${sql.join(values, sql`, `)} from sessions, generate_series(1, ${count}::int) n where id = ${id}`);
}

test('a long year comes in small batches, oldest first, with each trip counted once', async () => {
  const trip = await startTrip();
  await trip.finish();
  const year = new Date(world.ctx.clock.now()).getUTCFullYear() - 1;
  await copy(trip, 120, year);

  const starts = [];
  const { batches } = await tripsOfYear(world.ctx, { userId: trip.rider.userId, year });
  for await (const batch of batches) starts.push(batch.map(({ startedAt }) => startedAt));
  expect(starts.map(({ length }) => length)).toEqual([25, 25, 25, 25, 20]);
  expect(starts.flat()).toEqual([...new Set(starts.flat())].sort());
  const url = await linkTo(trip.rider, { kind: 'statement', year });
  expect(await wordsAt(url)).toContain('Trips 120 Billed US$600.00 Net cost US$600.00');
});
