import { expect } from '@playwright/test';
import { succeeded } from '../support/client';
import { end } from '../support/trips';
import { HOUR, test } from './fixtures';
import { resume, translate } from './phone';

for (const how of ['replacing', 'inserting'] as const) {
  test(`translated by ${how}, the state, the timer and the amount stay true`, async ({
    page,
    app,
    sandbox,
    rider,
    trip,
  }) => {
    await app.launchAs(rider);
    const panel = page.getByRole('article');
    await expect(panel).toContainText('$5.00');
    await translate(page, how);
    await expect(panel.locator('font').getByText('Covered', { exact: true })).toBeVisible();

    await sandbox.advance(2 * HOUR + 60);
    await resume(page);
    await expect(app.timer).toHaveText(/^0?2:0\d:\d\d$/);
    await expect(app.timer).not.toHaveText((await app.timer.textContent())!);
    await expect(panel).toContainText('$15.00');

    await succeeded(end(rider, trip.id));
    await resume(page);
    await expect(panel.locator('font').getByText('Not insured', { exact: true })).toBeVisible();
    await expect(panel).not.toContainText('Covered');
    await app.openTab('History');
    await app.open(/Panigale/, 'Receipt');
    await expect(app.text('Paid').first()).toBeVisible();
  });
}
