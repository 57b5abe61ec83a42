import type * as z from 'zod/mini';
import { API_PREFIX } from '../contract/common';
import { problem } from '../contract/problems';
import { ApiError, hasCode } from './api-error';
import type { ClockSampler, HttpReply, HttpRequest, Method, Tokens, Transport } from './ports';
import { parseReply } from './unknown-values';

/** One bar of signal answers within this. Past it, a rider is better served by a retry. */
const TIMEOUT_MS = 10_000;
const NOT_MODIFIED = 304;

export interface ClientOptions {
  serverUrl: string;
  transport: Transport;
  tokens: Tokens;
  clock: ClockSampler;
  /** The server refused even a fresh token, so the rider must be signed out. */
  onUnauthorized(): void;
}

export interface CallOptions extends Partial<Pick<HttpRequest, 'timeoutMs' | 'onProgress'>> {
  body?: object | FormData;
  /** A token to use instead of the rider's, or null for none. Its refusal signs nobody out. */
  bearer?: string | null;
  ifNoneMatch?: string | null;
}

/** A reply, with what lets the server say next time that nothing has changed. */
export interface Tagged<Value> {
  value: Value;
  etag: string | null;
}

export interface Client {
  /** `path` is under the API's prefix. Rejects with an ApiError. */
  call: <Reply>(
    method: Method,
    path: string,
    reply: z.ZodMiniType<Reply>,
    options?: CallOptions,
  ) => Promise<Reply>;
  /** A GET that costs no body while `known` still holds. Then only its `asOf` moves on. */
  poll: <Reply extends { asOf: string }>(
    path: string,
    reply: z.ZodMiniType<Reply>,
    known?: Tagged<Reply>,
  ) => Promise<Tagged<Reply>>;
  /** `url` is a path on the server, as the API gave it. */
  download: (url: string, timeoutMs?: number) => Promise<Blob>;
}

async function read<Value>(reply: HttpReply, schema: z.ZodMiniType<Value>): Promise<Value | null> {
  try {
    return parseReply(schema, JSON.parse(await reply.body.text()));
  } catch {
    return null;
  }
}

async function valueOf<Value>(reply: HttpReply, schema: z.ZodMiniType<Value>): Promise<Value> {
  const value = await read(reply, schema);
  if (value === null) throw new ApiError('bad_reply');
  return value;
}

export function createClient(options: ClientOptions): Client {
  const { serverUrl, transport, tokens, clock } = options;

  async function send(method: Method, url: string, call: CallOptions): Promise<HttpReply> {
    const { body, bearer, ifNoneMatch, timeoutMs = TIMEOUT_MS, onProgress } = call;
    const headers: Record<string, string> = {};
    if (bearer) headers.authorization = `Bearer ${bearer}`;
    if (ifNoneMatch) headers['if-none-match'] = ifNoneMatch;
    if (body && !(body instanceof FormData)) headers['content-type'] = 'application/json';
    const finishSample = clock.startSample();
    const reply = await transport({
      method,
      url: serverUrl + url,
      headers,
      body: body instanceof FormData ? body : body && JSON.stringify(body),
      timeoutMs,
      onProgress,
    }).catch(() => {
      throw new ApiError('offline');
    });
    const serverTimeMs = Date.parse(reply.serverTime ?? '');
    if (!Number.isNaN(serverTimeMs)) finishSample(serverTimeMs);
    if (reply.status >= 200 && reply.status < 300) return reply;
    if (reply.status === NOT_MODIFIED && ifNoneMatch && reply.serverTime) return reply;
    // Anything but our own problem document is a proxy or a captive portal speaking, even a 401.
    throw new ApiError((await read(reply, problem)) ?? 'unavailable');
  }

  async function authorised(method: Method, url: string, call: CallOptions): Promise<HttpReply> {
    if (call.bearer !== undefined) return send(method, url, call);
    for (const forceRefresh of [false, true]) {
      const bearer = await tokens.idToken(forceRefresh);
      if (bearer === null) break;
      try {
        return await send(method, url, { ...call, bearer });
      } catch (error) {
        if (!hasCode(error, 'unauthorized')) throw error;
      }
    }
    options.onUnauthorized();
    throw new ApiError('unauthorized');
  }

  return {
    async call(method, path, schema, call = {}) {
      return valueOf(await authorised(method, API_PREFIX + path, call), schema);
    },
    async poll(path, schema, known) {
      const reply = await authorised('GET', API_PREFIX + path, { ifNoneMatch: known?.etag });
      return known && reply.status === NOT_MODIFIED
        ? { ...known, value: { ...known.value, asOf: reply.serverTime } }
        : { value: await valueOf(reply, schema), etag: reply.etag ?? null };
    },
    download: async (url, timeoutMs) => (await authorised('GET', url, { timeoutMs })).body,
  };
}
