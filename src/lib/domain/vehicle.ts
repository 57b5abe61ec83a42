import type { FieldIssue } from './field-issue';
import { formatMoney, type Money } from './money';
import { yearOf, type CalendarDate } from './time';

export const VEHICLE_TYPES = ['motorcycle', 'classic_car'] as const;
export const VEHICLE_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

/** Home carries all of a rider's vehicles in one reply. */
export const MAX_VEHICLES = 100;

const MINIMUM_ENGINE_CC = 600;
const MINIMUM_CLASSIC_AGE = 30;

export function isEditable(status: VehicleStatus): boolean {
  return status === 'pending' || status === 'rejected';
}

/** `declaredValue` and `threshold` are both in the insurer's currency. */
export function eligibilityIssues(
  vehicle: { type: VehicleType; year: number; engineCc: number; declaredValue: Money },
  threshold: Money,
  today: CalendarDate,
): FieldIssue[] {
  const thisYear = yearOf(today);
  if (vehicle.type === 'classic_car') {
    const newest = thisYear - MINIMUM_CLASSIC_AGE;
    const message = `A classic car must be at least ${MINIMUM_CLASSIC_AGE} years old: built in ${newest} or earlier.`;
    return vehicle.year > newest ? [{ field: 'year', message }] : [];
  }
  // Next year's models go on sale this year.
  if (vehicle.year > thisYear + 1)
    return [{ field: 'year', message: 'This year is in the future.' }];
  if (vehicle.engineCc >= MINIMUM_ENGINE_CC || vehicle.declaredValue.minor > threshold.minor) {
    return [];
  }
  const message = `A motorcycle needs an engine of at least ${MINIMUM_ENGINE_CC} cc or a declared value above ${formatMoney(threshold, 'en')}.`;
  return [{ field: 'engineCc', message }];
}
