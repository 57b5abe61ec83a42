import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Payment } from '../../src/lib/contract/payment';

// Conditions for other folders' queries, so that none has to know billing's tables.

const anyCharge = (where: SQL): SQL<boolean> => sql`exists (select from charges c where ${where})`;

/** The rider has a trip that was declined and is still unpaid. It blocks activation. */
export function hasDebt(userId: SQLWrapper | string): SQL<boolean> {
  return anyCharge(sql`c.user_id = ${userId} and c.debt_reason is not null`);
}

export function hasChargeStatus(
  sessionId: SQLWrapper,
  status: NonNullable<Payment['chargeStatus']>,
): SQL<boolean> {
  return anyCharge(sql`c.session_id = ${sessionId} and c.status = ${status}`);
}

export function moneyMovedFor(sessionId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from ledger_entries e where ${sql`e.session_id = ${sessionId}`} and e.kind = 'payment')`;
}
