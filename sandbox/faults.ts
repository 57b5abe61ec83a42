import { ServerResponse, type IncomingMessage, type RequestListener } from 'node:http';
import type { Socket } from 'node:net';
import { Writable } from 'node:stream';
import * as z from 'zod/mini';
import { API_PREFIX } from '../src/lib/contract/common';
import { problemFor } from '../src/lib/contract/problems';
import { SKIP_FAULTS_HEADER } from './paths';
import { refuse } from './refuse';

/** Ten minutes: longer than any client waits. */
const MAX_DELAY_MS = 600_000;

export const faults = z.strictObject({
  delayMs: z.optional(z.int().check(z.gte(0), z.lte(MAX_DELAY_MS))),
  unavailable: z.optional(z.boolean()),
  vehicleSuspended: z.optional(z.boolean()),
  loseReplies: z.optional(z.boolean()),
  mailDown: z.optional(z.boolean()),
  payments: z.optional(z.enum(['succeed', 'decline', 'unreachable', 'lose_reply'])),
});
export type Faults = z.infer<typeof faults>;

/** A response that goes nowhere, and cuts the request's connection once it has been written. */
function lostResponse(request: IncomingMessage): ServerResponse {
  const { socket } = request;
  const response = new ServerResponse(request);
  response.assignSocket(new Writable({ write: (_chunk, _encoding, done) => done() }) as Socket);
  return response.once('finish', () => socket.destroy());
}

/** Puts the faults between clients and the API. The server behind knows nothing of them. */
export function withFaults(current: () => Faults, server: RequestListener): RequestListener {
  return (request, response) => {
    const [path = ''] = (request.url ?? '').split('?');
    const spared =
      !path.startsWith(`${API_PREFIX}/`) ||
      request.method === 'OPTIONS' ||
      SKIP_FAULTS_HEADER in request.headers;
    if (spared) return server(request, response);

    const { delayMs, unavailable, vehicleSuspended, loseReplies } = current();
    const activates = request.method === 'POST' && path === `${API_PREFIX}/sessions`;
    const fromProcessor = path.startsWith(`${API_PREFIX}/webhooks/`);

    function proceed(): void {
      if (request.destroyed) return;
      if (unavailable) refuse(request, response, problemFor('unavailable'));
      else if (vehicleSuspended && activates)
        refuse(request, response, problemFor('vehicle_suspended'));
      else server(request, loseReplies && !fromProcessor ? lostResponse(request) : response);
    }
    if (delayMs) setTimeout(proceed, delayMs).unref();
    else proceed();
  };
}
