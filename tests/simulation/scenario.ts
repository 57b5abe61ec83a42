import fc from 'fast-check';
import { HOUR_MS } from '../../src/lib/domain/time';
import { CALLS, FATES, type Weather } from './network';

const phone = fc.oneof(
  { weight: 3, arbitrary: fc.constant(0) },
  { weight: 1, arbitrary: fc.constant(1) },
);
const vehicle = fc.nat(1);
const skewMs = fc.constantFrom(0, -5 * HOUR_MS, 9 * HOUR_MS, -400 * HOUR_MS, 90_000);

const fate = fc.oneof(
  { weight: 2, arbitrary: fc.constant('ok' as const) },
  { weight: 1, arbitrary: fc.constantFrom(...FATES) },
);
const token = fc.constantFrom('ok', 'ok', 'ok', 'ok', 'delayed', 'fails');
export const OFFLINE: Weather = Object.fromEntries(CALLS.map((call) => [call, 'lose_request']));
const weather = fc.oneof(
  { weight: 2, arbitrary: fc.constant<Weather>({}) },
  { weight: 1, arbitrary: fc.constant(OFFLINE) },
  {
    weight: 5,
    arbitrary: fc.record({ ...Object.fromEntries(CALLS.map((call) => [call, fate])), token }),
  },
);

/** Most taps are survived. After the others the app dies at its first, second, third… write. */
const writesToLive = fc.oneof(
  { weight: 5, arbitrary: fc.constant(Infinity) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 4 }) },
);

const hours = (count: number): number => count * 3600;
const seconds = fc.oneof(
  { weight: 2, arbitrary: fc.integer({ min: 30, max: 4 * 3600 }) },
  { weight: 1, arbitrary: fc.constantFrom(3595, ...[24, 30, 50, 72, 100].map(hours)) },
);

const pick = fc.nat(11);
const percent = fc.constantFrom(10, 50, 100);

const rates = fc.constantFrom(
  { hourlyRate: '5.00', dailyCap: '60.00', currency: 'USD' },
  { hourlyRate: '7.35', dailyCap: '49.99', currency: 'USD' },
  { hourlyRate: '700', dailyCap: '8000', currency: 'JPY' },
  { hourlyRate: '1.505', dailyCap: '20.125', currency: 'KWD' },
);

function step<Kind extends string, Fields>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
): { weight: number; arbitrary: fc.Arbitrary<Fields & { kind: Kind }> } {
  const arbitrary = fc.record(fields).map((values) => ({ kind, ...(values as Fields) }));
  return { weight, arbitrary };
}

const anyStep = fc.oneof(
  step(260, 'tap', { phone, vehicle, weather, writesToLive, keeps: fc.boolean() }),
  step(16, 'button', { phone, vehicle, weather, writesToLive, first: fc.boolean() }),
  step(16, 'tour', {
    phone,
    vehicle,
    weather,
    writesToLive,
    ridesOn: fc.boolean(),
    cancels: fc.constantFrom(true, false, false),
  }),
  step(10, 'no_signal', {
    phone,
    vehicle,
    seconds: fc.constantFrom(...[1, 30, 80].map(hours)),
    otherPhone: fc.constantFrom('away', 'first button', 'last button'),
  }),
  step(4, 'pocket', { phone, seconds: fc.constantFrom(...[0.5, 80, 800].map(hours)) }),
  step(6, 'dismiss', { phone, switchesOff: fc.boolean() }),
  step(40, 'wait', { seconds, jobsRun: fc.boolean() }),
  step(24, 'reconnect', { phone }),
  step(6, 'signal', { phone, weather, writesToLive }),
  step(10, 'tick', { phone }),
  step(24, 'release', { reversed: fc.boolean() }),
  step(12, 'relaunch', { phone }),
  step(4, 'set_clock', { phone, skewMs, whileClosed: fc.boolean() }),
  step(3, 'fill_storage', { phone, both: fc.boolean() }),
  step(4, 'lose_storage', { phone }),
  step(3, 'sign_out', { phone, how: fc.constantFrom('chosen' as const, 'forced' as const) }),
  step(10, 'change_rates', { vehicle, rates }),
  step(7, 'payments', {
    mode: fc.constantFrom(
      'decline' as const,
      'unreachable' as const,
      'lose_reply' as const,
      'lose_reply' as const,
    ),
  }),
  step(3, 'webhooks', {
    mode: fc.constantFrom(
      'prompt' as const,
      'doubled' as const,
      'reordered' as const,
      'late' as const,
      'absent' as const,
    ),
  }),
  step(16, 'fix_card', { addNew: fc.boolean() }),
  step(5, 'insurer_ends', { pick }),
  step(8, 'credit', { pick, percent }),
  step(3, 'outside_refund', { pick, percent }),
  step(1, 'chargeback', { pick }),
  step(3, 'hold', { pick }),
  step(8, 'work_cases', { believes: fc.boolean() }),
  step(1, 'restart_server', {}),
);

/** Three of these are seldom all short, and still shrink to nothing. */
const someSteps = fc.array(anyStep, { maxLength: 100, size: 'max' });

/** One rider with two phones and two vehicles, over some weeks. */
export const scenario = fc.record({
  skewsMs: fc.tuple(skewMs, skewMs),
  rates: fc.tuple(rates, rates),
  allowanceDays: fc.constantFrom(6, 1),
  repeats: fc.constantFrom('reject' as const, 'replay' as const),
  steps: fc.tuple(someSteps, someSteps, someSteps).map((parts) => parts.flat()),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Scenario = ValueOf<typeof scenario>;
export type Step = ValueOf<typeof anyStep>;
