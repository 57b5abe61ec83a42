import type { SQL } from 'drizzle-orm';
import { CASE_OUTCOMES, type InsurerCase } from '../../src/lib/contract/case';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { cases } from '../db/schema/cases';

/** Oldest first, as a queue is worked. */
export async function readCases(
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<Sequenced<InsurerCase>[]> {
  const rows = await db.select().from(cases).where(where).orderBy(cases.seq).limit(limit);
  return rows.map((row) => ({
    ...row,
    openedAt: row.openedAt.toISOString(),
    dueAt: row.dueAt?.toISOString() ?? null,
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
    outcomes: Object.keys(CASE_OUTCOMES[row.kind]),
  }));
}
