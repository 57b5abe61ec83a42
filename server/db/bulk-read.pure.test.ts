import { expect, test, vi } from 'vitest';
import { aheadOfBulkReads, bulkRead } from './bulk-read';

test('a batch waits for an off that is under way, but not for ever', async () => {
  let finish;
  const off = aheadOfBulkReads(() => new Promise((resolve) => (finish = resolve)));
  const read = vi.fn(async () => 'rows');
  const batch = bulkRead(read);
  await new Promise(setImmediate);
  expect(read).not.toHaveBeenCalled();
  expect(await batch).toBe('rows');
  finish();
  await off;
});

test('an off that fails holds up no later batch', async () => {
  await expect(aheadOfBulkReads(() => Promise.reject(new Error('Down')))).rejects.toThrow('Down');
  const read = vi.fn(async () => 'rows');
  void bulkRead(read);
  await new Promise(setImmediate);
  expect(read).toHaveBeenCalled();
});
