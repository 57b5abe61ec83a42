import { sql, type SQL } from 'drizzle-orm';
import { billFor, type Bill } from '../../src/lib/domain/billing';
import { money } from '../../src/lib/domain/money';
import { isOver, periodOf, type Period } from '../../src/lib/domain/period';
import { sessions, type SessionRow } from '../db/schema/sessions';

export type Ending = Pick<
  SessionRow,
  'state' | 'endReason' | 'autoOffNoticeDue' | 'unbilled' | 'billedHours' | 'amountMinor'
> & { endedAt: Date };

/** Written out, so that a prepared statement can use the partial indexes. */
export const IS_OPEN: SQL = sql`${sessions.state} in ('active', 'scheduled')`;

export function isOpen({ state }: SessionRow): boolean {
  return state === 'active' || state === 'scheduled';
}

/** Whether a phone has shown the cover as on, or switched it off. */
export function isConfirmed(row: SessionRow): boolean {
  return row.seenAt !== null || row.endReceivedAt !== null;
}

export function periodOfRow(row: SessionRow): Period {
  const period = periodOf(row);
  if (!period) throw new Error('The session never started');
  return period;
}

export function billUntil(row: SessionRow, endedAtMs: number): Bill {
  const rates = {
    hourlyRate: money(row.hourlyRateMinor, row.currency),
    dailyCap: money(row.dailyCapMinor, row.currency),
  };
  return billFor(rates, endedAtMs - periodOfRow(row).startedAtMs);
}

/** How a session stands, and what it costs, once it has ended at `endedAtMs`. */
export function endingAt(
  row: SessionRow,
  endedAtMs: number,
  endReason: NonNullable<SessionRow['endReason']>,
): Ending {
  const billable = endReason === 'rider' || isConfirmed(row);
  const unbilled = row.unbilled === 'waived' ? 'waived' : billable ? null : 'withheld';
  const { billedHours, amount } = billUntil(row, endedAtMs);
  return {
    state: 'ended',
    endedAt: new Date(endedAtMs),
    endReason,
    autoOffNoticeDue: endReason === 'insurer' || (endReason === 'auto_off' && !row.renewalId),
    unbilled,
    billedHours: unbilled ? 0 : billedHours,
    amountMinor: unbilled ? 0 : amount.minor,
  };
}

/** The session as it stands, whether or not its start or its auto-off has been written yet. */
export function asOf(row: SessionRow, nowMs: number): SessionRow {
  if (!isOpen(row)) return row;
  const period = periodOfRow(row);
  if (isOver(period, nowMs)) return { ...row, ...endingAt(row, period.autoOffAtMs, 'auto_off') };
  return row.state === 'scheduled' && nowMs >= period.startedAtMs
    ? { ...row, state: 'active' }
    : row;
}

/** The sessions that `asOf` puts in this state. */
export function inState(state: SessionRow['state'], nowMs: number): SQL {
  const now = new Date(nowMs).toISOString();
  const { autoOffAt, startedAt } = sessions;
  // As a difference, which no index answers. Given the column itself, PostgreSQL takes few sessions
  // to be that recent, and sorts every running one to find a page.
  const timeIsLeft = sql`${autoOffAt} - ${now}::timestamptz > interval '0'`;
  const isAhead = sql`${sessions.state} = 'scheduled' and ${startedAt} > ${now}`;
  return {
    scheduled: sql`(${isAhead})`,
    active: sql`(${IS_OPEN} and ${timeIsLeft} and not (${isAhead}))`,
    ended: sql`(${sessions.state} = 'ended' or (${IS_OPEN} and not ${timeIsLeft}))`,
    failed: sql`${sessions.state} = 'failed'`,
  }[state];
}
