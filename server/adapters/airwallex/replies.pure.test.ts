import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { dispute, intent, toMetadata } from './replies';

const RAW = { id: 'int_1', status: 'SUCCEEDED', amount: 5, currency: 'USD' };

test.each(['PENDING', 'PENDING_REVIEW', 'REQUIRES_CAPTURE', 'A_NEW_STATUS'])(
  'an intent that is %s may still end in payment',
  (status) => expect(intent.parse({ ...RAW, status }).state).toBe('processing'),
);

test.each([
  [{ status: 'FAILED', failure_details: { code: 'issuer_declined' } }, 'issuer_declined'],
  [{ status: 'EXPIRED' }, 'attempt_failed'],
  [{ status: 'FAILED', failure_code: 'provider_unavailable' }, null],
  [{ status: 'FAILED', failure_code: 'system_unavailable' }, null],
  [{ status: 'FAILED', failure_details: { code: 'issuer_unavailable' } }, null],
])('the attempt %j has the decline code %s', (attempt, declineCode) => {
  const raw = { ...RAW, status: 'REQUIRES_PAYMENT_METHOD', latest_payment_attempt: attempt };
  expect(intent.parse(raw)).toMatchObject({ state: 'failed', declineCode });
});

test('the latest 50 credits come back from metadata, and nothing else in it does', () => {
  const credits = Array.from({ length: 51 }, (_, n) => ({ id: randomUUID(), minor: n + 1 }));
  const others = { note: 7, credit_1: '5', [`credit_${randomUUID()}`]: '1.5' };
  const metadata = { ...toMetadata(credits), ...others };
  expect(intent.parse({ ...RAW, metadata }).credits).toEqual(credits.slice(1));
  expect(intent.parse({ ...RAW, metadata: null }).credits).toEqual([]);
});

test.each([
  ['RFI', 'REQUIRES_RESPONSE', 'inquiry', true],
  ['PRE_CHARGEBACK', 'ACCEPTED', 'taken', false],
  ['CHARGEBACK', 'REQUIRES_RESPONSE', 'taken', true],
  ['CHARGEBACK', 'CHALLENGED', 'taken', true],
  ['PRE_ARBITRATION', 'PENDING_CLOSURE', 'taken', true],
  ['ARBITRATION', 'PENDING_DECISION', 'taken', true],
  ['CHARGEBACK', 'LOST', 'taken', false],
  ['CHARGEBACK', 'WON', 'returned', false],
])('a dispute at %s that is %s counts as %s', (stage, status, state, isOpen) => {
  const raw = { ...RAW, payment_intent_id: 'int_1', updated_at: '2027-01-01T00:00:00+0000' };
  expect(dispute.parse({ ...raw, stage, status })).toMatchObject({ state, isOpen });
});
