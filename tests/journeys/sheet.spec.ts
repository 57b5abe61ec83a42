import { expect } from '@playwright/test';
import { approvedVehicle } from '../support/trips';
import { test } from './fixtures';
import { hold, resume } from './phone';

test.use({ viewport: { width: 320, height: 568 } });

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
  await app.signIn(rider.email);
  await page.getByRole('switch', { name: vehicle.plate }).click();
  for (const view of ['front', 'rear']) {
    await inView(view);
    await app.button(`Take ${view} photo`).click();
  }
  await app.text('Read the full terms').scrollIntoViewIfNeeded();
  await app.button('Retake front photo').click();
  await inView('front');
});

test('a hidden sheet keeps its photos and the reason for its failure, until they are used', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  await app.signIn(rider.email);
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

test('running cover is at the top of Home, and in view on return', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  for (let count = 0; count < 5; count += 1) await approvedVehicle(sandbox, rider);
  await app.signIn(rider.email);
  const running = page.getByRole('switch', { name: trip.plate });
  await app.coverSwitch.last().scrollIntoViewIfNeeded();
  await expect(running).not.toBeInViewport();
  await app.openTab('Account');
  await app.openTab('Home');
  await expect(running).toBeInViewport();
});

test('going back before the sheet has opened throws nothing', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  await app.signIn(rider.email);
  await app.openTab('History');
  await app.openTab('Home');
  await expect(app.coverSwitch).toHaveAccessibleName(new RegExp(vehicle.model));
  // A busy phone, whose next frame comes only after the rider has gone back.
  await page.evaluate(() => {
    const draw = requestAnimationFrame;
    const waiting = new Map<number, FrameRequestCallback>();
    let last = 1e6;
    const cancel = cancelAnimationFrame;
    window.cancelAnimationFrame = (id) => void (waiting.delete(id) || cancel(id));
    window.requestAnimationFrame = (run) =>
      document.querySelector('ion-modal.hydrated') ? (waiting.set(++last, run), last) : draw(run);
    addEventListener('next-frame', () => waiting.forEach((run) => draw(run)));
  });
  await app.coverSwitch.click();
  await page.waitForFunction(() => document.querySelector('ion-modal.hydrated'), null, {
    polling: 20,
  });
  await page.goBack();
  await page.waitForFunction(() => !document.querySelector('ion-modal'), null, { polling: 20 });
  await page.evaluate(() => dispatchEvent(new Event('next-frame')));
  await app.shows('History');
});
