import { and, eq, notInArray, type SQLWrapper } from 'drizzle-orm';
import { vehiclesWithSessions } from '../cover/queries';
import type { Db } from '../db/database';
import { vehicles } from '../db/schema/vehicles';
import { heldBy } from './find-vehicle';

/** One that evidences a session stays, as deleted. */
export async function eraseVehicles(tx: Db, userId: string, now: Date): Promise<void> {
  const neverCovered = notInArray(vehicles.id, vehiclesWithSessions(userId));
  await tx.delete(vehicles).where(and(eq(vehicles.userId, userId), neverCovered));
  await tx.update(vehicles).set({ deletedAt: now }).where(heldBy(userId));
}

/** A subquery: the ids of the photos of the rider's vehicles, deleted ones included. */
export function registrationPhotosOf(db: Db, userId: string): SQLWrapper {
  return db
    .select({ id: vehicles.registrationPhotoId })
    .from(vehicles)
    .where(eq(vehicles.userId, userId));
}
