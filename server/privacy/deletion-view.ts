import type { DeletionRequest } from '../../src/lib/contract/account';
import type { DeletionRequestRow } from '../db/schema/privacy';

export function toDeletionRequest(row: DeletionRequestRow): DeletionRequest {
  return {
    id: row.id,
    userId: row.userId,
    requestedAt: row.requestedAt.toISOString(),
    status: row.status,
    processAfter: row.processAfter.toISOString(),
  };
}
