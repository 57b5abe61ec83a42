import { expect } from '@playwright/test';
import { referenceOf } from '../../src/lib/domain/session';
import { HOUR_MS } from '../../src/lib/domain/time';
import type { App } from '../support/app';
import { succeeded } from '../support/client';
import { booksFor, HOUR, MINUTE, sessionsOf, test } from './fixtures';
import { relaunch, resume } from './phone';

test.use({ serviceWorkers: 'allow' });

const RENEWED = 'Renewed, with no gap';

async function confirmRenewal(app: App) {
  await app.terms.check();
  await app.button('Confirm').click();
  await expect(app.text(RENEWED)).toBeVisible();
  await app.shows('Home');
}

test('a five-day tour costs five caps, with no gap, and needs no signal at the handover', async ({
  page,
  app,
  signal,
  sandbox,
  rider,
  vehicle,
}) => {
  let aheadMs = 0;
  const ride = (seconds: number) =>
    relaunch(page, async () => {
      await sandbox.advance(seconds);
      aheadMs += seconds * 1000;
      await page.clock.setSystemTime(Date.now() + aheadMs);
    });
  await app.launchAs(rider);
  await app.switchOn();
  await ride(47 * HOUR);
  await expect(app.timer).toHaveText(/^47:/);
  await expect(app.button('Keep cover on')).toBeHidden();
  await ride(3 * HOUR);
  await app.button('Keep cover on').click();
  await app.takePhotos();
  await confirmRenewal(app);
  const [first] = await sessionsOf(rider);

  await signal.lose();
  await ride(22 * HOUR - 10 * MINUTE);
  await app.open('Proof of cover', 'Proof of cover');
  await expect(app.fact('Reference')).toHaveText(referenceOf(first!.id));
  await expect(app.fact('Renews')).toContainText('UTC');
  const latestEnd = await app.fact('Latest end').innerText();
  await page.evaluate(`new MutationObserver(() => {
    window.lapsed ||= !document.body.innerText.includes('Covered');
  }).observe(document.body, { subtree: true, childList: true, characterData: true })`);
  await page.clock.setSystemTime(Date.now() + aheadMs + HOUR_MS / 3);
  await expect(app.fact('Reference')).toHaveText(referenceOf(first!.renewal!.id));
  await expect(app.fact('Latest end'), 'it was the latest').toHaveText(latestEnd);
  expect(await page.evaluate('window.lapsed')).toBe(false);

  await ride(48 * HOUR);
  await expect(app.fact('Cost so far')).toHaveText('$120.00');
  await app.switchOff();
  await expect(app.text('Switch-off not sent yet')).toBeVisible();
  await sandbox.advance(5 * HOUR);
  await signal.regain();
  await expect(app.text(/The trip cost \$120\.00/)).toBeVisible();
  await expect(page.getByText('Switched off automatically')).toBeHidden();

  const [second] = await sessionsOf(rider);
  await booksFor(sandbox, first!).toEqual(['charge 180.00 USD']);
  await booksFor(sandbox, second!).toEqual(['charge 120.00 USD']);
  const [startMs, handoverMs, endMs] = [first!.startedAt, first!.autoOffAt, second!.endedAt].map(
    (time) => Date.parse(time!),
  ) as [number, number, number];
  const hours = Array.from({ length: 120 }, (_, hour) => startMs + hour * HOUR_MS);
  for (const atMs of [...hours, handoverMs - 1, handoverMs + 1, endMs - 1, endMs + 1]) {
    const query = new URLSearchParams({ plate: vehicle.plate, at: new Date(atMs).toISOString() });
    const { covered } = await succeeded(sandbox.insurer.get(`/insurer/coverage?${query}`));
    expect(covered, String(query)).toBe(atMs < endMs);
  }
});

test('a renewal shows a new rate, survives a failure, and can be cancelled and made again', async ({
  page,
  app,
  sandbox,
  rider,
  vehicle,
  trip,
}) => {
  await app.launchAs(rider);
  await sandbox.advance(60 * HOUR);
  const rates = { hourlyRate: '6.00', dailyCap: '70.00', currency: 'USD' };
  await succeeded(sandbox.insurer.post(`/insurer/vehicles/${vehicle.id}/rates`, rates));
  await resume(page);
  await app.button('Keep cover on').click();
  await app.takePhotos();
  await expect(
    app.text(
      'It was $5.00 an hour, at most $60.00 a day. It is now $6.00 an hour, at most $70.00 a day.',
    ),
  ).toBeVisible();

  await app.terms.check();
  await sandbox.faults({ loseReplies: true });
  await app.button('Confirm').click();
  await expect(app.text(/^Cover is not renewed\. It carries on/)).toBeVisible();
  await sandbox.faults({});
  await app.open('Cancel', 'Home');
  await expect(app.text('Cover was not renewed')).toBeVisible();
  await expect(app.coverSwitch).toBeChecked();
  await app.button('Keep cover on').click();
  await confirmRenewal(app);

  await app.button('Cancel renewal').click();
  await app.answer('Cancel renewal');
  await expect(app.text('The renewal was cancelled')).toBeVisible();
  expect(await sessionsOf(rider)).toContainEqual(
    expect.objectContaining({ id: trip.id, state: 'active', renewal: null }),
  );

  await app.button('Keep cover on').click();
  await app.takePhotos();
  await confirmRenewal(app);
  await expect(app.text('The renewal was cancelled')).toBeHidden();
  await app.coverSwitch.click();
  await expect(app.question).toContainText('Its renewal is cancelled for free');
});
