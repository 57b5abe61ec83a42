import { and, desc, eq, type SQL } from 'drizzle-orm';
import { LAPSED, type CaseKind, type Evidence } from '../../src/lib/contract/case';
import type { HoldCause } from '../../src/lib/contract/hold';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { cases, type CaseRow } from '../db/schema/cases';
import { recordEvent } from '../events/events';
import { liftHold, placeHold } from '../holds/holds';
import { found } from '../refusal';

interface CaseKey {
  kind: CaseKind;
  userId: string;
  sessionId?: string | null;
  /** For a cause with an id of its own, such as a dispute. It gets one case, ever. */
  onceFor?: string;
}

const aboutOf = ({ sessionId, onceFor }: CaseKey): string => onceFor ?? sessionId ?? '';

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

const HOLDS: Partial<Record<CaseKind, { cause: HoldCause; reason: string }>> = {
  unconfirmed_cover: {
    cause: 'doubts',
    reason:
      'No phone confirmed one of your trips, and the insurer has to decide whether it is billed.',
  },
  doubts: {
    cause: 'doubts',
    reason: 'Several of your trips were switched off or cancelled late, or never confirmed.',
  },
  chargeback: {
    cause: 'chargeback',
    reason: 'A payment for one of your trips was disputed with your bank.',
  },
};

/** Puts the rider on hold in the name of this case, unless it has a hold already. */
export function placeHoldOf(ctx: Context, tx: Db, { id, kind, userId }: CaseRow): Promise<void> {
  return placeHold(ctx, tx, { ...found(HOLDS[kind]), userId, caseId: id });
}

export async function holdForCase(ctx: Context, tx: Db, key: CaseKey): Promise<void> {
  await placeHoldOf(ctx, tx, found(await latestCase(tx, key)));
}

/** Its hold, if it has one, stays. */
export async function markResolved(
  ctx: Context,
  tx: Db,
  id: string,
  resolution: { outcome: string; note?: string },
): Promise<void> {
  await tx
    .update(cases)
    .set({ ...resolution, status: 'resolved', resolvedAt: new Date(ctx.clock.now()) })
    .where(eq(cases.id, id));
  await recordEvent(ctx, tx, { type: 'case.resolved', subjectId: id });
}

/** For a case that no longer needs a person. Its hold goes too. Does nothing unless it is open. */
export async function closeCase(ctx: Context, tx: Db, key: CaseKey): Promise<void> {
  const latest = await latestCase(tx, key);
  if (latest?.status !== 'open') return;
  await markResolved(ctx, tx, latest.id, { outcome: LAPSED });
  await liftHold(ctx, tx, key.userId, { caseId: latest.id });
}
