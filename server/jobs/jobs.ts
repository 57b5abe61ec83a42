import { sql } from 'drizzle-orm';
import {
  fromDrizzle,
  PgBoss,
  type Clock,
  type DrizzleTransactionLike,
  type Job,
  type JobResult,
} from 'pg-boss';
import type { Logger } from 'pino';
import type { Connection, Db } from '../db/database';
import { summariseError } from '../log';
import { QUEUES, type JobData, type JobName } from './catalogue';
import { startSweep, type RunningSweep, type Sweep } from './sweep';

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

const BATCH_SIZE = 10;
const POLL_SECONDS = 2;
/** Long enough for the enqueuing transaction to commit. If it has not, the next poll finds the job. */
const WAKE_DELAY_MS = 25;
/** Leaves time to close the database inside an orchestrator's usual 30 s. */
const STOP_TIMEOUT_MS = 15_000;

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

  const workerIds = new Map<JobName, string>();
  const waking = new Set<JobName>();
  let running: RunningSweep[] = [];

  function wakeSoon(name: JobName): void {
    const workerId = workerIds.get(name);
    if (!workerId || waking.has(name)) return;
    waking.add(name);
    setTimeout(() => {
      waking.delete(name);
      boss.notifyWorker(workerId);
    }, WAKE_DELAY_MS).unref();
  }

  async function startWorker<Name extends JobName>(
    name: Name,
    handle: Handlers[Name],
  ): Promise<void> {
    const attempt = async ({ id, data }: Job<JobData[Name]>): Promise<JobResult> => {
      try {
        await handle(data, id);
        return { id, status: 'completed' };
      } catch (err) {
        log.warn({ err, job: name, jobId: id }, 'A job failed');
        return { id, status: 'failed', output: summariseError(err) };
      }
    };
    const options = {
      batchSize: BATCH_SIZE,
      burstWhenBatchFull: true,
      pollingIntervalSeconds: POLL_SECONDS,
      perJobResults: true,
    } as const;
    const handleBatch = (jobs: Job<JobData[Name]>[]): Promise<JobResult[]> =>
      Promise.all(jobs.map(attempt));
    workerIds.set(name, await boss.work(name, options, handleBatch));
  }

  return {
    async enqueue(tx, name, data, startAfter) {
      const db = fromDrizzle(tx as DrizzleTransactionLike, sql);
      await boss.send(name, data, { db, ...(startAfter && { startAfter }) });
      if (!startAfter) wakeSoon(name);
    },
    async work(handlers, sweeps) {
      for (const name of names) await startWorker(name, handlers[name]);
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
