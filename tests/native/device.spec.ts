import { expect } from '@playwright/test';
import { activate } from '../support/trips';
import { onPhones, test } from './fixtures';

// The back button must also work on a sheet or a page that is still sliding.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

onPhones((os) => {
  test('a rooted phone warns and cannot switch on, but can switch off', async ({
    page,
    phone,
    rider,
    app,
  }) => {
    const { body: session } = await activate(rider, rider.vehicle);
    phone.isRooted = true;
    await phone.launch();
    await expect(page.getByText('This phone is rooted or jailbroken')).toBeVisible();
    await expect(app.coverSwitch).toBeChecked();

    await app.switchOff();
    await app.button('Back to Home').click();
    expect((await rider.get(`/sessions/${session.id}`)).body.state).toBe('ended');
    await expect(app.coverSwitch).not.toBeChecked();
    await expect(app.coverSwitch).toBeDisabled();
  });

  test('the status bar follows the colour scheme', async ({ page, phone, app }) => {
    await expect(app.coverSwitch).toBeVisible();
    const style = () => phone.bridge.callsTo('StatusBar.setStyle').at(-1)?.style;
    await expect.poll(style).toBe('LIGHT');
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(style).toBe('DARK');
    // Android has no such bar, and rejects the call.
    expect(phone.bridge.callsTo('Keyboard.setAccessoryBarVisible')).toEqual(
      os === 'ios' ? [{ isVisible: true }] : [],
    );
  });

  test('a card is added on our own origin, in the system browser', async ({
    page,
    context,
    phone,
    sandbox,
    rider,
    app,
  }) => {
    const cards = async () => (await rider.get('/payment-methods')).body.items;
    const opened = () => phone.bridge.callsTo('Browser.open').map(({ url }) => String(url));
    await app.openTab('Account');
    await app.button('Add card').click();

    await app.button('Add card in browser').click();
    await expect.poll(opened).toHaveLength(1);
    await phone.bridge.emit('Browser', 'browserFinished');
    await expect(page.getByRole('alert')).toBeVisible();
    expect(await cards()).toHaveLength(1);

    await app.keepToasts();
    await app.button('Add card in browser').click();
    await expect.poll(opened).toHaveLength(2);
    const url = opened()[1]!;
    expect(new URL(url)).toMatchObject({ origin: sandbox.url, search: '' });
    const browser = await context.newPage();
    await browser.goto(url);
    // The form shows before its script has run.
    await expect(browser.getByRole('button', { name: 'Save card' })).toBeEnabled();
    const form = browser.frameLocator('iframe[title="Card details"]');
    await form.getByRole('button', { name: 'Use a test card' }).click();
    await browser.getByRole('checkbox').check();
    await browser.getByRole('button', { name: 'Save card' }).click();
    await expect(browser.getByText('Card confirmed')).toBeVisible();
    await browser.close();

    // Android may report only that the app is in front again.
    await (os === 'ios' ? phone.bridge.emit('Browser', 'browserFinished') : phone.leaveAndReturn());
    await expect(page.getByText('Card saved')).toBeVisible();
    expect(await cards()).toHaveLength(2);
    await expect(page.locator('iframe')).toHaveCount(0);
  });
});

test('on, off and a refusal each feel different', async ({ page, phone, app }) => {
  const felt = () =>
    phone.bridge.calls
      .filter(({ pluginId }) => pluginId === 'Haptics')
      .map(({ options }) => options.type ?? options.style);
  await expect(app.coverSwitch).toBeVisible();
  await phone.setConnected(false);
  await app.coverSwitch.click();
  await expect(page.getByText('Connection needed')).toBeVisible();
  await phone.setConnected(true);
  await app.switchOn();
  await app.switchOff();
  await expect.poll(felt).toEqual(['ERROR', 'SUCCESS', 'MEDIUM']);
});

test('an off made offline survives a kill, and is sent on reconnect', async ({
  page,
  phone,
  rider,
  app,
}) => {
  await app.switchOn();
  await phone.setConnected(false);
  await app.switchOff();
  await expect(page.getByText('Ending', { exact: true })).toBeVisible();
  await phone.launch();
  await expect(page.getByText('Ending', { exact: true })).toBeVisible();

  await phone.setConnected(true);
  await expect(page.getByText('Your switch-off was received')).toBeVisible();
  expect((await rider.get('/sessions')).body.items).toMatchObject([{ state: 'ended' }]);
});

test('the back button closes a sheet, then a page, and only then the app', async ({
  page,
  phone,
  app,
}) => {
  const exits = () => phone.bridge.callsTo('App.exitApp').length;
  await app.coverSwitch.click();
  await app.button('Take front photo').click();
  await expect(app.photo('Front')).toBeVisible();
  await phone.pressBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.coverSwitch).not.toBeChecked();

  await app.openTab('Account');
  await app.button('Add card').click();
  await expect(app.button('Sign out')).toBeHidden();
  await phone.pressBack();
  await expect(app.button('Add card in browser')).toBeHidden();
  await expect(app.button('Sign out')).toBeVisible();
  expect(exits()).toBe(0);

  await app.openTab('Home');
  await expect(app.coverSwitch).toBeVisible();
  await phone.pressBack();
  await expect.poll(exits).toBe(1);
});

test('an unchanged Home is not sent again, from the app’s own origin too', async ({
  page,
  phone,
  app,
}) => {
  await expect(app.coverSwitch).toBeVisible();
  const unchanged = page.waitForResponse(
    (reply) => reply.url().endsWith('/home') && reply.status() === 304,
  );
  await phone.leaveAndReturn();
  await unchanged;
  await app.switchOn();
});
