import { Command } from 'commander';
import { vi } from 'vitest';
import { addInsurerCommands } from '../../cli/insurer/commands';
import type { Controls } from './controls';

interface Outcome {
  code: number;
  stdout: string;
  stderr: string;
}

class Exit extends Error {}

async function run(args: string[], env: Record<string, string>): Promise<Outcome> {
  const printed = { stdout: '', stderr: '' };
  for (const [name, value] of Object.entries(env)) vi.stubEnv(name, value);
  const spies = [
    ...(['stdout', 'stderr'] as const).map((stream) =>
      vi.spyOn(process[stream], 'write').mockImplementation((text) => {
        printed[stream] += String(text);
        return true;
      }),
    ),
    vi.spyOn(process, 'exit').mockImplementation((code) => {
      process.exitCode = code;
      throw new Exit();
    }),
  ];
  try {
    const program = new Command();
    addInsurerCommands(program);
    await program.parseAsync(['insurer', ...args], { from: 'user' }).catch((error: unknown) => {
      if (!(error instanceof Exit)) throw error;
    });
    return { code: Number(process.exitCode ?? 0), ...printed };
  } finally {
    process.exitCode = undefined;
    for (const spy of spies) spy.mockRestore();
    vi.unstubAllEnvs();
  }
}

let running: Promise<unknown> = Promise.resolve();

/**
 * Runs `pay-per-use-vehicle insurer` against a sandbox. It runs in this process, since starting
 * another takes seconds, and so commands take turns at the environment and the output.
 */
export function runInsurerCommand(
  { url, insurerKey }: Pick<Controls, 'url' | 'insurerKey'>,
  args: string[],
  env = {},
): Promise<Outcome> {
  const outcome = running.then(() =>
    run(args, { SERVER_URL: url, INSURER_KEY: insurerKey, ...env }),
  );
  running = outcome.catch(() => null);
  return outcome;
}
