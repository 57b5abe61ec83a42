import type { FastifyInstance } from 'fastify';

/** A request without its path, query string or address, any of which can identify a person. */
export interface RequestSummary {
  method: string;
  /** The pattern, such as `/api/v1/sessions/:id`. */
  route: string;
  status: number;
  durationMs: number;
}

export function logRequests(
  app: FastifyInstance,
  observe: (summary: RequestSummary) => void,
): void {
  app.addHook('onResponse', (request, reply, done) => {
    const summary = {
      method: request.method,
      route: request.routeOptions.url ?? 'none',
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime * 10) / 10,
    };
    request.log.info(summary, 'Request');
    observe(summary);
    done();
  });
}
