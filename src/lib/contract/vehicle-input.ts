import * as z from 'zod/mini';
import { VEHICLE_STATUSES, VEHICLE_TYPES } from '../domain/vehicle';
import { decimal, id } from './common';
import { identifier, line, wholeNumber } from './fields';

/** The shape of a vehicle. The rules that depend on the insurer are `eligibilityIssues`. */
export const vehicleInput = z.object({
  type: z.enum(VEHICLE_TYPES, 'Choose motorcycle or classic car.'),
  make: line('the make', 60),
  model: line('the model', 80),
  year: wholeNumber('Enter the year in full, such as 1967.', 1885, 9999),
  plate: identifier('the plate', 24),
  vin: identifier('the VIN or frame number', 40),
  engineCc: wholeNumber('Enter the engine size in cc, or 0 if it is electric.', 0, 30_000),
  /** In the insurer's currency. The app makes this from what was typed, with `readTypedAmount`. */
  declaredValue: z.pipe(z.string('Enter the declared value.').check(z.trim()), decimal),
});
export type VehicleInput = z.output<typeof vehicleInput>;

/** With an `id` of the caller's making, sending it again cannot add the vehicle twice. */
export const newVehicle = z.extend(vehicleInput, { id: z.optional(id) });
export type NewVehicle = z.output<typeof newVehicle>;

export const vehicleEdit = z.extend(z.partial(vehicleInput), {
  /** The status that the rider saw. An edit then cannot wipe a rejection that they have not read. */
  seenStatus: z.optional(z.enum(VEHICLE_STATUSES)),
});
export type VehicleEdit = z.output<typeof vehicleEdit>;
