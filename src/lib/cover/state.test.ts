import { expect, test, vi } from 'vitest';
import { createStore } from './state';

test('listeners hear of an update only if it changes something', () => {
  const store = createStore();
  const listener = vi.fn();
  store.subscribe(listener);
  const before = store.get();

  store.update({ fresh: false, failure: null });
  expect(store.get()).toBe(before);
  expect(listener).not.toHaveBeenCalled();

  store.update({ fresh: true, failure: null });
  expect(store.get().fresh).toBe(true);
  expect(listener).toHaveBeenCalledOnce();
});
