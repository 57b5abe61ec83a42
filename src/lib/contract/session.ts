import * as z from 'zod/mini';
import {
  END_REASONS,
  LATE_OFF_STATUSES,
  REVIEW_STATUSES,
  REVIEW_SUBJECTS,
  SESSION_STATES,
} from '../domain/session';
import { VEHICLE_TYPES } from '../domain/vehicle';
import { currencyCode, decimal, id, instant } from './common';
import { taxRate } from './insurer';
import { payment } from './payment';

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
  /** Why the insurer ended this cover, or cancelled this renewal. */
  insurerReason: z.nullable(z.string()),
  /** False until a phone has shown the cover as on or switched it off, and again after a restore. */
  confirmed: z.boolean(),
  /** A phone has shown it or switched it off, so no abandon changes it. A restore leaves this true. */
  everConfirmed: z.boolean(),
  /** It ended unconfirmed, so `amount` is zero until a phone or the insurer has it billed. */
  billWithheld: z.boolean(),
  /** The session that takes over at `autoOffAt`, or took over then. */
  renewal: z.nullable(z.object({ id, startsAt: instant })),
  /** The session that this one renews. A renewal that is `failed` was cancelled. */
  renewalOf: z.nullable(id),
  /** An earlier off that went to the insurer, and has not changed the trip. */
  lateOff: z.nullable(z.object({ offAt: instant, status: z.enum(LATE_OFF_STATUSES) })),
  /** The off or the abandon that went to the insurer, and how that case stands. */
  review: z.nullable(z.object({ of: z.enum(REVIEW_SUBJECTS), status: z.enum(REVIEW_STATUSES) })),
  /** Null for an activation that was abandoned before its upload arrived. */
  photoFrontUrl: z.nullable(z.string()),
  photoRearUrl: z.nullable(z.string()),
  ...quote.shape,
  /** Zero until the session has ended. */
  billedHours: z.int(),
  amount: decimal,
  ...payment.shape,
  /** The holder and the vehicle as they were when the session started. */
  holderName: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES),
  make: z.string(),
  model: z.string(),
  plate: z.string(),
  vin: z.string(),
  /** These four are null where they are not known, which only a trip from before 3.0.0 can be. */
  year: z.nullable(z.int()),
  engineCc: z.nullable(z.int()),
  /** The sum insured. */
  declaredValue: z.nullable(decimal),
  declaredValueCurrency: z.nullable(currencyCode),
  /** The premium tax that the session started with, and how much of its cost that is. */
  tax: z.nullable(z.object({ ...taxRate.shape, amount: decimal })),
  /** A bearer token that can end this session and do nothing else. Null once it is closed. */
  endToken: z.nullable(z.string()),
});
export type Session = z.infer<typeof session>;

/** The reply to a seen or an abandon. Null if no upload with that id has arrived, and none will start. */
export const reportedSession = z.object({ session: z.nullable(session) });

/** The running session after a request to renew it, with the whole of the session that follows. */
export const renewedSession = z.object({
  ...session.shape,
  renewalSession: z.nullable(session),
});
