import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { APP_ORIGINS } from '../server/http/cross-origin';
import type { Api } from '../server/http/routes';
import { packagePath } from '../server/package-root';
import { MODULES_PATH } from './paths';

const PAGE = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sandbox console</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="${MODULES_PATH}/console.css" />
    <script type="module" src="${MODULES_PATH}/console.js"></script>
  </head>
  <body></body>
</html>
`;

export function consolePage(controls: Api): void {
  controls.get('/', (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header(
        'content-security-policy',
        "default-src 'self'; img-src 'self' blob:; frame-ancestors 'none'",
      )
      .send(PAGE),
  );
}

/** The built contents of `sandbox/browser`. A phone build imports them from its own origin. */
export function serveModules(app: FastifyInstance): void {
  void app.register(async (scope) => {
    scope.addHook('onRequest', ({ headers: { origin = '' } }, reply, done) => {
      if (APP_ORIGINS.includes(origin)) reply.header('access-control-allow-origin', origin);
      reply.header('vary', 'origin');
      done();
    });
    await scope.register(fastifyStatic, {
      root: packagePath('dist/sandbox'),
      prefix: `${MODULES_PATH}/`,
      suppressWarning: true,
    });
  });
}
