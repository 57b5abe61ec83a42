import { and, eq, notInArray, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { vehiclesWithSessions } from '../cover/queries';
import type { Db } from '../db/database';
import { vehicles } from '../db/schema/vehicles';
import { recordEvent } from '../events/events';
import { heldBy } from './find-vehicle';

/** One that evidences a session stays, as deleted. */
export async function eraseVehicles(ctx: Context, tx: Db, userId: string): Promise<void> {
  const deleted = await tx
    .update(vehicles)
    .set({ deletedAt: new Date(ctx.clock.now()) })
    .where(heldBy(userId))
    .returning({ id: vehicles.id });
  for (const { id } of deleted)
    await recordEvent(ctx, tx, { type: 'vehicle.deleted', subjectId: id });
  const neverCovered = notInArray(vehicles.id, vehiclesWithSessions(userId));
  await tx.delete(vehicles).where(and(eq(vehicles.userId, userId), neverCovered));
}

/** A subquery: the ids of the photos of the rider's vehicles, deleted ones included. */
export function registrationPhotosOf(db: Db, userId: string): SQLWrapper {
  return db
    .select({ id: vehicles.registrationPhotoId })
    .from(vehicles)
    .where(eq(vehicles.userId, userId));
}
