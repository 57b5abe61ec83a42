import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { lockRider } from '../../server/db/lock-rider';
import { transitions } from '../../server/db/schema/sessions';
import { setAmountDue } from '../../server/settlement/amount-due';
import { readCharge } from '../../server/settlement/charge-record';
import type { LedgerEntry } from '../../src/lib/contract/ledger';
import type { Session } from '../../src/lib/contract/session';
import type { Vehicle } from '../../src/lib/contract/vehicle';
import { fromDecimal } from '../../src/lib/domain/money';
import { referenceOf } from '../../src/lib/domain/session';
import { succeeded } from './client';
import type { Controls, Payment, Rider } from './controls';
import { HOUR_S, world } from './shared-world';
import { activate, approvedVehicle, end, renew } from './trips';

const movementsOf = (id: string, books: Payment[]): string[] =>
  books.filter(({ sessionId }) => sessionId === id).map(({ kind, amount }) => `${kind} ${amount}`);

/** What can be done and seen over HTTP, in any sandbox. */
function callsAbout({ id, startedAt }: Session, rider: Rider, on: Controls) {
  const after = (seconds: number): string =>
    new Date(Date.parse(startedAt!) + seconds * 1000).toISOString();
  const emailsSoFar = async () =>
    (await on.mail(rider.email)).reverse().filter(({ text }) => text.includes(referenceOf(id)));

  /** The e-mails that name this trip, oldest first, once due work has run. */
  async function emails() {
    await on.advance(0);
    return emailsSoFar();
  }

  return {
    after,
    tell: (what: string) => succeeded(rider.post(`/sessions/${id}/${what}`, {})),
    /** An off dated so many seconds after the start, or at its receipt. */
    off: (seconds?: number) =>
      succeeded(end(rider, id, seconds === undefined ? undefined : after(seconds))),
    /** Switches off now, and waits for the charge's job. */
    async finish() {
      await succeeded(end(rider, id));
      await on.advance(0);
    },
    credit: (amount: string, fields?: object) =>
      on.insurer.post(`/insurer/sessions/${id}/credits`, {
        id: randomUUID(),
        amount,
        reason: 'Goodwill',
        ...fields,
      }),

    read: () => succeeded(rider.get(`/sessions/${id}`)),
    record: () => succeeded(on.insurer.get(`/insurer/sessions/${id}`)),
    home: () => succeeded(rider.get('/home')),
    emails,
    subjects: async () => (await emails()).map(({ subject }) => subject),
    /** The e-mails sent so far about the trip's money, oldest first. */
    moneyEmails: async () =>
      (await emailsSoFar()).filter(({ subject }) => !/cover|trip’s|another day/.test(subject)),
    /** What has moved by the payment stand-in's books once due work has run, such as `charge 5.00`. */
    async moved() {
      await on.advance(0);
      return movementsOf(id, await on.payments());
    },
    /** The ledger's entries, such as `bill 5.00`. */
    async ledger(): Promise<string[]> {
      const { items } = await succeeded(on.insurer.get(`/insurer/ledger?sessionId=${id}`));
      return items.map(({ kind, amount }: LedgerEntry) => `${kind} ${amount}`);
    },
    /** All the rider's open cases, in the order of their kinds. */
    async cases() {
      const { items } = await succeeded(
        on.insurer.get(`/insurer/cases?status=open&userId=${rider.userId}`),
      );
      return items.sort((a, b) => a.kind.localeCompare(b.kind));
    },
  };
}

/** What takes a look inside the server or its stand-ins, and so needs the file's shared world. */
function insidesOf({ id, currency }: Session, { userId }: Rider) {
  return {
    /** What cover does when a late off or an abandon lowers the bill. */
    lowerTo: (amount: string) =>
      world.ctx.db.transaction(async (tx) => {
        await lockRider(tx, userId);
        const due = fromDecimal(amount, currency);
        await setAmountDue(world.ctx, tx, { sessionId: id, userId, due });
      }),
    charge: async () => (await readCharge(world.ctx.db, id))!,
    /** Like `moved`, without running the work that is due. */
    movedSoFar: () => movementsOf(id, world.airwallex.books()),
    /** The charge's and its refunds' events in the session's record. */
    async events() {
      const rows = await world.ctx.db
        .select()
        .from(transitions)
        .where(eq(transitions.sessionId, id))
        .orderBy(transitions.seq);
      return rows.filter((row) => row.subject !== 'session').map((r) => `${r.subject} ${r.event}`);
    },
    intentStatuses: () => world.airwallex.intentsOf(id).map(({ status }) => status),
  };
}

function tripOf(on: Controls, rider: Rider, vehicle: Vehicle, session: Session) {
  const tools = { ...callsAbout(session, rider, on), ...insidesOf(session, rider) };
  return { ...session, rider, vehicle, ...tools };
}
export type Trip = ReturnType<typeof tripOf>;

interface TripOptions {
  rider?: Rider;
  vehicle?: Vehicle;
  /** False for cover whose reply was lost. */
  seen?: boolean;
  /** Another sandbox than the file's shared one. */
  on?: Controls;
  /** Anything else is a detail or a rate of the new vehicle, such as `plate` or `hourlyRate`. */
  [detail: string]: unknown;
}

/** Switches cover on: by default for a new rider, at 5.00 an hour and 60.00 a day. */
export async function startTrip(options: TripOptions = {}): Promise<Trip> {
  const { on = world, seen = true, rider: knownRider, vehicle: known, ...details } = options;
  const rider = knownRider ?? (await on.rider());
  const vehicle = known ?? (await approvedVehicle(on, rider, details as Record<string, string>));
  const trip = tripOf(on, rider, vehicle, await succeeded(activate(rider, vehicle)));
  if (seen) await trip.tell('seen');
  return trip;
}

/** Another trip with the same vehicle. */
export function startAgain({ rider, vehicle }: Trip, seen = true): Promise<Trip> {
  return startTrip({ rider, vehicle, seen });
}

export async function renewTrip(
  { id, rider, vehicle }: Trip,
  seen = true,
  on: Controls = world,
): Promise<Trip> {
  const { renewalSession } = await succeeded(renew(rider, id, vehicle));
  const renewal = tripOf(on, rider, vehicle, renewalSession);
  if (seen) await renewal.tell('seen');
  return renewal;
}

/** A trip that was shown as on and left to run to auto-off, which bills 180.00. */
export async function forgottenTrip(rider?: Rider): Promise<Trip> {
  const trip = await startTrip({ rider });
  await world.advance(72 * HOUR_S + 1);
  return trip;
}
