import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../contract/program';
import { query } from '../support/database';
import { command, freshDatabase } from './serve';

async function outcomeOf(args, env) {
  const run = command(args, env);
  return [await run.exited, run.output()];
}

test('restore takes a time as people type it, says what is unfinished, and writes to no bucket', async () => {
  const methods = new Set();
  const bucket = createServer(({ method, url }, response) => {
    methods.add(method);
    if (url.includes('list-type')) response.end('<ListBucketResult></ListBucketResult>');
    else response.writeHead(404).end('NoSuchKey');
  });
  const S3_BUCKET_URL = `http://127.0.0.1:${await listenOnLoopback(bucket)}/photos`;
  onTestFinished(() => bucket.close().closeAllConnections());
  const env = { DATABASE_URL: await freshDatabase(), S3_BUCKET_URL };
  const restore = (...args) => outcomeOf(['restore', ...args], env);

  expect(await restore()).toEqual([0, expect.stringContaining('lost no time')]);
  expect(await restore('--lost-since', '2024-05-01 02:00')).toEqual([
    1,
    expect.stringContaining('its offset'),
  ]);
  expect(await restore('--lost-since', '2024-05-01 02:00+02:00')).toEqual([
    1,
    expect.stringMatching(/from 2024-05-01T00:00:00.000Z .*\nNOT FINISHED: Airwallex/),
  ]);
  expect([...methods]).toEqual(['GET']);
});

test('a database that a newer release has migrated is refused, and left as it is', async () => {
  const DATABASE_URL = await freshDatabase();
  await query(
    DATABASE_URL,
    `create schema drizzle;
    create table drizzle.__drizzle_migrations as select 1 as id, 'newer' as hash, 9e12::bigint as created_at`,
  );
  for (const args of [['serve'], ['keys', 'list']]) {
    expect(await outcomeOf(args, { DATABASE_URL })).toEqual([
      1,
      expect.stringContaining('A newer release has migrated'),
    ]);
  }
  const tables = `select from pg_tables where schemaname in ('public', 'pgboss')`;
  expect(await query(DATABASE_URL, tables)).toEqual([]);
});
