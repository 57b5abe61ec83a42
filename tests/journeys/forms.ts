import { expect, type Page } from '@playwright/test';
import { TEST_CARDS } from '../../sandbox/airwallex/test-cards';
import { jpeg } from '../support/photos';

export const PROFILE = {
  'Full name': 'Test Rider',
  'Date of birth': '1980-03-04',
  'National ID number': 'QQ123456C',
  Phone: '+1 (202) 555-0142',
  'Licence number': 'RIDER803040T99',
  'Licence expiry': '2099-01-01',
};

export const MOTORCYCLE = {
  Make: 'Ducati',
  Model: 'Panigale V4',
  Year: '2022',
  'Engine size (cc)': '1103',
  'Declared value (USD)': '24000',
  Plate: 'DU22 CAT',
  'VIN or frame number': 'ZDMTEST0000000001',
};

export const E_TYPE = {
  type: 'classic_car',
  make: 'Jaguar',
  model: 'E-type',
  year: 1965,
  plate: 'JAG 65E',
  vin: '1E20123',
  engineCc: 4235,
  declaredValue: '120000',
};

/** The sandbox's riders start with the Visa that ends in 0008. */
export const SECOND_CARD = '5555555555554444';

export async function chooseRegistrationPhoto(page: Page) {
  const file = { name: 'registration.jpg', mimeType: 'image/jpeg', buffer: await jpeg() };
  await page.getByLabel('Choose registration photo').setInputFiles(file);
  await expect(page.getByRole('img', { name: 'Registration document' })).toBeVisible();
}

export async function saveCard(page: Page, number = TEST_CARDS.succeeds) {
  const save = page.getByRole('button', { name: 'Save card' });
  await expect(save).toBeEnabled();
  const frame = page.frameLocator('iframe[title="Card details"]');
  await frame.getByLabel('Card number').fill(number);
  await frame.getByLabel('Expiry').fill('1299');
  await frame.getByLabel('CVC').fill('123');
  await page.getByRole('checkbox', { name: 'I agree to this card being saved' }).check();
  await save.click();
}
