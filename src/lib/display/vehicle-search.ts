import type { Vehicle } from '../contract/vehicle';
import { plateKey } from '../domain/plate';

/** "Citroen" finds a Citroën, and a plate is found however it is spaced. */
const searchKey = (text: string): string =>
  plateKey(text.normalize('NFD').replace(/[\u0300-\u036f]/g, ''));

/** Those whose make, model, year, plate and frame number hold every typed word between them. */
export function searchVehicles(vehicles: Vehicle[], typed: string): Vehicle[] {
  const words = typed.split(/\s+/).map(searchKey).filter(Boolean);
  if (words.length === 0) return vehicles;
  return vehicles.filter(({ make, model, year, plate, vin }) => {
    const keys = [`${make}${model}`, String(year), plate, vin].map(searchKey);
    return words.every((word) => keys.some((key) => key.includes(word)));
  });
}
