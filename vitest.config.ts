import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,server,sandbox,cli,tests}/**/*.test.ts'],
    // Most tests start a database and a server of their own.
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
