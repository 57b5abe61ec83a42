import * as z from 'zod/mini';
import { DELETION_STATUSES, deletionRequest } from './account';
import { calendarDate, id, instant } from './common';

/** `finance` reads money alone. `read` reads everything, money included. The others write. */
export const SCOPES = ['read', 'finance', 'underwrite', 'support', 'administer'] as const;
export type Scope = (typeof SCOPES)[number];

export const EVENT_TYPES = [
  'vehicle.submitted',
  'vehicle.deleted',
  'session.started',
  'session.renewed',
  'session.ended',
  'session.failed',
  'charge.settled',
  'charge.credited',
  'charge.charged_back',
  'deletion.requested',
  'deletion.withdrawn',
  'case.opened',
  'case.resolved',
  'rider.held',
  'rider.released',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const AUDIT_ACTIONS = [
  'vehicle.approved',
  'vehicle.rejected',
  'vehicle.suspended',
  'vehicle.repriced',
  'session.ended',
  'session.credited',
  'session.evidence_read',
  'rider.held',
  'rider.released',
  'rider.signed_out',
  'rider.review_code_created',
  'rider.review_code_used',
  'rider.review_code_revoked',
  'rider.email_changed',
  'rider.exported',
  'rider.closed',
  'rider.reopened',
  'case.resolved',
  'identity.read',
  'photo.read',
  'config.changed',
  'webhook.set',
  'webhook.removed',
  'key.created',
  'key.revoked',
] as const;

export const auditEntry = z.object({
  id,
  at: instant,
  /** Null for what concerns the review code, which takes no key. */
  keyId: z.nullable(id),
  action: z.enum(AUDIT_ACTIONS),
  subjectId: z.nullable(id),
  detail: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const deletionStatus = z.enum(
  DELETION_STATUSES,
  `Use one of ${DELETION_STATUSES.join(', ')}.`,
);

export const trackedDeletion = z.object({
  ...deletionRequest.shape,
  erasedAt: z.nullable(instant),
  /** True from the erasure of a rider who had cover until their records are purged. */
  recordsKept: z.boolean(),
  /** False when staff have asked that the rider get no e-mail at all. */
  notify: z.boolean(),
});
export type TrackedDeletion = z.infer<typeof trackedDeletion>;

/** Strict, because a misspelt `notify` that was ignored would e-mail someone who has died. */
export const accountClosing = z.strictObject({ notify: z.optional(z.boolean()) });

const MOMENT_MESSAGE = 'Use ISO 8601 with Z or an offset, such as 2027-06-01T14:30+02:00.';
const BOUND_MESSAGE = `${MOMENT_MESSAGE} A date alone is midnight in the insurer’s time zone.`;

/** Puts back the plus sign that an unescaped query turns into a space, and adds missing seconds. */
function toIsoMoment(typed: string): string {
  return typed
    .trim()
    .toUpperCase()
    .replace(/^(\d{4}-\d\d-\d\d) /, '$1T')
    .replace(/ [ +]?(?=\d\d:\d\d$)/, '+')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
}

/** A moment as a person types it: the seconds may be left out, the offset may not. */
export const typedMoment = z.pipe(
  z.string(MOMENT_MESSAGE).check(z.overwrite(toIsoMoment)),
  z.iso.datetime({ offset: true, error: MOMENT_MESSAGE }),
);

const bound = z
  .union([calendarDate, typedMoment], BOUND_MESSAGE)
  .check(z.refine((text) => text >= '1971' && text < '9999', 'Use a year from 1971 to 9998.'));

/** Spread into a query schema. A period includes `from` and excludes `to`. */
export const periodQuery = { from: z.optional(bound), to: z.optional(bound) };
