import { comparisonKey } from './text';
import { HOUR_MS, MINUTE_MS } from './time';

/**
 * `activating` and `ending` exist only on a phone, while it waits for the server. `scheduled` is a
 * renewal that has yet to start.
 */
export const SESSION_STATES = [
  'activating',
  'scheduled',
  'active',
  'ending',
  'ended',
  'failed',
] as const;
export const END_REASONS = ['rider', 'auto_off', 'insurer'] as const;
export const LATE_OFF_STATUSES = ['in_review', 'refused'] as const;
export const REVIEW_SUBJECTS = ['off', 'abandon'] as const;
export const REVIEW_STATUSES = ['open', 'accepted', 'refused'] as const;
export const DOUBT_KINDS = ['late_off', 'late_abandon', 'unconfirmed'] as const;

/** What a new session is given. One that exists has its own `autoOffAt`. */
export const AUTO_OFF_AFTER_MS = 72 * HOUR_MS;

/** An end or an abandon that arrives later than this could be back-dated. */
const LATE_AFTER_MS = 15 * MINUTE_MS;

export function isLate(effectiveAtMs: number, receivedAtMs: number): boolean {
  return receivedAtMs - effectiveAtMs > LATE_AFTER_MS;
}

/** Short enough to read out over the phone. */
export function referenceOf(sessionId: string): string {
  return sessionId.slice(0, 13).toUpperCase();
}

/** The range of session ids that a reference, or a whole id, stands for. Null if it is neither. */
export function idsOfReference(typed: string): { first: string; last: string } | null {
  const digits = comparisonKey(typed).toLowerCase();
  if (!/^([0-9a-f]{12}|[0-9a-f]{32})$/.test(digits)) return null;
  return { first: digits.padEnd(32, '0'), last: digits.padEnd(32, 'f') };
}
