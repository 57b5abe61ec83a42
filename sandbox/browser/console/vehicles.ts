import type { Page } from '../../../src/lib/contract/common';
import type { ReviewedVehicle } from '../../../src/lib/contract/review';
import { insurer } from './calls';
import { el, note, section, type Panel } from './dom';
import { vehicleReview, type VehicleReview } from './vehicle-review';

async function readAll(cursor?: string): Promise<ReviewedVehicle[]> {
  const query = new URLSearchParams({ limit: '200', ...(cursor && { cursor }) });
  const { items, nextCursor } = await insurer<Page<ReviewedVehicle>>('GET', `/vehicles?${query}`);
  return nextCursor ? [...items, ...(await readAll(nextCursor))] : items;
}

const pendingLast = (a: ReviewedVehicle, b: ReviewedVehicle): number =>
  Number(a.status === 'pending') - Number(b.status === 'pending');

/** A new vehicle goes on top, and none moves when it is decided: the next would take its place. */
export function vehiclesPanel(): Panel {
  const empty = note('Add a vehicle in the app, then approve it here.');
  const list = el('div', { className: 'list' }, empty);
  const reviews = new Map<string, VehicleReview>();
  let reads = 0;
  return {
    element: section('Vehicles', list),
    async refresh() {
      const read = (reads += 1);
      const vehicles = await readAll();
      if (read !== reads) return;
      const ids = new Set(vehicles.map(({ id }) => id));
      for (const [id, { element }] of reviews) {
        if (!ids.has(id) && reviews.delete(id)) element.remove();
      }
      for (const vehicle of vehicles.sort(pendingLast)) {
        const review = reviews.get(vehicle.id) ?? vehicleReview(vehicle);
        review.show(vehicle);
        if (!reviews.has(vehicle.id)) list.prepend(review.element);
        reviews.set(vehicle.id, review);
      }
      empty.hidden = vehicles.length > 0;
    },
  };
}
