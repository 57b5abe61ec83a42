import { createHash, randomUUID } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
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

const PGLITE = packagePath('node_modules/@electric-sql/pglite/package.json');

/** The directory that `fill` made, which it makes again only when one of `inputs` has changed. */
async function cached(
  inputs: string[],
  fill: (directory: string) => Promise<void>,
): Promise<string> {
  const hash = createHash('sha256');
  for (const path of [import.meta.filename, ...inputs]) hash.update(readFileSync(path));
  const cache = packagePath('.cache/databases');
  const finished = join(cache, hash.digest('hex').slice(0, 16));
  if (existsSync(finished)) return finished;

  await mkdir(cache, { recursive: true });
  const draft = await mkdtemp(join(cache, 'draft-'));
  await fill(draft);
  // Another test process may have got there first, with the same result.
  await rename(draft, finished).catch(() => rm(draft, { recursive: true }));
  return finished;
}

/** An empty PGlite, in `dataDir` or in memory. Unpacking one is far quicker than running initdb. */
export async function emptyEmbedded(dataDir?: string): Promise<PGlite> {
  const packed = await cached([PGLITE], async (directory) => {
    const db = await PGlite.create();
    // The two template databases are half of the files, and nothing reads them.
    await db.exec(`update pg_database set datistemplate = false`);
    for (const name of ['template0', 'template1']) await db.exec(`drop database ${name}`);
    await db.exec('checkpoint');
    const tar = await (await db.dumpDataDir('none')).arrayBuffer();
    await writeFile(join(directory, 'empty.tar'), Buffer.from(tar));
    await db.close();
  });
  const loadDataDir = new Blob([await readFile(join(packed, 'empty.tar'))]);
  return PGlite.create({ dataDir, loadDataDir });
}

/** A migrated PGlite directory. Copying one takes a fraction of the time that making one does. */
function migratedEmbedded(): Promise<string> {
  const migrations = packagePath('server/db/migrations');
  const files = readdirSync(migrations).filter((name) => name.endsWith('.sql'));
  const inputs = [
    ...[...files.sort(), 'meta/_journal.json'].map((name) => join(migrations, name)),
    packagePath('server/jobs/catalogue.ts'),
    packagePath('node_modules/pg-boss/package.json'),
    PGLITE,
  ];
  return cached(inputs, async (directory) => {
    // Loaded only here, which spares each browser test's worker a second.
    const { systemClock } = await import('pg-boss');
    const { openDatabase } = await import('../../server/db/open');
    const { openJobs } = await import('../../server/jobs/jobs');
    const { createLog } = await import('../../server/log');
    await (await emptyEmbedded(directory)).close();
    const log = createLog('silent');
    const connection = await openDatabase({ database: { directory }, mode: 'sandbox' }, log);
    await (await openJobs(connection, systemClock, log)).stop();
    await connection.close();
  });
}

/** Node's own `cp` checks each file several times over, which takes longer than copying it. */
function copyDirectory(from: string, to: string): void {
  mkdirSync(to, { recursive: true });
  for (const entry of readdirSync(from, { withFileTypes: true })) {
    const copy = entry.isDirectory() ? copyDirectory : copyFileSync;
    copy(join(from, entry.name), join(to, entry.name));
  }
}

/** A sandbox's database: on PostgreSQL when TEST_DATABASE_URL is set, and otherwise in `dataDir`. */
export async function createTestDatabase(dataDir: string): Promise<TestDatabase> {
  if (process.env.TEST_DATABASE_URL) return createPostgresDatabase();
  copyDirectory(await migratedEmbedded(), join(dataDir, 'database'));
  return { drop: () => Promise.resolve() };
}
