import { isDeepStrictEqual } from 'node:util';
import type { Job, JobResult, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { summariseError } from '../log';
import { QUEUES, type JobData, type JobName } from './catalogue';

const OPTIONS = {
  batchSize: 10,
  burstWhenBatchFull: true,
  pollingIntervalSeconds: 2,
  perJobResults: true,
} as const;
/** Long enough for the enqueuing transaction to commit. If it has not, the next poll finds the job. */
const WAKE_DELAY_MS = 25;

/**
 * A worker takes no more until the slowest job of its batch is done, so a busy queue has several.
 * Resolves to a function that tells them of a new job.
 */
export async function startWorkers<Name extends JobName>(
  boss: PgBoss,
  log: Logger,
  name: Name,
  handle: (data: JobData[Name]) => Promise<void>,
): Promise<() => void> {
  type Data = JobData[Name];
  const { workers: count = 1, turnOf } = QUEUES[name];

  /** The run that is about to begin will see all that they were queued for. */
  async function deleteRepeats(key: string, data: Data): Promise<void> {
    const waiting = await boss.findJobs<Data>(name, { key, data, queued: true });
    const ids = waiting.filter((job) => isDeepStrictEqual(job.data, data)).map(({ id }) => id);
    if (ids.length > 0) await boss.deleteJob(name, ids);
  }

  async function attempt({ id, data }: Job<Data>): Promise<JobResult> {
    try {
      if (turnOf) await deleteRepeats(turnOf(data), data);
      await handle(data);
      return { id, status: 'completed' };
    } catch (err) {
      log.warn({ err, job: name, jobId: id }, 'A job failed');
      return { id, status: 'failed', output: summariseError(err) };
    }
  }

  const workers = Array.from({ length: count }, () => ({ id: '', busy: false }));
  for (const worker of workers) {
    worker.id = await boss.work(name, OPTIONS, async (jobs: Job<Data>[]) => {
      worker.busy = true;
      const results = await Promise.all(jobs.map(attempt));
      worker.busy = false;
      // Another job may have been waiting for its turn.
      if (turnOf) boss.notifyWorker(worker.id);
      return results;
    });
  }

  let waking: NodeJS.Timeout | undefined;
  function wake(): void {
    waking = undefined;
    const idle = workers.find(({ busy }) => !busy);
    // A busy worker that is told looks again as soon as it has finished.
    for (const { id } of idle ? [idle] : workers) boss.notifyWorker(id);
  }
  return () => void (waking ??= setTimeout(wake, WAKE_DELAY_MS).unref());
}
