import { expect, type Page } from '@playwright/test';
import { STORED_PHOTO, webStorage } from '../support/web-storage';
import { booksFor, decide, HOUR, sessionsOf, test as base } from './fixtures';
import { hold, relaunch, resume } from './phone';

/** Resolves to a function that says whether a switch has been on at any moment, in any launch. */
async function watchSwitch(page: Page) {
  let wasOn = false;
  await page.exposeFunction('switchWasOn', () => (wasOn = true));
  await page.addInitScript(`new MutationObserver((changes) => {
    const passed = changes.some(({ oldValue }) => oldValue === 'true');
    if (passed || document.querySelector('[role=switch][aria-checked=true]')) switchWasOn();
  }).observe(document, {
    subtree: true, childList: true, attributeFilter: ['aria-checked'], attributeOldValue: true,
  });`);
  // The round trip lets a report that is on its way arrive first.
  return () => page.evaluate('null').then(() => wasOn);
}

const test = base.extend<{ wasEverOn: () => Promise<boolean> }>({
  /** Signs in too, with the watch already running. */
  async wasEverOn({ page, app, rider, vehicle }, use) {
    const wasEverOn = await watchSwitch(page);
    await app.launchAs(rider);
    await expect(app.text(vehicle.plate)).toBeVisible();
    await use(wasEverOn);
  },
});

/** From the next launch, the photos in storage are not read until the page calls `readPhotos`. */
function holdStoredPhotos(page: Page) {
  return page.addInitScript(`{
    const get = IDBObjectStore.prototype.get;
    const allowed = new Promise((resolve) => (window.readPhotos = resolve));
    IDBObjectStore.prototype.get = function (key) {
      const request = get.call(this, key);
      if (this.transaction.db.name !== 'photos') return request;
      const held = {};
      request.onsuccess = () => allowed.then(() => Object.assign(held, { result: request.result }).onsuccess());
      return held;
    };
  }`);
}

const NOT_STARTED = 'Cover did not start, and nothing was charged.';

test('the switch stays off through a drag, a double tap, a cancelled sheet and a 503', async ({
  page,
  app,
  sandbox,
  rider,
  wasEverOn,
}) => {
  const { x, y, width, height } = (await app.coverSwitch.boundingBox())!;
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 5, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await app.takePhotos();
  await app.terms.check();
  await app.open('Cancel', 'Home');
  expect(await wasEverOn(), 'after a drag and a cancelled sheet').toBe(false);

  // Held, so that both taps land on the switch however slow the machine is.
  const check = await hold(page, 'Request', '/home');
  await app.coverSwitch.dblclick();
  await check.release();
  await expect(app.photo('Rear')).toBeVisible();
  await expect(app.sheet).toHaveCount(1);
  expect(await wasEverOn(), 'after a double tap').toBe(false);

  await app.terms.check();
  await sandbox.faults({ unavailable: true });
  await app.button('Confirm').click();
  await expect(app.text('Cover is off, and nothing has been charged.')).toBeVisible();
  expect(await wasEverOn(), 'after a 503').toBe(false);

  await sandbox.faults({});
  const reply = await hold(page, 'Response', '/sessions');
  await app.button('Confirm').dblclick();
  await reply.reached;
  expect(await wasEverOn(), 'before the reply has arrived').toBe(false);

  await reply.release();
  await expect(app.coverSwitch).toBeChecked();
  expect(await wasEverOn()).toBe(true);
  expect((await sessionsOf(rider)).filter(({ state }) => state !== 'failed')).toHaveLength(1);
});

test('an activation whose reply is lost is never shown as on, and costs nothing', async ({
  page,
  app,
  sandbox,
  rider,
  wasEverOn,
}) => {
  await app.prepareActivation();
  const abandon = await hold(page, 'Request', '/sessions/*/abandon');
  await sandbox.faults({ loseReplies: true });
  await app.button('Confirm').click();
  await expect(app.text('Cover is off, and nothing has been charged.')).toBeVisible();
  await sandbox.faults({});
  expect(await sessionsOf(rider)).toMatchObject([{ state: 'active' }]);

  // The server now says "active" to a phone that has said "failed", across a restart as well.
  await relaunch(page, () => sandbox.faults({ unavailable: true }));
  await expect(app.text(/^The service is not answering/)).toBeVisible();
  await sandbox.faults({});
  await resume(page);
  await expect(app.text(/^The service is not answering/)).toBeHidden();
  await expect(app.text('Not insured')).toBeVisible();
  await abandon.release();
  await expect.poll(() => sessionsOf(rider)).toMatchObject([{ state: 'failed', amount: '0.00' }]);
  await sandbox.advance(73 * HOUR);
  await booksFor(sandbox, (await sessionsOf(rider))[0]!).toEqual([]);
  expect(await wasEverOn()).toBe(false);
});

test('killed after the server has started cover, the app checks before it says so', async ({
  page,
  app,
  rider,
  wasEverOn,
}) => {
  await app.prepareActivation();
  const reply = await hold(page, 'Response', '/sessions');
  const answer = await hold(page, 'Request', '/home');
  await app.button('Confirm').click();
  await reply.reached;
  await relaunch(page);
  await expect(app.text('Checking cover')).toBeVisible();
  await expect(app.coverSwitch).toBeDisabled();
  expect(await wasEverOn()).toBe(false);

  await answer.release();
  await expect(app.coverSwitch).toBeChecked();
  expect(await sessionsOf(rider)).toMatchObject([{ state: 'active' }]);
});

test('killed before the upload has arrived, the app checks and stays off', async ({
  page,
  app,
  rider,
  wasEverOn,
}) => {
  await app.prepareActivation();
  const upload = await hold(page, 'Request', '/sessions');
  const answer = await hold(page, 'Request', '/home');
  await app.button('Confirm').click();
  await upload.reached;
  await relaunch(page);
  await expect(app.text('Checking cover')).toBeVisible();

  await answer.release();
  await expect(app.text(NOT_STARTED)).toBeVisible();
  await expect(app.coverSwitch).toBeEnabled();
  expect((await sessionsOf(rider)).filter(({ state }) => state !== 'failed')).toEqual([]);
  expect(await wasEverOn()).toBe(false);
});

test('killed while switching on, the app leaves the sheet shut, however late it finds the photos', async ({
  page,
  app,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  await app.prepareActivation();
  await expect.poll(async () => (await webStorage(page)).split(STORED_PHOTO)).toHaveLength(3);
  const upload = await hold(page, 'Request', '/sessions');
  await app.button('Confirm').click();
  await upload.reached;
  await relaunch(page, () => holdStoredPhotos(page));
  await expect(app.text(NOT_STARTED)).toBeVisible();
  await expect(app.coverSwitch).toBeEnabled();

  await page.evaluate('readPhotos()');
  await expect.poll(() => webStorage(page)).not.toContain(STORED_PHOTO);
  await expect(app.sheet).toBeHidden();
  await expect(page.getByRole('switch', { name: vehicle.plate })).toBeEnabled();
});

test('a rate that changes at Confirm is refused, shown, and must be accepted again', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
  wasEverOn,
}) => {
  await app.prepareActivation();
  await expect(app.fact('Hourly rate')).toHaveText('$5.00');
  const upload = await hold(page, 'Request', '/sessions');
  await app.button('Confirm').click();
  await upload.reached;
  const rates = { hourlyRate: '7.50', dailyCap: '80.00', currency: 'USD' };
  await decide(sandbox, vehicle, { status: 'approved', ...rates });
  await upload.release();

  await expect(app.text(/^The rate or the terms have changed/)).toBeVisible();
  await expect(app.fact('Hourly rate')).toHaveText('$7.50');
  await expect(app.fact('Daily cap')).toHaveText('$80.00');
  await expect(app.terms).not.toBeChecked();
  await expect(app.button('Confirm')).toBeDisabled();
  expect(await wasEverOn()).toBe(false);

  await app.terms.check();
  await expect(app.text(/^The rate or the terms have changed/)).toBeHidden();
  await app.confirm();
  expect(await sessionsOf(rider)).toContainEqual(
    expect.objectContaining({ state: 'active', ...rates }),
  );
});

test('a vehicle that the server says is suspended is not switched on', async ({
  app,
  sandbox,
  wasEverOn,
}) => {
  await app.prepareActivation();
  await sandbox.faults({ vehicleSuspended: true });
  await app.button('Confirm').click();
  await expect(app.text('Suspended by the insurer')).toBeVisible();
  await app.open('Cancel', 'Home');
  await expect(app.text('Not insured')).toBeVisible();
  expect(await wasEverOn()).toBe(false);
});

test('the reason for a refusal goes when the insurer lifts it', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
}) => {
  await app.launchAs(rider);
  await app.prepareActivation();
  const upload = await hold(page, 'Request', '/sessions');
  await app.button('Confirm').click();
  await upload.reached;
  await decide(sandbox, vehicle, { status: 'suspended', reason: 'Papers.' });
  await upload.release();
  await app.open('Cancel', 'Home');
  await expect(app.button('See why')).toBeVisible();

  const { hourlyRate, dailyCap, currency } = vehicle;
  await decide(sandbox, vehicle, { status: 'approved', hourlyRate, dailyCap, currency });
  await resume(page);
  await expect(app.coverSwitch).toBeEnabled();
  await expect(page.getByText(/suspended/i)).toBeHidden();
});
