import type { Session } from '../../src/lib/contract/session';
import { referenceOf } from '../../src/lib/domain/session';
import { html, typed, type Content } from './html';

/** Who and what was covered, as they were when the trip started. */
export function insuredFacts(trip: Session): [string, Content][] {
  return [
    ['Holder', typed(trip.holderName)],
    ['Vehicle', html`${typed(trip.make)} ${typed(trip.model)}`],
    ['Plate', html`<span class="plate">${typed(trip.plate)}</span>`],
    ['Reference', referenceOf(trip.id)],
  ];
}
