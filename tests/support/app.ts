import { expect, type Page } from '@playwright/test';
import type { Controls } from './controls';

export type App = ReturnType<typeof appOn>;

/** The app as its rider works it. Ionic keeps visited screens mounted, so only what shows counts. */
export function appOn(page: Page, sandbox: Controls) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const app = {
    button,
    field,
    text: (words: string | RegExp) =>
      page.getByText(words, { exact: true }).filter({ visible: true }),
    /** The value beside a label, as on a receipt. */
    fact: (label: string) =>
      page
        .getByRole('term')
        .and(page.getByText(label, { exact: true }))
        .locator('xpath=following-sibling::dd'),
    coverSwitch: page.getByRole('switch'),
    timer: page.getByRole('timer'),
    sheet: page.getByRole('dialog', { name: 'Switch cover on' }),
    question: page.getByRole('alertdialog'),
    terms: page.getByRole('checkbox', { name: 'I accept the terms' }),
    photo: (view: 'Front' | 'Rear') => page.getByRole('img', { name: `${view} photo` }),

    /** Waits until this screen is the only one, which it is not during a transition. */
    shows: (title: string) => expect(page.getByRole('heading', { level: 1 })).toHaveText([title]),
    async open(buttonName: string | RegExp, title: string) {
      await button(buttonName).click();
      await app.shows(title);
    },
    async openTab(name: string) {
      await page.getByRole('tab', { name }).click();
      await app.shows(name);
    },
    async answer(name: string) {
      await app.question.getByRole('button', { name, exact: true }).click();
      await expect(page.locator('dialog[role=alertdialog]')).toHaveCount(0);
    },
    /** For a test that must see a toast, which would otherwise go by itself in three seconds. */
    async keepToasts() {
      await page.evaluate(
        `addEventListener('ionToastWillPresent', ({ target }) => (target.duration = 0))`,
      );
    },
    async fill(values: Record<string, string>) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },

    /** Resolves to the code in the e-mail. */
    async requestCode(email: string) {
      await field('E-mail').fill(email);
      await button('Send code').click();
      await field('Code').waitFor();
      const mail = (await sandbox.mail(email)).find(({ subject }) => /code/i.test(subject));
      return /\b\d{6}\b/.exec(mail!.text)![0];
    },
    async signIn(email: string, firstScreen = 'Home') {
      await field('Code').fill(await app.requestCode(email));
      await app.open('Sign in', firstScreen);
    },
    async signOut() {
      await app.openTab('Account');
      await button('Sign out').click();
    },

    async takePhotos() {
      await button('Take front photo').click();
      await button('Take rear photo').click();
      await expect(app.photo('Rear')).toBeVisible();
    },
    /** Everything short of Confirm. */
    async prepareActivation() {
      await app.coverSwitch.click();
      await app.takePhotos();
      await app.terms.check();
    },
    async confirm() {
      await app.terms.check();
      await button('Confirm').click();
      await expect(app.coverSwitch).toBeChecked();
      await expect(app.sheet).toBeHidden();
    },
    async switchOn() {
      await app.prepareActivation();
      await app.confirm();
    },
    async switchOff() {
      await app.coverSwitch.click();
      await app.answer('Switch off');
    },
  };
  return app;
}
