import { Linter } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';
import { importOrder } from './import-order';

function complaints(filename: string, code: string): string[] {
  const config: Linter.Config = {
    files: ['**/*.ts'],
    languageOptions: { parser: tseslint.parser },
    plugins: { own: { rules: { importOrder } } },
    rules: { 'own/importOrder': ['error', ['context', 'ledger', 'cover', 'app']] },
  };
  return new Linter().verify(code, config, filename).map(({ message }) => message);
}

test.each([
  `import { end } from '../cover/end';`,
  `import type { End } from '../cover/deep/end';`,
  `export { end } from '../cover/end';`,
  `await import('../cover/end');`,
])('%s is allowed downwards only', (code) => {
  expect(complaints('server/ledger/entries.ts', code)).toEqual([
    expect.stringContaining('server/ledger may not import server/cover'),
  ]);
  expect(complaints('server/cover/routes.ts', code)).toEqual([]);
  expect(complaints('server/app.ts', code.replace('..', '.'))).toEqual([]);
});

test('a file directly under server/ has a place too', () => {
  expect(complaints('server/cover/end.ts', `import '../app';`)).toHaveLength(1);
});

test('the context may import types from above, and nothing else', () => {
  expect(complaints('server/context.ts', `import type { A } from './cover/a';`)).toEqual([]);
  expect(complaints('server/context.ts', `import { a } from './cover/a';`)).toHaveLength(1);
});

test('a new folder needs a place', () => {
  expect(complaints('server/claims/routes.ts', '')).toEqual([
    expect.stringContaining('Give server/claims a place'),
  ]);
});
