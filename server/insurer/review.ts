import { and, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { FLAGS, type ReviewedVehicle } from '../../src/lib/contract/review';
import { plateKey, samePlate } from '../../src/lib/domain/plate';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { profiles, users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { readPolicy } from '../policy/policy';
import { toVehicle } from '../vehicles/vehicle-view';
import { toHolder } from './holder';
import { matchNationalIds } from './national-ids';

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
  const twin = alias(vehicles, 'twin');
  const twins = (where: SQL | undefined) =>
    ctx.db
      .select({ id: twin.id })
      .from(twin)
      .where(and(eq(twin.frameKey, vehicles.frameKey), where))
      .limit(1);
  const heldByAnother = twins(and(ne(twin.userId, vehicles.userId), isNull(twin.deletedAt)));
  // Deleted ones count, or adding a vehicle again would wipe its suspension.
  const suspended = twins(and(ne(twin.id, vehicles.id), sql`${twin.status} = 'suspended'`));

  const policy = await readPolicy(ctx.db);
  const rows = await ctx.db
    .select({
      vehicle: vehicles,
      profile: profiles,
      email: users.email,
      // Scalar subqueries are probed for each row, where EXISTS may be planned as a hash of the table.
      heldByAnother: sql<boolean>`${heldByAnother} is not null`,
      wasSuspended: sql<boolean>`${suspended} is not null`,
    })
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

  return held.map(({ vehicle, profile, holder, heldByAnother, wasSuspended }) => {
    const match = matches.get(vehicle.userId);
    const raised: Record<ReviewedVehicle['flags'][number], unknown> = {
      frame_held_by_another_rider: heldByAnother,
      frame_was_suspended: wasSuspended,
      national_id_held_by_another_rider: match?.sharedWith.length,
      national_id_matches_debt: match?.matchesDebt,
      identity_changed: vehicle.status !== 'approved' && profile?.identityChangedAt,
    };
    return {
      ...toVehicle(vehicle, policy),
      seq: vehicle.seq,
      submittedAt: vehicle.submittedAt.toISOString(),
      deletedAt: vehicle.deletedAt?.toISOString() ?? null,
      holder,
      flags: FLAGS.filter((flag) => raised[flag]),
    };
  });
}

/** Also one that was deleted, since it is evidence of the cover that it had. */
export async function readVehicle(ctx: Context, id: string): Promise<ReviewedVehicle | undefined> {
  return (await readVehicles(ctx, eq(vehicles.id, id), 1))[0];
}
