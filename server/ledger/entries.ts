import { randomUUID } from 'node:crypto';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CardName } from '../../src/lib/contract/payment';
import type { EntryKind } from '../../src/lib/domain/ledger';
import type { Db } from '../db/database';
import { prepared, type Placeholders } from '../db/prepared';
import { ledgerEntries } from '../db/schema/billing';

export interface Entry {
  id: string;
  kind: EntryKind;
  minor: number;
  atMs: number;
  reason: string | null;
  card: CardName | null;
}

export type NewEntry = Omit<typeof ledgerEntries.$inferInsert, 'seq'>;

const insert = prepared((db, entry: Placeholders<NewEntry>) =>
  db.insert(ledgerEntries).values(entry),
);

/** The one write to the ledger. */
export async function addEntry(tx: Db, entry: NewEntry): Promise<Entry> {
  const { id = randomUUID(), kind, amountMinor: minor, at, reason = null, card = null } = entry;
  await insert(tx, { ...entry, id });
  return { id, kind, minor, atMs: at.getTime(), reason, card };
}

/** A session's ledger entries as one column, oldest first. */
export function entriesOf(sessionId: SQLWrapper): SQL<Entry[]> {
  // Nested, or a query of one table would drop the column's table and so name the entry's own id.
  const its = sql`e.session_id = ${sessionId}`;
  return sql`(select coalesce(json_agg(json_build_object('id', e.id, 'kind', e.kind, 'minor', e.amount_minor,
      'atMs', extract(epoch from e.at) * 1000, 'reason', e.reason, 'card', e.card) order by e.seq), '[]')
    from ledger_entries e where ${its})`;
}
