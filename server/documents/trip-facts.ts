import type { Session } from '../../src/lib/contract/session';
import { fromDecimal } from '../../src/lib/domain/money';
import { referenceOf } from '../../src/lib/domain/session';
import { html, typed, type Content } from './html';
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
