import { and, desc, eq } from 'drizzle-orm';
import { DAY_MS } from '../../src/lib/domain/time';
import { openCase } from '../cases/cases';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { doubts, type SessionRow } from '../db/schema/sessions';
import { placeHold } from '../holds/holds';

type DoubtKind = typeof doubts.$inferSelect.kind;

const WINDOW_MS = 90 * DAY_MS;
const DOUBTS_FOR_A_CASE = 3;
const DOUBTS_FOR_A_HOLD = 6;
const MOST_LISTED = 100;

export interface Doubt {
  sessionId: string;
  kind: DoubtKind;
  at: string;
  /** False once the insurer has resolved a case about it. */
  counted: boolean;
}

/** The rider's latest doubts, newest first. */
export async function listDoubts(db: Db, userId: string): Promise<Doubt[]> {
  const rows = await db
    .select({
      sessionId: doubts.sessionId,
      kind: doubts.kind,
      at: doubts.at,
      counted: doubts.counted,
    })
    .from(doubts)
    .where(eq(doubts.userId, userId))
    .orderBy(desc(doubts.at))
    .limit(MOST_LISTED);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

/** Call it under the rider's lock. */
export async function raiseDoubt(
  ctx: Context,
  tx: Db,
  { id: sessionId, tourId, userId, restoredAt }: SessionRow,
  kind: DoubtKind,
  atMs = ctx.clock.now(),
): Promise<void> {
  // What the database forgot is not held against the rider.
  if (restoredAt) return;
  const raised = await tx
    .insert(doubts)
    .values({ tourId: tourId ?? sessionId, sessionId, userId, kind, at: new Date(atMs) })
    .onConflictDoNothing()
    .returning({ at: doubts.at });
  if (raised.length === 0) return;

  const recent = (await listDoubts(tx, userId))
    .filter(({ counted, at }) => counted && Date.parse(at) > atMs - WINDOW_MS)
    .map(({ sessionId, kind, at }) => ({ sessionId, kind, at }));
  if (recent.length < DOUBTS_FOR_A_CASE) return;
  await openCase(ctx, tx, { kind: 'doubts', userId, sessionId, evidence: { doubts: recent } });
  if (recent.length >= DOUBTS_FOR_A_HOLD) await placeHold(ctx, tx, { userId, cause: 'doubts' });
}

/** For the resolution of a case of doubts, under the rider's lock. */
export async function restartDoubts(tx: Db, userId: string): Promise<void> {
  await tx
    .update(doubts)
    .set({ counted: false })
    .where(and(eq(doubts.userId, userId), eq(doubts.counted, true)));
}
