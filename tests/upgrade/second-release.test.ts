import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { send, succeeded } from '../support/client';
import { openRelease } from './release';
import fixture from './second-release/sandbox.json' with { type: 'json' };

// The second release's sandbox wrote these files, while both Airwallex and mail were down.

const { trips } = fixture;
let world;

beforeAll(async () => {
  world = await openRelease('second-release');
  await world.advance(3600);
});
afterAll(() => world?.close());

describe('money', () => {
  test.each([
    ['tour', ['bill 180.00', 'payment 180.00']],
    ['withheld', []],
    ['billedByCase', ['bill 180.00', 'payment 180.00']],
    ['credited', ['bill 180.00', 'payment 180.00', 'credit 20.00', 'refund 20.00']],
    ['chargedBack', ['bill 180.00', 'payment 180.00', 'chargeback 180.00']],
    ['declined', ['bill 5.00']],
    ['pending', ['bill 5.00', 'payment 5.00']],
    ['refundUnsettled', ['bill 5.00', 'payment 5.00', 'credit 2.00', 'refund 2.00']],
    ['refundDue', ['bill 5.00', 'payment 5.00', 'credit 1.00', 'refund 1.00']],
  ])('the %s trip has the right ledger', async (name, entries) => {
    const ledger = await succeeded(
      world.insurer.get(`/insurer/ledger?sessionId=${trips[name].id}`),
    );
    expect(ledger.items.map(({ kind, amount }) => `${kind} ${amount}`)).toEqual(entries);
  });
});

test('a link to a receipt still opens', async () => {
  const { status, body } = await send('GET', world.url + fixture.receiptLink);
  expect(status).toBe(200);
  expect(String(body)).toContain('160.00');
});
