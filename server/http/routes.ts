import type {
  FastifyBaseLogger,
  FastifyContextConfig,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
  RouteShorthandOptions,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import { empty, id } from '../../src/lib/contract/common';

/** The scope under `/api/v1` that each capability adds its routes to. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Lower-cased, as PostgreSQL returns them, so that an id equals itself however it was sent. */
export const idParams = z.object({ id: id.check(z.toLowerCase()) });

interface Route<Params, Query, Body, Result>
  extends
    Pick<FastifyContextConfig, 'access' | 'scope'>,
    Pick<RouteShorthandOptions, 'onRequest' | 'preHandler' | 'compress'> {
  summary: string;
  description?: string;
  params?: z.ZodMiniType<Params>;
  query?: z.ZodMiniType<Query>;
  body?: z.ZodMiniType<Body>;
  /** The body's media types, if it is not only JSON. */
  consumes?: string[];
  /** What the handler resolves to. Without this or `responses`, the reply is `{}`. */
  returns?: z.ZodMiniType<Result>;
  /** Those that `returns` may come with. The first is sent, unless the handler sets another. */
  statuses?: [number, ...number[]];
  /** For a handler that sends its own reply, such as a file: Fastify's `schema.response`. */
  responses?: object;
  handle: (
    request: FastifyRequest<{ Params: Params; Querystring: Query; Body: Body }>,
    reply: FastifyReply,
  ) => NoInfer<Result> | Promise<NoInfer<Result>>;
}

/** Adds a call such as `GET /vehicles/:id`, checked and described by its schemas. */
export function route<Params, Query, Body, Result>(
  api: FastifyInstance,
  call: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  definition: Route<Params, Query, Body, Result>,
): void {
  const [method = '', url = ''] = call.split(' ');
  const { access, scope, onRequest, preHandler, compress, handle, ...described } = definition;
  const { query, returns, statuses = [200], responses, ...schema } = described;
  const response = responses ?? Object.fromEntries(statuses.map((at) => [at, returns ?? empty]));
  api.route<{ Params: Params; Querystring: Query; Body: Body }>({
    method,
    url,
    config: { access: access ?? (scope && ['insurer']), scope },
    onRequest,
    preHandler,
    compress,
    schema: { ...schema, ...(query && { querystring: query }), response },
    async handler(request, reply) {
      const result = await handle(request, reply.code(statuses[0]));
      return returns || responses ? result : {};
    },
  });
}
