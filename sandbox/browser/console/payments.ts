import { control } from './calls';
import { el, liveList, note, row, section, type Panel } from './dom';

interface Payment {
  kind: 'charge' | 'refund';
  sessionId: string;
  amount: string;
  currency: string;
}

const SHOWN = 12;

const drawPayment = ({ kind, sessionId, amount, currency }: Payment): HTMLElement =>
  row(
    el('div', {}, kind === 'charge' ? 'Charge' : 'Refund', note(`Session ${sessionId}`)),
    el('strong', {}, `${kind === 'refund' ? '−' : ''}${amount} ${currency}`),
  );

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
