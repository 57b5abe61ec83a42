import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Home } from '../../src/lib/contract/home';
import type { Session } from '../../src/lib/contract/session';
import { paymentRecordOf, type PaymentRecord } from '../ledger/payment-view';
import type { Context } from '../context';
import { nestedRows } from '../db/nested-rows';
import { users } from '../db/schema/riders';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';
import { IS_OPEN } from './session-row';
import { toQuote, toSession, type QuotedRow } from './session-view';

const own = eq(sessions.userId, users.id);

/**
 * The id of the latest such session of each of the rider's vehicles. The vehicle is given as a range,
 * which leaves PostgreSQL only its index. Given an equality, it may walk all sessions from the newest.
 */
const latestOfEachVehicle = (condition: SQL): SQL => sql`array(select (
    select trip.id from ${sessions} trip
    where trip.vehicle_id between ${vehicles.id} and ${vehicles.id} and (${condition})
    order by trip.vehicle_id desc, trip.seq desc limit 1
  ) from ${vehicles} where ${and(eq(vehicles.userId, users.id), isNull(vehicles.deletedAt))})`;

const openSessions = sql`array(select id from ${sessions} where ${own} and ${IS_OPEN})`;
/** Join this to `users`. `offset 0` has PostgreSQL work it out once, and not at each mention. */
export const LATEST_TRIPS = sql`(select ${latestOfEachVehicle(sql`trip.state in ('active', 'ended')`)} as ids offset 0) latest`;
const latestTrips = sql`latest.ids`;
/** These include a renewal that the insurer cancelled, until the vehicle has later cover. */
const latestToTellOf = latestOfEachVehicle(
  sql`trip.state <> 'failed' or trip.insurer_reason is not null`,
);

const endedUnasked = sql`((${sessions.endReason} = 'auto_off' and not ${sessions.endNoticeRead})
  or ${sessions.insurerReason} is not null)`;

/** Cover's part of Home's one query, which selects from `users`. */
export const homeColumns = {
  sessions: nestedRows(
    sessions,
    sql`${sessions.id} = any(${openSessions} || ${latestTrips} || ${latestToTellOf})
      and (${IS_OPEN} or ${endedUnasked})`,
  ),
  payments: sql<
    (PaymentRecord | null)[]
  >`(select coalesce(json_agg(${paymentRecordOf(sessions.id)}), '[]')
    from ${sessions} where ${sessions.id} = any(${latestTrips}) and ${endedUnasked})`,
  latestTrips: nestedRows(sessions, sql`${sessions.id} = any(${latestTrips})`, [
    'vehicleId',
    'hourlyRateMinor',
    'dailyCapMinor',
    'currency',
    'termsVersion',
  ]),
};

export const termsVersionsOnHome = sql`(select ${sessions.termsVersion} from ${sessions} where ${own} and ${IS_OPEN})`;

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
  const rows = read.sessions.sort((a, b) => a.seq - b.seq);
  const all = rows.map((row) => {
    const renewal = rows.find(({ renewalOf, state }) => renewalOf === row.id && state !== 'failed');
    const payment = read.payments.find((each) => each?.sessionId === row.id) ?? null;
    return toSession(ctx, { row, renewalId: renewal?.id ?? null, payment }, nowMs);
  });
  const isUnread = ({ id }: Session): boolean =>
    rows.some((row) => row.id === id && !row.endNoticeRead);
  const byInsurer = all.filter(({ insurerReason }) => insurerReason !== null);
  // A renewal that went with its trip needs no word of its own.
  const endedByInsurer = byInsurer.filter(
    ({ renewalOf }) => !byInsurer.some(({ id }) => id === renewalOf),
  );
  return {
    activeSessions: all.filter(({ state }) => state === 'active'),
    renewals: all.filter(({ state }) => state === 'scheduled'),
    autoOffNotices: all.filter(({ endReason, renewal }) => endReason === 'auto_off' && !renewal),
    endedByInsurer,
    insurerEndNotices: endedByInsurer.filter((each) => each.state === 'ended' && isUnread(each)),
    lastQuotes: read.latestTrips
      .map((row) => ({ vehicleId: row.vehicleId, ...toQuote(row) }))
      .sort((a, b) => (a.vehicleId < b.vehicleId ? -1 : 1)),
  };
}
