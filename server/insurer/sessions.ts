import { eq } from 'drizzle-orm';
import type { SessionRecord } from '../../src/lib/contract/insured-session';
import type { Context } from '../context';
import { readInsuredSession, readTransitions } from '../cover/insured-sessions';
import { profiles, users } from '../db/schema/riders';
import { pastProfileOf } from '../profile/past-profiles';
import { toHolder } from '../profile/profile';
import { found } from '../refusal';

/** All that is needed to answer a dispute or a claim. */
export async function readSessionRecord(ctx: Context, id: string): Promise<SessionRecord> {
  const insured = found(await readInsuredSession(ctx, id));
  const [rider] = await ctx.db
    .select({ profile: profiles, email: users.email })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, insured.userId));
  const asStarted = await pastProfileOf(ctx.db, insured.userId, insured.seq);
  return {
    ...insured,
    holder: rider ? toHolder(ctx, { ...rider.profile, ...asStarted }, rider.email) : null,
    transitions: await readTransitions(ctx.db, id),
  };
}
