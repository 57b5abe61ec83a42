import { PgBoss, type Clock, type Db as JobDb } from 'pg-boss';
import type { Logger } from 'pino';
import type { Connection, Db } from '../db/database';
import { QUEUES, WORKERS, type JobData, type JobName } from './catalogue';
import { startSweep, type RunningSweep, type Sweep } from './sweep';
import { startWorkers } from './workers';

/** A handler may run more than once for a job, and throws to have it retried. */
export type Handlers = {
  [Name in JobName]: (data: JobData[Name], jobId: string) => Promise<void>;
};

export interface Jobs {
  /** The job exists if and only if `tx` commits. */
  enqueue<Name extends JobName>(
    tx: Db,
    name: Name,
    data: JobData[Name],
    startAfter?: Date,
  ): Promise<void>;
  work(handlers: Handlers, sweeps: Sweep[]): Promise<void>;
  /** Resolves once everything that is due by now has run. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** Leaves time to close the database inside an orchestrator's usual 30 s. */
const STOP_TIMEOUT_MS = 15_000;

/** Runs pg-boss's insert, which takes longer to plan than to run, in `tx` and as a prepared statement. */
function inserterIn(tx: Db, name: JobName): JobDb {
  return {
    executeSql: (sql, params = []) =>
      tx._.session
        .prepareQuery({ sql, params }, undefined, `enqueue_${name}`, false)
        .execute() as ReturnType<JobDb['executeSql']>,
  };
}

export async function openJobs(connection: Connection, clock: Clock, log: Logger): Promise<Jobs> {
  const boss = new PgBoss({ ...connection.jobOptions, clock, schedule: false });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  await boss.start();
  const names = Object.keys(QUEUES) as JobName[];
  for (const name of names) {
    await boss.createQueue(name, QUEUES[name]);
    // Fills pg-boss's queue cache, which it would otherwise do from inside our first transaction.
    await boss.findJobs(name, { limit: 1 });
  }

  const wakers = new Map<JobName, () => void>();
  let running: RunningSweep[] = [];

  return {
    async enqueue(tx, name, data, startAfter) {
      await boss.send(name, data, { db: inserterIn(tx, name), ...(startAfter && { startAfter }) });
      if (!startAfter) wakers.get(name)?.();
    },
    async work(handlers, sweeps) {
      const start = <Name extends JobName>(name: Name): Promise<() => void> =>
        startWorkers<JobData[Name]>(boss, log, { name, count: WORKERS[name] ?? 1 }, handlers[name]);
      for (const name of names) wakers.set(name, await start(name));
      running = sweeps.map((sweep) => startSweep(sweep, log));
    },
    async runDue() {
      // After the clock has jumped, supervision would take our own running jobs for a dead instance's.
      await boss.drain();
      await boss.supervise();
      for (const sweep of running) await sweep.runNow();
      await boss.drain();
    },
    async stop() {
      await Promise.all(running.map((sweep) => sweep.stop()));
      await boss.stop({ timeout: STOP_TIMEOUT_MS });
    },
  };
}
