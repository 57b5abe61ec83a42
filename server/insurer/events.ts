import { gt, inArray } from 'drizzle-orm';
import type { EventType } from '../../src/lib/contract/back-office';
import type { Page } from '../../src/lib/contract/common';
import type { EventSubject, InsurerEvent } from '../../src/lib/contract/event';
import { readCases } from '../cases/case-view';
import type { Context } from '../context';
import { listInsuredSessions } from '../cover/insured-sessions';
import { toPage } from '../db/paging';
import { cases } from '../db/schema/cases';
import { events } from '../db/schema/events';
import { deletionRequests } from '../db/schema/privacy';
import { vehicles } from '../db/schema/vehicles';
import { placeEvents } from '../events/positions';
import { readDeletions } from './deletions';
import { readVehicles } from './review';
import { readRiderSummaries } from './riders';

type Reader = (ctx: Context, ids: string[]) => Promise<{ id: string }[]>;

const readSessions: Reader = (ctx, ids) => listInsuredSessions(ctx, { ids }, ids.length);

// What names a rider is left out here as well as by the schema, or it would be audited as read.
const READERS: Record<EventSubject, Reader> = {
  vehicle: async (ctx, ids) =>
    (await readVehicles(ctx, inArray(vehicles.id, ids), ids.length)).map((vehicle) => ({
      ...vehicle,
      holder: undefined,
    })),
  session: readSessions,
  charge: readSessions,
  deletion: ({ db }, ids) => readDeletions(db, inArray(deletionRequests.id, ids), ids.length),
  case: ({ db }, ids) => readCases(db, inArray(cases.id, ids), ids.length),
  rider: async ({ db }, ids) =>
    (await readRiderSummaries(db, ids)).map(({ id, hold, holds }) => ({ id, hold, holds })),
};

interface StoredEvent {
  id: string;
  type: EventType;
  subjectId: string;
  at: Date;
}

const readerOf = ({ type }: StoredEvent): Reader => READERS[type.split('.')[0] as EventSubject];

/** Adds each event's subject as it stands now, with one read for each kind of subject. */
export async function withSubjects<Stored extends StoredEvent>(
  ctx: Context,
  stored: Stored[],
): Promise<(Stored & InsurerEvent)[]> {
  const subjects = new Map<Reader, Map<string, object>>();
  for (const read of new Set(stored.map(readerOf))) {
    const ids = stored.filter((event) => readerOf(event) === read).map((event) => event.subjectId);
    subjects.set(read, new Map((await read(ctx, ids)).map((subject) => [subject.id, subject])));
  }
  return stored.map((event) => ({
    ...event,
    timestamp: event.at.toISOString(),
    data: subjects.get(readerOf(event))?.get(event.subjectId) ?? null,
  })) as (Stored & InsurerEvent)[];
}

export async function listEvents(
  ctx: Context,
  { cursor = '0', limit }: { cursor?: string; limit: number },
): Promise<Page<InsurerEvent>> {
  const moreWait = await placeEvents(ctx);
  const rows = await ctx.db
    .select()
    .from(events)
    .where(gt(events.position, Number(cursor)))
    .orderBy(events.position)
    .limit(limit + 1);
  const listed = rows.map((row) => ({ ...row, seq: Number(row.position) }));
  const { nextCursor } = toPage(listed, limit);
  const items = listed.slice(0, limit).map((row) => ({ ...row, cursor: String(row.seq) }));
  return {
    items: await withSubjects(ctx, items),
    nextCursor: nextCursor ?? (moreWait ? (items.at(-1)?.cursor ?? cursor) : null),
  };
}
