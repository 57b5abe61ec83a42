import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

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
export const CHARGE_STATUSES = ['pending', 'paid', 'declined'] as const;

export const AUTO_OFF_AFTER_MS = 72 * HOUR_MS;
export const AUTO_OFF_WARNING_MS = HOUR_MS;

/** An end or an abandon that arrives later than this could be back-dated. */
const LATE_AFTER_MS = 15 * MINUTE_MS;

/** A second late abandon within this time suspends the vehicle. */
export const LATE_ABANDON_WINDOW_MS = 30 * DAY_MS;

export function isLate(effectiveAtMs: number, receivedAtMs: number): boolean {
  return receivedAtMs - effectiveAtMs > LATE_AFTER_MS;
}

export function hasRunOut(startedAtMs: number, nowMs: number): boolean {
  return nowMs >= startedAtMs + AUTO_OFF_AFTER_MS;
}

/** When cover ends for an off made at `offAtMs`: never before the start, nor after auto-off. */
export function endOfCover(startedAtMs: number, offAtMs: number): number {
  return Math.min(Math.max(offAtMs, startedAtMs), startedAtMs + AUTO_OFF_AFTER_MS);
}

/** What the server knows of a session when an abandon reaches it. */
export interface AbandonFacts {
  failed: boolean;
  endedByRider: boolean;
  seen: boolean;
}

/** Cover that a phone has shown as on is paid for, so abandoning it only ends it. */
export function abandonOutcome(facts: AbandonFacts): 'unchanged' | 'end' | 'fail' {
  if (facts.failed || facts.endedByRider) return 'unchanged';
  return facts.seen ? 'end' : 'fail';
}

/** Short enough to read out over the phone. */
export function referenceOf(sessionId: string): string {
  return sessionId.slice(0, 13).toUpperCase();
}
