import { typedMoment } from '../../src/lib/contract/back-office';
import { API_PREFIX, calendarDate, SERVER_TIME_HEADER } from '../../src/lib/contract/common';
import type { Insurer } from '../../src/lib/contract/insurer';
import { formatWallClock, readWallClock } from '../../src/lib/domain/wall-clock';
import { callApi, requestApi, usageError } from './api';

// The API speaks UTC. The command reads and prints the times that the insurer's clocks show.

/** From the public call, which a key of any scope can make. */
const readTimeZone = async (): Promise<string> =>
  (await callApi<Insurer>('GET', `${API_PREFIX}/help`)).timeZone;

const WITHOUT_OFFSET = /^(\d{4}-\d\d-\d\d)(?:T|\s+)([01]?\d|2[0-3])(:[0-5]\d)(:[0-5]\d)?$/i;

/** A time as the API takes it. It never guesses at one that a clock change repeats or skips. */
export async function readTime(option: string, typed: string): Promise<string> {
  const withOffset = typedMoment.safeParse(typed).data;
  if (withOffset) return withOffset;
  const [, date, hours = '', minutes, seconds = ':00'] = WITHOUT_OFFSET.exec(typed.trim()) ?? [];
  if (!calendarDate.safeParse(date).success) {
    throw usageError(`Could not read ${option} “${typed}”. Write it like "2027-06-08 23:30".`);
  }
  const time = `${hours.padStart(2, '0')}${minutes}${seconds}`;
  const timeZone = await readTimeZone();
  const readings = readWallClock(`${date}T${time}`, timeZone);
  const [only, other] = readings.filter(({ happened }) => happened);
  if (only && !other) return new Date(only.timeMs).toISOString();

  const cause = only
    ? `happens twice in ${timeZone}, because the clocks go back`
    : `does not exist in ${timeZone}, because the clocks go forward`;
  const [before, after] = readings.map(({ offset }) => `${option} "${date} ${time} ${offset}"`);
  throw usageError(
    `${date} ${time} ${cause}. Which do you mean? By the clock before the change, give ${before}. By the clock after it, give ${after}.`,
  );
}

/** By the server's clock, which in a sandbox can be far ahead of this computer's. */
export async function isStillToCome(time: string): Promise<boolean> {
  const { headers, body } = await requestApi('GET', `${API_PREFIX}/help`);
  await body?.cancel();
  return Date.parse(time) > Date.parse(headers.get(SERVER_TIME_HEADER) ?? '');
}

/** The start or end of a period. The server reads a date alone as midnight in the insurer's zone. */
export async function readBound(option: string, typed: string): Promise<string> {
  return calendarDate.safeParse(typed.trim()).data ?? readTime(option, typed);
}

/** A time as the API writes it, unless it is part of a longer word such as a file's name. */
const API_TIME = /(?<=^|[\s=(])\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z(?=$|[\s,;):]|\.(?!\w))/g;

/** Rewrites each of the API's times, so that no command can forget to. */
export async function withLocalTimes(lines: string[]): Promise<string[]> {
  if (!lines.some((line) => line.search(API_TIME) >= 0)) return lines;
  // The command has done its work by now and must say so. A time in UTC is still a true one.
  const timeZone = await readTimeZone().catch(() => 'UTC');
  return lines.map((line) =>
    line.replace(API_TIME, (time) =>
      typedMoment.safeParse(time).success ? formatWallClock(Date.parse(time), timeZone) : time,
    ),
  );
}
