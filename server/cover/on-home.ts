import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Home } from '../../src/lib/contract/home';
import type { Session } from '../../src/lib/contract/session';
import { paymentRecordOf, type PaymentRecord } from '../ledger/payment-view';
import type { Context } from '../context';
import { nestedRows } from '../db/nested-rows';
import { users } from '../db/schema/riders';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';
import { asOf, IS_OPEN } from './session-state';
import { toQuote, toSession, type QuotedRow } from './session-view';

const onHome = and(
  eq(sessions.userId, users.id),
  sql`(${IS_OPEN} or ${sessions.autoOffNoticeDue})`,
);

// As a range, which leaves PostgreSQL only the vehicle's index. Given an equality, it may walk all
// sessions from the newest for a vehicle that has none.
const latestTrips = sql`(select (
    select trip.id from ${sessions} trip
    where trip.vehicle_id between ${vehicles.id} and ${vehicles.id}
      and trip.state in ('active', 'ended')
    order by trip.vehicle_id desc, trip.seq desc limit 1
  ) from ${vehicles} where ${and(eq(vehicles.userId, users.id), isNull(vehicles.deletedAt))})`;

/** Cover's part of Home's one statement, which selects from `users`. */
export const homeColumns = {
  sessions: nestedRows(sessions, onHome),
  payments: sql<
    (PaymentRecord | null)[]
  >`(select coalesce(json_agg(${paymentRecordOf(sessions.id)}), '[]')
    from ${sessions} where ${onHome} and ${sessions.state} = 'ended')`,
  latestTrips: nestedRows(sessions, sql`${sessions.id} = any(array${latestTrips})`, [
    'vehicleId',
    'hourlyRateMinor',
    'dailyCapMinor',
    'currency',
    'termsVersion',
  ]),
};

export const termsVersionsOnHome = sql`(select ${sessions.termsVersion} from ${sessions} where ${onHome})`;

interface HomeRows {
  sessions: SessionRow[];
  payments: (PaymentRecord | null)[];
  latestTrips: (QuotedRow & { vehicleId: string })[];
}

type CoverOnHome = Pick<
  Home,
  | 'activeSessions'
  | 'renewals'
  | 'autoOffNotices'
  | 'insurerEndNotices'
  | 'endedByInsurer'
  | 'lastQuotes'
>;

export function toCoverOnHome(ctx: Context, read: HomeRows, nowMs: number): CoverOnHome {
  const rows = read.sessions.sort((a, b) => a.seq - b.seq).map((row) => asOf(row, nowMs));
  const those = (fits: (row: SessionRow) => boolean): Session[] =>
    rows
      .filter(fits)
      .map((row) =>
        toSession(ctx, row, read.payments.find((each) => each?.sessionId === row.id) ?? null),
      );
  return {
    activeSessions: those(({ state }) => state === 'active'),
    renewals: those(({ state }) => state === 'scheduled'),
    autoOffNotices: those((row) => row.autoOffNoticeDue && row.endReason === 'auto_off'),
    insurerEndNotices: those((row) => row.autoOffNoticeDue && row.endReason === 'insurer'),
    endedByInsurer: those((row) => row.endReason === 'insurer'),
    lastQuotes: read.latestTrips
      .map((row) => ({ vehicleId: row.vehicleId, ...toQuote(row) }))
      .sort((a, b) => (a.vehicleId < b.vehicleId ? -1 : 1)),
  };
}
