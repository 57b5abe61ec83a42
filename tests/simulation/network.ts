import { setImmediate } from 'node:timers/promises';
import { ApiError } from '../../src/lib/api/api-error';
import type { HttpReply, HttpRequest } from '../../src/lib/api/ports';
import { SERVER_TIME_HEADER } from '../../src/lib/contract/common';
import { DAY_MS } from '../../src/lib/domain/time';
import { sendOverHttp } from './wire';

export const CALLS = ['start', 'renew', 'end', 'abandon', 'seen', 'home'] as const;
export type Call = (typeof CALLS)[number];

export const FATES = [
  'lose_request',
  'lose_reply',
  /** It arrives now, and a copy arrives at the next release. */
  'duplicate',
  /** The phone times out, and the request arrives at the next release. */
  'late_request',
  /** The server acts now, and the phone hears at the next release. */
  'late_reply',
  /** A proxy answers 502, without or after passing it on. */
  'error_before',
  'error_after',
] as const;
export type Fate = (typeof FATES)[number] | 'ok';

/** What becomes of each kind of call. It does not depend on timing, so a seed replays. */
export type Weather = Partial<Record<Call, Fate>> & {
  /** Each call that needs the rider's token waits for the next release, or fails. An off needs none. */
  token?: 'ok' | 'delayed' | 'fails';
};

export interface Exchange {
  call: Call;
  sessionId: string | undefined;
  deviceEndedAt?: string | null;
  status: number;
  text: string;
}

export interface Network {
  carry(
    request: HttpRequest,
    weather: Weather,
    heard: (reply: Exchange) => void,
  ): Promise<HttpReply>;
  refreshToken(weather: Weather): Promise<void>;
  /** Lets everything that was held back arrive, in the order sent or the reverse. */
  release(reversed: boolean): Promise<void>;
  /** Whether any request or reply is being held back. */
  isHolding(): boolean;
  /** Resolves once no request is with the server and the phones have acted on every reply. */
  quiet(): Promise<void>;
}

function identify({ url, body }: HttpRequest): Omit<Exchange, 'status' | 'text'> {
  if (body instanceof FormData) {
    const call = url.endsWith('/renewal') ? 'renew' : 'start';
    return { call, sessionId: body.get('id') as string };
  }
  const [, sessionId, verb] = /sessions\/([^/]+)\/(end|abandon|seen)$/.exec(url) ?? [];
  const { deviceEndedAt } = JSON.parse(body ?? '{}');
  return { call: (verb ?? 'home') as Call, sessionId, deviceEndedAt };
}

/** Unlike a real Blob, this reads without leaving the current turn, which `quiet` relies on. */
const bodyOf = (text: string): Blob => ({ text: async () => text }) as Blob;

/** Far longer than any proxy keeps a request. The server remembers an abandon for longer still. */
const LONGEST_DELAY_MS = 20 * DAY_MS;

export function createNetwork(
  served: (exchange: Exchange) => void,
  trueNow: () => number,
): Network {
  let busy = 0;
  const onIdle: (() => void)[] = [];
  let held: (() => unknown)[] = [];

  async function serve(request: HttpRequest): Promise<Exchange & HttpReply> {
    busy += 1;
    try {
      const { status, headers, text } = await sendOverHttp(request);
      const exchange = { ...identify(request), status, text };
      served(exchange);
      return {
        ...exchange,
        serverTime: (headers[SERVER_TIME_HEADER] as string) ?? null,
        etag: headers.etag,
        body: bodyOf(text),
      };
    } finally {
      busy -= 1;
      if (busy === 0) for (const wake of onIdle.splice(0)) wake();
    }
  }

  async function quiet(): Promise<void> {
    for (let idleTurns = 0; idleTurns < 2; idleTurns = busy > 0 ? 0 : idleTurns + 1) {
      await (busy > 0 ? new Promise<void>((wake) => onIdle.push(wake)) : setImmediate());
    }
  }

  return {
    quiet,
    isHolding: () => held.length > 0,
    async refreshToken({ token }) {
      if (token === 'fails') throw new ApiError('offline');
      if (token === 'delayed') await new Promise((resolve) => held.push(() => resolve(null)));
    },
    async carry(request, weather, heard) {
      const fate = weather[identify(request).call] ?? 'ok';
      const badGateway = { status: 502, serverTime: null, body: bodyOf('<h1>Bad Gateway</h1>') };
      if (fate === 'late_request' || fate === 'duplicate') {
        const diesAtMs = trueNow() + LONGEST_DELAY_MS;
        held.push(() => trueNow() < diesAtMs && serve(request));
      }
      if (fate === 'late_request' || fate === 'lose_request') throw new Error('Timed out');
      if (fate === 'error_before') return badGateway;
      const reply = await serve(request);
      if (fate === 'lose_reply') throw new Error('Timed out');
      if (fate === 'error_after') return badGateway;
      if (fate === 'late_reply') await new Promise((resolve) => held.push(() => resolve(null)));
      heard(reply);
      return reply;
    },
    async release(reversed) {
      const arrivals = reversed ? held.reverse() : held;
      held = [];
      for (const arrive of arrivals) {
        await arrive();
        await quiet();
      }
    },
  };
}
