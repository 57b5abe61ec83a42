import { and, eq, isNull, notInArray } from 'drizzle-orm';
import { eraseCasesAndHold } from '../cases/rider-records';
import {
  deleteAllButCover,
  photosOfSessions,
  riderHasSessions,
  vehiclesWithSessions,
} from '../cover/queries';
import type { Db } from '../db/database';
import { notices } from '../db/schema/notices';
import { photos } from '../db/schema/photos';
import { profiles } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { dropUnusedPastProfiles } from '../profile/past-profiles';

/**
 * Deletes all of a rider's records but their cover and what evidences it, and marks the photos that
 * go with them for removal. Call it under the rider's lock.
 */
export async function keepOnlyEvidence(tx: Db, userId: string, now: Date): Promise<void> {
  const ownVehicle = eq(vehicles.userId, userId);
  const ownProfile = eq(profiles.userId, userId);

  await deleteAllButCover(tx, userId);
  const covered = vehiclesWithSessions(userId);
  await tx.delete(vehicles).where(and(ownVehicle, notInArray(vehicles.id, covered)));
  await tx
    .update(vehicles)
    .set({ deletedAt: now })
    .where(and(ownVehicle, isNull(vehicles.deletedAt)));

  if (await riderHasSessions(tx, userId)) {
    await tx.update(profiles).set({ phone: null }).where(ownProfile);
  } else {
    await tx.delete(profiles).where(ownProfile);
    await eraseCasesAndHold(tx, userId);
  }
  await tx.delete(notices).where(eq(notices.userId, userId));
  await dropUnusedPastProfiles(tx, userId);

  const documents = tx
    .select({ id: vehicles.registrationPhotoId })
    .from(vehicles)
    .where(ownVehicle);
  const isNoEvidence = and(
    notInArray(photos.id, photosOfSessions(userId)),
    notInArray(photos.id, documents),
  );
  // One that is already marked may be mid-upload. Removing its row now would orphan the file.
  await tx
    .update(photos)
    .set({ discardAt: now })
    .where(and(eq(photos.userId, userId), isNull(photos.discardAt), isNoEvidence));
}
