import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { profiles } from '../db/schema/riders';
import { dropUnusedPastProfiles } from './past-profiles';

/** The phone number always goes. The identity stays where it evidences cover or a hold. */
export async function eraseProfiles(
  tx: Db,
  userId: string,
  { keepsIdentity }: { keepsIdentity: boolean },
): Promise<void> {
  const own = eq(profiles.userId, userId);
  if (keepsIdentity) await tx.update(profiles).set({ phone: null }).where(own);
  else await tx.delete(profiles).where(own);
  await dropUnusedPastProfiles(tx, userId);
}
