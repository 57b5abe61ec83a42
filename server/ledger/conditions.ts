import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// Conditions for other folders' queries, so that none has to know billing's tables.

/** The rider has a trip that was declined and is still unpaid. It blocks activation. */
export function hasDebt(userId: SQLWrapper | string): SQL<boolean> {
  return sql`exists (select from charges c where ${sql`c.user_id = ${userId}`} and c.debt_reason is not null)`;
}

export function moneyMovedFor(sessionId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from ledger_entries e where ${sql`e.session_id = ${sessionId}`} and e.kind = 'payment')`;
}
