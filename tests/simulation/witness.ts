import type { Quote, Session } from '../../src/lib/contract/session';
import type { DisplayedCover } from '../../src/lib/cover/displayed';
import type { Payment } from '../support/controls';
import type { Exchange } from './network';
import type { Phone } from './phone';

// The rules are worked out here afresh, so that a fault in src/lib/domain cannot vouch for itself.
const HOUR_MS = 3_600_000;
const LONGEST_MS = 72 * HOUR_MS;
/** Real time passes between a tap and our reading of the clock. */
const SLACK_MS = 5000;

const minorOf = (decimal: string): number => Number(decimal.replace('.', ''));

function price({ hourlyRate, dailyCap }: Quote, durationMs: number): number {
  const hours = Math.max(1, Math.ceil(durationMs / HOUR_MS));
  return Math.min(hours * minorOf(hourlyRate), Math.ceil(hours / 24) * minorOf(dailyCap));
}

interface Tap {
  atMs: number;
  clockKnown: boolean;
  /** The phone said "ending", which is a promise that the off will not be lost. */
  promised: boolean;
}

class Trip {
  quote?: Quote;
  reportedFailed = false;
  /** The server heard that a phone showed it as on, before any abandon. */
  seenInTime = false;
  abandonedAtMs?: number;
  firstEndAtMs?: number;
  taps: Tap[] = [];
  confirmedTo = new Set<Phone>();
  endKnownTo = new Set<Phone>();
  shownOnBy = new Set<Phone>();
}

/** Watches the riders' screens and the wire, and holds the system to the three promises. */
export class Witness {
  readonly broken = new Set<string>();
  private readonly trips = new Map<string, Trip>();

  constructor(private readonly trueNow: () => number) {}

  trip(id: string): Trip {
    const trip = this.trips.get(id) ?? new Trip();
    this.trips.set(id, trip);
    return trip;
  }

  require(holds: unknown, promise: string): void {
    if (!holds) this.broken.add(promise);
  }

  served({ call, sessionId, status, text }: Exchange): void {
    this.require(status < 500 || status === 503, `The server failed a ${call} call: ${text}`);
    if (!sessionId || status >= 300) return;
    const trip = this.trip(sessionId);
    if (call === 'seen') trip.seenInTime ||= trip.abandonedAtMs === undefined;
    if (call === 'abandon') trip.abandonedAtMs ??= this.trueNow();
    if (call === 'end') trip.firstEndAtMs ??= this.trueNow();
  }

  heard(phone: Phone, { call, status, text }: Exchange): void {
    if (status >= 300 || (call !== 'start' && call !== 'home')) return;
    const body = JSON.parse(text);
    for (const { id, state } of call === 'home' ? (body.activeSessions ?? []) : [body]) {
      if (state === 'active') this.trip(id).confirmedTo.add(phone);
    }
  }

  /** The switch never lies. */
  saw(phone: Phone, shown: DisplayedCover | null): void {
    if (shown?.state !== 'on') return;
    const { id, startedAt } = shown.session;
    const trip = this.trip(id);
    trip.shownOnBy.add(phone);
    const ranOut = this.trueNow() > Date.parse(startedAt!) + LONGEST_MS + SLACK_MS;
    this.require(trip.confirmedTo.has(phone), `${id} showed on before the server confirmed it`);
    this.require(
      !trip.endKnownTo.has(phone),
      `${id} showed on after this phone knew that it ended`,
    );
    this.require(!ranOut || !phone.clockKnown, `${id} showed on after it had run out`);
  }

  /** Once faults have stopped: off always worked, and each trip got one right charge. */
  audit(sessions: Session[], books: Payment[]): void {
    for (const session of sessions) {
      const { id, state } = session;
      const trip = this.trip(id);
      const moved = books.filter(({ sessionId }) => sessionId === id);
      const net = moved.reduce(
        (sum, { kind, amount }) => sum + minorOf(amount) * (kind === 'charge' ? 1 : -1),
        0,
      );
      this.require(
        moved.filter(({ kind }) => kind === 'charge').length <= 1,
        `${id} was charged twice`,
      );
      this.require(
        moved.every(({ currency }) => currency === session.currency),
        `${id} changed currency`,
      );
      this.require(session.refund?.status !== 'pending', `${id} is still waiting for its refund`);

      if (state === 'failed') {
        this.require(net === 0, `${id} failed, yet cost ${net}`);
        this.require(trip.abandonedAtMs && !trip.seenInTime, `${id} was a free trip`);
        continue;
      }
      const usedElsewhere = trip.seenInTime || trip.firstEndAtMs !== undefined;
      this.require(
        !trip.reportedFailed || usedElsewhere,
        `${id} was reported as failed, yet billed`,
      );
      this.require(trip.shownOnBy.size > 0, `${id} was billed, yet no phone ever showed it`);
      this.require(state === 'ended' && session.chargeStatus === 'paid', `${id} never settled`);
      if (state !== 'ended') continue;
      const [startMs, endMs] = [Date.parse(session.startedAt!), Date.parse(session.endedAt!)];
      const due = price(trip.quote!, endMs - startMs);
      this.require(net === due && minorOf(session.amount) === due, `${id} cost ${net}, not ${due}`);
      this.require(this.isRightEnd(trip, startMs, endMs), `${id} ended at the wrong time`);
    }
  }

  private isRightEnd(trip: Trip, startMs: number, endMs: number): boolean {
    const endsAt = (atMs: number): boolean =>
      Math.abs(Math.min(Math.max(atMs, startMs), startMs + LONGEST_MS) - endMs) <= SLACK_MS;
    const byTap = ({ atMs, clockKnown }: Tap): boolean =>
      clockKnown ? endsAt(atMs) : trip.firstEndAtMs !== undefined && endMs >= startMs;
    if (trip.taps.some(byTap)) return true;
    if (trip.abandonedAtMs !== undefined && endsAt(trip.abandonedAtMs)) return true;
    return !trip.taps.some(({ promised }) => promised) && endMs === startMs + LONGEST_MS;
  }
}
