import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';
import { emptyEmbedded } from '../support/database';
import { packagePath } from '../../server/package-root';
import { readCharge } from '../../server/settlement/charge-record';
import { openRelease } from './release';

const RELEASED_MIGRATIONS = 12;
const stored = (name: string) =>
  readFileSync(join(import.meta.dirname, 'second-release', name), 'utf8');
const { trips } = JSON.parse(stored('sandbox.json'));

test('charges and refunds that release 2.0.0 left unfinished carry on, once', async ({
  onTestFinished,
}) => {
  const world = await openRelease('second-release');
  onTestFinished(() => world.close());
  const books = await world.payments();
  const stateOf = async (name) => {
    const { id } = trips[name];
    const { step, status, dueMinor, netPaidMinor } = await readCharge(world.ctx.db, id);
    const moved = books.filter(({ sessionId }) => sessionId === id).map(({ kind }) => kind);
    return [step, status, dueMinor - netPaidMinor, moved.join()];
  };

  expect(await stateOf('pending')).toEqual(['idle', 'paid', 0, 'charge']);
  expect(await stateOf('refundDue')).toEqual(['idle', 'paid', 0, 'charge,refund']);
  expect(await stateOf('refundUnsettled')).toEqual(['watch_refund', 'paid', 0, 'charge,refund']);
  expect(await stateOf('declined')).toEqual(['idle', 'declined', 500, '']);
});

test('its jobs that read Airwallex move to their queue, and no others do', async ({
  onTestFinished,
}) => {
  const db = await emptyEmbedded();
  onTestFinished(() => db.close());
  await db.exec(stored('database.sql'));
  await db.exec(`reset search_path;
    insert into pgboss.job (name, source_name, data, dead_letter) values
      ('settle-charge', null, '{"sessionId": "a"}', 'given-up'),
      ('settle-charge', null, '{"sessionId": "b", "review": true}', 'given-up'),
      ('find-payment', null, '{"sessionId": "c", "userId": "u"}', 'given-up'),
      ('given-up', 'find-payment', '{"sessionId": "d", "userId": "u"}', null)`);
  const migrations = readMigrationFiles({ migrationsFolder: packagePath('server/db/migrations') });
  for (const { sql } of migrations.slice(RELEASED_MIGRATIONS)) await db.exec(sql.join(''));

  const { rows } =
    await db.query(`select concat_ws(' ', data->>'sessionId', name, source_name) as job
    from pgboss.job where length(data->>'sessionId') = 1 order by 1`);
  expect(rows.map(({ job }) => job)).toEqual([
    'a settle-charge',
    'b review-trip',
    'c review-trip',
    'd given-up review-trip',
  ]);
});
