import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld } from '../support/world';
import { play } from './play';
import { scenario } from './scenario';

// `SEED=7 npm run simulate` replays one seed and shrinks its failure. `TRIPS=5000` runs on from it.
const firstSeed = Number(process.env.SEED ?? 1);
const replaying = process.env.SEED !== undefined && process.env.TRIPS === undefined;
const wanted = Number(process.env.TRIPS ?? 120);

const GIVE_UP_AFTER_SEEDS = 100;
const SHRINK_FOR_MS = 120_000;

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

test('the three promises hold under faults', { timeout: 0 }, async () => {
  const tally = { seeds: 0, trips: 0, failed: 0, autoOffs: 0, refunds: 0 };
  // A run that met none of the hard cases would prove little, so it goes on until it has.
  const metEveryCase = () => Math.min(...Object.values(tally)) > 0;
  const isEnough = () =>
    tally.trips >= wanted && (metEveryCase() || tally.seeds >= GIVE_UP_AFTER_SEEDS);
  do {
    const seed = firstSeed + tally.seeds++;
    const promisesHold = fc.asyncProperty(scenario, async (played) => {
      const { sessions, broken } = await play(world, played);
      expect(broken, `Replay with: SEED=${seed} npm run simulate`).toEqual([]);
      tally.trips += sessions.length;
      tally.failed += sessions.filter(({ state }) => state === 'failed').length;
      tally.autoOffs += sessions.filter(({ endReason }) => endReason === 'auto_off').length;
      tally.refunds += sessions.filter(({ refund }) => refund).length;
    });
    await fc.assert(promisesHold, {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: !replaying,
      interruptAfterTimeLimit: SHRINK_FOR_MS,
      markInterruptAsFailure: true,
    });
  } while (!replaying && !isEnough());

  console.info(JSON.stringify(tally));
  if (!replaying) expect(metEveryCase()).toBe(true);
});
