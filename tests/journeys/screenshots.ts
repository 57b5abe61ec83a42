import { chromium, devices, expect } from '@playwright/test';
import sharp from 'sharp';
import { packagePath } from '../../server/package-root';
import { appOn } from '../support/app';
import { chromiumPath, launchOptions } from '../support/chromium';
import { runSandbox } from '../support/command';
import { connectToSandbox, type Controls } from '../support/controls';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { approvedVehicle } from '../support/trips';
import { settle } from './access/checks';
import { HOUR, MINUTE } from './fixtures';
import { E_TYPE } from './forms';
import { resume } from './phone';

// `npm run screenshots`: takes one trip in a new sandbox, and draws the README's strip from it.

const SCREEN = { width: 390, height: 760 };
const SCALE = 1.2;
const GAP_PX = 24;
const CORNER_PX = 28;

async function takeTrip(sandbox: Controls): Promise<Buffer[]> {
  const rider = await sandbox.rider();
  await approvedVehicle(sandbox, rider, { ...E_TYPE, hourlyRate: '8.00', dailyCap: '90.00' });
  await approvedVehicle(sandbox, rider, { plate: 'DU22 CAT' });
  const midMorning = new Date(Date.now() + 24 * HOUR * 1000).setUTCHours(9, 40, 0);
  await sandbox.advance((midMorning - Date.now()) / 1000);

  const channel = chromiumPath ? undefined : 'chromium';
  await using browser = await chromium.launch({ ...launchOptions, channel });
  const context = await browser.newContext({
    ...devices['iPhone 14'],
    viewport: SCREEN,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    permissions: ['camera'],
  });
  await context.addInitScript(`if (navigator.mediaDevices) navigator.mediaDevices.getUserMedia =
    async () => (await import('/sandbox/modules/camera.js')).openCamera();`);
  const page = await context.newPage();
  const app = appOn(page, sandbox);
  const shoot = () => settle(page).then(() => page.screenshot());

  await page.goto(sandbox.url);
  await app.signIn(rider.email);
  const carSwitch = page.getByRole('switch', { name: 'E-type' });
  await carSwitch.click();
  await app.takePhotos();
  await app.terms.check();
  await expect(app.button('Retake rear photo')).toBeEnabled();
  const sheet = await shoot();

  await app.button('Confirm').click();
  await expect(carSwitch).toBeChecked();
  await sandbox.advance(2 * HOUR + 14 * MINUTE + 30);
  await resume(page);
  await expect(app.timer).toHaveText(/^02:/);
  const home = await shoot();
  await app.open('Proof of cover', 'Proof of cover');
  const proof = await shoot();

  await app.open('Back', 'Home');
  await carSwitch.click();
  await app.answer('Switch off');
  await expect(app.text('Paid')).toBeVisible();
  const receipt = await shoot();

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open('Back to Home', 'Home');
  await page.getByRole('switch', { name: 'Ducati' }).click();
  await app.takePhotos();
  await app.terms.check();
  await app.button('Confirm').click();
  await app.shows('Home');
  await sandbox.advance(47 * MINUTE);
  await resume(page);
  await expect(app.timer).toHaveText(/^00:4/);
  return [home, sheet, proof, receipt, await shoot()];
}

async function drawStrip(screens: Buffer[]): Promise<void> {
  const [width, height] = [SCREEN.width * SCALE, SCREEN.height * SCALE];
  const outline = (paint: string) =>
    Buffer.from(`<svg width="${width}" height="${height}">
      <rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${CORNER_PX}" ${paint}/>
    </svg>`);
  const framed = screens.map(async (screen, index) => ({
    input: await sharp(screen)
      .resize(width, height)
      .composite([
        { input: outline('fill="black"'), blend: 'dest-in' },
        { input: outline('fill="none" stroke="#85858c" stroke-width="2"') },
      ])
      .toBuffer(),
    left: index * (width + GAP_PX),
    top: 0,
  }));
  const size = { width: screens.length * (width + GAP_PX) - GAP_PX, height };
  await sharp({ create: { ...size, channels: 4, background: 'transparent' } })
    .composite(await Promise.all(framed))
    .png({ palette: true })
    .toFile(packagePath('docs/screens.png'));
}

const directory = await temporaryDirectory();
const run = await runSandbox({ DATA_DIR: directory });
try {
  await drawStrip(await takeTrip(await connectToSandbox(run.url)));
} finally {
  await run.stop();
  await removeDirectory(directory);
}
