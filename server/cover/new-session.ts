import { getTableColumns, sql } from 'drizzle-orm';
import type { Quote } from '../../src/lib/contract/session';
import type { Rates } from '../../src/lib/domain/billing';
import { parseDecimal } from '../../src/lib/domain/money';
import { plateKey } from '../../src/lib/domain/plate';
import { AUTO_OFF_AFTER_MS } from '../../src/lib/domain/session';
import { UNCONFIRMED_AFTER_MS } from '../../src/lib/domain/tour/allowance';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared, type Placeholders } from '../db/prepared';
import { photoClaims, sessions, type SessionRow } from '../db/schema/sessions';
import { transitionInsert, type Transition } from '../db/transitions';
import { recordEvent } from '../events/events';
import type { UploadedPhoto } from '../photos/spool';
import { found, Refusal } from '../refusal';
import type { Preconditions } from './preconditions';

type NewSession = typeof sessions.$inferInsert;
type Terms = Omit<NewSession, 'state'>;

/** What a rider sends to switch cover on, or to renew it. */
export interface CoverRequest extends Quote {
  id: string;
  userId: string;
  requestedAt: Date;
  photos: [front: UploadedPhoto, rear: UploadedPhoto];
}

/** The session that this id has already made. It refuses an id that was used for something else. */
export function earlierSession(
  { id, userId }: CoverRequest,
  facts: Preconditions,
  { vehicleId, renewalOf }: Pick<SessionRow, 'vehicleId' | 'renewalOf'>,
): SessionRow | undefined {
  const earlier = facts.sessions.find((session) => session.id === id);
  if (!earlier) return undefined;
  if (earlier.userId !== userId) throw new Refusal('not_found');
  if (earlier.vehicleId !== vehicleId || earlier.renewalOf !== renewalOf) {
    throw new Refusal('session_id_taken');
  }
  return earlier;
}

/** For an upload that arrives after its abandon. */
export function insertAbandoned(
  ctx: Context,
  tx: Db,
  request: CoverRequest,
  facts: Preconditions,
  renewalOf?: string,
): Promise<SessionRow> {
  const failed = { state: 'failed', abandonedAt: new Date(ctx.clock.now()) } as const;
  return insert(ctx, tx, [], { ...termsOf(request, facts), renewalOf, ...failed });
}

/** Refuses a quote that has changed, and photos that another trip holds. */
export function insertCover(
  ctx: Context,
  tx: Db,
  request: CoverRequest,
  facts: Preconditions,
  start: { renewalOf?: string; startedAtMs: number; photoIds: string[] },
): Promise<SessionRow> {
  const terms = termsOf(request, facts);
  checkQuote(request, terms);
  const { startedAtMs, photoIds, renewalOf } = start;
  return insert(ctx, tx, request.photos, {
    ...terms,
    renewalOf,
    state: renewalOf ? 'scheduled' : 'active',
    startedAt: new Date(startedAtMs),
    autoOffAt: new Date(startedAtMs + AUTO_OFF_AFTER_MS),
    nextEmailAt: new Date(request.requestedAt.getTime() + UNCONFIRMED_AFTER_MS),
    photoFrontId: photoIds[0],
    photoRearId: photoIds[1],
  });
}

/** What the session keeps, whatever happens to the vehicle, the profile or the rates later. */
function termsOf(request: CoverRequest, facts: Preconditions): Terms {
  const vehicle = found(facts.vehicle);
  const { hourlyRateMinor, dailyCapMinor, currency, type, make, model, plate, vin } = vehicle;
  const { holder, termsVersion } = facts;
  if (hourlyRateMinor === null || dailyCapMinor === null || termsVersion === null) {
    throw new Refusal('vehicle_pending');
  }
  if (!holder) throw new Refusal('profile_incomplete');
  const { id, userId, requestedAt } = request;
  return {
    id,
    userId,
    vehicleId: vehicle.id,
    requestedAt,
    holderName: holder.fullName,
    vehicleType: type,
    make,
    model,
    plate,
    plateKey: plateKey(plate),
    registrationPhotoId: vehicle.registrationPhotoId,
    vin,
    year: vehicle.year,
    engineCc: vehicle.engineCc,
    declaredValueMinor: vehicle.declaredValueMinor,
    declaredValueCurrency: vehicle.declaredValueCurrency,
    hourlyRateMinor,
    dailyCapMinor,
    currency,
    termsVersion,
    tax: facts.tax,
  };
}

/** No vehicle has rates that cannot be read, so such a quote is not the current one. */
export function quotedRates(quote: Quote): Rates {
  const hourlyRate = parseDecimal(quote.hourlyRate, quote.currency);
  const dailyCap = parseDecimal(quote.dailyCap, quote.currency);
  if (!hourlyRate || !dailyCap) throw new Refusal('quote_changed');
  return { hourlyRate, dailyCap };
}

function checkQuote(quote: Quote, terms: Terms): void {
  const { hourlyRate, dailyCap } = quotedRates(quote);
  const unchanged =
    quote.currency === terms.currency &&
    quote.termsVersion === terms.termsVersion &&
    hourlyRate.minor === terms.hourlyRateMinor &&
    dailyCap.minor === terms.dailyCapMinor;
  if (!unchanged) throw new Refusal('quote_changed');
}

type Beginning = NewSession & Pick<Transition, 'at' | 'event' | 'detail'> & { digests: string[] };

/** With its claims on its photos and its first transition, since each round trip slows every start. */
const insertSession = prepared(
  (db, { digests, at, event, detail, ...session }: Placeholders<Beginning>) => {
    const sessionId = session.id;
    const claims = db
      .insert(photoClaims)
      .values({ sha256: sql`unnest(${digests}::text[])`, sessionId })
      .onConflictDoNothing()
      .returning();
    const transition = transitionInsert(db, { sessionId, at, subject: 'session', event, detail });
    return db
      .with(db.$with('claims').as(claims), db.$with('transition', {}).as(transition))
      .insert(sessions)
      .values(session)
      .onConflictDoNothing()
      .returning({
        ...getTableColumns(sessions),
        claimed: sql<string[]>`array(select sha256 from claims)`,
      });
  },
);

const BEGINNINGS = {
  active: { event: 'started', type: 'session.started' },
  scheduled: { event: 'scheduled', type: 'session.renewed' },
  failed: { event: 'abandoned', type: 'session.failed' },
} as const;

async function insert(
  ctx: Context,
  tx: Db,
  photos: UploadedPhoto[],
  session: Terms & { state: keyof typeof BEGINNINGS },
): Promise<SessionRow> {
  const { event, type } = BEGINNINGS[session.state];
  const [row] = await insertSession(tx, {
    ...session,
    // Sorted, so that two riders claiming the same pair cannot deadlock.
    digests: photos.map(({ sha256 }) => sha256).sort(),
    at: new Date(ctx.clock.now()),
    event,
    detail: { from: 'activating', to: session.state },
  });
  // Under the rider's lock, the only conflict left is another rider sending the same id.
  if (!row) throw new Refusal('session_id_taken');
  const issues = photos
    .filter(({ sha256 }) => !row.claimed.includes(sha256))
    .map(({ field }) => ({ field, message: 'This photo was already used for another trip.' }));
  if (issues.length > 0) throw new Refusal('photo_reused', issues);
  await recordEvent(ctx, tx, { type, subjectId: row.id });
  return row;
}
