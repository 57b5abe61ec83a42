import { eq } from 'drizzle-orm';
import { balanceOf } from '../../src/lib/domain/ledger';
import { formatMoney, money } from '../../src/lib/domain/money';
import { warningsFor, type Warning } from '../../src/lib/domain/period';
import { referenceOf } from '../../src/lib/domain/session';
import { readOpenSessions } from '../cover/open-sessions';
import { asOf, billUntil, isConfirmed, isOpen, periodOfRow } from '../cover/session-state';
import type { PolicyRow } from '../db/schema/policy';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { entriesOf } from '../ledger/entries';
import type { Draft, WriteEmail } from '../outbox/draft';
import type { CoverEmailKind } from '../outbox/kinds';
import { formatMoment } from '../policy/format-moment';

/** All as they stand at `nowMs`. */
interface CoverFacts {
  session: SessionRow;
  /** By the ledger. After a restore, it is what the trip was found to have paid. */
  billedMinor: number;
  /** The vehicle's other cover: running, or a renewal that has yet to start. */
  others: SessionRow[];
  policy: PolicyRow;
  nowMs: number;
}

const vehicleOf = ({ session }: CoverFacts): string =>
  `${session.make} ${session.model} (${session.plate})`;
const price = ({ session }: CoverFacts, minor: number): string =>
  formatMoney(money(minor, session.currency), 'en-GB');
const startOf = ({ session, policy }: CoverFacts): string =>
  formatMoment(periodOfRow(session).startedAtMs, policy);
const deadlineOf = (session: SessionRow, { policy }: CoverFacts): string =>
  formatMoment(periodOfRow(session).autoOffAtMs, policy);

function write({ session }: CoverFacts, subject: string, paragraphs: Draft['paragraphs']): Draft {
  return { subject, paragraphs: [...paragraphs, `Reference: ${referenceOf(session.id)}`] };
}

function aboutTrip(compose: (trip: CoverFacts) => Draft | null): WriteEmail {
  return async ({ db, clock }, { userId, subjectId, policy }) => {
    const [row] = await db
      .select({ session: sessions, entries: entriesOf(sessions.id) })
      .from(sessions)
      .where(eq(sessions.id, subjectId));
    if (!row) return null;
    const nowMs = clock.now();
    const others = (await readOpenSessions(db, userId))
      .filter(({ id, vehicleId }) => vehicleId === row.session.vehicleId && id !== subjectId)
      .map((other) => asOf(other, nowMs))
      .filter(isOpen);
    const { billedMinor } = balanceOf(row.entries);
    return compose({ session: asOf(row.session, nowMs), billedMinor, others, policy, nowMs });
  };
}

/** Where the vehicle stands now that this session no longer covers it. */
function coverNow(trip: CoverFacts): string {
  const last = trip.others.at(-1);
  if (!last) return 'The vehicle is not insured until you switch cover on again in the app.';
  return trip.others.every(isConfirmed)
    ? `The vehicle has other cover, which lasts until ${deadlineOf(last, trip)} unless it is switched off or renewed.`
    : 'The vehicle may have other cover. Open the app to check before you set off.';
}

const notBilled = ({ session, billedMinor }: CoverFacts): string | false =>
  session.unbilled === 'withheld' &&
  billedMinor === 0 &&
  'No phone has confirmed this trip, so it is not being billed for now. Open the app, so that your phone can report what became of it. If it does not, the insurer will decide.';

function newDay(kind: Warning['kind']): WriteEmail {
  return aboutTrip((trip) => {
    const { session, policy, nowMs } = trip;
    if (session.state !== 'active') return null;
    const risesAtMs = warningsFor(periodOfRow(session)).find(
      (each) => each.kind === kind,
    )?.happensAtMs;
    if (risesAtMs === undefined || nowMs >= risesAtMs) return null;
    const [before, after] = [billUntil(session, risesAtMs), billUntil(session, risesAtMs + 1)];
    return write(trip, 'Your trip is about to begin another day', [
      `If cover for your ${vehicleOf(trip)} is left on past ${formatMoment(risesAtMs, policy)}, the trip begins its ${after.billedHours}th hour and another day. Its cost then rises from ${price(trip, before.amount.minor)} to ${price(trip, after.amount.minor)}.`,
      'If you have finished, switch cover off in the app before then.',
    ]);
  });
}

export const COVER_EMAILS: Record<CoverEmailKind, WriteEmail> = {
  started: aboutTrip((trip) => {
    const { session, policy } = trip;
    if (!isOpen(session) || !isConfirmed(session)) return null;
    const ahead = session.state === 'scheduled';
    return write(trip, ahead ? 'Your cover is renewed' : 'Your cover is on', [
      ahead
        ? `Cover for your ${vehicleOf(trip)} carries on without a gap, as a new trip that is billed on its own. You can cancel that in the app, for free, until it starts.`
        : `Cover is on for your ${vehicleOf(trip)}.`,
      [
        `${ahead ? 'Starts' : 'Started'}: ${startOf(trip)}`,
        `Switches off by itself, unless renewed: ${deadlineOf(session, trip)}`,
        `Rate: ${price(trip, session.hourlyRateMinor)} an hour, at most ${price(trip, session.dailyCapMinor)} a day`,
        `Terms: version ${session.termsVersion}`,
        ...(policy.claimsPhone ? [`Claims: ${policy.claimsPhone}`] : []),
      ].join('\n'),
      'Switch cover off in the app when your trip ends. The app always shows whether it is still on.',
    ]);
  }),

  may_be_on: aboutTrip((trip) => {
    const { session } = trip;
    if (!isOpen(session) || isConfirmed(session)) return null;
    const ahead = session.state === 'scheduled';
    const cover = `${ahead ? 'A renewal' : 'Cover'} for your ${vehicleOf(trip)}, from ${startOf(trip)},`;
    return write(trip, ahead ? 'Your cover may be renewed' : 'Your cover may be on', [
      session.restoredAt
        ? `${cover} is in our records, but they may have lost recent changes. If you have switched it off, we may not know.`
        : `${cover} was asked for, but no phone has confirmed it.`,
      'Open the app now to see how it stands. Do not rely on this cover until the app shows it.',
    ]);
  }),

  voided: aboutTrip((trip) => {
    const { session, others } = trip;
    if (session.state !== 'failed' || !session.startedAt) return null;
    const { renewalOf, insurerReason } = session;
    if (renewalOf && others.some((other) => other.renewalOf === renewalOf)) return null;
    return write(trip, renewalOf ? 'Your renewal is cancelled' : 'Your cover did not start', [
      `The ${renewalOf ? 'renewal of cover' : 'cover'} for your ${vehicleOf(trip)} from ${startOf(trip)} has been cancelled${insurerReason ? ' by the insurer' : ''}. It does not insure you, and it costs nothing.`,
      insurerReason !== null && `Reason: ${insurerReason}`,
      coverNow(trip),
    ]);
  }),

  second_day: newDay('second_day'),
  third_day: newDay('third_day'),

  auto_off_warning: aboutTrip((trip) => {
    const { session } = trip;
    if (session.state !== 'active' || session.renewalId) return null;
    return write(trip, 'Your cover switches off soon', [
      `Cover for your ${vehicleOf(trip)} switches off by itself on ${deadlineOf(session, trip)}, if you have not switched it off by then. After that the vehicle is not insured.`,
      'To stay covered without a gap, stop somewhere safe, open the app and choose “Keep cover on”.',
    ]);
  }),

  ran_out: aboutTrip((trip) => {
    const { session } = trip;
    if (session.endReason !== 'auto_off') return null;
    return write(trip, 'Your cover has switched off', [
      `Cover for your ${vehicleOf(trip)} switched off by itself on ${deadlineOf(session, trip)}.`,
      coverNow(trip),
      notBilled(trip),
    ]);
  }),

  ended_by_insurer: aboutTrip((trip) => {
    const { session, policy } = trip;
    if (session.endReason !== 'insurer' || !session.endedAt) return null;
    return write(trip, 'The insurer has ended your cover', [
      `The insurer ended cover for your ${vehicleOf(trip)} on ${formatMoment(session.endedAt, policy)}. No time after that is billed.`,
      `Reason: ${session.insurerReason}`,
      trip.others.length > 0 ? coverNow(trip) : 'The vehicle is not insured now.',
      'To ask about this, open Account in the app, then Help.',
      notBilled(trip),
    ]);
  }),

  end_corrected: aboutTrip((trip) => {
    const { session, policy } = trip;
    if (session.endReason !== 'rider' || !session.endedAt) return null;
    return write(trip, 'Your trip’s end time is corrected', [
      `An earlier switch-off for your ${vehicleOf(trip)} has reached us. The trip that began on ${startOf(trip)} ended on ${formatMoment(session.endedAt, policy)}.`,
      `Its bill for that time is ${price(trip, trip.billedMinor)}. The receipt in the app shows the corrected times.`,
    ]);
  }),
};
