import type { FastifyInstance } from 'fastify';
import { FirebaseRefusal, openAccounts, type Calls } from './accounts';
import type { Claims } from './tokens';

const IDENTITY_TOOLKIT = '/identitytoolkit.googleapis.com/v1';

function serve(scope: FastifyInstance, prefix: string, calls: Calls): void {
  for (const [name, call] of Object.entries(calls)) {
    // The router reads a single colon as the start of a parameter.
    const path = `${prefix}/${name.replace(':', '::')}`;
    scope.options(path, { schema: { hide: true } }, ({ headers }, reply) =>
      reply
        .code(204)
        .header('access-control-allow-methods', 'POST')
        .header('access-control-allow-headers', headers['access-control-request-headers'] ?? '')
        .send(),
    );
    scope.post(path, { schema: { hide: true } }, async ({ body }, reply) => {
      try {
        return await call({ ...(body as Claims) });
      } catch (error) {
        if (!(error instanceof FirebaseRefusal)) throw error;
        return reply.code(400).send({ error: { code: 400, message: error.message } });
      }
    });
  }
}

/** The calls of Firebase Authentication that our two SDKs make, at its emulator's paths. */
export function firebaseStandIn(
  app: FastifyInstance,
  { projectId, directory }: { projectId: string; directory: string },
): void {
  void app.register(async (scope) => {
    const { client, admin, secureToken } = await openAccounts(projectId, directory);
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, text, done) => done(null, Object.fromEntries(new URLSearchParams(String(text)))),
    );
    scope.addHook('onRequest', (_request, reply, done) => {
      reply.header('access-control-allow-origin', '*');
      done();
    });
    serve(scope, IDENTITY_TOOLKIT, client);
    serve(scope, `${IDENTITY_TOOLKIT}/projects/${projectId}`, admin);
    serve(scope, '/securetoken.googleapis.com/v1', secureToken);
  });
}
