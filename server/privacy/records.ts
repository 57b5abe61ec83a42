import { and, eq, isNotNull, isNull, not, notInArray, sql } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { moneyMovedFor } from '../billing/conditions';
import type { Db } from '../db/database';
import { photos } from '../db/schema/photos';
import { profiles } from '../db/schema/riders';
import { earlyAbandons, sessions } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';
import { dropUnusedPastProfiles } from '../profile/past-profiles';

export async function hasSessions(db: Db, userId: string): Promise<boolean> {
  const own = eq(sessions.userId, userId);
  return (await db.select({ id: sessions.id }).from(sessions).where(own).limit(1)).length > 0;
}

/**
 * Deletes all of a rider's records but their cover and what evidences it, and marks the photos that
 * go with them for removal. Call it under the rider's lock.
 */
export async function keepOnlyEvidence(tx: Db, userId: string, now: Date): Promise<void> {
  const ownSession = eq(sessions.userId, userId);
  const ownVehicle = eq(vehicles.userId, userId);
  const ownProfile = eq(profiles.userId, userId);

  // A failed session was never cover, but money that moved for it has to be accounted for.
  await tx
    .delete(sessions)
    .where(and(ownSession, eq(sessions.state, 'failed'), not(moneyMovedFor(sessions.id))));
  await tx.delete(earlyAbandons).where(eq(earlyAbandons.userId, userId));

  const covered = tx.select({ id: sessions.vehicleId }).from(sessions).where(ownSession);
  await tx.delete(vehicles).where(and(ownVehicle, notInArray(vehicles.id, covered)));
  await tx
    .update(vehicles)
    .set({ deletedAt: now })
    .where(and(ownVehicle, isNull(vehicles.deletedAt)));

  if (await hasSessions(tx, userId))
    await tx.update(profiles).set({ phone: null }).where(ownProfile);
  else await tx.delete(profiles).where(ownProfile);
  await dropUnusedPastProfiles(tx, userId);

  const tripPhotos = (column: PgColumn) =>
    tx
      .select({ id: sql<string>`${column}` })
      .from(sessions)
      .where(and(ownSession, isNotNull(column)));
  const evidence = unionAll(
    tripPhotos(sessions.photoFrontId),
    tripPhotos(sessions.photoRearId),
    tripPhotos(sessions.registrationPhotoId),
    tx.select({ id: vehicles.registrationPhotoId }).from(vehicles).where(ownVehicle),
  );
  // One that is already marked may be mid-upload. Removing its row now would orphan the file.
  await tx
    .update(photos)
    .set({ discardAt: now })
    .where(
      and(eq(photos.userId, userId), isNull(photos.discardAt), notInArray(photos.id, evidence)),
    );
}
