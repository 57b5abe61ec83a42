import { readFileSync } from 'node:fs';
import {
  expect,
  type Browser,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';
import { packagePath } from '../../server/package-root';
import { appOn } from './app';
import type { Controls } from './controls';

export const FIRST_SCREEN_LIMIT_BYTES = 200_000;

/** The app waits a second before it fetches its other screens. */
const HELD_TIMERS_FROM_MS = 1000;

const emailField = (page: Page): Locator => page.getByLabel('E-mail');
const firstSwitch = (page: Page): Locator => page.getByRole('switch').first();

/** For a rider who has a vehicle. */
export async function signInOnScreen(page: Page, sandbox: Controls, email: string): Promise<void> {
  const app = appOn(page, sandbox);
  await app.field('Code').fill(await app.requestCode(email));
  await app.button('Sign in').click();
  await firstSwitch(page).waitFor();
}

/**
 * Counts every script that the browser fetches unprompted, even just after the screen is up. Long
 * timers never fire, so the count is the same on a slow machine as on a quick one.
 */
async function fetchedBytes(
  context: BrowserContext,
  control: (page: Page) => Locator,
): Promise<number> {
  const page = await context.newPage();
  const scripts = new Set<string>();
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.endsWith('.js')) scripts.add(pathname);
  });
  await page.addInitScript(`{
    const set = setTimeout;
    setTimeout = (run, ms, ...rest) => ms >= ${HELD_TIMERS_FROM_MS} ? 0 : set(run, ms, ...rest);
  }`);
  await page.goto('/');
  await expect(control(page)).toBeEnabled({ timeout: 30_000 });
  await page.waitForLoadState('networkidle');
  await page.close();
  const sizes = [...scripts].map((path) => readFileSync(packagePath(`dist/app${path}.gz`)).length);
  return sizes.reduce((sum, size) => sum + size);
}

/** The gzipped JavaScript behind each screen that a launch can open on. */
export async function firstScreenBytes(
  browser: Browser,
  sandbox: Controls,
  email: string,
): Promise<{ signIn: number; home: number }> {
  const context = await browser.newContext({
    baseURL: sandbox.url,
    serviceWorkers: 'block',
    reducedMotion: 'no-preference',
  });
  const signIn = await fetchedBytes(context, emailField);
  const page = await context.newPage();
  await page.goto('/');
  await signInOnScreen(page, sandbox, email);
  await page.close();
  const home = await fetchedBytes(context, firstSwitch);
  await context.close();
  return { signIn, home };
}
