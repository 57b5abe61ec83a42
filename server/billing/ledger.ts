import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { LedgerEntry, PeriodTotals } from '../../src/lib/contract/ledger';
import { balanceOf } from '../../src/lib/domain/ledger';
import { currenciesWithExponent, money, toDecimal } from '../../src/lib/domain/money';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { ledgerEntries } from '../db/schema/billing';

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

export const LEDGER_ORDER = sql`${at}, ${seq}`;

/** An entry's place in `LEDGER_ORDER`, to compare that with. */
export function placeOf(entrySeq: number): SQL {
  return sql`(select e.at, e.seq from ledger_entries e where e.seq = ${entrySeq})`;
}

/** `afterSeq` stands in for `from`: given both, the index might be read from the earlier. */
export function entriesMatching(filter: LedgerFilter, afterSeq?: number): SQL | undefined {
  return and(
    afterSeq === undefined
      ? filter.from && gte(at, filter.from)
      : sql`(${LEDGER_ORDER}) > ${placeOf(afterSeq)}`,
    filter.to && lt(at, filter.to),
    filter.sessionId ? eq(sessionId, filter.sessionId) : undefined,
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
export function readEntries(
  db: Db,
  filter: LedgerFilter,
  { afterSeq, limit }: { afterSeq?: number; limit: number },
): Promise<Sequenced<LedgerEntry>[]> {
  return db
    .select({ ...ENTRY_FIELDS, seq })
    .from(ledgerEntries)
    .where(entriesMatching(filter, afterSeq))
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
