import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { deletionRequests } from '../db/schema/privacy';

/** A condition: the rider has asked for deletion, and has not withdrawn the request. */
export function isLeaving(userId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${deletionRequests} where ${deletionRequests.userId} = ${userId})`;
}
