import { calendarDateAt, DAY_MS } from '../../src/lib/domain/time';
import type { Db } from '../db/database';
import { readPolicy } from '../policy/policy';
import { invalidField } from '../refusal';

/** Found by bisection, since in some zones a day does not begin at 00:00. */
function startOfDay(date: string, timeZone: string): number {
  let [before, within] = [Date.parse(date) - DAY_MS, Date.parse(date) + DAY_MS];
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (calendarDateAt(middle, timeZone) < date) before = middle;
    else within = middle;
  }
  return within;
}

/** Reads `periodQuery`. A date alone is the start of that day in the insurer's time zone. */
export async function readPeriod(
  db: Db,
  query: { from?: string; to?: string },
): Promise<{ from?: Date; to?: Date }> {
  if (!query.from && !query.to) return {};
  const { timeZone } = await readPolicy(db);
  const [from, to] = [query.from, query.to].map((text) =>
    text ? new Date(text.includes('T') ? text : startOfDay(text, timeZone)) : undefined,
  );
  if (from && to && to <= from) {
    const message = 'A period excludes its end, so give one that is after `from`.';
    throw invalidField('to', message);
  }
  return { from, to };
}
