import { and, desc, eq, type SQL } from 'drizzle-orm';
import { LAPSED, type CaseKind, type Evidence } from '../../src/lib/contract/case';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { cases, type CaseRow } from '../db/schema/cases';
import { recordEvent } from '../events/events';
import { found } from '../refusal';

interface CaseKey {
  kind: CaseKind;
  userId: string;
  sessionId?: string | null;
  /** For a cause with an id of its own, such as a dispute. It gets one case, ever. */
  onceFor?: string;
}

/** A rider has one case of doubts at a time, whichever trips raised them. */
const aboutOf = ({ kind, sessionId, onceFor }: CaseKey): string =>
  onceFor ?? (kind === 'doubts' ? '' : (sessionId ?? ''));

const matching = (key: CaseKey): SQL | undefined =>
  and(eq(cases.userId, key.userId), eq(cases.kind, key.kind), eq(cases.about, aboutOf(key)));

/** Open or resolved. */
async function latestCase(db: Db, key: CaseKey): Promise<CaseRow | undefined> {
  return (await db.select().from(cases).where(matching(key)).orderBy(desc(cases.seq)).limit(1))[0];
}

/**
 * Call it under the rider's lock. If the case is open already, its evidence is brought up to date.
 * Resolves to whether it is new. Evidence holds ids, times and amounts, and nothing personal.
 */
export async function openCase(
  ctx: Context,
  tx: Db,
  { evidence, dueAt, ...key }: CaseKey & { evidence: Evidence; dueAt?: Date | null },
): Promise<boolean> {
  const latest = await latestCase(tx, key);
  if (latest?.status === 'open') {
    await tx.update(cases).set({ evidence, dueAt }).where(eq(cases.id, latest.id));
    return false;
  }
  if (latest && key.onceFor) return false;

  const { kind, userId, sessionId } = key;
  const openedAt = new Date(ctx.clock.now());
  const [row] = await tx
    .insert(cases)
    .values({ kind, userId, sessionId, about: aboutOf(key), openedAt, dueAt, evidence })
    .returning({ id: cases.id });
  await recordEvent(ctx, tx, { type: 'case.opened', subjectId: found(row).id });
  return true;
}

export async function markResolved(
  ctx: Context,
  tx: Db,
  which: SQL | undefined,
  resolution: { outcome: string; note?: string },
): Promise<void> {
  const resolved = await tx
    .update(cases)
    .set({ ...resolution, status: 'resolved', resolvedAt: new Date(ctx.clock.now()) })
    .where(and(which, eq(cases.status, 'open')))
    .returning({ id: cases.id });
  for (const { id } of resolved) {
    await recordEvent(ctx, tx, { type: 'case.resolved', subjectId: id });
  }
}

/** For a case that no longer needs a person. Does nothing unless it is open. */
export function closeCase(ctx: Context, tx: Db, key: CaseKey): Promise<void> {
  return markResolved(ctx, tx, matching(key), { outcome: LAPSED });
}
