import * as z from 'zod/mini';
import { DETAILS, FLAGS } from '../domain/review';
import { VEHICLE_STATUSES } from '../domain/vehicle';
import { profile } from './account';
import { currencyCode, decimal, id, instant } from './common';
import { line } from './fields';
import { vehicle } from './vehicle';

/** The rider's identity. `email` and `phone` are null once the rider has been erased. */
export const holder = z.object({
  ...z.omit(profile, { userId: true, completed: true }).shape,
  email: z.nullable(z.string()),
  phone: z.nullable(z.string()),
});
export type Holder = z.infer<typeof holder>;

const lastApproved = z.object({
  /** When it was approved, or had its rates changed while approved. */
  at: instant,
  hourlyRate: decimal,
  dailyCap: decimal,
  currency: currencyCode,
  /** Each detail that has changed since. A replaced photo is kept only if a trip began with it. */
  differences: z.array(z.object({ field: z.enum(DETAILS), was: z.string(), now: z.string() })),
});
export type LastApproved = z.infer<typeof lastApproved>;

export const reviewedVehicle = z.object({
  ...vehicle.shape,
  submittedAt: instant,
  deletedAt: z.nullable(instant),
  /** Null until the rider has completed a profile. */
  holder: z.nullable(holder),
  flags: z.array(z.enum(FLAGS)),
  lastApproved: z.nullable(lastApproved),
});
export type ReviewedVehicle = z.infer<typeof reviewedVehicle>;

export const vehicleFilter = z.object({
  status: z.optional(z.enum(VEHICLE_STATUSES, `Use one of ${VEHICLE_STATUSES.join(', ')}.`)),
  userId: z.optional(id),
  plate: z.optional(line('a plate', 40)),
});

const revision = z.int('Send the revision that you read, as a number.');
const rates = { hourlyRate: decimal, dailyCap: decimal, currency: currencyCode };

export const ratesInput = z.object({ ...rates, revision: z.optional(revision) });
export type RatesInput = z.output<typeof ratesInput>;

export const decisionInput = z.discriminatedUnion(
  'status',
  [
    z.object({
      status: z.literal('approved'),
      ...rates,
      revision,
      /** Approves it although another rider still holds its make and frame number. */
      allowSharedFrame: z.optional(z.boolean('Use true or false.')),
    }),
    z.object({
      status: z.enum(['rejected', 'suspended']),
      reason: line('a reason', 500),
      revision: z.optional(revision),
    }),
  ],
  'Choose approved, rejected or suspended.',
);
export type Decision = z.output<typeof decisionInput>;
