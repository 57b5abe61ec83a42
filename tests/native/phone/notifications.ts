import { Rejection, type FakePlugin, type Os } from './plugin';

interface Notification {
  id: number;
  title: string;
  body: string;
  schedule: { at: string };
  isExactNotification?: boolean;
}
type Batch = { notifications: Notification[] };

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
