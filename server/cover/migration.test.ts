import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';
import { plateKey } from '../../src/lib/domain/plate';
import { comparisonKey } from '../../src/lib/domain/text';
import { emptyEmbedded } from '../../tests/support/database';
import { packagePath } from '../package-root';

const RELEASED_MIGRATIONS = 2;
const capitals = (from: number, count: number): string =>
  String.fromCodePoint(...Array.from({ length: count }, (_, at) => from + at)).replace(
    /\P{L}/gu,
    '',
  );
/** Every Cyrillic and Greek letter, and the two letters that serve as dashes. */
const PLATE = `${capitals(0x400, 0x130)} ${capitals(0x391, 0x39)} 12ー3ـ4`;

test('sessions of the first release gain their deadline, their e-mails and today’s plate key', async () => {
  const migrations = readMigrationFiles({ migrationsFolder: packagePath('server/db/migrations') });
  const db = await emptyEmbedded();
  const run = async (some: typeof migrations) => {
    for (const statement of some.flatMap(({ sql }) => sql)) await db.exec(statement);
  };
  await run(migrations.slice(0, RELEASED_MIGRATIONS));
  // Without the riders and vehicles that these rows point to. The zone changes its clocks mid-trip.
  await db.exec(`set session_replication_role = replica; set timezone = 'Europe/Berlin'`);
  await db.query(
    `insert into sessions (id, user_id, vehicle_id, state, holder_name, vehicle_type, make, model,
      plate, plate_key, vin, hourly_rate_minor, daily_cap_minor, currency, terms_version,
      requested_at, started_at, auto_off_warned_at)
    select gen_random_uuid(), gen_random_uuid(), gen_random_uuid(), state, 'A', 'motorcycle', 'B', 'C',
      $1, $2, 'D', 500, 6000, 'USD', '1', now(), started::timestamptz, warned::timestamptz
    from (values ('active', '2027-03-27Z', null), ('active', '2027-03-27Z', '2027-03-29T23:00Z'),
      ('failed', null, null)) trips (state, started, warned)`,
    [PLATE, comparisonKey(PLATE)],
  );
  await run(migrations.slice(RELEASED_MIGRATIONS));

  const { rows } = await db.query(
    'select auto_off_at, next_email_at, plate_key from sessions order by seq',
  );
  await db.close();
  const [start, deadline, plate_key] = [
    new Date('2027-03-27'),
    new Date('2027-03-30'),
    plateKey(PLATE),
  ];
  expect(rows).toEqual([
    { auto_off_at: deadline, next_email_at: start, plate_key },
    { auto_off_at: deadline, next_email_at: null, plate_key },
    { auto_off_at: null, next_email_at: null, plate_key },
  ]);
});
