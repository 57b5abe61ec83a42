import { and, eq, sql } from 'drizzle-orm';
import { netCostsByMonth, type MonthCost } from '../ledger/net-costs';
import type { Db } from '../db/database';
import { sessions } from '../db/schema/sessions';

/** What a rider's trips cost, by currency and by the month in which each began. Newest first. */
export function costsByMonth(
  db: Db,
  userId: string,
  { timeZone, vehicleId }: { timeZone: string; vehicleId?: string },
): Promise<MonthCost[]> {
  const month = sql`to_char(${sessions.startedAt} at time zone ${timeZone}, 'YYYY-MM')`;
  const trips = db
    .select({ id: sessions.id, month })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        eq(sessions.state, 'ended'),
        vehicleId ? eq(sessions.vehicleId, vehicleId) : undefined,
      ),
    );
  return netCostsByMonth(db, trips);
}
