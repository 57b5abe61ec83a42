import { expect } from '@playwright/test';
import { onPhones, test } from './fixtures';

const EXPLANATION = 'Camera access is turned off';

onPhones((os) => {
  test('acceptance check 11: camera denied', async ({ page, phone, app }) => {
    phone.camera.permission = 'denied';
    await app.coverSwitch.click();
    await expect(page.getByText(EXPLANATION)).toBeVisible();
    await expect(app.button('Take front photo')).toBeHidden();
    await expect(page.locator('input[type=file]')).toHaveCount(0);

    await app.button('Open settings').click();
    const { bridge } = phone;
    await expect
      .poll(() => [...bridge.openedOutside, ...bridge.callsTo('NativeSettings.openAndroid')])
      .toEqual([os === 'ios' ? 'app-settings:' : { option: 'application_details' }]);

    const checks = () => phone.bridge.callsTo('Camera.checkPermissions').length;
    const checksBefore = checks();
    await phone.leaveAndReturn();
    await expect.poll(checks).toBeGreaterThan(checksBefore);
    await expect(page.getByText(EXPLANATION)).toBeVisible();

    await phone.leaveAndReturn(() => (phone.camera.permission = 'granted'));
    await app.button('Take front photo').click();
    await expect(app.photo('Front')).toBeVisible();
    await expect(page.getByText(EXPLANATION)).toBeHidden();
  });

  test('the camera is asked for at the first photo, and not before', async ({ phone, app }) => {
    phone.camera.permission = 'prompt';
    await app.coverSwitch.click();
    await expect(app.button('Take front photo')).toBeEnabled();
    expect(phone.camera.permission).toBe('prompt');
    await app.button('Take front photo').click();
    await expect(app.photo('Front')).toBeVisible();
  });

  test('refusing when asked brings the explanation', async ({ page, phone, app }) => {
    phone.camera.permission = 'prompt';
    phone.camera.allowsWhenAsked = false;
    await app.coverSwitch.click();
    await app.button('Take front photo').click();
    await expect(page.getByText(EXPLANATION)).toBeVisible();
    await expect(app.button('Open settings')).toBeVisible();
    expect(phone.camera.permission).toBe(os === 'ios' ? 'denied' : 'prompt-with-rationale');
  });
});

test('Android asks again after one refusal', async ({ phone, app }) => {
  phone.camera.permission = 'prompt-with-rationale';
  await app.coverSwitch.click();
  await app.button('Take front photo').click();
  await expect(app.photo('Front')).toBeVisible();
});

test('a phone without a camera says so', async ({ page, phone, app }) => {
  phone.camera.outcomes.push('no camera');
  await app.coverSwitch.click();
  await app.button('Take front photo').click();
  await expect(page.getByText('No suitable camera was found')).toBeVisible();
});
