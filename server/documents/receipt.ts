import {
  moneyLinesOf,
  netCostOf,
  OUTCOME_EXPLANATIONS,
  OUTCOME_LABELS,
  outcomeOf,
  remarksOn,
  workingOf,
} from '../../src/lib/domain/receipt';
import type { Session } from '../../src/lib/contract/session';
import { fromDecimal } from '../../src/lib/domain/money';
import { referenceOf } from '../../src/lib/domain/session';
import { formatDuration } from '../../src/lib/domain/time';
import { formatMoment } from '../policy/format-moment';
import { html, typed, type Content, type Html } from './html';
import { amountText, facts, type Document, type Issue } from './page';
import { insuredFacts } from './trip-facts';

function working(trip: Session, durationMs: number): Html {
  const { lines, note } = workingOf(trip, durationMs, amountText);
  const rows = lines.map(({ label, amount, applies }): [string, Content] => [
    label,
    applies ? amountText(amount) : html`<s>${amountText(amount)}</s>`,
  ]);
  const billed = amountText(fromDecimal(trip.amount, trip.currency));
  return html`${facts('How it adds up', [...rows, ['Amount', billed]], 'sums')}
    <p class="note">${note}</p>`;
}

export function receipt(trip: Session, { policy }: Issue): Document {
  const moment = (timeMs: number): string => formatMoment(timeMs, policy);
  const outcome = outcomeOf(trip);
  const startMs = Date.parse(trip.startedAt ?? trip.requestedAt);
  const endMs = trip.state === 'ended' && trip.endedAt ? Date.parse(trip.endedAt) : null;
  const costKnown = endMs !== null && outcome !== 'unconfirmed';
  const remarks = remarksOn(trip, { moment, money: amountText });
  const payment = moneyLinesOf(trip).map(({ label, amount }): [string, Content] => [
    label,
    amountText(amount),
  ]);

  return {
    title: 'Receipt',
    reference: referenceOf(trip.id),
    body: html`<p class="state">
        <strong
          >${costKnown && `${amountText(netCostOf(trip))} · `}${OUTCOME_LABELS[outcome]}</strong
        >
        ${OUTCOME_EXPLANATIONS[outcome]}
      </p>
      ${facts('Trip', [
        ...insuredFacts(trip),
        ['From', trip.state !== 'failed' && moment(startMs)],
        ['To', endMs !== null && moment(endMs)],
        ['Duration', endMs !== null && formatDuration(endMs - startMs)],
        ['Terms version', typed(trip.termsVersion)],
        ['Charged on', trip.paid && moment(Date.parse(trip.paid.at))],
      ])}
      ${endMs !== null && Number(trip.amount) > 0 && working(trip, endMs - startMs)}
      ${facts('Payment', payment, 'sums')}
      ${remarks.map(({ title, body }) => html`<p><b>${title}</b><br />${body && typed(body)}</p>`)}`,
  };
}
