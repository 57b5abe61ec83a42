import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { vehicles } from '../db/schema/vehicles';

const twin = alias(vehicles, 'twin');

/** Columns to select beside a vehicle, about the others that have its frame or its plate. */
export function twinColumns(db: Db): {
  frameHeldByAnother: SQL<boolean>;
  frameWasSuspended: SQL<boolean>;
  similarPlates: SQL<string[]>;
} {
  const isAnother = ne(twin.id, vehicles.id);
  // A scalar subquery is probed for each row, where EXISTS may be planned as a hash of the table.
  const frameHas = (where: SQL | undefined): SQL<boolean> =>
    sql`${db
      .select({ id: twin.id })
      .from(twin)
      .where(and(eq(twin.frameKey, vehicles.frameKey), where))
      .limit(1)} is not null`;
  const plates = db
    .selectDistinct({ plate: twin.plate })
    .from(twin)
    .where(and(eq(twin.plateKey, vehicles.plateKey), isAnother, isNull(twin.deletedAt)));
  return {
    frameHeldByAnother: frameHas(and(ne(twin.userId, vehicles.userId), isNull(twin.deletedAt))),
    // Deleted ones count, or adding a vehicle again would wipe its suspension.
    frameWasSuspended: frameHas(and(isAnother, sql`${twin.status} = 'suspended'`)),
    similarPlates: sql`to_json(array${plates})`,
  };
}
