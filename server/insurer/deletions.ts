import { desc, eq, type SQL } from 'drizzle-orm';
import type { TrackedDeletion } from '../../src/lib/contract/back-office';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { deletionRequests } from '../db/schema/privacy';
import { toDeletionRequest } from '../privacy/request';

/** Newest first. */
export async function readDeletions(
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<Sequenced<TrackedDeletion>[]> {
  const rows = await db
    .select()
    .from(deletionRequests)
    .where(where)
    .orderBy(desc(deletionRequests.seq))
    .limit(limit);
  return rows.map((row) => ({
    ...toDeletionRequest(row),
    seq: row.seq,
    notify: row.notify,
    erasedAt: row.erasedAt?.toISOString() ?? null,
    recordsKept: row.recordsKept,
  }));
}

export async function readDeletionOf(db: Db, userId: string): Promise<TrackedDeletion | null> {
  return (await readDeletions(db, eq(deletionRequests.userId, userId), 1))[0] ?? null;
}
