import { isNative } from './host';
import { createTurns } from './in-turn';
import type { RunningCover } from './reminder-plan';

const inTurn = createTurns();

async function sync(running: RunningCover[], phoneAheadMs: number): Promise<void> {
  const [{ LocalNotifications }, { isRunOutNotice, planReminders, remindersFor }] =
    await Promise.all([import('@capacitor/local-notifications'), import('./reminder-plan')]);
  const wanted = remindersFor(running, phoneAheadMs);
  // Each platform reports `schedule.at` in a format of its own, so the time travels in `extra`.
  const scheduled = (await LocalNotifications.getPending()).notifications.map(({ id, extra }) => ({
    id,
    atMs: Number((extra as { atMs?: number } | undefined)?.atMs),
  }));
  const { cancel, schedule } = planReminders(wanted, scheduled, Date.now());
  if (cancel.length > 0) {
    await LocalNotifications.cancel({ notifications: cancel.map(({ id }) => ({ id })) });
  }

  const outdated = (await LocalNotifications.getDeliveredNotifications()).notifications.filter(
    ({ id }) => !isRunOutNotice(id) && !wanted.some((reminder) => reminder.id === id),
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
      extra: { atMs },
      schedule: { at: new Date(atMs), allowWhileIdle: true },
      // Without a name iOS is silent. For one that names no file, both play their own sound.
      sound: 'default',
      // Left on, this sends the rider to Android's "Alarms and reminders" settings.
      isExactNotification: false,
    })),
  });
}

/**
 * Makes the phone's reminders those of the cover now running. It never rejects: the server's
 * e-mails say the same things, and the next call puts right whatever this one could not.
 */
export async function syncReminders(running: RunningCover[], serverNowMs: number): Promise<void> {
  if (!isNative) return;
  const phoneAheadMs = Date.now() - serverNowMs;
  await inTurn(() => sync(running, phoneAheadMs)).catch(() => undefined);
}
