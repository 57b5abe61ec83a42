import { and, eq, gt, gte, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { LedgerEntry } from '../../src/lib/contract/ledger';
import { currenciesWithExponent } from '../../src/lib/domain/money';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { ledgerEntries } from '../db/schema/billing';
import { found } from '../refusal';

export interface Period {
  from?: Date;
  to?: Date;
}
export interface LedgerFilter extends Period {
  sessionId?: string;
}

const { id, seq, at, sessionId, kind, amountMinor, currency, providerId, reason } = ledgerEntries;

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

const hasExponent = (exponent: number): SQL =>
  sql`${currency} = any(${`{${currenciesWithExponent(exponent).join()}}`}::text[])`;

/** The database writes each field as the API shows it, so that a long CSV costs this process little. */
export const ENTRY_FIELDS = {
  id,
  at: sql<string>`to_char(${at} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  sessionId,
  kind,
  amount: sql<string>`(${amountMinor} * case when ${hasExponent(0)} then 1
    when ${hasExponent(3)} then 0.001 else 0.01 end)::text`,
  currency,
  providerId,
  reason,
};

/** Oldest first. */
export async function readEntries(
  db: Db,
  filter: LedgerFilter,
  { afterSeq, limit }: { afterSeq?: number; limit: number },
): Promise<Sequenced<LedgerEntry>[]> {
  const after =
    afterSeq === undefined
      ? undefined
      : found((await db.select(PLACE).from(ledgerEntries).where(eq(seq, afterSeq)))[0]);
  return db
    .select({ ...ENTRY_FIELDS, seq })
    .from(ledgerEntries)
    .where(entriesMatching(filter, after))
    .orderBy(at, seq)
    .limit(limit);
}
