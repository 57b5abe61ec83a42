import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { ReviewedVehicle } from '../../src/lib/contract/review';
import { plateKey, samePlate } from '../../src/lib/domain/plate';
import { FLAGS, type Flag } from '../../src/lib/domain/review';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { profiles, users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { readPolicy } from '../policy/policy';
import { toHolder } from '../profile/profile';
import { found } from '../refusal';
import { toLastApproved } from '../vehicles/last-approved';
import { toVehicle } from '../vehicles/vehicle-view';
import { matchNationalIds } from './national-ids';
import { twinColumns } from './twins';

/** A condition for the vehicles that have this plate, however it was written. */
export async function withPlate(db: Db, typed: string): Promise<SQL | undefined> {
  const sameKey = eq(vehicles.plateKey, plateKey(typed));
  const written = await db.selectDistinct({ plate: vehicles.plate }).from(vehicles).where(sameKey);
  const fitting = written.map(({ plate }) => plate).filter((plate) => samePlate(plate, typed));
  return and(sameKey, inArray(vehicles.plate, fitting));
}

/** Oldest first, as a queue is worked. */
export async function readVehicles(
  ctx: Context,
  where: SQL | undefined,
  limit: number,
): Promise<Sequenced<ReviewedVehicle>[]> {
  const policy = await readPolicy(ctx.db);
  const rows = await ctx.db
    .select({ vehicle: vehicles, profile: profiles, email: users.email, ...twinColumns(ctx.db) })
    .from(vehicles)
    .innerJoin(users, eq(users.id, vehicles.userId))
    .leftJoin(profiles, eq(profiles.userId, vehicles.userId))
    .where(where)
    .orderBy(vehicles.seq)
    .limit(limit);
  const held = rows.map((row) => ({
    ...row,
    userId: row.vehicle.userId,
    holder: toHolder(ctx, row.profile, row.email),
  }));
  const matches = await matchNationalIds(ctx, held);

  return held.map(({ vehicle, profile, holder, ...twins }) => {
    const match = matches.get(vehicle.userId);
    const lastApproved = toLastApproved(vehicle);
    const changedAt = profile?.identityChangedAt?.toISOString() ?? '';
    const raised: Record<Flag, unknown> = {
      frame_held_by_another_rider: twins.frameHeldByAnother,
      frame_was_suspended: twins.frameWasSuspended,
      plate_held_by_another_vehicle: twins.similarPlates.some((plate) =>
        samePlate(plate, vehicle.plate),
      ),
      national_id_held_by_another_rider: match?.sharedWith.length,
      national_id_matches_debt: match?.matchesDebt,
      national_id_matches_hold: match?.matchesHold,
      national_id_matches_doubt: match?.matchesDoubt,
      identity_changed: vehicle.status !== 'approved' && changedAt > (lastApproved?.at ?? ''),
      rates_in_another_currency:
        vehicle.hourlyRateMinor !== null && vehicle.currency !== policy.currency,
    };
    return {
      ...toVehicle(vehicle, policy),
      seq: vehicle.seq,
      submittedAt: vehicle.submittedAt.toISOString(),
      deletedAt: vehicle.deletedAt?.toISOString() ?? null,
      holder,
      lastApproved,
      flags: FLAGS.filter((flag) => raised[flag]),
    };
  });
}

/** Also one that was deleted, since it is evidence of the cover that it had. */
export async function readVehicle(ctx: Context, id: string): Promise<ReviewedVehicle> {
  return found((await readVehicles(ctx, eq(vehicles.id, id), 1))[0]);
}
