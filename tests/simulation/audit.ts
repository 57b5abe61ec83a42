import type { Session } from '../../src/lib/contract/session';
import type { Payment } from '../support/controls';
import { LONGEST_MS, minorOf, price, SLACK_MS, type WitnessedTrip } from './trip';
import type { Witness } from './witness';

/** What the payment stand-in's books hold for one trip. */
export function booksOf(books: Payment[], id: string) {
  const moved = books.filter(({ sessionId }) => sessionId === id);
  const amounts = (wanted: Payment['kind']) =>
    moved.filter(({ kind }) => kind === wanted).map(({ amount }) => minorOf(amount));
  const total = (kind: Payment['kind']) => amounts(kind).reduce((sum, minor) => sum + minor, 0);
  return {
    currencies: moved.map(({ currency }) => currency),
    charges: amounts('charge'),
    refunded: total('refund'),
    net: total('charge') - total('refund') - total('chargeback'),
  };
}

/** The first off or insurer's end that the server was given, for the trip or one that it renews. */
const firstEndMs = (trip: WitnessedTrip, time: 'datedMs' | 'receivedMs' = 'datedMs'): number =>
  Math.min(
    ...trip.lineage.flatMap((each) => each.ends.map((end) => end[time])),
    // One that went to the insurer ended the cover on its arrival.
    trip.abandonedAtMs ?? Infinity,
  );

/** The first tap whose time the phone knew and promised to keep. */
function firstTapMs(trip: WitnessedTrip): number {
  const taps = trip.lineage.flatMap((each) => each.taps);
  return Math.min(...taps.filter((tap) => tap.promised && tap.clockKnown).map(({ atMs }) => atMs));
}

function auditEnd(witness: Witness, session: Session, sessions: Session[]): void {
  const { id, renewalOf, vehicleId } = session;
  const trip = witness.trip(id);
  const [startMs, endMs] = [Date.parse(session.startedAt!), Date.parse(session.endedAt!)];
  const within = (atMs: number) => Math.min(Math.max(atMs, startMs), startMs + LONGEST_MS);
  // An off that the insurer refused still ends the cover on its arrival.
  const latestMs = firstEndMs(trip, trip.tour.offRefused ? 'receivedMs' : 'datedMs');
  witness.require(
    endMs >= within(firstEndMs(trip)) - SLACK_MS && endMs <= within(latestMs) + SLACK_MS,
    `${id} did not end at the earliest end that the server was given`,
  );
  witness.require(
    trip.tour.offRefused || endMs <= within(firstTapMs(trip)) + SLACK_MS,
    `${id} ran on past its tap`,
  );

  const taps = sessions.flatMap((each) =>
    each.vehicleId === vehicleId ? witness.trip(each.id).taps : [],
  );
  for (const { datedMs: offAtMs } of trip.ends.filter(({ by }) => by === 'rider')) {
    const isTapped = taps.some(
      (tap) => !tap.clockKnown || Math.abs(tap.atMs - offAtMs) <= SLACK_MS,
    );
    witness.require(isTapped, `${id} was sent an off for a time at which nobody tapped`);
  }
  if (!renewalOf) return;
  const renewed = sessions.find((each) => each.id === renewalOf);
  witness.require(renewed?.endedAt === session.startedAt, `${id} left a gap or an overlap`);
  witness.require(latestMs > startMs - SLACK_MS, `${id} began after its tour had ended`);
}

/** Once faults have stopped: off always worked, and each trip got one right charge. */
export function audit(witness: Witness, sessions: Session[], books: Payment[]): void {
  for (const session of sessions) {
    const { id, state } = session;
    const trip = witness.trip(id);
    const { charges, currencies, net } = booksOf(books, id);
    const require = (holds: unknown, promise: string) => witness.require(holds, `${id} ${promise}`);
    require(charges.length <= 1, 'was charged twice');
    require(currencies.every((currency) => currency === session.currency), 'changed currency');
    require(session.refund?.status !== 'pending', 'is still waiting for its refund');
    require(charges.length === 0 ||
      trip.shownOnBy.size > 0 ||
      trip.billedByInsurer, 'was charged, yet never shown');

    if (state === 'failed') {
      const cancelled =
        trip.renewalOf && firstEndMs(trip) < Date.parse(session.startedAt!) + SLACK_MS;
      require(net === 0, `failed, yet cost ${net}`);
      require(trip.voided || cancelled, 'was a free trip');
      continue;
    }
    require(!trip.voided, 'outlived its abandon');
    require(state === 'ended', 'never ended');
    if (state !== 'ended') continue;
    auditEnd(witness, session, sessions);

    const durationMs = Date.parse(session.endedAt!) - Date.parse(session.startedAt!);
    const bill = trip.waived ? 0 : price(trip.quote!, durationMs);
    const due = Math.min(bill, trip.ceilingMinor);
    require(minorOf(session.amount) === bill, `was billed ${session.amount}, not ${bill}`);
    require(net === due, `cost ${net}, not ${due}`);
    require(minorOf(session.netPaid ?? '0') ===
      net, `says ${session.netPaid} was paid, not ${net}`);
  }
}
