import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { API_PREFIX, SERVER_TIME_HEADER } from '../src/lib/contract/common';
import { riderAuthenticators } from './auth/authenticate';
import { authRoutes } from './auth/routes';
import { cardRoutes } from './cards/routes';
import type { Context } from './context';
import { endTokenAuthenticator } from './cover/end-token';
import { historyRoutes } from './cover/history';
import { hasOpenCover } from './cover/queries';
import { coverRoutes } from './cover/routes';
import { documentPages, documentRoutes } from './documents/routes';
import { homeRoutes } from './home/routes';
import { guardAccess } from './http/access';
import { ignoreBlanks } from './http/blanks';
import { isAmong } from './http/client-address';
import { manageConnections, protocolOptions } from './http/connections';
import { allowAppOrigins } from './http/cross-origin';
import { replyWithProblem } from './http/errors';
import { healthRoutes } from './http/health';
import { describeApi } from './http/openapi';
import { checkReplies } from './http/replies';
import { logRequests, type RequestSummary } from './http/request-log';
import type { Api } from './http/routes';
import { addCommonHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { insurerAuthenticator } from './insurer/keys';
import { insurerRoutes } from './insurer/routes';
import { photoRoutes } from './photos/routes';
import { acceptUploads } from './photos/upload';
import { policyRoutes } from './policy/routes';
import { privacyRoutes } from './privacy/routes';
import { profileRoutes } from './profile/routes';
import { vehicleRoutes } from './vehicles/routes';

const JSON_LIMIT_BYTES = 64 * 1024;
/** A smaller reply fits the first flight of packets, so compressing it would save no round trip. */
const COMPRESS_FROM_BYTES = 8 * 1024;

const CAPABILITIES: ((api: Api, ctx: Context) => void)[] = [
  authRoutes,
  policyRoutes,
  homeRoutes,
  profileRoutes,
  vehicleRoutes,
  photoRoutes,
  (api: Api, ctx: Context) => cardRoutes(api, ctx, hasOpenCover),
  coverRoutes,
  historyRoutes,
  documentRoutes,
  privacyRoutes,
  insurerRoutes,
];

async function serveApi(api: Api, ctx: Context): Promise<void> {
  await api.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    // A compressed request could unpack to far more than its limit.
    globalDecompression: false,
  });
  await acceptUploads(api);
  ignoreBlanks(api);
  guardAccess(api, {
    ...riderAuthenticators(ctx),
    insurer: insurerAuthenticator(ctx),
    'end-token': endTokenAuthenticator(ctx),
  });
  api.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, new Date(ctx.clock.now()).toISOString());
    reply.header('cache-control', 'no-store');
    done();
  });
  await describeApi(api, ctx.config.publicUrl);
  for (const addRoutes of CAPABILITIES) addRoutes(api, ctx);
}

/** The whole HTTP server, not yet listening. Once `draining` fires, it reports itself not ready. */
export async function buildApp(
  ctx: Context,
  observeRequest: (summary: RequestSummary) => void,
  draining: AbortSignal,
): Promise<FastifyInstance> {
  const { mode, tls, trustedProxies } = ctx.config;
  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app: FastifyInstance = Fastify({
    loggerInstance,
    // Fastify's own lines hold the query string and the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    ...protocolOptions(tls),
    trustProxy: trustedProxies ? isAmong(trustedProxies) : false,
    bodyLimit: JSON_LIMIT_BYTES,
    // A request that arrives during shutdown is still answered: it may be a rider's off.
    return503OnClosing: false,
    frameworkErrors: replyWithProblem,
  });
  manageConnections(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(checkReplies);
  app.setErrorHandler(replyWithProblem);
  logRequests(app, observeRequest);
  addCommonHeaders(app, mode);
  await allowAppOrigins(app);

  healthRoutes(app, ctx.db, draining);
  await app.register((api: Api) => serveApi(api, ctx), { prefix: API_PREFIX });
  await app.register((pages, _options, done) => {
    documentPages(pages, ctx);
    done();
  });
  await app.register((pages) => serveWebApp(pages, mode));
  return app;
}
