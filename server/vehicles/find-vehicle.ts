import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { vehicles, type VehicleRow } from '../db/schema/vehicles';
import { found } from '../refusal';

/** A rider's vehicles, without those that are deleted and kept only for their history or suspension. */
export function heldBy(userId: string): SQL | undefined {
  return and(eq(vehicles.userId, userId), isNull(vehicles.deletedAt));
}

export async function findVehicle(db: Db, userId: string, id: string): Promise<VehicleRow> {
  const [row] = await db
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.id, id), heldBy(userId)));
  return found(row);
}
