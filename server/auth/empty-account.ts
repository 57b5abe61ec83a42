import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { customers } from '../db/schema/cards';
import { holds } from '../db/schema/holds';
import { photos } from '../db/schema/photos';
import { deletionRequests } from '../db/schema/privacy';
import { profiles, users } from '../db/schema/riders';
import { reviewCodes } from '../db/schema/sign-in';
import { vehicles } from '../db/schema/vehicles';

/** A trip needs a vehicle and a card needs a customer, so these cover all that an account holds. */
const CONTENTS = [profiles, vehicles, photos, customers, holds, deletionRequests, reviewCodes];

/** Deletes an account that was only ever signed in to. Resolves to false for any other. */
export async function deleteIfEmpty(tx: Db, userId: string): Promise<boolean> {
  await lockRider(tx, userId);
  for (const table of CONTENTS) {
    if ((await tx.$count(table, eq(table.userId, userId))) > 0) return false;
  }
  await tx.delete(users).where(eq(users.id, userId));
  return true;
}
