import { fromDecimal } from '../../src/lib/domain/money';
import type { InsuredSession } from '../../src/lib/contract/insured-session';
import { referenceOf } from '../../src/lib/domain/session';
import { isOpen } from '../../src/lib/domain/tour/tour';
import { readInsuredSession } from '../cover/insured-sessions';
import { readOpenSessions } from '../cover/queries';
import { asOf } from '../cover/session-row';
import type { SessionRow } from '../db/schema/sessions';
import type { PolicyRow } from '../db/schema/policy';
import { amountText } from '../documents/page';
import type { Draft, WriteEmail } from '../outbox/draft';
import { formatMoment } from '../policy/format-moment';
import { vehicleName } from './phrases';

/** All as they stand at `nowMs`. */
export interface CoverFacts {
  session: InsuredSession;
  /** The vehicle's other cover: running, or a renewal that has yet to start. */
  others: SessionRow[];
  policy: PolicyRow;
  nowMs: number;
  /** Such as "Ducati Monster (AB 123)". */
  vehicle: string;
  /** Each writes one of the session's times or amounts. */
  when: (time: string | null) => string;
  price: (amount: string) => string;
}

export function aboutTrip(compose: (trip: CoverFacts) => Draft | null): WriteEmail {
  return async (ctx, { userId, subjectId, policy }) => {
    const session = await readInsuredSession(ctx, subjectId);
    if (!session) return null;
    const nowMs = ctx.clock.now();
    const others = (await readOpenSessions(ctx.db, userId))
      .filter(({ id, vehicleId }) => vehicleId === session.vehicleId && id !== subjectId)
      .map((other) => asOf(other, nowMs))
      .filter(isOpen);
    const draft = compose({
      session,
      others,
      policy,
      nowMs,
      vehicle: vehicleName(session),
      when: (time) => formatMoment(Date.parse(time ?? ''), policy),
      price: (amount) => amountText(fromDecimal(amount, session.currency)),
    });
    const reference = `Reference: ${referenceOf(subjectId)}`;
    return draft && { ...draft, paragraphs: [...draft.paragraphs, reference] };
  };
}

export const write = (subject: string, paragraphs: Draft['paragraphs']): Draft => ({
  subject,
  paragraphs,
});

/** Where the vehicle stands now that this session no longer covers it. */
export function coverNow(trip: CoverFacts): string {
  const last = trip.others.at(-1);
  if (!last) return 'The vehicle is not insured until you switch cover on again in the app.';
  return trip.others.every(({ confirmation }) => confirmation === 'confirmed')
    ? `The vehicle has other cover, which lasts until ${formatMoment(Number(last.autoOffAt), trip.policy)} unless it is switched off or renewed.`
    : 'The vehicle may have other cover. Open the app to check before you set off.';
}

/** The trip's times and bill as they stand. */
export function asItStands(trip: CoverFacts): string {
  const { endedAt, amount, renewal, billWithheld } = trip.session;
  return [
    `Our record is that it ended on ${trip.when(endedAt)}.`,
    billWithheld ? 'It is not being billed for now.' : `Its bill is ${trip.price(amount)}.`,
    ...(renewal ? ['A renewal followed it, which is billed on its own.'] : []),
  ].join(' ');
}

export function notBilled({ session }: CoverFacts): string | false {
  // An off or an abandon that is with the insurer has an e-mail of its own.
  if (!session.billWithheld || session.review?.status === 'open') return false;
  const cause = session.restoredAt
    ? 'Our records may have lost recent changes to this trip'
    : 'No phone has confirmed this trip';
  return `${cause}, so it is not being billed for now. Open the app, so that your phone can report what became of it. If it does not, the insurer will decide.`;
}
