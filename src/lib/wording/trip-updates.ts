import type { Session } from '../contract/session';
import { findQueued, type CoverState, type TripUpdate } from '../cover/state';
import { isReplaced } from '../cover/trip-updates';
import { formatShortDateTime } from '../display/time';
import { vehicleWithPlate } from '../display/words';
import { formatMoney } from '../domain/money';
import { figuresOf } from '../domain/trip-figures';
import type { NoticeText } from './notice-text';

export type UpdateNotice = NoticeText<
  | 'did_start'
  | 'voided'
  | 'renewal_cancelled'
  | 'off_received'
  | 'ended_elsewhere'
  | `review_${NonNullable<Session['review']>['status']}`
>;

const dateOf = (time: string | null): string => formatShortDateTime(Date.parse(time ?? ''));

/** When a trip ended and what it cost, or that it never ran. */
export function endOf(session: Session): string {
  const name = vehicleWithPlate(session);
  if (session.state === 'failed') {
    const what = session.renewalOf ? 'The renewal' : 'That trip';
    return `${what} does not cover ${name}, and nothing is charged for it.`;
  }
  const cost = session.billWithheld
    ? 'It has not been charged so far, and is with the insurer to decide.'
    : `The trip cost ${formatMoney(figuresOf(session).netCost)}.`;
  return `Cover for ${name} ended on ${dateOf(session.endedAt)}. ${cost}`;
}

function didStart(session: Session): UpdateNotice {
  const name = vehicleWithPlate(session);
  const about = { kind: 'did_start', tone: 'problem' } as const;
  if (session.state === 'scheduled') {
    const body = `Another phone showed it for ${name}, so it stands unless you cancel it.`;
    return { ...about, title: 'Your renewal did go through', body };
  }
  const cost = session.endedAt
    ? endOf(session)
    : `${name} is billed from ${dateOf(session.startedAt)} until it is switched off.`;
  const body = `Another phone showed it as on, so it was not cancelled. ${cost}`;
  return { ...about, title: 'Cover did start', body };
}

function neverRan(session: Session): UpdateNotice {
  if (session.renewalOf) {
    const title = 'The renewal was cancelled';
    return { kind: 'renewal_cancelled', tone: 'waiting', title, body: endOf(session) };
  }
  const body = `Another phone cancelled it before we heard that it was in use. ${endOf(session)}`;
  return { kind: 'voided', tone: 'problem', title: 'Cover was cancelled', body };
}

/** A late switch-off or cancellation that went to the insurer. */
function reviewed(
  { cause, session }: TripUpdate,
  { of, status }: NonNullable<Session['review']>,
): UpdateNotice {
  const offAt = session.lateOff && of === 'off' ? ` of ${dateOf(session.lateOff.offAt)}` : '';
  const deed = of === 'off' ? 'switch-off' : 'cancellation';
  // A phone that abandoned the trip has said that it did not start, whatever its case is about.
  const started =
    [cause, of].includes('abandon') && session.state !== 'failed' ? 'Cover did start. ' : '';
  const facts = `${started}${endOf(session)}`;
  const kind = `review_${status}` as const;
  if (status === 'accepted') {
    return { kind, tone: 'neutral', title: `We have accepted your ${deed}`, body: facts };
  }
  const late = `Your ${deed}${offAt} reached us too late to be applied automatically. ${facts}`;
  if (status === 'refused') {
    return { kind, tone: 'problem', title: `The insurer did not accept your ${deed}`, body: late };
  }
  const body = `${late} We will give you the outcome here and by e-mail.`;
  return { kind, tone: 'waiting', title: `The insurer is reviewing your ${deed}`, body };
}

/** Null while there is nothing to say yet, or Home itself says it. */
export function updateNotice(state: CoverState, update: TripUpdate): UpdateNotice | null {
  const { cause, session, checked } = update;
  const { id, review, endReason } = session;
  if (findQueued(state, 'off', id)) return null;
  if (cause !== 'abandon' && findQueued(state, 'abandon', id)) return null;
  // The reply to an end token names no vehicle.
  if (!session.plate) return null;
  if (review)
    return cause === 'outcome' && review.status === 'open' ? null : reviewed(update, review);
  if (cause === 'abandon' && session.state !== 'failed') return didStart(session);
  // Unless Home cannot be had, wait for it: it may hold a later trip.
  if (!checked && !state.failure) return null;
  if (session.insurerReason !== null || endReason === 'auto_off') return null;
  if (session.state === 'failed') return isReplaced(session, state.home) ? null : neverRan(session);
  if (session.state !== 'ended') return null;

  const body = endOf(session);
  if (cause === 'off' && endReason === 'rider') {
    return { kind: 'off_received', tone: 'neutral', title: 'Your switch-off was received', body };
  }
  const isElsewhere = cause === 'left_home' && endReason === 'rider';
  const title = isElsewhere ? 'Switched off from another phone' : 'This trip has ended';
  return { kind: 'ended_elsewhere', tone: 'waiting', title, body };
}
