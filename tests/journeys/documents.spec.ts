import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { referenceOf } from '../../src/lib/domain/session';
import { succeeded } from '../support/client';
import { end } from '../support/trips';
import { axeFindings } from './access/checks';
import { test } from './fixtures';
import { failUntilTap } from './phone';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a certificate opens from the proof, prints, and follows the cover', async ({
  page,
  context,
  app,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await app.open('Proof of cover', 'Proof of cover');
  await app.open('Certificate of cover', 'Certificate');
  const opened = context.waitForEvent('page');
  await app.button('Open to print or save').click();
  const paper = await opened;
  await expect(paper.getByText('Covered', { exact: true })).toBeVisible();
  await paper.evaluate(() => void (window.print = () => void (document.title = 'Printed')));
  await paper.getByRole('button', { name: 'Print or save as PDF' }).click();
  await expect(paper).toHaveTitle('Printed');

  await page.bringToFront();
  await app.keepToasts();
  await app.button('Share link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(paper.url());

  await succeeded(end(rider, trip.id));
  await paper.reload();
  await expect(paper.getByText('Cover has ended')).toBeVisible();
});

test('a year’s statement is saved as CSV, after a first try with no connection', async ({
  page,
  app,
  rider,
  trip,
}) => {
  await succeeded(end(rider, trip.id));
  await app.launchAs(rider);
  await app.openTab('History');
  await failUntilTap(page, '/document-links', 'Try again');
  await app.open(/^Statement for/, 'Statement');
  await expect(app.text('Its link could not be loaded.')).toBeVisible();
  await app.button('Try again').click();
  await expect(app.button('Share link')).toBeVisible();

  const saved = page.waitForEvent('download');
  await app.button('Save as CSV').click();
  expect(await readFile(await (await saved).path(), 'utf8')).toContain(referenceOf(trip.id));
});

test('the printed pages are accessible, on a small phone and on paper', async ({
  page,
  rider,
  trip,
}) => {
  async function inspect(request: object, title: string) {
    await page.goto((await succeeded(rider.post('/document-links', request))).url);
    await inspectPage(title);
  }
  async function inspectPage(title: string) {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(new RegExp(title, 'i'));
    const findings = await axeFindings(page);
    const spills = await page.evaluate(() => document.documentElement.scrollWidth > 320);
    await page.emulateMedia({ media: 'print' });
    findings.push(...(await axeFindings(page)));
    await page.emulateMedia({ media: 'screen' });
    expect.soft({ findings, spills }, title).toEqual({ findings: [], spills: false });
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await inspect({ kind: 'certificate', sessionId: trip.id }, 'Certificate');
  await succeeded(end(rider, trip.id));
  await inspect({ kind: 'certificate', sessionId: trip.id }, 'Certificate');
  await inspect({ kind: 'receipt', sessionId: trip.id }, 'Receipt');
  const year = new Date(trip.startedAt!).getUTCFullYear();
  await inspect({ kind: 'statement', year }, 'Statement');
  await expect(
    page.getByRole('columnheader', { name: `Sample Rider · Trips in ${year}` }),
  ).toBeVisible();
  const netCost = await page.locator('td.amount').last().boundingBox();
  expect(netCost.x + netCost.width).toBeLessThanOrEqual(320);
  await page.goto(`${page.url().slice(0, -4)}AAAA`);
  await inspectPage('link');
});
