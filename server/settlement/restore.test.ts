import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { HOUR_S, startTrip, useBillingWorld, world } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { queuePaymentSearches } from './restore';

useBillingWorld();

/** Puts billing's tables back to before the trip had ended. Airwallex remembers it all. */
function forgetBilling({ id }) {
  return world.ctx.db.transaction(async (tx) => {
    await tx.execute(sql`delete from charges where session_id = ${id}`);
    await tx.execute(sql`set local session_replication_role = replica`);
    await tx.execute(sql`delete from ledger_entries where session_id = ${id}`);
  });
}

test('a database restored from before a charge or a refund repeats neither', async () => {
  const trip = await startTrip();
  await trip.finish();
  for (let restore = 0; restore < 2; restore += 1) {
    await forgetBilling(trip);
    await trip.lowerTo('4.00');
    await world.advance(0);
    expect(trip.moved()).toEqual(['charge 5.00', 'refund 1.00']);
    expect(await trip.ledger()).toEqual(['bill 4.00', 'payment 5.00', 'refund 1.00']);
  }
});

test('a trip that is billed for more than it had paid says what it paid', async () => {
  const trip = await startTrip();
  await trip.finish();
  await forgetBilling(trip);
  await trip.lowerTo('180.00');
  await world.advance(0);

  expect(trip.moved()).toEqual(['charge 5.00']);
  expect(await trip.read()).toMatchObject({ cost: '5.00', paid: { amount: '5.00' } });
  for (const { text } of await trip.letters()) expect(text).toContain('You paid US$5.00');
});

test('a payment and a refund that a running trip has forgotten are found, and stand', async () => {
  const trip = await startTrip();
  await trip.finish();
  await succeeded(trip.credit('2.00'));
  await world.advance(0);
  await forgetBilling(trip);

  const running = [{ sessionId: trip.id, userId: trip.rider.userId }];
  await queuePaymentSearches(world.ctx, world.ctx.db, running);
  await world.advance(0);
  await trip.lowerTo('180.00');
  await world.advance(HOUR_S);
  expect(await trip.ledger()).toEqual(['bill 5.00', 'payment 5.00', 'credit 2.00', 'refund 2.00']);
  expect(trip.moved()).toEqual(['charge 5.00', 'refund 2.00']);
});

test('a debt that had been paid since the backup is cleared without a card', async () => {
  const trip = await startTrip();
  await trip.finish();
  await world.ctx.db.transaction(async (tx) => {
    await tx.execute(sql`update charges set status = 'declined', debt_reason = 'declined',
      intent_id = null where session_id = ${trip.id}`);
    await tx.execute(sql`set local session_replication_role = replica`);
    await tx.execute(
      sql`delete from ledger_entries where session_id = ${trip.id} and kind = 'payment'`,
    );
  });
  expect((await trip.rider.get('/home')).body.debts).toHaveLength(1);

  await queuePaymentSearches(world.ctx, world.ctx.db, []);
  await world.advance(0);
  expect((await trip.rider.get('/home')).body.debts).toEqual([]);
  expect(trip.moved()).toEqual(['charge 5.00']);
});
