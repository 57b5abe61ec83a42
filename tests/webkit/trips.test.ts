import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { MOTORCYCLE, PROFILE } from '../journeys/forms';
import { succeeded } from '../support/client';
import { runSandbox } from '../support/command';
import { connectToSandbox, freshEmail } from '../support/controls';
import { createTestDatabase } from '../support/database';
import { jpeg } from '../support/photos';
import { removeDirectory, temporaryDirectory } from '../support/temporary';
import { appIn } from './app';
import { startWebKit } from './driver';

const email = freshEmail();
let directory, database, server, sandbox, browser, app;

const serve = (port = '0') =>
  runSandbox({ DATA_DIR: directory, DATABASE_URL: database.url, PORT: port });
const exactly = (label: string) => new RegExp(`^${label.replace(/[()]/g, '\\$&')}$`);
const elementId = async (selector: string) =>
  vi.waitFor(
    () => browser.command('POST', '/element', { using: 'css selector', value: selector }),
    30_000,
  );

beforeAll(async () => {
  directory = await temporaryDirectory();
  database = await createTestDatabase(directory);
  server = await serve();
  sandbox = await connectToSandbox(server.url);
  browser = await startWebKit(directory);
  app = appIn(browser);
  await browser.command('POST', '/window/rect', { width: 390, height: 844 });
  await browser.command('POST', '/url', { url: `${server.url}/?ionic:mode=ios` });
});

afterAll(async () => {
  await browser?.close();
  await server?.stop();
  await database?.drop();
  await removeDirectory(directory);
});

async function switchOn() {
  await app.tapSwitch();
  await app.tap(/^Use the simulated camera$/);
  await app.tap(/^Take front photo$/);
  await app.tap(/^Take rear photo$/);
  await app.tap(/^I accept the terms/);
  await app.look('sheet');
  await app.tap(/^Confirm$/);
  await app.says(/^Covered$/m);
}

async function switchOff() {
  await app.tapSwitch();
  await app.tap(/^Switch off$/);
}

const charges = () =>
  expect.poll(async () => (await sandbox.payments()).map(({ amount }) => amount), {
    timeout: 30_000,
  });

// One rider's story, so each test goes on from the one before.
test('a newcomer signs up and takes a first trip', async () => {
  await app.type(/^E-mail$/, email);
  await app.look('sign-in');
  await app.tap(/^Send code$/);
  await app.says(email);
  await expect.poll(() => sandbox.mail(email), { timeout: 30_000 }).toHaveLength(1);
  await app.type(/^Code$/, /\b\d{6}\b/.exec((await sandbox.mail(email))[0].text)![0]);
  await app.tap(/^Sign in$/);

  for (const [label, value] of Object.entries(PROFILE)) {
    await (/birth|expiry/.test(label) ? app.set : app.type)(exactly(label), value);
  }
  await app.look('profile');
  await app.tap(/^Save and continue$/);

  // The card form shows before its script has run.
  await app.offers(/^Save card$/);
  await browser.command('POST', '/frame', { id: await elementId('iframe') });
  await app.tap(/^Use a test card$/);
  await browser.command('POST', '/frame', { id: null });
  await app.tap(/^I agree/);
  await app.look('card');
  await app.tap(/^Save card$/);

  await app.tap(/^Add vehicle$/);
  for (const [label, value] of Object.entries(MOTORCYCLE)) await app.type(exactly(label), value);
  const registration = join(directory, 'registration.jpg');
  await writeFile(registration, await jpeg());
  const [input] = Object.values(await elementId('input[type=file]'));
  await browser.command('POST', `/element/${input}/value`, { text: registration });
  await app.look('vehicle-form');
  await app.tap(/^Submit for approval$/);
  await app.says('Pending');

  const [{ id, revision }] = (await succeeded(sandbox.insurer.get('/insurer/vehicles'))).items;
  const rates = { hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' };
  const decision = { status: 'approved', allowSharedFrame: true, revision, ...rates };
  await succeeded(sandbox.insurer.post(`/insurer/vehicles/${id}/decision`, decision));
  await app.says('Approved');

  await app.tap(/^Home$/);
  await switchOn();
  await app.look('home');
  await app.tap(/^Proof of cover$/);
  await app.says(MOTORCYCLE['VIN or frame number']);
  await app.look('proof');
  await browser.command('POST', '/back', {});
  await switchOff();
  await app.says(/^Paid$/m);
  await app.look('receipt');
  await charges().toEqual(['5.00']);
  await app.tap(/^Back to Home$/);
});

test('both photos show what the camera saw', async () => {
  const [trip] = (await succeeded(sandbox.insurer.get('/insurer/sessions'))).items;
  for (const url of [trip.photoFrontUrl, trip.photoRearUrl]) {
    const { channels } = await sharp(await succeeded(sandbox.insurer.get(url))).stats();
    for (const { stdev } of channels) expect(stdev).toBeGreaterThan(20);
  }
});

test('an off with no server outlives a reload, and is billed to the tap', async () => {
  await switchOn();
  await browser.evaluate(async () => void (await navigator.serviceWorker.ready));
  const { port } = new URL(server.url);
  await server.stop();
  await switchOff();
  await app.says(/^Ending/m);
  await browser.command('POST', '/refresh', {});
  await app.says(/^Ending/m);
  await app.look('ending');

  await browser.command('POST', '/url', { url: 'about:blank' });
  server = await serve(port);
  await sandbox.advance(3 * 3600);
  await browser.command('POST', '/url', { url: `${server.url}/?ionic:mode=ios` });
  await app.says(/^Not insured$/m);
  await charges().toEqual(['5.00', '5.00']);
});

test('the other tabs show what the rider has', async () => {
  const tabs = { Vehicles: 'Panigale V4', History: '$5.00', Account: 'Visa ending 0008' };
  for (const [tab, words] of Object.entries(tabs)) {
    await app.tap(exactly(tab), 'ion-tab-button');
    await app.says(words);
    await app.look(tab.toLowerCase());
  }
});
