import { defineConfig } from 'vitest/config';

/** The contracts against the real programs, which FIREBASE_BIN and WEED_BIN name. */
export default defineConfig({
  test: { include: ['tests/contract/*.external.ts'], testTimeout: 60_000, hookTimeout: 120_000 },
});
