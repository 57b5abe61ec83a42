import { and, desc, eq, ne } from 'drizzle-orm';
import type { RiderRecord } from '../../src/lib/contract/rider-record';
import { WORTH_OF_A_DAY, type Doubt } from '../../src/lib/domain/tour/allowance';
import type { Db } from '../db/database';
import { doubts } from '../db/schema/sessions';

const MOST_LISTED = 100;

export function toDoubt(row: typeof doubts.$inferSelect): RiderRecord['doubts'][number] {
  const { sessionId, kind, at, worth, counted } = row;
  const worthDays = Math.round((100 * worth) / WORTH_OF_A_DAY) / 100;
  return { sessionId, kind, at: at.toISOString(), worthDays, counted };
}

/** The rider's latest doubts, newest first. */
export async function listDoubts(db: Db, userId: string): Promise<RiderRecord['doubts']> {
  const own = eq(doubts.userId, userId);
  const rows = await db
    .select()
    .from(doubts)
    .where(own)
    .orderBy(desc(doubts.at))
    .limit(MOST_LISTED);
  return rows.map(toDoubt);
}

export async function raiseDoubt(tx: Db, userId: string, { atMs, ...doubt }: Doubt): Promise<void> {
  await tx.insert(doubts).values({ ...doubt, userId, at: new Date(atMs) });
}

export async function withdrawDoubt(tx: Db, sessionId: string): Promise<void> {
  await tx.delete(doubts).where(and(eq(doubts.sessionId, sessionId), ne(doubts.kind, 'late_off')));
}

export async function restartAllowance(tx: Db, userId: string): Promise<void> {
  await tx.update(doubts).set({ counted: false }).where(eq(doubts.userId, userId));
}
