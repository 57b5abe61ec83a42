import type { Page } from '@playwright/test';

export interface Control {
  /** Its mark in the page, for `locate`. */
  mark: number;
  name: string;
  kind: 'button' | 'submit' | 'checkbox' | 'text' | 'file' | 'select';
  value: string;
}

export interface Sight {
  path: string;
  /** One for each page that can be seen. A page that cannot be used, or read aloud, has none. */
  titles: string[];
  selectedTab: string | undefined;
  hasDialog: boolean;
  /** Of the dialog if one is open, and otherwise of the page. */
  text: string;
  controls: Control[];
  /** Beside a field. */
  hasErrors: boolean;
  /** Differs whenever anything that a rider can notice does, the running clock apart. */
  fingerprint: string;
}

/** Runs in the page. Links are left out, since they lead out of the app. */
function look(): Sight {
  const seen = (element: Element) => element.checkVisibility({ visibilityProperty: true });
  const all = <Found extends HTMLElement>(selector: string, within: ParentNode = document) =>
    [...within.querySelectorAll<Found>(selector)].filter(seen);
  const pages = all('ion-content:not(ion-modal *)').map((content) =>
    content.closest<HTMLElement>('.ion-page')!,
  );
  const dialog = all('ion-alert, dialog[open]').at(-1) ?? all('ion-modal.show-modal').at(-1);
  const top = dialog ?? pages.findLast((page) => !page.inert) ?? document.body;

  // Class names are hashed, so a screen's main button is known by its colour.
  const { style: tint } = document.createElement('i');
  tint.color = getComputedStyle(document.body).getPropertyValue('--tint');
  const isFilled = (element: Element) => getComputedStyle(element).backgroundColor === tint.color;

  const marks = window as unknown as { lastMark?: number };
  const usable = ':is(button, summary, input, select):not(:disabled, [aria-disabled=true])';
  const controls = all<HTMLInputElement>(`${usable}:not([type=radio]:checked)`, top).map(
    (element): Control => {
      element.dataset.mark ??= String((marks.lastMark = (marks.lastMark ?? 0) + 1));
      const { type, localName } = element;
      const field = type === 'checkbox' || type === 'file' ? type : 'text';
      const isField = localName === 'input' && type !== 'radio';
      const pressed = type === 'submit' || isFilled(element) ? 'submit' : 'button';
      return {
        mark: Number(element.dataset.mark),
        name: (element.ariaLabel ?? (element.labels?.[0] ?? element).textContent).trim(),
        kind: localName === 'select' ? 'select' : isField ? field : pressed,
        value: type === 'checkbox' ? String(element.checked) : (element.value ?? ''),
      };
    },
  );

  const isUsable = (page: HTMLElement) =>
    !page.inert && (Boolean(dialog) || !page.closest('[aria-hidden=true]'));
  const text = top.innerText;
  return {
    path: location.pathname,
    titles: pages.map((page) => (isUsable(page) ? (all('h1', page)[0]?.textContent ?? '') : '')),
    selectedTab: document.querySelector('.tab-selected')?.textContent.trim(),
    hasDialog: Boolean(dialog),
    text,
    controls,
    hasErrors: all('p[role=alert]', top).length > 0,
    fingerprint: JSON.stringify([
      location.pathname,
      text.replace(/\d+:\d\d:\d\d/g, ''),
      controls.map(({ name, value }) => [name, value]),
      all('ion-toast').map(({ id }) => id),
    ]),
  };
}

export const sightOf = (page: Page): Promise<Sight> => page.evaluate(look);

export const locate = (page: Page, { mark }: Control) => page.locator(`[data-mark="${mark}"]`);

/** Resolves once nothing has been drawn or has slid for a moment. Spinners and clocks may go on. */
export function stillness(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const [STILL_MS, AT_MOST_MS] = [50, 2000];
    const startedMs = performance.now();
    // It keeps watch between calls, so that a page that is already still costs no wait.
    const watch = window as unknown as { movedMs: number };
    const moved = () => (watch.movedMs = performance.now());
    if (!watch.movedMs) {
      const changes = { subtree: true, childList: true, attributeFilter: ['class'] };
      new MutationObserver(moved).observe(document.body, changes);
      for (const type of ['click', 'input', 'popstate']) addEventListener(type, moved, true);
      moved();
    }
    const slides = ({ playState, effect }: Animation) =>
      playState === 'running' && Number(effect?.getComputedTiming().endTime) < 1000;
    for (;;) {
      const roots = [document, document.querySelector('ion-modal')?.shadowRoot];
      if (roots.some((root) => root?.getAnimations().some(slides))) moved();
      const leftMs = Math.min(watch.movedMs + STILL_MS, startedMs + AT_MOST_MS) - performance.now();
      if (leftMs <= 0) return;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), leftMs));
    }
  });
}

/** Scrolls to a control, and gives the point to tap: or what covers it, or null if it has gone. */
export function aimAt(page: Page, { mark }: Control): Promise<[number, number] | string | null> {
  return page.evaluate((mark): [number, number] | string | null => {
    const element = document.querySelector(`[data-mark="${mark}"]`);
    if (!element?.checkVisibility() || element.closest(':disabled, [inert]')) return null;
    element.scrollIntoView({ block: 'center', behavior: 'instant' });
    const { x, y, width, height } = element.getBoundingClientRect();
    const point: [number, number] = [x + width / 2, y + height / 2];
    const hit = document.elementFromPoint(...point);
    if ((element.closest('label') ?? element).contains(hit)) return point;
    return hit?.closest('ion-toast, ion-modal, dialog') ? null : (hit?.localName ?? 'nothing');
  }, mark);
}
