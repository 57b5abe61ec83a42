import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';

type Decided = 'status' | 'rejectionReason' | 'hourlyRateMinor' | 'dailyCapMinor' | 'currency';

/** Saves what the insurer decided as the vehicle's next revision. Call it under the rider's lock. */
export async function saveDecision(
  tx: Db,
  { id, revision }: VehicleRow,
  decided: Partial<Pick<VehicleRow, Decided>>,
): Promise<void> {
  await tx
    .update(vehicles)
    .set({ ...decided, revision: revision + 1 })
    .where(eq(vehicles.id, id));
}
