import { eraseCases } from '../cases/rider-records';
import { deleteAllButCover, photosOfSessions, riderHasSessions } from '../cover/queries';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { eraseHolds } from '../holds/holds';
import { discardPhotosExcept } from '../photos/discard';
import { eraseProfiles } from '../profile/erase';
import { eraseVehicles, registrationPhotosOf } from '../vehicles/erase';

/**
 * Deletes all of a rider's records but their cover and what evidences it, and marks the photos that
 * go with them for removal. Call it under the rider's lock.
 */
export async function keepOnlyEvidence(ctx: Context, tx: Db, userId: string): Promise<void> {
  await deleteAllButCover(tx, userId);
  await eraseVehicles(ctx, tx, userId);
  await eraseProfiles(tx, userId);
  if (!(await riderHasSessions(tx, userId))) {
    await eraseCases(tx, userId);
    await eraseHolds(tx, userId);
  }
  const evidence = [photosOfSessions(userId), registrationPhotosOf(tx, userId)];
  await discardPhotosExcept(tx, userId, evidence, new Date(ctx.clock.now()));
}
