import { and, between, eq, exists, isNotNull } from 'drizzle-orm';
import * as z from 'zod/mini';
import { id } from '../../src/lib/contract/common';
import { historySummary, type HistorySummary } from '../../src/lib/contract/history';
import type { Session } from '../../src/lib/contract/session';
import { calendarDateAt, DAY_MS, yearOf } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { afterCursor } from '../db/paging';
import { sessions } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';
import { riderId } from '../http/access';
import type { Api } from '../http/routes';
import { readPolicy } from '../policy/policy';
import { costsByMonth } from './costs';
import { findSessions } from './find-sessions';

const BATCH_SIZE = 1000;

/** The rider's trips that began in that year of `timeZone` and have ended, oldest first. */
export async function endedTripsOfYear(
  ctx: Context,
  userId: string,
  year: number,
  timeZone: string,
): Promise<Session[]> {
  // No time zone is a day away from UTC.
  const nearYear = between(
    sessions.startedAt,
    new Date(Date.UTC(year, 0) - DAY_MS),
    new Date(Date.UTC(year + 1, 0) + DAY_MS),
  );
  const trips: Session[] = [];
  for (let cursor: string | undefined; ;) {
    const where = and(nearYear, afterCursor(sessions, cursor, 'newest'));
    const batch = await findSessions(ctx, userId, where, BATCH_SIZE);
    trips.push(...batch);
    if (batch.length < BATCH_SIZE) break;
    cursor = String(batch.at(-1)?.seq);
  }
  const startOf = ({ startedAt }: Session): number => Date.parse(startedAt ?? '');
  return trips
    .filter((trip) => trip.state === 'ended')
    .filter((trip) => yearOf(calendarDateAt(startOf(trip), timeZone)) === year)
    .sort((first, second) => startOf(first) - startOf(second));
}

function deletedVehicles(db: Db, userId: string): Promise<HistorySummary['deletedVehicles']> {
  const itsTrips = db.select().from(sessions).where(eq(sessions.vehicleId, vehicles.id));
  return db
    .select({ id: vehicles.id, make: vehicles.make, model: vehicles.model, plate: vehicles.plate })
    .from(vehicles)
    .where(and(eq(vehicles.userId, userId), isNotNull(vehicles.deletedAt), exists(itsTrips)))
    .orderBy(vehicles.seq);
}

export function historyRoutes(api: Api, { db }: Context): void {
  api.get(
    '/history',
    {
      schema: {
        summary: 'What the rider’s trips cost in each month, and their deleted vehicles',
        querystring: z.object({ vehicleId: z.optional(id) }),
        response: { 200: historySummary },
      },
    },
    async (request): Promise<HistorySummary> => {
      const userId = riderId(request);
      const { timeZone } = await readPolicy(db);
      const [months, deleted] = await Promise.all([
        costsByMonth(db, userId, { timeZone, vehicleId: request.query.vehicleId }),
        deletedVehicles(db, userId),
      ]);
      return { months, deletedVehicles: deleted };
    },
  );
}
