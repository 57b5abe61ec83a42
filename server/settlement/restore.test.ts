import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { APPROVED } from '../../sandbox/airwallex/gateway';
import { casesOf } from '../../tests/support/back-office';
import { useBillingWorld } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { forgottenTrip, startTrip } from '../../tests/support/started-trip';
import { end } from '../../tests/support/trips';
import { settlementContext } from '../cover/settlement-context';
import { catchUpWithAirwallex } from './reconcile';

useBillingWorld();

/** Runs a statement for each table. Only the heartbeat is left out, so that no restore is detected. */
const forEachTable = (statement: string) =>
  sql.raw(`do $$ declare t record; begin
    for t in select table_name as name, string_agg(quote_ident(column_name), ',') as columns
      from information_schema.columns
      where table_schema = 'public' and table_name <> 'heartbeat' and is_generated = 'NEVER'
      group by 1
    loop execute format('${statement}', t.name, t.columns); end loop; end $$`);

/** Resolves to a function that puts the tables back as they are now. Airwallex forgets nothing. */
async function backUp() {
  const { db } = world.ctx;
  await db.execute(sql`drop schema if exists backup cascade`);
  await db.execute(sql`create schema backup`);
  await db.execute(forEachTable('create table backup.%1$I as table %1$I'));
  return () =>
    world.ctx.db.transaction(async (tx) => {
      await tx.execute(sql`set local session_replication_role = replica`);
      await tx.execute(forEachTable('delete from %I'));
      await tx.execute(
        forEachTable(
          'insert into %1$I (%2$s) overriding system value select %2$s from backup.%1$I',
        ),
      );
    });
}

async function giveCredit(trip, amount, id) {
  await succeeded(trip.credit(amount, { id }));
  await world.advance(0);
}

async function waive(trip) {
  const { id } = (await casesOf(trip)).find(({ kind }) => kind === 'unconfirmed_cover');
  const resolution = { outcome: 'waive', note: 'Never ridden' };
  await succeeded(world.insurer.post(`/insurer/cases/${id}/resolution`, resolution));
}

/** A trip that no phone had shown at the backup, and that was shown and paid afterwards. */
async function withheldThenPaid() {
  const trip = await startTrip({ seen: false });
  await world.advance(72 * HOUR_S + 1);
  const restore = await backUp();
  await succeeded(trip.rider.post(`/sessions/${trip.id}/seen`, {}));
  await world.advance(0);
  expect(trip.movedSoFar()).toEqual(['charge 180.00']);
  await restore();
  return trip;
}

test('the payment of a withheld trip is found as the server starts', async () => {
  const trip = await withheldThenPaid();
  await world.restartServer();
  await world.advance(0);
  expect(await trip.ledger()).toEqual(['bill 180.00', 'payment 180.00']);
});

test('the payment of a trip that is voided after the restore goes back', async () => {
  const trip = await withheldThenPaid();
  await succeeded(trip.rider.post(`/sessions/${trip.id}/abandon`, {}));
  await world.advance(HOUR_S);
  expect((await trip.read()).state).toBe('failed');
  expect(trip.movedSoFar()).toEqual(['charge 180.00', 'refund 180.00']);
});

test('the payment of a trip that is waived after the restore goes back', async () => {
  const trip = await withheldThenPaid();
  await waive(trip);
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 180.00', 'refund 180.00']);
});

test('a trip that is restored to running costs what it had paid, less what went back', async () => {
  const trip = await startTrip();
  const restore = await backUp();
  await trip.finish();
  await world.airwallex.refund(trip.id, '2.00');
  await restore();
  await world.advance(HOUR_S);
  await world.advance(72 * HOUR_S);
  expect(await trip.ledger()).toEqual(['bill 5.00', 'payment 5.00', 'credit 2.00', 'refund 2.00']);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 2.00']);
});

test('a paid trip that runs on to auto-off is not called uncharged, and a waiver refunds it', async () => {
  const trip = await startTrip({ seen: false });
  const restore = await backUp();
  await trip.finish();
  await restore();
  await world.advance(HOUR_S);
  await world.advance(72 * HOUR_S);
  expect(await trip.read()).toMatchObject({ billWithheld: false, paid: { amount: '5.00' } });
  for (const { text } of await world.mail(trip.rider.email)) {
    expect(text).not.toMatch(/not being billed|not been charged/);
  }

  await waive(trip);
  await world.advance(0);
  expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 5.00']);
});

test('a trip that is billed again before its payment is found says what it paid', async () => {
  const trip = await startTrip();
  const restore = await backUp();
  await trip.finish();
  await restore();
  await trip.lowerTo('180.00');
  await world.advance(0);
  await trip.finish();

  expect(trip.movedSoFar()).toEqual(['charge 5.00']);
  expect(await trip.read()).toMatchObject({ cost: '5.00', paid: { amount: '5.00' } });
  for (const { text } of await trip.moneyEmails()) expect(text).toContain('You paid US$5.00');
});

test('a lower bill that is sent again is not refunded again', async () => {
  const trip = await startTrip({ seen: false });
  const restore = await backUp();
  await trip.finish();
  for (let round = 0; round < 2; round += 1) {
    await restore();
    await trip.lowerTo('4.00');
    await world.advance(0);
    expect(trip.movedSoFar()).toEqual(['charge 5.00', 'refund 1.00']);
    expect(await trip.ledger()).toEqual(['bill 4.00', 'payment 5.00', 'refund 1.00']);
  }
});

test('a payment that is still undecided after the restore is recorded once it succeeds', async () => {
  const trip = await startTrip({ seen: false });
  const restore = await backUp();
  world.airwallex.script(trip.id, { status: 'PENDING', attemptStatus: 'RECEIVED' });
  await trip.finish();
  await restore();
  await world.advance(HOUR_S);
  world.airwallex.conclude(world.airwallex.intentsOf(trip.id)[0].id, APPROVED);
  await world.advance(60);
  expect(await trip.ledger()).toEqual(['bill 5.00', 'payment 5.00']);
});

test.each([
  ['at once', 'succeed', 0],
  ['after the refund has been found', 'succeed', HOUR_S],
  ['while Airwallex cannot be read', 'unreachable', 0],
])('a credit that is repeated %s is refunded once', async (_when, payments, waitS) => {
  const [trip, id] = [await forgottenTrip(), randomUUID()];
  const restore = await backUp();
  await giveCredit(trip, '50.00', id);
  await restore();
  await world.advance(waitS);

  await world.faults({ payments });
  await giveCredit(trip, '50.00', id);
  await giveCredit(trip, '10.00', randomUUID());
  await world.faults({});
  await world.advance(HOUR_S);
  expect(trip.movedSoFar()).toEqual(['charge 180.00', 'refund 50.00', 'refund 10.00']);
  expect(await trip.read()).toMatchObject({ cost: '120.00', netPaid: '120.00' });
});

test('a repeated credit that a lower bill had replaced takes nothing more off', async () => {
  const [trip, id] = [await forgottenTrip(), randomUUID()];
  const offAt = new Date(Date.parse((await trip.read()).startedAt) + 3 * HOUR_S * 1000);
  const restore = await backUp();
  await giveCredit(trip, '5.00', id);
  for (const afterwards of [restore, () => giveCredit(trip, '5.00', id)]) {
    await succeeded(end(trip.rider, trip.id, offAt));
    await world.advance(0);
    await afterwards();
  }
  expect(await trip.read()).toMatchObject({ cost: '15.00', netPaid: '15.00' });
});

test('a debt that had been credited and paid is cleared, and its credit counts once', async () => {
  const [trip, id] = [await startTrip({ seen: false }), randomUUID()];
  await world.faults({ payments: 'decline' });
  await trip.finish();
  await world.faults({});
  const restore = await backUp();
  await giveCredit(trip, '2.00', id);
  await succeeded(trip.rider.post('/debts/retry', {}));
  await world.advance(0);
  await restore();
  expect((await trip.rider.get('/home')).body.debts).toHaveLength(1);

  await world.advance(HOUR_S);
  await giveCredit(trip, '2.00', id);
  expect((await trip.rider.get('/home')).body.debts).toEqual([]);
  expect(await trip.ledger()).toEqual(['bill 5.00', 'payment 3.00', 'credit 2.00']);
  expect(trip.movedSoFar()).toEqual(['charge 3.00']);
});

test('catching up and reconciling say at once what came back and what has no trip', async () => {
  const kept = await startTrip({ seen: false });
  const restore = await backUp();
  const from = new Date();
  const lost = await startTrip({ seen: false });
  for (const trip of [kept, lost]) await trip.finish();
  await giveCredit(kept, '2.00', randomUUID());
  const ours = (lines) => lines.filter(({ sessionId }) => [kept.id, lost.id].includes(sessionId));
  const payment = { kind: 'payment', sessionId: lost.id, ledger: '0.00', airwallex: '5.00' };

  await restore();
  const report = await catchUpWithAirwallex(settlementContext(world.ctx), { from });
  expect(ours(report.recorded)).toMatchObject([
    { kind: 'payment', sessionId: kept.id, ledger: '5.00' },
    { kind: 'refund', sessionId: kept.id, ledger: '2.00' },
  ]);
  expect([report.withoutTrip, report.unexplained]).toMatchObject([[payment], []]);

  await world.advance(0);
  await restore();
  const to = new Date(Date.now() + 60_000);
  const period = new URLSearchParams({ from: from.toISOString(), to: to.toISOString() });
  const reply = await succeeded(world.insurer.get(`/insurer/ledger/reconciliation?${period}`));
  expect(reply.differences).toMatchObject([payment]);
});
