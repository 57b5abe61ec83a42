import { balanceOf, netCostMinorOf, overpaidMinorOf } from './ledger';
import { fromDecimal, money, type Money } from './money';

/** The part of a session that its figures come from. */
export interface TripLedger {
  state: string;
  renewalOf: string | null;
  billWithheld: boolean;
  chargeStatus: string | null;
  debtReason: string | null;
  currency: string;
  amount: string;
  entries: { kind: string; amount: string; at: string }[];
}

export const OUTCOME_LABELS = {
  scheduled: 'Not started',
  active: 'Active',
  failed: 'Failed',
  cancelled: 'Cancelled',
  unconfirmed: 'Not billed',
  pending: 'Pending',
  declined: 'Declined',
  unpaid: 'Unpaid',
  paid: 'Paid',
  free: 'Nothing to pay',
  refunding: 'Refund pending',
  refunded: 'Refunded',
  charged_back: 'Charged back',
} as const;
export type TripOutcome = keyof typeof OUTCOME_LABELS;

/** In minor units, and never below zero. Those of trips in one currency can be added together. */
export interface Sums {
  billed: number;
  /** Every credit as it was given, and how much of that a later, lower bill has replaced. */
  credited: number;
  creditReplaced: number;
  /** A chargeback first counts towards what was to be refunded. The rest lowers the cost. */
  chargebackCounted: number;
  chargebackBeyond: number;
  netCost: number;
  paid: number;
  refunded: number;
  chargedBack: number;
  /** A bank can take back a whole payment of which a part has been refunded. */
  returnedTwice: number;
  netPaid: number;
  toRefund: number;
  toPay: number;
}

export interface TripFigures {
  outcome: TripOutcome;
  /** The amount to put beside the outcome's word. */
  amount: Money;
  /** What the trip costs its rider in the end, whether or not that has been paid. */
  netCost: Money;
  sums: Sums;
}

function sumsOf({ entries, amount, currency }: TripLedger): Sums {
  // A trip that has just switched itself off has its bill before the ledger does.
  const posted = (entries.length > 0 ? entries : [{ kind: 'bill', amount }]).map((entry) => ({
    kind: entry.kind,
    minor: fromDecimal(entry.amount, currency).minor,
  }));
  const balance = balanceOf(posted);
  const { dueMinor, capturedMinor, netPaidMinor, chargedBackMinor } = balance;
  const credited = balanceOf(posted.filter(({ kind }) => kind === 'credit')).creditedMinor;
  const netCost = netCostMinorOf(balance);
  const unrefunded = Math.max(0, capturedMinor - dueMinor - balance.refundedMinor);
  return {
    billed: balance.billedMinor,
    credited,
    creditReplaced: credited - balance.creditedMinor,
    chargebackCounted: Math.min(chargedBackMinor, unrefunded),
    chargebackBeyond: dueMinor - netCost,
    netCost,
    paid: capturedMinor,
    refunded: balance.refundedMinor,
    chargedBack: chargedBackMinor,
    returnedTwice: Math.max(0, -netPaidMinor),
    netPaid: Math.max(0, netPaidMinor),
    toRefund: overpaidMinorOf(balance),
    toPay: capturedMinor > 0 ? 0 : dueMinor,
  };
}

function outcomeOf(trip: TripLedger, sums: Sums): [TripOutcome, minor?: number] {
  if (trip.state === 'failed') return [trip.renewalOf ? 'cancelled' : 'failed'];
  if (trip.state !== 'ended') return [trip.state === 'scheduled' ? 'scheduled' : 'active'];
  if (sums.chargedBack > 0) return ['charged_back', sums.chargedBack];
  if (sums.toRefund > 0) return ['refunding', sums.toRefund];
  if (sums.paid > 0) return sums.netPaid > 0 ? ['paid'] : ['refunded', sums.refunded];
  if (trip.billWithheld) return ['unconfirmed'];
  if (sums.toPay === 0) return ['free'];
  if (trip.chargeStatus !== 'declined') return ['pending'];
  return [(trip.debtReason ?? 'declined') === 'declined' ? 'declined' : 'unpaid'];
}

/** Every figure that the app, a document or an e-mail gives for a trip, from its ledger entries. */
export function figuresOf(trip: TripLedger): TripFigures {
  const sums = sumsOf(trip);
  const [outcome, minor = sums.netCost] = outcomeOf(trip, sums);
  const [amount, netCost] = [money(minor, trip.currency), money(sums.netCost, trip.currency)];
  return { outcome, amount, netCost, sums };
}

export function addSums(sums: Sums, more: Sums | undefined): Sums {
  const total = { ...sums };
  for (const name of Object.keys(total) as (keyof Sums)[]) total[name] += more?.[name] ?? 0;
  return total;
}
