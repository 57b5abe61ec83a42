import type { Hold } from '../contract/hold';
import type { Session } from '../contract/session';
import type { CoverState } from '../cover/state';
import { autoOffTitle } from '../domain/receipt';
import { referenceOf } from '../domain/session';
import { missingTripNotices } from './missing-trip';
import type { NoticeText } from './notice-text';
import { stillOn } from './still-on';
import { endOf, updateNotice, type UpdateNotice } from './trip-updates';

export type HomeNotice = NoticeText<
  UpdateNotice['kind'] | 'still_on' | 'no_record' | 'auto_off' | 'ended_by_insurer' | 'on_hold'
>;

function endedByInsurer(session: Session): HomeNotice {
  const deed = session.state === 'failed' ? 'cancelled your renewal' : 'ended your cover';
  return {
    kind: 'ended_by_insurer',
    tone: 'problem',
    sessionId: session.id,
    title: `The insurer ${deed}`,
    body: `${endOf(session)} Their reason: ${session.insurerReason ?? 'none was given.'}`,
  };
}

function ranOut(session: Session): HomeNotice {
  const [title, body] = [autoOffTitle(session), endOf(session)];
  return { kind: 'auto_off', tone: 'waiting', sessionId: session.id, title, body };
}

function onHold({ reason, sessionId }: Hold, at: number, all: Hold[]): HomeNotice {
  const place = all.length > 1 ? ` (${at + 1} of ${all.length})` : '';
  const trip = sessionId ? ` The hold is about trip ${referenceOf(sessionId)}.` : '';
  return {
    kind: 'on_hold',
    tone: 'problem',
    sessionId: sessionId ?? undefined,
    title: `Your account is on hold${place}`,
    body: `Cover cannot be switched on or renewed. Cover that is running carries on.${trip} The reason: ${reason}`,
  };
}

/** An end that the rider's own off or abandon is about to overrule is left out, as is one just read. */
const isSettled = ({ queue }: CoverState, { id }: Session): boolean =>
  !queue.some((entry) => entry.sessionId === id && entry.kind !== 'seen');

/** The notices on Home, but for those beside a switch. */
export function homeNotices(state: CoverState, nowMs: number): HomeNotice[] {
  const { home } = state;
  if (!home) return [];
  const updates = state.tripUpdates.flatMap((each): HomeNotice[] => {
    const notice = stillOn(state, each, nowMs) ?? updateNotice(state, each);
    return notice ? [{ sessionId: each.session.id, ...notice }] : [];
  });
  const autoOffs = home.autoOffNotices.filter(
    (each) => isSettled(state, each) && !updates.some(({ sessionId }) => sessionId === each.id),
  );
  return [
    ...missingTripNotices(state),
    ...home.endedByInsurer
      .filter((each) => isSettled(state, each) && !state.dismissedIds.includes(each.id))
      .map(endedByInsurer),
    ...updates,
    ...autoOffs.map(ranOut),
    ...home.holds.map(onHold),
  ];
}

/** Why a vehicle lost cover that its rider did not end. Its proof says so until it is on again. */
export function lostCoverNotices(state: CoverState, vehicleId: string): HomeNotice[] {
  const isOwn = (each: { vehicleId?: string }): boolean => each.vehicleId === vehicleId;
  const running = state.home?.activeSessions.find(isOwn);
  const missingTrips = state.missingTrips.filter(
    (each) => isOwn(each) && !(running && Date.parse(running.startedAt ?? '') > each.startedAtMs),
  );
  return [
    ...missingTripNotices({ ...state, missingTrips }),
    ...(state.home?.endedByInsurer ?? [])
      .filter((each) => isOwn(each) && isSettled(state, each))
      .map(endedByInsurer),
  ];
}
