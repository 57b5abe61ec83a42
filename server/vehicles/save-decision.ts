import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';
import { toApprovedVersion } from './last-approved';

type Decided = 'status' | 'rejectionReason' | 'hourlyRateMinor' | 'dailyCapMinor' | 'currency';

/** Saves what the insurer decided as the vehicle's next revision. Call it under the rider's lock. */
export async function saveDecision(
  tx: Db,
  before: VehicleRow,
  decided: Partial<Pick<VehicleRow, Decided>>,
  now: Date,
): Promise<void> {
  const after = { ...before, ...decided };
  // New rates alone are no new approval.
  const at = (decided.status ? undefined : before.lastApproved?.at) ?? now.toISOString();
  const lastApproved =
    after.status === 'approved' ? toApprovedVersion(after, at) : before.lastApproved;
  await tx
    .update(vehicles)
    .set({ ...decided, lastApproved, revision: before.revision + 1 })
    .where(eq(vehicles.id, before.id));
}
