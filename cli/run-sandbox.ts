import { resolve } from 'node:path';
import * as z from 'zod/mini';
import { createLog } from '../server/log';
import { databaseUrl, logLevel, minAppVersion, port, readSettings, required } from './environment';
import { startSandbox } from './sandbox';
import { stopSignal } from './stop-signal';

const SETTINGS = {
  PORT: z._default(port, 8100),
  DATA_DIR: z._default(required, '.data'),
  DATABASE_URL: z.optional(databaseUrl),
  MIN_APP_VERSION: minAppVersion,
  LOG_LEVEL: z._default(logLevel, 'warn'),
};

export async function runSandbox(): Promise<void> {
  const env = readSettings(SETTINGS, process.env);
  const dataDir = resolve(env.DATA_DIR);
  // Heard from the start, so that a signal cannot leave a new database half made.
  const stopping = stopSignal();
  const sandbox = await startSandbox({
    port: env.PORT,
    dataDir,
    databaseUrl: env.DATABASE_URL,
    minAppVersion: env.MIN_APP_VERSION,
    log: createLog(env.LOG_LEVEL),
  });
  console.log(`
The sandbox is running. Its mail, cards and cover are not real. Ctrl-C stops it.

  App      ${sandbox.url}/
  Console  ${sandbox.url}/sandbox/   (sign-in codes, approvals, clock, faults)
  Data     ${dataDir}
`);
  await stopping;
  await sandbox.stop();
}
