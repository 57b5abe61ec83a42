import { and, between, eq, gte, inArray, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type {
  InsuredSession,
  SessionFilter,
  SessionTransition,
} from '../../src/lib/contract/insured-session';
import { plateKey, samePlate } from '../../src/lib/domain/plate';
import { idsOfReference } from '../../src/lib/domain/session';
import { hasChargeStatus } from '../ledger/conditions';
import { paymentRecordOf } from '../ledger/payment-view';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { sessions, transitions } from '../db/schema/sessions';
import { photoUrl } from '../photos/url';
import { platesFitting } from './look-up';
import { lastStartedFirst, newestFirst } from './session-order';
import { asOf, inState, IS_OPEN } from './session-state';
import { toSession } from './session-view';

type ChargeStatus = NonNullable<SessionFilter['chargeStatus']>;
type Filter = Omit<SessionFilter, 'from' | 'to'> & {
  from?: Date;
  to?: Date;
  cursor?: string;
  ids?: string[];
};

const iso = (moment: Date | null): string | null => moment?.toISOString() ?? null;

async function read(
  ctx: Context,
  where: SQL | undefined,
  limit: number,
  nowMs: number,
  order = newestFirst(),
): Promise<Sequenced<InsuredSession>[]> {
  const rows = await ctx.db
    .select({ row: sessions, payment: paymentRecordOf(sessions.id) })
    .from(sessions)
    .where(and(where, order.afterCursor))
    .orderBy(...order.by)
    .limit(limit);
  return rows.map(({ row, payment }) => ({
    ...toSession(ctx, asOf(row, nowMs), payment),
    seq: row.seq,
    endToken: undefined,
    registrationPhotoUrl: row.registrationPhotoId && photoUrl(row.registrationPhotoId),
    seenAt: iso(row.seenAt),
    restoredAt: iso(row.restoredAt),
    deviceEndedAt: iso(row.deviceEndedAt),
    endReceivedAt: iso(row.endReceivedAt),
    abandonedAt: iso(row.abandonedAt),
    late: row.late,
  }));
}

export async function readInsuredSession(
  ctx: Context,
  id: string,
): Promise<Sequenced<InsuredSession> | undefined> {
  return (await read(ctx, eq(sessions.id, id), 1, ctx.clock.now()))[0];
}

/** Conditions to be read one by one, since no index answers them joined by `or`. */
function withChargeStatus(status: ChargeStatus, nowMs: number): (SQL | undefined)[] {
  const ranOut = and(IS_OPEN, lte(sessions.autoOffAt, new Date(nowMs)));
  // The status that `toSession` gives to a trip that billing has not heard of.
  const unbilled: Partial<Record<ChargeStatus, (SQL | undefined)[]>> = {
    pending: [ranOut, eq(sessions.unbilled, 'withheld')],
    paid: [eq(sessions.unbilled, 'waived')],
  };
  const unknownToBilling = sql`${paymentRecordOf(sessions.id)} is null`;
  return [
    ...(unbilled[status] ?? []).map((trips) => and(trips, unknownToBilling)),
    and(eq(sessions.state, 'ended'), hasChargeStatus(sessions.id, status)),
  ];
}

function withReference(reference: string): SQL {
  const ids = idsOfReference(reference);
  return ids ? between(sessions.id, ids.first, ids.last) : sql`false`;
}

/** Newest first. `from` and `to` are about when cover started. */
export async function listInsuredSessions(
  ctx: Context,
  filter: Filter,
  limit: number,
): Promise<Sequenced<InsuredSession>[]> {
  const { vehicleId, userId, plate, reference, state, chargeStatus, late, from, to } = filter;
  const nowMs = ctx.clock.now();
  const plates = plate && (await platesFitting(ctx, plate));
  const where = and(
    filter.ids && inArray(sessions.id, filter.ids),
    vehicleId ? eq(sessions.vehicleId, vehicleId) : undefined,
    userId ? eq(sessions.userId, userId) : undefined,
    plates
      ? and(eq(sessions.plateKey, plateKey(plate)), inArray(sessions.plate, plates))
      : undefined,
    reference ? withReference(reference) : undefined,
    state && inState(state, nowMs),
    late && sql`${sessions.late}`,
    from && gte(sessions.startedAt, from),
    to && lt(sessions.startedAt, to),
  );
  const order =
    from || to ? await lastStartedFirst(ctx.db, filter.cursor) : newestFirst(filter.cursor);
  const parts = chargeStatus ? withChargeStatus(chargeStatus, nowMs) : [undefined];
  // In the order in which a trip moves through them, so that none is missed on its way.
  const trips = new Map<string, Sequenced<InsuredSession>>();
  for (const part of parts) {
    for (const trip of await read(ctx, and(where, part), limit, nowMs, order))
      trips.set(trip.id, trip);
  }
  return [...trips.values()].sort(order.compare).slice(0, limit);
}

/** The riders who have had a trip with this plate, or the trip with this reference. */
export async function ridersOfTrips(db: Db, typed: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: sessions.userId, plate: sessions.plate, named: withReference(typed) })
    .from(sessions)
    .where(or(eq(sessions.plateKey, plateKey(typed)), withReference(typed)));
  return rows.filter((row) => row.named || samePlate(row.plate, typed)).map((row) => row.userId);
}

export async function readTransitions(db: Db, sessionId: string): Promise<SessionTransition[]> {
  const rows = await db
    .select()
    .from(transitions)
    .where(eq(transitions.sessionId, sessionId))
    .orderBy(transitions.seq);
  return rows.map((transition) => ({ ...transition, at: transition.at.toISOString() }));
}
