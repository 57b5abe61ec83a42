import { eq } from 'drizzle-orm';
import { listCards, toPaymentMethod } from '../cards/cards';
import { casesAndHoldsOf } from '../cases/rider-records';
import type { Context } from '../context';
import { documentLinks } from '../db/schema/documents';
import { addressChanges, pastProfiles, users } from '../db/schema/riders';
import { vehicles } from '../db/schema/vehicles';
import { readPolicy } from '../policy/policy';
import { readProfile, toProfile } from '../profile/profile';
import { found } from '../refusal';
import { toLastApproved } from '../vehicles/last-approved';
import { toVehicle } from '../vehicles/vehicle-view';
import { readDeletionRequest, toDeletionRequest } from './request';

/** What an export holds besides trips and photos. Secrets and their digests are left out. */
export async function readRiderRecords(ctx: Context, userId: string): Promise<object> {
  const { db } = ctx;
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  const { id, email, createdAt } = found(user);
  const policy = await readPolicy(db);
  const formerAddresses = await db
    .select({ email: addressChanges.oldEmail, until: addressChanges.changedAt })
    .from(addressChanges)
    .where(eq(addressChanges.userId, userId));
  const past = await db
    .select()
    .from(pastProfiles)
    .where(eq(pastProfiles.userId, userId))
    .orderBy(pastProfiles.lastSessionSeq);
  const owned = await db
    .select()
    .from(vehicles)
    .where(eq(vehicles.userId, userId))
    .orderBy(vehicles.seq);
  const { kind, sessionId, year, expiresAt } = documentLinks;
  const request = await readDeletionRequest(db, userId);

  return {
    exportedAt: new Date(ctx.clock.now()),
    insurer: policy.insurerName,
    account: { id, email, createdAt, formerAddresses },
    profile: await readProfile(ctx, db, userId),
    pastProfiles: past.map((row) => ({
      ...toProfile(ctx, { ...row, phone: null }),
      phone: undefined,
    })),
    paymentMethods: (await listCards(db, userId)).map(toPaymentMethod),
    vehicles: owned.map((row) => ({
      ...toVehicle(row, policy),
      lastApproved: toLastApproved(row),
      submittedAt: row.submittedAt,
      deletedAt: row.deletedAt,
    })),
    ...(await casesAndHoldsOf(db, userId)),
    documentLinks: await db
      .select({ kind, sessionId, year, expiresAt })
      .from(documentLinks)
      .where(eq(documentLinks.userId, userId)),
    deletionRequest: request ? toDeletionRequest(request) : null,
  };
}
