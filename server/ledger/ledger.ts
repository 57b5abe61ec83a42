import type { Readable } from 'node:stream';
import { and, isNotNull } from 'drizzle-orm';
import type { LedgerEntry } from '../../src/lib/contract/ledger';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { ledgerEntries } from '../db/schema/billing';
import { textCell } from '../http/csv';
import { decimalOf, inLocalTime, inUtc, LOCAL_DATE, REFERENCE, SIGNED } from './fields';
import { entriesMatching, placeOf, type LedgerFilter } from './filter';
import { streamCsv } from './stream-csv';

const { id, seq, at, sessionId, kind, amountMinor, taxMinor, currency, providerId, reason } =
  ledgerEntries;

const FIELDS = {
  id,
  at: inUtc(at),
  sessionId,
  kind,
  amount: decimalOf(amountMinor),
  currency,
  providerId,
  reason,
  reference: REFERENCE,
};

/** Oldest first. */
export async function readEntries(
  db: Db,
  filter: LedgerFilter,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Sequenced<LedgerEntry>[]> {
  return db
    .select({ ...FIELDS, tax: decimalOf(taxMinor), seq })
    .from(ledgerEntries)
    .where(entriesMatching(filter, await placeOf(db, cursor)))
    .orderBy(at, seq)
    .limit(limit);
}

/**
 * No one signed column could add up to anything useful, since a bill and its payment are the same
 * money. So premiums have one and the money that moved has another, named as the totals are.
 */
export async function ledgerCsv(db: Db, filter: LedgerFilter): Promise<Readable> {
  const [taxed] = await db
    .select({ id })
    .from(ledgerEntries)
    .where(and(entriesMatching(filter), isNotNull(taxMinor)))
    .limit(1);
  const columns = {
    ...FIELDS,
    at: inLocalTime(at),
    reason: textCell(reason),
    date: LOCAL_DATE,
    netPaid: SIGNED.netPaid,
    grossPremium: SIGNED.grossPremium,
    ...(taxed && { tax: SIGNED.tax }),
  };
  return streamCsv(db, filter, { columns });
}
