import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { packagePath } from '../../server/package-root';

type Environment = Record<string, string | undefined>;

export interface Run {
  /** Everything printed so far, on both streams. */
  output(): string;
  /** Resolves to the first match in the output, and rejects if the command exits without one. */
  printed(pattern: RegExp): Promise<RegExpExecArray>;
  exited: Promise<number | null>;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export const BUILT_COMMAND = [process.execPath, packagePath('dist/cli.js')];
const POLL_MS = 25;

/** Runs a program with `env` and PATH alone, so that the developer's settings cannot reach it. */
export function runProgram([program, ...args]: string[], env: Environment = {}, cwd?: string): Run {
  const child = spawn(program!, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = '';
  let closed = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const killWithUs = (): boolean => child.kill('SIGKILL');
  process.once('exit', killWithUs);
  const exited = once(child, 'close').then(([code]) => {
    closed = true;
    process.off('exit', killWithUs);
    return code as number | null;
  });
  return {
    exited,
    output: () => output,
    async printed(pattern) {
      while (!closed && !pattern.test(output)) await sleep(POLL_MS);
      const match = pattern.exec(output);
      if (!match) throw new Error(`It exited without printing ${pattern}:\n${output}`);
      return match;
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Starts `sandbox`, on a free port unless `env` names one, and waits until it is ready. */
export async function runSandbox(
  env: Environment,
  command = BUILT_COMMAND,
  cwd?: string,
): Promise<Run & { url: string }> {
  const run = runProgram([...command, 'sandbox'], { PORT: '0', ...env }, cwd);
  const [, url] = await run.printed(/App +(http:\S+)\/\n/);
  return { ...run, url: url! };
}
