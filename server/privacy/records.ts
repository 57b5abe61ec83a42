import { eraseCases } from '../cases/rider-records';
import { deleteAllButCover, photosOfSessions, riderHasSessions } from '../cover/queries';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { readHolds } from '../holds/holds';
import { discardPhotosExcept } from '../photos/discard';
import { eraseProfiles } from '../profile/profile';
import { eraseVehicles, registrationPhotosOf } from '../vehicles/erase';

/** A hold is kept like cover, or a new account would shake it off. */
export async function hasRecordsToKeep(db: Db, userId: string): Promise<boolean> {
  return (await riderHasSessions(db, userId)) || (await readHolds(db, userId)).length > 0;
}

/**
 * Deletes all of a rider's records but their cover, their holds and what evidences those, and marks the photos that
 * go with them for removal. Call it under the rider's lock.
 */
export async function keepOnlyEvidence(ctx: Context, tx: Db, userId: string): Promise<void> {
  await deleteAllButCover(tx, userId);
  await eraseVehicles(ctx, tx, userId);
  const keepsIdentity = await hasRecordsToKeep(tx, userId);
  await eraseProfiles(tx, userId, { keepsIdentity });
  if (!keepsIdentity) await eraseCases(tx, userId);
  const evidence = [photosOfSessions(userId), registrationPhotosOf(tx, userId)];
  await discardPhotosExcept(tx, userId, evidence, new Date(ctx.clock.now()));
}
