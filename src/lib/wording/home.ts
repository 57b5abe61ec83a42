import { autoOffTitle, netCostOf } from '../domain/receipt';
import type { Session } from '../contract/session';
import { formatShortDateTime } from '../display/time';
import { vehicleWithPlate } from '../display/words';
import { formatMoney } from '../domain/money';
import { isReplaced } from '../cover/trip-updates';
import { findQueued, type CoverState, type TripUpdate } from '../cover/state';
import type { NoticeText } from './notice-text';
import { stillOn } from './still-on';

export type HomeNotice = NoticeText<
  | 'still_on'
  | 'did_start'
  | 'voided'
  | 'renewal_cancelled'
  | 'off_received'
  | 'off_under_review'
  | 'ended_elsewhere'
  | 'auto_off'
  | 'ended_by_insurer'
  | 'on_hold'
> & {
  /** With it, the notice is put away by `dismissUpdate`. Other ends are acknowledged to the server. */
  updateId?: string;
};

const dateOf = (time: string | null): string => formatShortDateTime(Date.parse(time ?? ''));

function summary(session: Session): string {
  const cost = session.billWithheld
    ? 'No phone confirmed it, so it has not been charged. The insurer will review it.'
    : `The trip cost ${formatMoney(netCostOf(session))}.`;
  return `Cover for ${vehicleWithPlate(session)} ended on ${dateOf(session.endedAt)}. ${cost}`;
}

function didStart(session: Session): HomeNotice {
  const name = vehicleWithPlate(session);
  const words =
    session.state === 'scheduled'
      ? {
          title: 'Your renewal did go through',
          body: `Another phone showed it for ${name}, so it stands unless you cancel it.`,
        }
      : {
          title: 'Cover did start',
          body: `Another phone showed it as on, so it was not cancelled. ${session.endedAt ? summary(session) : `${name} is billed from ${dateOf(session.startedAt)} until it is switched off.`}`,
        };
  return { kind: 'did_start', tone: 'problem', sessionId: session.id, ...words };
}

function neverRan(session: Session): HomeNotice {
  const [sessionId, name] = [session.id, vehicleWithPlate(session)];
  return session.renewalOf
    ? {
        kind: 'renewal_cancelled',
        tone: 'waiting',
        sessionId,
        title: 'The renewal was cancelled',
        body: `It does not cover ${name}, and nothing is charged for it.`,
      }
    : {
        kind: 'voided',
        tone: 'problem',
        sessionId,
        title: 'Cover was cancelled',
        body: `The phone that switched it on gave up before we heard that it was in use. That trip does not insure ${name}, and nothing is charged for it.`,
      };
}

function worded(state: CoverState, { cause, session, checked }: TripUpdate): HomeNotice | null {
  if (findQueued(state, 'off', session.id)) return null;
  if (cause === 'abandon' && session.state !== 'failed') return didStart(session);
  // Unless Home cannot be had, wait for it: it may hold a later trip.
  if (!checked && !state.failure) return null;
  if (session.state === 'failed') return isReplaced(session, state.home) ? null : neverRan(session);
  if (session.state !== 'ended' || !session.plate) return null;

  const about = { sessionId: session.id, body: summary(session) };
  if (cause === 'off' && session.lateOff) {
    const review =
      session.lateOff.status === 'refused'
        ? 'The insurer has let that stand.'
        : 'The insurer will decide whether your earlier time counts.';
    return {
      ...about,
      kind: 'off_under_review',
      tone: 'waiting',
      title: 'Your switch-off arrived after the trip had ended',
      body: `${about.body} ${review}`,
    };
  }
  if (session.endReason !== 'rider') return null;
  return cause === 'off'
    ? { ...about, kind: 'off_received', tone: 'neutral', title: 'Your switch-off was received' }
    : {
        ...about,
        kind: 'ended_elsewhere',
        tone: 'waiting',
        title: 'Switched off from another phone',
      };
}

function endedUnasked(session: Session): HomeNotice {
  const about = { sessionId: session.id, body: summary(session) };
  if (session.endReason === 'insurer') {
    const body = `${about.body} Their reason: ${session.insurerReason ?? 'none was given.'}`;
    return {
      ...about,
      kind: 'ended_by_insurer',
      tone: 'problem',
      title: 'The insurer ended your cover',
      body,
    };
  }
  return {
    ...about,
    kind: 'auto_off',
    tone: 'waiting',
    title: autoOffTitle(session),
  };
}

/** The notices at the top of Home. */
export function homeNotices(state: CoverState, nowMs: number): HomeNotice[] {
  const { home } = state;
  if (!home) return [];
  const tripUpdates = state.tripUpdates.flatMap((each) => {
    const notice = stillOn(state, each, nowMs) ?? worded(state, each);
    return notice ? [{ ...notice, updateId: each.session.id }] : [];
  });
  // An end that the rider's own off or abandon is about to overrule is left out.
  const ends = [...home.insurerEndNotices, ...home.autoOffNotices].filter(
    ({ id }) =>
      !state.queue.some((entry) => entry.sessionId === id && entry.kind !== 'seen') &&
      !tripUpdates.some(({ sessionId }) => sessionId === id),
  );
  const hold: HomeNotice[] = home.hold
    ? [
        {
          kind: 'on_hold',
          tone: 'problem',
          title: 'Your account is on hold',
          body: `Cover cannot be switched on or renewed. Cover that is running carries on. The reason: ${home.hold.reason}`,
        },
      ]
    : [];
  return [...tripUpdates, ...ends.map(endedUnasked), ...hold];
}
