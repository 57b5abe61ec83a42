import { and, eq, inArray, lte, ne, sql } from 'drizzle-orm';
import type { Session } from '../../src/lib/contract/session';
import type { Context } from '../context';
import { findSessions } from './find-sessions';
import { bulkRead } from '../db/bulk-read';
import { sessions } from '../db/schema/sessions';
import { readPolicy } from '../policy/policy';

/** A few milliseconds of work, so that no other request waits long behind a statement. */
const BATCH_SIZE = 25;

export interface YearRequest {
  userId: string;
  year: number;
  /** Leaves out the trips that began after it. */
  until?: Date;
  /** Takes out of each trip what its reader may not see. */
  redact?: (trip: Session) => Session;
}

export interface TripsOfYear {
  year: number;
  /** As on the last of the trips. Null when there is none. */
  holder: string | null;
  hasTax: boolean;
  /** Oldest first. Each batch is read when it is asked for. */
  batches: AsyncIterable<Session[]>;
}

async function* batchesOf(
  ctx: Context,
  { userId, redact }: YearRequest,
  ids: string[],
): AsyncGenerator<Session[]> {
  for (let at = 0; at < ids.length; at += BATCH_SIZE) {
    const wanted = ids.slice(at, at + BATCH_SIZE);
    const trips = await bulkRead(() =>
      findSessions(ctx, userId, inArray(sessions.id, wanted), BATCH_SIZE),
    );
    const byId = new Map(trips.map((trip) => [trip.id, redact?.(trip) ?? trip]));
    yield wanted.flatMap((id) => byId.get(id) ?? []).filter(({ state }) => state === 'ended');
  }
}

/** The rider's trips that began in that year of the insurer's calendar and have ended. */
export async function tripsOfYear(ctx: Context, request: YearRequest): Promise<TripsOfYear> {
  const { userId, year, until } = request;
  const { id, seq, state, startedAt, holderName, tax } = sessions;
  const { timeZone } = await readPolicy(ctx.db);
  const [all] = await ctx.db
    .select({
      ids: sql<string[] | null>`json_agg(${id} order by ${startedAt}, ${seq})`,
      holder: sql<string | null>`(array_agg(${holderName} order by ${startedAt} desc))[1]`,
      hasTax: sql<boolean | null>`bool_or(${tax} is not null)`,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        ne(state, 'failed'),
        sql`extract(year from ${startedAt} at time zone ${timeZone}) = ${year}`,
        until && lte(startedAt, until),
      ),
    );
  const batches = batchesOf(ctx, request, all?.ids ?? []);
  return { year, holder: all?.holder ?? null, hasTax: all?.hasTax ?? false, batches };
}
