import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type Clock, type DrizzleTransactionLike } from 'pg-boss';
import type { Logger } from 'pino';
import type { Connection, Db } from '../db/database';
import { backlogAlarm } from './backlog';
import { QUEUES, type JobData, type JobName } from './catalogue';
import { drainDueJobs } from './drain';
import { declareQueues, JOB_NAMES, retryNow } from './queues';
import { startSweep, type RunningSweep, type Sweep } from './sweep';
import { startWorkers } from './workers';

/** A handler may run more than once for a job, and throws to have it retried. */
export type Handlers = { [Name in JobName]: (data: JobData[Name]) => Promise<void> };

export interface Jobs {
  /** The job exists if and only if `tx` commits. */
  enqueue<Name extends JobName>(
    tx: Db,
    name: Name,
    data: JobData[Name],
    startAfter?: Date,
  ): Promise<void>;
  /** As `enqueue`, but moves the job that is waiting under `key`, if there is one. */
  schedule<Name extends JobName>(
    tx: Db,
    name: Name,
    data: JobData[Name],
    when: { key: string; startAfter: Date },
  ): Promise<void>;
  work(handlers: Handlers, sweeps: Sweep[]): Promise<void>;
  /** Runs a queue's failed jobs again without their wait. Resolves to how many there were. */
  retryNow(name: JobName): Promise<number>;
  /** Resolves once everything that is due by now has run. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** Leaves time to close the database inside an orchestrator's usual 30 s. */
const STOP_TIMEOUT_MS = 15_000;

export async function openJobs(connection: Connection, clock: Clock, log: Logger): Promise<Jobs> {
  const boss = new PgBoss({ ...connection.jobOptions, clock, schedule: false });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  await boss.start();
  await declareQueues(boss);

  const wakers = new Map<JobName, () => void>();
  let running: RunningSweep[] = [];

  return {
    async enqueue(tx, name, data, startAfter) {
      const db = fromDrizzle(tx as DrizzleTransactionLike, sql);
      const { turnOf, isLastInLine } = QUEUES[name];
      const options = { db, priority: isLastInLine?.(data) ? -1 : 0, singletonKey: turnOf?.(data) };
      if (startAfter) {
        // A retry overwrites `startAfter`, and the backlog counts from when the job was first due.
        await boss.send(name, { ...data, notBefore: startAfter }, { ...options, startAfter });
      } else {
        await boss.send(name, data, options);
        wakers.get(name)?.();
      }
    },
    async schedule(tx, name, data, { key, startAfter }) {
      const options = { db: fromDrizzle(tx as DrizzleTransactionLike, sql), singletonKey: key };
      await boss.upsert(name, { ...data, notBefore: startAfter }, { ...options, startAfter });
    },
    async work(handlers, sweeps) {
      const start = <Name extends JobName>(name: Name): Promise<() => void> =>
        startWorkers(boss, log, name, handlers[name]);
      for (const name of JOB_NAMES) wakers.set(name, await start(name));
      const alarm = backlogAlarm(connection.db, clock, log);
      running = [...sweeps, alarm].map((sweep) => startSweep(sweep, log));
    },
    retryNow: (name) => retryNow(boss, name),
    async runDue() {
      // After the clock has jumped, supervision would take our own running jobs for a dead instance's.
      if (!(await drainDueJobs(boss, connection.db, clock))) await boss.supervise();
      for (const sweep of running) await sweep.runNow();
      await drainDueJobs(boss, connection.db, clock);
    },
    async stop() {
      await Promise.all(running.map((sweep) => sweep.stop()));
      await boss.stop({ timeout: STOP_TIMEOUT_MS });
    },
  };
}
