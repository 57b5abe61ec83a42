import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** A long run is shared out among the cores, each with seeds of its own. */
const shards = process.env.TRIPS ? availableParallelism() : 1;

export default defineConfig({
  test: {
    maxWorkers: shards,
    projects: Array.from({ length: shards }, (_, shard) => ({
      test: {
        name: `core ${shard + 1}`,
        include: ['tests/simulation/simulation.test.ts'],
        env: { SHARD: `${shard}/${shards}` },
        hookTimeout: 120_000,
      },
    })),
  },
});
