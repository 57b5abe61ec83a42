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
import { DOUBT_KINDS, END_REASONS } from '../../../src/lib/domain/session';
import type { TaxRate } from '../../../src/lib/domain/tax';
import { CONFIRMATIONS, VERDICTS } from '../../../src/lib/domain/tour/tour';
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
    /** The session that this one renews. */
    renewalOf: uuid(),

    holderName: text().notNull(),
    vehicleType: text({ enum: VEHICLE_TYPES }).notNull(),
    make: text().notNull(),
    model: text().notNull(),
    plate: text().notNull(),
    plateKey: text().notNull(),
    vin: text().notNull(),
    /** These four are null for a trip from before 3.0.0 whose vehicle was edited afterwards. */
    year: integer(),
    engineCc: integer(),
    declaredValueMinor: minorUnits(),
    declaredValueCurrency: text(),
    hourlyRateMinor: minorUnits().notNull(),
    dailyCapMinor: minorUnits().notNull(),
    currency: text().notNull(),
    termsVersion: text().notNull(),
    tax: jsonb().$type<TaxRate>(),
    photoFrontId: uuid(),
    photoRearId: uuid(),
    /** The vehicle's at the time. It is kept as evidence when the rider replaces it. */
    registrationPhotoId: uuid(),

    requestedAt: moment().notNull(),
    startedAt: moment(),
    autoOffAt: moment(),
    /** When a phone first reported showing the cover as on. */
    seenAt: moment(),
    /** When the database was found to have lost time while this session was open. */
    restoredAt: moment(),
    /** When the next e-mail of its schedule falls due. */
    nextEmailAt: moment(),
    endedAt: moment(),
    endReason: text({ enum: END_REASONS }),
    insurerReason: text(),
    /** The rider's off: the time that the phone gave, and when it reached the server. */
    deviceEndedAt: moment(),
    endReceivedAt: moment(),
    abandonedAt: moment(),
    /** The off or the abandon arrived late enough to have been back-dated. */
    late: boolean().notNull().default(false),
    /** The date of the earliest off that went to the insurer and has not been refused. */
    lateOffAt: moment(),
    refusedOffAt: moment(),
    confirmation: text({ enum: CONFIRMATIONS }).notNull().default('none'),
    verdict: text({ enum: VERDICTS }),
    /** A phone has shown the rider that it ended by itself, or by the insurer. */
    endNoticeRead: boolean().notNull().default(false),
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
      index('sessions_running').on(table.autoOffAt).where(active),
      index('sessions_emails')
        .on(table.nextEmailAt)
        .where(sql`${table.nextEmailAt} is not null`),
      index('sessions_open').on(table.userId).where(open),
      index('sessions_not_ended')
        .on(table.state, table.seq)
        .where(sql`${table.state} <> 'ended'`),
      index('sessions_unconfirmed')
        .on(table.verdict, table.seq)
        .where(
          sql`${table.state} = 'ended' and (${table.confirmation} <> 'confirmed' or ${table.verdict} is not null)`,
        ),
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

/** What each rider has taken off their bills, or asked to, on their own word. */
export const doubts = pgTable(
  'doubts',
  {
    seq: sequence().primaryKey(),
    sessionId: sessionId(),
    userId: uuid().notNull(),
    kind: text({ enum: DOUBT_KINDS }).notNull(),
    at: moment().notNull(),
    /** In millionths of a daily cap. */
    worth: bigint({ mode: 'number' }).notNull(),
    /** Whether it takes from the allowance. */
    counted: boolean().notNull(),
  },
  (table) => [
    index('doubts_user').on(table.userId, table.at),
    index('doubts_session').on(table.sessionId),
  ],
);
