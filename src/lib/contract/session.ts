import * as z from 'zod/mini';
import { CHARGE_STATUSES, END_REASONS, SESSION_STATES } from '../domain/session';
import { VEHICLE_TYPES } from '../domain/vehicle';
import { currencyCode, decimal, id, instant } from './common';

/** What the rider saw on confirming. The session keeps it whatever changes later. */
export const quote = z.object({
  hourlyRate: decimal,
  dailyCap: decimal,
  currency: currencyCode,
  termsVersion: z.string('Give the version of the terms.'),
});
export type Quote = z.infer<typeof quote>;

export const session = z.object({
  id,
  vehicleId: id,
  userId: id,
  state: z.enum(SESSION_STATES),
  requestedAt: instant,
  startedAt: z.nullable(instant),
  endedAt: z.nullable(instant),
  autoOffAt: z.nullable(instant),
  endReason: z.nullable(z.enum(END_REASONS)),
  /** Null for an activation that was abandoned before its upload arrived. */
  photoFrontUrl: z.nullable(z.string()),
  photoRearUrl: z.nullable(z.string()),
  ...quote.shape,
  /** Zero until the session has ended. */
  billedHours: z.int(),
  amount: decimal,
  chargeId: z.nullable(z.string()),
  chargeStatus: z.nullable(z.enum(CHARGE_STATUSES)),
  /** Money taken beyond `amount`, after a late off or an abandon lowered the bill. */
  refund: z.nullable(z.object({ amount: decimal, status: z.enum(['pending', 'refunded']) })),
  /** The holder and the vehicle as they were when the session started. */
  holderName: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES),
  make: z.string(),
  model: z.string(),
  plate: z.string(),
  vin: z.string(),
  /** A bearer token that can end this session and do nothing else. Null once it is closed. */
  endToken: z.nullable(z.string()),
});
export type Session = z.infer<typeof session>;
