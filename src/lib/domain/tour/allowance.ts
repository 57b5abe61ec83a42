import type { DOUBT_KINDS } from '../session';
import { DAY_MS, MINUTE_MS } from '../time';
import type { TourSession } from './tour';

export const DEFAULT_ALLOWANCE_DAYS = 6;
export const ALLOWANCE_WINDOW_MS = 365 * DAY_MS;
/** By now a phone that got its reply has shown the cover, and one that did not has given it up. */
export const UNCONFIRMED_AFTER_MS = 5 * MINUTE_MS;
/** Counted from the trip's start. */
const DOUBT_DEADLINE_MS = 30 * DAY_MS;

/** Worth is counted in millionths of a daily cap, so that it adds up across rates and currencies. */
export const WORTH_OF_A_DAY = 1_000_000;

/** Something that took money off a bill on the rider's word alone. */
export interface Doubt {
  sessionId: string;
  kind: (typeof DOUBT_KINDS)[number];
  atMs: number;
  worth: number;
  /** False if it went to the insurer instead, or the allowance has been restarted since. */
  counted: boolean;
}

export interface Allowance {
  /** In daily caps. Null if the insurer has lifted the limit. */
  allowanceDays: number | null;
  /** For all of the rider's vehicles. */
  doubts: Doubt[];
}

export function worthOf({ rates }: TourSession, savedMinor: number): number {
  return Math.floor((savedMinor * WORTH_OF_A_DAY) / rates.dailyCap.minor);
}

export function fits({ allowanceDays, doubts }: Allowance, worth: number, nowMs: number): boolean {
  const used = doubts
    .filter(({ counted, atMs }) => counted && atMs > nowMs - ALLOWANCE_WINDOW_MS)
    .reduce((sum, doubt) => sum + doubt.worth, 0);
  return allowanceDays === null || used + worth <= allowanceDays * WORTH_OF_A_DAY;
}

export function isTooOld({ period }: TourSession, receivedAtMs: number): boolean {
  return receivedAtMs - period.startedAtMs > DOUBT_DEADLINE_MS;
}

/** A withheld trip's doubt lasts only while it stands as it did. A late off's is there to stay. */
export function withoutDoubtOfWithholding(doubts: Doubt[], sessionId: string): Doubt[] {
  return doubts.filter((doubt) => doubt.sessionId !== sessionId || doubt.kind === 'late_off');
}
