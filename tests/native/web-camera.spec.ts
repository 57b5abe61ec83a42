import { expect, type Page } from '@playwright/test';
import { appOn } from '../support/app';
import { test } from './fixtures';

declare global {
  interface Window {
    tracks: MediaStreamTrack[];
  }
}

/** Records each track that the page opens. `width` plays a webcam that gives no more than that. */
function watchCamera(page: Page, width?: number) {
  return page.addInitScript((max) => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(max ? { video: { width: { max } } } : wanted);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  }, width);
}

const trackStates = (page: Page) =>
  page.evaluate(() => [...new Set(window.tracks.map(({ readyState }) => readyState))]);

test.use({ permissions: ['camera'] });

test('the browser’s camera stops when the sheet closes', async ({ page, sandbox, rider }) => {
  const app = appOn(page, sandbox);
  await watchCamera(page);
  await page.goto('/');
  await app.signIn(rider.email);
  await app.coverSwitch.click();
  await app.button('Take front photo').click();
  await expect(app.photo('Front')).toBeVisible();
  expect(await trackStates(page)).toContain('live');

  await app.button('Cancel').click();
  await expect.poll(() => trackStates(page)).toEqual(['ended']);
});

test('a webcam that is too small is let go, and the simulated one finishes the trip', async ({
  page,
  sandbox,
  rider,
}) => {
  const app = appOn(page, sandbox);
  await watchCamera(page, 640);
  await page.goto('/');
  await app.signIn(rider.email);
  await app.coverSwitch.click();
  await expect(page.getByText('No suitable camera was found')).toBeVisible();
  expect(await trackStates(page)).toEqual(['ended']);

  await app.button('Use the simulated camera').click();
  await app.button('Take front photo').click();
  await app.button('Take rear photo').click();
  await app.confirm();
});
