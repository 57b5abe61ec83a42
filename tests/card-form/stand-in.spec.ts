import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { expect, type FrameLocator, type Page } from '@playwright/test';
import Fastify, { type FastifyInstance } from 'fastify';
import { airwallexStandIn } from '../../sandbox/airwallex/stand-in';
import { CHALLENGE_CODE, TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import { createAirwallexProcessor } from '../../server/adapters/airwallex/processor';
import type { Processor } from '../../server/settlement/processor';
import { test } from '../support/browser';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { bundle, confirm, HTML, mount } from './page';

let app: FastifyInstance;
let [origin, directory] = ['', ''];
let processor: Processor;

test.use({ viewport: { width: 320, height: 640 } });

// This runs again when a worker comes back for another of the file's tests.
test.beforeAll(async () => {
  app = Fastify({ forceCloseConnections: true });
  const keys = { clientId: 'client', apiKey: 'key', webhookSecret: 'secret' };
  directory = await temporaryDirectory();
  airwallexStandIn(app, { directory, ...keys, webhookUrl: () => '' }).setWebhooks('absent');
  const modules = [
    ...(await bundle('/modules', 'src/lib/platform/card-form.ts')),
    ...(await bundle('/sandbox/modules', 'sandbox/browser/card-*.ts')),
  ];
  for (const [path, text] of modules)
    app.get(path, (_, reply) => reply.type('text/javascript').send(text));
  app.get('/', (_, reply) => reply.type('text/html').send(HTML));
  origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const url = `${origin}/sandbox/airwallex`;
  processor = createAirwallexProcessor({ url, ...keys, requestsPerSecond: 1000 });
});
test.afterAll(() => app.close().then(() => removeDirectory(directory)));

async function open(page: Page, dark = false): Promise<FrameLocator> {
  await page.goto(origin);
  expect(await mount(page, '/sandbox/modules/card-form.js', dark)).toBe('mounted');
  return page.frameLocator('iframe[title="Card details"]');
}

async function beginSetup(): ReturnType<Processor['createSetupIntent']> {
  const customerId = await processor.ensureCustomer(randomUUID());
  return processor.createSetupIntent({ setupId: randomUUID(), customerId, currency: 'USD' });
}

async function consentOf({ intentId }: { intentId: string }): ReturnType<Processor['readConsent']> {
  return processor.readConsent((await processor.readIntent(intentId)).consentId!);
}

const lastChange = (page: Page) => expect.poll(() => page.evaluate(() => window.changes.at(-1)));

test('one tap fills in a test card, whose number the page never sees', async ({ page }) => {
  const frame = await open(page);
  await page.evaluate(
    `window.heard = []; addEventListener('message', ({ data }) => heard.push(data))`,
  );
  await frame.getByRole('button', { name: 'Use a test card' }).click();
  await lastChange(page).toEqual({ empty: false, complete: true, error: null });
  const setup = await beginSetup();
  expect(await confirm(page, setup)).toBe('saved');
  expect(await consentOf(setup)).toMatchObject({ chargeable: true, card: { last4: '0008' } });
  const heard = JSON.stringify(await page.evaluate('heard'));
  expect(heard).toContain('SUCCEEDED');
  expect(heard.replaceAll(' ', '')).not.toContain(TEST_CARDS.succeeds);
});

test('a mistyped or refused card is explained, and can be corrected', async ({ page }) => {
  const frame = await open(page);
  await frame.getByLabel('Card number').fill('4035501000000009');
  await frame.getByLabel('Expiry').fill('0120');
  await lastChange(page).toEqual({
    empty: false,
    complete: false,
    error: 'Check the card number.',
  });
  await frame.getByLabel('Card number').fill(TEST_CARDS.refusedAtOnce);
  await frame.getByLabel('CVC').fill('123');
  await lastChange(page).toEqual({
    empty: false,
    complete: false,
    error: 'This card has expired.',
  });
  await frame.getByLabel('Expiry').fill('1299');

  const setup = await beginSetup();
  expect(await confirm(page, setup)).toMatch(/bank declined/);
  await frame.getByLabel('Card number').fill(TEST_CARDS.succeeds);
  expect(await confirm(page, setup)).toBe('saved');
});

test('a 3-D Secure challenge can be cancelled, then passed', async ({ page }) => {
  const frame = await open(page);
  await frame.getByRole('button', { name: 'Use a test card' }).click();
  await frame.getByLabel('Card number').fill(TEST_CARDS.challenged);
  const setup = await beginSetup();
  const challenge = page.locator('.auth');

  const cancelled = confirm(page, setup);
  await challenge.getByRole('button', { name: 'Cancel' }).click();
  expect(await cancelled).toMatch(/could not confirm/);
  expect((await consentOf(setup)).chargeable).toBe(false);

  const passed = confirm(page, setup);
  await challenge.getByLabel('Code from your bank').fill(CHALLENGE_CODE);
  await challenge.getByRole('button', { name: 'Verify' }).click();
  expect(await passed).toBe('saved');
  expect((await consentOf(setup)).chargeable).toBe(true);
  await expect(challenge).toBeEmpty();
});

for (const scheme of ['light', 'dark']) {
  test(`the ${scheme} form is accessible and fits its frame at 320 px`, async ({ page }) => {
    const frame = await open(page, scheme === 'dark');
    await frame.getByText('Sandbox only').click();
    const root = frame.locator('html');
    await expect(root).toHaveCSS('color-scheme', scheme);
    const overflow = (html: Element): number[] => [
      html.scrollWidth - html.clientWidth,
      html.scrollHeight - html.clientHeight,
    ];
    await expect.poll(() => root.evaluate(overflow)).toEqual([0, 0]);
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations).toEqual([]);
  });
}
