import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { API_PREFIX, SERVER_TIME_HEADER } from '../src/lib/contract/common';
import { riderAuthenticator } from './auth/authenticate';
import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import type { Context } from './context';
import { endTokenAuthenticator } from './cover/end-token';
import { coverRoutes } from './cover/routes';
import { homeRoutes } from './home/routes';
import { guardAccess } from './http/access';
import { replyWithProblem } from './http/errors';
import type { Api } from './http/routes';
import { insurerAuthenticator } from './insurer/keys';
import { insurerRoutes } from './insurer/routes';
import { photoRoutes } from './photos/routes';
import { acceptUploads } from './photos/upload';
import { policyRoutes } from './policy/routes';
import { privacyRoutes } from './privacy/routes';
import { profileRoutes } from './profile/routes';
import { Refusal } from './refusal';
import { vehicleRoutes } from './vehicles/routes';

const JSON_LIMIT_BYTES = 64 * 1024;
/** Two 2 MiB photos arrive within this at 300 kbit/s. */
const REQUEST_TIMEOUT_MS = 120_000;

const CAPABILITIES: ((api: Api, ctx: Context) => void)[] = [
  authRoutes,
  policyRoutes,
  homeRoutes,
  profileRoutes,
  vehicleRoutes,
  photoRoutes,
  billingRoutes,
  coverRoutes,
  privacyRoutes,
  insurerRoutes,
];

/** The whole HTTP server, not yet listening. */
export async function buildApp(ctx: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    // Fastify's own lines hold the query string and the client's address.
    disableRequestLogging: true,
    bodyLimit: JSON_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithProblem,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  await app.register(
    async (api: Api) => {
      await acceptUploads(api);
      guardAccess(api, {
        rider: riderAuthenticator(ctx),
        insurer: insurerAuthenticator(ctx),
        'end-token': endTokenAuthenticator(ctx),
      });
      api.addHook('onSend', (_request, reply, _payload, done) => {
        reply.header(SERVER_TIME_HEADER, new Date(ctx.clock.now()).toISOString());
        reply.header('cache-control', 'no-store');
        done();
      });
      for (const addRoutes of CAPABILITIES) addRoutes(api, ctx);
    },
    { prefix: API_PREFIX },
  );
  return app;
}
