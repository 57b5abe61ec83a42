import { expect, onTestFinished, test } from 'vitest';
import { referenceOf } from '../../src/lib/domain/session';
import { succeeded } from '../../tests/support/client';
import { runInsurerCommand } from '../../tests/support/insurer-command';
import { openRelease } from '../../tests/upgrade/release';

test('every case that release 2.0.0 stored is shown with its evidence', async () => {
  const world = await openRelease('second-release');
  onTestFinished(() => world.close());
  const { items } = await succeeded(world.insurer.get('/insurer/cases'));
  expect(items.map(({ kind }) => kind)).toContain('doubts');

  for (const { id, evidence } of items) {
    const { code, stdout } = await runInsurerCommand(world, ['case', id]);
    expect(code).toBe(0);
    expect(stdout).not.toContain('undefined');
    for (const { sessionId, kind } of evidence.doubts ?? []) {
      expect(stdout).toMatch(new RegExp(`Doubt +${referenceOf(sessionId)}, 2027-.*, ${kind}\n`));
    }
  }
});
