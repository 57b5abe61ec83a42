import { DAY_MS, SECOND_MS } from './time';

// What clocks in one time zone show, for people who type and read times there.

const formatters = new Map<string, Intl.DateTimeFormat>();

/** How far the zone's clocks are ahead of UTC, as "+01:00". */
function offsetAt(timeMs: number, timeZone: string): string {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  formatters.set(timeZone, formatter);
  return formatter.format(timeMs).split('GMT')[1] || '+00:00';
}

function offsetMsOf(offset: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = offset.slice(1).split(':').map(Number);
  return (offset.startsWith('+') ? 1 : -1) * ((hours * 60 + minutes) * 60 + seconds) * SECOND_MS;
}

/** "2027-06-08 23:30:00 +01:00". The offset tells apart the two hours that a clock change repeats. */
export function formatWallClock(timeMs: number, timeZone: string): string {
  const offset = offsetAt(timeMs, timeZone);
  const shown = new Date(timeMs + offsetMsOf(offset)).toISOString();
  return `${shown.slice(0, 10)} ${shown.slice(11, 19)} ${offset}`;
}

interface Reading {
  timeMs: number;
  offset: string;
  /** False if the zone's clocks did not have this offset at that moment. */
  happened: boolean;
}

/**
 * Reads `shown`, such as "2027-06-08T23:30:00", with each offset that the zone has around that day.
 * Two readings happened if the clocks were put back over it, and none if they jumped over it.
 */
export function readWallClock(shown: string, timeZone: string): Reading[] {
  const asUtcMs = Date.parse(`${shown}Z`);
  const offsets = new Set([-DAY_MS, DAY_MS].map((ms) => offsetAt(asUtcMs + ms, timeZone)));
  return [...offsets].map((offset) => {
    const timeMs = asUtcMs - offsetMsOf(offset);
    return { timeMs, offset, happened: offsetAt(timeMs, timeZone) === offset };
  });
}
