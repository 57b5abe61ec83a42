import type { Money } from '../../src/lib/domain/money';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';
import { charges } from '../db/schema/billing';
import { note, readCharge, saveCharge, wake } from './charge-record';

const insertCharge = prepared((db, row: Slots<typeof charges.$inferInsert>) =>
  db.insert(charges).values(row),
);

/**
 * Sets or lowers what a session costs, under the rider's lock. A job then charges, cancels or
 * refunds until the net money taken equals it. An amount is never raised.
 */
export async function setAmountDue(
  ctx: Context,
  tx: Db,
  { sessionId, userId, due }: { sessionId: string; userId: string; due: Money },
): Promise<void> {
  const { minor, currency } = due;
  const charge = await readCharge(tx, sessionId);
  if (charge ? minor >= charge.dueMinor : minor === 0) return;

  const woken = await wake(ctx, tx, charge ?? { sessionId, unsettledSince: null });
  if (charge) {
    const forgiven = minor === 0 && charge.isDebt;
    await saveCharge(tx, charge, {
      ...woken,
      dueMinor: minor,
      ...(forgiven && { isDebt: false, status: 'pending' }),
    });
  } else {
    await insertCharge(tx, {
      ...woken,
      sessionId,
      userId,
      currency,
      dueMinor: minor,
      status: 'pending',
      createdAt: new Date(ctx.clock.now()),
    });
  }
  const event = charge ? 'lowered' : 'due';
  await note(ctx, tx, { sessionId, currency }, { subject: 'charge', event, minor });
}
