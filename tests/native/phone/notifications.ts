import { MINUTE_MS } from '../../../src/lib/domain/time';
import { Rejection, type FakePlugin, type Os } from './plugin';

interface Notification {
  id: number;
  title: string;
  body: string;
  schedule: { at: string; allowWhileIdle?: boolean; every?: 'minute'; count?: number };
  isExactNotification?: boolean;
}
type Batch = { notifications: Notification[] };

/** iOS keeps only this many waiting. Android throws at one more. */
const MOST_PENDING = { ios: 64, android: 500 };
/** Android drops a notification from an app that already shows this many. */
const MOST_SHOWING = 50;

export class Notifications {
  permission: 'granted' | 'denied' | 'prompt' | 'prompt-with-rationale' = 'prompt';
  allowsWhenAsked = true;
  openedAlarmSettings = false;
  pending: Notification[] = [];
  delivered: Notification[] = [];

  constructor(private readonly os: Os) {}

  deliverNext() {
    this.delivered.push(this.pending.shift()!);
  }

  /** Leaves the phone locked and untouched. Returns the minutes from now at which it sounded. */
  sleep(minutes: number) {
    const nowMs = Date.now();
    const alarms = this.pending.flatMap((notification) => {
      const { at, every, count = 1, allowWhileIdle } = notification.schedule;
      // The plugin sets any other with AlarmManager.RTC, which waits for the phone to be woken.
      if (this.os === 'android' && (every || !allowWhileIdle)) return [];
      const due = every
        ? Array.from({ length: minutes / count }, (_, earlier) => (earlier + 1) * count)
        : [Math.round((Date.parse(at) - nowMs) / MINUTE_MS)];
      return due.filter((minute) => minute <= minutes).map((minute) => ({ notification, minute }));
    });
    return alarms
      .sort((one, other) => one.minute - other.minute)
      .filter(({ notification }) => this.show(notification))
      .map(({ minute }) => minute);
  }

  /** Returns whether it sounded. On Android the plugin calls `setOnlyAlertOnce`. */
  private show(notification: Notification) {
    const itself = { notifications: [notification] };
    if (!notification.schedule.every) this.pending = this.without(this.pending, itself);
    const others = this.without(this.delivered, itself);
    const isSilent = others.length < this.delivered.length || others.length >= MOST_SHOWING;
    if (this.os === 'android' && isSilent) return false;
    this.delivered = [...others, notification];
    return true;
  }

  private without(list: Notification[], { notifications }: Batch) {
    if (notifications.length === 0) throw new Rejection('Must provide notifications array');
    return list.filter(({ id }) => !notifications.some((other) => other.id === id));
  }

  readonly plugin: FakePlugin = {
    checkPermissions: () => ({ display: this.permission }),
    requestPermissions: () => {
      const refused = this.os === 'android' ? 'prompt-with-rationale' : 'denied';
      this.permission = this.allowsWhenAsked ? 'granted' : refused;
      return { display: this.permission };
    },
    schedule: (batch: Batch) => {
      if (this.permission !== 'granted') throw new Rejection('Notifications not enabled');
      const wantsExact = batch.notifications.some((each) => each.isExactNotification !== false);
      this.openedAlarmSettings ||= this.os === 'android' && wantsExact;
      this.pending = [...this.without(this.pending, batch), ...batch.notifications];
      if (this.pending.length > MOST_PENDING[this.os]) throw new Error('Too many notifications');
      if (this.os === 'android') this.delivered = this.without(this.delivered, batch);
      return { notifications: batch.notifications.map(({ id }) => ({ id })) };
    },
    // Android keeps listing a notification until it is dismissed.
    getPending: () => ({
      notifications: [...this.pending, ...(this.os === 'android' ? this.delivered : [])],
    }),
    cancel: (batch) => void (this.pending = this.without(this.pending, batch)),
    getDeliveredNotifications: () => ({ notifications: this.delivered }),
    removeDeliveredNotifications: (batch) =>
      void (this.delivered = this.without(this.delivered, batch)),
  };
}
