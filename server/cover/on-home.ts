import { and, eq, isNull, sql } from 'drizzle-orm';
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

/** As the index `sessions_home` has it. */
const endedUnasked = sql`((${sessions.endReason} = 'auto_off' and not ${sessions.endNoticeRead})
  or ${sessions.insurerReason} is not null)`;

const isVehiclesLatest = sql`not exists (select from ${sessions} later
  where later.vehicle_id = ${sessions.vehicleId} and later.seq > ${sessions.seq} and later.state <> 'failed')`;

const onHome = and(
  own,
  sql`(${IS_OPEN} or ${endedUnasked}) and (${IS_OPEN} or ${isVehiclesLatest})`,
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
  const endedByInsurer = [...new Set(byInsurer.map(({ vehicleId }) => vehicleId))].flatMap((id) => {
    const its = byInsurer.filter(({ vehicleId }) => vehicleId === id);
    // A renewal that went with its trip needs no word of its own.
    return its.find(({ state }) => state === 'ended') ?? its.slice(-1);
  });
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
