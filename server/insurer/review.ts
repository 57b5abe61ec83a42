import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import * as z from 'zod/mini';
import { instant } from '../../src/lib/contract/common';
import { vehicle } from '../../src/lib/contract/vehicle';
import type { Context } from '../context';
import type { Sequenced } from '../db/paging';
import { charges } from '../db/schema/billing';
import { pastProfiles, profiles, users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { readPolicy } from '../policy/policy';
import { toVehicle } from '../vehicles/vehicle-view';
import { holder, toHolder } from './holder';

const FLAGS = [
  'frame_held_by_another_rider',
  'frame_was_suspended',
  'national_id_matches_debt',
] as const;

export const reviewedVehicle = z.object({
  ...vehicle.shape,
  submittedAt: instant,
  deletedAt: z.nullable(instant),
  /** Null until the rider has completed a profile. */
  holder: z.nullable(holder),
  flags: z.array(z.enum(FLAGS)),
});
export type ReviewedVehicle = z.infer<typeof reviewedVehicle>;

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
  const debtsOf = (table: typeof profiles | typeof pastProfiles) => {
    const debtor = alias(table, 'debtor');
    return ctx.db
      .select({ id: charges.sessionId })
      .from(debtor)
      .innerJoin(
        charges,
        and(eq(charges.userId, debtor.userId), sql`${charges.debtReason} is not null`),
      )
      .where(
        and(
          eq(debtor.nationalIdDigest, profiles.nationalIdDigest),
          ne(debtor.userId, vehicles.userId),
        ),
      )
      .limit(1);
  };

  const policy = await readPolicy(ctx.db);
  const rows = await ctx.db
    .select({
      vehicle: vehicles,
      profile: profiles,
      email: users.email,
      // Scalar subqueries are probed for each row, where EXISTS may be planned as a hash of the table.
      frame_held_by_another_rider: sql<boolean>`${heldByAnother} is not null`,
      frame_was_suspended: sql<boolean>`${suspended} is not null`,
      national_id_matches_debt: sql<boolean>`coalesce(${debtsOf(profiles)}, ${debtsOf(pastProfiles)}) is not null`,
    })
    .from(vehicles)
    .innerJoin(users, eq(users.id, vehicles.userId))
    .leftJoin(profiles, eq(profiles.userId, vehicles.userId))
    .where(where)
    .orderBy(vehicles.seq)
    .limit(limit);

  return rows.map((row) => ({
    ...toVehicle(row.vehicle, policy),
    seq: row.vehicle.seq,
    submittedAt: row.vehicle.submittedAt.toISOString(),
    deletedAt: row.vehicle.deletedAt?.toISOString() ?? null,
    holder: toHolder(ctx, row.profile, row.email),
    flags: FLAGS.filter((flag) => row[flag]),
  }));
}

/** Also one that was deleted, since it is evidence of the cover that it had. */
export async function readVehicle(ctx: Context, id: string): Promise<ReviewedVehicle | undefined> {
  return (await readVehicles(ctx, eq(vehicles.id, id), 1))[0];
}
