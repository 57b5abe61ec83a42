import fc from 'fast-check';
import { expect, test } from 'vitest';
import { declinedWith } from '../../sandbox/airwallex/gateway';
import { fromDecimal, money, toDecimal } from '../../src/lib/domain/money';
import {
  answerWith,
  cardsOf,
  loseReply,
  loseRequest,
  useBillingWorld,
} from '../../tests/support/billing';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { settlementContext } from '../cover/settlement-context';
import { settleCharge } from './settle';

useBillingWorld();

const RUNS = Number(process.env.BILLING_RUNS ?? 12);
const SEED = Number(process.env.BILLING_SEED ?? 1);
const START_MINOR = 5000;

/** What befalls one call to Airwallex, and by what share the bill drops while it is in flight. */
const fate = fc.record({
  mishap: fc.constantFrom('none', 'request', 'reply', 'late', 'late', 'error', 'lag'),
  keepPercent: fc.oneof(
    { arbitrary: fc.constant(100), weight: 6 },
    { arbitrary: fc.integer({ min: 40, max: 99 }), weight: 3 },
  ),
});
const CALLS = [
  'createIntent',
  'confirmIntent',
  'cancelIntent',
  'createRefund',
  'listIntents',
  'listRefunds',
  'readIntent',
];
const scenario = fc.record({
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  repeats: fc.constantFrom('reject', 'replay'),
  webhooks: fc.constantFrom('absent', 'prompt', 'doubled'),
  failures: fc.array(fc.constantFrom('issuer_declined', 'provider_unavailable'), { maxLength: 2 }),
  fates: fc.record(
    Object.fromEntries(CALLS.map((name) => [name, fc.array(fate, { maxLength: 2 })])),
  ),
  rounds: fc.array(
    fc.constantFrom('wait', 'crowd', 'retry', 'lower', 'lower', 'arrive', 'fail refund', 'zero'),
    {
      minLength: 5,
      maxLength: 10,
    },
  ),
});

async function play({ currency, repeats, webhooks, failures, fates, rounds }) {
  const { airwallex } = world;
  const decimal = (minor) => toDecimal(money(minor, currency));
  const rate = decimal(START_MINOR);
  const trip = await startTrip({ currency, hourlyRate: rate, dailyCap: rate });
  const [card] = await cardsOf(trip.rider);
  const retry = () => trip.rider.put(`/payment-methods/${card.id}/default`, {});
  let dueMinor = START_MINOR;
  const lower = (percent) =>
    trip.lowerTo(decimal((dueMinor = Math.floor((dueMinor * percent) / 100))));

  const [remaining, delayed] = [structuredClone(fates), []];
  airwallex.setRepeats(repeats);
  airwallex.setWebhooks(webhooks);
  airwallex.script(trip.id, ...failures.map(declinedWith));
  airwallex.intercept(async (call, perform) => {
    if (call.input.from_created_at) return perform();
    const { mishap, keepPercent } = remaining[call.name]?.shift() ?? {
      mishap: 'none',
      keepPercent: 100,
    };
    if (keepPercent < 100) await lower(keepPercent);
    if (mishap === 'late') delayed.push(perform);
    if (mishap === 'request' || mishap === 'late') return loseRequest(perform);
    if (mishap === 'reply') return loseReply(perform);
    if (mishap === 'error') return answerWith(503, 'service_unavailable')(perform);
    if (mishap === 'lag' && call.name.startsWith('list')) {
      return { status: 200, body: { has_more: false, items: [] } };
    }
    return perform();
  });

  await trip.finish();
  for (const round of rounds) {
    if (round === 'crowd')
      await Promise.all([1, 2, 3].map(() => settleCharge(settlementContext(world.ctx), trip.id)));
    if (round === 'retry') await retry();
    if (round === 'lower' || round === 'zero') await lower(round === 'zero' ? 0 : 70);
    const refund = airwallex
      .refundsOf((await trip.charge()).intentId ?? '')
      .find(({ status }) => status !== 'FAILED');
    // Without a webhook, a refund that has settled is not looked at again.
    if (round === 'fail refund' && refund && webhooks !== 'absent') airwallex.failRefund(refund.id);
    await world.advance(HOUR_S);
    if (round === 'arrive') await delayed.shift()?.();
  }

  airwallex.intercept(null);
  airwallex.script(trip.id);
  // Requests that were held up arrive last of all, when they could do the most harm.
  for (let day = 0; day < 5; day += 1) {
    await airwallex.webhooksTried();
    await world.advance(24 * HOUR_S);
    const { status, step } = await trip.charge();
    if (status === 'declined') await retry();
    else if (step === 'idle') break;
  }
  for (const arrive of delayed) await arrive();

  const books = airwallex.books().filter(({ sessionId }) => sessionId === trip.id);
  const total = (wanted) =>
    books
      .filter(({ kind }) => kind === wanted)
      .reduce((sum, { amount }) => sum + fromDecimal(amount, currency).minor, 0);
  expect(total('charge') - total('refund')).toBe(dueMinor);
  expect(books.filter(({ kind }) => kind === 'charge').length).toBeLessThanOrEqual(1);
  expect(await trip.charge()).toMatchObject({
    dueMinor,
    capturedMinor: total('charge'),
    refundedMinor: total('refund'),
    status: 'paid',
    debtReason: null,
    step: 'idle',
  });
}

test(
  'however a bill is lowered amid faults, the net money taken ends equal to it',
  { timeout: RUNS * 10_000 },
  () =>
    fc.assert(fc.asyncProperty(scenario, play), { numRuns: RUNS, seed: SEED, endOnFailure: true }),
);
