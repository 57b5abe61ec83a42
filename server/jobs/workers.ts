import type { Job, JobResult, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { summariseError } from '../log';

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
export async function startWorkers<Data>(
  boss: PgBoss,
  log: Logger,
  { name, count, inTurns }: { name: string; count: number; inTurns: boolean },
  handle: (data: Data, jobId: string) => Promise<void>,
): Promise<() => void> {
  async function attempt({ id, data }: Job<Data>): Promise<JobResult> {
    try {
      await handle(data, id);
      return { id, status: 'completed' };
    } catch (err) {
      log.warn({ err, job: name, jobId: id }, 'A job failed');
      return { id, status: 'failed', output: summariseError(err) };
    }
  }

  const options = { ...OPTIONS, ...(inTurns && { groupConcurrency: 1 }) };
  const workers = Array.from({ length: count }, () => ({ id: '', busy: false }));
  for (const worker of workers) {
    worker.id = await boss.work(name, options, async (jobs: Job<Data>[]) => {
      worker.busy = true;
      const results = await Promise.all(jobs.map(attempt));
      worker.busy = false;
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
