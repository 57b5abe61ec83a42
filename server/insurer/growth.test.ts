import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useWorld, world } from '../../tests/support/shared-world';
import { readCases } from '../cases/case-view';
import type { Db } from '../db/database';
import { cases } from '../db/schema/cases';
import { vehicles } from '../db/schema/vehicles';
import { listEvents } from './events';
import { searchRiders } from './rider-search';
import { twinColumns } from './twins';

useWorld();

const RIDERS = 1000;

/** A third of them are called Smith, and each has a vehicle, a case and an event. */
async function addRiders(first: number): Promise<void> {
  await world.ctx.db.execute(sql`
    with numbers as (select n, gen_random_uuid() id from generate_series(${first}::int, ${first + RIDERS - 1}::int) n),
    riders as (insert into users (id, email, created_at) select id, n || '@example.com', now() from numbers),
    named as (insert into profiles (user_id, full_name, phone, national_id_sealed, national_id_digest,
        birth_date, licence_number_sealed, licence_expiry)
      select id, (array['John', 'Sam'])[1 + n % 2] || ' ' || (array['Smith', 'Jones', md5(n::text)])[1 + n % 3],
        '+4477009' || lpad(n::text, 5, '0'), '', n, '1980-01-01', '', '2040-01-01' from numbers),
    owned as (insert into vehicles (user_id, type, make, model, year, plate, plate_key, vin, frame_key,
        engine_cc, declared_value_minor, declared_value_currency, registration_photo_id, status, currency, submitted_at)
      select id, 'motorcycle', 'Ducati', 'V4', 2022, 'P' || n, 'P' || n, 'ZDM' || n, 'DUCATI/ZDM' || n,
        1103, 1, 'USD', id, 'pending', 'USD', now() from numbers),
    opened as (insert into cases (id, kind, user_id, about, status, opened_at, evidence)
      select id, 'late_off', id, '', case n % 10 when 0 then 'open' else 'resolved' end, now(), '{}' from numbers)
    insert into events (type, subject_id, at, position) select 'case.opened', id, now(), n from numbers`);
}

const search = (q?: string) => (db: Db) => searchRiders(db, { q, limit: 50 });
const READS = {
  'a common name': search('smith'),
  'two names': search('john smith'),
  'one letter': search('s'),
  'an address': search('500@example.com'),
  'a phone': search('07700 900500'),
  'a frame number': search('zdm-500'),
  'a vehicle’s twins': (db: Db) =>
    db.select(twinColumns(db)).from(vehicles).orderBy(vehicles.seq).limit(51),
  'all riders': search(),
  'open cases': (db: Db) => readCases(db, eq(cases.status, 'open'), 51),
  'a rare kind of case': (db: Db) => readCases(db, eq(cases.kind, 'doubts'), 51),
  events: (db: Db) => listEvents({ ...world.ctx, db }, { cursor: '500', limit: 50 }),
};

/** Counts the rows and index entries that each read touches, which no busy machine can disturb. */
async function rowsRead(): Promise<[string, number][]> {
  await world.ctx.db.execute(sql`analyze`);
  return world.ctx.db.transaction(async (tx) => {
    const soFar = async () =>
      (
        await tx
          .select({ rows: sql`sum(pg_stat_get_xact_tuples_returned(oid))`.mapWith(Number) })
          .from(sql`pg_class`)
          .where(sql`relnamespace = 'public'::regnamespace`)
      )[0].rows;
    const counts = [];
    for (const [name, read] of Object.entries(READS)) {
      const before = await soFar();
      await read(tx);
      counts.push([name, (await soFar()) - before]);
    }
    return counts;
  });
}

test('rider search, cases and events read no more rows at ten times the data', async () => {
  await addRiders(1);
  const small = new Map(await rowsRead());
  expect(small.get('a common name')).toBeGreaterThan(50);
  for (let batch = 1; batch < 10; batch += 1) await addRiders(batch * RIDERS + 1);
  for (const [name, rows] of await rowsRead()) {
    expect.soft(rows, name).toBeLessThanOrEqual(small.get(name) * 1.25 + 10);
  }

  const smiths = [];
  for (let cursor = null, page = 0; page < 3; page += 1) {
    const query = `q=smith&limit=200&cursor=${cursor ?? ''}`;
    const { body } = await world.insurer.get(`/insurer/riders?${query}`);
    smiths.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  }
  expect(new Set(smiths).size).toBe(600);
});
