import { describe, expect, test } from 'vitest';
import type { PaymentMethod } from '../contract/account';
import type { Debt } from '../contract/payment';
import { outcomeOf } from '../domain/receipt';
import type { Session } from '../contract/session';
import { toDecimal } from '../domain/money';
import { debtText, newCardText } from './debt';
import { tripSummary } from './trip';

const AT = '2027-03-01T10:00:00.000Z';
const VISA = { brand: 'visa', last4: '0008' };

/** An auto-off at 5.00 an hour and 60.00 a day that has been billed and not yet paid. */
const trip = (changes: Partial<Session>) =>
  ({
    state: 'ended',
    requestedAt: AT,
    startedAt: AT,
    endedAt: '2027-03-04T10:00:00.000Z',
    endReason: 'auto_off',
    insurerReason: null,
    billWithheld: false,
    renewal: null,
    renewalOf: null,
    lateOff: null,
    currency: 'USD',
    billedHours: 72,
    amount: '180.00',
    chargeStatus: 'pending',
    cost: '180.00',
    paid: null,
    netPaid: null,
    credits: [],
    refund: null,
    refunded: null,
    chargeback: null,
    debtReason: null,
    ...changes,
  }) as Session;

const PAID = {
  chargeStatus: 'paid',
  paid: { amount: '180.00', at: AT, card: VISA },
  netPaid: '180.00',
} as const;
const UNBILLED = { amount: '0.00', cost: null };

const said = (changes: Partial<Session>) => tripSummary(trip(changes), outcomeOf(trip(changes)));

describe('a receipt', () => {
  test.each<[string, Partial<Session>, string | null, string[]]>([
    ['Pending', {}, '180.00', ['to_pay 180.00']],
    ['Paid', PAID, '180.00', ['paid 180.00']],
    ['Declined', { chargeStatus: 'declined', debtReason: 'declined' }, '180.00', ['to_pay 180.00']],
    [
      'Unpaid',
      { chargeStatus: 'declined', debtReason: 'no_usable_card' },
      '180.00',
      ['to_pay 180.00'],
    ],
    ['Not billed', { ...UNBILLED, billWithheld: true }, null, []],
    ['Nothing to pay', UNBILLED, '0.00', []],
    ['Nothing to pay', { chargeStatus: 'paid', cost: '0.00' }, '0.00', ['credited 180.00']],
    ['Cancelled', { ...UNBILLED, state: 'failed', renewalOf: 'earlier' }, '0.00', []],
    [
      'Refund pending',
      {
        ...PAID,
        amount: '15.00',
        cost: '15.00',
        netPaid: '160.00',
        refunded: '20.00',
        refund: { amount: '165.00', status: 'pending' },
      },
      '15.00',
      ['paid 180.00', 'refunded 20.00', 'net_paid 160.00', 'to_refund 145.00'],
    ],
    [
      'Charged back',
      { ...PAID, chargeStatus: 'charged_back', netPaid: '0.00', chargeback: '180.00' },
      '0.00',
      ['paid 180.00', 'charged_back 180.00', 'net_paid 0.00'],
    ],
  ])('reads "%s" from the money that moved', (label, changes, cost, lines) => {
    const notice = said(changes);
    expect(notice.label).toBe(label);
    expect(notice.cost && toDecimal(notice.cost)).toBe(cost);
    expect(notice.lines.map(({ kind, amount }) => `${kind} ${toDecimal(amount)}`)).toEqual(lines);
  });

  test.each<[Partial<Session>, string[]]>([
    [{}, ['Switched off automatically after 72 hours']],
    [{ billWithheld: true, billedHours: 0 }, ['Switched off automatically after 72 hours']],
    [{ endReason: 'rider' }, []],
    [{ renewal: { id: 'next', startsAt: AT } }, ['Renewed with no gap']],
    [{ endReason: 'insurer', insurerReason: 'Stolen' }, ['The insurer ended this cover']],
    [
      { endReason: 'rider', lateOff: { offAt: AT, status: 'in_review' } },
      ['The insurer is reviewing an earlier switch-off'],
    ],
  ])('says how %o ended', (changes, titles) => {
    expect(said(changes).remarks.map(({ title }) => title)).toEqual(titles);
  });

  test('states no amount while an off is still on its way', () => {
    const nothing = { cost: null, endMs: null, lines: [], remarks: [] };
    expect(tripSummary(trip(PAID), 'ending')).toMatchObject(nothing);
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

  test('Add card promises no charge only when none can follow', () => {
    const kindFor = (debts: Debt[], ...paymentMethods: PaymentMethod[]) =>
      newCardText({ debts, paymentMethods }, TODAY).kind;
    expect(kindFor([])).toBe('nothing_charged');
    expect(kindFor([], { ...spare, isDefault: true })).toBe('nothing_charged');
    expect(kindFor([], expired, spare)).toBe('replaces_default');
    expect(kindFor([debt], spare)).toBe('pays_debts');
  });
});
