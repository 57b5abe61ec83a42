import type { Session } from '../../src/lib/contract/session';
import { receiptText, type ReceiptText } from '../../src/lib/domain/receipt';
import { referenceOf } from '../../src/lib/domain/session';
import { formatDuration } from '../../src/lib/domain/time';
import { OUTCOME_LABELS } from '../../src/lib/domain/trip-figures';
import { formatMoment } from '../policy/format-moment';
import { html, typed, type Content, type Html } from './html';
import { amountText, facts, moneyFacts, type Document, type Issue } from './page';
import { insuredFacts } from './trip-facts';

function howItAddsUp({ working, cost, taxNote }: ReceiptText): Html | null {
  if (!working) return null;
  const rows = working.lines.map(({ label, text, applies }): [string, Content] => [
    label,
    applies ? text : html`<s>${text}</s>`,
  ]);
  return html`${facts('How it adds up', [...rows, ...moneyFacts(cost)], 'sums')}
    <p class="note">${working.note} ${taxNote && typed(taxNote)}</p>`;
}

export function receipt(trip: Session, { policy }: Issue): Document {
  const moment = (timeMs: number): string => formatMoment(timeMs, policy);
  const text = receiptText(trip, { moment, money: amountText });
  const { outcome, amount, explanation, payment, remarks } = text;
  const startMs = Date.parse(trip.startedAt ?? trip.requestedAt);
  const endMs = trip.state === 'ended' && trip.endedAt ? Date.parse(trip.endedAt) : null;
  const costKnown = endMs !== null && outcome !== 'unconfirmed';

  return {
    title: 'Receipt',
    reference: referenceOf(trip.id),
    body: html`<p class="state">
        <strong>${costKnown && `${amountText(amount)} · `}${OUTCOME_LABELS[outcome]}</strong>
        ${explanation}
      </p>
      ${facts('Trip', [
        ...insuredFacts(trip),
        ['From', trip.state !== 'failed' && moment(startMs)],
        ['To', endMs !== null && moment(endMs)],
        ['Duration', endMs !== null && formatDuration(endMs - startMs)],
        ['Terms version', typed(trip.termsVersion)],
        ['Charged on', trip.paid && moment(Date.parse(trip.paid.at))],
      ])}
      ${howItAddsUp(text)} ${facts('Payment', moneyFacts(payment), 'sums')}
      ${remarks.map(({ title, body }) => html`<p><b>${title}</b><br />${body && typed(body)}</p>`)}`,
  };
}
