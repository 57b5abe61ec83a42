import { drizzle } from 'drizzle-orm/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';
import { emptyEmbedded } from '../../tests/support/database';
import { packagePath } from '../package-root';
import { listInsurerKeys } from './keys';
import { searchRiders } from './rider-search';

const RELEASED_MIGRATIONS = 2;

test('the first release’s keys gain no new power, and its riders can be found', async () => {
  const migrations = readMigrationFiles({ migrationsFolder: packagePath('server/db/migrations') });
  const client = await emptyEmbedded();
  const run = (some: typeof migrations) => client.exec(some.flatMap(({ sql }) => sql).join('\n'));
  await run(migrations.slice(0, RELEASED_MIGRATIONS));
  await client.exec(`insert into insurer_keys (name, sha256, created_at) values ('old', 'x', now());
    insert into users (email, created_at) values ('moto@xn--mller-kva.example', now());
    insert into profiles (user_id, full_name, national_id_sealed, national_id_digest, birth_date,
      licence_number_sealed, licence_expiry, phone)
    select id, 'Γιώργος Παππάς', '', '', '1980-01-01', '', '2040-01-01', '+447700900123' from users`);
  await run(migrations.slice(RELEASED_MIGRATIONS));

  const db = drizzle(client, { casing: 'snake_case' });
  expect(await listInsurerKeys(db)).toMatchObject([
    { scopes: ['read', 'underwrite', 'administer'] },
  ]);
  for (const q of ['moto@müller.example', 'ΠΑΠΠΑΣ', '07700 900123']) {
    expect((await searchRiders(db, { q, limit: 5 })).items, q).toHaveLength(1);
  }
  await client.close();
});
