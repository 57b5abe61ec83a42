import type { Page } from '@playwright/test';
import { TEST_CARDS } from '../../../sandbox/airwallex/test-cards';
import { HEIC_FILE, jpeg, PDF_FILE } from '../../support/photos';
import { MOTORCYCLE, PROFILE, SECOND_CARD } from '../forms';
import { locate, type Control } from './sight';
import { choose } from './steps';

/** A field may go at any moment, as when the insurer decides under its form. */
const IF_STILL_THERE = { timeout: 2000 };

function sensibleText(label: string, choice: number, code: string): string {
  const known: Record<string, string> = {
    ...PROFILE,
    ...MOTORCYCLE,
    Phone: `+44770090${String(choice % 10_000).padStart(4, '0')}`,
    Plate: `W ${choice}`,
    'VIN or frame number': `WALK${choice}`,
    Code: code,
  };
  if (/e-mail|address/i.test(label)) return `walker-${choice}@example.com`;
  // Seldom, since a deletion request closes most of the app.
  if (label.includes('DELETE') && choice % 4 === 0) return 'DELETE';
  return known[label] ?? 'duc';
}

async function anyFile(choice: number) {
  const photo = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await jpeg() };
  return choose([photo, photo, HEIC_FILE, PDF_FILE], choice)!;
}

export async function enter(
  page: Page,
  control: Control,
  choice: number,
  code: string,
  careless = false,
) {
  const field = locate(page, control);
  const entering = {
    text: () =>
      field.fill(careless ? '' : sensibleText(control.name, choice, code), IF_STILL_THERE),
    file: async () => field.setInputFiles(await anyFile(choice), IF_STILL_THERE),
    checkbox: () => field.check(IF_STILL_THERE),
    async select() {
      const index = choice % (await field.locator('option').count());
      await field.selectOption({ index }, IF_STILL_THERE);
    },
  };
  await entering[control.kind as keyof typeof entering]().catch(() => undefined);
}

export async function enterCard(page: Page, choice: number) {
  const frame = page.locator('iframe[title="Card details"]').filter({ visible: true });
  if ((await frame.count()) !== 1) return;
  const number = choose([TEST_CARDS.succeeds, SECOND_CARD], choice)!;
  for (const [label, value] of Object.entries({
    'Card number': number,
    Expiry: '1299',
    CVC: '123',
  })) {
    await frame
      .contentFrame()
      .getByLabel(label)
      .fill(value, IF_STILL_THERE)
      .catch(() => undefined);
  }
}
