import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';
import { MINUTE_MS } from '../../src/lib/domain/time';
import { HEIC_FILE } from '../support/photos';
import { STORED_PHOTO } from '../support/web-storage';
import { onPhones, test } from './fixtures';
import { scene } from './phone/camera';

/** 48 megapixels, lying on its side with a location. Upright, its top half is red. */
function sidewaysPhoto() {
  return sharp({ create: { width: 4000, height: 6000, channels: 3, background: 'red' } })
    .extend({ right: 4000, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

async function addressOf(preview: Locator) {
  await expect(preview).toHaveAttribute('src', /^blob:/);
  return (await preview.getAttribute('src'))!;
}

/** The bytes that the app holds for a preview, which are the ones it uploads. */
async function bytesOf(preview: Locator) {
  const url = await addressOf(preview);
  const tab = await preview.page().context().newPage();
  await tab.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await tab.goto(preview.page().url());
  const bytes = await tab.evaluate(
    async (blob) => [...new Uint8Array(await (await fetch(blob)).arrayBuffer())],
    url,
  );
  await tab.close();
  return Buffer.from(bytes);
}

onPhones(() => {
  test('a trip takes two camera photos, and leaves neither on the phone', async ({
    phone,
    app,
  }) => {
    await app.switchOn();
    expect(phone.bridge.callsTo('Camera.takePhoto')).toMatchObject([
      { saveToGallery: false, editable: 'no' },
      { saveToGallery: false, editable: 'no' },
    ]);
    expect(phone.files.photos).toEqual([]);
    await expect.poll(() => phone.webStorage()).not.toContain(STORED_PHOTO);
  });
});

test('a sideways 48-megapixel photo becomes small, upright and anonymous', async ({
  phone,
  app,
}) => {
  phone.camera.outcomes.push(await sidewaysPhoto());
  await app.coverSwitch.click();
  await app.button('Take front photo').click();

  const prepared = sharp(await bytesOf(app.photo('Front')));
  const metadata = await prepared.metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1080, height: 1440 });
  expect(metadata.exif).toBeUndefined();
  const [red, , blue] = await prepared
    .extract({ left: 1000, top: 100, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red! - blue!).toBeGreaterThan(200);

  await app.button('Take rear photo').click();
  await app.confirm();
});

test('a photo that is too small, blank or cannot be decoded is asked for again', async ({
  page,
  phone,
  app,
}) => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  const blank = (background: string) =>
    sharp({ create: { width: 1600, height: 1200, channels: 3, background } })
      .jpeg()
      .toBuffer();
  phone.camera.outcomes.push(
    await scene(1279, 960),
    heic,
    await blank('black'),
    await blank('red'),
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await app.coverSwitch.click();
  for (const reason of ['is too small', 'could not be read', 'is black', 'is all one colour']) {
    await app.button('Take front photo').click();
    await expect(page.getByText(`That photo ${reason}`)).toBeInViewport({ ratio: 0.9 });
    await expect(app.photo('Front')).toBeHidden();
    expect(phone.files.photos).toEqual([]);
  }

  phone.camera.outcomes.push(await scene(960, 1280));
  await app.button('Take front photo').click();
  await expect(app.photo('Front')).toBeVisible();
});

test('Android reads a HEIC registration, under the app’s own content policy', async ({
  page,
  app,
}) => {
  await app.openTab('Vehicles');
  await app.open('Add vehicle', 'Add vehicle');
  await page.getByLabel('Choose registration photo').setInputFiles(HEIC_FILE);
  await expect(page.getByRole('img', { name: 'Registration document' })).toBeVisible();
});

test('cancelling the camera is no error, and keeps the photo being retaken', async ({
  page,
  phone,
  app,
}) => {
  await app.coverSwitch.click();
  await app.button('Take front photo').click();
  const first = await addressOf(app.photo('Front'));

  phone.camera.outcomes.push('cancel');
  await app.button('Retake front photo').click();
  await expect.poll(() => phone.camera.outcomes).toEqual([]);
  await expect(app.button('Retake front photo')).toBeEnabled();
  await expect(app.photo('Front')).toHaveAttribute('src', first);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('closing the sheet takes its photos out of storage', async ({ phone, app }) => {
  await app.coverSwitch.click();
  await app.button('Take front photo').click();
  await expect.poll(() => phone.webStorage()).toContain(STORED_PHOTO);
  await app.button('Cancel').click();
  await expect.poll(() => phone.webStorage()).not.toContain(STORED_PHOTO);
});

test.describe('when Android kills the app during the second shot', () => {
  test.beforeEach(async ({ phone, app }) => {
    phone.camera.outcomes.push(await scene(), 'stay open');
    await app.coverSwitch.click();
    await app.button('Take front photo').click();
    await expect.poll(() => phone.webStorage()).toContain(STORED_PHOTO);
    await app.button('Take rear photo').click();
    await expect.poll(() => phone.files.photos).toHaveLength(1);
  });

  test('the sheet comes back with the first', async ({ phone, app }) => {
    await phone.launch();
    await expect(app.photo('Front')).toBeVisible();
    await expect.poll(() => phone.files.photos).toEqual([]);
    await app.button('Take rear photo').click();
    await app.confirm();
  });

  test('a launch over ten minutes later deletes both', async ({ page, phone, app }) => {
    await page.clock.setSystemTime(Date.now() + 11 * MINUTE_MS);
    await phone.launch();
    await expect(app.coverSwitch).not.toBeChecked();
    await expect.poll(() => phone.files.photos).toEqual([]);
    await expect.poll(() => phone.webStorage()).not.toContain(STORED_PHOTO);
    await expect(app.photo('Front')).toBeHidden();
  });
});

test('photos that grow over ten minutes old must be taken again', async ({ page, phone, app }) => {
  await app.coverSwitch.click();
  await app.button('Take front photo').click();
  await app.button('Take rear photo').click();
  await page.getByRole('checkbox').check();
  await expect(app.button('Confirm')).toBeEnabled();

  await phone.leaveAndReturn(() => page.clock.setSystemTime(Date.now() + 11 * MINUTE_MS));
  await expect(page.getByText('A photo needs taking again')).toBeVisible();
  await expect(app.button('Confirm')).toBeDisabled();
  await expect.poll(() => phone.webStorage()).not.toContain(STORED_PHOTO);
});
