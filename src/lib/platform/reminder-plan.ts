import { AUTO_OFF_AFTER_MS, AUTO_OFF_WARNING_MS } from '../domain/session';
import { HOUR_MS, MINUTE_MS } from '../domain/time';

/** Less than this between two readings of the clocks is network jitter, and moves nothing. */
const DRIFT_MS = MINUTE_MS;

/**
 * These show on the lock screen, so they name no person or vehicle. Nor do they promise cover,
 * which another phone may have ended.
 */
const KINDS = [
  {
    afterMs: 3 * HOUR_MS,
    title: 'Still on your trip?',
    body: 'You switched cover on three hours ago. If you have finished, check that it is off.',
  },
  {
    afterMs: AUTO_OFF_AFTER_MS - AUTO_OFF_WARNING_MS,
    title: 'Cover is about to run out',
    body: 'Cover left on switches off within the hour. Open the app to check yours.',
  },
  {
    afterMs: AUTO_OFF_AFTER_MS,
    title: 'Cover has run out',
    body: 'Cover switched on three days ago has ended. Switch on again before you set off.',
  },
];

export interface RunningCover {
  sessionId: string;
  /** On the server's scale. */
  startedAtMs: number;
}

interface Scheduled {
  id: number;
  /** On the phone's clock. */
  atMs: number;
}

export type Reminder = Scheduled & { title: string; body: string };

/** Android's ids are 32-bit integers: the start of the session's id, then the kind. */
function idOf(sessionId: string, kind: number): number {
  return parseInt(sessionId.slice(0, 7), 16) * KINDS.length + kind;
}

export function isRunOutNotice(id: number): boolean {
  return id % KINDS.length === KINDS.length - 1;
}

export function remindersFor(running: RunningCover[], phoneAheadMs: number): Reminder[] {
  return running.flatMap(({ sessionId, startedAtMs }) =>
    KINDS.map(({ afterMs, title, body }, kind) => ({
      id: idOf(sessionId, kind),
      atMs: Math.round(startedAtMs + afterMs + phoneAheadMs),
      title,
      body,
    })),
  );
}

export function planReminders(
  wanted: Reminder[],
  scheduled: Scheduled[],
  phoneNowMs: number,
): { cancel: Scheduled[]; schedule: Reminder[] } {
  const isAmong = (list: Scheduled[], { id, atMs }: Scheduled) =>
    list.some((other) => other.id === id && Math.abs(other.atMs - atMs) < DRIFT_MS);
  // Android delivers late. Cover stops running as it runs out, which must not cancel that news.
  const isOnItsWay = ({ id, atMs }: Scheduled) =>
    isRunOutNotice(id) && atMs < phoneNowMs + DRIFT_MS;
  return {
    cancel: scheduled.filter((each) => !isAmong(wanted, each) && !isOnItsWay(each)),
    schedule: wanted.filter((each) => each.atMs > phoneNowMs && !isAmong(scheduled, each)),
  };
}
