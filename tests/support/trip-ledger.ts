import type { Session } from '../../src/lib/contract/session';

export const AT = '2027-03-01T10:00:00.000Z';

/** An auto-off at 5.00 an hour and 60.00 a day, with a ledger such as "bill 180, payment 180". */
export function tripWith(ledger: string, changes: Partial<Session> = {}): Session {
  const entries = (ledger ? ledger.split(', ') : []).map((entry) => {
    const [kind, amount] = entry.split(' ');
    return { kind, amount, at: AT };
  });
  return {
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
    review: null,
    currency: 'USD',
    hourlyRate: '5.00',
    dailyCap: '60.00',
    amount: '0',
    chargeStatus: 'pending',
    paid: null,
    debtReason: null,
    tax: null,
    entries,
    credits: entries
      .filter(({ kind }) => kind === 'credit')
      .map((entry) => ({ ...entry, reason: '' })),
    ...changes,
  } as Session;
}
