import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { cases } from '../db/schema/cases';
import { readHolds } from '../holds/holds';

/** For the export. The insurer's notes are about the rider, so they are in it. */
export async function casesAndHoldsOf(
  db: Db,
  userId: string,
): Promise<{ holds: object[]; cases: object[] }> {
  const { id, kind, sessionId, status, openedAt, evidence, outcome, note, resolvedAt } = cases;
  return {
    holds: await readHolds(db, userId),
    cases: await db
      .select({ id, kind, sessionId, status, openedAt, evidence, outcome, note, resolvedAt })
      .from(cases)
      .where(eq(cases.userId, userId))
      .orderBy(cases.seq),
  };
}

/** For a rider of whom no trip is kept any more. Call it under the rider's lock. */
export async function eraseCases(tx: Db, userId: string): Promise<void> {
  await tx.delete(cases).where(eq(cases.userId, userId));
}
