import { PROBLEMS, type ProblemCode } from '../contract/problems';
import { formatMoney, fromDecimal } from '../domain/money';
import type { VehicleType } from '../domain/vehicle';

export const VEHICLE_TYPE_NAMES: Record<VehicleType, string> = {
  motorcycle: 'Motorcycle',
  classic_car: 'Classic car',
};

export function problemText(code: ProblemCode): string {
  return PROBLEMS[code][1];
}

export function count(amount: number, noun: string): string {
  return `${amount} ${noun}${amount === 1 ? '' : 's'}`;
}

/** An amount as the API writes it. */
export function formatAmount(amount: string, currency: string): string {
  return formatMoney(fromDecimal(amount, currency));
}

export function vehicleName({ make, model }: { make: string; model: string }): string {
  return `${make} ${model}`;
}

/** Two of one model differ only by their plates. */
export function vehicleWithPlate(vehicle: { make: string; model: string; plate: string }): string {
  return `${vehicleName(vehicle)} (${vehicle.plate})`;
}
