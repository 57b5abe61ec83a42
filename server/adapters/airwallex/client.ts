import * as z from 'zod/mini';
import { MINUTE_MS, SECOND_MS } from '../../../src/lib/domain/time';
import { ProcessorError } from '../../settlement/processor';
import type { Config } from '../../config';
import { errorFor } from './errors';
import { createThrottle } from './throttle';

/** The webhook subscription must be given the same version. */
const API_VERSION = '2026-08-21';
/** Card networks answer well within this. Past it the outcome is unknown, and is looked up. */
const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
/** A token lasts 30 minutes. Counting from our own clock avoids comparing it with Airwallex's. */
const TOKEN_REUSE_MS = 25 * MINUTE_MS;
/** Keeps wrong keys from spending the 100 logins a minute that the account has. */
const FAILED_LOGIN_PAUSE_MS = 5 * SECOND_MS;

export interface Call<Reply> {
  /** Under `/api/v1/pa`, with `:id` standing for `id`. Rate limits are counted by it. */
  path: string;
  id?: string;
  query?: Record<string, string>;
  /** Makes the call a POST. */
  body?: object;
  reply: z.ZodMiniType<Reply>;
  urgent: boolean;
}

export type Client = <Reply>(call: Call<Reply>) => Promise<Reply>;

interface Answer {
  status: number;
  text: string;
}

export function parseJson<Value>(schema: z.ZodMiniType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function read<Reply>(schema: z.ZodMiniType<Reply>, { status, text }: Answer): Reply {
  if (status >= 300) throw errorFor(status, parseJson(z.object({ code: z.string() }), text)?.code);
  const reply = parseJson(schema, text);
  if (reply === undefined) throw new ProcessorError('unknown', 'unreadable_reply');
  return reply;
}

export function createClient(config: Config['airwallex']): Client {
  const throttle = createThrottle(config.requestsPerSecond);
  let login: { token: Promise<string>; untilMs: number } | undefined;

  async function send(path: string, headers: object, init: RequestInit): Promise<Answer> {
    try {
      const response = await fetch(`${config.url}/api/v1${path}`, {
        ...init,
        headers: { ...headers, 'x-api-version': API_VERSION },
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new ProcessorError('unknown', 'no_reply', { cause });
    }
  }

  function currentLogin(): NonNullable<typeof login> {
    if (login && performance.now() < login.untilMs) return login;
    const keys = { 'x-client-id': config.clientId, 'x-api-key': config.apiKey };
    const token = throttle
      .send('login', true, () => send('/authentication/login', keys, { method: 'POST' }))
      .then((answer) => read(z.object({ token: z.string() }), answer).token);
    const attempt = { token, untilMs: performance.now() + TOKEN_REUSE_MS };
    token.catch((error: unknown) => {
      const refused = error instanceof ProcessorError && error.kind === 'rejected';
      attempt.untilMs = refused ? performance.now() + FAILED_LOGIN_PAUSE_MS : 0;
    });
    return (login = attempt);
  }

  async function sendSignedIn(call: Call<unknown>): Promise<Answer> {
    const { path, id = '', query, body, urgent } = call;
    const used = currentLogin();
    const authorization = `Bearer ${await used.token}`;
    const search = query ? `?${new URLSearchParams(query)}` : '';
    const target = `/pa${path.replace(':id', encodeURIComponent(id))}${search}`;
    const headers = { authorization, ...(body && { 'content-type': 'application/json' }) };
    const init = body ? { method: 'POST', body: JSON.stringify(body) } : {};
    const answer = await throttle.send(path, urgent, () => send(target, headers, init));
    if (answer.status === 401) used.untilMs = 0;
    return answer;
  }

  return async (call) => {
    const answer = await sendSignedIn(call);
    // A request with a dead token did nothing, so it can be sent again after a new login.
    return read(call.reply, answer.status === 401 ? await sendSignedIn(call) : answer);
  };
}
