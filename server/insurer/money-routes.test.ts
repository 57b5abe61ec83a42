import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { HOUR_S, startTrip, useBillingWorld, world } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { ledgerEntries } from '../db/schema/billing';

useBillingWorld();

async function csvOf(query) {
  const reply = await fetch(`${world.url}/api/v1/insurer/ledger?${query}`, {
    headers: { authorization: `Bearer ${world.insurerKey}`, accept: 'text/csv' },
  });
  expect(reply.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  return (await reply.text()).split('\r\n').slice(0, -1);
}

async function paidTrip(rates) {
  const trip = await startTrip(rates);
  await trip.finish();
  return trip;
}

test('reconciliation records what the ledger lacks, and is right the first time', async () => {
  const trip = await paidTrip();
  await world.airwallex.refund(trip.id, '2.00');
  const [from, to] = [-1, 1].map((days) => new Date(Date.now() + days * 86_400_000).toISOString());
  const compare = () => world.insurer.get(`/insurer/ledger/reconciliation?from=${from}&to=${to}`);
  expect((await compare()).body).toEqual({ compared: 2, differences: [] });
  expect(await trip.ledger()).toContain('refund 2.00');

  await world.faults({ payments: 'unreachable' });
  expect((await compare()).status).toBe(503);
  const year = await world.insurer.get(
    '/insurer/ledger/reconciliation?from=2027-01-01&to=2028-01-01',
  );
  expect(year.status).toBe(422);
});

test('the CSV holds what the JSON does, and a reason stays text in a spreadsheet', async () => {
  const trip = await paidTrip({ currency: 'KWD', hourlyRate: '1.005', dailyCap: '9' });
  for (const reason of ['=HYPERLINK("x","y")', '-1', '@me', 'גניבה, "really"']) {
    await succeeded(trip.credit('0.001', { reason }));
  }
  await world.advance(0);
  const { items } = await succeeded(world.insurer.get(`/insurer/ledger?sessionId=${trip.id}`));
  const [header, ...lines] = await csvOf(`sessionId=${trip.id}`);

  expect(header).toBe('id,at,sessionId,kind,amount,currency,providerId,reason');
  expect(lines).toHaveLength(items.length);
  const { intentId } = await trip.charge();
  expect(lines[1]).toBe(`${items[1].id},${items[1].at},${trip.id},payment,1.005,KWD,${intentId},`);
  expect(lines.flatMap((line) => line.split('credit,0.001,KWD,,')[1] ?? [])).toEqual([
    `"'=HYPERLINK(""x"",""y"")"`,
    `"'-1"`,
    `"'@me"`,
    `"גניבה, ""really"""`,
  ]);
});

test('a long period comes whole and in order, as pages and as CSV', async () => {
  // Dated against the order of their insertion, three to a millisecond.
  await world.ctx.db.execute(sql`
    insert into ledger_entries (at, kind, amount_minor, currency)
    select timestamptz '2020-02-01 00:00Z' - (n / 3) * interval '1 ms', 'bill', n, 'JPY'
    from generate_series(1, 9002) n`);
  const period = 'from=2020-01-01&to=2020-02-01';
  const rows = (await csvOf(period)).slice(1).map((line) => line.split(','));
  expect(new Set(rows.map((row) => row[4])).size).toBe(9000);
  expect(rows.map((row) => row[1])).toEqual(rows.map((row) => row[1]).sort());

  const first = await succeeded(world.insurer.get(`/insurer/ledger?${period}&limit=200`));
  const second = await succeeded(
    world.insurer.get(`/insurer/ledger?${period}&cursor=${first.nextCursor}`),
  );
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    rows.slice(0, 250).map(([id]) => id),
  );
  expect(await succeeded(world.insurer.get(`/insurer/ledger/totals?${period}`))).toMatchObject({
    closed: true,
    totals: [{ currency: 'JPY', billed: String((9002 * 9003) / 2 - 3), paid: '0' }],
  });
  expect(await csvOf('from=2019-01-01&to=2019-02-01')).toHaveLength(1);
});

test('an entry cannot be changed or deleted', async () => {
  await paidTrip();
  const { db } = world.ctx;
  const refusal = { cause: { message: 'ledger_entries is append-only' } };
  await expect(db.update(ledgerEntries).set({ amountMinor: 1 })).rejects.toMatchObject(refusal);
  await expect(db.update(ledgerEntries).set({ sessionId: null })).rejects.toMatchObject(refusal);
  await expect(db.delete(ledgerEntries)).rejects.toMatchObject(refusal);
});

test('a purge leaves a period’s totals, and nothing that leads to the rider', async () => {
  const from = await world.advance(1);
  const trip = await paidTrip();
  await succeeded(trip.credit('1.00', { reason: 'She was in hospital' }));
  await world.advance(0);
  await world.airwallex.dispute(trip.id, '2.00');
  await world.advance(HOUR_S);
  const period = new URLSearchParams({ from, to: await world.advance(HOUR_S) });
  const before = await succeeded(world.insurer.get(`/insurer/ledger/totals?${period}`));

  await succeeded(world.insurer.patch('/insurer/config', { retentionDays: 1 }));
  await succeeded(trip.rider.post('/deletion-requests', {}));
  for (const days of [8, 2]) await world.advance(days * 24 * HOUR_S);

  expect((await succeeded(world.insurer.get(`/insurer/ledger/totals?${period}`))).totals).toEqual(
    before.totals,
  );
  const kept = await world.ctx.db
    .select()
    .from(ledgerEntries)
    .where(sql`at >= ${from}`);
  expect(kept).toHaveLength(5);
  for (const entry of kept) {
    expect(entry).toMatchObject({ sessionId: null, providerId: null, reason: null, card: null });
  }
  for (const table of ['charges', 'refunds', 'disputes', 'money_emails']) {
    const its = sql`${sql.identifier(table)} where session_id = ${trip.id}`;
    expect(await world.ctx.db.$count(its)).toBe(0);
  }
});
