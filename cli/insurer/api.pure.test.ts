import { afterEach, expect, test, vi } from 'vitest';
import { runInsurerCommand } from '../../tests/support/insurer-command';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** What a command prints when its reply takes two minutes. */
async function outputOfSlow(args: string[], reply: object): Promise<string> {
  vi.useFakeTimers();
  vi.spyOn(globalThis, 'fetch').mockImplementation(
    (_url, options) =>
      new Promise((resolve, reject) => {
        setTimeout(() => resolve(Response.json(reply)), 120_000);
        options!.signal!.addEventListener('abort', reject);
      }),
  );
  const run = runInsurerCommand({ url: 'http://127.0.0.1', insurerKey: 'ppuv_key' }, args);
  await vi.advanceTimersByTimeAsync(120_000);
  const { stdout, stderr } = await run;
  return stdout + stderr;
}

test('reconciliation waits while the server reads a busy month from Airwallex', async () => {
  const args = ['reconcile', '--from', '2027-06-01', '--to', '2027-07-01'];
  expect(await outputOfSlow(args, { compared: 60_000, differences: [] })).toBe(
    '60000 compared, 0 different.\n',
  );
});

test('any other call gives up on a server that is silent for as long', async () => {
  expect(await outputOfSlow(['debtors'], { items: [] })).toContain('No reply from');
});
