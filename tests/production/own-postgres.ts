import { execFile, execFileSync } from 'node:child_process';
import { chown } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePorts } from '../contract/program';
import { removeDirectory, temporaryDirectory } from '../support/temporary';

const printedBy = (program: string, ...args: string[]): string =>
  execFileSync(program, args, { encoding: 'utf8' }).trim();

/** PostgreSQL and PgBouncer refuse to run as root. */
export function account(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  return { uid: +printedBy('id', '-u', 'nobody'), gid: +printedBy('id', '-g', 'nobody') };
}

export const postgresProgram = (name: string): string =>
  join(printedBy('pg_config', '--bindir'), name);

/** A PostgreSQL server that a test may crash. Its programs are where `pg_config` says. */
export async function startOwnPostgres() {
  const directory = await temporaryDirectory();
  const owner = account();
  if (owner) await chown(directory, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(postgresProgram(program), ['-D', 'data', ...args], {
      cwd: directory,
      ...owner,
    });

  const [port] = await freePorts(1);
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ''`);
  /** With no checkpoint and no goodbye to clients, so the next start recovers from the log. */
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    close: () => crash().finally(() => removeDirectory(directory)),
  };
}
