import { and, eq, gt, gte, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { LedgerEntry, PeriodTotals } from '../../src/lib/contract/ledger';
import { balanceOf } from '../../src/lib/domain/ledger';
import { currenciesWithExponent, money, toDecimal } from '../../src/lib/domain/money';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { ledgerEntries } from '../db/schema/billing';
import { found } from '../refusal';

/** An entry is dated inside a transaction, and none stays open for this long. */
const CLOSES_AFTER_MS = MINUTE_MS;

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

export async function readTotals({ db, clock }: Context, period: Period): Promise<PeriodTotals> {
  const closed = period.to !== undefined && period.to.getTime() + CLOSES_AFTER_MS <= clock.now();
  const sums = await db
    .select({ currency, kind, minor: sql`sum(${amountMinor})`.mapWith(Number) })
    .from(ledgerEntries)
    .where(entriesMatching(period))
    .groupBy(currency, kind);
  const totals = [...new Set(sums.map((sum) => sum.currency))].sort().map((code) => {
    const balance = balanceOf(sums.filter((sum) => sum.currency === code));
    const decimal = (minor: number): string =>
      (minor < 0 ? '-' : '') + toDecimal(money(Math.abs(minor), code));
    return {
      currency: code,
      billed: decimal(balance.billedMinor),
      credited: decimal(balance.creditedMinor),
      paid: decimal(balance.capturedMinor),
      refunded: decimal(balance.refundedMinor),
      chargedBack: decimal(balance.chargedBackMinor),
      netPaid: decimal(balance.netPaidMinor),
    };
  });
  return { closed, totals };
}
