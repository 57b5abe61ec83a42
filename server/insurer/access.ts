import type { FastifyContextConfig, FastifyRequest } from 'fastify';

export const insurerOnly: FastifyContextConfig = { access: ['insurer'] };

/** The key that the request was made with, for the audit log. */
export function keyIdOf({ principal }: FastifyRequest): string {
  if (principal?.kind !== 'insurer') throw new Error('This route is not the insurer’s');
  return principal.keyId;
}
