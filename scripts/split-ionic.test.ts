import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseSync } from 'vite';
import { expect, onTestFinished, test } from 'vitest';
import { packagePath } from '../server/package-root';
import { removeDirectory, temporaryDirectory } from '../tests/support/temporary';
import { splitIntoParts } from './split-ionic';

const ENTRY = packagePath('node_modules/@ionic/react/dist/index.js');

const statementsOf = (code: string) =>
  parseSync('part.js', code)
    .program.body.filter(({ type }) => !/^(Import|Export)/.test(type))
    .map(({ start, end }) => code.slice(start, end));

test('each statement of the installed Ionic lands in exactly one part', async () => {
  const whole = statementsOf(await readFile(ENTRY, 'utf8'));
  expect([...splitIntoParts(ENTRY).values()].flatMap(statementsOf).sort()).toEqual(whole.sort());
});

test('a heavy component has a part of its own, which the shared part does not load', () => {
  const parts = splitIntoParts(ENTRY);
  expect(parts.get('IonModal')).toContain('ion-modal.js');
  expect(parts.get('shared')).not.toContain('ion-modal.js');
});

test('a version that has not been tried is refused', async () => {
  const directory = await temporaryDirectory();
  onTestFinished(() => removeDirectory(directory));
  await mkdir(join(directory, 'dist'));
  await writeFile(join(directory, 'package.json'), '{ "version": "9.99.0" }');
  expect(() => splitIntoParts(join(directory, 'dist/index.js'))).toThrow(/9\.99\.0 has not been/);
});
