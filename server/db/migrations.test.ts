import { readdirSync, readFileSync } from 'node:fs';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';
import { emptyEmbedded } from '../../tests/support/database';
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
  {
    folderMillis: 1799132000000,
    hash: '631109ee3b8f7653e295efd5dd67fe22e0e4f2ddd6e5be8fc6656908d9a60e6e',
  },
  {
    folderMillis: 1799132001000,
    hash: '85f713ae2b07ac90e12274794dfabdf89783ec7efa52b83a027a67dd28c5601d',
  },
  {
    folderMillis: 1799132002000,
    hash: '9d4ff2cfeec5ea02e8fcad22df2eedc7bed290055bf120cc4eee30fd17a9e3b2',
  },
  {
    folderMillis: 1799132003000,
    hash: 'b829df8a04e207fb2341df2fee236af5c319b11483ef12161c83ea9c2c088e1f',
  },
  {
    folderMillis: 1799132004000,
    hash: '39b100493095043f19d1ca57796670f7956d30cd2c3517c1b5b5bba8467f51f2',
  },
  {
    folderMillis: 1799132005000,
    hash: '680013e3f4d645bde855b86cb27c26135d3964915e70a87c6ea248e59577a18f',
  },
  {
    folderMillis: 1799132006000,
    hash: 'ff660270d05651fe96f4beaaea84e3394d2c80d92f821317737f74913840a716',
  },
  {
    folderMillis: 1799143825690,
    hash: '20993f667eacf98e822ca02e0943f807ac310f84530a4b48a83d55b5315ef05e',
  },
  {
    folderMillis: 1799144285723,
    hash: 'e6b70ff56cca1f3e388a6eaa85ac75e70067dd1b69603ed6f96f2c1110c8e398',
  },
  {
    folderMillis: 1799146106692,
    hash: '5e8b726f5d86f6f63127886bf194333263913105f5ddd5ebeb58c8b7736ed140',
  },
  {
    folderMillis: 1799160000000,
    hash: 'd62e535b1e431ea702cd2682a2788f8ee98bcd012de2bcd929c2e9d82e67d82d',
  },
  {
    folderMillis: 1799160001000,
    hash: '8297f8b6c8d4fa486aff07ee1ec274a93d2746bbc063a455e19a896cfd541fc5',
  },
  {
    folderMillis: 1799160002000,
    hash: '6579308799c9ad380c2389811263181c389fdefb269b30d64a7c4217fc93526f',
  },
  {
    folderMillis: 1799160003000,
    hash: '052b95c20a3a518301e9a9504a34c0097600720cd476afcda4afafc0a5c3f3a5',
  },
  {
    folderMillis: 1799160004000,
    hash: '47e174f3b47d9ca10dc5f850837e31e8fec9313e3cf35a2985c8c6d1e92035da',
  },
  {
    folderMillis: 1799160005000,
    hash: '5831fa8bd437a4f476936e429b73f4a9ae4c00ddb7a337d5787e9f44b3e8d428',
  },
  {
    folderMillis: 1799160007000,
    hash: 'dc1c720dae643bb430f904d40327568c4f77d7141be7c27f02b7228a4ccd87cc',
  },
  {
    folderMillis: 1799160008000,
    hash: 'f8f19913ba3df7841d76da034456289b791d44d97f291f01b6d35c1b3d4266ec',
  },
  {
    folderMillis: 1799160009000,
    hash: 'ea28d79803ef1527dee8638c4246601815fb7c9086413a1422a1e3bd08f23649',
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
  const database = await emptyEmbedded();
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
