import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { VEHICLE_STATUSES, VEHICLE_TYPES, type VehicleType } from '../../../src/lib/domain/vehicle';
import { minorUnits, moment, sequence } from './columns';
import { users } from './riders';

/** A vehicle as the insurer approved it, at a time written in ISO 8601. */
export interface ApprovedVersion {
  at: string;
  type: VehicleType;
  make: string;
  model: string;
  year: number;
  plate: string;
  vin: string;
  engineCc: number;
  registrationPhotoId: string;
  declaredValueMinor: number;
  declaredValueCurrency: string;
  hourlyRateMinor: number;
  dailyCapMinor: number;
  currency: string;
}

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
    /** As `plateKey` writes it. */
    plateKey: text().notNull().default(''),
    vin: text().notNull(),
    /** The make and frame number as `plateKey` writes them. */
    frameKey: text().notNull(),
    /** A rider's second vehicle with this key, accepted when look-alike letters still differed. */
    repeatsFrame: boolean().notNull().default(false),
    engineCc: integer().notNull(),
    declaredValueMinor: minorUnits().notNull(),
    declaredValueCurrency: text().notNull(),
    registrationPhotoId: uuid().notNull(),
    /** Of the photo as it was sent, by which a repeated request is known. */
    registrationDigest: text(),
    status: text({ enum: VEHICLE_STATUSES }).notNull(),
    rejectionReason: text(),
    hourlyRateMinor: minorUnits(),
    dailyCapMinor: minorUnits(),
    currency: text().notNull(),
    revision: integer().notNull().default(1),
    /** What a later review is compared with. Null until the first approval. */
    lastApproved: jsonb().$type<ApprovedVersion>(),
    /** Set by every change to the details. */
    submittedAt: moment().notNull(),
    deletedAt: moment(),
  },
  (table) => [
    uniqueIndex('vehicles_frame_per_rider')
      .on(table.frameKey, table.userId)
      .where(sql`${table.deletedAt} is null and not ${table.repeatsFrame}`),
    index('vehicles_frame').on(table.frameKey),
    index('vehicles_frame_number').on(sql`split_part(${table.frameKey}, '/', 2)`),
    index('vehicles_plate').on(table.plateKey, table.seq),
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
