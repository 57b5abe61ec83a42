import { randomUUID } from 'node:crypto';
import type { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { balanceOf } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import { emptyEmbedded } from '../../tests/support/database';
import { packagePath } from '../package-root';

const RELEASED_MIGRATIONS = 2;
const dayMs = (day: number): number => Date.UTC(2027, 0, day + 1);

/** What the first release recorded, one step a day, and the entries that those days become. */
const TRIPS = [
  {
    name: 'a refund that failed, and was made again',
    steps: [
      'due 18000',
      'paid 18000',
      'lowered 500',
      'accepted 17500 a',
      'failed 17500 a',
      'accepted 17500 b',
      'settled 17500 b',
    ],
    entries: [
      '0 bill 18000',
      '1 payment 18000',
      '2 bill_reduction 17500',
      '3 refund 17500',
      '4 refund_reversal 17500',
      '5 refund 17500',
    ],
  },
  {
    name: 'a refund that failed as it was made',
    steps: ['due 500', 'paid 500', 'lowered 0', 'failed 500 a'],
    entries: ['0 bill 500', '1 payment 500', '2 bill_reduction 500'],
  },
  {
    name: 'a refund that failed after it had settled, in a currency of three decimals',
    currency: 'KWD',
    steps: ['due 1500', 'paid 1500', 'lowered 250', 'settled 1250 a', 'failed 1250 a'],
    entries: [
      '0 bill 1500',
      '1 payment 1500',
      '2 bill_reduction 1250',
      '3 refund 1250',
      '4 refund_reversal 1250',
    ],
  },
  {
    name: 'a trip that had paid less than its bill',
    steps: ['due 18000', 'paid 500'],
    entries: ['0 bill 18000', '1 payment 500', '1 bill_reduction 17500'],
  },
  {
    name: 'the same, with a bill that then fell and stayed above the payment',
    currency: 'JPY',
    steps: ['due 18000', 'paid 500', 'lowered 1500'],
    entries: ['0 bill 18000', '1 payment 500', '1 bill_reduction 1000', '2 bill_reduction 16500'],
  },
  {
    name: 'the same, with a bill that then fell below it',
    steps: ['due 18000', 'paid 1500', 'lowered 500', 'settled 1000 a'],
    entries: ['0 bill 18000', '1 payment 1500', '2 bill_reduction 17500', '3 refund 1000'],
  },
].map(({ currency = 'USD', ...trip }) => ({ ...trip, currency, id: randomUUID() }));

let db: PGlite;
const stored = new Map<string, { due: number; paid: number; refunds: object[]; back: number }>();

async function store({ id, currency, steps }: (typeof TRIPS)[number]): Promise<void> {
  const refunds = new Map();
  let [due, paid] = [0, 0];
  for (const [day, step] of steps.entries()) {
    const [event, amount, refund] = step.split(' ');
    const [minor, refundId] = [Number(amount), refund && `${id}-${refund}`];
    if (refund) refunds.set(refund, { id: refundId, minor, status: event, atMs: dayMs(day) });
    else if (event === 'paid') paid = minor;
    else due = minor;
    const detail = { amount: toDecimal(money(minor, currency)), currency, refundId };
    await db.query(
      'insert into transitions (session_id, at, subject, event, detail) values ($1, $2, $3, $4, $5)',
      [id, new Date(dayMs(day)), refund ? 'refund' : 'charge', event, detail],
    );
  }
  const all = [...refunds.values()];
  const back = all.reduce((sum, { status, minor }) => sum + (status === 'failed' ? 0 : minor), 0);
  stored.set(id, { due, paid, back, refunds: all.map(({ id, status }) => ({ id, status })) });
  await db.query(
    `insert into sessions (id, user_id, vehicle_id, state, holder_name, vehicle_type, make, model,
      plate, plate_key, vin, hourly_rate_minor, daily_cap_minor, currency, terms_version, requested_at)
    values ($1, $1, $1, 'failed', 'A', 'motorcycle', 'B', 'C', 'D', 'D', 'E', 500, 6000, $2, '1', now())`,
    [id, currency],
  );
  await db.query(
    `insert into charges (session_id, user_id, currency, due_minor, captured_minor, refunded_minor,
      status, intent_id, refunds, created_at) values ($1, $1, $2, $3, $4, $5, 'paid', 'intent', $6, $7)`,
    [id, currency, due, paid, back, JSON.stringify(all), new Date(dayMs(0))],
  );
}

beforeAll(async () => {
  const migrations = readMigrationFiles({ migrationsFolder: packagePath('server/db/migrations') });
  db = await emptyEmbedded();
  const run = async (some: typeof migrations) => {
    for (const statement of some.flatMap(({ sql }) => sql)) await db.exec(statement);
  };
  await run(migrations.slice(0, RELEASED_MIGRATIONS));
  // Without the riders and vehicles that these rows point to.
  await db.exec('set session_replication_role = replica');
  for (const trip of TRIPS) await store(trip);
  await run(migrations.slice(RELEASED_MIGRATIONS));
});
afterAll(() => db.close());

test.each(TRIPS)('the ledger takes over $name', async ({ id, entries }) => {
  const { rows } = await db.query(
    `select extract(day from at at time zone 'UTC')::int - 1 as day, kind, amount_minor::int as minor
    from ledger_entries where session_id = $1 order by at, seq`,
    [id],
  );
  expect(rows.map(({ day, kind, minor }) => `${day} ${kind} ${minor}`)).toEqual(entries);

  const { due, paid, back, refunds } = stored.get(id)!;
  expect(balanceOf(rows)).toMatchObject({
    dueMinor: Math.min(due, paid),
    capturedMinor: paid,
    refundedMinor: back,
  });
  const known = 'select id, status from refunds where session_id = $1 order by id';
  expect((await db.query(known, [id])).rows).toEqual(refunds);
});
