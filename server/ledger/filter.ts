import { and, eq, gt, gte, lt, lte, or, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { ledgerEntries } from '../db/schema/billing';
import { found } from '../refusal';

export interface Period {
  from?: Date;
  to?: Date;
}
export interface LedgerFilter extends Period {
  sessionId?: string;
}

const { seq, at, sessionId } = ledgerEntries;

/** An entry's place in the ledger, which is ordered by these. */
export const PLACE = { at, seq };
export interface Place {
  at: Date;
  seq: number;
}

/** Each bound is also given on `at` alone, which the planner can estimate. */
export function entriesMatching(
  filter: LedgerFilter,
  after?: Place,
  last?: Place,
): SQL | undefined {
  return and(
    filter.from && gte(at, filter.from),
    filter.to && lt(at, filter.to),
    filter.sessionId ? eq(sessionId, filter.sessionId) : undefined,
    after && and(gte(at, after.at), or(gt(at, after.at), gt(seq, after.seq))),
    last && and(lte(at, last.at), or(lt(at, last.at), lte(seq, last.seq))),
  );
}

/** The place of the entry that a list's cursor names. */
export async function placeOf(db: Db, cursor: string | undefined): Promise<Place | undefined> {
  if (cursor === undefined) return undefined;
  const named = eq(seq, Number(cursor));
  return found((await db.select(PLACE).from(ledgerEntries).where(named))[0]);
}
