import { fromDecimal, money, toDecimal } from '../domain/money';
import { HOUR_MS } from '../domain/time';

// Brings what an older release stored on a phone up to today's format, so that the wire's schemas
// need no defaults. A field that Home or a session gains gets a line here, with what to assume
// until the server next answers.

type Stored = Record<string, unknown>;

/** Formats 1 and 2 carry no number. One step upgrades both, since it only adds what is missing. */
export const SNAPSHOT_FORMAT = 3;

const each = (list: unknown, upgrade: (item: Stored) => Stored): Stored[] =>
  ((list ?? []) as Stored[]).map(upgrade);

/** A ledger that adds up to the totals that were stored. */
function entriesFor(old: Stored): Stored[] {
  const { amount, cost, paid, refunded, chargeback, chargeStatus, requestedAt: at } = old;
  const currency = String(old.currency);
  const minorOf = (sum: unknown): number => fromDecimal((sum ?? '0') as string, currency).minor;
  const paidInFull = paid === undefined && chargeStatus === 'paid';
  return Object.entries({
    bill: minorOf(amount),
    credit: minorOf(amount) - minorOf(cost ?? amount),
    payment: minorOf(paidInFull ? amount : (paid as Stored | null)?.amount),
    refund: minorOf(refunded),
    chargeback: minorOf(chargeback),
  })
    .filter(([, minor]) => minor > 0)
    .map(([kind, minor]) => ({ kind, amount: toDecimal(money(minor, currency)), at }));
}

const session = (old: Stored): Stored => ({
  insurerReason: null,
  confirmed: true,
  billWithheld: false,
  renewal: null,
  renewalOf: null,
  lateOff: null,
  review: old.lateOff
    ? { of: 'off', status: (old.lateOff as Stored).status === 'refused' ? 'refused' : 'open' }
    : null,
  // Whatever was stored has been shown, or has an attempt in the queue.
  everConfirmed: true,
  entries: entriesFor(old),
  cost: null,
  paid: null,
  netPaid: null,
  credits: [],
  refunded: null,
  chargeback: null,
  debtReason: null,
  year: null,
  engineCc: null,
  declaredValue: null,
  declaredValueCurrency: null,
  tax: null,
  ...old,
});

const debt = (old: Stored): Stored => ({
  delayed: false,
  reason: 'declined',
  card: null,
  declines: 1,
  declinedAt: null,
  ...old,
});

const insurer = (old: Stored): Stored => ({
  supportPhone: null,
  supportEmail: null,
  accidentSteps: [],
  privacyNoticeUrl: null,
  pause: null,
  tax: null,
  legalText: null,
  ...old,
});

const home = (old: Stored): Stored => ({
  lastQuotes: [],
  hold: null,
  holds: each(old.hold && [old.hold], ({ reason }) => ({
    id: (old.user as Stored).id,
    cause: 'insurer',
    reason,
    placedAt: old.asOf,
    sessionId: null,
  })),
  minAppVersion: null,
  ...old,
  insurer: insurer(old.insurer as Stored),
  debts: each(old.debts, debt),
  paymentMethods: each(old.paymentMethods, (card) => ({ expiresOn: null, ...card })),
  activeSessions: each(old.activeSessions, session),
  renewals: each(old.renewals, session),
  autoOffNotices: each(old.autoOffNotices, session),
  insurerEndNotices: each(old.insurerEndNotices, session),
  endedByInsurer: each(old.insurerEndNotices, session),
});

const endToken = (old: Stored): Stored => ({
  autoOffAtMs: Number(old.startedAtMs) + 72 * HOUR_MS,
  renewalOf: null,
  ...old,
});

export function upgradeSnapshot(old: Stored): Stored {
  if (old.format === SNAPSHOT_FORMAT) return old;
  return {
    ...old,
    home: old.home && home(old.home as Stored),
    offKeys: each(old.offKeys, endToken),
    news: each(old.news, (item) => ({ ...item, session: session(item.session as Stored) })),
  };
}

export const upgradeClock = (old: Stored): Stored => ({ leapMs: 0, setBackMs: 0, ...old });
