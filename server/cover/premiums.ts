import type { Readable } from 'node:stream';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Premium } from '../../src/lib/contract/ledger';
import { PREMIUM_KINDS } from '../../src/lib/domain/ledger';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { ledgerEntries } from '../db/schema/billing';
import { sessions } from '../db/schema/sessions';
import { textCell } from '../http/csv';
import { decimalOf, inLocalTime, inUtc, LOCAL_DATE, REFERENCE, SIGNED } from '../ledger/fields';
import { entriesMatching, placeOf, type LedgerFilter } from '../ledger/filter';
import { streamCsv } from '../ledger/stream-csv';

// The bordereau. Its amounts are the ledger's, so they equal the totals and never change. The rest
// is read from the trip, and so goes when that is purged.

const { id, seq, at, sessionId, kind, currency } = ledgerEntries;

const ITS_TRIP = eq(sessions.id, sessionId);
const IS_PREMIUM = inArray(kind, PREMIUM_KINDS);

/** A trip that was voided after its bill covered no time. */
const COVER_TO = sql`case when ${sessions.state} = 'failed' then ${sessions.startedAt} else ${sessions.endedAt} end`;

const FIELDS = {
  at: inUtc(at),
  reference: REFERENCE,
  // A bill rises only from nothing, so a premium is added to only by taking back a credit.
  type: sql<Premium['type']>`case ${kind} when 'bill' then 'original'
    when 'credit_reversal' then 'additional' else 'return' end`,
  holderName: sessions.holderName,
  plate: sessions.plate,
  vin: sessions.vin,
  make: sessions.make,
  model: sessions.model,
  year: sessions.year,
  declaredValue: decimalOf(sessions.declaredValueMinor, sessions.declaredValueCurrency),
  declaredValueCurrency: sessions.declaredValueCurrency,
  coverFrom: inUtc(sessions.startedAt),
  coverTo: inUtc(COVER_TO),
  termsVersion: sessions.termsVersion,
  currency,
  gross: SIGNED.grossPremium,
  tax: SIGNED.tax,
  net: SIGNED.netPremium,
  taxName: sql<string | null>`(${sessions.tax} ->> 'name')`,
  taxPercent: sql<string | null>`(${sessions.tax} ->> 'percent')`,
  kind,
  sessionId,
  id,
};

const TYPED = ['holderName', 'plate', 'vin', 'make', 'model', 'termsVersion', 'taxName'] as const;

const COLUMNS = {
  date: LOCAL_DATE,
  ...FIELDS,
  at: inLocalTime(at),
  coverFrom: inLocalTime(sessions.startedAt),
  coverTo: inLocalTime(COVER_TO),
  ...Object.fromEntries(TYPED.map((name) => [name, textCell(FIELDS[name])])),
};

/** Oldest first. */
export async function readPremiums(
  db: Db,
  filter: LedgerFilter,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Sequenced<Premium>[]> {
  return db
    .select({ ...FIELDS, seq })
    .from(ledgerEntries)
    .leftJoin(sessions, ITS_TRIP)
    .where(and(entriesMatching(filter, await placeOf(db, cursor)), IS_PREMIUM))
    .orderBy(at, seq)
    .limit(limit);
}

export function premiumsCsv(db: Db, filter: LedgerFilter): Promise<Readable> {
  return streamCsv(db, filter, { columns: COLUMNS, only: IS_PREMIUM, join: [sessions, ITS_TRIP] });
}
