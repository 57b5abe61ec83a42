import { onTestFinished } from 'vitest';
import { BUILT_COMMAND, runProgram, type Run } from '../support/command';
import { createPostgresDatabase } from '../support/database';
import { PRODUCTION_ENVIRONMENT } from '../support/production-environment';

type Environment = Record<string, string | undefined>;

/** An empty database that lasts as long as the test. */
export async function freshDatabase(): Promise<string> {
  const database = await createPostgresDatabase();
  onTestFinished(() => database.drop());
  return database.url;
}

/** Runs the built command with production's settings, until it exits or the test ends. */
export function command(args: string[], changes: Environment): Run {
  const run = runProgram([...BUILT_COMMAND, ...args], { ...PRODUCTION_ENVIRONMENT, ...changes });
  onTestFinished(async () => void (await run.stop('SIGKILL')));
  return run;
}

export async function serve(
  changes: Environment,
): Promise<Run & { url: string; metricsUrl: string }> {
  const run = command(['serve'], changes);
  const [ready] = await run.printed(/^.*"msg":"Ready"}$/m);
  const { url, metricsUrl } = JSON.parse(ready);
  return { ...run, url, metricsUrl };
}
