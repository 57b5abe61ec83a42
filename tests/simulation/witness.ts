import type { DisplayedCover } from '../../src/lib/cover/displayed';
import type { Exchange } from './network';
import type { Phone } from './phone';
import { LONGEST_MS, SLACK_MS, WitnessedTrip } from './trip';

/** Watches the riders' switches and the wire, and keeps the list of broken promises. */
export class Witness {
  readonly broken = new Set<string>();
  private readonly trips = new Map<string, WitnessedTrip>();

  constructor(readonly trueNow: () => number) {}

  trip(id: string): WitnessedTrip {
    const trip = this.trips.get(id) ?? new WitnessedTrip();
    this.trips.set(id, trip);
    return trip;
  }

  require(holds: unknown, promise: string): void {
    if (!holds) this.broken.add(promise);
  }

  private confirm(trip: WitnessedTrip | undefined): void {
    if (!trip?.voided) for (const each of trip?.lineage ?? []) each.confirmed = true;
  }

  served({ call, sessionId, deviceEndedAt, status, text }: Exchange): void {
    this.require(status < 500 || status === 503, `The server failed a ${call} call: ${text}`);
    if (!sessionId || status >= 300) return;
    const trip = this.trip(sessionId);
    if (call === 'abandon') trip.voided ||= !trip.confirmed;
    if (call === 'seen' || call === 'end') this.confirm(trip);
    if (call === 'renew' && !trip.voided) this.confirm(trip.renewalOf);
    if (call === 'end') {
      const nowMs = this.trueNow();
      trip.offsAtMs.push(Math.min(deviceEndedAt ? Date.parse(deviceEndedAt) : nowMs, nowMs));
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
    const booked = shown.renewal?.state === 'booked' ? [shown.renewal.session] : [];
    for (const { id } of [shown.session, ...booked]) {
      const trip = this.trip(id);
      for (const each of trip.lineage) each.shownOnBy.add(phone);
      this.require(trip.confirmedTo.has(phone), `${id} showed on before the server confirmed it`);
      this.require(!trip.endKnownTo.has(phone), `${id} showed on after this phone knew of its end`);
    }
    const { id, startedAt } = shown.session;
    const elapsedMs = this.trueNow() - Date.parse(startedAt!);
    const isWithin = elapsedMs > -SLACK_MS && elapsedMs < LONGEST_MS + SLACK_MS;
    this.require(isWithin || !phone.clockKnown, `${id} showed on outside its hours`);
  }
}
