import { join } from 'node:path';
import { systemClock } from 'pg-boss';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../tests/support/database';
import { removeDirectory, temporaryDirectory } from '../../tests/support/temporary';
import { openDatabase } from '../db/open';
import { openJobs } from '../jobs/jobs';
import { JOB_NAMES } from '../jobs/queues';
import { createLog } from '../log';

const log = createLog('silent');

test('a second instance sends others’ letters, but none that would overtake one being sent', async () => {
  const dataDir = await temporaryDirectory();
  const created = await createTestDatabase(dataDir);
  const database = created.url ? { url: created.url } : { directory: join(dataDir, 'database') };
  const connection = await openDatabase({ database, mode: 'sandbox' }, log);
  const first = await openJobs(connection, systemClock, log);
  const second = await openJobs(connection, systemClock, log);
  let release: () => void;
  const slowMail = new Promise<void>((resolve) => (release = resolve));
  onTestFinished(async () => {
    release();
    await Promise.all([first.stop(), second.stop()]);
    await connection.close();
    await created.drop();
    await removeDirectory(dataDir);
  });

  const [begun, sent]: string[][] = [[], []];
  async function send({ kind, noticeId }): Promise<void> {
    const letter = kind ?? noticeId;
    begun.push(letter);
    if (letter === 'may_be_on' || letter === 'held') await slowMail;
    sent.push(letter);
  }
  const handlers = Object.fromEntries(JOB_NAMES.map((name) => [name, send]));
  const { db } = connection;
  const soon = { timeout: 15_000 };

  await first.enqueue(db, 'rider-mail', { kind: 'may_be_on', sessionId: 'trip' });
  await first.enqueue(db, 'notice-mail', { noticeId: 'held', userId: 'rider' });
  await first.work(handlers, []);
  await expect.poll(() => begun, soon).toHaveLength(2);

  await second.enqueue(db, 'rider-mail', { kind: 'voided', sessionId: 'trip' });
  await second.enqueue(db, 'notice-mail', { noticeId: 'released', userId: 'rider' });
  await second.enqueue(db, 'rider-mail', { kind: 'started', sessionId: 'another trip' });
  await second.enqueue(db, 'notice-mail', { noticeId: 'approved', userId: 'another rider' });
  await second.work(handlers, []);
  await expect.poll(() => sent, soon).toEqual(expect.arrayContaining(['started', 'approved']));
  expect(sent).toHaveLength(2);

  release();
  await expect.poll(() => sent, soon).toHaveLength(6);
  expect(sent.slice(4).sort()).toEqual(['released', 'voided']);
});
