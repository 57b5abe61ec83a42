import { randomUUID } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { plateKey } from '../../src/lib/domain/plate';
import { comparisonKey } from '../../src/lib/domain/text';
import { emptyEmbedded } from '../../tests/support/database';
import { packagePath } from '../package-root';

const FIRST_RELEASE_MIGRATIONS = 2;
const VEHICLES = [
  { plate: 'вс 4821 ка', vin: 'ХТА-2101' },
  { plate: 'm-öb 123', vin: 'XTA2101' },
  { plate: '品川 ３００ さ 12ー34', vin: 'ΧΤΑ 2101' },
  { plate: 'أ ب ج ١٢٣٤', vin: 'GX71ー123' },
  { plate: 'ικα·1234', vin: 'ZDM/1' },
];

test('vehicles stored by the first release get their keys, and look-alike twins both stay', async () => {
  const db = await emptyEmbedded();
  onTestFinished(() => db.close());
  const migrations = readMigrationFiles({ migrationsFolder: packagePath('server/db/migrations') });
  const run = async (some) => {
    for (const statement of some.flatMap(({ sql }) => sql)) await db.exec(statement);
  };

  await run(migrations.slice(0, FIRST_RELEASE_MIGRATIONS));
  const userId = randomUUID();
  await db.query(`insert into users (id, email, created_at) values ($1, 'a@example.com', now())`, [
    userId,
  ]);
  for (const { plate, vin } of VEHICLES) {
    await db.query(
      `insert into vehicles (user_id, type, make, model, year, plate, vin, frame_key, engine_cc,
         declared_value_minor, declared_value_currency, registration_photo_id, status, currency, submitted_at)
       values ($1, 'classic_car', 'Lada', '2101', 1975, $2, $3, $4, 1200, 1, 'USD', $1, 'pending', 'USD', now())`,
      [userId, plate, vin, `LADA/${comparisonKey(vin)}`],
    );
  }
  await run(migrations.slice(FIRST_RELEASE_MIGRATIONS));

  const { rows } = await db.query(
    'select plate_key, frame_key, repeats_frame from vehicles order by seq',
  );
  expect(rows).toEqual(
    VEHICLES.map(({ plate, vin }, at) => ({
      plate_key: plateKey(plate),
      frame_key: `LADA/${plateKey(vin)}`,
      repeats_frame: at === 1 || at === 2,
    })),
  );
});
