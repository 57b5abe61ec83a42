import type { Reminder } from '../wording/reminders';
import { MINUTE_MS } from '../domain/time';

/** Less than this between two readings of the clocks is network jitter, and moves nothing. */
const DRIFT_MS = MINUTE_MS;

const KINDS: Reminder['kind'][] = [
  'still_riding',
  'second_day',
  'third_day',
  'auto_off',
  'ran_out',
  'unsent_off',
];

interface Scheduled {
  id: number;
  /** On the phone's clock. Null for one that repeats. */
  atMs: number | null;
}

export type Notification = Scheduled & Pick<Reminder, 'title' | 'body'>;

export function notificationsFor(reminders: Reminder[], phoneAheadMs: number): Notification[] {
  return reminders.map(({ kind, sessionId, atMs, title, body }) => ({
    // Android's ids are 32-bit integers: the start of the session's id, then the kind.
    id: parseInt(sessionId.slice(0, 7), 16) * KINDS.length + KINDS.indexOf(kind),
    atMs: atMs === null ? null : Math.round(atMs + phoneAheadMs),
    title,
    body,
  }));
}

export function planNotifications(
  wanted: Notification[],
  scheduled: Scheduled[],
  phoneNowMs: number,
): { cancel: Scheduled[]; schedule: Notification[] } {
  const isAmong = (list: Scheduled[], { id, atMs }: Scheduled) =>
    list.some((other) => other.id === id && Math.abs((other.atMs ?? 0) - (atMs ?? 0)) < DRIFT_MS);
  return {
    cancel: scheduled.filter((each) => !isAmong(wanted, each)),
    schedule: wanted.filter(
      (each) => (each.atMs ?? Infinity) > phoneNowMs && !isAmong(scheduled, each),
    ),
  };
}
