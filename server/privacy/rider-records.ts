import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { readPolicy } from '../policy/policy';
import { readProfile } from '../profile/profile';
import { found } from '../refusal';
import { toVehicle } from '../vehicles/vehicle-view';

export async function readRiderRecords(ctx: Context, userId: string): Promise<object> {
  const { db } = ctx;
  const { id, email, createdAt } = found(
    (await db.select().from(users).where(eq(users.id, userId)))[0],
  );
  const policy = await readPolicy(db);
  const owned = await db
    .select()
    .from(vehicles)
    .where(eq(vehicles.userId, userId))
    .orderBy(vehicles.seq);
  return {
    exportedAt: new Date(ctx.clock.now()),
    account: { id, email, createdAt },
    profile: await readProfile(ctx, db, userId),
    vehicles: owned.map((row) => ({ ...toVehicle(row, policy), deletedAt: row.deletedAt })),
  };
}
