import * as z from 'zod/mini';
import { idsOfReference } from '../domain/session';
import { periodQuery, typedMoment } from './back-office';
import { id, instant } from './common';
import { line } from './fields';
import { PAYMENT_STATUSES } from './payment';
import { holder } from './review';
import { session } from './session';

/** Without the `endToken`, which is the rider's. */
export const insuredSession = z.object({
  ...z.omit(session, { endToken: true }).shape,
  /** The document as it was when the session started. */
  registrationPhotoUrl: z.nullable(z.string()),
  seenAt: z.nullable(instant),
  /** When the database was found to have lost time while the session was open. */
  restoredAt: z.nullable(instant),
  deviceEndedAt: z.nullable(instant),
  endReceivedAt: z.nullable(instant),
  abandonedAt: z.nullable(instant),
  late: z.boolean(),
});
export type InsuredSession = z.infer<typeof insuredSession>;

const sessionTransition = z.object({
  at: instant,
  subject: z.string(),
  event: z.string(),
  detail: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
});
export type SessionTransition = z.infer<typeof sessionTransition>;

export const sessionRecord = z.object({
  ...insuredSession.shape,
  /** As they were when the session started, with today's e-mail and phone. */
  holder: z.nullable(holder),
  transitions: z.array(sessionTransition),
});
export type SessionRecord = z.infer<typeof sessionRecord>;

const plate = line('a plate', 40);
const STORED_STATES = ['scheduled', 'active', 'ended', 'failed'] as const;

export const sessionFilter = z.object({
  vehicleId: z.optional(id),
  userId: z.optional(id),
  plate: z.optional(plate),
  reference: z.optional(
    line('a reference', 60).check(
      z.refine(
        (typed) => idsOfReference(typed) !== null,
        'Use a reference as on a receipt, such as 1A2B3C4D-5E6F.',
      ),
    ),
  ),
  state: z.optional(z.enum(STORED_STATES, `Use one of ${STORED_STATES.join(', ')}.`)),
  chargeStatus: z.optional(z.enum(PAYMENT_STATUSES, `Use one of ${PAYMENT_STATUSES.join(', ')}.`)),
  late: z.optional(z.literal('true', 'Use true, or leave it out.')),
  ...periodQuery,
});
export type SessionFilter = z.infer<typeof sessionFilter>;

/** The rider reads the reason. */
export const insurerEnd = z.object({ reason: line('a reason', 500) });

export const coverageQuery = z.object({ plate, at: z.optional(typedMoment) });

export const coverage = z.object({
  covered: z.boolean(),
  /** The newest of the matches. */
  sessionId: z.nullable(id),
  /** Each session that covered the plate then. Two riders may have registered one vehicle. */
  matches: z.array(z.object({ sessionId: id, plate: z.string(), confirmed: z.boolean() })),
});
export type Coverage = z.infer<typeof coverage>;
