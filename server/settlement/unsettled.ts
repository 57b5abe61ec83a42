import { and, eq, inArray, min, ne, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { charges } from '../db/schema/billing';
import { readCharges, type Charge } from './charge-record';

/** The charges that have a job. */
export const AT_WORK = ne(charges.step, 'idle');

/** The rider's charges that are pending or declined. */
export function unpaidBy(userId: string): SQL | undefined {
  return and(eq(charges.userId, userId), inArray(charges.status, ['pending', 'declined']));
}

const anyCharge = async (db: Db, where?: SQL): Promise<boolean> =>
  (await db.$count(charges, where)) > 0;

/** A charge that was lowered to nothing stays pending until its job has run, and is not among these. */
export async function readUnpaidTrips(db: Db, userId: string): Promise<Charge[]> {
  return (await readCharges(db, unpaidBy(userId))).filter(({ dueMinor }) => dueMinor !== 0);
}

export async function hasUnpaidTrips(db: Db, userId: string): Promise<boolean> {
  return (await readUnpaidTrips(db, userId)).length > 0;
}

export function hasDeclinedCharge(db: Db, userId: string): Promise<boolean> {
  return anyCharge(db, and(eq(charges.userId, userId), eq(charges.status, 'declined')));
}

/** A charge is pending, or a refund could still fail. A declined charge waits only for its rider. */
export function hasUnsettledCharges(db: Db, userId: string): Promise<boolean> {
  return anyCharge(db, and(eq(charges.userId, userId), AT_WORK));
}

/** Money has still to be taken. A refund needs no card, and may be retried for ever. */
export function needsCard(db: Db, userId: string): Promise<boolean> {
  return anyCharge(db, and(unpaidBy(userId), AT_WORK));
}

/** A refund that waits for a bank's decision is left out, since nobody here can hurry it. */
export async function oldestUnsettledAt(db: Db): Promise<Date | null> {
  const [row] = await db
    .select({ oldest: min(charges.unsettledSince) })
    .from(charges)
    .where(and(AT_WORK, ne(charges.step, 'await_dispute')));
  return row?.oldest ?? null;
}
