import { join } from 'node:path';
import { devices, expect, type Page } from '@playwright/test';
import { axeFindings, clipping, settle, smallTargets } from './access/checks';
import { TOUR } from './access/tour';
import { test } from './fixtures';

const PHONE = { width: 390, height: 844 };
/** Axe cannot judge the contrast of what has scrolled out of sight. */
const UNROLLED = { width: 390, height: 1800 };
const SMALL_PHONE = { width: 320, height: 568 };

/** The two schemes differ only in colour, so each mode has all of axe in one and contrast in both. */
const MODES = [
  { mode: 'ios', device: 'iPhone 14', scheme: 'light', other: 'dark' },
  { mode: 'md', device: 'Pixel 7', scheme: 'dark', other: 'light' },
] as const;

function setTextSize(page: Page, size: string) {
  return page.evaluate((value) => (document.documentElement.style.fontSize = value), size);
}

async function inspect(page: Page, { scheme, other }: (typeof MODES)[number]) {
  const findings: string[] = [];
  async function check(condition: string, ...checks: ((page: Page) => Promise<string[]>)[]) {
    await settle(page);
    for (const run of checks) {
      findings.push(...(await run(page)).map((finding) => `${condition}: ${finding}`));
    }
  }
  await page.setViewportSize(UNROLLED);
  await check(scheme, axeFindings);
  await page.emulateMedia({ colorScheme: other });
  await check(other, () => axeFindings(page, ['color-contrast']));
  await page.emulateMedia({ colorScheme: scheme });
  await page.setViewportSize(SMALL_PHONE);
  await check('320 px', smallTargets, clipping);
  await setTextSize(page, '200%');
  await check('320 px with text at 200%', clipping);
  await setTextSize(page, '');
  await page.setViewportSize(PHONE);
  return findings;
}

/** With TOUR_PICTURES set to a directory, each stop is saved there in both schemes, to be looked at. */
async function photograph(
  page: Page,
  { mode, scheme, other }: (typeof MODES)[number],
  name: string,
) {
  const directory = process.env.TOUR_PICTURES;
  if (!directory) return;
  await page.setViewportSize({ ...SMALL_PHONE, height: 1000 });
  for (const colorScheme of [other, scheme]) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    const file = `${name.replace(/\W+/g, '-')}.${mode}.${colorScheme}.png`;
    await page.screenshot({ path: join(directory, file) });
  }
}

test.beforeEach(({ app }) => app.launch());

for (const look of MODES) {
  test.describe(`in ${look.mode} mode`, () => {
    test.use({ userAgent: devices[look.device].userAgent, colorScheme: look.scheme });

    for (const [leg, walk] of Object.entries(TOUR)) {
      test(`every screen is accessible: ${leg}`, async ({ page, app, sandbox }) => {
        test.slow();
        await expect(page.locator('html')).toHaveAttribute('mode', look.mode);
        await walk({
          page,
          app,
          sandbox,
          stop: (name, sign) =>
            test.step(name, async () => {
              await expect(sign).toBeVisible();
              await photograph(page, look, name);
              expect.soft(await inspect(page, look), name).toEqual([]);
            }),
        });
      });
    }
  });
}

test('each of the access checks finds a fault that is planted for it', async ({ page, app }) => {
  await app.shows('Sign in');
  await page.locator('form').evaluate((form) =>
    form.insertAdjacentHTML(
      'beforeend',
      `<button style="width: 44px; height: 44px"></button>
      <p style="color: #111114">Dark on dark</p>
      <button style="width: 43px; height: 44px">Go</button>
      <p style="width: 40px; overflow: hidden; white-space: nowrap">Too long for its box</p>
      <p style="height: 24px; overflow: hidden">Tall</p>
      <div style="overflow: auto"><div style="width: 330px; height: 4px"></div></div>`,
    ),
  );
  const findings = await inspect(page, MODES[0]);
  for (const expected of [
    /^light: button-name/,
    /^dark: color-contrast.*Dark on dark/,
    /^320 px: 43 by 44/,
    /^320 px: cut off: Too long for its box/,
    /^320 px: scrolls sideways/,
    /^320 px with text at 200%: cut off: Tall/,
  ]) {
    expect(findings).toContainEqual(expect.stringMatching(expected));
  }
  expect(findings).not.toContain('320 px: cut off: Tall');
});
