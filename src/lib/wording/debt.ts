import type { PaymentMethod } from '../contract/account';
import type { Home } from '../contract/home';
import type { Debt } from '../contract/payment';
import { formatDateTime } from '../display/time';
import { cardName, hasUsableDefault, isCardExpired, isCardUsable } from '../domain/card';
import { formatMoney, fromDecimal } from '../domain/money';
import type { CalendarDate } from '../domain/time';
import { totalsByCurrency } from '../domain/totals';

type Wallet = Pick<Home, 'debts' | 'paymentMethods'>;

function owedText(debts: Debt[]): string {
  return totalsByCurrency(debts.map(({ amount, currency }) => fromDecimal(amount, currency)))
    .map((total) => formatMoney(total))
    .join(' + ');
}

export interface DebtText {
  kind: 'trying' | 'delayed' | Debt['reason'];
  title: string;
  body: string;
  /** The trip that it speaks of. */
  sessionId: string;
  /** A saved card that one tap makes the default and tries. */
  offer: { cardId: string; label: string } | null;
}

function offerOf(cards: PaymentMethod[], today: CalendarDate): DebtText['offer'] {
  const usable = cards.filter((card) => isCardUsable(card, today));
  const sound = usable.find(({ isDefault }) => isDefault) ?? usable.at(-1);
  if (sound) return { cardId: sound.id, label: `Pay with ${cardName(sound)}` };
  const failed = cards.find((card) => card.isDefault && !isCardExpired(card, today));
  return failed ? { cardId: failed.id, label: `Try ${cardName(failed)} again` } : null;
}

function causeOf({ reason, card, declines, declinedAt }: Debt): string {
  if (reason === 'no_usable_card') {
    return 'No card was tried, because your default card had failed, expired or been removed.';
  }
  if (reason === 'not_collected') return 'The payment service would not take this payment.';
  const declined = `${card ? cardName(card) : 'Your card'} was declined`;
  const when = declinedAt ? ` on ${formatDateTime(Date.parse(declinedAt))}` : '';
  return declines > 1 ? `Try ${declines} failed too: ${declined}${when}.` : `${declined}${when}.`;
}

/** The latest cause of each kind, with the amount that it is about where there are several. */
function causesOf(waiting: Debt[], all: Debt[]): string {
  const latest = new Map(waiting.map((debt) => [debt.reason, debt]));
  return [...latest.values()]
    .map((debt) => {
      const alike = waiting.filter(({ reason }) => reason === debt.reason);
      return alike.length < all.length
        ? `For ${owedText(alike)} of it: ${causeOf(debt)}`
        : causeOf(debt);
    })
    .join(' ');
}

/**
 * What every screen says about what the rider owes. Null when that is nothing. On a trip's receipt
 * it gives that trip's own cause.
 */
export function debtText(
  { debts, paymentMethods }: Wallet,
  today: CalendarDate,
  receiptOf?: string,
): DebtText | null {
  const shown = debts.filter(({ sessionId }) => !receiptOf || sessionId === receiptOf);
  const waiting = shown.filter(({ retrying }) => !retrying);
  const debt = waiting.at(-1) ?? shown.find(({ delayed }) => delayed) ?? shown[0];
  if (!debt) return null;
  const { sessionId } = debt;
  const owed = owedText(debts);
  if (!debt.retrying) {
    return {
      kind: debt.reason,
      title: `${owed} is unpaid`,
      body: `${causesOf(waiting, debts)} Cover cannot be switched on until this is paid.`,
      sessionId,
      offer: offerOf(paymentMethods, today),
    };
  }
  const afterwards = 'You can switch cover on again as soon as it is paid.';
  const about = { sessionId, offer: null };
  if (!debt.delayed) {
    return { ...about, kind: 'trying', title: `Trying your card for ${owed}`, body: afterwards };
  }
  return {
    ...about,
    kind: 'delayed',
    title: `Your payment of ${owed} is delayed`,
    body: `The payment service has not answered yet, and we will keep trying. ${afterwards}`,
  };
}

export interface NewCardText {
  kind: 'pays_debts' | 'replaces_default' | 'nothing_charged';
  text: string;
}

/** What saving a card will do. The server is told, and charges nothing that this did not announce. */
export function newCardText({ debts, paymentMethods }: Wallet, today: CalendarDate): NewCardText {
  if (debts.length > 0) {
    return {
      kind: 'pays_debts',
      text: `This card becomes your default, and the ${owedText(debts)} that you owe is charged to it at once.`,
    };
  }
  if (paymentMethods.length > 0 && !hasUsableDefault(paymentMethods, today)) {
    return {
      kind: 'replaces_default',
      text: 'This card becomes your default, and any trip that is still unpaid is charged to it.',
    };
  }
  return {
    kind: 'nothing_charged',
    text: 'Nothing is charged now: you pay for each trip when it ends.',
  };
}
