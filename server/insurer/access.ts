import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import type { Scope } from '../../src/lib/contract/back-office';

/** The config of a route that only a key with this scope may call. */
export const needs = (scope: Scope): FastifyContextConfig => ({ access: ['insurer'], scope });

/** For routes that change nothing. Every key may call them, unless it is for finance alone. */
export const insurerOnly = needs('read');

/** For routes that only read money. Every key may call them. */
export const readsMoney = needs('finance');

/** The key that the request was made with, for the audit log. */
export function keyIdOf({ principal }: FastifyRequest): string {
  if (principal?.kind !== 'insurer') throw new Error('This route is not the insurer’s');
  return principal.keyId;
}
