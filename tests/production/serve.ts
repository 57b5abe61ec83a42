import { expect, onTestFinished } from 'vitest';
import { BUILT_COMMAND, runProgram, type Run } from '../support/command';
import { createPostgresDatabase, query } from '../support/database';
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

/** What a production command prints as JSON, on a database whose servers use stand-ins. */
export async function commandOn(DATABASE_URL: string, args: string[], changes: Environment = {}) {
  await query(DATABASE_URL, `update installation set mode = 'production'`);
  const run = command([...args, '--json'], { DATABASE_URL, ...changes });
  expect(await run.exited, run.output()).toBe(0);
  await query(DATABASE_URL, `update installation set mode = 'sandbox'`);
  return JSON.parse(run.output());
}

export async function serve(
  changes: Environment,
): Promise<Run & { url: string; metricsUrl: string }> {
  const run = command(['serve'], changes);
  const [ready] = await run.printed(/^.*"msg":"Ready"}$/m);
  const { url, metricsUrl } = JSON.parse(ready);
  return { ...run, url, metricsUrl };
}
