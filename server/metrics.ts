import { Gauge, Histogram, Registry } from 'prom-client';
import { SECOND_MS } from '../src/lib/domain/time';
import { oldestUnsettledAt } from './settlement/unsettled';
import type { Context } from './context';
import type { RequestSummary } from './http/request-log';
import { readBacklog } from './jobs/backlog';
import { JOB_NAMES } from './jobs/queues';

export interface Metrics {
  registry: Registry;
  observeRequest: (summary: RequestSummary) => void;
}

export function createMetrics(ctx: Context): Metrics {
  const registry = new Registry();
  const registers = [registry];

  const requests = new Histogram({
    name: 'ppuv_http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its reply',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10, 30],
    registers,
  });

  const ageInSeconds = (at: Date | null): number =>
    at ? Math.max(0, ctx.clock.now() - at.getTime()) / SECOND_MS : 0;
  new Gauge({
    name: 'ppuv_oldest_unsettled_charge_age_seconds',
    help: 'How long the oldest charge or refund has waited for an outcome',
    registers,
    async collect() {
      // NaN when the database cannot say, so that an outage is not read as "nothing waiting".
      this.set(await oldestUnsettledAt(ctx.db).then(ageInSeconds, () => NaN));
    },
  });

  const backlogGauges = [
    ['oldestWaitSeconds', 'ppuv_oldest_job_age_seconds', 'How long the oldest job has been due'],
    ['givenUp', 'ppuv_jobs_given_up', 'Jobs that have used up their retries'],
  ] as const;
  for (const [figure, name, help] of backlogGauges) {
    new Gauge({
      name,
      help,
      labelNames: ['queue'],
      registers,
      async collect() {
        const backlog = await readBacklog(ctx.db, ctx.clock.now()).catch(() => []);
        for (const queue of JOB_NAMES) {
          this.set({ queue }, backlog.find((row) => row.queue === queue)?.[figure] ?? NaN);
        }
      },
    });
  }

  return {
    registry,
    observeRequest: ({ method, route, status, durationMs }) =>
      requests.observe({ method, route, status }, durationMs / SECOND_MS),
  };
}
