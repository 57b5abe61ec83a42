import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { JSONReportSuite } from '@playwright/test/reporter';
import type { JsonTestResults } from 'vitest/reporters';

// Adds up the test runners' reports, which .ci/run leaves in one directory for each step.

interface Result {
  name: string;
  status: string;
}

const fromVitest = ({ testResults }: JsonTestResults): Result[] =>
  testResults.flatMap(({ assertionResults }) =>
    assertionResults.map(({ fullName, status }) => ({ name: fullName, status })),
  );

const fromPlaywright = ({ suites = [], specs = [] }: Partial<JSONReportSuite>): Result[] => [
  ...specs.flatMap(({ file, title, tests }) =>
    tests.map(({ status }) => ({
      name: `${file}: ${title}`,
      status: status === 'expected' ? 'passed' : status,
    })),
  ),
  ...suites.flatMap(fromPlaywright),
];

const [reports = ''] = process.argv.slice(2);
const total = { passed: 0, failed: 0 };

console.log();
for (const step of readdirSync(reports)) {
  const read = (name: string) => {
    const path = join(reports, step, name);
    return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : undefined;
  };
  const results = [
    ...fromVitest(read('vitest.json') ?? { testResults: [] }),
    ...fromPlaywright(read('playwright.json') ?? {}),
  ];
  // A test that did not run has not passed, and a step can fail with no test to blame.
  const notPassed = results.filter(({ status }) => status !== 'passed');
  const passed = results.length - notPassed.length;
  const failed = Math.max(notPassed.length, read('status') === 0 ? 0 : 1);
  console.log(`${failed > 0 ? 'FAILED' : 'ok    '} ${step}${passed > 0 ? ` (${passed})` : ''}`);
  for (const { name, status } of notPassed) console.log(`         ${status}: ${name}`);
  total.passed += passed;
  total.failed += failed;
}

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
