import { expect, type Page } from '@playwright/test';
import { appOn } from '../../support/app';
import type { Controls, Rider } from '../../support/controls';
import { coverLens, resume } from '../phone';
import { agreesWithServer, EVENTUALLY, onePageShows, startsAfresh } from './checks';
import { elsewhereOf } from './elsewhere';
import { ERRANDS, type Errand } from './errands';
import { lineOf } from './line';
import { aimAt, sightOf, stillness, type Control, type Sight } from './sight';
import { choose, type Step } from './steps';
import { enter, enterCard } from './typing';

const TABS = ['Home', 'Vehicles', 'History', 'Account'];

const isShutter = ({ name }: Control) => name.startsWith('Take ');
const isPressed = ({ kind }: Control) => ['button', 'submit', 'checkbox'].includes(kind);

/** A restless rider, who knows no screen and uses whatever is in view. */
export async function walkerOn(page: Page, sandbox: Controls, rider: Rider, trail: string[]) {
  const app = appOn(page, sandbox);
  const line = await lineOf(page);
  const elsewhere = elsewhereOf(sandbox, rider);
  const note = (what: string) => trail.push(`${trail.pop() ?? ''} ${what}`);
  /** The controls that have opened a screen, the latest first. */
  const openers: string[] = [];
  let moves = 0;
  page.on('framenavigated', (frame) => (moves += Number(frame === page.mainFrame())));
  page.on('dialog', (dialog) => void dialog.accept());

  async function latestCode(): Promise<string> {
    const email = (await sandbox.mail(rider.email)).find(({ subject }) => /code/i.test(subject));
    return /\b\d{6}\b/.exec(email?.text ?? '')?.[0] ?? '000000';
  }

  async function press(control: Control, clickCount = 1): Promise<boolean> {
    note(`“${control.name}”`);
    let aim: Awaited<ReturnType<typeof aimAt>> = null;
    await expect(async () => {
      // A sheet can begin to slide in after the look that found this control.
      await stillness(page);
      aim = await aimAt(page, control);
      expect(typeof aim, `“${control.name}” is covered by ${aim}`).not.toBe('string');
    }).toPass(EVENTUALLY);
    if (aim) await page.mouse.click(aim[0], aim[1], { clickCount });
    return aim !== null;
  }

  /** Every screen asks for Home as it opens, so that alone is no sign of life after a move. */
  async function tap(before: Sight, control: Control): Promise<void> {
    const [askedBefore, movesBefore] = [line.asked.length, moves];
    if (!(await press(control))) return;
    let after = before;
    await expect(async () => {
      await stillness(page);
      after = await sightOf(page);
      const asked = moves === movesBefore && line.asked.length > askedBefore;
      const changed = after.fingerprint !== before.fingerprint;
      const refused = control.kind === 'submit' && after.hasErrors && moves === movesBefore;
      expect(changed || asked || refused, `“${control.name}” does nothing`).toBe(true);
    }).toPass({ ...EVENTUALLY, timeout: 8000 });

    if (after.path.length <= before.path.length || before.hasDialog || control.name === 'Back')
      return;
    openers.unshift(control.name);
    if (!line.isDown && line.slowReplies === 0) await startsAfresh(page, elsewhere);
  }

  async function use(sight: Sight, control: Control | undefined, choice: number): Promise<void> {
    if (!control) return;
    if (isPressed(control)) return tap(sight, control);
    note(`types in “${control.name}”`);
    await enter(page, control, choice, await latestCode(), choice % 7 === 0);
  }

  /** Fills in what is empty and one thing more, then presses the main button. */
  async function finishForm({ controls }: Sight, choice: number): Promise<void> {
    const fields = controls.filter(({ kind }) => ['text', 'file', 'checkbox'].includes(kind));
    const code = await latestCode();
    for (const field of fields) {
      const isWanted = field.kind !== 'text' || !field.value || field === choose(fields, choice);
      if (isWanted) await enter(page, field, choice, code);
    }
    await enterCard(page, choice);
    const sight = await sightOf(page);
    const main = sight.controls.findLast(({ kind }) => kind === 'submit');
    await use(sight, main ?? choose(sight.controls, choice), choice);
  }

  /** Switches on or renews, from the photos to Confirm, which chance alone would seldom do. */
  async function takeCover(start: Sight, choice: number): Promise<void> {
    if (start.path !== '/home') await openTab(start, 0);
    const home = await restingSight();
    const switches = home.controls.filter(({ name }) => name.startsWith('Cover for'));
    const renewal = home.controls.find(({ name }) => name === 'Keep cover on');
    const opener = renewal ?? choose(switches, choice);
    if (opener && !home.hasDialog) {
      const isLensCovered = choice % 3 === 1;
      await coverLens(page, isLensCovered);
      await tap(home, opener);
      // The app first asks the server, which may be out of reach or say no.
      const asking =
        '.ion-page:not([inert]) > ion-content :is([role=switch] span span, [aria-disabled=true])';
      const unopened = 'ion-modal:not(.show-modal)';
      const patience = { timeout: 5000 };
      try {
        await page.waitForFunction(
          (busy) => !document.querySelector(busy),
          `${asking}, ${unopened}`,
          patience,
        );
        // Just after a launch, nothing shows while the sheet's own code is fetched.
        if (!line.isDown)
          await page.waitForSelector('ion-modal.show-modal, dialog[open]', patience);
      } catch {
        note('(no sheet)');
      }
      if (isLensCovered) await takeBlackPhoto();
    }
    for (let sight = await cameraReady(); sight.hasDialog; sight = await cameraReady()) {
      const shutter = sight.controls.find(isShutter);
      if (!shutter) return finishForm(sight, choice);
      await tap(sight, shutter);
    }
  }

  async function takeBlackPhoto(): Promise<void> {
    const sight = await cameraReady();
    const shutter = sight.controls.find(isShutter);
    if (shutter) {
      await tap(sight, shutter);
      note('(black)');
      // The sheet may have closed, as when cover was started elsewhere.
      const { name } = (await cameraReady()).controls.find(isShutter) ?? shutter;
      expect(name, 'a black photo was kept').toBe(shutter.name);
    }
    await coverLens(page, false);
  }

  /** Waits while a photo is asked for and its shutter is busy. */
  async function cameraReady(): Promise<Sight> {
    let sight!: Sight;
    await expect(async () => {
      await stillness(page);
      sight = await sightOf(page);
      const isBusy = /Take\s+\w+\s+photo/.test(sight.text) && !sight.controls.some(isShutter);
      expect(isBusy, 'the shutter stays busy').toBe(false);
    }).toPass(EVENTUALLY);
    return sight;
  }

  async function runErrand(name: keyof typeof ERRANDS, choice = 0): Promise<void> {
    const { after = [], tab, taps }: Errand = ERRANDS[name];
    note(`to ${name}:`);
    for (const deed of after) await elsewhere.act(choice, deed);
    await compare();
    // The second tap leads to the tab's first screen.
    for (let count = 0; count < 2; count += 1) {
      await openTab(await restingSight(), TABS.indexOf(tab));
    }
    for (const wanted of taps) {
      const sight = await restingSight();
      if (wanted === 'finish the form') await finishForm(sight, choice);
      else
        await use(
          sight,
          sight.controls.find((each) => wanted.test(each.name)),
          choice,
        );
    }
  }

  async function restingSight(): Promise<Sight> {
    await stillness(page);
    return onePageShows(page);
  }

  async function signIn(): Promise<void> {
    line.mend();
    // Or the inbox's latest code could be for something else, or the address still locked.
    await sandbox.advance(60 * 60);
    await page.goto('/');
    const [email, other] = [app.field('E-mail'), app.button(/another|different/i)];
    const signedIn = page.getByRole('tab').or(app.button('Later'));
    await expect(email.or(other).or(signedIn).first()).toBeVisible();
    if (await signedIn.count()) return;
    if (!(await email.count())) await other.click();
    await app.field('Code').fill(await app.requestCode(rider.email));
    await app.button('Sign in').click();
    await expect(signedIn.first()).toBeVisible();
  }

  async function compare(): Promise<void> {
    line.mend();
    await resume(page);
    await agreesWithServer(page, elsewhere);
  }

  async function openTab({ hasDialog, selectedTab }: Sight, choice: number): Promise<void> {
    if (hasDialog || !selectedTab) return;
    const name = choose(TABS, choice)!;
    note(name);
    // A sheet may open by itself, and cover the bar.
    await page
      .locator(`#tab-button-${name.toLowerCase()}`)
      .click({ timeout: 2000 })
      .catch(() => note('(covered)'));
  }

  async function travel(by: -1 | 1): Promise<void> {
    await (by < 0 ? page.goBack() : page.goForward());
    // That may have been the app's own step back. This one is then still under way, and may leave the app.
    await stillness(page).catch(() => page.waitForURL('about:blank'));
    if (page.url() === 'about:blank') await page.goForward();
  }

  const anyButton = ({ controls }: Sight, choice: number) =>
    choose(controls.filter(isPressed), choice);
  const deeds: Record<Step['kind'], (sight: Sight, choice: number) => unknown> = {
    tap: (sight, choice) => use(sight, choose(sight.controls, choice), choice),
    async 'tap twice'(sight, choice) {
      const control = anyButton(sight, choice);
      if (control) await press(control, 2);
    },
    async 'tap in a hurry'(sight, choice) {
      const control = anyButton(sight, choice);
      if (control) await press(control);
      await (choice % 3 === 0 ? travel(-1) : openTab(await sightOf(page), choice >> 4));
    },
    'finish the form': finishForm,
    'take cover': takeCover,
    errand: (_, choice) =>
      runErrand(choose(Object.keys(ERRANDS), choice) as keyof typeof ERRANDS, choice),
    'do it again'(sight, choice) {
      const known = openers.map((opener) => sight.controls.find(({ name }) => name === opener));
      return use(sight, known.find(Boolean) ?? choose(sight.controls, choice), choice);
    },
    tab: openTab,
    back: () => travel(-1),
    forward: () => travel(1),
    reload: () => page.reload(),
    'lose a reply': () => (line.next = 'lose'),
    'slow a reply': () => (line.next = 'slow'),
    'lose the signal': () => (line.isDown = true),
    elsewhere: async (_, choice) => note(await elsewhere.act(choice)),
    compare,
  };

  return {
    compare,
    runErrand,
    async take({ kind, choice }: Step): Promise<void> {
      let sight = await restingSight();
      const isOnboarding = sight.controls.some(({ name }) => name === 'Later');
      const readsOn = sight.titles[0] === 'Help' && choice % 4 > 0;
      if (!sight.selectedTab && !isOnboarding && !readsOn) {
        trail.push('signs in again');
        await signIn();
        sight = await onePageShows(page);
      }
      trail.push(`${sight.path}: ${kind}`);
      await deeds[kind](sight, choice);
    },
  };
}
