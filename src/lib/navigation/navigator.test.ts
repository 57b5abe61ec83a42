import { expect, test, vi } from 'vitest';
import { createNavigator } from './navigator';
import { pathToResume } from './visits';

function rider() {
  let address = '';
  const router = { push: vi.fn(), goBack: vi.fn(), routeInfo: {} };
  const navigator = createNavigator(() => address);
  function visit(...paths) {
    for (address of paths)
      navigator.follow({ path: address, key: address, action: 'PUSH' }, router);
    return navigator.getState().visits.current;
  }
  const reopensOn = (tab) => pathToResume(navigator.getState().visits, tab);
  return { router, navigator, visit, reopensOn };
}

test('a visit outlasts a change of tab and a screen above it, but not Back', () => {
  const { visit } = rider();
  const first = visit('/vehicles', '/vehicles/vehicle/1');
  expect(visit('/home', '/vehicles/vehicle/1')).toBe(first);
  expect(visit('/vehicles/edit-vehicle/1', '/vehicles/vehicle/1')).toBe(first);
  expect(visit('/vehicles', '/vehicles/vehicle/1')).not.toBe(first);
});

test('a tab reopens on the screen that a receipt was opened from', () => {
  const { visit, reopensOn } = rider();
  visit('/vehicles', '/vehicles/vehicle/1', '/vehicles/receipt/2', '/home');
  expect(reopensOn('vehicles')).toBe('/vehicles/vehicle/1');
});

test('work that finishes on another tab takes its screen away, and moves nobody', () => {
  const { visit, navigator, router, reopensOn } = rider();
  const form = visit('/account', '/account/profile');
  visit('/home');
  navigator.finish(form);
  expect(reopensOn('account')).toBe('/account');
  expect(router.push).not.toHaveBeenCalled();
});

test('work that finishes after its visit has ended leaves the next visit alone', () => {
  const { visit, navigator, router, reopensOn } = rider();
  const earlier = visit('/account', '/account/profile');
  visit('/account', '/account/profile');
  navigator.finish(earlier);
  expect(reopensOn('account')).toBe('/account/profile');
  expect(router.push).not.toHaveBeenCalled();
});

test('Back from a direct link leads to the tab’s first screen, once for two taps', () => {
  const { visit, navigator, router } = rider();
  const { back } = navigator.navigationFrom(visit('/history/receipt/1'));
  back();
  back();
  expect(router.push.mock.calls).toEqual([['/history', 'back', 'pop']]);
});
