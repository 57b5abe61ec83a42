import type { FastifyInstance } from 'fastify';
import type { Clock } from 'pg-boss';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import { createAirwallexProcessor } from '../server/adapters/airwallex/processor';
import { createDiskStore } from '../server/adapters/disk-store';
import { createFirebaseIdentity } from '../server/adapters/firebase';
import { createS3Store } from '../server/adapters/s3-store';
import { createSmtpMailer } from '../server/adapters/smtp';
import { buildApp } from '../server/app';
import type { Config } from '../server/config';
import type { Context } from '../server/context';
import { openDatabase } from '../server/db/open';
import { openJobs } from '../server/jobs/jobs';
import { createKeyring } from '../server/keyring';
import { createMetrics } from '../server/metrics';
import { keepHeartbeat } from '../server/restores/mend';
import { startWork } from '../server/work';
import { startInParts, type Teardown } from './teardown';

export interface Server {
  ctx: Context;
  /** Ready for requests, but not listening. */
  app: FastifyInstance;
  metrics: Registry;
  /** Fails readiness from now on, while requests are still answered. */
  drain(): void;
  /** Lets requests and jobs that have begun finish, then closes every connection. */
  stop(): Promise<void>;
}

/** The one place where the server meets its adapters. `teardown` closes them. */
export async function openContext(
  config: Config,
  clock: Clock,
  log: Logger,
  teardown: Teardown,
): Promise<Context> {
  const connection = await openDatabase(config, log);
  teardown.add(() => connection.close());
  const identity = createFirebaseIdentity(config.firebase);
  teardown.add(() => identity.close());
  const mailer = createSmtpMailer(config.mail, config.publicUrl);
  teardown.add(() => mailer.close());
  const jobs = await openJobs(connection, clock, log);
  teardown.add(() => jobs.stop());

  const { photos } = config;
  return {
    config,
    clock,
    log,
    db: connection.db,
    jobs,
    identity,
    mailer,
    keyring: createKeyring(config.secret, config.dataKeys, config.otherSecrets),
    processor: createAirwallexProcessor(config.airwallex),
    photoStore: 'directory' in photos ? createDiskStore(photos.directory) : createS3Store(photos),
    heartbeat: { latestBeatMs: 0, restoreFoundAtMs: 0 },
  };
}

/** A whole server. Background work starts at once. */
export function assemble(config: Config, clock: Clock, log: Logger): Promise<Server> {
  return startInParts(async (teardown) => {
    const ctx = await openContext(config, clock, log, teardown);
    // After the last request, so that a backup which lacks that request is seen to be behind.
    teardown.add(() => keepHeartbeat(ctx));
    const { registry, observeRequest } = createMetrics(ctx);
    const draining = new AbortController();
    const app = await buildApp(ctx, observeRequest, draining.signal);
    teardown.add(() => app.close());
    await app.ready();
    await startWork(ctx);
    return {
      ctx,
      app,
      metrics: registry,
      drain: () => draining.abort(),
      stop: () => teardown.run(),
    };
  });
}
