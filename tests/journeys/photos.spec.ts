import { expect } from '@playwright/test';
import sharp from 'sharp';
import { succeeded } from '../support/client';
import { HEIC_FILE, jpeg, PDF_FILE } from '../support/photos';
import { addVehicle, approvedVehicle } from '../support/trips';
import { decide, test } from './fixtures';
import { MOTORCYCLE } from './forms';
import { coverLens } from './phone';

const SUBMIT = 'Submit for approval';

test('a HEIC registration is read by a decoder that is fetched only for it', async ({
  page,
  sandbox,
  app,
  rider,
}) => {
  expect(await (await fetch(`${sandbox.url}/sw.js`)).text()).not.toContain('heic-to');
  await page.route('**/heic-to-*', (route) => route.abort());
  await app.launchAs(rider);
  await app.open('Add vehicle', 'Add vehicle');
  const chooser = page.getByLabel('Choose registration photo');
  await chooser.setInputFiles(HEIC_FILE);
  await expect(app.text(/HEIC photo needs a connection/)).toBeVisible();
  await page.unrouteAll();

  const cutShort = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  await chooser.setInputFiles({ name: 'a.heic', mimeType: 'image/heic', buffer: cutShort });
  await expect(app.text(/could not be read as a picture/)).toBeVisible();

  await chooser.setInputFiles(HEIC_FILE);
  await app.fill(MOTORCYCLE);
  await app.button(SUBMIT).click();
  await expect(app.text('Awaiting approval')).toBeVisible();
  const [vehicle] = (await succeeded(rider.get('/vehicles'))).items;
  const stored = sharp(await succeeded(rider.get(vehicle.registrationPhotoUrl)));
  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
  const [red, , blue] = await stored.raw().toBuffer();
  expect(red! - blue!).toBeGreaterThan(200);
});

test('a rejected vehicle goes back with its old photo only when the rider chooses that', async ({
  page,
  sandbox,
  app,
  rider,
}) => {
  const vehicle = await addVehicle(rider);
  await decide(sandbox, vehicle, { status: 'rejected', reason: 'The photo is blurred.' });
  await app.launchAs(rider);
  await app.openTab('Vehicles');
  await app.open(/Panigale V4/, 'Vehicle');
  await app.open(/^Edit/, 'Edit vehicle');
  const sent: string[] = [];
  page.on('request', (request) => request.method() === 'PATCH' && sent.push(request.url()));

  await page.getByLabel('Replace registration photo').setInputFiles(PDF_FILE);
  await expect(app.text(/That is a PDF.*screenshot/)).toBeVisible();
  await app.fill({ Model: 'Monster' });
  await app.button(SUBMIT).click();
  await app.fill({ Model: 'Diavel' });
  expect(sent).toEqual([]);

  await app.button('Keep the earlier photo').click();
  await app.open(SUBMIT, 'Vehicle');
  expect(sent).toHaveLength(1);
  expect(await succeeded(rider.get(`/vehicles/${vehicle.id}`))).toMatchObject({
    status: 'pending',
    model: 'Diavel',
    registrationPhotoUrl: vehicle.registrationPhotoUrl,
  });
});

test('a black frame is refused each time, and the next good one is taken', async ({
  page,
  app,
  rider,
  sandbox,
}) => {
  await approvedVehicle(sandbox, rider);
  const [shutter, refusal] = [app.button('Take front photo'), app.text(/That photo is black/)];
  await app.launchAs(rider);
  await coverLens(page, true);
  await app.coverSwitch.click();
  for (let count = 0; count < 2; count += 1) {
    await shutter.click();
    await expect(shutter).toBeEnabled();
    await expect(refusal).toBeVisible();
    await expect(app.photo('Front')).toBeHidden();
  }

  await coverLens(page, false);
  await shutter.click();
  await expect(app.photo('Front')).toBeVisible();
  await expect(refusal).toBeHidden();
});

test('a browser that swaps pixels for a pattern is caught, and one that adds noise is not', async ({
  page,
  app,
  rider,
  sandbox,
}) => {
  const alterPixels = (formula: string) =>
    page.evaluate(`{
      window.trueRead ??= CanvasRenderingContext2D.prototype.getImageData;
      CanvasRenderingContext2D.prototype.getImageData = function (...area) {
        const image = trueRead.apply(this, area);
        image.data.set(image.data.map((value, at) => ${formula}));
        return image;
      };
    }`);
  await approvedVehicle(sandbox, rider);
  const refusal = app.text(/This browser replaces photos with a pattern/);
  await app.launchAs(rider);
  // Firefox repeats 32 random bytes.
  await alterPixels('((at % 32) * 97 + 13) % 256');
  await app.coverSwitch.click();
  await app.button('Take front photo').click();
  await expect(refusal).toBeVisible();
  await expect(app.photo('Front')).toBeHidden();
  await app.button('Cancel').click();
  await expect(refusal).toBeHidden();

  await app.openTab('Vehicles');
  await app.open('Add vehicle', 'Add vehicle');
  const file = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await jpeg() };
  await page.getByLabel('Choose registration photo').setInputFiles(file);
  await expect(refusal).toBeVisible();

  await alterPixels('value + (at % 5) - 2');
  await page.getByLabel('Choose registration photo').setInputFiles(file);
  await expect(page.getByRole('img', { name: 'Registration document' })).toBeVisible();
});
