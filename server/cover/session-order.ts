import { and, desc, eq, lt, lte, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { afterCursor } from '../db/paging';
import { charges } from '../db/schema/billing';
import { sessions } from '../db/schema/sessions';
import { invalidField } from '../refusal';

interface Listed {
  seq: number;
  startedAt: string | null;
}

/** The order of a list of sessions, in SQL and out of it, and the condition for one page of it. */
export interface SessionOrder {
  /** What a cursor counts by. */
  seq: PgColumn;
  by: SQL[];
  compare: (one: Listed, other: Listed) => number;
  afterCursor?: SQL;
}

const bySeq: SessionOrder['compare'] = (one, other) => other.seq - one.seq;

function lastAddedFirst(table: { seq: PgColumn }, cursor?: string): SessionOrder {
  const after = afterCursor(table, cursor, 'newest');
  return { seq: table.seq, by: [desc(table.seq)], compare: bySeq, afterCursor: after };
}

export const newestFirst = (cursor?: string): SessionOrder => lastAddedFirst(sessions, cursor);

/** For the few trips whose charge failed. In any other order, each page would sort them all. */
export const lastBilledFirst = (cursor?: string): SessionOrder => lastAddedFirst(charges, cursor);

async function afterStartOf(db: Db, cursor: number): Promise<SQL | undefined> {
  const { startedAt, seq } = sessions;
  const [last] = await db.select({ startedAt }).from(sessions).where(eq(seq, cursor));
  if (!last?.startedAt) {
    const message = 'Its session is no longer listed. Ask for the first page again.';
    throw invalidField('cursor', message);
  }
  return and(lte(startedAt, last.startedAt), or(lt(startedAt, last.startedAt), lt(seq, cursor)));
}

/** For the sessions of a period. In any other order, each page would read the whole period. */
export async function lastStartedFirst(db: Db, cursor?: string): Promise<SessionOrder> {
  const startOf = ({ startedAt }: Listed): number => Date.parse(startedAt ?? '');
  return {
    seq: sessions.seq,
    by: [desc(sessions.startedAt), desc(sessions.seq)],
    compare: (one, other) => startOf(other) - startOf(one) || bySeq(one, other),
    afterCursor: cursor === undefined ? undefined : await afterStartOf(db, Number(cursor)),
  };
}
