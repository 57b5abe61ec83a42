import type { Context } from '../context';
import type { Db } from '../db/database';
import { charges } from '../db/schema/billing';
import { note, saveCharge, wake } from './charge-record';
import { unpaidBy } from './unsettled';

/** Under the rider's lock: has each unpaid trip tried once with the default card, failed or not. */
export async function retryUnpaidTrips(
  ctx: Context,
  tx: Db,
  card: { id: string; userId: string },
): Promise<void> {
  for (const charge of await tx.select().from(charges).where(unpaidBy(card.userId))) {
    const woken = await wake(ctx, tx, charge);
    await saveCharge(tx, charge, {
      ...woken,
      status: 'pending',
      retryCardId: card.id,
      retryAt: null,
    });
    if (charge.status === 'declined') {
      await note(ctx, tx, charge, { subject: 'charge', event: 'retried', minor: charge.dueMinor });
    }
  }
}
