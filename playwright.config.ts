import { defineConfig } from '@playwright/test';
import { chromiumPath, launchOptions } from './tests/support/chromium';

/** Set by .ci/run, which adds the reports up. */
const reports = process.env.TEST_REPORTS_DIR;

/** These start a sandbox of their own and run long, so one that began last would run on alone. */
const FIRST =
  /journeys.(console|first-trip|insurer-decisions|own-account|receipt-words|walk)\.spec/;

export default defineConfig({
  testDir: 'tests',
  projects: [
    { name: 'own', testMatch: FIRST },
    { name: 'shared', testMatch: '*.spec.ts', testIgnore: FIRST },
  ],
  // Each worker has a sandbox of its own, so tests can run in any order and on any worker.
  fullyParallel: true,
  // Six workers on four cores were slower than four.
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  // Generous, for a loaded machine: the app itself waits up to 15 seconds before it asks again.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: reports ? [['list'], ['json', { outputFile: `${reports}/playwright.json` }]] : 'list',
  use: {
    browserName: 'chromium',
    // The full browser, since the headless shell has no camera.
    channel: chromiumPath ? undefined : 'chromium',
    launchOptions,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    // Drawing a slide is slow without a GPU. The tests that depend on one turn motion on.
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Recording adds 40% to the CPU time of every test. Run one that fails again with `--trace on`.
    trace: 'off',
  },
});
