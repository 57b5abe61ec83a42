import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CardName } from '../../src/lib/contract/payment';
import type { EntryKind } from '../../src/lib/domain/ledger';

export interface Entry {
  kind: EntryKind;
  minor: number;
  atMs: number;
  reason: string | null;
  card: CardName | null;
}

/** A session's ledger entries as one column, oldest first. */
export function entriesOf(sessionId: SQLWrapper): SQL<Entry[]> {
  return sql`(select coalesce(json_agg(json_build_object('kind', e.kind, 'minor', e.amount_minor,
      'atMs', extract(epoch from e.at) * 1000, 'reason', e.reason, 'card', e.card) order by e.seq), '[]')
    from ledger_entries e where e.session_id = ${sessionId})`;
}
