import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { systemClock } from 'pg-boss';
import { onTestFinished, vi } from 'vitest';
import { openContext } from '../../cli/assemble';
import { runRestore, type RestoreOptions } from '../../cli/operator/restore';
import { startSandbox, type Sandbox } from '../../cli/sandbox';
import { startInParts } from '../../cli/teardown';
import type { Config } from '../../server/config';
import { createLog } from '../../server/log';
import { freePorts } from '../contract/program';
import { connectToSandbox } from '../support/controls';
import { query } from '../support/database';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { account, postgresProgram } from './own-postgres';

/** What the `restore` command does, with no server, on a clock that is `aheadMs` ahead. */
export function runRestoreCommand(config: Config, options: RestoreOptions, aheadMs: number) {
  return startInParts(async (teardown) => {
    const clock = { ...systemClock, now: () => Date.now() + aheadMs };
    const ctx = await openContext(config, clock, createLog('silent'), teardown);
    return runRestore(ctx, options).finally(() => teardown.run());
  });
}

/** A PostgreSQL server whose files a test may copy and swap. `app` only owns its databases. */
export async function startRestorablePostgres() {
  const home = await temporaryDirectory();
  const owner = account();
  if (owner) await chown(home, owner.uid, owner.gid);
  const [port] = await freePorts(1);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(postgresProgram(program), args, { cwd: home, ...owner });
  const urlOf = (role: string, name = 'postgres') => `postgres://${role}@127.0.0.1:${port}/${name}`;
  const init = (name: string) =>
    run('initdb', '-D', name, ...'-U postgres -A trust -E UTF8 --no-locale --no-sync'.split(' '));
  const start = (name = 'data', at = port) =>
    run('pg_ctl', 'start', '-D', name, '-l', `${name}.log`, '-o', `-h 127.0.0.1 -p ${at} -k '' -F`);
  const stop = (mode: string, name = 'data') => run('pg_ctl', 'stop', '-D', name, '-m', mode);

  await init('data');
  await start();
  await query(urlOf('postgres'), 'create role app login');
  return {
    home,
    run,
    urlOf,
    init,
    start,
    stop,
    asAdmin: (text: string, name?: string) => query(urlOf('postgres', name), text),
    /** With `-R`, the copy starts as a standby. */
    copyFiles: (name: string, ...more: string[]) =>
      run('pg_basebackup', '-d', urlOf('postgres'), '-D', name, '-c', 'fast', '--no-sync', ...more),
    /** The copy takes the place of the server, which has been stopped. */
    async putInPlace(copy: string) {
      await rename(join(home, 'data'), join(home, randomUUID()));
      await rename(join(home, copy), join(home, 'data'));
      await start();
    },
    close: () => stop('immediate').finally(() => removeDirectory(home)),
  };
}

/** A sandbox with a database of its own, until the test ends. Its stand-ins forget nothing. */
export async function startSite(postgres: Awaited<ReturnType<typeof startRestorablePostgres>>) {
  const name = `cover_${randomUUID().slice(0, 8)}`;
  const [databaseUrl, dataDir] = [postgres.urlOf('app', name), join(postgres.home, name)];
  const [port] = await freePorts(1);
  let sandbox: Sandbox;
  async function start(): Promise<void> {
    sandbox = await startSandbox({ port, dataDir, databaseUrl, log: createLog('silent') });
  }
  await postgres.asAdmin(`create database ${name} owner app`);
  await start();
  onTestFinished(() => sandbox.stop());
  const controls = await connectToSandbox(sandbox.url);
  const dumpFile = `${name}.dump`;

  async function loadDump(): Promise<void> {
    await postgres.asAdmin(`drop database ${name} with (force)`);
    await postgres.asAdmin(`create database ${name} owner app`);
    await postgres.run('pg_restore', '--no-owner', '-1', '-d', databaseUrl, dumpFile);
  }
  return {
    ...controls,
    name,
    databaseUrl,
    dataDir,
    dumpFile,
    get ctx() {
      return sandbox.server().ctx;
    },
    start,
    stop: () => sandbox.stop(),
    dump: () => postgres.run('pg_dump', '-Fc', '-f', dumpFile, '-d', databaseUrl),
    loadDump,
    /** Stops the server, puts the last dump in the database's place, and starts the server again. */
    async restore() {
      await sandbox.stop();
      await loadDump();
      await start();
    },
    untilReconnected: () =>
      vi.waitFor(() => controls.advance(0), { timeout: 30_000, interval: 250 }),
    /** The report of the `restore` command. */
    command: (options: RestoreOptions = {}) => runRestore(sandbox.server().ctx, options),
  };
}
