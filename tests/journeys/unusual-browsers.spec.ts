import { mkdir, writeFile } from 'node:fs/promises';
import { chromium, expect } from '@playwright/test';
import { appOn } from '../support/app';
import { chromiumPath, launchOptions } from '../support/chromium';
import { watchPageFaults } from '../support/page-faults';
import { test } from './fixtures';

test('with site data blocked, the page says what to allow', async ({ sandbox }) => {
  const profile = test.info().outputPath('profile');
  const cookiesBlocked = { profile: { default_content_setting_values: { cookies: 2 } } };
  await mkdir(`${profile}/Default`, { recursive: true });
  await writeFile(`${profile}/Default/Preferences`, JSON.stringify(cookiesBlocked));
  const channel = chromiumPath ? undefined : 'chromium';
  await using context = await chromium.launchPersistentContext(profile, {
    ...launchOptions,
    channel,
  });
  const faults = await watchPageFaults(context);
  const page = await context.newPage();
  await page.goto(sandbox.url);
  await expect(appOn(page, sandbox).text('Allow cookies and site data')).toBeVisible();
  expect(faults).toEqual([]);
});

test('a language that Intl refuses breaks no form', async ({ page, app, rider }) => {
  await page.addInitScript(() =>
    Object.defineProperties(navigator, {
      language: { value: 'en-US@posix' },
      languages: { value: ['en-US@posix'] },
    }),
  );
  await app.launchAs(rider);
  await app.open('Add vehicle', 'Add vehicle');
  await app.fill({ 'Declared value (USD)': '28,000' });
  await expect(app.text('Read as $28,000.00')).toBeVisible();
});

test('the rate is in view beside its tick, in landscape and with large text', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  await page.getByRole('switch', { name: vehicle.plate }).click();
  const rate = page.locator('ion-modal').getByText('$5.00 an hour, at most $60.00 a day');
  for (const [width, height, fontSize] of [
    [740, 340, '100%'],
    [320, 568, '200%'],
    [568, 320, '200%'],
  ] as const) {
    await page.setViewportSize({ width, height });
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
    await expect(app.terms).toBeInViewport({ ratio: 0.99 });
    await expect(rate).toBeInViewport({ ratio: 0.99 });
  }
});
