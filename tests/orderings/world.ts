import { WORTH_OF_A_DAY } from '../../src/lib/domain/tour/allowance';
import { decide } from '../../src/lib/domain/tour/decide';
import { applyChange, type CoverRecord, type Message } from '../../src/lib/domain/tour/record';
import { dueMinorOf, openCasesOf, type TourSession } from '../../src/lib/domain/tour/tour';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const RATES = {
  hourlyRate: { minor: 500, currency: 'USD' },
  dailyCap: { minor: 6000, currency: 'USD' },
};

/** The specification's formula, written apart from the product's. */
export function priceOf(durationMs: number): number {
  const hours = Math.max(1, Math.ceil(durationMs / HOUR));
  return Math.min(500 * hours, 6000 * Math.ceil(hours / 24));
}

export const activation = (id: string, startedAtMs: number): TourSession => ({
  id,
  renewalOf: null,
  period: { startedAtMs, autoOffAtMs: startedAtMs + 72 * HOUR },
  rates: RATES,
  status: { state: 'active' },
  confirmation: 'none',
  verdict: null,
  abandonedAtMs: null,
  restoredAtMs: null,
  lateOffAtMs: null,
  refusedOffAtMs: null,
});

/** A rider's record, and what the server keeps beside it. */
export interface World {
  record: CoverRecord;
  /** The sessions that the rider is on hold for. */
  holds: string[];
}

/** A rider with these sessions, who has used so many days of the allowance on other trips. */
export function worldOf(sessions: TourSession[], usedDays = 0): World {
  const worth = usedDays * WORTH_OF_A_DAY;
  const earlier = {
    sessionId: 'earlier',
    kind: 'late_off',
    atMs: 0,
    worth,
    counted: true,
  } as const;
  return { record: { sessions, allowanceDays: 6, doubts: usedDays ? [earlier] : [] }, holds: [] };
}

export function deliver(world: World, message: Message, nowMs: number, rules = decide): World {
  const changes = rules(world.record, message, nowMs);
  const record = changes.reduce(applyChange, world.record);
  if (record === world.record) return world;
  const placed = changes.flatMap((change) =>
    change.kind === 'hold_placed' ? change.sessionId : [],
  );
  const holds = record.sessions
    .filter(({ id }) => world.holds.includes(id) || placed.includes(id))
    .filter((session) => openCasesOf(session).includes('unconfirmed_cover'))
    .map(({ id }) => id);
  return { record, holds };
}

/** When the cover stops, as things stand. For a session that failed, that is its start. */
export function endOf({ status, period }: TourSession): number {
  if (status.state === 'failed') return period.startedAtMs;
  return status.state === 'ended' ? status.endedAtMs : period.autoOffAtMs;
}

export const billOf = ({ record }: World): number =>
  record.sessions.reduce((sum, session) => sum + dueMinorOf(session), 0);

export const casesOf = ({ record }: World): string[] => record.sessions.flatMap(openCasesOf);

export const usedDaysOf = ({ record }: World): number =>
  record.doubts.reduce((sum, { counted, worth }) => sum + (counted ? worth : 0), 0) /
  WORTH_OF_A_DAY;
