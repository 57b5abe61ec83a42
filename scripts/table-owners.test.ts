import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { tableOwners } from './table-owners';

function complaints(filename: string, code: string): string[] {
  const plugins = { own: { rules: { tableOwners } } };
  const config = { files: ['**/*.ts'], plugins, rules: { 'own/tableOwners': 'error' } } as const;
  return new Linter().verify(code, config, filename).map(({ message }) => message);
}

const IMPORT = `import { vehicles as held } from '../db/schema/vehicles';`;

test.each([
  'tx.insert(held)',
  'tx.update(held)',
  'tx.delete(held)',
  'preparedUpdate(held, held.id)',
])('%s is for the owner alone', (write) => {
  expect(complaints('server/vehicles/changes.ts', IMPORT + write)).toEqual([]);
  for (const file of ['server/insurer/decision.ts', 'sandbox/vehicles/seed.ts']) {
    expect(complaints(file, IMPORT + write)).toEqual([
      expect.stringContaining('Only server/vehicles writes to vehicles'),
    ]);
  }
});

test('any folder may read', () => {
  expect(complaints('server/insurer/review.ts', `${IMPORT} db.select().from(held)`)).toEqual([]);
});

test('a new table needs an owner', () => {
  expect(complaints('server/db/schema/claims.ts', `const claims = pgTable('claims', {})`)).toEqual([
    expect.stringContaining('Give claims an owner'),
  ]);
});
