import { readdirSync, readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';
import { packagePath } from '../package-root';

const migrationsFolder = packagePath('server/db/migrations');

/** Databases have run these, and would run one again if its time changed. Only ever add to it. */
const RELEASED = [
  {
    folderMillis: 1799118968913,
    hash: '42ccccc0191ddc2d017a722cedf2b932c0d3b2ca96e4749eeceac9023fba64cc',
  },
  {
    folderMillis: 1799118970746,
    hash: '07266135d7b026f9bf4665edce981d73808a37dc03b76d7a00adca2c19c93d69',
  },
];

test('released migrations are never edited', () => {
  expect(readMigrationFiles({ migrationsFolder }).slice(0, RELEASED.length)).toMatchObject(
    RELEASED,
  );
});

const tables = Object.assign(
  {},
  ...Object.values(import.meta.glob('./schema/*.ts', { eager: true })),
);
const snapshotOf = (schema, previousId?: string) =>
  generateDrizzleJson(schema, previousId, undefined, 'snake_case');

test('the schema has no change that lacks a migration', async () => {
  const snapshots = readdirSync(`${migrationsFolder}/meta`).filter((name) => /snapshot/.test(name));
  const last = JSON.parse(
    readFileSync(`${migrationsFolder}/meta/${snapshots.sort().at(-1)}`, 'utf8'),
  );
  expect(await generateMigration(last, snapshotOf(tables, last.id))).toEqual([]);
});

const SHAPE = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default, is_identity) as fact
    from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n'
  order by 1`;

async function shapeAfter(statements: string[]): Promise<unknown[]> {
  const database = new PGlite();
  for (const statement of statements) await database.exec(statement);
  const { rows } = await database.query(SHAPE);
  await database.close();
  return rows;
}

// Those that carry data over are written by hand, so a snapshot alone does not vouch for them.
test('the migrations build the very tables that the schema describes', async () => {
  const migrations = readMigrationFiles({ migrationsFolder }).flatMap(({ sql }) => sql);
  const afresh = await generateMigration(snapshotOf({}), snapshotOf(tables));
  expect(await shapeAfter(migrations)).toEqual(await shapeAfter(afresh));
});
