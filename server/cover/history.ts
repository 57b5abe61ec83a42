import { and, eq, exists, isNotNull } from 'drizzle-orm';
import * as z from 'zod/mini';
import { id } from '../../src/lib/contract/common';
import { historySummary, type HistorySummary } from '../../src/lib/contract/history';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { sessions } from '../db/schema/sessions';
import { vehicles } from '../db/schema/vehicles';
import { riderId } from '../http/access';
import { route, type Api } from '../http/routes';
import { readPolicy } from '../policy/policy';
import { costsByMonth } from './costs';

function deletedVehicles(db: Db, userId: string): Promise<HistorySummary['deletedVehicles']> {
  const itsTrips = db.select().from(sessions).where(eq(sessions.vehicleId, vehicles.id));
  return db
    .select({ id: vehicles.id, make: vehicles.make, model: vehicles.model, plate: vehicles.plate })
    .from(vehicles)
    .where(and(eq(vehicles.userId, userId), isNotNull(vehicles.deletedAt), exists(itsTrips)))
    .orderBy(vehicles.seq);
}

export function historyRoutes(api: Api, { db }: Context): void {
  route(api, 'GET /history', {
    summary: 'What the rider’s trips cost in each month, and their deleted vehicles',
    query: z.object({ vehicleId: z.optional(id) }),
    returns: historySummary,
    async handle(request) {
      const userId = riderId(request);
      const { timeZone } = await readPolicy(db);
      const [months, deleted] = await Promise.all([
        costsByMonth(db, userId, { timeZone, vehicleId: request.query.vehicleId }),
        deletedVehicles(db, userId),
      ]);
      return { months, deletedVehicles: deleted };
    },
  });
}
