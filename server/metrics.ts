import { Gauge, Histogram, Registry } from 'prom-client';
import { SECOND_MS } from '../src/lib/domain/time';
import { oldestUnsettledAt } from './billing/unsettled';
import type { Context } from './context';
import type { RequestSummary } from './http/request-log';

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

  return {
    registry,
    observeRequest: ({ method, route, status, durationMs }) =>
      requests.observe({ method, route, status }, durationMs / SECOND_MS),
  };
}
