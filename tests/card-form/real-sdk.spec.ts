import { expect, type Page } from '@playwright/test';
import { test } from '../support/browser';
import { bundle, confirm, HTML, mount } from './page';

// The real @airwallex/components-sdk runs here. It is only a loader, and the scripts that it would
// fetch are answered by the doubles below, which follow its source and its types.
const CONTROLLER = `
  window.calls = {};
  window._AirwallexSDKs.__controller__ = {
    internalSDKs: {},
    init: (options) => { calls.init = options; },
    registerFunctions() {},
    registerElement() {},
    createElement(type, options) {
      calls.createElement = [type, options];
      if (window.failToCreate) throw new Error('No code, so the SDK swallows it');
      window.handlers = {};
      return {
        mount(element) {
          calls.mount = element.id;
          if (!window.neverReady) setTimeout(() => handlers.ready());
        },
        on: (name, handler) => { handlers[name] = handler; },
        confirm: async (data) => { calls.confirm = data; if (window.refusal) throw window.refusal; },
        destroy: () => { calls.destroyed = true; },
      };
    },
  };`;
const SCRIPTS: Record<string, string> = {
  'https://static-demo.airwallex.com/widgets/sdk-controller/sdk/v1/index.js': CONTROLLER,
  'https://checkout-demo.airwallex.com/assets/elements.bundle.min.js':
    'window._AirwallexSDKs.payment = {};',
};
const ORIGIN = 'http://localhost';
const SETUP = { intentId: 'int_1', clientSecret: 'secret' };

/** Opens the page with every request answered or aborted here. Returns the outside ones asked for. */
async function open(page: Page, scripts = SCRIPTS): Promise<string[]> {
  const modules = await bundle('/modules', 'src/lib/platform/card-form.ts');
  const outside: string[] = [];
  await page.context().route('**/*', (route) => {
    const { origin, pathname } = new URL(route.request().url());
    if (origin === ORIGIN && pathname === '/') {
      return route.fulfill({ contentType: 'text/html', body: HTML });
    }
    if (origin !== ORIGIN) outside.push(origin);
    const body = origin === ORIGIN ? modules.get(pathname) : scripts[origin + pathname];
    if (body === undefined) return route.abort();
    const headers = { 'access-control-allow-origin': '*' };
    return route.fulfill({ contentType: 'text/javascript', headers, body });
  });
  await page.goto(ORIGIN);
  return outside;
}

test('Airwallex is contacted only once a form is needed, and asked for a merchant consent', async ({
  page,
}) => {
  const outside = await open(page);
  expect(outside).toEqual([]);
  expect(await mount(page)).toBe('mounted');
  expect(await confirm(page, SETUP)).toBe('saved');
  await page.evaluate('form.destroy()');

  const authFormContainer = await page.locator('.auth').getAttribute('id');
  expect(await page.evaluate('calls')).toMatchObject({
    init: { env: 'demo', enabledElements: ['payments'] },
    createElement: ['card', { authFormContainer }],
    mount: 'card',
    confirm: {
      intent_id: 'int_1',
      client_secret: 'secret',
      payment_consent: { next_triggered_by: 'merchant', merchant_trigger_reason: 'unscheduled' },
      payment_method: { card: { name: 'Test Rider' } },
    },
    destroyed: true,
  });
  expect(outside.filter((origin) => !origin.endsWith('.airwallex.com'))).toEqual([]);
});

test('changes and refusals reach the rider in words', async ({ page }) => {
  await open(page);
  await mount(page);
  await page.evaluate(`
    handlers.change({ detail: { completed: false, error: { code: 'invalid', message: 'Wrong number' } } });
    handlers.change({ detail: { completed: true } });`);
  expect(await page.evaluate('changes')).toEqual([
    { complete: false, error: 'Wrong number' },
    { complete: true, error: null },
  ]);
  await page.evaluate(`window.refusal = { code: 'issuer_declined', message: 'Code 05' }`);
  expect(await confirm(page, SETUP)).toMatch(/bank declined/);
  await page.evaluate(`window.refusal = { message: 'No code at all' }`);
  expect(await confirm(page, SETUP)).toMatch(/could not be saved/);
});

test('scripts that cannot be fetched are reported', async ({ page }) => {
  await open(page, {});
  expect(await mount(page)).toMatch(/could not be loaded/);
});

test('an element that the SDK silently fails to make is reported', async ({ page }) => {
  await open(page);
  await page.evaluate('window.failToCreate = true');
  expect(await mount(page)).toMatch(/could not be loaded/);
});

test('a frame that never becomes ready is given up and removed', async ({ page }) => {
  await page.clock.install();
  await open(page);
  await page.evaluate('window.neverReady = true');
  const mounting = mount(page);
  await page.waitForFunction('window.calls?.mount');
  await page.clock.fastForward(30_000);
  expect(await mounting).toMatch(/could not be loaded/);
  expect(await page.evaluate('calls.destroyed')).toBe(true);
});
