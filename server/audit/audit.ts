import type { Db } from '../db/database';
import { auditLog } from '../db/schema/audit';

/** Call this in the transaction that makes the change. No free text, and nothing personal. */
export async function recordAudit(
  db: Db,
  ...entries: Omit<typeof auditLog.$inferInsert, 'id' | 'seq'>[]
): Promise<void> {
  await db.insert(auditLog).values(entries);
}
