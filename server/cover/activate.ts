import type { Quote } from '../../src/lib/contract/session';
import { activationBlocker } from '../../src/lib/domain/activation';
import { parseDecimal } from '../../src/lib/domain/money';
import { comparisonKey } from '../../src/lib/domain/text';
import { calendarDateAt } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { prepared, type Slots } from '../db/prepared';
import { photoClaims, sessions, type SessionRow } from '../db/schema/sessions';
import { recordTransition } from '../db/transitions';
import { savePhotos } from '../photos/save';
import type { UploadedPhoto } from '../photos/spool';
import { found, Refusal } from '../refusal';
import { closeOverdue } from './auto-off';
import { asOf } from './session-view';
import { readStanding, type Standing } from './standing';

type NewSession = typeof sessions.$inferInsert;

export interface Activation extends Quote {
  id: string;
  userId: string;
  vehicleId: string;
  requestedAt: Date;
  photos: [front: UploadedPhoto, rear: UploadedPhoto];
}

/** Resolves to the new session, or to null when this id has been sent before. */
export function activate(ctx: Context, request: Activation): Promise<SessionRow | null> {
  const { id, userId, vehicleId } = request;
  return savePhotos(ctx, userId, request.photos, async (tx, stored) => {
    await lockRider(tx, userId);
    const standing = found(await readStanding(tx, { userId, vehicleId, sessionId: id }));
    const earlier = standing.sessions.find((session) => session.id === id);
    if (earlier) {
      if (earlier.userId !== userId) throw new Refusal('not_found');
      if (earlier.vehicleId !== vehicleId) throw new Refusal('session_id_taken');
      return null;
    }

    const now = new Date(ctx.clock.now());
    if (standing.abandoned) {
      const failed = { state: 'failed', abandonedAt: now } as const;
      return open(ctx, tx, { ...termsOf(request, standing), ...failed }, now);
    }
    checkPreconditions(standing, now.getTime());
    const terms = termsOf(request, standing);
    checkQuote(request, terms);
    // The vehicle's last session has run out, but still holds its one open place.
    if (standing.sessions.length > 0) await closeOverdue(ctx, tx, userId);

    const [photoFrontId, photoRearId] = stored.ids;
    const started = { state: 'active', startedAt: now, photoFrontId, photoRearId } as const;
    const row = await open(ctx, tx, { ...terms, ...started }, now);
    await claimPhotos(tx, id, request.photos);
    await stored.keep();
    await ctx.jobs.enqueue(tx, 'rider-mail', { kind: 'started', sessionId: id });
    return row;
  });
}

function checkPreconditions(standing: Standing, nowMs: number): void {
  const blocker = activationBlocker({
    ...standing,
    vehicleStatus: found(standing.vehicle).status,
    licenceExpiry: standing.holder?.licenceExpiry ?? null,
    today: calendarDateAt(nowMs, standing.timeZone),
    alreadyCovered: standing.sessions.some((session) => asOf(session, nowMs).state === 'active'),
  });
  if (blocker) throw new Refusal(blocker);
}

/** What the session keeps, whatever happens to the vehicle, the profile or the rates later. */
function termsOf(request: Activation, standing: Standing): Omit<NewSession, 'state'> {
  const vehicle = found(standing.vehicle);
  const { hourlyRateMinor, dailyCapMinor, currency, type, make, model, plate, vin } = vehicle;
  const { holder, termsVersion } = standing;
  if (hourlyRateMinor === null || dailyCapMinor === null || termsVersion === null) {
    throw new Refusal('vehicle_pending');
  }
  if (!holder) throw new Refusal('profile_incomplete');
  const { id, userId, vehicleId, requestedAt } = request;
  return {
    id,
    userId,
    vehicleId,
    requestedAt,
    holderName: holder.fullName,
    vehicleType: type,
    make,
    model,
    plate,
    plateKey: comparisonKey(plate),
    registrationPhotoId: vehicle.registrationPhotoId,
    vin,
    hourlyRateMinor,
    dailyCapMinor,
    currency,
    termsVersion,
  };
}

function checkQuote(quote: Quote, terms: Omit<NewSession, 'state'>): void {
  const unchanged =
    quote.currency === terms.currency &&
    quote.termsVersion === terms.termsVersion &&
    parseDecimal(quote.hourlyRate, quote.currency)?.minor === terms.hourlyRateMinor &&
    parseDecimal(quote.dailyCap, quote.currency)?.minor === terms.dailyCapMinor;
  if (!unchanged) throw new Refusal('quote_changed');
}

const insertSession = prepared((db, session: Slots<NewSession>) =>
  db.insert(sessions).values(session).onConflictDoNothing().returning(),
);

async function open(ctx: Context, tx: Db, session: NewSession, at: Date): Promise<SessionRow> {
  // Under the rider's lock, the only conflict left is another rider sending the same id.
  const [row] = await insertSession(tx, session);
  if (!row) throw new Refusal('session_id_taken');
  const started = row.state === 'active';
  await recordTransition(tx, {
    sessionId: row.id,
    at,
    subject: 'session',
    event: started ? 'started' : 'abandoned',
    detail: { from: 'activating', to: row.state },
  });
  await ctx.jobs.enqueue(tx, 'insurer-webhook', {
    type: started ? 'session.started' : 'session.failed',
    subjectId: row.id,
    at: at.toISOString(),
  });
  return row;
}

async function claimPhotos(tx: Db, sessionId: string, photos: UploadedPhoto[]): Promise<void> {
  // Sorted, so that two riders claiming the same pair cannot deadlock.
  const digests = photos.map(({ sha256 }) => sha256).sort();
  const claimed = await tx
    .insert(photoClaims)
    .values(digests.map((sha256) => ({ sha256, sessionId })))
    .onConflictDoNothing()
    .returning();
  const issues = photos
    .filter((photo) => !claimed.some(({ sha256 }) => sha256 === photo.sha256))
    .map(({ field }) => ({ field, message: 'This photo was already used for another trip.' }));
  if (issues.length > 0) throw new Refusal('photo_reused', issues);
}
