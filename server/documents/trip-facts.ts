import type { Session } from '../../src/lib/contract/session';
import { fromDecimal } from '../../src/lib/domain/money';
import { referenceOf } from '../../src/lib/domain/session';
import type { Terms } from '../policy/policy';
import { html, typed, type Content, type Html } from './html';
import { amountText } from './page';

/** Who and what was covered, as they were when the trip started. */
export function insuredFacts(trip: Session): [string, Content][] {
  const { declaredValue: value, declaredValueCurrency: currency } = trip;
  return [
    ['Holder', typed(trip.holderName)],
    ['Vehicle', html`${typed(trip.make)} ${typed(trip.model)}`],
    ['Year', trip.year],
    ['Plate', html`<span class="plate">${typed(trip.plate)}</span>`],
    ['Sum insured', value && currency ? amountText(fromDecimal(value, currency)) : 'Unknown'],
    ['Reference', referenceOf(trip.id)],
  ];
}

export function termsSummary({ covered, notCovered }: Terms): Html {
  const list = (title: string, items: string[]): Html | false =>
    items.length > 0 &&
    html`<section>
      <h2>${title}</h2>
      <ul>
        ${items.map((item) => html`<li>${typed(item)}</li>`)}
      </ul>
    </section>`;
  return html`<div class="columns">
    ${list('Included', covered)} ${list('Not included', notCovered)}
  </div>`;
}
