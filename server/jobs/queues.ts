import type { JobWithMetadata, PgBoss, Queue } from 'pg-boss';
import { KEPT, QUEUES, retriesOf, type JobName } from './catalogue';

/** Where a job waits once it has used up its retries. Nothing works this queue. */
export const GIVEN_UP = 'given-up';
export const JOB_NAMES = Object.keys(QUEUES) as JobName[];

const PAGE_SIZE = 500;

async function* waitingIn(boss: PgBoss, name: string): AsyncGenerator<JobWithMetadata<unknown>> {
  let page: JobWithMetadata<unknown>[] = [];
  do {
    page = await boss.findJobs(name, { queued: true, limit: PAGE_SIZE, after: page.at(-1)?.id });
    yield* page;
  } while (page.length === PAGE_SIZE);
}

async function declareQueue(
  boss: PgBoss,
  name: string,
  { policy = 'standard', ...options }: Omit<Queue, 'name'>,
): Promise<void> {
  const stored = await boss.getQueue(name);
  if (!stored) return boss.createQueue(name, { ...options, policy });
  if (stored.policy !== policy) throw new Error(`To change its turns, rename the queue ${name}`);
  if (Object.entries(options).every(([key, value]) => stored[key as keyof Queue] === value)) return;
  // Each job has its own copy of the options. The queue goes last, so that a kill loses nothing.
  for await (const { id } of waitingIn(boss, name)) {
    await boss.update(name, undefined, { ...options, id });
  }
  await boss.updateQueue(name, options);
}

/** Makes the database's queues, and the jobs waiting in them, agree with the catalogue. */
export async function declareQueues(boss: PgBoss): Promise<void> {
  await declareQueue(boss, GIVEN_UP, KEPT);
  for (const name of JOB_NAMES) {
    // A unique index holds this policy. Two workers that fetch at once can both get past a group's limit.
    const policy = QUEUES[name].turnOf ? 'singleton' : 'standard';
    await declareQueue(boss, name, { ...retriesOf(name), policy, deadLetter: GIVEN_UP });
    // Fills pg-boss's queue cache, which it would otherwise do from inside our first transaction.
    await boss.findJobs(name, { limit: 1 });
  }
}

/** Makes a queue's failed jobs due at once, those that gave up included. Resolves to how many. */
export async function retryNow(boss: PgBoss, name: JobName): Promise<number> {
  let count = 0;
  for await (const { id, state } of waitingIn(boss, name)) {
    if (state !== 'retry') continue;
    count += (await boss.update(name, undefined, { id, startAfter: 0 })).updated;
  }
  for (let moved = PAGE_SIZE; moved === PAGE_SIZE; count += moved) {
    moved = await boss.redrive(GIVEN_UP, { sourceName: name, limit: PAGE_SIZE });
  }
  return count;
}
