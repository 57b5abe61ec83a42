import type { Quote } from '../../src/lib/contract/session';
import type { Phone } from './phone';

// The rules are worked out here afresh, so that a fault in src/lib/domain cannot vouch for itself.
const HOUR_MS = 3_600_000;
export const LONGEST_MS = 72 * HOUR_MS;
/** Real time passes between an act and our reading of the clock. */
export const SLACK_MS = 5000;

/** An amount as the API or a sentence writes it. */
export const minorOf = (written: string): number => Number(written.replace(/\D/g, ''));

export function price({ hourlyRate, dailyCap }: Quote, durationMs: number): number {
  const hours = Math.max(1, Math.ceil(durationMs / HOUR_MS));
  return Math.min(hours * minorOf(hourlyRate), Math.ceil(hours / 24) * minorOf(dailyCap));
}

export interface Tap {
  atMs: number;
  clockKnown: boolean;
  /** The phone said "ending", which is a promise that the off will not be lost. */
  promised: boolean;
}

/** What the witness has seen happen to one session. */
export class WitnessedTrip {
  quote?: Quote;
  renewalOf?: WitnessedTrip;
  /** The server heard from a phone that had shown it, before any abandon. */
  confirmed = false;
  /** An abandon came first. */
  voided = false;
  taps: Tap[] = [];
  /** The offs that reached the server: each at the earlier of its own time and its arrival. */
  offsAtMs: number[] = [];
  insurerEndsAtMs: number[] = [];
  /** The most that it may cost, after credits, outside refunds and chargebacks. */
  ceilingMinor = Infinity;
  waived = false;
  confirmedTo = new Set<Phone>();
  endKnownTo = new Set<Phone>();
  shownOnBy = new Set<Phone>();

  /** Itself, then the sessions that it renews. Whatever ends one of those reaches it too. */
  get lineage(): WitnessedTrip[] {
    return [this, ...(this.renewalOf?.lineage ?? [])];
  }
}
