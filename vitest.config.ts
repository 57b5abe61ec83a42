import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const NEEDS_POSTGRES = ['tests/{crash,production}/**/*.test.ts'];
const NEEDS_REGISTRY = ['tests/package/**/*.test.ts'];
const NEEDS_WEBKIT = ['tests/webkit/**/*.test.ts'];
/** Set by .ci/run, which adds the reports up. */
const reports = process.env.TEST_REPORTS_DIR;

/** Their files are small and their tests long, and one that began last would run on alone. */
const LONGEST = /tests\/(simulation|orderings)\//;

class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ moduleId }: TestSpecification): number => (LONGEST.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((first, second) => rank(first) - rank(second));
  }
}

export default defineConfig({
  test: {
    // Most tests start a database and a server of their own.
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // A busy machine can hold a worker up for the one second that is the default.
    expect: { poll: { timeout: 15_000 } },
    // A worker spends a fifth of its time waiting for the disk or a timer.
    maxWorkers: availableParallelism() + 1,
    sequence: { sequencer: LongestFirst },
    ...(reports && { reporters: ['default', ['json', { outputFile: `${reports}/vitest.json` }]] }),
    projects: [
      {
        extends: true,
        test: {
          name: 'main',
          include: ['{src,server,sandbox,cli,scripts,tests}/**/*.test.ts'],
          exclude: [...NEEDS_POSTGRES, ...NEEDS_REGISTRY, ...NEEDS_WEBKIT],
          // Loading the server and compiling PGlite take longer than most files' tests, so a worker
          // does both once. Files share modules, and so cannot use vi.mock or leave globals changed.
          isolate: false,
          setupFiles: ['tests/support/undo-stubs.ts'],
        },
      },
      { extends: true, test: { name: 'postgres', include: NEEDS_POSTGRES } },
      { extends: true, test: { name: 'package', include: NEEDS_REGISTRY, testTimeout: 600_000 } },
      { extends: true, test: { name: 'webkit', include: NEEDS_WEBKIT, testTimeout: 300_000 } },
    ],
  },
});
