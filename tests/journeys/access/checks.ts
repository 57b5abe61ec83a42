import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_PX = 44;
const CONTROLS = 'a[href], button, input, select, textarea, summary, [role=button], [role=tab]';

/** Resolves once layout has caught up and every animation that has an end has reached it. */
export function settle(page: Page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
    const finite = document
      .getAnimations()
      .filter(({ playState }) => playState === 'running')
      .filter(({ effect }) => effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(finite.map(({ finished }) => finished));
  });
}

const EMPTY_SCRIPT = ';';

async function isAxeLoaded(page: Page): Promise<boolean> {
  // A frame that is being removed does not answer.
  const asked = page.frames().map((frame) => frame.evaluate("'axe' in window").catch(() => false));
  return (await Promise.all(asked)).every(Boolean);
}

/** Axe's serious and critical findings, for all of its rules or for those named. */
export async function axeFindings(page: Page, rules?: string[]): Promise<string[]> {
  // Left to itself, the builder loads axe into the page again, twice, for every run.
  const axeSource = (await isAxeLoaded(page)) ? EMPTY_SCRIPT : undefined;
  // The other mode opens a page of its own for each run, which doubles the time taken.
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 120)}`));
}

/** A control inside a label is as large as the label, since a tap on that reaches it. */
export function smallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROLS).evaluateAll(
    (controls, least) =>
      controls.flatMap((control) => {
        const target = control.closest('label') ?? control;
        if (!target.checkVisibility({ visibilityProperty: true })) return [];
        const { width, height } = target.getBoundingClientRect();
        if (Math.round(Math.min(width, height)) >= least) return [];
        return [`${Math.round(width)} by ${Math.round(height)}: ${target.outerHTML.slice(0, 120)}`];
      }),
    MIN_TARGET_PX,
  );
}

/** Whatever scrolls sideways, and each text or control that is cut off or spills off the screen. */
export function clipping(page: Page): Promise<string[]> {
  return page.locator('html, body, body *').evaluateAll((elements, controls) => {
    const parentOf = (element: Element) =>
      element.assignedSlot ??
      element.parentElement ??
      (element.parentNode as ShadowRoot | null)?.host;

    /** A line's box is a little taller than its letters, so some of it may be lost unseen. */
    function isCut(box: DOMRect, inside: Element | undefined, slackPx: number) {
      let canScrollTo = false;
      for (let outer = inside; outer; outer = parentOf(outer)) {
        const { overflowX, overflowY, display, contain } = getComputedStyle(outer);
        if (display === 'contents' || display === 'inline') continue;
        const clips = overflowX !== 'visible' || /strict|content|paint/.test(contain);
        if (!clips && outer !== document.body) continue;
        const edge = outer.getBoundingClientRect();
        if (box.left < edge.left - 1 || box.right > edge.right + 1) return true;
        canScrollTo ||= /auto|scroll/.test(overflowY);
        const spills = box.top < edge.top - slackPx || box.bottom > edge.bottom + slackPx;
        if (spills && !canScrollTo) return true;
      }
      return false;
    }

    return elements.flatMap((element) => {
      if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) return [];
      const found: string[] = [];
      const scrolls = /auto|scroll/.test(getComputedStyle(element).overflowX);
      if (scrolls && element.scrollWidth > element.clientWidth + 1) {
        found.push(`scrolls sideways: ${element.outerHTML.slice(0, 80)}`);
      }
      if (
        element.matches(controls) &&
        isCut(element.getBoundingClientRect(), parentOf(element), 1)
      ) {
        found.push(`cut off: ${element.outerHTML.slice(0, 80)}`);
      }
      for (const node of element.childNodes) {
        if (!(node instanceof Text) || !node.data.trim()) continue;
        const range = document.createRange();
        range.selectNode(node);
        const lines = [...range.getClientRects()];
        if (lines.some((line) => isCut(line, element, line.height / 8))) {
          found.push(`cut off: ${node.data}`);
        }
      }
      return found;
    });
  }, CONTROLS);
}
