import type { Session } from '../../src/lib/contract/session';
import type { CoverDeed } from '../../src/lib/wording/buttons';
import type { DisplayedCover } from '../../src/lib/cover/displayed';
import type { Exchange } from './network';
import type { Phone } from './phone';
import { LONGEST_MS, SLACK_MS, WitnessedTrip } from './trip';

const ASK_AFTER_MS = 15 * 60_000;

/** Watches the riders' switches and the wire, and keeps the list of broken promises. */
export class Witness {
  readonly broken = new Set<string>();
  private readonly trips = new Map<string, WitnessedTrip>();

  /** The reasons of the holds that the insurer has placed and not lifted. */
  readonly holds = new Set<string>();
  /** When the insurer decided for the rider, which restarts the allowance. */
  readonly restartsAtMs: number[] = [];
  /** The offs and abandons that went to the insurer. */
  readonly referrals: { session: Session; atMs: number }[] = [];
  readonly pressed = new Set<CoverDeed>();

  constructor(
    readonly trueNow: () => number,
    readonly allowanceDays: number,
  ) {}

  trip(id: string): WitnessedTrip {
    const trip = this.trips.get(id) ?? new WitnessedTrip();
    this.trips.set(id, trip);
    return trip;
  }

  require(holds: unknown, promise: string): void {
    if (!holds) this.broken.add(promise);
  }

  private confirm(trip: WitnessedTrip | undefined): void {
    if (!trip || trip.voided) return;
    for (const each of trip.lineage)
      each.confirmedAtMs = Math.min(each.confirmedAtMs, this.trueNow());
  }

  served({ call, sessionId, deviceEndedAt, status, text }: Exchange): void {
    this.require(status < 500 || status === 503, `The server failed a ${call} call: ${text}`);
    if (!sessionId || status >= 300) return;
    const trip = this.trip(sessionId);
    const nowMs = this.trueNow();
    if (call === 'abandon' && !trip.confirmed && !trip.abandonedAtMs) {
      trip.abandonedAtMs = nowMs;
      // Whether it may go to the insurer is for the audit of the allowance to say.
      trip.voided = JSON.parse(text).session?.review?.status !== 'open';
    }
    if ((call === 'start' || call === 'renew') && !trip.wasAccepted && !trip.voided) {
      trip.wasAccepted = true;
      this.require(this.holds.size === 0, `${sessionId} was accepted during a hold`);
    }
    if (call === 'seen' || call === 'end') this.confirm(trip);
    if (call === 'renew' && !trip.voided) this.confirm(trip.renewalOf);
    if (call === 'end') {
      const datedMs = Math.min(deviceEndedAt ? Date.parse(deviceEndedAt) : nowMs, nowMs);
      trip.ends.push({ by: 'rider', datedMs, receivedMs: nowMs });
    }
  }

  heard(phone: Phone, { call, status, text }: Exchange): void {
    if (status >= 300) return;
    const body = JSON.parse(text);
    const told = {
      home: [...(body.activeSessions ?? []), ...(body.renewals ?? [])],
      start: [body],
      renew: [body.renewalSession ?? {}],
    };
    for (const { id, state } of told[call] ?? []) {
      if (state === 'active' || state === 'scheduled') this.trip(id).confirmedTo.add(phone);
    }
  }

  /** The switch never lies. */
  saw(phone: Phone, shown: DisplayedCover | null): void {
    if (shown?.state !== 'on') return;
    const { id, startedAt } = shown.session;
    const elapsedMs = this.trueNow() - Date.parse(startedAt!);
    const isUnasked = this.trip(id).shownOnBy.size === 0 && elapsedMs > ASK_AFTER_MS + SLACK_MS;
    this.require(!isUnasked || !phone.clockKnown, `${id} was old and unseen, and was kept unasked`);

    const booked = shown.renewal?.state === 'booked' ? [shown.renewal.session] : [];
    for (const { id } of [shown.session, ...booked]) {
      const trip = this.trip(id);
      for (const each of trip.lineage) each.shownOnBy.add(phone);
      this.require(trip.confirmedTo.has(phone), `${id} showed on before the server confirmed it`);
      this.require(!trip.endKnownTo.has(phone), `${id} showed on after this phone knew of its end`);
    }
    const isWithin = elapsedMs > -SLACK_MS && elapsedMs < LONGEST_MS + SLACK_MS;
    this.require(isWithin || !phone.clockKnown, `${id} showed on outside its hours`);
  }
}
