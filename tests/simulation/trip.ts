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
  /** When the server heard from a phone that had shown it, before any abandon voided it. */
  confirmedAtMs = Infinity;
  /** When an abandon came first. It voids the trip, at once or by the outcome of its case. */
  abandonedAtMs?: number;
  voided = false;
  wasAccepted = false;
  taps: Tap[] = [];
  /** The offs and the insurer's ends that reached the server. None is dated after its arrival. */
  ends: { by: 'rider' | 'insurer'; datedMs: number; receivedMs: number }[] = [];
  /** The most that it may cost, after credits, outside refunds and chargebacks. */
  ceilingMinor = Infinity;
  waived = false;
  /** At any time. A later outcome may waive it, and then the charge is refunded. */
  billedByInsurer = false;
  confirmedTo = new Set<Phone>();
  endKnownTo = new Set<Phone>();
  shownOnBy = new Set<Phone>();

  private readonly cases = { hadCase: false, offRefused: false, firstOutcomeAtMs: Infinity };

  get confirmed(): boolean {
    return this.confirmedAtMs < Infinity;
  }

  /** What the insurer has decided about the trip, those that it renews and those that renew it. */
  get tour(): WitnessedTrip['cases'] {
    return this.renewalOf?.tour ?? this.cases;
  }

  /** Itself, then the sessions that it renews. Whatever ends one of those reaches it too. */
  get lineage(): WitnessedTrip[] {
    return [this, ...(this.renewalOf?.lineage ?? [])];
  }
}
