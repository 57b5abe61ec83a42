import { expect } from '@playwright/test';
import { referenceOf } from '../../src/lib/domain/session';
import { HOUR_MS } from '../../src/lib/domain/time';
import { booksFor, HOUR, MINUTE, sessionsOf, test } from './fixtures';
import { relaunch } from './phone';

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ app, sandbox, rider, trip }) => {
  await sandbox.advance(90 * MINUTE);
  await app.launchAs(rider);
  await expect(app.text(trip.plate)).toBeVisible();
  await expect(app.coverSwitch).toBeChecked();
});

test('an off made offline outlives a restart, and is billed to the tap', async ({
  page,
  app,
  signal,
  sandbox,
  trip,
}) => {
  await signal.lose();
  await expect(app.timer).not.toHaveText(await app.timer.innerText());
  await app.switchOff();
  await expect(app.text('Ending')).toBeVisible();
  await expect(app.text('Switch-off not sent yet')).toBeVisible();
  const frozenAt = await app.timer.innerText();

  await relaunch(page, () => sandbox.advance(5 * HOUR));
  await expect(app.text('Switch-off not sent yet')).toBeVisible();
  await expect(app.coverSwitch).not.toBeChecked();
  await expect(app.timer).toHaveText(frozenAt);
  await expect(app.fact('To be billed')).toHaveText('$10.00');
  await booksFor(sandbox, trip).toEqual([]);

  await signal.regain();
  await expect(app.text('Not insured')).toBeVisible();
  await app.open('View receipt', 'Receipt');
  await expect(app.fact('Billed hours')).toHaveText('2');
  await booksFor(sandbox, trip).toEqual(['charge 10.00 USD']);
});

test('opened offline with an expired token, the app shows cover and switches off', async ({
  page,
  app,
  signal,
  sandbox,
  trip,
}) => {
  await signal.lose();
  await relaunch(page, async () => {
    await sandbox.advance(2 * HOUR);
    await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  });
  await expect(app.coverSwitch).toBeChecked();
  await expect(app.timer).toHaveText(/^03:3\d:/);
  await expect(app.text(/^Last confirmed (at|on) .*\d:\d\d/)).toBeVisible();
  await app.switchOff();
  await expect(app.text('Ending')).toBeVisible();

  await signal.regain();
  await expect(app.text('Your switch-off was received')).toBeVisible();
  await booksFor(sandbox, trip).toEqual(['charge 20.00 USD']);
});

test('an off that arrives after auto-off is refunded on the receipt', async ({
  app,
  signal,
  sandbox,
  rider,
  trip,
}) => {
  await signal.lose();
  await app.switchOff();
  await expect(app.text('Switch-off not sent yet')).toBeVisible();
  await sandbox.advance(72 * HOUR);
  await booksFor(sandbox, trip).toEqual(['charge 180.00 USD']);

  await signal.regain();
  await expect(app.text('Your switch-off was received')).toBeVisible();
  await expect(app.text(/^Switched off automatically/)).toBeHidden();
  await app.open('View receipt', 'Receipt');
  await expect(app.fact('Amount')).toHaveText('$10.00');
  await expect(app.fact('Refunded')).toHaveText('−$170.00');
  await booksFor(sandbox, trip).toEqual(['charge 180.00 USD', 'refund 170.00 USD']);
  expect(await sessionsOf(rider)).toMatchObject([{ endReason: 'rider', billedHours: 2 }]);
});

test('an off that cannot be stored says so, and is still sent', async ({
  page,
  app,
  signal,
  sandbox,
  trip,
}) => {
  await signal.lose();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await app.switchOff();
  await expect(app.text('This phone could not save your switch-off')).toBeVisible();
  await expect(app.coverSwitch).not.toBeChecked();

  await signal.regain();
  await expect(app.text('Your switch-off was received')).toBeVisible();
  await booksFor(sandbox, trip).toEqual(['charge 10.00 USD']);
});

test('an off made while IndexedDB will not open is read by the next healthy launch', async ({
  page,
  app,
  signal,
  sandbox,
  trip,
}) => {
  await signal.lose();
  await page.addInitScript(`if (location.search === '?broken') IDBFactory.prototype.open = () => {
    const request = { error: new DOMException('Internal error', 'UnknownError') };
    setTimeout(() => request.onerror({ preventDefault() {} }));
    return request;
  };`);
  await page.goto('/?broken');
  await app.switchOff();
  await expect(app.text('Switch-off not sent yet')).toBeVisible();
  expect(await page.evaluate('Object.keys(localStorage).join()')).not.toContain('_ionickv');

  await relaunch(page, () => sandbox.advance(9 * HOUR));
  await expect(app.text('Switch-off not sent yet')).toBeVisible();
  await signal.regain();
  await booksFor(sandbox, trip).toEqual(['charge 10.00 USD']);
});

test('an off that is waiting at sign-out is still sent', async ({ app, signal, sandbox, trip }) => {
  await signal.lose();
  await app.switchOff();
  await app.signOut();
  await expect(app.question).toContainText('Your switch-off has not been sent yet');
  await app.answer('Sign out anyway');
  await app.shows('Sign in');
  await expect(app.text('Switch-off not sent yet')).toBeVisible();

  await signal.regain();
  await booksFor(sandbox, trip).toEqual(['charge 10.00 USD']);
  await expect(app.text('Switch-off not sent yet')).toBeHidden();
});

test('Proof of cover opens offline, and stops saying covered when cover runs out', async ({
  page,
  app,
  signal,
  trip,
}) => {
  await signal.lose();
  await relaunch(page, () => page.clock.install());
  await app.open('Proof of cover', 'Proof of cover');
  for (const words of ['Covered', 'Ducati Panigale V4', trip.plate, 'Fire and theft']) {
    await expect(app.text(words)).toBeVisible();
  }
  await expect(app.text(/^Last confirmed .*\d:\d\d/)).toBeVisible();
  await expect(app.fact('Holder')).toHaveText('Sample Rider');
  await expect(app.fact('Insurer')).toHaveText('Sample Insurer');
  await expect(app.fact('Reference')).toHaveText(referenceOf(trip.id));
  const minuteShown = async (label: string) =>
    new Date((await app.fact(label).innerText()).replace(/\s/g, ' ')).toISOString();
  await expect(app.fact('Started')).toContainText('UTC');
  expect(await minuteShown('Started')).toContain(trip.startedAt!.slice(0, 16));
  expect(await minuteShown('Latest end')).toContain(trip.autoOffAt!.slice(0, 16));
  const claims = page.getByRole('link', { name: 'Call claims' });
  await expect(claims).toHaveAttribute('href', 'tel:+12025550100');

  await page.clock.fastForward(70 * HOUR_MS);
  await expect(app.text('Covered')).toBeVisible();
  await page.clock.fastForward(HOUR_MS);
  await expect(app.text('Not insured')).toBeVisible();
  await expect(app.text('Covered')).toBeHidden();
  await expect(app.fact('Holder')).toBeHidden();
  await app.open('Back', 'Home');
  await expect(app.coverSwitch).not.toBeChecked();
  await expect(app.text('Cover is past its latest end')).toBeVisible();
});

test('Proof of cover does not say covered once the rider has switched off', async ({
  page,
  app,
  signal,
}) => {
  await app.open('Proof of cover', 'Proof of cover');
  const proofUrl = page.url();
  await app.open('Back', 'Home');
  await signal.lose();
  await app.switchOff();
  await expect(app.text('Ending')).toBeVisible();
  await expect(app.button('Proof of cover')).toBeHidden();

  await page.goto(proofUrl);
  await app.shows('Proof of cover');
  await expect(app.text('Ending')).toBeVisible();
  await expect(app.text('Covered')).toBeHidden();

  await signal.regain();
  await expect(app.text('Not insured')).toBeVisible();
});

test('cover that has run out only by the phone’s clock can still be switched off', async ({
  page,
  app,
  signal,
  sandbox,
  trip,
}) => {
  await signal.lose();
  await relaunch(page, () => page.clock.setSystemTime(Date.now() + 100 * HOUR_MS));
  await expect(app.text('Not insured')).toBeVisible();
  await app.button('Switch off to be sure').click();
  await expect(app.question).not.toContainText('Keep cover on');
  await app.answer('Switch off');
  await expect(app.text('Switch-off not sent yet')).toBeVisible();

  await signal.regain();
  await booksFor(sandbox, trip).toEqual(['charge 10.00 USD']);
});
