import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import { packagePath } from '../../server/package-root';
import { succeeded } from '../support/client';
import { approvedVehicle } from '../support/trips';
import { webStorage } from '../support/web-storage';
import { decide, sessionsOf, test } from './fixtures';
import { E_TYPE } from './forms';
import { resume } from './phone';

test.beforeEach(({ app }) => app.launch());

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('the next rider finds nothing of the last, and no token is ever in IndexedDB', async ({
    page,
    app,
    sandbox,
    rider,
    vehicle,
  }) => {
    test.slow();
    const written: string[] = [];
    await page.exposeFunction('wrote', (text: string) => written.push(text));
    await page.addInitScript(`for (const name of ['add', 'put']) {
      const write = IDBObjectStore.prototype[name];
      IDBObjectStore.prototype[name] = function (...given) {
        wrote(JSON.stringify(given));
        return write.apply(this, given);
      };
    }`);
    await page.reload();
    const granted = page.waitForResponse(/accounts:signInWithCustomToken/);
    await app.signIn(rider.email);
    const { idToken, refreshToken } = await (await granted).json();
    await app.switchOn();
    const { id: sessionId, endToken } = (await sessionsOf(rider))[0]!;
    const tokens = [idToken, refreshToken, endToken];
    for (const token of tokens) await expect.poll(() => webStorage(page)).toContain(token);

    await app.switchOff();
    await app.shows('Receipt');
    await app.openTab('History');
    await app.openTab('Vehicles');
    await app.open('Add vehicle', 'Add vehicle');
    await app.fill({ Make: 'Brough Superior' });
    await app.openTab('Account');
    await app.button('Show numbers').click();
    await app.open('Sign out', 'Sign in');

    const { nationalId, licenceNumber } = await succeeded(rider.get('/profile'));
    const traces = [...tokens, nationalId, licenceNumber, rider.email, rider.userId, sessionId];
    traces.push(vehicle.id, vehicle.plate, vehicle.vin, 'Panigale', 'Brough');
    const leftOver = async () => {
      const cached = await page.evaluate(async () => {
        const names = await caches.keys();
        const requests = await Promise.all(names.map(async (n) => (await caches.open(n)).keys()));
        return requests.flat().map(({ url }) => url);
      });
      const everything = [page.url(), await page.content(), await webStorage(page), cached].join();
      return [...traces, '/api/v1/'].filter((trace) => everything.includes(trace));
    };
    await expect.poll(leftOver).toEqual([]);

    const next = await sandbox.rider();
    await app.signIn(next.email);
    await app.openTab('History');
    await expect(app.text('No trips covered yet.')).toBeVisible();
    await app.openTab('Account');
    await expect(app.fact('E-mail')).toHaveText(next.email);
    await app.openTab('Vehicles');
    await app.open('Add vehicle', 'Add vehicle');
    await expect(app.field('Make')).toBeEmpty();
    expect(await leftOver()).toEqual([]);

    expect(written.join()).toContain(`queue:off:${sessionId}`);
    expect([...tokens, 'eyJ'].filter((token) => written.join().includes(token))).toEqual([]);
  });
});

test('markup in a name, a make or a reason stays text', async ({ page, app, sandbox, rider }) => {
  const [fullName, make, reason] = ['<u>Test</u> Rider', '<img src=x>&amp;', '<marquee>Late'];
  const profile = await succeeded(rider.get('/profile'));
  await succeeded(rider.put('/profile', { ...profile, fullName }));
  const car = await approvedVehicle(sandbox, rider, { ...E_TYPE, make });
  await app.signIn(rider.email);
  await expect(page.getByRole('article').getByRole('heading')).toHaveText(`${make} E-type`);
  await app.switchOn();
  await app.open('Proof of cover', 'Proof of cover');
  await expect(app.fact('Holder')).toHaveText(fullName);
  await app.open('Back', 'Home');

  await app.coverSwitch.click();
  await expect(app.question).toContainText(`${make} E-type (${car.plate}) will not be insured`);
  await app.answer('Switch off');
  await app.shows('Receipt');
  await expect(app.text(`${make} E-type`)).toBeVisible();
  await decide(sandbox, car, { status: 'suspended', reason });
  await resume(page);
  await app.open('Back to Home', 'Home');
  await app.open('See why', 'Vehicle');
  await expect(app.text(reason)).toBeVisible();
  await expect(page.locator('u, marquee, img[src=x]')).toHaveCount(0);
  await app.open('Contact the insurer', 'Help');
});

test('an injected script is refused, and any such fault would fail a test', async ({
  page,
  app,
  pageFaults,
}) => {
  await app.shows('Sign in');
  await page.evaluate(() => {
    const script = Object.assign(document.createElement('script'), { text: 'window.ran = true' });
    document.head.append(script);
    setTimeout(() => void Promise.reject(new Error('Left unhandled')));
  });
  await expect.poll(() => pageFaults).toHaveLength(2);
  expect(await page.evaluate('window.ran')).toBeUndefined();
  const planted = pageFaults.splice(0).join();
  expect(planted).toContain('policy refused inline');
  expect(planted).toContain('Left unhandled');
});

test('the app’s bundle holds no stand-in code', () => {
  const textUnder = (directory: string) =>
    readdirSync(packagePath(directory), { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.(js|html|css)$/.test(name))
      .map((name) => readFileSync(join(packagePath(directory), name), 'utf8'))
      .join();
  const marks = ['SIMULATED CAMERA', 'captureStream', TEST_CARDS.succeeds, '/sandbox'];
  const marksIn = (text: string) => marks.filter((mark) => text.includes(mark));
  expect(marksIn(textUnder('dist/sandbox'))).toEqual(marks);
  expect(marksIn(textUnder('dist/app'))).toEqual([]);
});
