import { expect } from '@playwright/test';
import { HOUR_MS } from '../../src/lib/domain/time';
import { end, switchOnElsewhere } from '../support/trips';
import { onPhones, test } from './fixtures';
import type { Phone } from './phone/phone';

/** When each is due, in tenths of an hour from `fromMs` on the phone's clock. */
const hoursUntilDue = (phone: Phone, fromMs = Date.now()) =>
  phone.notifications.pending.map(
    ({ schedule }) => Math.round((10 * (Date.parse(schedule.at) - fromMs)) / HOUR_MS) / 10,
  );

onPhones(() => {
  test('on schedules reminders, and an offline off swaps them for one that sounds every half hour until it is sent', async ({
    phone,
    rider,
    app,
  }) => {
    const { notifications } = phone;
    await expect(app.coverSwitch).toBeVisible();
    expect(notifications.permission).toBe('prompt');

    await app.switchOn();
    await expect.poll(() => hoursUntilDue(phone)).toEqual([3, 22, 46, 69, 72]);
    expect(notifications.openedAlarmSettings).toBe(false);
    const { make, plate } = rider.vehicle;
    expect(JSON.stringify(notifications.pending)).not.toMatch(new RegExp(`${make}|${plate}`));

    notifications.deliverNext();
    await phone.setConnected(false);
    await app.switchOff();
    const all = () => [...notifications.pending, ...notifications.delivered];
    await expect
      .poll(() => [...new Set(all().map(({ title }) => title))])
      .toEqual(['Your switch-off has not been sent']);
    const soundedAt = notifications.sleep(10 * 60);
    expect(soundedAt.map((minute) => minute - soundedAt[0]!)).toEqual(
      Array.from({ length: 20 }, (_, earlier) => earlier * 30),
    );
    expect(soundedAt[0]).toBeLessThanOrEqual(30);

    await phone.setConnected(true);
    await expect.poll(all).toEqual([]);
  });

  test('refusing notifications stops nothing, and is not asked about again', async ({
    phone,
    app,
  }) => {
    phone.notifications.allowsWhenAsked = false;
    await app.switchOn();
    const calls = (method: string) => phone.bridge.callsTo(`LocalNotifications.${method}`).length;
    await expect.poll(() => calls('requestPermissions')).toBe(1);

    const checksBefore = calls('checkPermissions');
    await phone.leaveAndReturn();
    await expect.poll(() => calls('checkPermissions')).toBeGreaterThan(checksBefore);
    await app.switchOff();
    await expect(app.button('Back to Home')).toBeVisible();
    expect(calls('requestPermissions')).toBe(1);
    expect(calls('schedule')).toBe(0);
  });
});

test('reminders follow another phone, on a clock that is five hours fast', async ({
  page,
  phone,
  sandbox,
  rider,
  app,
}) => {
  const session = await switchOnElsewhere(rider, rider.vehicle);
  await sandbox.advance(3600);
  const phoneNowMs = Date.now() + 5 * HOUR_MS;
  await page.clock.setSystemTime(phoneNowMs);
  await phone.launch();
  await expect(app.coverSwitch).toBeChecked();
  await expect.poll(() => hoursUntilDue(phone, phoneNowMs)).toEqual([2, 21, 45, 68, 71]);

  await phone.leaveAndReturn(() => end(rider, session.id));
  await expect.poll(() => phone.notifications.pending).toEqual([]);
});

test('signing out cancels the reminders', async ({ phone, app }) => {
  await app.switchOn();
  await expect.poll(() => phone.notifications.pending).toHaveLength(5);
  await app.signOut();
  await app.button('Sign out anyway').click();
  await expect.poll(() => phone.notifications.pending).toEqual([]);
});

test('a tap on a reminder opens Home', async ({ phone, app }) => {
  await app.switchOn();
  await app.open('Proof of cover', 'Proof of cover');
  await app.openTab('Account');
  const [notification] = phone.notifications.pending;
  const tap = { actionId: 'tap', notification };
  await phone.bridge.emit('LocalNotifications', 'localNotificationActionPerformed', tap);
  await app.shows('Home');
});
