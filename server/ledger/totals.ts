import { sql } from 'drizzle-orm';
import type { PeriodTotals } from '../../src/lib/contract/ledger';
import { balanceOf } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { ledgerEntries } from '../db/schema/billing';
import { entriesMatching, type Period } from './filter';

/** An entry is dated inside a transaction, and none stays open for this long. */
const CLOSES_AFTER_MS = MINUTE_MS;

export async function readTotals({ db, clock }: Context, period: Period): Promise<PeriodTotals> {
  const closed = period.to !== undefined && period.to.getTime() + CLOSES_AFTER_MS <= clock.now();
  const { currency, kind, amountMinor, taxMinor } = ledgerEntries;
  const sums = await db
    .select({
      currency,
      kind,
      minor: sql`sum(${amountMinor})`.mapWith(Number),
      taxMinor: sql<string | null>`sum(${taxMinor})`,
    })
    .from(ledgerEntries)
    .where(entriesMatching(period))
    .groupBy(currency, kind);
  const totals = [...new Set(sums.map((sum) => sum.currency))].sort().map((code) => {
    const its = sums.filter((sum) => sum.currency === code);
    const balance = balanceOf(its);
    const taxed = its.filter((sum) => sum.taxMinor !== null);
    const tax = balanceOf(taxed.map((sum) => ({ ...sum, minor: Number(sum.taxMinor) })));
    const decimal = (minor: number): string =>
      (minor < 0 ? '-' : '') + toDecimal(money(Math.abs(minor), code));
    return {
      currency: code,
      billed: decimal(balance.billedMinor),
      credited: decimal(balance.creditedMinor),
      grossPremium: decimal(balance.dueMinor),
      tax: taxed.length > 0 ? decimal(tax.dueMinor) : null,
      netPremium: decimal(balance.dueMinor - tax.dueMinor),
      paid: decimal(balance.capturedMinor),
      refunded: decimal(balance.refundedMinor),
      chargedBack: decimal(balance.chargedBackMinor),
      netPaid: decimal(balance.netPaidMinor),
    };
  });
  return { closed, totals };
}
