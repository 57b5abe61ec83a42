import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { recordEvent } from '../../server/events/events';
import { emailHandlers } from '../../server/emails/catalogue';
import { succeeded } from '../support/client';
import { HOUR_S, useWorld, world } from '../support/shared-world';
import { startTrip } from '../support/started-trip';

// Each holds one transaction open while another runs, which the embedded database cannot do.
useWorld();

test('an event that commits after a later one was read is not missed', async () => {
  const [slow, quick] = [randomUUID(), randomUUID()];
  const record = (db, subjectId) => recordEvent(world.ctx, db, { type: 'case.opened', subjectId });
  let cursor = '';
  async function newSubjects() {
    const { items } = await succeeded(world.insurer.get(`/insurer/events?cursor=${cursor}`));
    cursor = items.at(-1)?.cursor ?? cursor;
    return items.map(({ subjectId }) => subjectId);
  }

  await newSubjects();
  await world.ctx.db.transaction(async (tx) => {
    await record(tx, slow);
    await record(world.ctx.db, quick);
    expect(await newSubjects()).toEqual([quick]);
  });
  expect(await newSubjects()).toEqual([slow]);
});

test('a receipt is written from one moment, though an earlier off arrives meanwhile', async () => {
  const trip = await startTrip();
  await world.advance(3 * HOUR_S);
  await trip.off();
  await world.advance(0);
  const { db } = world.ctx;
  await db.execute(sql`delete from money_emails where session_id = ${trip.id}`);

  const send = vi.fn();
  const handlers = emailHandlers({ ...world.ctx, mailer: { ...world.ctx.mailer, send } });
  let sending;
  await db.transaction(async (tx) => {
    await tx.execute(sql`lock table money_emails`);
    sending = handlers.email({ kind: 'trip_money', userId: trip.rider.userId, subjectId: trip.id });
    const waiting = sql`select from pg_locks where relation = 'money_emails'::regclass and not granted`;
    await expect
      .poll(async () => (await tx.execute(waiting)).rowCount, { timeout: 10_000 })
      .toBe(1);
    await trip.off(HOUR_S);
  });
  await sending;
  expect(send.mock.calls[0][0].text).toContain('Amount: US$20.00');
});
