import PQueue from 'p-queue';
import { SECOND_MS } from '../../../src/lib/domain/time';

/** Airwallex gives no Retry-After, and asks for a wait that doubles between these. */
const FIRST_PAUSE_MS = SECOND_MS;
const LONGEST_PAUSE_MS = 16 * SECOND_MS;

export interface Throttle {
  /** Sends when the allowance permits. A 429 holds back every later request for a while. */
  send<Reply extends { status: number }>(
    endpoint: string,
    urgent: boolean,
    request: () => Promise<Reply>,
  ): Promise<Reply>;
}

const perSecond = (allowance: number): { intervalCap: number; interval: number; strict: true } => ({
  intervalCap: Math.max(1, Math.floor(allowance)),
  interval: SECOND_MS,
  strict: true,
});

/** Airwallex allows one endpoint a fifth of the overall rate, and half that rate to be in flight. */
export function createThrottle(requestsPerSecond: number): Throttle {
  const concurrency = Math.ceil(requestsPerSecond / 2);
  const overall = new PQueue({ ...perSecond(requestsPerSecond), concurrency });
  const endpoints = new Map<string, PQueue>();
  let pauseMs = FIRST_PAUSE_MS;

  function heed(status: number): void {
    if (overall.isPaused) return;
    if (status !== 429) {
      pauseMs = FIRST_PAUSE_MS;
      return;
    }
    overall.pause();
    setTimeout(() => overall.start(), pauseMs * (1 + Math.random() / 4));
    pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
  }

  return {
    send(endpoint, urgent, request) {
      const queue = endpoints.get(endpoint) ?? new PQueue(perSecond(requestsPerSecond / 5));
      endpoints.set(endpoint, queue);
      const options = { priority: urgent ? 1 : 0 };
      const run = async (): ReturnType<typeof request> => {
        const reply = await request();
        heed(reply.status);
        return reply;
      };
      return queue.add(() => overall.add(run, options), options);
    },
  };
}
