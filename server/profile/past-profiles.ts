import { and, desc, eq, gte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { pastProfiles, profiles } from '../db/schema/riders';
import { sessions } from '../db/schema/sessions';

/** Keeps the profile that the rider's sessions so far started with. Call it before changing it. */
export async function archiveProfile(tx: Db, userId: string): Promise<void> {
  const [current] = await tx
    .select({ profile: profiles, lastSessionSeq: sessions.seq })
    .from(profiles)
    .innerJoin(sessions, eq(sessions.userId, profiles.userId))
    .where(eq(profiles.userId, userId))
    .orderBy(desc(sessions.seq))
    .limit(1);
  if (!current) return;
  // A second change with no session in between replaces a profile that no session had.
  await tx
    .insert(pastProfiles)
    .values({ ...current.profile, lastSessionSeq: current.lastSessionSeq })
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
  const itsSessions = tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      sql`${sessions.userId} = ${userId} and ${sessions.seq} between ${previousSeq} + 1 and ${pastProfiles.lastSessionSeq}`,
    );
  await tx.delete(pastProfiles).where(and(eq(pastProfiles.userId, userId), notExists(itsSessions)));
}
