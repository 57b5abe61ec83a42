import { expect, test } from 'vitest';
import { collect, disputePages } from './lists';

const disputeWith = (fields) => ({
  id: 'dst_1',
  payment_intent_id: 'int_1',
  amount: 19.99,
  currency: 'USD',
  stage: 'CHARGEBACK',
  status: 'LOST',
  due_at: '2027-02-01T10:00:00+0000',
  updated_at: '2027-01-01T10:00:00+00:00',
  ...fields,
});

/** Reads a list whose pages are given by their bookmarks. */
const read = (pages) =>
  collect(disputePages(async ({ query, reply }) => reply.parse(pages[query.page]), {}));

test('disputes are followed from page to page, with either spelling of a time', async () => {
  const disputes = await read({
    0: { items: [disputeWith({})], page_after: 'next' },
    next: { items: [disputeWith({ id: 'dst_2', due_at: null })], page_after: null },
  });
  expect(disputes).toMatchObject([
    { id: 'dst_1', minor: 1999, dueAt: new Date('2027-02-01T10:00:00Z') },
    { id: 'dst_2', dueAt: null, updatedAt: new Date('2027-01-01T10:00:00Z') },
  ]);
});

test.each([
  ['RFI', 'REQUIRES_RESPONSE', 'inquiry'],
  ['RFI', 'ACCEPTED', 'inquiry'],
  ['PRE_CHARGEBACK', 'REQUIRES_RESPONSE', 'inquiry'],
  ['PRE_CHARGEBACK', 'ACCEPTED', 'taken'],
  ['CHARGEBACK', 'REQUIRES_RESPONSE', 'taken'],
  ['ARBITRATION', 'PENDING_DECISION', 'taken'],
  ['CHARGEBACK', 'REVERSED', 'returned'],
  ['PRE_ARBITRATION', 'WON', 'returned'],
])('a dispute at %s that is %s reads as %s', async (stage, status, state) => {
  expect(await read({ 0: { items: [disputeWith({ stage, status })] } })).toMatchObject([{ state }]);
});
