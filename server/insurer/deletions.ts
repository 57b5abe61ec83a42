import { desc, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';
import { deletionRequest } from '../../src/lib/contract/account';
import { instant } from '../../src/lib/contract/common';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { deletionRequests } from '../db/schema/privacy';
import { toDeletionRequest } from '../privacy/deletion-view';

export const trackedDeletion = z.object({
  ...deletionRequest.shape,
  erasedAt: z.nullable(instant),
  /** True from the erasure of a rider who had cover until their records are purged. */
  recordsKept: z.boolean(),
});

/** Newest first. */
export async function readDeletions(
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<Sequenced<z.infer<typeof trackedDeletion>>[]> {
  const rows = await db
    .select()
    .from(deletionRequests)
    .where(where)
    .orderBy(desc(deletionRequests.seq))
    .limit(limit);
  return rows.map((row) => ({
    ...toDeletionRequest(row),
    seq: row.seq,
    erasedAt: row.erasedAt?.toISOString() ?? null,
    recordsKept: row.recordsKept,
  }));
}
