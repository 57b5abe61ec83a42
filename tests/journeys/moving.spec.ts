import { devices, expect, type Page } from '@playwright/test';
import { approvedVehicle } from '../support/trips';
import { test, useAnimations } from './fixtures';
import { stillness } from './walk/sight';

useAnimations();

/** Ionic works out a finger's speed only from touches that are under 100 ms apart. */
const NO_SPEED_MS = 150;

/** Drags a finger from the left edge to `x`, too slowly for a flick. */
async function swipeTo(page: Page, x: number, whileHeld?: () => Promise<unknown>) {
  await stillness(page);
  const devtools = await page.context().newCDPSession(page);
  async function touch(type, ...xs: number[]) {
    await page.waitForTimeout(NO_SPEED_MS);
    await devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x) => ({ x, y: 90 })),
    });
  }
  await touch('touchStart', 5);
  for (const at of [25, 45, x]) {
    await touch('touchMove', at);
    await stillness(page);
  }
  await whileHeld?.();
  await touch('touchEnd');
  await stillness(page);
}

test.describe('on an iPhone', () => {
  test.use({ userAgent: devices['iPhone 14'].userAgent });

  test('a swipe from the edge goes back, unless it is short or text would be lost', async ({
    page,
    app,
    rider,
  }) => {
    await app.launchAs(rider);
    // The phone app has no browser around it to take the swipe for its own Back.
    await page.addStyleTag({ content: 'html, body { overscroll-behavior-x: none }' });
    await app.openTab('Vehicles');
    await app.open('Add vehicle', 'Add vehicle');
    await swipeTo(page, 80, () => expect(page.locator('h1:visible')).toHaveCount(2));
    await app.shows('Add vehicle');

    await swipeTo(page, 300);
    await app.shows('Vehicles');
    await expect(page).toHaveURL('/vehicles');

    await app.open('Add vehicle', 'Add vehicle');
    await swipeTo(page, 300, () => page.goBack());
    await app.shows('Vehicles');
    await expect(page).toHaveURL('/vehicles');

    await app.open('Add vehicle', 'Add vehicle');
    await app.fill({ Make: 'Bimota' });
    await swipeTo(page, 300, () => expect(page.locator('h1:visible')).toHaveCount(1));
    await app.shows('Add vehicle');
    await expect(app.question).toHaveCount(0);
  });
});

test('a tab tapped before the browser has stepped back is where the rider stays', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await app.open('Add vehicle', 'Add vehicle');
  await app.button('Back').evaluate(async (back: HTMLElement) => {
    back.click();
    document.querySelector<HTMLElement>('#tab-button-account')!.click();
    await new Promise((resolve) => addEventListener('popstate', resolve));
  });
  await app.shows('Account');
  await expect(page).toHaveURL('/account');
  await page.goBack();
  await app.shows('Home');
});

test('an address that names no screen opens Home, and /help opens Help', async ({
  page,
  app,
  rider,
}) => {
  await app.launchAs(rider);
  await page.goto('/history/constructor');
  await app.shows('Home');
  await expect(page).toHaveURL('/home');
  await page.goto('/help');
  await expect(page).toHaveURL('/account/help');
  await app.open('Back', 'Account');
});

test('Home reopens on running cover, however far down it was left', async ({
  app,
  sandbox,
  rider,
  trip,
}) => {
  const others = await Promise.all([1, 2, 3, 4, 5].map(() => approvedVehicle(sandbox, rider)));
  await app.launchAs(rider);
  await expect(app.coverSwitch).toHaveCount(others.length + 1);
  await app.coverSwitch.last().scrollIntoViewIfNeeded();
  await expect(app.text(trip.plate)).not.toBeInViewport();
  await app.openTab('Account');
  await app.openTab('Home');
  await expect(app.text(trip.plate)).toBeInViewport();
});
