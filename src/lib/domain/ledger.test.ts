import { expect, test } from 'vitest';
import { balanceOf, netCostMinorOf, overpaidMinorOf } from './ledger';

test.each([
  ['bill 180, credit 20', 160, 0],
  ['bill 180, payment 180, credit 50', 130, 50],
  ['bill 180, payment 180, credit 50, refund 50, refund_reversal 50', 130, 50],
  ['bill 180, payment 180, credit 50, chargeback 20', 130, 30],
  ['bill 180, payment 180, credit 50, chargeback 180', 0, 0],
  ['bill 180, payment 180, chargeback 180, chargeback_reversal 180', 180, 0],
  ['bill 180, payment 180, credit 20, bill_reduction 165, credit_reversal 20', 15, 165],
  ['payment 180', 0, 180],
])('%s costs %i, with %i to refund', (entries, costMinor, overpaidMinor) => {
  const parts = entries.split(', ').map((entry) => entry.split(' '));
  const balance = balanceOf(parts.map(([kind, minor]) => ({ kind, minor: Number(minor) })));
  expect([netCostMinorOf(balance), overpaidMinorOf(balance)]).toEqual([costMinor, overpaidMinor]);
});
