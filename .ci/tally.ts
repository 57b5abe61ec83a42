import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import type { JSONReportSuite, JSONReportTest } from '@playwright/test/reporter';
import type { JsonTestResults } from 'vitest/reporters';

// Adds up the test runners' reports, which .ci/run leaves in one directory for each step.

/** Only the end of CI's output is kept, so each failure is given here, in brief. */
const ERROR_LINES = 12;
const ERROR_LINE_LENGTH = 200;

interface Result {
  name: string;
  status: string;
  error?: string;
}

const fromVitest = ({ testResults }: JsonTestResults): Result[] =>
  testResults.flatMap(({ name, message, assertionResults }) => [
    // The file could not be loaded, or one of its hooks failed.
    ...(message ? [{ name, status: 'failed', error: message }] : []),
    ...assertionResults.map(({ fullName, status, failureMessages }) => ({
      name: fullName,
      status,
      error: failureMessages?.[0],
    })),
  ]);

function playwrightError({ results }: JSONReportTest): string | undefined {
  const [first] = results.flatMap(({ errors }) => errors);
  if (!first?.location) return first?.message;
  return `At ${first.location.file}:${first.location.line}\n${first.message}`;
}

const fromPlaywright = ({ suites = [], specs = [] }: Partial<JSONReportSuite>): Result[] => [
  ...specs.flatMap(({ file, title, tests }) =>
    tests.map((test) => ({
      name: `${file}: ${title}`,
      status: test.status === 'expected' ? 'passed' : test.status,
      error: playwrightError(test),
    })),
  ),
  ...suites.flatMap(fromPlaywright),
];

const firstLines = (error: string): string[] =>
  stripVTControlCharacters(error)
    .split('\n')
    .filter((line) => line.trim())
    .slice(0, ERROR_LINES)
    .map((line) => line.slice(0, ERROR_LINE_LENGTH));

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
  for (const { name, status, error = '' } of notPassed) {
    console.log(`         ${status}: ${name}`);
    for (const line of firstLines(error)) console.log(`           ${line}`);
  }
  total.passed += passed;
  total.failed += failed;
}

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
