import { execFile } from 'node:child_process';
import type { Controls } from './controls';

/** Runs `pay-per-use-vehicle insurer` from source, against a sandbox. */
export function runInsurerCommand(
  { url, insurerKey }: Controls,
  args: string[],
  env = {},
): Promise<{ code: number | string; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'cli/main.ts', 'insurer', ...args],
      { env: { ...process.env, SERVER_URL: url, INSURER_KEY: insurerKey, ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}
