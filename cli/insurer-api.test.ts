import { Command } from 'commander';
import { afterEach, expect, test, vi } from 'vitest';
import { addInsurerCommands } from './insurer-commands';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  process.exitCode = undefined;
});

/** What a command prints when its reply takes two minutes. */
async function outputOfSlow(args: string[], reply: object): Promise<string> {
  vi.useFakeTimers();
  vi.stubEnv('INSURER_KEY', 'ppuv_key');
  vi.stubEnv('SERVER_URL', 'http://127.0.0.1');
  vi.spyOn(globalThis, 'fetch').mockImplementation(
    (_url, options) =>
      new Promise((resolve, reject) => {
        setTimeout(() => resolve(Response.json(reply)), 120_000);
        options!.signal!.addEventListener('abort', reject);
      }),
  );
  let output = '';
  for (const stream of [process.stdout, process.stderr]) {
    vi.spyOn(stream, 'write').mockImplementation((text) => Boolean((output += text)));
  }
  const program = new Command();
  addInsurerCommands(program);
  const run = program.parseAsync(['insurer', ...args], { from: 'user' });
  await vi.advanceTimersByTimeAsync(120_000);
  await run;
  return output;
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
