import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { VEHICLE_STATUSES, VEHICLE_TYPES } from '../../../src/lib/domain/vehicle';
import { minorUnits, moment, sequence } from './columns';
import { users } from './riders';

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text({ enum: VEHICLE_TYPES }).notNull(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer().notNull(),
    plate: text().notNull(),
    vin: text().notNull(),
    /** The make and frame number as `comparisonKey` writes them. */
    frameKey: text().notNull(),
    engineCc: integer().notNull(),
    declaredValueMinor: minorUnits().notNull(),
    declaredValueCurrency: text().notNull(),
    registrationPhotoId: uuid().notNull(),
    status: text({ enum: VEHICLE_STATUSES }).notNull(),
    rejectionReason: text(),
    hourlyRateMinor: minorUnits(),
    dailyCapMinor: minorUnits(),
    currency: text().notNull(),
    revision: integer().notNull().default(1),
    submittedAt: moment().notNull(),
    deletedAt: moment(),
  },
  (table) => [
    uniqueIndex('vehicles_frame_per_rider')
      .on(table.frameKey, table.userId)
      .where(sql`${table.deletedAt} is null`),
    index('vehicles_suspended_frames')
      .on(table.frameKey)
      .where(sql`${table.status} = 'suspended'`),
    uniqueIndex('vehicles_seq').on(table.seq),
    index('vehicles_user').on(table.userId, table.seq),
    index('vehicles_status')
      .on(table.status, table.seq)
      .where(sql`${table.deletedAt} is null`),
  ],
);
export type VehicleRow = typeof vehicles.$inferSelect;
