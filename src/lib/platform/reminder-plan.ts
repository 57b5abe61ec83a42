import type { Reminder } from '../wording/reminders';
import { AUTO_OFF_AFTER_MS } from '../domain/session';
import { MINUTE_MS } from '../domain/time';

/** Less than this between two readings of the clocks is network jitter, and moves nothing. */
const DRIFT_MS = MINUTE_MS;

/** A closed app sends nothing, so the rider is asked this often until they have opened it. */
export const REPEAT_MINUTES = 30;
/** As long as a trip can run. Android allows an app 500 alarms. */
const REPEATS = AUTO_OFF_AFTER_MS / (REPEAT_MINUTES * MINUTE_MS);
const LARGEST_ID = 2 ** 31 - 1;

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

/**
 * For Android, where a repeating notification does not wake the phone, and is silent while the last
 * one still shows. Each repeat becomes a notification of its own, with an id above those of the rest.
 */
export function spellOutRepeats(notifications: Notification[], phoneNowMs: number): Notification[] {
  return notifications.flatMap((notification) =>
    notification.atMs === null
      ? Array.from({ length: REPEATS }, (_, earlier) => ({
          ...notification,
          id: LARGEST_ID - (notification.id % 100_000) * REPEATS - earlier,
          atMs: phoneNowMs + (earlier + 1) * REPEAT_MINUTES * MINUTE_MS,
        }))
      : notification,
  );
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
