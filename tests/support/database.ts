import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { systemClock } from 'pg-boss';
import { openDatabase } from '../../server/db/open';
import { openJobs } from '../../server/jobs/jobs';
import { createLog } from '../../server/log';
import { packagePath } from '../../server/package-root';

export interface TestDatabase {
  /** Undefined for an embedded database. */
  url?: string;
  drop(): Promise<void>;
}

export async function query(url: string, text: string): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database on the PostgreSQL server at `serverUrl`. */
export async function createPostgresDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<Required<TestDatabase>> {
  if (!serverUrl) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL server to run this test.');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () => void (await query(serverUrl, `drop database ${name} with (force)`)),
  };
}

async function schemaHash(): Promise<string> {
  const migrations = packagePath('server/db/migrations');
  const files = (await readdir(migrations)).filter((name) => name.endsWith('.sql')).sort();
  const inputs = [
    ...files.map((name) => join(migrations, name)),
    join(migrations, 'meta/_journal.json'),
    packagePath('server/jobs/catalogue.ts'),
    packagePath('node_modules/pg-boss/package.json'),
    packagePath('node_modules/@electric-sql/pglite/package.json'),
  ];
  const hash = createHash('sha256');
  for (const path of inputs) hash.update(await readFile(path));
  return hash.digest('hex').slice(0, 16);
}

/** A migrated PGlite directory. Copying one takes a fraction of the time that making one does. */
async function embeddedTemplate(): Promise<string> {
  const cache = packagePath('.cache/databases');
  const template = join(cache, await schemaHash());
  if (existsSync(template)) return template;

  await mkdir(cache, { recursive: true });
  const directory = await mkdtemp(join(cache, 'draft-'));
  const log = createLog('silent');
  const connection = await openDatabase({ database: { directory }, mode: 'sandbox' }, log);
  await (await openJobs(connection, systemClock, log)).stop();
  await connection.close();
  // Another test process may have got there first, with the same result.
  await rename(directory, template).catch(() => rm(directory, { recursive: true }));
  return template;
}

/** A sandbox's database: on PostgreSQL when TEST_DATABASE_URL is set, and otherwise in `dataDir`. */
export async function createTestDatabase(dataDir: string): Promise<TestDatabase> {
  if (process.env.TEST_DATABASE_URL) return createPostgresDatabase();
  await cp(await embeddedTemplate(), join(dataDir, 'database'), { recursive: true });
  return { drop: () => Promise.resolve() };
}
