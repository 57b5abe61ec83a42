import * as z from 'zod/mini';
import { VEHICLE_STATUSES, VEHICLE_TYPES } from '../domain/vehicle';
import { currencyCode, decimal, id } from './common';

export const vehicle = z.object({
  id,
  userId: id,
  type: z.enum(VEHICLE_TYPES),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  plate: z.string(),
  vin: z.string(),
  engineCc: z.int(),
  declaredValue: decimal,
  declaredValueCurrency: currencyCode,
  registrationPhotoUrl: z.string(),
  status: z.enum(VEHICLE_STATUSES),
  /** The insurer's reason for a rejection or a suspension. */
  rejectionReason: z.nullable(z.string()),
  /** Null until the vehicle has been approved. */
  hourlyRate: z.nullable(decimal),
  dailyCap: z.nullable(decimal),
  currency: currencyCode,
  /** Null unless the vehicle is approved. */
  termsVersion: z.nullable(z.string()),
  /** Rises with each edit and each decision. */
  revision: z.int(),
});
export type Vehicle = z.infer<typeof vehicle>;
