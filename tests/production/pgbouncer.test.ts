import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { freePorts } from '../contract/program';
import { succeeded } from '../support/client';
import { query } from '../support/database';
import { startCluster } from '../support/processes';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { activate, approvedVehicle, end } from '../support/trips';
import { account } from './own-postgres';
import { command, freshDatabase } from './serve';

/** PgBouncer in front of a database, with its defaults but for `settings`. Resolves to its URL. */
async function behindPgBouncer(databaseUrl: string, ...settings: string[]): Promise<string> {
  const directory = await temporaryDirectory();
  await chmod(directory, 0o755);
  const url = new URL(databaseUrl);
  const [port] = await freePorts(1);
  const ini = [
    `[databases]\n* = host=${url.hostname} port=${url.port || 5432}`,
    `[pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = ${port}\nunix_socket_dir =`,
    'auth_type = trust\nauth_file = users.txt',
    ...settings,
  ];
  await writeFile(join(directory, 'users.txt'), `"${url.username}" "${url.password}"\n`);
  await writeFile(join(directory, 'pgbouncer.ini'), `${ini.join('\n')}\n`);
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const child = spawn('pgbouncer', ['-q', 'pgbouncer.ini'], { cwd: directory, env, ...account() });
  await once(child, 'spawn');
  onTestFinished(() => {
    child.kill('SIGKILL');
    return removeDirectory(directory);
  });

  url.host = `127.0.0.1:${port}`;
  await expect.poll(() => query(url.href, 'select'), { timeout: 10_000 }).toHaveLength(1);
  return url.href;
}

test('trips are taken and charged behind PgBouncer’s default settings', async () => {
  const cluster = await startCluster({
    configure: async (config) => ({
      ...config,
      database: { url: await behindPgBouncer(config.database.url) },
    }),
  });
  onTestFinished(() => cluster.close());
  const trips = Array.from({ length: 20 }, async () => {
    const rider = await cluster.rider();
    const { id } = await succeeded(activate(rider, await approvedVehicle(cluster, rider)));
    await succeeded(end(rider, id));
    return id;
  });
  const ids = await Promise.all(trips);
  await cluster.advance(0);
  expect((await cluster.payments()).map(({ sessionId }) => sessionId).sort()).toEqual(ids.sort());
  expect(cluster.logs).toEqual([]);
});

test.each([
  ['pool_mode = transaction'],
  ['pool_mode = transaction\nserver_round_robin = 1'],
  ['pool_mode = statement'],
])('serve refuses by name, and migrates nothing, with %j', async (settings) => {
  const direct = await freshDatabase();
  const DATABASE_URL = await behindPgBouncer(direct, settings);
  // Leaves the pooler with several backends to choose from, as a busy one has.
  await Promise.all([1, 2, 3].map(() => query(DATABASE_URL, 'select pg_sleep(0.2)')));
  const run = command(['serve'], { DATABASE_URL });
  expect(await run.exited).toBe(1);
  expect(run.output()).toMatch(/transaction pooling.*pool_mode = session/);
  expect(await query(direct, `select to_regclass('users') as users`)).toEqual([{ users: null }]);
});
