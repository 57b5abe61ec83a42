import { money, type Money } from './money';
import { OUTCOME_LABELS, type Sums, type TripFigures } from './trip-figures';

export type FormatMoney = (amount: Money) => string;

export interface MoneyLine {
  label: string;
  /** With a minus sign where it is taken off. */
  text: string;
  /** The sum of the lines above it, other totals aside. */
  isTotal: boolean;
}

type Step = [role: '+' | '−' | '=', sum: keyof Sums, label: string];

const COST: Step[] = [
  ['+', 'billed', 'Amount'],
  ['−', 'credited', 'Credited'],
  ['+', 'creditReplaced', 'Credit replaced by a lower bill'],
  ['−', 'chargebackBeyond', 'Chargeback beyond any credit'],
  ['=', 'netCost', 'Net cost'],
];

const PAYMENT: Step[] = [
  ['+', 'paid', 'Paid by card'],
  ['−', 'refunded', 'Refunded'],
  ['−', 'chargedBack', 'Taken back by your bank'],
  ['+', 'returnedTwice', 'Both refunded and taken back'],
  ['=', 'netPaid', 'Net paid'],
  ['−', 'toRefund', 'Still to be refunded'],
  ['+', 'toPay', 'Still to pay'],
  ['=', 'netCost', 'Paid in the end'],
];

/**
 * How the bill came to the net cost, and how the money that moved does, for one trip or for many.
 * A line of nothing is left out, and so is a total that would repeat the line above it.
 */
export function breakdownsOf(
  sums: Sums,
  currency: string,
  format: FormatMoney,
  labels: Partial<Record<keyof Sums, string>> = {},
): Record<'cost' | 'payment', MoneyLine[]> {
  function linesOf(steps: Step[]): MoneyLine[] {
    const lines: MoneyLine[] = [];
    for (const [role, sum, label] of steps) {
      const isTotal = role === '=';
      const hasNewLines = lines.length > 1 && !lines.at(-1)?.isTotal;
      if (isTotal ? !hasNewLines : sums[sum] === 0 && sum !== 'billed') continue;
      const text = `${role === '−' ? role : ''}${format(money(sums[sum], currency))}`;
      lines.push({ label: labels[sum] ?? label, text, isTotal });
    }
    return lines;
  }
  return { cost: linesOf(COST), payment: linesOf(PAYMENT) };
}

/** The outcome, for a list whose amounts are net costs: "Paid", but "$30.00 charged back". */
export function listedOutcome({ outcome, amount }: TripFigures, format: FormatMoney): string {
  const label = OUTCOME_LABELS[outcome];
  const hasOwnAmount = ['charged_back', 'refunding', 'refunded'].includes(outcome);
  return hasOwnAmount ? `${format(amount)} ${label.toLowerCase()}` : label;
}
