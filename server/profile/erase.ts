import { eq } from 'drizzle-orm';
import { riderHasSessions } from '../cover/queries';
import type { Db } from '../db/database';
import { profiles } from '../db/schema/riders';
import { dropUnusedPastProfiles } from './past-profiles';

/** The identity of a rider who has sessions stays, to evidence them. */
export async function eraseProfiles(tx: Db, userId: string): Promise<void> {
  const own = eq(profiles.userId, userId);
  if (await riderHasSessions(tx, userId)) await tx.update(profiles).set({ phone: null }).where(own);
  else await tx.delete(profiles).where(own);
  await dropUnusedPastProfiles(tx, userId);
}
