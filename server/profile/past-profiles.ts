import { and, eq, gte, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { hasSessionWithin, lastSessionSeq } from '../cover/queries';
import type { Db } from '../db/database';
import { pastProfiles, profiles } from '../db/schema/riders';

/** Keeps the profile that the rider's sessions so far started with. Call it before changing it. */
export async function archiveProfile(tx: Db, userId: string): Promise<void> {
  const seq = await lastSessionSeq(tx, userId);
  const [current] = await tx.select().from(profiles).where(eq(profiles.userId, userId));
  if (!current || seq === undefined) return;
  // A second change with no session in between replaces a profile that no session had.
  await tx
    .insert(pastProfiles)
    .values({ ...current, lastSessionSeq: seq })
    .onConflictDoNothing();
}

/** The profile that a session started with, if it has been changed since. */
export async function pastProfileOf(
  db: Db,
  userId: string,
  sessionSeq: number,
): Promise<typeof pastProfiles.$inferSelect | undefined> {
  const [row] = await db
    .select()
    .from(pastProfiles)
    .where(and(eq(pastProfiles.userId, userId), gte(pastProfiles.lastSessionSeq, sessionSeq)))
    .orderBy(pastProfiles.lastSessionSeq)
    .limit(1);
  return row;
}

/** Deletes the past profiles whose sessions have all been deleted. */
export async function dropUnusedPastProfiles(tx: Db, userId: string): Promise<void> {
  const earlier = alias(pastProfiles, 'earlier');
  const previousSeq = tx
    .select({ seq: sql`coalesce(max(${earlier.lastSessionSeq}), 0)` })
    .from(earlier)
    .where(
      sql`${earlier.userId} = ${userId} and ${earlier.lastSessionSeq} < ${pastProfiles.lastSessionSeq}`,
    );
  const used = hasSessionWithin(userId, previousSeq, pastProfiles.lastSessionSeq);
  await tx.delete(pastProfiles).where(and(eq(pastProfiles.userId, userId), not(used)));
}
