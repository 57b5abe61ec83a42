import { describe, expect, test } from 'vitest';
import { AT, tripWith } from '../../../tests/support/trip-ledger';
import type { PaymentMethod } from '../contract/account';
import type { Debt } from '../contract/payment';
import type { Session } from '../contract/session';
import { toDecimal } from '../domain/money';
import { figuresOf } from '../domain/trip-figures';
import { debtText, newCardText } from './debt';
import { tripSummary } from './trip';

const VISA = { brand: 'visa', last4: '0008' };
const PAID = 'bill 180, payment 180';

function said(ledger: string, changes: Partial<Session> = {}) {
  const trip = tripWith(ledger, changes);
  return tripSummary(trip, figuresOf(trip).outcome);
}

describe('a receipt', () => {
  test.each<[string, string, Partial<Session>?]>([
    ['180.00 Pending', 'bill 180'],
    ['180.00 Pending', '', { amount: '180.00' }],
    ['180.00 Paid', PAID],
    ['180.00 Declined', 'bill 180', { chargeStatus: 'declined', debtReason: 'declined' }],
    ['180.00 Unpaid', 'bill 180', { chargeStatus: 'declined', debtReason: 'no_usable_card' }],
    ['null Not billed', '', { billWithheld: true }],
    ['0.00 Nothing to pay', ''],
    ['0.00 Nothing to pay', 'bill 180, credit 180'],
    ['0.00 Cancelled', '', { state: 'failed', renewalOf: 'earlier' }],
    ['145.00 Refund pending', `${PAID}, bill_reduction 165, refund 20`],
    ['180.00 Refunded', `${PAID}, credit 180, refund 180`],
    ['30.00 Charged back', `${PAID}, credit 35, refund 35, chargeback 30`],
    ['180.00 Paid', `${PAID}, chargeback 30, chargeback_reversal 30`],
  ])('is headed "%s" after "%s"', (heading, ledger, changes) => {
    const { receipt, label } = said(ledger, changes);
    expect(`${receipt && toDecimal(receipt.amount)} ${label}`).toBe(heading);
  });

  test.each([
    [PAID, '$180.00', 'Paid'],
    [`${PAID}, credit 180, refund 180`, 'Net cost $0.00', '$180.00 refunded'],
    [`${PAID}, chargeback 30`, 'Net cost $150.00', '$30.00 charged back'],
  ])('is listed after "%s" as "%s" and "%s"', (ledger, cost, label) => {
    expect(said(ledger).listed).toMatchObject({ cost, label });
  });

  test.each<[Partial<Session>, string[]]>([
    [{}, ['Switched off automatically after 72 hours']],
    [{ billWithheld: true }, ['Switched off automatically after 72 hours']],
    [{ endReason: 'rider' }, []],
    [{ renewal: { id: 'next', startsAt: AT } }, ['Renewed with no gap']],
    [{ endReason: 'insurer', insurerReason: 'Stolen' }, ['The insurer ended this cover']],
  ])('says how %o ended', (changes, titles) => {
    expect(said('', changes).remarks.map(({ title }) => title)).toEqual(titles);
  });

  test.each([
    ['off', 'open', 'The insurer is reviewing an earlier switch-off'],
    ['off', 'accepted', 'We have accepted an earlier switch-off'],
    ['abandon', 'refused', 'The insurer did not accept your cancellation'],
  ] as const)('says that a late %s is %s', (of, status, title) => {
    expect(said(PAID, { endReason: 'rider', review: { of, status } }).remarks).toMatchObject([
      { title },
    ]);
  });

  test('gives no working that does not come to the bill', () => {
    expect(said('bill 15').receipt.working).toMatchObject({ lines: [] });
  });

  test('states no amount while an off is still on its way', () => {
    const nothing = { receipt: null, endMs: null, remarks: [], listed: { cost: null } };
    expect(tripSummary(tripWith(PAID), 'ending')).toMatchObject(nothing);
  });
});

describe('with cards', () => {
  const TODAY = '2027-03-01';
  const card = (id: string, changes: Partial<PaymentMethod>) =>
    ({
      id,
      ...VISA,
      isDefault: false,
      status: 'valid',
      expiresOn: null,
      ...changes,
    }) as PaymentMethod;
  const expired = card('expired', { isDefault: true, expiresOn: '2027-02-28' });
  const spare = card('spare', { expiresOn: TODAY });
  const debt = {
    sessionId: 's',
    amount: '5.00',
    currency: 'USD',
    reason: 'no_usable_card',
  } as Debt;

  test('a debt adds up, and offers only a card that could pay it', () => {
    const debts = [debt, debt];
    expect(debtText({ debts, paymentMethods: [expired, spare] }, TODAY)).toMatchObject({
      title: '$10.00 is unpaid',
      body: expect.stringMatching(/^No card was tried/),
      offer: { cardId: 'spare' },
    });
    expect(debtText({ debts, paymentMethods: [expired] }, TODAY)?.offer).toBeNull();
  });

  test('each unpaid trip is given its own cause', () => {
    const declined = { ...debt, sessionId: 'first', reason: 'declined', card: VISA } as Debt;
    const bodyOn = (receipt?: string) =>
      debtText({ debts: [declined, debt], paymentMethods: [] }, TODAY, receipt)?.body;
    expect(bodyOn('first')).toMatch(/^For \$5.00 of it: Visa ending 0008 was declined\. Cover/);
    expect(bodyOn('s')).toMatch(/^For \$5.00 of it: No card was tried/);
    expect(bodyOn()).toMatch(/was declined\. For \$5.00 of it: No card was tried/);
  });

  test('Add card promises no charge only when none can follow', () => {
    const kindFor = (debts: Debt[], ...paymentMethods: PaymentMethod[]) =>
      newCardText({ debts, paymentMethods }, TODAY).kind;
    expect(kindFor([])).toBe('nothing_charged');
    expect(kindFor([], { ...spare, isDefault: true })).toBe('nothing_charged');
    expect(kindFor([], expired, spare)).toBe('replaces_default');
    expect(kindFor([debt], spare)).toBe('pays_debts');
  });
});
