import { expect } from '@playwright/test';
import { appOn } from '../support/app';
import { jpeg } from '../support/photos';
import { booksFor, HOUR, test, useAnimations } from './fixtures';
import { chooseRegistrationPhoto, MOTORCYCLE } from './forms';
import { hold } from './phone';

useAnimations();

test('a second tab takes over, with the off that the first could not send', async ({
  page,
  context,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await expect(app.coverSwitch).toBeChecked();
  await page.route('**/end', (route) => route.abort());
  await app.switchOff();
  await expect(app.text('Switch-off not sent yet')).toBeVisible();

  const newer = await context.newPage();
  await newer.goto('/');
  await expect(app.text('Open in another tab')).toBeVisible();
  await booksFor(sandbox, trip).toEqual(['charge 5.00 USD']);

  await app.open('Use it here', 'Home');
  await expect(app.text('Not insured')).toBeVisible();
  await expect(appOn(newer, sandbox).text('Open in another tab')).toBeVisible();
});

test('a receipt left open never shows the auto-off’s bill for a trip whose off is on its way', async ({
  page,
  app,
  sandbox,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await expect(app.coverSwitch).toBeChecked();
  await page.route('**/end', (route) => route.abort());
  await app.switchOff();
  await sandbox.advance(73 * HOUR);
  await booksFor(sandbox, trip).toEqual(['charge 180.00 USD']);
  await app.openTab('History');
  await app.open(/Panigale/, 'Receipt');
  await expect(app.text(/^You have switched off/)).toBeVisible();
  await expect(app.text('$180.00')).toHaveCount(0);

  await page.unroute('**/end');
  await expect(app.fact('Amount')).toHaveText('$5.00');
  await expect(app.fact('Refunded')).toHaveText('−$175.00');
});

test('Back takes the question about switching off away with Home', async ({
  page,
  app,
  rider,
  trip,
}) => {
  await app.launchAs(rider);
  await expect(app.text(trip.plate)).toBeVisible();
  await app.openTab('Vehicles');
  await app.openTab('Home');
  await app.coverSwitch.click();
  await expect(app.question).toBeVisible();
  await page.goBack();
  await app.shows('Vehicles');
  await expect(app.question).toBeHidden();
});

test('a form that saved while the rider was on another tab is gone on their return', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.button('Add vehicle').first().click();
  await app.fill(MOTORCYCLE);
  await chooseRegistrationPhoto(page);
  const held = await hold(page, 'Response', '/vehicles');
  await app.button('Submit for approval').click();
  await held.reached;
  await app.openTab('Home');
  await held.release();
  await expect(app.text('Awaiting approval')).toBeVisible();
  await app.openTab('Vehicles');
  await expect(app.text('Pending')).toBeVisible();
});

test('a small scan serves as the registration, and a file that is no picture is named as such', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.open('Add vehicle', 'Add vehicle');
  const chooser = page.getByLabel('Choose registration photo');
  await chooser.setInputFiles({
    name: 'a.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  });
  await expect(app.text(/Use a JPEG or a PNG/)).toBeVisible();
  await chooser.setInputFiles({
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: await jpeg({ width: 800, height: 600 }),
  });
  await app.fill(MOTORCYCLE);
  await app.button('Submit for approval').click();
  await expect(app.text('Awaiting approval')).toBeVisible();
});

test('History recovers by itself once the server answers again', async ({
  app,
  sandbox,
  rider,
}) => {
  await app.launchAs(rider);
  await sandbox.faults({ unavailable: true });
  await app.openTab('History');
  await expect(app.button('Try again')).toBeVisible();
  await sandbox.faults({});
  await expect(app.text('No trips covered yet.')).toBeVisible({ timeout: 30_000 });
});

test('on its side, the phone shows the picture and the shutter together', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  await page.setViewportSize({ width: 740, height: 340 });
  await app.launchAs(rider);
  await expect(app.text(vehicle.plate)).toBeVisible();
  await app.coverSwitch.click();
  await expect(app.button('Take front photo')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Camera view')).toBeInViewport({ ratio: 0.95 });
});

test('a stray second tap neither closes the sheet nor takes the rear photo', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  await expect(app.text(vehicle.plate)).toBeVisible();
  await app.coverSwitch.click();
  await app.button('Take front photo').click({ trial: true });
  await page.mouse.click(195, 2);

  // Made in the page, the moment that the button offers the next view.
  await app.button('Take front photo').evaluate((shutter: HTMLElement) => {
    new MutationObserver((_changes, observer) => {
      if (!shutter.textContent.includes('rear')) return;
      observer.disconnect();
      shutter.click();
    }).observe(shutter, { subtree: true, characterData: true, childList: true });
  });
  await app.button('Take front photo').click();
  await expect(app.button('Take rear photo')).toBeEnabled();
  await expect(app.photo('Front')).toBeVisible();
  await expect(app.photo('Rear')).toHaveCount(0);
});
