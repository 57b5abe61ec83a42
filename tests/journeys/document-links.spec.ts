import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { end } from '../support/trips';
import { HOUR, test } from './fixtures';
import { resume } from './phone';

const EIGHT_DAYS = 8 * 24 * HOUR;

test('a document screen never offers a link that has expired', async ({
  page,
  sandbox,
  app,
  rider,
  trip,
}) => {
  await succeeded(end(rider, trip.id));
  await app.launchAs(rider);
  await app.openTab('History');
  await app.open(/^Statement for/, 'Statement');
  const link = app.text(/\/documents\//);
  const statusOfLink = async () => (await fetch(await link.innerText())).status;
  expect(await statusOfLink()).toBe(200);

  await sandbox.advance(EIGHT_DAYS);
  await resume(page);
  await expect.poll(statusOfLink).toBe(200);

  // Left open, and with no new link to be had.
  await page.route('**/api/v1/document-links', (route) => route.abort());
  await sandbox.advance(EIGHT_DAYS);
  await page.clock.setSystemTime(Date.now() + EIGHT_DAYS * 1000);
  await expect(app.text('Its link could not be loaded.')).toBeVisible();
  await expect(link).toBeHidden();
  await expect(app.button('Share link')).toBeHidden();

  await page.unrouteAll();
  await resume(page);
  await expect.poll(statusOfLink).toBe(200);
});
