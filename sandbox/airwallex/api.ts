import { createHmac } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Gateway } from './gateway';
import { ApiError, timestamp, type Answer } from './objects';
import { OPERATIONS, parse, requestFields, type OperationName } from './operations';
import { saveCard } from './save-card';

const TOKEN_LIFETIME_MS = 30 * MINUTE_MS;

export interface Call {
  name: OperationName | 'login' | 'saveCard';
  /** The id in the path, if there is one. */
  id: string;
  /** The body or the query. */
  input: Record<string, unknown>;
}

/** Stands between a call and its effect. It may wait, skip `perform`, or drop the connection. */
export type Interceptor = (call: Call, perform: () => Promise<Answer>) => Promise<Answer | 'drop'>;

export interface ApiOptions {
  clientId: string;
  apiKey: string;
  intercept: Interceptor;
  /** Whether a repeated request id gets its first answer again, rather than `duplicate_request`. */
  replays(): boolean;
  /** Whether the id of a request that was refused can be used again. */
  freesRefusedIds(): boolean;
  mayCall(name: OperationName): boolean;
}

function answerOf(status: number, run: () => object): Answer {
  try {
    return { status, body: run() };
  } catch (error) {
    if (error instanceof ApiError) return { status: error.status, body: error.body };
    throw error;
  }
}

export function apiRoutes(app: FastifyInstance, gateway: Gateway, options: ApiOptions): void {
  const { account } = gateway;
  // A token carries its own expiry, so that it outlives a restart as Airwallex's would.
  const tokenUntil = (expiresAtMs: number): string =>
    `${expiresAtMs}.${createHmac('sha256', options.apiKey).update(String(expiresAtMs)).digest('hex')}`;

  function isSignedIn({ headers }: FastifyRequest): boolean {
    const token = headers.authorization?.replace(/^Bearer /, '') ?? '';
    const expiresAtMs = parseInt(token, 10);
    return expiresAtMs > Date.now() && token === tokenUntil(expiresAtMs);
  }

  function handler(name: Call['name'], act: (call: Call, request: FastifyRequest) => Answer) {
    return async (request: FastifyRequest, reply: FastifyReply) => {
      const { id = '' } = request.params as { id?: string };
      const input = (
        request.method === 'GET' ? request.query : (request.body ?? {})
      ) as Call['input'];
      const call = { name, id, input };
      const answer = await options.intercept(call, async () => {
        const performed = act(call, request);
        await account.commit();
        return performed;
      });
      if (answer !== 'drop') return reply.code(answer.status).send(answer.body);
      reply.hijack();
      request.raw.socket.destroy();
    };
  }

  function once(input: unknown, act: () => Answer): Answer {
    const checked = answerOf(200, () => parse(z.object(requestFields), input));
    if (checked.status !== 200) return checked;
    const { request_id: id } = checked.body as { request_id: string };
    const first = account.find('request', id);
    if (first) return options.replays() ? first : new ApiError(400, 'duplicate_request');
    const answer = act();
    if (answer.status >= 400 && options.freesRefusedIds()) return answer;
    return account.put('request', { ...answer, id });
  }

  app.post(
    '/api/v1/authentication/login',
    handler('login', (_call, { headers }) => {
      if (headers['x-client-id'] !== options.clientId || headers['x-api-key'] !== options.apiKey) {
        return new ApiError(401, 'credentials_invalid');
      }
      const expiresAtMs = Date.now() + TOKEN_LIFETIME_MS;
      const body = { token: tokenUntil(expiresAtMs), expires_at: timestamp(expiresAtMs) };
      return { status: 201, body };
    }),
  );

  for (const name of Object.keys(OPERATIONS) as OperationName[]) {
    const operation = OPERATIONS[name];
    const [method, path] = operation.route.split(' ') as ['GET' | 'POST', string];
    const status = path.endsWith('/create') ? 201 : 200;
    app.route({
      method,
      url: `/api/v1/pa${path}`,
      handler: handler(name, ({ input, id }, request) => {
        if (!isSignedIn(request) || !options.mayCall(name))
          return new ApiError(401, 'unauthorized');
        const act = (): Answer => answerOf(status, () => operation.run(gateway, input, id));
        return method === 'POST' ? once(input, act) : act();
      }),
    });
  }

  app.post(
    '/frame/confirm',
    handler('saveCard', ({ input }) => answerOf(200, () => saveCard(gateway, input))),
  );
}
