import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sendCoverLetter } from '../cover/mail';
import { prepared, type Slots } from '../db/prepared';
import { charges } from '../db/schema/billing';
import { policy } from '../db/schema/policy';
import { users } from '../db/schema/riders';
import { sessions } from '../db/schema/sessions';
import type { Handlers } from '../jobs/jobs';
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

export function mailHandlers(ctx: Context): Pick<Handlers, 'rider-mail'> {
  return {
    async 'rider-mail'({ kind, sessionId }, jobId) {
      if (kind !== 'receipt' && kind !== 'declined' && kind !== 'refunded') {
        return sendCoverLetter(ctx, { kind, sessionId }, jobId);
      }
      const [row] = await selectTrip(ctx.db, { sessionId });
      if (row)
        await deliver(
          ctx,
          row.email,
          TRIP_LETTERS[kind]({ ...row, nowMs: ctx.clock.now() }),
          jobId,
        );
    },
  };
}
