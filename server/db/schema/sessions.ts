import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { END_REASONS } from '../../../src/lib/domain/session';
import { VEHICLE_TYPES } from '../../../src/lib/domain/vehicle';
import { minorUnits, moment, sequence } from './columns';
import { users } from './riders';
import { vehicles } from './vehicles';

export const sessions = pgTable(
  'sessions',
  {
    /** Made by the phone, so that it can ask about an activation whose reply it never got. */
    id: uuid().primaryKey(),
    seq: sequence(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    state: text({ enum: ['active', 'ended', 'failed'] }).notNull(),

    holderName: text().notNull(),
    vehicleType: text({ enum: VEHICLE_TYPES }).notNull(),
    make: text().notNull(),
    model: text().notNull(),
    plate: text().notNull(),
    plateKey: text().notNull(),
    vin: text().notNull(),
    hourlyRateMinor: minorUnits().notNull(),
    dailyCapMinor: minorUnits().notNull(),
    currency: text().notNull(),
    termsVersion: text().notNull(),
    photoFrontId: uuid(),
    photoRearId: uuid(),
    /** The vehicle's at the time. It is kept as evidence when the rider replaces it. */
    registrationPhotoId: uuid(),

    requestedAt: moment().notNull(),
    startedAt: moment(),
    /** When a phone first reported showing the cover as on. */
    seenAt: moment(),
    autoOffWarnedAt: moment(),
    endedAt: moment(),
    endReason: text({ enum: END_REASONS }),
    /** The rider's off: the time that the phone gave, and when it reached the server. */
    deviceEndedAt: moment(),
    endReceivedAt: moment(),
    abandonedAt: moment(),
    /** The off or the abandon arrived late enough to have been back-dated. */
    late: boolean().notNull().default(false),
    autoOffNoticeDue: boolean().notNull().default(false),

    billedHours: integer().notNull().default(0),
    amountMinor: minorUnits().notNull().default(0),
  },
  (table) => {
    const active = sql`${table.state} = 'active'`;
    return [
      uniqueIndex('sessions_one_open_per_vehicle').on(table.vehicleId).where(active),
      uniqueIndex('sessions_seq').on(table.seq),
      index('sessions_user').on(table.userId, table.seq),
      index('sessions_vehicle').on(table.vehicleId, table.seq),
      index('sessions_plate').on(table.plateKey, table.startedAt),
      index('sessions_running').on(table.startedAt).where(active),
      index('sessions_home')
        .on(table.userId)
        .where(sql`${active} or ${table.autoOffNoticeDue}`),
      index('sessions_not_ended')
        .on(table.state, table.seq)
        .where(sql`${table.state} <> 'ended'`),
      index('sessions_late')
        .on(table.seq)
        .where(sql`${table.late}`),
      check(
        'sessions_ended_has_times',
        sql`${table.state} <> 'ended' or coalesce(${table.endedAt} >= ${table.startedAt}, false)`,
      ),
    ];
  },
);
export type SessionRow = typeof sessions.$inferSelect;

const sessionId = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' });

/** The digests of uploaded photos that belong to a session that did not fail. */
export const photoClaims = pgTable(
  'photo_claims',
  { sha256: text().primaryKey(), sessionId: sessionId() },
  (table) => [index('photo_claims_session').on(table.sessionId)],
);

/** Abandons that arrived before their upload. Keyed by rider, so nobody can spoil another's id. */
export const earlyAbandons = pgTable(
  'early_abandons',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid().notNull(),
    receivedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.sessionId] })],
);

/** What happened to each session and its charge. A trigger keeps it append-only. */
export const transitions = pgTable(
  'transitions',
  {
    seq: sequence().primaryKey(),
    sessionId: sessionId(),
    at: moment().notNull(),
    subject: text({ enum: ['session', 'charge', 'refund'] }).notNull(),
    event: text().notNull(),
    detail: jsonb().$type<Record<string, string | number | boolean | null>>().notNull().default({}),
  },
  (table) => [index('transitions_session').on(table.sessionId, table.seq)],
);
