import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CardName, Debt, Payment } from '../../src/lib/contract/payment';
import { balanceOf, overpaidMinorOf } from '../../src/lib/domain/ledger';
import { money, toDecimal } from '../../src/lib/domain/money';
import { entriesOf, type Entry } from './entries';

/** All that billing knows of a session. */
export interface PaymentRecord {
  sessionId: string;
  currency: string;
  status: NonNullable<Payment['chargeStatus']>;
  intentId: string | null;
  debtReason: Debt['reason'] | null;
  failedTries: number;
  declines: number;
  declinedAtMs: number | null;
  card: CardName | null;
  entries: Entry[];
}

const record = sql`json_build_object('sessionId', c.session_id, 'currency', c.currency,
  'status', c.status, 'intentId', c.intent_id, 'debtReason', c.debt_reason, 'failedTries', c.failed_tries,
  'declines', c.declines, 'declinedAtMs', extract(epoch from c.declined_at) * 1000, 'card', c.card,
  'entries', ${entriesOf(sql`c.session_id`)})`;

/** A column to select beside a session, for `toPayment`. Null when it has never been billed. */
export function paymentRecordOf(sessionId: SQLWrapper): SQL<PaymentRecord | null> {
  return sql`${sql`(select ${record} from charges c where c.session_id = ${sessionId})`}`;
}

/** A column to select beside a rider: their debts, oldest first. */
export function debtsOf(userId: SQLWrapper): SQL<Debt[]> {
  return sql`${sql`(select coalesce(json_agg(${record} order by c.created_at), '[]')
    from charges c where c.user_id = ${userId} and c.debt_reason is not null)`}`.mapWith(
    (records: PaymentRecord[]) => records.map(toDebt),
  );
}

const iso = (atMs: number): string => new Date(atMs).toISOString();

export function toDebt(debt: PaymentRecord): Debt {
  const { sessionId, currency, status, card, declines, declinedAtMs } = debt;
  return {
    sessionId,
    amount: toDecimal(money(balanceOf(debt.entries).dueMinor, currency)),
    currency,
    retrying: status === 'pending',
    delayed: status === 'pending' && debt.failedTries > 0,
    reason: debt.debtReason ?? 'declined',
    card,
    declines,
    declinedAt: declinedAtMs === null ? null : iso(declinedAtMs),
  };
}

/** The money part of a session. */
export function toPayment(
  charge: PaymentRecord | null,
  { state, currency }: { state: string; currency: string },
): Payment {
  const decimal = (minor: number): string => toDecimal(money(minor, currency));
  const ifAny = (minor: number): string | null => (minor > 0 ? decimal(minor) : null);
  const entries = charge?.entries ?? [];
  const balance = balanceOf(entries);
  const taken = entries.find(({ kind }) => kind === 'payment');
  const overpaidMinor = overpaidMinorOf(balance);
  const refund = ifAny(balance.refundedMinor + overpaidMinor);
  return {
    chargeId: charge?.intentId ?? null,
    chargeStatus: state === 'ended' ? (charge?.status ?? 'pending') : null,
    entries: entries.map(({ kind, minor, atMs }) => ({
      kind,
      amount: decimal(minor),
      at: iso(atMs),
    })),
    cost: charge && decimal(balance.dueMinor),
    paid: taken
      ? { amount: decimal(balance.capturedMinor), at: iso(taken.atMs), card: taken.card }
      : null,
    netPaid: taken ? decimal(Math.max(0, balance.netPaidMinor)) : null,
    credits: entries
      .filter(({ kind }) => kind === 'credit')
      .map(({ minor, reason, atMs }) => ({
        amount: decimal(minor),
        reason: reason ?? '',
        at: iso(atMs),
      })),
    refund: refund ? { amount: refund, status: overpaidMinor > 0 ? 'pending' : 'refunded' } : null,
    refunded: ifAny(balance.refundedMinor),
    chargeback: ifAny(balance.chargedBackMinor),
    debtReason: charge?.debtReason ?? null,
  };
}
