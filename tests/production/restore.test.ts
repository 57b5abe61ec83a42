import { execFile } from 'node:child_process';
import { chown, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startSandbox, type Sandbox } from '../../cli/sandbox';
import { listDoubts } from '../../server/cover/doubts';
import { createLog } from '../../server/log';
import { freePorts } from '../contract/program';
import { caseKinds } from '../support/back-office';
import { connectToSandbox, type Controls } from '../support/controls';
import { query } from '../support/database';
import { HOUR_S } from '../support/shared-world';
import { renewTrip, startTrip } from '../support/started-trip';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { account, postgresProgram } from './own-postgres';

let home: string;
let port: number;
let sandbox: Sandbox;
let sandboxPort: number;
let on: Controls;
let dataDir: string;
let database: string;
let count = 0;

const run = (program: string, ...args: string[]) =>
  promisify(execFile)(postgresProgram(program), args, { cwd: home, ...account() });
const urlOf = (role: string, name = database) => `postgres://${role}@127.0.0.1:${port}/${name}`;
const asAdmin = (text: string) => query(urlOf('postgres', 'postgres'), text);
const startPostgres = (name = 'data', at = port) =>
  run('pg_ctl', 'start', '-D', name, '-l', `${name}.log`, '-o', `-h 127.0.0.1 -p ${at} -k '' -F`);
const stopPostgres = (mode: string, name = 'data') => run('pg_ctl', 'stop', '-D', name, '-m', mode);

async function startServer(): Promise<void> {
  const options = {
    port: sandboxPort,
    dataDir,
    databaseUrl: urlOf('app'),
    log: createLog('silent'),
  };
  sandbox = await startSandbox(options);
  on = await connectToSandbox(sandbox.url);
}

/** Under a role with no privilege beyond owning its database. */
async function startAfresh(): Promise<void> {
  database = `cover_${(count += 1)}`;
  dataDir = join(home, database);
  await asAdmin(`create database ${database} owner app`);
  await startServer();
}

/** The copy takes the place of the server that was running. */
async function putInPlace(copy: string): Promise<void> {
  await rename(join(home, 'data'), join(home, `lost-${count}`));
  await rename(join(home, copy), join(home, 'data'));
  await startPostgres();
}

const promote = (copy: string) =>
  putInPlace(copy).then(() => run('pg_ctl', 'promote', '-D', 'data'));

const baseBackup = (name: string) =>
  run('pg_basebackup', '-d', urlOf('postgres'), '-D', name, '-R', '-c', 'fast', '--no-sync');
const untilReconnected = () => vi.waitFor(() => on.advance(0), { timeout: 30_000, interval: 250 });

beforeAll(async () => {
  home = await temporaryDirectory();
  const owner = account();
  if (owner) await chown(home, owner.uid, owner.gid);
  [port, sandboxPort] = await freePorts(2);
  await run(
    'initdb',
    '-D',
    'data',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await startPostgres();
  await asAdmin('create role app login');
});
afterEach(() => sandbox.stop());
afterAll(() => stopPostgres('immediate').finally(() => removeDirectory(home)));

const dump = () => run('pg_dump', '-Fc', '-f', 'dump', '-d', urlOf('app'));

const RESTORES = {
  'a dump, into a new database': {
    backUp: dump,
    async restore() {
      await asAdmin(`drop database ${database} with (force)`);
      await asAdmin(`create database ${database} owner app`);
      await run('pg_restore', '-d', urlOf('app'), 'dump');
    },
  },
  'a dump, into the same database': {
    backUp: dump,
    async restore() {
      await query(urlOf('app'), 'drop schema pgboss cascade');
      await run('pg_restore', '--clean', '--if-exists', '-d', urlOf('app'), 'dump');
    },
  },
  'a base backup, on a new timeline': {
    backUp: () => baseBackup('backup'),
    restore: () => stopPostgres('immediate').then(() => promote('backup')),
  },
};

test.each(Object.keys(RESTORES))(
  'after %s, trips that were running are unconfirmed',
  async (way) => {
    await startAfresh();
    const paid = await startTrip({ on });
    const { rider } = paid;
    const [abandoned, shown, switchedOff] = [
      await startTrip({ on, rider, seen: false }),
      await startTrip({ on, rider }),
      await startTrip({ on, rider }),
    ];
    await on.advance(0);
    await RESTORES[way].backUp();
    await paid.off();
    await abandoned.tell('abandon');
    expect(await paid.moved()).toEqual(['charge 5.00']);
    await sandbox.stop();
    await RESTORES[way].restore();
    await startServer();

    await on.advance(0);
    await shown.tell('seen');
    await on.advance(600);
    expect((await paid.emails()).at(-1).text).toContain('may have lost recent changes');
    expect(await shown.subjects()).toEqual(['Your cover is on']);
    await on.advance(73 * HOUR_S);
    await switchedOff.off(1.5 * HOUR_S);

    const trips = [paid, abandoned, shown, switchedOff];
    expect(await Promise.all(trips.map((trip) => trip.moved()))).toEqual([
      ['charge 5.00'],
      [],
      ['charge 180.00'],
      ['charge 10.00'],
    ]);
    expect((await paid.emails()).map(({ text }) => text).join()).not.toContain('180.00');
    expect(await caseKinds(paid)).toEqual(['unconfirmed_cover', 'unconfirmed_cover']);
    expect(await listDoubts(sandbox.server().ctx.db, paid.userId)).toEqual([]);
  },
);

test('a restore under a running server charges no tour that is overdue by then', async () => {
  await startAfresh();
  const trip = await startTrip({ on });
  await on.advance(60 * HOUR_S);
  const renewal = await renewTrip(trip, true, on);
  await baseBackup('backup');
  await trip.off(0);
  await on.advance(100 * HOUR_S);
  await RESTORES['a base backup, on a new timeline'].restore();
  await untilReconnected();

  expect([await trip.moved(), await renewal.moved()]).toEqual([['charge 5.00'], []]);
  expect(await renewal.read()).toMatchObject({ state: 'ended', billWithheld: true });
});

test('files put back on the same timeline are noticed by a server that kept running', async () => {
  await startAfresh();
  const trip = await startTrip({ on });
  await on.advance(0);
  await run('pg_basebackup', '-d', urlOf('postgres'), '-D', 'copy', '-c', 'fast', '--no-sync');
  await trip.off();
  await on.advance(0);
  await stopPostgres('immediate');
  await putInPlace('copy');
  await untilReconnected();
  expect(await trip.read()).toMatchObject({ state: 'active', confirmed: false });
});

async function expectUntouched(trip): Promise<void> {
  await untilReconnected();
  await on.advance(600);
  expect(await trip.subjects()).toEqual(['Your cover is on']);
  await on.advance(72 * HOUR_S);
  expect([await trip.moved(), await caseKinds(trip)]).toEqual([['charge 180.00'], []]);
}

test('a restart, a crash and a vacuum change nothing', async () => {
  await startAfresh();
  const trip = await startTrip({ on });
  await on.advance(0);
  await sandbox.stop();
  await query(urlOf('postgres'), 'vacuum full freeze');
  await stopPostgres('fast');
  await startPostgres();
  await startServer();
  await on.advance(0);
  await stopPostgres('immediate');
  await startPostgres();
  await expectUntouched(trip);
});

test('a failover to a synchronous standby changes nothing', async () => {
  await startAfresh();
  await baseBackup('standby');
  await startPostgres('standby', (await freePorts(1))[0]);
  await asAdmin(`alter system set synchronous_standby_names = '*'`);
  await asAdmin('select pg_reload_conf()');
  const trip = await startTrip({ on });
  await on.advance(0);
  await stopPostgres('immediate');
  await stopPostgres('fast', 'standby');
  await promote('standby');
  await expectUntouched(trip);
});
