import { sql } from 'drizzle-orm';
import type { PeriodTotals } from '../../src/lib/contract/ledger';
import { balanceOf } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { ledgerEntries } from '../db/schema/billing';
import { entriesMatching, type Period } from './ledger';

/** An entry is dated inside a transaction, and none stays open for this long. */
const CLOSES_AFTER_MS = MINUTE_MS;

export async function readTotals({ db, clock }: Context, period: Period): Promise<PeriodTotals> {
  const closed = period.to !== undefined && period.to.getTime() + CLOSES_AFTER_MS <= clock.now();
  const { currency, kind, amountMinor } = ledgerEntries;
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
