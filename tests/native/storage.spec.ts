import { expect } from '@playwright/test';
import { HOUR_MS } from '../../src/lib/domain/time';
import { booksFor, sessionsOf } from '../journeys/fixtures';
import { approvedVehicle } from '../support/trips';
import { onPhones, test } from './fixtures';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 3;
/** How every JSON Web Token starts. */
const TOKEN = 'eyJ';

onPhones(() => {
  test('tokens and personal data are in the secure store, and nowhere else', async ({
    phone,
    rider,
    app,
  }) => {
    await app.switchOn();
    const secured = JSON.stringify([...phone.keystore.items.values()]);
    const elsewhere = await phone.webStorage();
    for (const secret of [TOKEN, rider.email, rider.vehicle.plate]) {
      expect(secured).toContain(secret);
      expect(elsewhere).not.toContain(secret);
    }
  });

  test('the next rider finds nothing of the last', async ({ page, phone, sandbox, rider, app }) => {
    await app.openTab('Vehicles');
    await app.openTab('History');
    await app.signOut();
    await expect(app.button('Send code')).toBeVisible();
    await expect
      .poll(() => JSON.stringify([...phone.keystore.items.values()]))
      .not.toContain(TOKEN);

    const next = await sandbox.rider();
    const { plate } = await approvedVehicle(sandbox, next);
    await app.signIn(next.email);
    await expect(page.getByText(plate)).toBeVisible();
    const everything = [
      await page.content(),
      await phone.webStorage(),
      JSON.stringify([...phone.keystore.items]),
    ].join();
    for (const trace of [rider.email, rider.userId, rider.vehicle.id, rider.vehicle.plate]) {
      expect(everything).not.toContain(trace);
    }
  });
});

test('a store that cannot be read after a restore means signing in again', async ({
  phone,
  rider,
  app,
}) => {
  await app.switchOn();
  phone.keystore.damage();
  await phone.launch();
  await app.signIn(rider.email);
  await expect(app.coverSwitch).toBeChecked();

  await phone.launch();
  await expect(app.coverSwitch).toBeChecked();
});

test('an expired token is refreshed at launch, into the secure store', async ({
  page,
  phone,
  app,
}) => {
  await expect(app.coverSwitch).toBeVisible();
  const expiry = () =>
    JSON.parse(phone.keystore.items.get('capacitor-storage_firebase-user')!.data).stsTokenManager
      .expirationTime;
  const before = expiry();
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await phone.launch();
  await expect.poll(expiry).toBeGreaterThan(before + HOUR_MS);
  await app.switchOn();
  expect(await phone.webStorage()).not.toContain(TOKEN);
});

onPhones(() => {
  test('Keychain items stay on this device, and out of iCloud', async ({ phone, app }) => {
    await expect(app.coverSwitch).toBeVisible();
    const levels = [...phone.keystore.items.values()].map(
      ({ access, sync }) => `${access} ${sync}`,
    );
    expect([...new Set(levels)]).toEqual([`${AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY} false`]);
  });

  test('a reinstall starts signed out, though the Keychain outlived the app', async ({
    phone,
    rider,
    app,
  }) => {
    await phone.uninstall();
    expect(JSON.stringify([...phone.keystore.items])).toContain(rider.email);
    await phone.launch();
    await expect(app.button('Send code')).toBeVisible();
    await expect.poll(() => [...phone.keystore.items.keys()]).toEqual(['capacitor-storage_help']);
  });

  for (const [mishap, script] of Object.entries({
    'has dropped its connection': `IDBDatabase.prototype.transaction = () => {
      throw new DOMException('Connection to Indexed Database server lost', 'UnknownError');
    }; null`,
    'is reclaimed afterwards': 'null',
  })) {
    test(`an offline off is billed to the tap when IndexedDB ${mishap}`, async ({
      page,
      phone,
      sandbox,
      rider,
      app,
    }) => {
      await app.switchOn();
      await phone.setConnected(false);
      await page.evaluate(script);
      await app.switchOff();
      await expect(page.getByText('Your switch-off is saved on this phone')).toBeVisible();

      await phone.evictWebStorage();
      await sandbox.advance(9 * 3600);
      await page.context().setOffline(false);
      await phone.launch();
      await booksFor(sandbox, (await sessionsOf(rider))[0]!).toEqual(['charge 5.00 USD']);
    });
  }

  test('neither evicted web storage nor a failing disk is taken for a reinstall', async ({
    phone,
    app,
  }) => {
    await phone.evictWebStorage();
    await phone.launch();
    await expect(app.coverSwitch).toBeVisible();

    phone.files.isFailing = true;
    await phone.launch();
    await expect(app.coverSwitch).toBeVisible();
  });
}, ['ios']);
