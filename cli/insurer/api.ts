import { isSafeInTransit } from '../../server/loopback';
import { API_PREFIX } from '../../src/lib/contract/common';
import type { Problem } from '../../src/lib/contract/problems';

/** Most calls do a few indexed queries, so a longer wait means that the server is away. */
const TIMEOUT_MS = 30_000;

export const EXIT = { refused: 1, usage: 2, unreachable: 3 } as const;

export class InsurerCommandError extends Error {
  constructor(
    message: string,
    readonly exitCode: number,
    readonly problem?: Problem,
  ) {
    super(message);
  }
}

export const usageError = (message: string): Error => new InsurerCommandError(message, EXIT.usage);
export const refusal = (message: string): Error => new InsurerCommandError(message, EXIT.refused);

function readTarget(): { origin: string; key: string } {
  const { SERVER_URL, INSURER_KEY, PORT } = process.env;
  const key = INSURER_KEY?.trim() ?? '';
  if (!/^[\x21-\x7e]+$/.test(key))
    throw usageError('Set INSURER_KEY to one of the insurer’s keys.');
  const address = SERVER_URL || `http://127.0.0.1:${PORT || 8100}`;
  const url = URL.canParse(address) ? new URL(address) : null;
  if (url && isSafeInTransit(url)) return { origin: url.origin, key };
  throw usageError('Set SERVER_URL to an https address. Plain http is for this computer only.');
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface CallOptions {
  body?: object;
  accept?: string;
  timeoutMs?: number;
}

function strangeReply({ url, status }: Response): Error {
  const message = `${new URL(url).origin} answered ${status}, but not as this API does.`;
  return new InsurerCommandError(message, EXIT.unreachable);
}

/** Resolves to a reply that succeeded. Its body is not timed, since a download can be long. */
export async function requestApi(
  method: Method,
  path: string,
  { body, accept = '*/*', timeoutMs = TIMEOUT_MS }: CallOptions = {},
): Promise<Response> {
  const { origin, key } = readTarget();
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), timeoutMs);
  const response = await fetch(origin + path, {
    method,
    headers: {
      accept,
      authorization: `Bearer ${key}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    redirect: 'manual',
    signal: waiting.signal,
  })
    .catch(() => {
      const doubt = method === 'GET' ? '' : ' The change may or may not have been made.';
      throw new InsurerCommandError(`No reply from ${origin}.${doubt}`, EXIT.unreachable);
    })
    .finally(() => clearTimeout(timer));
  if (response.ok) return response;

  const problem = (await response.json().catch(() => null)) as Problem | null;
  if (typeof problem?.detail !== 'string') throw strangeReply(response);
  const message = response.status === 401 ? 'INSURER_KEY is wrong or was revoked.' : problem.detail;
  const exitCode = response.status >= 500 ? EXIT.unreachable : EXIT.refused;
  throw new InsurerCommandError(message, exitCode, problem);
}

export async function callApi<Reply>(
  method: Method,
  path: string,
  options?: CallOptions,
): Promise<Reply> {
  const response = await requestApi(method, path, options);
  const reply: unknown = await response.json().catch(() => null);
  if (!reply) throw strangeReply(response);
  return reply as Reply;
}

export const INSURER_API = `${API_PREFIX}/insurer`;

/** Calls `path` under `INSURER_API`. */
export function callInsurerApi<Reply>(
  method: Method,
  path: string,
  body?: object,
  timeoutMs?: number,
): Promise<Reply> {
  return callApi(method, INSURER_API + path, { body, timeoutMs });
}
