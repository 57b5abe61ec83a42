import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { removeDirectory, temporaryDirectory } from '../../tests/support/temporary';
import { lockDirectory } from './directory-lock';

const lockLibrary = createRequire(import.meta.url).resolve('proper-lockfile');
const librarysFs = createRequire(lockLibrary)('graceful-fs');

/** Takes a lock, and holds back the disk's answer to its first refresh. */
async function lockMidRefresh() {
  const parent = await temporaryDirectory();
  onTestFinished(() => removeDirectory(parent));
  const release = await lockDirectory(join(parent, 'data'));
  const stat = vi.spyOn(librarysFs, 'stat');
  const answer = await new Promise((resolve) =>
    stat.mockImplementationOnce((_path, callback) => resolve(callback)),
  );
  stat.mockRestore();
  const findGone = () => answer(Object.assign(new Error('The lock is gone'), { code: 'ENOENT' }));
  return { release, findGone };
}

test('letting a lock go during its refresh does not crash the process', async () => {
  const { release, findGone } = await lockMidRefresh();
  await release();
  expect(findGone).not.toThrow();
});

test('losing a lock that is still held stops the process', async () => {
  const { findGone } = await lockMidRefresh();
  expect(findGone).toThrow('The lock is gone');
});
