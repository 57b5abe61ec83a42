import { eq } from 'drizzle-orm';
import { balanceOf } from '../../src/lib/domain/ledger';
import { entriesOf } from '../ledger/entries';
import type { Context } from '../context';
import { prepared, type Slots } from '../db/prepared';
import { policy } from '../db/schema/policy';
import { users } from '../db/schema/riders';
import { sessions } from '../db/schema/sessions';
import type { CoverLetterKind } from '../mail/cover-letter-kind';
import { deliver } from '../mail/deliver';
import { COVER_LETTERS } from './letters';
import { readOpenSessions } from './open-sessions';
import { asOf, isOpen } from './session-state';

const selectTrip = prepared((db, { sessionId }: Slots<{ sessionId: string }>) =>
  db
    .select({ email: users.email, session: sessions, entries: entriesOf(sessions.id), policy })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .crossJoin(policy)
    .where(eq(sessions.id, sessionId)),
);

export async function sendCoverLetter(
  ctx: Context,
  { kind, sessionId }: { kind: CoverLetterKind; sessionId: string },
  jobId: string,
): Promise<void> {
  const [row] = await selectTrip(ctx.db, { sessionId });
  if (!row) return;
  const { userId, vehicleId } = row.session;
  const open = await readOpenSessions(ctx.db, userId);
  const nowMs = ctx.clock.now();
  const others = open
    .filter((other) => other.vehicleId === vehicleId && other.id !== sessionId)
    .map((other) => asOf(other, nowMs))
    .filter(isOpen);
  const { billedMinor } = balanceOf(row.entries);
  const trip = {
    session: asOf(row.session, nowMs),
    billedMinor,
    others,
    policy: row.policy,
    nowMs,
  };
  await deliver(ctx, row.email, COVER_LETTERS[kind](trip), jobId);
}
