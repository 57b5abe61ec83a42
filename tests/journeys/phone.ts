import { expect, type BrowserContext, type Page } from '@playwright/test';
import type { Controls } from '../support/controls';

/**
 * Plays the phone's own camera. Chromium's test pattern repeats from one launch to the next, and the
 * server refuses a photo that it has seen. Frames are costly without a GPU, so this camera's are
 * as small as the app allows, and few but for those that the app is waiting for.
 */
export function fitCamera(context: BrowserContext) {
  return context.addInitScript(`if (navigator.mediaDevices) {
    let draw = () => {};
    for (const name of ['play', 'requestVideoFrameCallback']) {
      const wait = HTMLVideoElement.prototype[name];
      HTMLVideoElement.prototype[name] = function (...given) {
        draw();
        return wait.apply(this, given);
      };
    }
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
      const pen = canvas.getContext('2d');
      const stream = canvas.captureStream();
      draw = () => {
        for (const [colour, top] of [['#cfe0f0', 0], ['#8a1c1c', 360]]) {
          pen.fillStyle = colour;
          pen.fillRect(0, top, 1280, 360);
        }
        pen.font = '36px monospace';
        pen.fillText(crypto.randomUUID(), 100, 200);
        pen.fillStyle = 'black';
        if (window.isLensCovered) pen.fillRect(0, 0, 1280, 720);
      };
      const timer = setInterval(() => (stream.active ? draw() : clearInterval(timer)), 500);
      return stream;
    };
  }`);
}

/** Puts a thumb on the fitted camera, or takes it off. */
export const coverLens = (page: Page, isCovered: boolean) =>
  page.evaluate(`window.isLensCovered = ${isCovered}`);

/** Losing it waits for the app to have stored itself, so the test needs `serviceWorkers: 'allow'`. */
export function signalOf(page: Page, sandbox: Controls) {
  return {
    async lose() {
      await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
      await page.context().setOffline(true);
      // Chromium's offline mode can let a request through while one page replaces another.
      await sandbox.faults({ unavailable: true });
    },
    async regain() {
      await sandbox.faults({});
      await page.context().setOffline(false);
    },
  };
}

/** What a browser tells a page that the rider has come back to. */
export function resume(page: Page) {
  return page.evaluate(() => void document.dispatchEvent(new Event('visibilitychange')));
}

/** Kills the app, and starts it again once `meanwhile` has run. */
export async function relaunch(page: Page, meanwhile?: () => Promise<unknown>) {
  await page.goto('about:blank');
  await meanwhile?.();
  await page.goto('/');
}

export interface Hold {
  /** Resolves once something is being held. */
  reached: Promise<void>;
  release(): Promise<void>;
}

/**
 * Keeps matching calls waiting: before the server sees them, or after it has answered. Playwright's
 * own routes cannot do the second for an upload, whose files they are not given.
 */
export async function hold(page: Page, stage: 'Request' | 'Response', path: string): Promise<Hold> {
  const devtools = await page.context().newCDPSession(page);
  const reached = new Promise<void>((done) => devtools.once('Fetch.requestPaused', () => done()));
  await devtools.send('Fetch.enable', {
    patterns: [{ urlPattern: `*/api/v1${path}`, requestStage: stage }],
  });
  return { reached, release: async () => void (await devtools.send('Fetch.disable')) };
}

/** The server acts on matching calls, and their replies never arrive. Resolves to what stops that. */
export async function loseReplies(page: Page, path: string): Promise<() => Promise<unknown>> {
  const devtools = await page.context().newCDPSession(page);
  devtools.on('Fetch.requestPaused', ({ requestId }) => {
    const lost = devtools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    // The page may have closed meanwhile.
    lost.catch(() => undefined);
  });
  await devtools.send('Fetch.enable', {
    patterns: [{ urlPattern: `*/api/v1${path}`, requestStage: 'Response' }],
  });
  return () => devtools.send('Fetch.disable');
}

/**
 * Matching calls fail until the rider taps this button. Were they to work any sooner, one of the
 * app's own retries could take the button away before the tap.
 */
export async function failUntilTap(page: Page, path: string, button: string) {
  await page.evaluate(`addEventListener('click', ({ target }) => {
    window.wasTapped ||= target.closest('button')?.textContent === ${JSON.stringify(button)};
  }, true)`);
  await page.route(`**/api/v1${path}`, async (route) => {
    // The page may have closed meanwhile.
    const wasTapped = await page.evaluate('window.wasTapped').catch(() => false);
    await (wasTapped ? route.continue() : route.abort());
  });
}

/** Does to the page what a browser's translator does, now and to all text that appears later. */
export function translate(page: Page, how: 'replacing' | 'inserting' = 'replacing') {
  return page.evaluate(`if (!window.isTranslated) {
    window.isTranslated = true;
    const swap = () => {
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      const texts = [];
      while (walker.nextNode()) texts.push(walker.currentNode);
      for (const text of texts) {
        const parent = text.parentElement;
        if (!text.data.trim() || parent.closest('font, style, script, option')) continue;
        const font = document.createElement('font');
        font.append(document.createElement('font'));
        font.firstChild.append(text.data);
        if (${how === 'replacing'}) parent.replaceChild(font, text);
        else parent.removeChild(parent.insertBefore(font, text).nextSibling);
      }
    };
    swap();
    new MutationObserver(swap).observe(document.body, { childList: true, subtree: true });
  }`);
}
