import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type Slots } from '../db/prepared';
import { charges } from '../db/schema/billing';
import { policy } from '../db/schema/policy';
import { deletionRequests } from '../db/schema/privacy';
import { users } from '../db/schema/riders';
import { sessions } from '../db/schema/sessions';
import type { Handlers } from '../jobs/jobs';
import { deletionLetter } from './deletion-letter';
import { deliver } from './deliver';
import { TRIP_LETTERS } from './trip-letters';

const selectTrip = prepared((db, { sessionId }: Slots<{ sessionId: string }>) =>
  db
    .select({ email: users.email, session: sessions, charge: charges, policy })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(charges, eq(charges.sessionId, sessions.id))
    .crossJoin(policy)
    .where(eq(sessions.id, sessionId)),
);

export function mailHandlers(ctx: Context): Pick<Handlers, 'rider-mail' | 'deletion-mail'> {
  return {
    async 'rider-mail'({ kind, sessionId }, jobId) {
      const [row] = await selectTrip(ctx.db, { sessionId });
      if (row)
        await deliver(
          ctx,
          row.email,
          TRIP_LETTERS[kind]({ ...row, nowMs: ctx.clock.now() }),
          jobId,
        );
    },

    async 'deletion-mail'({ deletionRequestId }, jobId) {
      const [row] = await ctx.db
        .select({ email: users.email, request: deletionRequests, policy })
        .from(deletionRequests)
        .innerJoin(users, eq(users.id, deletionRequests.userId))
        .crossJoin(policy)
        .where(eq(deletionRequests.id, deletionRequestId));
      if (row) await deliver(ctx, row.email, deletionLetter(row.request, row.policy), jobId);
    },
  };
}
