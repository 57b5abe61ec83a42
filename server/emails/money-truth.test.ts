import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { putOnHold } from '../../tests/support/back-office';
import { succeeded } from '../../tests/support/client';
import { HOUR_S, useWorld, world } from '../../tests/support/shared-world';
import { renewTrip, startTrip } from '../../tests/support/started-trip';
import { settlementContext } from '../cover/settlement-context';
import { reviewTrip } from '../settlement/review-trip';

useWorld();
afterEach(() => world.faults({}));

const lastEmail = async (trip) => (await trip.emails()).at(-1);
const credit = ({ id }, amount) =>
  succeeded(
    world.insurer.post(`/insurer/sessions/${id}/credits`, {
      id: randomUUID(),
      amount,
      reason: 'Goodwill',
    }),
  );

test('the receipt of a renewed trip does not say that its cover switched off', async () => {
  const trip = await startTrip();
  await world.advance(70 * HOUR_S);
  await renewTrip(trip);
  await world.advance(2 * HOUR_S);
  const { subject, text } = await lastEmail(trip);
  expect(subject).toBe('Your receipt');
  expect(text).not.toContain('switched off');
  expect(text).toContain('a renewal follows');
});

test('a delayed payment promises no cover, and a credit or a lower bill is told at once', async () => {
  const trip = await startTrip();
  await world.advance(3 * HOUR_S);
  await world.faults({ payments: 'unreachable' });
  await trip.off();
  for (let round = 0; round < 6; round += 1) await world.advance(HOUR_S);

  await trip.off(HOUR_S);
  expect.soft((await lastEmail(trip)).text).toContain('US$5.00 is due');
  await putOnHold(trip);
  await credit(trip, '1.00');
  const { text } = await lastEmail(trip);
  expect.soft(text).toContain('US$4.00 is due');
  expect(text).not.toContain('can switch cover on');
});

test('a trip whose off a restore lost is not called unbilled, and its end is corrected', async () => {
  const trip = await startTrip({ seen: false });
  const { id: sessionId } = trip;
  await trip.off();
  await world.advance(0);
  await world.ctx.db.transaction(async (tx) => {
    await tx.execute(sql`delete from charges where session_id = ${sessionId}`);
    await tx.execute(sql`set local session_replication_role = replica`);
    await tx.execute(sql`delete from ledger_entries where session_id = ${sessionId}`);
    await tx.execute(sql`update sessions set state = 'active', ended_at = null, end_reason = null,
      end_received_at = null, restored_at = started_at where id = ${sessionId}`);
  });
  await reviewTrip(settlementContext(world.ctx), sessionId);
  await world.advance(0);
  await world.advance(72 * HOUR_S);
  for (const { text } of await trip.emails()) expect.soft(text).not.toContain('not being billed');

  await trip.off(3 * HOUR_S);
  expect(await lastEmail(trip)).toMatchObject({
    subject: 'Your trip’s end time is corrected',
    text: expect.stringContaining('is US$5.00'),
  });
  expect(await trip.moved()).toEqual(['charge 5.00']);
});
