import { afterAll, vi } from 'vitest';

// Runs for each test file, since the next one may run in the same process.

const environment = { ...process.env };

afterAll(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
  vi.unstubAllEnvs();
  // The Firebase adapter sets variables for its SDK.
  for (const name in process.env)
    if (!(name in environment)) Reflect.deleteProperty(process.env, name);
});
