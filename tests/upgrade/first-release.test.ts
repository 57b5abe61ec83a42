import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../support/client';
import { end } from '../support/trips';
import fixture from './first-release/sandbox.json' with { type: 'json' };
import { openRelease } from './release';

// The first release's sandbox wrote these files. It was killed in a payment outage, just after an off.

const { trips } = fixture;
let world;

beforeAll(async () => {
  world = await openRelease('first-release');
  await world.advance(3600);
});
afterAll(() => world?.close());

const entriesOf = async ({ id }) =>
  (await succeeded(world.insurer.get(`/insurer/ledger?sessionId=${id}`))).items;
const ledgerOf = async (trip) =>
  (await entriesOf(trip)).map(({ kind, amount }) => `${kind} ${amount}`);

test.each([
  ['paid', ['bill 1.250', 'payment 1.250']],
  ['refunded', ['bill 180.00', 'payment 180.00', 'bill_reduction 165.00', 'refund 165.00']],
  ['declined', ['bill 5.00']],
  ['untried', ['bill 5.00']],
  ['pending', ['bill 5.00', 'payment 5.00']],
  ['queued', ['bill 10.00', 'payment 10.00']],
  ['running', []],
])('the %s trip has the right ledger', async (name, entries) => {
  expect(await ledgerOf(trips[name])).toEqual(entries);
});

test('entries keep their dates, and agree with Airwallex by its ids', async () => {
  const [bill, , , refund] = await entriesOf(trips.refunded);
  expect(Date.parse(bill.at)).toBeLessThan(Date.parse(refund.at));
  expect(Date.parse(refund.at)).toBeLessThan(Date.parse(fixture.dumpedAt) - 3600_000);

  const { body } = await world.insurer.get(
    '/insurer/ledger/reconciliation?from=2027-01-01&to=2027-02-01',
  );
  expect(body).toEqual({ compared: 6, differences: [] });
});

test('the totals count what was stored', async () => {
  expect((await succeeded(world.insurer.get('/insurer/ledger/totals'))).totals).toMatchObject([
    { currency: 'KWD', billed: '1.250', netPaid: '1.250' },
    { currency: 'USD', billed: '50.00', paid: '205.00', refunded: '165.00' },
  ]);
});

test('debts keep their reasons, and queued e-mails are sent', async () => {
  const rider = await world.rider(trips.declined.email);
  expect((await rider.get('/home')).body.debts).toMatchObject([
    { sessionId: trips.declined.id, amount: '5.00', reason: 'declined', declines: 1 },
    { sessionId: trips.untried.id, amount: '5.00', reason: 'no_usable_card', declines: 0 },
  ]);
  const { items, nextCursor } = await succeeded(world.insurer.get('/insurer/debts?limit=1'));
  const rest = await succeeded(world.insurer.get(`/insurer/debts?cursor=${nextCursor}`));
  expect([...items, ...rest.items].map(({ sessionId }) => sessionId)).toEqual([
    trips.declined.id,
    trips.untried.id,
  ]);
  const textsTo = async ({ email }) => (await world.mail(email)).map(({ text }) => text).join();
  expect(await textsTo(trips.declined)).toContain('was declined, so you owe US$5.00');
  expect(await textsTo(trips.paid)).toMatch(/You paid KWD\s1\.250/);
});

test('the running trip still ends and is charged, and an old payment can be credited', async () => {
  const rider = await world.rider(trips.running.email);
  const { startedAt } = await succeeded(rider.get(`/sessions/${trips.running.id}`));
  await succeeded(end(rider, trips.running.id, startedAt));
  const credit = { id: crypto.randomUUID(), amount: '15.00', reason: 'Goodwill' };
  await succeeded(world.insurer.post(`/insurer/sessions/${trips.refunded.id}/credits`, credit));
  await world.advance(0);
  expect(await ledgerOf(trips.running)).toEqual(['bill 5.00', 'payment 5.00']);
  expect((await ledgerOf(trips.refunded)).slice(4)).toEqual(['credit 15.00', 'refund 15.00']);
});
