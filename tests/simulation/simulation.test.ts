import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { COVER_BUTTONS } from '../../src/lib/wording/buttons';
import { startWorld } from '../support/world';
import { CLAIM_KINDS, type ClaimKind } from './claims';
import { play } from './play';
import { scenario } from './scenario';

// `SEED=7 npm run simulate` replays one seed and shrinks its failure. `TRIPS=5000` runs on from it.
const [shard = 0, shards = 1] = process.env.SHARD?.split('/').map(Number) ?? [];
const firstSeed = Number(process.env.SEED ?? 1) + shard;
const replaying = process.env.SEED !== undefined && process.env.TRIPS === undefined;
const wanted = Number(process.env.TRIPS ?? 120) / shards;

const GIVE_UP_AFTER_SEEDS = 100;
const GIVE_UP_AFTER_FAILURES = 10;
const SHRINK_FOR_MS = 120_000;
/** A sandbox's clock only moves forward, and would in time outrun its riders' cards. */
const SEEDS_PER_WORLD = 10;

const HARD_CASES = {
  failed: ({ state }) => state === 'failed',
  autoOffs: ({ endReason }) => endReason === 'auto_off',
  insurerEnds: ({ endReason }) => endReason === 'insurer',
  renewals: ({ state, renewalOf }) => renewalOf && state === 'ended',
  lostRenewals: ({ state, renewalOf }) => renewalOf && state === 'failed',
  credits: ({ credits }) => credits.length > 0,
  refunds: ({ refund }) => refund,
  offsReviewed: ({ review }) => review?.of === 'off',
  abandonsReviewed: ({ review }) => review?.of === 'abandon',
};

const DEEDS = Object.values(COVER_BUTTONS).flatMap((buttons) => buttons.map(([, deed]) => deed));

let world;
afterAll(() => world.close());

test('the three promises hold under faults', { timeout: 0 }, async () => {
  const tally = { seeds: 0, trips: 0 };
  const failedSeeds: number[] = [];
  const claims = new Set<ClaimKind>();
  // A run that met none of the hard cases would prove little, so it goes on until it has.
  const unmet = () => [
    ...[...Object.keys(HARD_CASES), ...DEEDS].filter((name) => !tally[name]),
    ...CLAIM_KINDS.filter((kind) => !claims.has(kind)),
  ];
  const isEnough = () =>
    tally.trips >= wanted && (unmet().length === 0 || tally.seeds >= GIVE_UP_AFTER_SEEDS);
  do {
    if (tally.seeds % SEEDS_PER_WORLD === 0) {
      await world?.close();
      world = await startWorld();
    }
    const seed = firstSeed + shards * tally.seeds++;
    const promisesHold = fc.asyncProperty(scenario, async (played) => {
      const { sessions, broken, pressed } = await play(world, played, claims);
      expect(broken, `Replay with: SEED=${seed} npm run simulate`).toEqual([]);
      for (const deed of pressed) tally[deed] = (tally[deed] ?? 0) + 1;
      tally.trips += sessions.length;
      for (const [name, isCase] of Object.entries(HARD_CASES)) {
        tally[name] = (tally[name] ?? 0) + sessions.filter(isCase).length;
      }
    });
    const outcome = await fc.check(promisesHold, {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: !replaying,
      interruptAfterTimeLimit: SHRINK_FOR_MS,
      markInterruptAsFailure: true,
    });
    // A long run goes on, so that it finds every failing seed.
    if (outcome.failed) {
      failedSeeds.push(seed);
      console.error(
        `SEED=${seed}`,
        outcome.errorInstance,
        replaying ? JSON.stringify(outcome.counterexample) : '',
      );
    }
  } while (!replaying && !isEnough() && failedSeeds.length < GIVE_UP_AFTER_FAILURES);

  console.info(JSON.stringify(tally));
  expect(failedSeeds).toEqual([]);
  if (!replaying) expect(unmet()).toEqual([]);
});
