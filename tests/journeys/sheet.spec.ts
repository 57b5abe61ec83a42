import { expect, type Page } from '@playwright/test';
import { problemFor } from '../../src/lib/contract/problems';
import type { App } from '../support/app';
import { succeeded } from '../support/client';
import { approvedVehicle, end } from '../support/trips';
import { test, useAnimations } from './fixtures';
import { hold, resume } from './phone';

useAnimations();
test.use({ viewport: { width: 320, height: 568 } });

/** Playwright would otherwise wait for frames. */
const POLLING = { polling: 20 };

test('on a small phone the viewfinder and its shutter are in view, for a retake too', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  const inView = async (view: string) => {
    await expect(app.button(`Take ${view} photo`)).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByLabel('Camera view')).toBeInViewport({ ratio: 0.99 });
  };
  await app.launchAs(rider);
  await page.getByRole('switch', { name: vehicle.plate }).click();
  for (const view of ['front', 'rear']) {
    await inView(view);
    await app.button(`Take ${view} photo`).click();
  }
  await app.text('Read the full terms').scrollIntoViewIfNeeded();
  await app.button('Retake front photo').click();
  await inView('front');
});

test('a screen reader finds nothing behind an open sheet', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  await page.getByRole('switch', { name: vehicle.plate }).click();
  await expect(app.sheet).toBeVisible();
  await expect(page.getByRole('tab').or(app.coverSwitch)).toHaveCount(0);
  await app.open('Cancel', 'Home');
  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('a hidden sheet keeps its photos and the reason for its failure, until they are used', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  await expect(app.text(vehicle.plate)).toBeVisible();
  await app.prepareActivation();
  const upload = await hold(page, 'Request', '/sessions');
  await app.button('Confirm').click();
  await upload.reached;
  await app.open('Hide', 'Home');
  await sandbox.faults({ unavailable: true });
  await upload.release();
  await expect(app.text('Cover did not start, and nothing was charged.')).toBeVisible();
  await expect(app.text(/^The service is unavailable right now/)).toBeVisible();

  await sandbox.faults({});
  await resume(page);
  await expect(app.text('The service did not answer')).toBeVisible();
  await app.coverSwitch.click();
  await expect(app.photo('Rear')).toBeVisible();
  await app.confirm();
  await app.switchOff();
  await app.open('Back to Home', 'Home');
  await expect(page.getByText('did not')).toBeHidden();
  await app.coverSwitch.click();
  await expect(app.button('Take front photo')).toBeVisible();
  await expect(app.photo('Rear')).toBeHidden();
});

test('a photo’s refusal goes when that photo is taken again', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  const refusal = app.text('Cover is off, and nothing has been charged.');
  const errors = [{ field: 'photoRear', message: 'This is not a complete JPEG photo.' }];
  await app.launchAs(rider);
  await expect(app.text(vehicle.plate)).toBeVisible();
  await app.prepareActivation();
  await page.route(
    '**/api/v1/sessions',
    (route) => route.fulfill({ status: 422, json: problemFor('invalid_input', errors) }),
    { times: 1 },
  );
  await app.button('Confirm').click();
  await expect(refusal).toBeVisible();
  await expect(app.photo('Front')).toBeVisible();
  await app.button('Take rear photo').click();
  await expect(refusal).toBeHidden();
  await app.confirm();
});

test('running cover is at the top of Home, and in view on return', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  for (let count = 0; count < 5; count += 1) await approvedVehicle(sandbox, rider);
  await app.launchAs(rider);
  const running = page.getByRole('switch', { name: trip.plate });
  await app.coverSwitch.last().scrollIntoViewIfNeeded();
  await expect(running).not.toBeInViewport();
  await app.openTab('Account');
  await app.openTab('Home');
  await expect(running).toBeInViewport();
});

test('an unpaid trip is in view on return to Home', async ({ app, sandbox, rider, trip }) => {
  for (let count = 0; count < 5; count += 1) await approvedVehicle(sandbox, rider);
  await sandbox.faults({ payments: 'decline' });
  await succeeded(end(rider, trip.id));
  await sandbox.advance(0);
  await app.launchAs(rider);
  await app.coverSwitch.nth(5).scrollIntoViewIfNeeded();
  await expect(app.text('$5.00 is unpaid')).not.toBeInViewport();
  await app.openTab('Account');
  await app.openTab('Home');
  await expect(app.text('$5.00 is unpaid')).toBeInViewport();
});

test.describe('on a busy phone, leaving Home as the sheet opens throws nothing', () => {
  // Frames are held back from when the sheet is mounted, until `drawFrame` is called.
  test.beforeEach(async ({ page, app, rider, vehicle }) => {
    await app.launchAs(rider);
    await app.openTab('History');
    await app.openTab('Home');
    await page.evaluate(`{
      const [request, cancel] = [requestAnimationFrame, cancelAnimationFrame];
      const held = new Map();
      let last = 1e6;
      cancelAnimationFrame = (id) => void (held.delete(id) || cancel(id));
      requestAnimationFrame = (run) =>
        document.querySelector('ion-modal') ? (held.set(++last, run), last) : request(run);
      window.drawFrame = () => {
        requestAnimationFrame = request;
        held.forEach((run) => run(performance.now()));
      };
    }`);
    await page.getByRole('switch', { name: vehicle.plate }).click();
    await page.waitForFunction(() => document.querySelector('ion-modal.hydrated'), null, POLLING);
  });

  async function sheetStillWorks(page: Page, app: App) {
    await app.shows('History');
    await expect(page.locator('ion-modal')).toHaveCount(0);
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(app.button('Take front photo')).toBeVisible();
  }

  test('before its first frame', async ({ page, app }) => {
    await page.goBack();
    await page.waitForFunction(() => !document.querySelector('ion-modal'), null, POLLING);
    await page.evaluate('drawFrame()');
    await sheetStillWorks(page, app);
  });

  test('in that very frame', async ({ page, app }) => {
    await page.evaluate(`drawFrame(); document.querySelector('#tab-button-history').click()`);
    await sheetStillWorks(page, app);
  });

  test('while it slides up', async ({ page, app }) => {
    await page.evaluate(`addEventListener('ionModalWillPresent', () => history.back(), { once: true });
      drawFrame()`);
    await sheetStillWorks(page, app);
  });
});
