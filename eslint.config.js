import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { importOrder } from './scripts/import-order.js';
import { tableOwners } from './scripts/table-owners.js';

const TESTS = ['**/*.test.ts', 'tests/**'];

/** Every folder and file directly under server/, lowest first. Each imports only those before it. */
const SERVER_ORDER = [
  ...['config', 'keyring', 'log', 'loopback', 'package-root', 'refusal'],
  ...['db', 'context', 'heartbeat', 'outage', 'outbox', 'jobs', 'http'],
  ...['audit', 'events', 'policy', 'auth', 'holds', 'cases'],
  ...['ledger', 'settlement', 'cards', 'photos', 'cover', 'vehicles', 'profile'],
  ...['documents', 'privacy', 'home', 'insurer', 'restores', 'emails'],
  ...['adapters', 'metrics', 'work', 'app'],
];

/** Each layer, and what it may not import. */
const zones = [
  ['src', ['server', 'sandbox', 'cli']],
  ['src/lib', ['src/pages', 'src/hooks', 'src/providers', 'src/ui']],
  ['src/providers', ['src/pages', 'src/hooks', 'src/ui']],
  ['src/hooks', ['src/pages', 'src/ui']],
  ['src/ui', ['src/pages', 'src/hooks', 'src/providers']],
  ['src/ui', ['src/lib/api', 'src/lib/cover', 'src/lib/wording', 'src/lib/platform']],
  ['src/pages', ['src/providers', 'src/lib/platform']],
  [
    'src/lib/domain',
    ['src/lib/contract', 'src/lib/api', 'src/lib/cover', 'src/lib/wording', 'src/lib/platform'],
  ],
  ['src/lib/contract', ['src/lib/api', 'src/lib/cover', 'src/lib/wording', 'src/lib/platform']],
  ['src/lib/api', ['src/lib/cover', 'src/lib/wording', 'src/lib/platform']],
  ['src/lib/cover', ['src/lib/wording', 'src/lib/platform']],
  ['src/lib/wording', ['src/lib/platform']],
  ['server', ['sandbox', 'cli']],
].map(([target, from]) => ({ target, from }));
zones.push({ target: 'server', from: 'src', except: ['./lib/domain', './lib/contract'] });
zones.push({
  target: ['server/!(cover|db|emails)/**', 'server/*.ts', 'cli', 'sandbox'],
  from: 'server/db/schema/sessions.ts',
  message: 'Ask cover, which owns these tables: see server/cover/queries.ts.',
});

const hostLibraries = {
  group: [
    '@capacitor/*',
    '@aparajita/*',
    '@capgo/*',
    'capacitor-*',
    '@ionic/storage',
    'firebase/*',
    '@airwallex/*',
  ],
  message: 'Reach the host through its wrapper in src/lib/platform.',
};
const react = {
  group: ['react', 'react-*', '@ionic/react*', '@tanstack/*'],
  message: 'src/lib holds no React.',
};
const fullZod = { name: 'zod', message: 'Import zod/mini: it is a fifth of the size.' };
const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: [fullZod], patterns }],
});
const http = ['fetch', 'XMLHttpRequest'].map((name) => ({
  name,
  message: 'HTTP calls belong in src/lib/api.',
}));

export default defineConfig(
  globalIgnores(['dist', 'android', 'ios', '.data', '.cache', 'test-results', 'playwright-report']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['{src,server,sandbox,cli}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: {
      'import-x': importX,
      own: { rules: { 'table-owners': tableOwners, 'import-order': importOrder } },
    },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      'own/table-owners': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['server/**/*.ts'],
    ignores: TESTS,
    rules: { 'own/import-order': ['error', SERVER_ORDER] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
    rules: { ...restrictImports(hostLibraries), 'no-restricted-globals': ['error', ...http] },
  },
  { files: ['src/lib/**'], ignores: TESTS, rules: restrictImports(hostLibraries, react) },
  { files: ['src/lib/platform/**'], ignores: TESTS, rules: restrictImports(react) },
  { files: ['src/lib/api/**'], rules: { 'no-restricted-globals': 'off' } },
  {
    files: ['src/lib/{domain,contract}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', ...http, 'window', 'document', 'navigator', 'crypto'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
