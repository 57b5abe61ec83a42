import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

/** Several times as long as an off takes, yet short enough that a stream of offs stops no download. */
const LONGEST_WAIT_MS = 50;
const LOOK_EVERY_MS = 2;
/** While downloads are queueing, they would otherwise leave no processor free for anything else. */
const REST_MS = 10;

const twoAtOnce = pLimit(2);
let urgentCalls = 0;

/**
 * Reads one batch of a statement, an export or a CSV. However many downloads there are, they hold
 * two database connections between them.
 */
export function bulkRead<Batch>(read: () => Promise<Batch>): Promise<Batch> {
  return twoAtOnce(async () => {
    if (twoAtOnce.pendingCount > 0) await sleep(REST_MS);
    const untilMs = performance.now() + LONGEST_WAIT_MS;
    while (urgentCalls > 0 && performance.now() < untilMs) await sleep(LOOK_EVERY_MS);
    return read();
  });
}

/** Downloads pause meanwhile. Otherwise each of the work's many queries would wait behind a batch. */
export async function aheadOfBulkReads<Result>(work: () => Promise<Result>): Promise<Result> {
  urgentCalls += 1;
  try {
    return await work();
  } finally {
    urgentCalls -= 1;
  }
}
