import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { activate, end } from '../support/trips';
import { onPhones, test } from './fixtures';

onPhones(() => {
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

  test('a statement goes to the share sheet, as a link and as a file', async ({
    phone,
    sandbox,
    rider,
    app,
  }) => {
    await succeeded(end(rider, (await succeeded(activate(rider, rider.vehicle))).id));
    const shared = () => phone.bridge.callsTo('Share.share');
    await app.openTab('History');
    await app.open(/^Statement for/, 'Statement');
    await app.button('Share link').click();
    await app.button('Save as CSV').click();
    await expect.poll(shared).toHaveLength(2);

    const [link, file] = shared();
    expect(link!.url).toContain(`${sandbox.url}/documents/`);
    const csv = phone.files.byPath.get(String(file!.files).replace('file://', ''))!.toString();
    expect(csv).toMatch(/^\uFEFFreference,/);
    expect(csv).toContain(rider.vehicle.plate);
  });
});
