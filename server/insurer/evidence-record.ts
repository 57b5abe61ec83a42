import { and, eq } from 'drizzle-orm';
import type { SessionRecord } from '../../src/lib/contract/insured-session';
import type { Context } from '../context';
import { SNAPSHOT } from '../db/database';
import { cases, type CaseRow } from '../db/schema/cases';
import type { PolicyRow } from '../db/schema/policy';
import { refuseOutage } from '../outage';
import { photoIdIn } from '../photos/url';
import { readPolicy, readTerms, type Terms } from '../policy/policy';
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
  terms: Terms | undefined;
  /** The chargeback cases. Other kinds are in the trip's transitions, and may list other trips. */
  disputes: CaseRow[];
  photos: EvidencePhoto[];
}

async function readStored(ctx: Context, id: string) {
  const { db } = ctx;
  const trip = await readSessionRecord(ctx, id);
  const terms = await readTerms(db, trip.termsVersion);
  const disputes = await db
    .select()
    .from(cases)
    .where(and(eq(cases.sessionId, id), eq(cases.kind, 'chargeback')))
    .orderBy(cases.seq);
  return { trip, terms, disputes, policy: await readPolicy(db) };
}

/** Read at one moment, so that the timeline and the sums agree although an off arrives meanwhile. */
export async function readEvidence(ctx: Context, id: string): Promise<TripEvidence> {
  const stored = await ctx.db.transaction((db) => readStored({ ...ctx, db }, id), SNAPSHOT);
  const { photoFrontUrl, photoRearUrl, registrationPhotoUrl } = stored.trip;
  const urls = { front: photoFrontUrl, rear: photoRearUrl, registration: registrationPhotoUrl };
  const photos: EvidencePhoto[] = [];
  for (const view of ['front', 'rear', 'registration'] as const) {
    const url = urls[view];
    if (!url) continue;
    const photoId = photoIdIn(url);
    const jpeg = await ctx.photoStore.get(photoId).catch(refuseOutage(ctx, 'photo store'));
    photos.push({ id: photoId, view, jpeg });
  }
  return { ...stored, photos };
}
