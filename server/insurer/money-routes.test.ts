import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useBillingWorld } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { ledgerEntries } from '../db/schema/billing';

useBillingWorld();

async function paidTrip() {
  const trip = await startTrip();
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

test('an entry cannot be changed or deleted', async () => {
  await paidTrip();
  const { db } = world.ctx;
  const refusal = { cause: { message: 'ledger_entries is append-only' } };
  await expect(db.update(ledgerEntries).set({ amountMinor: 1 })).rejects.toMatchObject(refusal);
  await expect(db.update(ledgerEntries).set({ sessionId: null })).rejects.toMatchObject(refusal);
  await expect(db.delete(ledgerEntries)).rejects.toMatchObject(refusal);
});

test('a purge leaves a period’s totals and premiums, and nothing that leads to the rider', async () => {
  await succeeded(world.insurer.patch('/insurer/config', { tax: { name: 'IPT', percent: '12' } }));
  const from = await world.advance(1);
  const trip = await paidTrip();
  await succeeded(trip.credit('1.00', { reason: 'She was in hospital' }));
  await world.advance(0);
  await world.airwallex.dispute(trip.id, '2.00');
  await world.advance(HOUR_S);
  const period = new URLSearchParams({ from, to: await world.advance(HOUR_S) });
  const before = await succeeded(world.insurer.get(`/insurer/ledger/totals?${period}`));
  const premiums = async () =>
    (await succeeded(world.insurer.get(`/insurer/premiums?${period}`))).items;
  const listed = await premiums();
  expect(listed).toMatchObject([{ tax: '0.54' }, { tax: '-0.11', plate: trip.vehicle.plate }]);

  await succeeded(world.insurer.patch('/insurer/config', { retentionDays: 1 }));
  await succeeded(trip.rider.post('/deletion-requests', {}));
  for (const days of [8, 2]) await world.advance(days * 24 * HOUR_S);

  expect((await succeeded(world.insurer.get(`/insurer/ledger/totals?${period}`))).totals).toEqual(
    before.totals,
  );
  const withoutNulls = (row) =>
    Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
  expect((await premiums()).map(withoutNulls)).toEqual(
    listed.map(({ id, at, kind, type, currency, gross, tax, net }) => ({
      id,
      at,
      kind,
      type,
      currency,
      gross,
      tax,
      net,
    })),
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
