import type { FastifySerializerCompiler } from 'fastify';
import * as z from 'zod/mini';

/**
 * Checks each reply against its schema and drops whatever that does not name. The type provider's
 * own serialiser encodes, which Zod cannot compile, and takes several times as long.
 */
export const checkReplies: FastifySerializerCompiler<z.ZodMiniType> = ({ schema }) => {
  let compiled: z.ZodMiniType | undefined;
  // On first use, to keep start-up short.
  return (reply) => JSON.stringify(z.parse((compiled ??= z.compile(schema)), reply));
};
