import { expect, test, vi } from 'vitest';
import { createNavigator } from './navigator';
import { pathToResume } from './visits';

function rider() {
  const record = vi.fn();
  const navigator = createNavigator();
  navigator.recordWith(record);
  const current = () => navigator.getVisits().current!;
  function visit(...paths) {
    for (const path of paths) navigator.follow(path);
    return current();
  }
  function type() {
    const ask = vi.fn();
    navigator.setAskToLeave(current(), ask);
    return ask;
  }
  const reopensOn = (tab) => pathToResume(navigator.getVisits(), tab);
  return { record, navigator, current, visit, type, reopensOn };
}

test('a visit outlasts a change of tab and a screen above it, but not Back', () => {
  const { visit } = rider();
  const first = visit('/vehicles', '/vehicles/vehicle/1');
  expect(visit('/home', '/vehicles/vehicle/1')).toBe(first);
  expect(visit('/vehicles/edit-vehicle/1', '/vehicles/vehicle/1')).toBe(first);
  expect(visit('/vehicles', '/vehicles/vehicle/1')).not.toBe(first);
});

test('a tab reopens on the screen that a receipt was opened from', () => {
  const { visit, navigator, record } = rider();
  visit('/vehicles', '/vehicles/vehicle/1', '/vehicles/receipt/2', '/home');
  navigator.openTab('vehicles');
  expect(record.mock.calls).toEqual([['/vehicles/vehicle/1', 'forward']]);
});

test('work that finishes on another tab takes its screen away, and moves nobody', () => {
  const { visit, navigator, record, reopensOn } = rider();
  const form = visit('/account', '/account/profile');
  visit('/home');
  navigator.finish(form);
  expect(reopensOn('account')).toBe('/account');
  expect(record).not.toHaveBeenCalled();
});

test('work that finishes after its visit has ended leaves the next visit alone', () => {
  const { visit, navigator, record, reopensOn } = rider();
  const earlier = visit('/account', '/account/profile');
  visit('/account', '/account/profile');
  navigator.finish(earlier);
  expect(reopensOn('account')).toBe('/account/profile');
  expect(record).not.toHaveBeenCalled();
});

test('Back from a direct link leads to the tab’s first screen, once for two taps', () => {
  const { visit, navigator, record } = rider();
  const { back } = navigator.navigationFrom(visit('/history/receipt/1'));
  back();
  back();
  expect(record.mock.calls).toEqual([['/history', 'back']]);
});

test.each([
  ['Android’s Back', (navigator) => navigator.goBack()],
  ['a tap on the tab in view', (navigator) => navigator.openTab('home')],
  ['a tap on a notification', (navigator) => navigator.openHome()],
  ['the browser’s Back', (navigator) => navigator.follow('/home')],
  ['the browser’s jump to another tab', (navigator) => navigator.follow('/account')],
])('%s asks before it leaves a draft, and the address stays the draft’s', (_, move) => {
  const { visit, type, navigator, current, record } = rider();
  const draft = visit('/home', '/home/add-vehicle');
  const ask = type();
  move(navigator);
  expect(ask).toHaveBeenCalledOnce();
  expect(current()).toBe(draft);
  expect(record.mock.lastCall?.[0] ?? draft.path).toBe(draft.path);

  navigator.navigationFrom(draft).back();
  expect(record).toHaveBeenLastCalledWith('/home', 'back');
});

test.each([
  ['“Back to Home”', (navigator) => navigator.openHome()],
  ['the browser', (navigator) => navigator.follow('/home')],
])('%s leads to a draft on another tab that it would end, which asks', (_, move) => {
  const { visit, type, navigator, current, record } = rider();
  const draft = visit('/home', '/home/add-vehicle');
  const ask = type();
  navigator.openTab('history');
  expect(ask).not.toHaveBeenCalled();
  move(navigator);
  expect(ask).toHaveBeenCalledOnce();
  expect(current()).toBe(draft);
  expect(record).toHaveBeenLastCalledWith(draft.path, 'forward');
});

test('Home is told whose switch the rider came for, until the next move', () => {
  const { visit, navigator, current } = rider();
  navigator.navigationFrom(visit('/vehicles', '/vehicles/vehicle/1')).showSwitch('1');
  expect([current().path, navigator.getVisits().soughtVehicleId]).toEqual(['/home', '1']);
  navigator.openTab('history');
  expect(navigator.getVisits().soughtVehicleId).toBeUndefined();
});
