import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Scope } from '../../src/lib/contract/back-office';
import { Refusal } from '../refusal';

export type Principal =
  | { kind: 'rider'; userId: string; signedInAtMs?: number }
  /** A genuine token that may have been revoked. The route's own query must apply `signedInBy`. */
  | { kind: 'rider-claim'; authId: string; tokenGeneration: number }
  | { kind: 'insurer'; keyId: string; scopes: Scope[] }
  /** The holder of the end token of the session in the route's `id`. */
  | { kind: 'end-token'; userId: string };

/** Resolves to null for a token that is not valid. It throws when it cannot tell. */
export type Authenticator = (token: string, request: FastifyRequest) => Promise<Principal | null>;

export const DEFAULT_ACCESS: Principal['kind'][] = ['rider'];

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Riders alone, unless it says otherwise. */
    access?: 'public' | Principal['kind'][];
    /** What an insurer's key must have. Given to `route`, it also makes the call the insurer's. */
    scope?: Scope;
  }
  interface FastifyRequest {
    principal: Principal | null;
  }
}

/** Runs before the body is read, so a stranger cannot make the server take an upload. */
export function guardAccess(
  app: FastifyInstance,
  authenticators: Record<Principal['kind'], Authenticator>,
): void {
  app.decorateRequest('principal', null);
  app.addHook('onRequest', async (request) => {
    const { access = DEFAULT_ACCESS, scope = 'read' } = request.routeOptions.config;
    if (access === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) {
      for (const kind of access) request.principal ??= await authenticators[kind](token, request);
    }
    if (!request.principal) throw new Refusal('unauthorized');
    if (request.principal.kind === 'insurer' && !request.principal.scopes.includes(scope)) {
      const message = `This call needs a key with the scope “${scope}”.`;
      throw new Refusal('scope_missing', [{ field: 'authorization', message }]);
    }
  });
}

/** The rider whom the request acts for. */
export function riderId({ principal }: FastifyRequest): string {
  if (!principal || !('userId' in principal)) throw new Error('This route has no rider');
  return principal.userId;
}
