import fc from 'fast-check';
import PQueue from 'p-queue';
import { expect, test } from 'vitest';
import { declinedWith } from '../../sandbox/airwallex/gateway';
import { fromDecimal, money, toDecimal } from '../../src/lib/domain/money';
import { DAY_MS, HOUR_MS } from '../../src/lib/domain/time';
import { useBillingWorld } from '../../tests/support/billing';
import { succeeded } from '../../tests/support/client';
import { insurerCsv, parseCsv } from '../../tests/support/csv';
import { HOUR_S, world } from '../../tests/support/shared-world';
import { startTrip } from '../../tests/support/started-trip';
import { end } from '../../tests/support/trips';

useBillingWorld();

/** Random trips, on top of the fixed ones. */
const TRIPS = Number(process.env.MONTH_TRIPS ?? 0);
const SEED = Number(process.env.MONTH_SEED ?? 1);
/** Each takes its trips from start to auto-off and beyond, in a little over three days. */
const ROUNDS = TRIPS < 100 ? 2 : 9;
const [HOURLY_MINOR, CAP_MINOR] = [505, 6001];

/** The tax of each round in turn, in tenths of a per cent. */
const TAXES = [120, 195, null];

const plan = fc.record({
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  hours: fc.integer({ min: 1, max: 50 }),
  /** A late off arrives only after auto-off has been billed. */
  late: fc.boolean(),
  card: fc.constantFrom('pays', 'pays', 'pays', 'declines once', 'declines'),
  act: fc.constantFrom('nothing', 'credit', 'refund', 'chargeback'),
  percent: fc.constantFrom(1, 33, 99, 100),
});

/** Every act that a card allows, and for each act and each card an off on time and a late one. */
const FIXED_PLANS = [
  ['USD', 1, false, 'pays', 'nothing', 1],
  ['JPY', 25, true, 'pays', 'credit', 33],
  ['KWD', 12, true, 'pays', 'refund', 99],
  ['USD', 50, false, 'pays', 'chargeback', 100],
  ['JPY', 24, true, 'declines once', 'nothing', 1],
  ['KWD', 49, false, 'declines once', 'credit', 100],
  ['USD', 13, false, 'declines once', 'refund', 1],
  ['JPY', 3, true, 'declines once', 'chargeback', 33],
  ['KWD', 30, false, 'declines', 'nothing', 1],
  ['USD', 7, true, 'declines', 'credit', 99],
].map(([currency, hours, late, card, act, percent]) => ({
  currency,
  hours,
  late,
  card,
  act,
  percent,
}));

const formula = (hours) => Math.min(hours * HOURLY_MINOR, Math.ceil(hours / 24) * CAP_MINOR);
const each = (items, act) =>
  new PQueue({ concurrency: 8 }).addAll(items.map((item) => () => act(item)));

async function begin(planned) {
  const { currency, hours, card } = planned;
  const decimal = (minor) => toDecimal(money(minor, currency));
  const rates = { currency, hourlyRate: decimal(HOURLY_MINOR), dailyCap: decimal(CAP_MINOR) };
  const trip = await startTrip(rates);
  if (card !== 'pays') world.airwallex.script(trip.id, declinedWith('issuer_declined'));
  const offAt = new Date(Date.parse(trip.startedAt) + hours * HOUR_MS);
  return { ...planned, ...trip, decimal, offAt };
}

function setTax(round) {
  const tenths = TAXES[round % TAXES.length];
  const tax = tenths && { name: 'IPT', percent: String(tenths / 10) };
  return succeeded(world.insurer.patch('/insurer/config', { tax }));
}

/** Plays the trips, and resolves to what each should have cost and paid in the end, worked out by hand. */
async function playRound(plans, round) {
  await setTax(round);
  const trips = await each(plans, begin);
  await setTax(round + 1);
  const switchOff = (trip) => succeeded(end(trip.rider, trip.id, trip.offAt));
  await world.advance(51 * HOUR_S);
  await each(
    trips.filter(({ late }) => !late),
    switchOff,
  );
  await world.advance(22 * HOUR_S);
  await each(
    trips.filter(({ card }) => card === 'declines once'),
    ({ rider }) => succeeded(rider.post('/debts/retry', {})),
  );
  await world.advance(0);

  const expected = await each(trips, async (trip) => {
    const { id, rider, act, card, currency, decimal } = trip;
    const firstBill = formula(trip.late ? 72 : trip.hours);
    const part = Math.ceil((firstBill * trip.percent) / 100);
    const acts = act === 'credit' || (act !== 'nothing' && card !== 'declines');
    if (acts && act === 'credit') await succeeded(trip.credit(decimal(part)));
    if (acts && act === 'refund') await world.airwallex.refund(id, decimal(part));
    if (acts && act === 'chargeback') await world.airwallex.dispute(id, decimal(part));
    const costMinor = Math.min(firstBill - (acts ? part : 0), formula(trip.hours));
    const owes = card === 'declines';
    // What a bank takes back is still premium.
    const grossMinor = act === 'chargeback' ? formula(trip.hours) : costMinor;
    const tenths = TAXES[round % TAXES.length] ?? 0;
    const taxMinor = Math.round((grossMinor * tenths) / (1000 + tenths));
    return {
      id,
      rider,
      currency,
      historyMinor: costMinor,
      paidMinor: owes ? 0 : costMinor,
      owedMinor: owes ? costMinor : 0,
      grossMinor,
      taxMinor,
    };
  });
  await world.airwallex.webhooksTried();
  await world.advance(HOUR_S);
  await each(
    trips.filter(({ late }) => late),
    switchOff,
  );
  await world.advance(HOUR_S);
  return expected;
}

async function reportOf(from, to) {
  const query = new URLSearchParams({ from, to });
  const rowsOf = async (list) => parseCsv(await insurerCsv(world, `${list}?${query}`));
  return {
    ...(await succeeded(world.insurer.get(`/insurer/ledger/totals?${query}`))),
    ledger: await rowsOf('ledger'),
    // A late off moves the end of cover, and nothing else of a row.
    premiums: (await rowsOf('premiums')).map((row) => ({ ...row, coverTo: null })),
  };
}

const sumOf = (items, minorOf) => items.reduce((sum, item) => sum + minorOf(item), 0);
const minorIn = ({ amount, currency }) => fromDecimal(amount, currency).minor;
/** Every amount has all of its currency's decimals. */
const columnSum = (rows, name) => sumOf(rows, (row) => Number(row[name].replace('.', '')));

function expectToAgree({ totals, ledger, premiums }) {
  for (const total of totals) {
    const sums = (rows, ...names) =>
      names.map((name) =>
        columnSum(
          rows.filter(({ currency }) => currency === total.currency),
          name,
        ),
      );
    const [gross, tax, net, netPaid] = sums(
      [total],
      'grossPremium',
      'tax',
      'netPremium',
      'netPaid',
    );
    expect(sums(premiums, 'gross', 'tax', 'net')).toEqual([gross, tax, net]);
    expect(sums(ledger, 'grossPremium', 'tax', 'netPaid')).toEqual([gross, tax, netPaid]);
  }
}

test(
  'a month’s totals, ledger and bordereau agree with each other and Airwallex to the minor unit, and a closed period never changes',
  { timeout: 120_000 + TRIPS * 3000 },
  async () => {
    const plans = [
      ...FIXED_PLANS,
      ...fc.sample(plan, { numRuns: TRIPS, seed: SEED, unbiased: true }),
    ];
    const from = new Date(Date.now() - 60_000).toISOString();
    const [expected, closedPeriods] = [[], []];
    for (let round = 0; round < ROUNDS; round += 1) {
      world.airwallex.setWebhooks(round % 2 === 0 ? 'absent' : 'prompt');
      expected.push(
        ...(await playRound(
          plans.filter((_, at) => at % ROUNDS === round),
          round,
        )),
      );
      // Before the round's late offs, which correct bills that lie inside the period.
      const to = new Date(Date.parse(await world.advance(0)) - 1.5 * HOUR_MS).toISOString();
      closedPeriods.push({ to, report: await reportOf(from, to) });
    }

    const books = await world.payments();
    const debts = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await succeeded(
        world.insurer.get(`/insurer/debts?limit=1${cursor && `&cursor=${cursor}`}`),
      );
      debts.push(...page.items);
      cursor = page.nextCursor;
    }
    const to = new Date(Date.parse(from) + 31 * DAY_MS).toISOString();
    const month = await reportOf(from, to);
    const { totals, premiums } = month;
    const premiumsOf = (id) => premiums.filter(({ sessionId }) => sessionId === id);
    const signed = (moved) => (moved.kind === 'charge' ? 1 : -1) * minorIn(moved);
    const actual = await each(expected, async ({ id, rider, currency }) => ({
      id,
      rider,
      currency,
      historyMinor: sumOf((await succeeded(rider.get('/history'))).months, minorIn),
      paidMinor: sumOf(
        books.filter(({ sessionId }) => sessionId === id),
        signed,
      ),
      owedMinor: sumOf(
        debts.filter(({ sessionId }) => sessionId === id),
        minorIn,
      ),
      grossMinor: columnSum(premiumsOf(id), 'gross'),
      taxMinor: columnSum(premiumsOf(id), 'tax'),
    }));
    expect(actual).toEqual(expected);
    expectToAgree(month);
    expect(new Set(premiums.map(({ type }) => type))).toEqual(
      new Set(['original', 'additional', 'return']),
    );
    expect(new Set(books.map(({ kind }) => kind))).toEqual(
      new Set(['charge', 'refund', 'chargeback']),
    );

    expect(totals.map(({ currency }) => currency)).toEqual(['JPY', 'KWD', 'USD']);
    for (const { currency, paid, refunded, chargedBack } of totals) {
      const moved = (wanted) => {
        const its = books.filter((entry) => entry.kind === wanted && entry.currency === currency);
        return toDecimal(money(sumOf(its, minorIn), currency));
      };
      expect([paid, refunded, chargedBack]).toEqual(['charge', 'refund', 'chargeback'].map(moved));
    }
    const period = new URLSearchParams({ from, to });
    expect(await succeeded(world.insurer.get(`/insurer/ledger/reconciliation?${period}`))).toEqual({
      compared: books.length,
      differences: [],
    });

    for (const { sessionId, amount } of debts) {
      const writeOff = { id: crypto.randomUUID(), amount, reason: 'Written off' };
      await succeeded(world.insurer.post(`/insurer/sessions/${sessionId}/credits`, writeOff));
    }
    await world.advance(HOUR_S);
    for (const { to, report } of closedPeriods) {
      expect(report.closed).toBe(true);
      expectToAgree(report);
      expect(await reportOf(from, to)).toEqual(report);
    }
  },
);
