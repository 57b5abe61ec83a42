import { sql } from 'drizzle-orm';
import {
  bigint,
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
import { DOUBT_KINDS, END_REASONS, LATE_OFF_STATUSES } from '../../../src/lib/domain/session';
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
    state: text({ enum: ['scheduled', 'active', 'ended', 'failed'] }).notNull(),
    /** A renewal's place in its tour: the tour's first session, and the one that it follows. */
    tourId: uuid(),
    renewalOf: uuid(),
    /** The session that follows this one, unless it was cancelled. */
    renewalId: uuid(),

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
    autoOffAt: moment(),
    /** When a phone first reported showing the cover as on. A restore clears it. */
    seenAt: moment(),
    /** When the database was found to have lost time while this session was open. */
    restoredAt: moment(),
    /** When the next letter of its schedule falls due. */
    nextLetterAt: moment(),
    endedAt: moment(),
    endReason: text({ enum: END_REASONS }),
    insurerReason: text(),
    /** The rider's off: the time that the phone gave, and when it reached the server. */
    deviceEndedAt: moment(),
    endReceivedAt: moment(),
    abandonedAt: moment(),
    /** The off or the abandon arrived late enough to have been back-dated. */
    late: boolean().notNull().default(false),
    /** An earlier off that was past the limits, and so changed nothing. */
    lateOffAt: moment(),
    lateOffStatus: text({ enum: LATE_OFF_STATUSES }),
    /** It ended by itself or by the insurer, and the rider has not read that yet. */
    autoOffNoticeDue: boolean().notNull().default(false),

    /** Why cover that ended unconfirmed costs nothing: for now, or by the insurer's decision. */
    unbilled: text({ enum: ['withheld', 'waived'] }),
    billedHours: integer().notNull().default(0),
    amountMinor: minorUnits().notNull().default(0),
  },
  (table) => {
    const active = sql`${table.state} = 'active'`;
    const open = sql`${table.state} in ('active', 'scheduled')`;
    return [
      uniqueIndex('sessions_one_renewal')
        .on(table.renewalOf)
        .where(sql`${table.renewalOf} is not null and ${table.state} <> 'failed'`),
      uniqueIndex('sessions_one_open_per_vehicle').on(table.vehicleId).where(active),
      uniqueIndex('sessions_seq').on(table.seq),
      index('sessions_user').on(table.userId, table.seq),
      index('sessions_vehicle').on(table.vehicleId, table.seq),
      index('sessions_plate').on(table.plateKey, table.startedAt),
      index('sessions_started').on(table.startedAt),
      index('sessions_tour')
        .on(table.tourId)
        .where(sql`${table.tourId} is not null`),
      index('sessions_running').on(table.autoOffAt).where(active),
      index('sessions_letters')
        .on(table.nextLetterAt)
        .where(sql`${table.nextLetterAt} is not null`),
      index('sessions_home')
        .on(table.userId)
        .where(sql`${open} or ${table.autoOffNoticeDue}`),
      index('sessions_not_ended')
        .on(table.state, table.seq)
        .where(sql`${table.state} <> 'ended'`),
      index('sessions_unbilled')
        .on(table.unbilled, table.seq)
        .where(sql`${table.unbilled} is not null`),
      index('sessions_late')
        .on(table.seq)
        .where(sql`${table.late}`),
      check(
        'sessions_started_has_deadline',
        sql`(${table.startedAt} is null) = (${table.autoOffAt} is null)`,
      ),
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

/** Signs of back-dating. A trip counts once, with its renewals, whatever else it goes on to do. */
export const doubts = pgTable(
  'doubts',
  {
    tourId: sessionId().primaryKey(),
    sessionId: uuid().notNull(),
    userId: uuid().notNull(),
    kind: text({ enum: DOUBT_KINDS }).notNull(),
    at: moment().notNull(),
    /** False once the insurer has resolved a case about it. */
    counted: boolean().notNull().default(true),
  },
  (table) => [index('doubts_user').on(table.userId, table.at)],
);

/** One row: which database this was when an instance last looked. A restore brings back an old one. */
export const databaseMark = pgTable(
  'database_mark',
  {
    only: boolean().primaryKey().default(true),
    /** The cluster's system identifier and the database's OID. */
    identity: text().notNull(),
    timeline: integer().notNull(),
    /** The transaction that wrote this row. Loaded from a dump, the row has another. */
    writtenIn: text().notNull(),
    /** Whether commits were waiting for a standby. */
    synchronous: boolean().notNull(),
    /** Rises with every look. */
    beat: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [check('database_mark_one_row', sql`${table.only}`)],
);
