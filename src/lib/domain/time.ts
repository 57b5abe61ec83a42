export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A day on the calendar, as `YYYY-MM-DD`. These compare correctly as strings. */
export type CalendarDate = string;

/** A moment as the API writes it. */
export function isoOf(moment: Date | number | null): string | null {
  return moment === null ? null : new Date(moment).toISOString();
}

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Each vehicle's switch asks for today at every change of state, and Intl is slow to answer. */
let lastAnswer = { second: NaN, timeZone: '', date: '' };

export function calendarDateAt(timeMs: number, timeZone: string): CalendarDate {
  const second = Math.floor(timeMs / SECOND_MS);
  if (second === lastAnswer.second && timeZone === lastAnswer.timeZone) return lastAnswer.date;
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formatters.set(timeZone, formatter);
  const parts = formatter.formatToParts(timeMs);
  const date = ['year', 'month', 'day']
    .map((type) => parts.find((part) => part.type === type)?.value)
    .join('-');
  lastAnswer = { second, timeZone, date };
  return date;
}

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** "2 h 5 min". Rounded up, as the bill is, so that the two never seem to disagree. */
export function formatDuration(durationMs: number): string {
  const minutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}
