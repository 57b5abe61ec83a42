import { readdirSync, readFileSync } from 'node:fs';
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

test('the schema has no change that lacks a migration', async () => {
  const snapshots = readdirSync(`${migrationsFolder}/meta`).filter((name) => /snapshot/.test(name));
  const last = JSON.parse(
    readFileSync(`${migrationsFolder}/meta/${snapshots.sort().at(-1)}`, 'utf8'),
  );
  const tables = Object.assign(
    {},
    ...Object.values(import.meta.glob('./schema/*.ts', { eager: true })),
  );
  const current = generateDrizzleJson(tables, last.id, undefined, 'snake_case');
  expect(await generateMigration(last, current)).toEqual([]);
});
