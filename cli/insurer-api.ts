import { isLoopback } from '../server/loopback';
import type { Problem } from '../src/lib/contract/problems';

/** No call here does more than a few indexed queries, so a longer wait means the server is away. */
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

function readTarget(): { origin: string; key: string } {
  const { SERVER_URL, INSURER_KEY, PORT } = process.env;
  const key = INSURER_KEY?.trim() ?? '';
  if (!/^[\x21-\x7e]+$/.test(key))
    throw usageError('Set INSURER_KEY to one of the insurer’s keys.');
  const address = SERVER_URL || `http://127.0.0.1:${PORT || 8100}`;
  const url = URL.canParse(address) ? new URL(address) : null;
  if (url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url))) {
    return { origin: url.origin, key };
  }
  throw usageError('Set SERVER_URL to an https address. Plain http is for this computer only.');
}

/** Calls `path` under `/api/v1/insurer`. */
export async function callInsurerApi<Reply>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: object,
): Promise<Reply> {
  const { origin, key } = readTarget();
  const response = await fetch(`${origin}/api/v1/insurer${path}`, {
    method,
    headers: {
      authorization: `Bearer ${key}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    const doubt = method === 'GET' ? '' : ' The change may or may not have been made.';
    throw new InsurerCommandError(`No reply from ${origin}.${doubt}`, EXIT.unreachable);
  });

  const reply: unknown = await response.json().catch(() => null);
  if (response.ok && reply) return reply as Reply;
  const problem = reply as Problem | null;
  if (typeof problem?.detail !== 'string') {
    const message = `${origin} answered ${response.status}, but not as this API does.`;
    throw new InsurerCommandError(message, EXIT.unreachable);
  }
  const message = response.status === 401 ? 'INSURER_KEY is wrong or was revoked.' : problem.detail;
  const exitCode = response.status >= 500 ? EXIT.unreachable : EXIT.refused;
  throw new InsurerCommandError(message, exitCode, problem);
}
