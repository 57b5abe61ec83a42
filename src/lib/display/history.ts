import type { HistorySummary } from '../contract/history';
import type { Session } from '../contract/session';
import { formatMoney, fromDecimal } from '../domain/money';
import { calendarDateAt } from '../domain/time';
import { totalsByCurrency } from '../domain/totals';

/** Intl is too slow to be asked about thousands of trips each time that History is drawn. */
const knownMonths = new WeakMap<Session, { timeZone: string; month: string }>();

function monthOf(trip: Session, timeZone: string): string {
  const known = knownMonths.get(trip);
  if (known?.timeZone === timeZone) return known.month;
  const startMs = Date.parse(trip.startedAt ?? trip.requestedAt);
  const month = calendarDateAt(startMs, timeZone).slice(0, 7);
  knownMonths.set(trip, { timeZone, month });
  return month;
}

/** Months, as `YYYY-MM` in the insurer's calendar, newest first. */
export function tripsByMonth(trips: Session[], timeZone: string): [string, Session[]][] {
  const months = new Map<string, Session[]>();
  for (const trip of trips) {
    const month = monthOf(trip, timeZone);
    const listed = months.get(month) ?? [];
    listed.push(trip);
    months.set(month, listed);
  }
  return [...months].sort(([a], [b]) => b.localeCompare(a));
}

/** What a month (`YYYY-MM`) or a year (`YYYY`) cost, such as "$65.00 + €5.00". */
export function costText(months: HistorySummary['months'], period: string): string {
  const costs = months
    .filter(({ month }) => month.startsWith(period))
    .map(({ amount, currency }) => fromDecimal(amount, currency));
  const totals = totalsByCurrency(costs).map((total) => formatMoney(total));
  return totals.join(' + ') || 'Nothing billed';
}

const MONTH_NAMES = new Intl.DateTimeFormat(undefined, {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
  // The totals are for these months, whichever calendar the rider's locale keeps.
  calendar: 'gregory',
});

export function monthName(month: string): string {
  return MONTH_NAMES.format(Date.parse(month));
}
