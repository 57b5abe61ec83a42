import { and, gte, lt, or, sql } from 'drizzle-orm';
import type { PeriodTotals } from '../../src/lib/contract/ledger';
import { balanceOf } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { ledgerEntries, ledgerHours } from '../db/schema/billing';
import { entriesMatching, type Period } from './ledger';

/** An entry is dated inside a transaction, and none stays open for this long. */
const CLOSES_AFTER_MS = MINUTE_MS;

/** One statement, so a reader sees the rows from before it or those from after. */
export async function foldHours(db: Db): Promise<false> {
  await db.execute(sql`
    with taken as (
      delete from ledger_hours
      where (select pg_try_advisory_xact_lock(hashtext('ledger_hours')))
        and hour = any(array(select distinct hour from ledger_hours where not folded))
      returning hour, currency, kind, amount_minor)
    insert into ledger_hours (hour, currency, kind, amount_minor, folded)
    select hour, currency, kind, sum(amount_minor), true from taken
    group by hour, currency, kind order by hour`);
  return false;
}

const toHour = (round: (hours: number) => number, at?: Date): Date | undefined =>
  at && new Date(round(at.getTime() / HOUR_MS) * HOUR_MS);

/** Whole hours come from their sums, and only the period's ragged ends from its entries. */
function readSums(db: Db, period: Period) {
  const [from, to] = [toHour(Math.ceil, period.from), toHour(Math.floor, period.to)];
  const { hour } = ledgerHours;
  const amountsIn = (table: typeof ledgerHours | typeof ledgerEntries) =>
    db.select({ currency: table.currency, kind: table.kind, minor: table.amountMinor }).from(table);
  // Each end has both of its bounds, or the planner would read all that lies between them.
  const ends = or(
    from && entriesMatching({ from: period.from, to: from }),
    to && entriesMatching({ from: to, to: period.to }),
  );
  const amounts = amountsIn(ledgerHours)
    .where(and(from && gte(hour, from), to && lt(hour, to)))
    .unionAll(
      amountsIn(ledgerEntries).where(ends ? and(entriesMatching(period), ends) : sql`false`),
    )
    .as('amounts');
  const { currency, kind, minor } = amounts;
  return db
    .select({ currency, kind, minor: sql`sum(${minor})`.mapWith(Number) })
    .from(amounts)
    .groupBy(currency, kind);
}

export async function readTotals({ db, clock }: Context, period: Period): Promise<PeriodTotals> {
  const closed = period.to !== undefined && period.to.getTime() + CLOSES_AFTER_MS <= clock.now();
  const sums = await readSums(db, period);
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
