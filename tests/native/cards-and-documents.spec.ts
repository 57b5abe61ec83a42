import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { activate, end } from '../support/trips';
import { onPhones, test } from './fixtures';

onPhones((os) => {
  test('a card confirmed in the browser has the holder’s name, and outlives a kill of the app', async ({
    page,
    context,
    phone,
    rider,
    app,
  }) => {
    await app.openTab('Account');
    await app.button('Add card').click();
    await app.button('Add card in browser').click();
    await expect.poll(() => phone.bridge.callsTo('Browser.open')).toHaveLength(1);
    await page.goto('about:blank');

    const browser = await context.newPage();
    await browser.goto(String(phone.bridge.callsTo('Browser.open')[0]!.url));
    // The form shows before its script has run.
    await expect(browser.getByRole('button', { name: 'Save card' })).toBeEnabled();
    const form = browser.frameLocator('iframe[title="Card details"]');
    await form.getByRole('button', { name: 'Use a test card' }).click();
    await browser.getByRole('checkbox').check();
    const confirmed = browser.waitForRequest('**/frame/confirm');
    await browser.getByRole('button', { name: 'Save card' }).click();
    expect((await confirmed).postDataJSON().payment_method.card.name).toBe('Sample Rider');
    await expect(browser.getByText('Card confirmed')).toBeVisible();
    await browser.close();

    const completed = page.waitForResponse(
      (reply) => reply.url().endsWith('/complete') && reply.request().method() === 'POST',
    );
    await phone.launch();
    expect((await completed).status()).toBe(200);
    expect((await rider.get('/payment-methods')).body.items).toHaveLength(2);
  });

  test('a statement opens where it can be printed, and is shared as a link and as a file', async ({
    phone,
    sandbox,
    rider,
    app,
  }) => {
    await succeeded(end(rider, (await succeeded(activate(rider, rider.vehicle))).id));
    const shared = () => phone.bridge.callsTo('Share.share');
    await app.openTab('History');
    await app.open(/^Statement for/, 'Statement');
    await app.button('Open to print or save').click();
    await app.button('Share link').click();
    await app.button('Save as CSV').click();
    await expect.poll(shared).toHaveLength(2);

    const [link, file] = shared();
    expect(link!.url).toContain(`${sandbox.url}/documents/`);
    const inApp = phone.bridge.callsTo('Browser.open').map(({ url }) => url);
    expect({ inApp, inSafari: phone.bridge.openedOutside }).toEqual(
      os === 'ios' ? { inApp: [], inSafari: [link!.url] } : { inApp: [link!.url], inSafari: [] },
    );
    const csv = phone.files.byPath.get(String(file!.files).replace('file://', ''))!.toString();
    expect(csv).toMatch(/^\uFEFFreference,/);
    expect(csv).toContain(rider.vehicle.plate);
  });
});

test('Help links to the licences on the server', async ({ page, sandbox, app }) => {
  await app.openTab('Account');
  await app.open('Help', 'Help');
  const link = page.getByRole('link', { name: /Open-source licences/ });
  await expect(link).toHaveAttribute('href', `${sandbox.url}/licences.txt`);
});

test('“Download my data” crosses the bridge in pieces, and arrives whole', async ({
  page,
  phone,
  app,
}) => {
  // Characters of two, three and four bytes, so that pieces end inside some of them.
  const data = JSON.stringify({ fullName: 'é名🏍'.repeat(350_000) });
  await page.route('**/account/export?*', (route) => route.fulfill({ body: data }));
  await app.openTab('Account');
  await app.open('Download my data', 'Your data');
  for (const times of [1, 2]) {
    await app.button('Download').click();
    await expect.poll(() => phone.bridge.callsTo('Share.share')).toHaveLength(times);
    const path = String(phone.bridge.callsTo('Share.share').at(-1)!.files).replace('file://', '');
    expect(phone.files.byPath.get(path)!.equals(Buffer.from(data))).toBe(true);
  }
  const sizes = phone.bridge.calls.map(({ options }) => Buffer.byteLength(String(options?.data)));
  expect(Math.max(...sizes)).toBeLessThan(1e6);
});
