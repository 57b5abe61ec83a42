import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { balanceOf, netCostMinorOf } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import type { Db } from '../db/database';
import { charges, ledgerEntries } from '../db/schema/billing';

export interface MonthCost {
  /** `YYYY-MM`. */
  month: string;
  currency: string;
  amount: string;
}

/** What trips cost in the end, newest month first. `trips` is a query for their `id` and `month`. */
export async function netCostsByMonth(db: Db, trips: SQLWrapper): Promise<MonthCost[]> {
  const { kind, currency, amountMinor, sessionId } = ledgerEntries;
  const month = sql<string>`trips.month`;
  // Other trips cost their bills less credits, and so can be added up together.
  const disputed: SQL<string | null> =
    sql`case when ${charges.status} = 'charged_back' then ${sessionId} end`;
  const sums = await db
    .select({ month, currency, disputed, kind, minor: sql`sum(${amountMinor})`.mapWith(Number) })
    .from(sql`${trips} as trips (id, month)`)
    .innerJoin(charges, eq(charges.sessionId, sql`trips.id`))
    .innerJoin(ledgerEntries, eq(sessionId, charges.sessionId))
    .groupBy(month, currency, disputed, kind)
    .orderBy(sql`${month} desc`, currency);

  const months = new Map<string, typeof sums>();
  for (const sum of sums) {
    const key = `${sum.month} ${sum.currency}`;
    months.set(key, [...(months.get(key) ?? []), sum]);
  }
  return [...months].map(([key, its]) => {
    const [month = '', currency = ''] = key.split(' ');
    const minor = [...new Set(its.map((sum) => sum.disputed))].reduce((total, trip) => {
      const balance = balanceOf(its.filter((sum) => sum.disputed === trip));
      return total + (trip ? netCostMinorOf(balance) : balance.dueMinor);
    }, 0);
    return { month, currency, amount: toDecimal(money(minor, currency)) };
  });
}
