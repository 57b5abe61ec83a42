import type { PolicyRow } from '../db/schema/policy';

/** Making one takes far longer than using it. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/** In the insurer's time zone, which it names: "5 January 2027 at 14:30 GMT+1". */
export function formatMoment(moment: Date | number, { timeZone }: PolicyRow): string {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
    });
  formatters.set(timeZone, formatter);
  return formatter.format(moment);
}
