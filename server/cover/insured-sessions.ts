import { and, between, eq, gte, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import type {
  InsuredSession,
  SessionFilter,
  SessionTransition,
} from '../../src/lib/contract/insured-session';
import { plateKey, samePlate } from '../../src/lib/domain/plate';
import { idsOfReference } from '../../src/lib/domain/session';
import { isoOf } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Sequenced } from '../db/paging';
import { prepared, type Placeholders } from '../db/prepared';
import { charges } from '../db/schema/billing';
import { sessions, transitions } from '../db/schema/sessions';
import { photoUrl } from '../photos/url';
import { platesFitting } from './coverage';
import { conditionsFor } from './session-filters';
import { lastBilledFirst, lastStartedFirst, newestFirst } from './session-order';
import { SESSION_VIEW, toSession, type SessionView } from './session-view';

type Filter = Omit<SessionFilter, 'from' | 'to'> & {
  from?: Date;
  to?: Date;
  cursor?: string;
  ids?: string[];
};

function toInsuredSession(ctx: Context, view: SessionView, nowMs?: number) {
  const { row } = view;
  return {
    ...toSession(ctx, view, nowMs),
    seq: row.seq,
    endToken: undefined,
    registrationPhotoUrl: row.registrationPhotoId && photoUrl(row.registrationPhotoId),
    seenAt: isoOf(row.seenAt),
    restoredAt: isoOf(row.restoredAt),
    deviceEndedAt: isoOf(row.deviceEndedAt),
    endReceivedAt: isoOf(row.endReceivedAt),
    abandonedAt: isoOf(row.abandonedAt),
    late: row.late,
  };
}

const selectSession = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db.select(SESSION_VIEW).from(sessions).where(eq(sessions.id, id)),
);

export async function readInsuredSession(
  ctx: Context,
  id: string,
): Promise<Sequenced<InsuredSession> | undefined> {
  const [view] = await selectSession(ctx.db, { id });
  return view && toInsuredSession(ctx, view);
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
  const { vehicleId, userId, plate, reference, late, from, to } = filter;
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
    late && sql`${sessions.late}`,
    from && gte(sessions.startedAt, from),
    to && lt(sessions.startedAt, to),
  );
  const chargeFailed = filter.chargeStatus === 'declined' || filter.chargeStatus === 'charged_back';
  const order =
    from || to
      ? await lastStartedFirst(ctx.db, filter.cursor)
      : (chargeFailed ? lastBilledFirst : newestFirst)(filter.cursor);
  const parts = await conditionsFor(ctx.db, filter, where, nowMs);
  const trips = new Map<string, Sequenced<InsuredSession>>();
  for (const part of parts) {
    const rows = await ctx.db
      .select({ ...SESSION_VIEW, seq: sql`${order.seq}`.mapWith(Number) })
      .from(sessions)
      // The database leaves this out unless a condition or the order reads it.
      .leftJoin(charges, eq(charges.sessionId, sessions.id))
      .where(and(where, part, order.afterCursor))
      .orderBy(...order.by)
      .limit(limit);
    for (const { seq, ...view } of rows) {
      trips.set(view.row.id, { ...toInsuredSession(ctx, view, nowMs), seq });
    }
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
