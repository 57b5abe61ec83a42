import * as z from 'zod/mini';
import type { FieldIssue } from '../domain/field-issue';

/** Every refusal that the API makes: its HTTP status, and its wording for users. */
export const PROBLEMS = {
  bad_request: [400, 'The request could not be read.'],
  unauthorized: [401, 'Sign in again to continue.'],
  scope_missing: [403, 'This key may not do that.'],
  not_found: [404, 'That could not be found.'],
  too_large: [413, 'That is too large to send.'],
  unsupported_media_type: [415, 'That content type is not accepted here.'],
  invalid_input: [422, 'Some details need correcting.'],
  rate_limited: [429, 'Too many attempts.'],
  internal: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'The service is unavailable right now. Try again in a moment.'],

  code_invalid: [400, 'That code is wrong or has expired.'],
  code_locked: [429, 'Too many wrong codes.'],
  confirmation_required: [403, 'Confirm that it is you, with a code by e-mail.'],
  email_taken: [409, 'That address has an account of its own. Use another address.'],
  deletion_begun: [409, 'Erasure has begun, and can no longer be stopped.'],

  vehicle_duplicate: [409, 'You already have a vehicle of this make with this frame number.'],
  vehicle_limit: [409, 'You have reached the limit of vehicles. Remove one first.'],
  vehicle_not_editable: [409, 'A vehicle can be edited only while it is pending or rejected.'],
  vehicle_covered: [409, 'Switch this vehicle’s cover off first.'],
  vehicle_changed: [409, 'The vehicle changed after you read it. Review it again.'],
  frame_held: [409, 'Another rider still holds a vehicle of this make with this frame number.'],
  case_resolved: [409, 'This case is already resolved, with another outcome.'],
  several_holds: [409, 'This rider has several holds. Lift each by its id.'],
  rider_erased: [409, 'This rider’s account has been erased.'],
  terms_missing: [409, 'Publish the terms before approving a vehicle.'],
  terms_published: [409, 'That version of the terms is published. Give changed terms a new one.'],

  vehicle_pending: [409, 'Awaiting approval'],
  vehicle_rejected: [409, 'Rejected by the insurer'],
  vehicle_suspended: [409, 'Suspended by the insurer'],
  profile_incomplete: [409, 'Complete your profile'],
  licence_expired: [409, 'Update your licence'],
  payment_declined: [409, 'An earlier trip is still unpaid.'],
  card_required: [409, 'Add a payment method'],
  deletion_requested: [409, 'You have asked to delete your account'],
  app_outdated: [409, 'Update the app to switch cover on.'],
  already_covered: [409, 'Cover is already on for this vehicle.'],
  on_hold: [409, 'Your account is on hold. Contact the insurer.'],
  cover_paused: [409, 'The insurer has paused new cover'],
  cover_not_running: [409, 'This cover is no longer on. Switch it on again.'],
  renewal_too_early: [409, 'Cover can be renewed only in its last 24 hours.'],
  already_renewed: [409, 'This cover has already been renewed.'],
  plate_ambiguous: [409, 'Different plates fit. Write it with its spaces and hyphens.'],
  quote_changed: [409, 'The rate or the terms have changed. Check them, then confirm again.'],
  photo_reused: [409, 'A photo was already used for another trip. Take new ones.'],
  session_id_taken: [409, 'This session id was already used for something else.'],

  card_not_verified: [409, 'The card could not be verified. Try again, or use another card.'],
  card_expired: [409, 'This card has expired. Use another card.'],
  card_limit: [409, 'You have reached the limit of cards. Remove one first.'],
  not_billed: [409, 'This trip has not been billed, so there is nothing to credit.'],
  credit_too_large: [409, 'That is more than is left to credit.'],
  credit_id_taken: [409, 'This id was already used for another credit.'],
  last_card: [409, 'Add another card first: cover is running or a payment is due.'],
  cover_running: [409, 'Switch cover off first.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ProblemCode = keyof typeof PROBLEMS;

/** An RFC 9457 problem document. `code` is open, since a phone can be older than its server. */
export const problem = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.optional(z.array(z.object({ field: z.string(), message: z.string() }))),
});
export type Problem = z.infer<typeof problem>;

export function problemFor(code: ProblemCode, issues: FieldIssue[] = []): Problem {
  const [status, title] = PROBLEMS[code];
  const type = `urn:pay-per-use-vehicle:problem:${code}`;
  if (issues.length === 0) return { type, title, status, code, detail: title };
  const detail = issues.map(({ field, message }) => `${field}: ${message}`).join(' ');
  return { type, title, status, code, detail, errors: issues };
}
