import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Adds up the test runners' reports, which .ci/run leaves in one directory for each step.
const [reports = ''] = process.argv.slice(2);
const total = { passed: 0, failed: 0 };

console.log();
for (const step of readdirSync(reports)) {
  const read = (name: string) => {
    const path = join(reports, step, name);
    return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : undefined;
  };
  const vitest = read('vitest.json') ?? { numPassedTests: 0, numTotalTests: 0 };
  const playwright = read('playwright.json')?.stats ?? { expected: 0, unexpected: 0, skipped: 0 };
  const passed = vitest.numPassedTests + playwright.expected;
  // A test that did not run has not passed, and a step can fail with no test to blame.
  const notPassed =
    vitest.numTotalTests - vitest.numPassedTests + playwright.unexpected + playwright.skipped;
  const failed = Math.max(notPassed, read('status') === 0 ? 0 : 1);
  console.log(`${failed > 0 ? 'FAILED' : 'ok    '} ${step}${passed > 0 ? ` (${passed})` : ''}`);
  total.passed += passed;
  total.failed += failed;
}

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
