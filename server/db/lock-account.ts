import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { lockRider } from './lock-rider';
import { deletionRequests } from './schema/privacy';
import { Refusal } from '../refusal';

/** Takes the rider's lock, and refuses to change an account that is waiting to be erased. */
export async function lockOpenAccount(tx: Db, userId: string): Promise<void> {
  await lockRider(tx, userId);
  if ((await tx.$count(deletionRequests, eq(deletionRequests.userId, userId))) > 0) {
    throw new Refusal('deletion_requested');
  }
}
