import { and, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { vehicles } from '../db/schema/vehicles';
import { recordEvent } from '../events/events';
import { heldBy } from './find-vehicle';

/**
 * For a rider who now says that they are someone else. No decision read before then can be made,
 * and what was approved goes back to the insurer. Running cover is not touched.
 */
export async function reviewVehiclesAgain(ctx: Context, tx: Db, userId: string): Promise<void> {
  await tx
    .update(vehicles)
    .set({ revision: sql`${vehicles.revision} + 1` })
    .where(heldBy(userId));
  const submittedAt = new Date(ctx.clock.now());
  const resubmitted = await tx
    .update(vehicles)
    .set({ status: 'pending', hourlyRateMinor: null, dailyCapMinor: null, submittedAt })
    .where(and(heldBy(userId), inArray(vehicles.status, ['approved', 'pending'])))
    .returning({ id: vehicles.id });
  for (const { id } of resubmitted) {
    await recordEvent(ctx, tx, { type: 'vehicle.submitted', subjectId: id });
  }
}
