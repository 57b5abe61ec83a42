import { sql, type SQL } from 'drizzle-orm';
import { money } from '../../src/lib/domain/money';
import { periodOf } from '../../src/lib/domain/period';
import { statusAt, type Status, type TourSession } from '../../src/lib/domain/tour/tour';
import { preparedUpdate } from '../db/prepared';
import { sessions, type SessionRow } from '../db/schema/sessions';

// Between a session as it is stored and a session as the rules know it.

/** Written out, so that a prepared query can use the partial indexes. */
export const IS_OPEN: SQL = sql`${sessions.state} in ('active', 'scheduled')`;

/** A column: the id of the session that takes over from this one, unless it was cancelled. */
export const RENEWAL_ID = sql<string | null>`(select renewal.id from ${sessions} renewal
  where renewal.renewal_of = sessions.id and renewal.state <> 'failed')`;

/** Changes a session under its rider's lock. */
export const saveSession = preparedUpdate(sessions, sessions.id);

const msOf = (moment: Date | null): number | null => moment && moment.getTime();
const dateOf = (timeMs: number | null): Date | null => (timeMs === null ? null : new Date(timeMs));

function statusOf({ state, endedAt, endReason, insurerReason }: SessionRow): Status {
  if (state === 'failed') return { state, insurerReason };
  if (state !== 'ended') return { state };
  if (!endedAt || !endReason) throw new Error('An ended session has no end');
  const ended = { state, endedAtMs: endedAt.getTime() };
  return endReason === 'insurer'
    ? { ...ended, endReason, insurerReason: insurerReason ?? '' }
    : { ...ended, endReason };
}

export function toTourSession(row: SessionRow): TourSession {
  const requestedAtMs = row.requestedAt.getTime();
  return {
    id: row.id,
    renewalOf: row.renewalOf,
    // An upload that came after its abandon covers no time.
    period: periodOf(row) ?? { startedAtMs: requestedAtMs, autoOffAtMs: requestedAtMs },
    rates: {
      hourlyRate: money(row.hourlyRateMinor, row.currency),
      dailyCap: money(row.dailyCapMinor, row.currency),
    },
    status: statusOf(row),
    confirmation: row.confirmation,
    verdict: row.verdict,
    abandonedAtMs: msOf(row.abandonedAt),
    restoredAtMs: msOf(row.restoredAt),
    lateOffAtMs: msOf(row.lateOffAt),
    refusedOffAtMs: msOf(row.refusedOffAt),
  };
}

/** The columns that the rules can change. */
export function toColumns(session: TourSession): Partial<SessionRow> {
  const { status } = session;
  return {
    state: status.state,
    endedAt: status.state === 'ended' ? new Date(status.endedAtMs) : null,
    endReason: status.state === 'ended' ? status.endReason : null,
    insurerReason: 'insurerReason' in status ? status.insurerReason : null,
    confirmation: session.confirmation,
    verdict: session.verdict,
    abandonedAt: dateOf(session.abandonedAtMs),
    restoredAt: dateOf(session.restoredAtMs),
    lateOffAt: dateOf(session.lateOffAtMs),
    refusedOffAt: dateOf(session.refusedOffAtMs),
  };
}

/** The session as it stands, whether or not its start or its auto-off has been written yet. */
export function asOf(row: SessionRow, nowMs: number): SessionRow {
  const session = toTourSession(row);
  const status = statusAt(session, nowMs);
  return status === session.status ? row : { ...row, ...toColumns({ ...session, status }) };
}
