import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import { id } from '../../src/lib/contract/common';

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
