import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { addressChanges } from '../db/schema/riders';

/** A former address is held only until it has been told of the change. */
export async function forgetAddressChange(db: Db, id: string): Promise<void> {
  await db.delete(addressChanges).where(eq(addressChanges.id, id));
}
