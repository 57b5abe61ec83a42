import { actions, control, insurer } from './calls';
import { el, labelled, liveList, note, row, section, type Panel } from './dom';

const NAMES = { charge: 'Charge', refund: 'Refund', chargeback: 'Chargeback' };

interface Payment {
  kind: keyof typeof NAMES;
  sessionId: string;
  amount: string;
  currency: string;
  open?: true;
}

const SHOWN = 12;

/** The three ways that money goes back: by the insurer, at Airwallex, and by the rider's bank. */
function corrections({ sessionId, amount, currency }: Payment): HTMLElement {
  // A credit keeps its id until it is answered, so a repeat after a lost reply is the same credit.
  let id = crypto.randomUUID();
  const beginAnother = (): string => (id = crypto.randomUUID());
  const typed = el('input', { inputMode: 'decimal', value: amount, oninput: beginAnother });
  const { error, button } = actions();
  const credit = (): Promise<unknown> =>
    insurer('POST', `/sessions/${sessionId}/credits`, {
      id,
      amount: typed.value,
      reason: 'Goodwill',
    }).then(beginAnother);
  const outside = (kind: 'refund' | 'dispute') => (): Promise<unknown> =>
    control('POST', '/payments', { kind, sessionId, amount: typed.value.trim() });
  return el(
    'details',
    {},
    el('summary', { className: 'action' }, 'Give money back'),
    row(labelled(`Amount (${currency})`, typed), button('Credit', credit)),
    row(button('Refund at Airwallex', outside('refund')), button('Chargeback', outside('dispute'))),
    error,
  );
}

/** What the bank decides about an open chargeback. */
function decisions({ sessionId }: Payment): HTMLElement {
  const { error, button } = actions();
  const decide = (kind: string) => (): Promise<unknown> =>
    control('POST', '/payments', { kind, sessionId });
  return el(
    'div',
    {},
    note('The dispute is open, so refunds for this trip wait.'),
    row(
      button('Win the dispute', decide('dispute_won')),
      button('Lose it', decide('dispute_lost')),
    ),
    error,
  );
}

function drawPayment(payment: Payment): HTMLElement {
  const { kind, sessionId, amount, currency } = payment;
  return el(
    'article',
    {},
    row(
      el('div', {}, NAMES[kind], note(`Session ${sessionId}`)),
      el('strong', {}, `${kind === 'charge' ? '' : '−'}${amount} ${currency}`),
    ),
    kind === 'charge' && corrections(payment),
    payment.open === true && decisions(payment),
  );
}

export function paymentsPanel(): Panel {
  const list = liveList('No money has moved yet. A trip is charged when it ends.', drawPayment);
  return {
    element: section('Payments', list.element),
    async refresh() {
      const { items } = await control<{ items: Payment[] }>('GET', '/payments');
      list.show(items.slice(-SHOWN).reverse());
    },
  };
}
