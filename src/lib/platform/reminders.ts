import { LocalNotifications, type Schedule } from '@capacitor/local-notifications';
import type { Cover } from '../cover/cover';
import { remindersFor, type Reminder } from '../wording/reminders';
import type { ServerClock } from '../cover/server-clock';
import { MINUTE_MS } from '../domain/time';
import { isIos } from './host';
import { createTurns } from './in-turn';
import { onResume } from './lifecycle';
import {
  notificationsFor,
  planNotifications,
  REPEAT_MINUTES,
  spellOutRepeats,
} from './reminder-plan';
import { unsubscriber } from './subscription';

const REPEATING: Schedule = { every: 'minute', count: REPEAT_MINUTES };

async function sync(reminders: Reminder[], phoneAheadMs: number): Promise<void> {
  const notifications = notificationsFor(reminders, phoneAheadMs);
  // iOS repeats by itself, and keeps only 64 waiting notifications.
  const wanted = isIos ? notifications : spellOutRepeats(notifications, Date.now());
  // Each platform reports `schedule.at` in a format of its own, so the time travels in `extra`.
  const scheduled = (await LocalNotifications.getPending()).notifications.map(({ id, extra }) => ({
    id,
    atMs: Number((extra as { atMs?: number } | undefined)?.atMs) || null,
  }));
  const { cancel, schedule } = planNotifications(wanted, scheduled, Date.now());
  if (cancel.length > 0) {
    await LocalNotifications.cancel({ notifications: cancel.map(({ id }) => ({ id })) });
  }

  const outdated = (await LocalNotifications.getDeliveredNotifications()).notifications.filter(
    ({ id }) => !wanted.some((reminder) => reminder.id === id),
  );
  if (outdated.length > 0) {
    await LocalNotifications.removeDeliveredNotifications({ notifications: outdated });
  }

  if (schedule.length === 0) return;
  let { display } = await LocalNotifications.checkPermissions();
  // Android would ask a second time, as 'prompt-with-rationale'. One no is enough.
  if (display === 'prompt') ({ display } = await LocalNotifications.requestPermissions());
  if (display !== 'granted') return;
  await LocalNotifications.schedule({
    notifications: schedule.map(({ id, title, body, atMs }) => ({
      id,
      title,
      body,
      extra: { atMs: atMs ?? 0 },
      schedule: atMs === null ? REPEATING : { at: new Date(atMs), allowWhileIdle: true },
      // Without a name iOS is silent. For one that names no file, both play their own sound.
      sound: 'default',
      // Left on, this sends the rider to Android's "Alarms and reminders" settings.
      isExactNotification: false,
    })),
  });
}

/** Keeps the phone's notifications those of the cover now running. For phone builds only. */
export function keepReminding(cover: Cover, clock: ServerClock): () => void {
  const inTurn = createTurns();
  let last: string | undefined;
  function remind(force: boolean): void {
    const state = cover.getState();
    if (state.phase === 'starting') return;
    const reminders = remindersFor(state, clock.now());
    // Reminders go by the phone's clock, so they move when its distance from the server's does.
    const phoneAheadMs = Date.now() - clock.now();
    const wanted = JSON.stringify([reminders, Math.round(phoneAheadMs / MINUTE_MS)]);
    if (!force && wanted === last) return;
    last = wanted;
    // E-mails say the same things, and the next call puts right whatever this one could not.
    inTurn(() => sync(reminders, phoneAheadMs)).catch(() => undefined);
  }
  remind(true);
  const stops = [cover.subscribe(() => remind(false)), onResume(() => remind(true))];
  return () => stops.forEach((stop) => stop());
}

export function onReminderTap(listener: () => void): () => void {
  return unsubscriber(LocalNotifications.addListener('localNotificationActionPerformed', listener));
}
