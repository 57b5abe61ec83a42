import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';
import { systemClock } from 'pg-boss';
import { collectDefaultMetrics } from 'prom-client';
import { createLog } from '../server/log';
import { SECOND_MS } from '../src/lib/domain/time';
import { assemble } from './assemble';
import type { ProductionSettings } from './production-settings';
import { stopSignal } from './stop-signal';
import { startInParts } from './teardown';

/** Runs one production instance until it is told to stop. */
export function serve(settings: ProductionSettings): Promise<void> {
  const log = createLog(settings.logLevel);
  return startInParts(async (teardown) => {
    const server = await assemble(settings.config, systemClock, log);
    teardown.add(() => server.stop());

    let metricsUrl: string | undefined;
    if (settings.metrics) {
      collectDefaultMetrics({ register: server.metrics });
      const exporter = Fastify().get('/metrics', async (_request, reply) =>
        reply.type(server.metrics.contentType).send(await server.metrics.metrics()),
      );
      teardown.add(() => exporter.close());
      metricsUrl = await exporter.listen(settings.metrics);
    }
    const stopping = stopSignal();
    const url = await server.app.listen(settings.listen);
    log.info({ url, metricsUrl }, 'Ready');

    const signal = await stopping;
    log.info({ signal }, 'Stopping');
    server.drain();
    // Load balancers need a moment to notice. Somebody at a terminal has none to wait for.
    if (signal === 'SIGTERM') await sleep(settings.drainSeconds * SECOND_MS);
    await teardown.run();
    log.info('Stopped');
  });
}
