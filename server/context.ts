import type { Clock } from 'pg-boss';
import type { Logger } from 'pino';
import type { Identity } from './auth/identity';
import type { Processor } from './settlement/processor';
import type { Config } from './config';
import type { Db } from './db/database';
import type { HeartbeatMemory } from './heartbeat/heartbeat';
import type { Jobs } from './jobs/jobs';
import type { Keyring } from './keyring';
import type { Mailer } from './outbox/mailer';
import type { PhotoStore } from './photos/store';

/** Everything outside the process that the capabilities use. The command puts it together. */
export interface Context {
  config: Config;
  clock: Clock;
  db: Db;
  jobs: Jobs;
  log: Logger;
  keyring: Keyring;
  identity: Identity;
  processor: Processor;
  mailer: Mailer;
  photoStore: PhotoStore;
  heartbeat: HeartbeatMemory;
}
