import type { Db } from '../db/database';
import { auditLog } from '../db/schema/audit';

export type NewAuditEntry = Omit<typeof auditLog.$inferInsert, 'id' | 'seq'>;

/** Call this in the transaction that makes the change. No free text, and nothing personal. */
export async function recordAudit(db: Db, ...entries: NewAuditEntry[]): Promise<void> {
  await db.insert(auditLog).values(entries);
}
