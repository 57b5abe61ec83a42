import fc from 'fast-check';

/** How often a rider does each thing. */
const WEIGHTS = {
  tap: 34,
  'tap twice': 4,
  'tap in a hurry': 6,
  'finish the form': 12,
  'take cover': 4,
  errand: 5,
  'do it again': 8,
  tab: 10,
  back: 4,
  forward: 1,
  reload: 2,
  'lose a reply': 3,
  'slow a reply': 3,
  'lose the signal': 1,
  elsewhere: 6,
  compare: 6,
};

export interface Step {
  kind: keyof typeof WEIGHTS;
  /** Picks among whatever is on offer when the step is taken, so new screens need no new steps. */
  choice: number;
}

const step: fc.Arbitrary<Step> = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind as Step['kind']),
      weight,
    })),
  ),
  choice: fc.nat(1_000_000),
});

export function stepsFor(seed: number, length: number): Step[] {
  return fc.sample(step, { seed, numRuns: length, unbiased: true });
}

export const choose = <Item>(items: readonly Item[], choice: number): Item | undefined =>
  items[choice % items.length];
