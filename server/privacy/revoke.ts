import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { deletionRequests } from '../db/schema/privacy';
import { users } from '../db/schema/riders';
import type { Handlers } from '../jobs/jobs';

/** Our own check refuses the rider's tokens already, so nobody waits for Firebase to do the same. */
export function privacyHandlers({ db, identity }: Context): Pick<Handlers, 'revoke-sign-in'> {
  return {
    async 'revoke-sign-in'({ deletionRequestId }) {
      const [rider] = await db
        .select({ authId: users.authId })
        .from(deletionRequests)
        .innerJoin(users, eq(users.id, deletionRequests.userId))
        .where(eq(deletionRequests.id, deletionRequestId));
      if (rider?.authId) await identity.revoke(rider.authId);
    },
  };
}
