import { DAY_MS, HOUR_MS } from './time';

/** The most that a session can cover: from its start up to, but not including, its deadline. */
export interface Period {
  startedAtMs: number;
  autoOffAtMs: number;
}

type Moment = string | Date | null;

/** A session can be renewed this long before its deadline. */
const RENEWAL_WINDOW_MS = DAY_MS;
/** Android may deliver an inexact alarm an hour late, and the rider still needs time to stop. */
const COST_WARNING_MS = 2 * HOUR_MS;
const AUTO_OFF_WARNING_MS = 3 * HOUR_MS;

/** Null for an activation that never started. */
export function periodOf(session: { startedAt: Moment; autoOffAt: Moment }): Period | null {
  const { startedAt, autoOffAt } = session;
  if (startedAt === null || autoOffAt === null) return null;
  return { startedAtMs: new Date(startedAt).getTime(), autoOffAtMs: new Date(autoOffAt).getTime() };
}

export function isOver({ autoOffAtMs }: Period, nowMs: number): boolean {
  return nowMs >= autoOffAtMs;
}

/** When cover ends for an off made at `offAtMs`: never before the start, nor after the deadline. */
export function endWithin({ startedAtMs, autoOffAtMs }: Period, offAtMs: number): number {
  return Math.min(Math.max(offAtMs, startedAtMs), autoOffAtMs);
}

export function canRenew(period: Period, nowMs: number): boolean {
  return nowMs >= period.autoOffAtMs - RENEWAL_WINDOW_MS && !isOver(period, nowMs);
}

/** Something that a rider is told of beforehand, by e-mail and by notification. */
export interface Warning {
  /** The start of the 25th hour, of the 49th, or the deadline. */
  kind: 'second_day' | 'third_day' | 'auto_off';
  warnAtMs: number;
  happensAtMs: number;
}

/** In order of time. */
export function warningsFor({ startedAtMs, autoOffAtMs }: Period): Warning[] {
  const newDays = (['second_day', 'third_day'] as const).map((kind, daysBefore) => {
    const happensAtMs = startedAtMs + (daysBefore + 1) * DAY_MS;
    return { kind, warnAtMs: happensAtMs - COST_WARNING_MS, happensAtMs };
  });
  return [
    ...newDays.filter(({ happensAtMs }) => happensAtMs < autoOffAtMs),
    { kind: 'auto_off', warnAtMs: autoOffAtMs - AUTO_OFF_WARNING_MS, happensAtMs: autoOffAtMs },
  ];
}
