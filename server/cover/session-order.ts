import { and, desc, eq, lt, lte, or, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { afterCursor } from '../db/paging';
import { sessions } from '../db/schema/sessions';
import { Refusal } from '../refusal';

interface Listed {
  seq: number;
  startedAt: string | null;
}

/** The order of a list of sessions, in SQL and out of it, and the condition for one page of it. */
export interface SessionOrder {
  by: SQL[];
  compare: (one: Listed, other: Listed) => number;
  afterCursor?: SQL;
}

const bySeq: SessionOrder['compare'] = (one, other) => other.seq - one.seq;

export function newestFirst(cursor?: string): SessionOrder {
  const after = afterCursor(sessions, cursor, 'newest');
  return { by: [desc(sessions.seq)], compare: bySeq, afterCursor: after };
}

async function afterStartOf(db: Db, cursor: number): Promise<SQL | undefined> {
  const { startedAt, seq } = sessions;
  const [last] = await db.select({ startedAt }).from(sessions).where(eq(seq, cursor));
  if (!last?.startedAt) {
    const message = 'Its session is no longer listed. Ask for the first page again.';
    throw new Refusal('invalid_input', [{ field: 'cursor', message }]);
  }
  return and(lte(startedAt, last.startedAt), or(lt(startedAt, last.startedAt), lt(seq, cursor)));
}

/** For the sessions of a period. In any other order, each page would read the whole period. */
export async function lastStartedFirst(db: Db, cursor?: string): Promise<SessionOrder> {
  const startOf = ({ startedAt }: Listed): number => Date.parse(startedAt ?? '');
  return {
    by: [desc(sessions.startedAt), desc(sessions.seq)],
    compare: (one, other) => startOf(other) - startOf(one) || bySeq(one, other),
    afterCursor: cursor === undefined ? undefined : await afterStartOf(db, Number(cursor)),
  };
}
