import { and, eq } from 'drizzle-orm';
import type { SessionRecord } from '../../src/lib/contract/insured-session';
import type { Context } from '../context';
import { cases, type CaseRow } from '../db/schema/cases';
import { terms, type PolicyRow } from '../db/schema/policy';
import { sessions } from '../db/schema/sessions';
import { refuseOutage } from '../outage';
import { readPolicy } from '../policy/policy';
import { found } from '../refusal';
import { readSessionRecord } from './sessions';

export interface EvidencePhoto {
  id: string;
  view: 'front' | 'rear' | 'registration';
  /** Null if the photo store has lost it. */
  jpeg: Buffer | null;
}

export interface TripEvidence {
  trip: SessionRecord;
  policy: PolicyRow;
  terms: typeof terms.$inferSelect | undefined;
  /** The chargeback cases. Other kinds are in the trip's transitions, and may list other trips. */
  disputes: CaseRow[];
  photos: EvidencePhoto[];
}

async function readStored(ctx: Context, id: string) {
  const { db } = ctx;
  const trip = await readSessionRecord(ctx, id);
  const [photoIds] = await db
    .select({
      front: sessions.photoFrontId,
      rear: sessions.photoRearId,
      registration: sessions.registrationPhotoId,
    })
    .from(sessions)
    .where(eq(sessions.id, id));
  const [accepted] = await db.select().from(terms).where(eq(terms.version, trip.termsVersion));
  const disputes = await db
    .select()
    .from(cases)
    .where(and(eq(cases.sessionId, id), eq(cases.kind, 'chargeback')))
    .orderBy(cases.seq);
  const policy = await readPolicy(db);
  return { trip, policy, terms: accepted, disputes, photoIds: found(photoIds) };
}

/** Read at one moment, so that the timeline and the sums agree although an off arrives meanwhile. */
export async function readEvidence(ctx: Context, id: string): Promise<TripEvidence> {
  const { photoIds, ...stored } = await ctx.db.transaction((db) => readStored({ ...ctx, db }, id), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
  const photos: EvidencePhoto[] = [];
  for (const view of ['front', 'rear', 'registration'] as const) {
    const photoId = photoIds[view];
    if (!photoId) continue;
    const jpeg = await ctx.photoStore.get(photoId).catch(refuseOutage(ctx, 'photo store'));
    photos.push({ id: photoId, view, jpeg });
  }
  return { ...stored, photos };
}
