import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { systemClock } from 'pg-boss';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../tests/support/database';
import { removeDirectory, temporaryDirectory } from '../../tests/support/temporary';
import { openDatabase } from '../db/open';
import { openJobs } from '../jobs/jobs';
import { JOB_NAMES } from '../jobs/queues';
import { createLog } from '../log';
import type { EmailKind, QueuedEmail } from './kinds';

const log = createLog('silent');
const soon = { timeout: 15_000 };

/** Two instances on one database, which run `send` for each e-mail once they are started. */
async function twoInstances(send: (queued: QueuedEmail) => Promise<void>) {
  const dataDir = await temporaryDirectory();
  const created = await createTestDatabase(dataDir);
  const database = created.url ? { url: created.url } : { directory: join(dataDir, 'database') };
  const connection = await openDatabase({ database, mode: 'sandbox' }, log);
  const first = await openJobs(connection, systemClock, log);
  const second = await openJobs(connection, systemClock, log);
  onTestFinished(async () => {
    await Promise.all([first.stop(), second.stop()]);
    await connection.close();
    await created.drop();
    await removeDirectory(dataDir);
  });
  const handlers = Object.fromEntries(JOB_NAMES.map((name) => [name, send]));
  return {
    queue: (kind: EmailKind, userId: string, subjectId = 'subject') =>
      second.enqueue(connection.db, 'email', { kind, userId, subjectId }),
    startFirst: () => first.work(handlers, []),
    startSecond: () => second.work(handlers, []),
  };
}

test('a second instance sends others’ e-mails, but none that would overtake one being sent', async () => {
  let release: () => void;
  const slowMail = new Promise<void>((resolve) => (release = resolve));
  const [begun, sent]: string[][] = [[], []];
  const { queue, startFirst, startSecond } = await twoInstances(async ({ kind }) => {
    begun.push(kind);
    if (kind === 'may_be_on') await slowMail;
    sent.push(kind);
  });
  onTestFinished(() => release());

  await queue('may_be_on', 'rider');
  await startFirst();
  await expect.poll(() => begun, soon).toHaveLength(1);
  await queue('voided', 'rider');
  await queue('started', 'another rider');
  await startSecond();
  await expect.poll(() => sent, soon).toContain('started');
  expect(begun).toEqual(['may_be_on', 'started']);

  release();
  await expect.poll(() => sent, soon).toEqual(['started', 'may_be_on', 'voided']);
});

test('workers that race for a rider’s e-mails never send two at once', async () => {
  let [sending, most, sent] = [0, 0, 0];
  const { queue, startFirst, startSecond } = await twoInstances(async () => {
    most = Math.max(most, ++sending);
    await setTimeout(5);
    [sending, sent] = [sending - 1, sent + 1];
  });
  for (let trip = 0; trip < 60; trip++) await queue('started', 'rider', `trip ${trip}`);
  await Promise.all([startFirst(), startSecond()]);
  await expect.poll(() => sent, soon).toBe(60);
  expect(most).toBe(1);
});

test('a trip’s e-mail goes ahead of new terms for every rider', async () => {
  const sent: string[] = [];
  let release: () => void;
  const tripsEmail = new Promise<void>((resolve) => (release = resolve));
  const { queue, startFirst } = await twoInstances(async ({ kind }) => {
    sent.push(kind);
    // No worker gets a second batch until then, however much quicker it is than the others.
    if (kind === 'started') release();
    await tripsEmail;
  });
  onTestFinished(() => release());
  for (let rider = 0; rider < 120; rider++) await queue('new_terms', `rider ${rider}`);
  await queue('started', 'rider');
  await startFirst();
  await expect.poll(() => sent, soon).toHaveLength(121);
  // Four workers start together, and take ten each.
  expect(sent.indexOf('started')).toBeLessThan(40);
});
