import { HOUR_MS, MINUTE_MS, SECOND_MS, type CalendarDate } from '../domain/time';

/** In the rider's locale and time zone. Making a formatter is slow, so each is made once. */
function formatter(options: Intl.DateTimeFormatOptions): (timeMs: number) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (timeMs) => (format ??= new Intl.DateTimeFormat(undefined, options)).format(timeMs);
}

const time = formatter({ timeStyle: 'short' });
const dayInUtc = formatter({ dateStyle: 'medium', timeZone: 'UTC' });

export const formatDay = formatter({ dateStyle: 'medium' });
export const formatDateTime = formatter({ dateStyle: 'medium', timeStyle: 'short' });
/** For what is read by people in other places. */
export const formatZonedDateTime = formatter({
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
});
export const formatShortDateTime = formatter({
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** A day on the calendar is the same day in every time zone. */
export function formatCalendarDate(date: CalendarDate): string {
  return dayInUtc(Date.parse(date));
}

/** "at 14:05" for today, and "on 7 Jan, 14:05" for any other day. */
export function formatWhen(timeMs: number, nowMs: number): string {
  return formatDay(timeMs) === formatDay(nowMs)
    ? `at ${time(timeMs)}`
    : `on ${formatShortDateTime(timeMs)}`;
}

/** As a stopwatch shows it: "30:05:09". */
export function formatClock(durationMs: number): string {
  const units = [
    durationMs / HOUR_MS,
    (durationMs / MINUTE_MS) % 60,
    (durationMs / SECOND_MS) % 60,
  ];
  return units.map((unit) => String(Math.floor(unit)).padStart(2, '0')).join(':');
}
