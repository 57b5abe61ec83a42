import { test as base } from '@playwright/test';
import { runSandbox } from './command';
import { connectToSandbox, type Controls } from './controls';
import { createTestDatabase } from './database';
import { removeDirectory, temporaryDirectory } from './temporary';

export interface SandboxProcess extends Controls {
  /** Stops the whole sandbox, runs `whileDown`, and starts it again on the same port and data. */
  restart(whileDown?: () => Promise<void>): Promise<void>;
  output(): string;
}

/** Playwright starts a new worker, and so a new sandbox, for tests whose worker fixtures differ. */
interface WorkerFixtures {
  workerSandbox: SandboxProcess;
  /** Tests that give another name get a sandbox that the rest never touch. */
  sandboxName: string;
}

/** Starting includes migrating a database when there is no template to copy. */
const START_TIMEOUT_MS = 120_000;

/**
 * Playwright's `test`, with the built sandbox behind `baseURL`. Each worker has its own, so clocks
 * and faults never cross. Faults are cleared after each test, but the clock stays where it was left.
 */
export const test = base.extend<{ sandbox: SandboxProcess }, WorkerFixtures>({
  sandboxName: ['shared', { option: true, scope: 'worker' }],
  workerSandbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const dataDir = await temporaryDirectory();
      const database = await createTestDatabase(dataDir);
      const env = { DATA_DIR: dataDir, DATABASE_URL: database.url };
      let run = await runSandbox(env);
      await use({
        ...(await connectToSandbox(run.url)),
        output: () => run.output(),
        async restart(whileDown) {
          await run.stop();
          try {
            await whileDown?.();
          } finally {
            run = await runSandbox({ ...env, PORT: new URL(run.url).port });
          }
        },
      });
      await run.stop();
      await database.drop();
      await removeDirectory(dataDir);
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],

  async sandbox({ workerSandbox }, use, testInfo) {
    const printedBefore = workerSandbox.output().length;
    await use(workerSandbox);
    await workerSandbox.faults({});
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: workerSandbox.output().slice(printedBefore) });
    }
  },

  baseURL: ({ sandbox }, use) => use(sandbox.url),
});
