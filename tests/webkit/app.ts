import { mkdir, writeFile } from 'node:fs/promises';
import { expect, vi } from 'vitest';
import { packagePath } from '../../server/package-root';
import type { WebKit } from './driver';

/** WebKit draws in software here, and is slow on a busy machine. */
const WAIT = { timeout: 45_000, interval: 200 };
const CONTROLS = 'button, a, input, ion-tab-button';

/** Runs in the page: the one control that shows, is enabled and has this name. */
function findControl(selector: string, pattern: string) {
  // Not `labels`: WebKitGTK 2.50 crashes when it collects that list after its form has gone.
  const labelOf = ({ id }: HTMLElement) =>
    document.querySelector<HTMLElement>(`label[for="${id}"]`);
  const nameOf = (element: HTMLElement) =>
    element.ariaLabel ?? (labelOf(element) ?? element.closest('label') ?? element).innerText;
  const dialog = [...document.querySelectorAll('ion-modal, dialog')].at(-1);
  const found = [...(dialog ?? document).querySelectorAll<HTMLElement>(selector)].filter(
    (element) =>
      element.getClientRects().length > 0 &&
      !element.matches(':disabled, [aria-disabled=true]') &&
      new RegExp(pattern).test(nameOf(element).trim()),
  );
  found[0]?.scrollIntoView({ block: 'center' });
  const moving = document.getAnimations().some(({ effect, playState }) => {
    return playState === 'running' && effect?.getTiming().iterations !== Infinity;
  });
  if (found.length !== 1 || moving) return null;
  // A click lands where the control was, so it must have stayed put since the last look.
  const control = found[0] as HTMLElement & { lastPlace?: string };
  const [last, place] = [control.lastPlace, JSON.stringify(control.getBoundingClientRect())];
  control.lastPlace = place;
  return last === place ? control : null;
}

/** The app as its rider works it, by real clicks and keys. */
export function appIn(browser: WebKit) {
  const text = () => browser.evaluate(() => document.body.innerText);
  async function find(selector: string, name: RegExp) {
    const element = await browser.evaluate(findControl, selector, name.source);
    if (!element) throw new Error(`No control named ${name} in:\n${await text()}`);
    return element;
  }
  const use = (selector: string, name: RegExp, action: string, body: object) =>
    vi.waitFor(async () => {
      const element = await find(selector, name);
      await browser.command('POST', `/element/${Object.values(element)[0]}/${action}`, body);
    }, WAIT);

  const app = {
    /** Waits until the control shows and is enabled. */
    offers: (name: RegExp) => vi.waitFor(() => find(CONTROLS, name), WAIT),
    tap: (name: RegExp, selector = CONTROLS) => use(selector, name, 'click', {}),
    type: (label: RegExp, typed: string) => use('input', label, 'value', { text: typed }),
    /** Dates and files, whose pickers no driver can work. */
    set: (label: RegExp, value: string) =>
      vi.waitFor(async () => {
        const input = await browser.evaluate(findControl, 'input', label.source);
        await browser.evaluate(
          (element, picked) => {
            Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')!.set!.call(
              element,
              picked,
            );
            element!.dispatchEvent(new Event('input', { bubbles: true }));
          },
          input,
          value,
        );
      }, WAIT),
    says: (words: string | RegExp) => expect.poll(text, WAIT).toMatch(words),
    tapSwitch: () => app.tap(/./, '[role=switch]'),

    /** Keeps a picture of the screen, and fails if it scrolls sideways or shows a broken image. */
    async look(name: string) {
      const flaws = () =>
        browser.evaluate(() =>
          [...document.querySelectorAll('.ion-page :is(h1, p, button, img)')]
            .filter((element) => {
              const { left, right, width } = element.getBoundingClientRect();
              const broken = element instanceof HTMLImageElement && element.naturalWidth === 0;
              return width > 0 && (left < -1 || right > innerWidth + 1 || broken);
            })
            .map((element) => element.outerHTML),
        );
      await expect.poll(flaws, WAIT).toEqual([]);
      const directory = packagePath('test-results/webkit');
      await mkdir(directory, { recursive: true });
      const png = (await browser.command('GET', '/screenshot')) as string;
      await writeFile(`${directory}/${name}.png`, png, 'base64');
    },
  };
  return app;
}
