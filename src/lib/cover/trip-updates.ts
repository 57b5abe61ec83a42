import { hasCode } from '../api/api-error';
import type { Home } from '../contract/home';
import type { Session } from '../contract/session';
import type { CoverContext } from './context';
import type { CoverState, TripUpdate } from './state';
import { openSessions, withMissing } from './trips';

/** Each is read again with Home, so that its words stay true. */
const UPDATES_KEPT = 12;

export function withUpdate(
  known: TripUpdate[],
  cause: TripUpdate['cause'],
  session: Session,
): TripUpdate[] {
  const others = known.filter((each) => each.session.id !== session.id);
  return [...others, { cause, session, checked: false }].slice(-UPDATES_KEPT);
}

/** Puts updates away. One whose case is still open stays, unseen, to give the outcome later. */
export function withoutUpdates(
  known: TripUpdate[],
  isRead: (update: TripUpdate) => boolean,
): TripUpdate[] {
  return known.flatMap((each): TripUpdate[] => {
    if (!isRead(each)) return [each];
    return each.session.review?.status === 'open' ? [{ ...each, cause: 'outcome' }] : [];
  });
}

/** Whether Home may have any notice to give about cover. */
export function hasCoverNotices(state: CoverState): boolean {
  const { home, tripUpdates, missingTrips, dismissedIds } = state;
  const unread = home?.endedByInsurer.filter(({ id }) => !dismissedIds.includes(id));
  const lists = [home?.holds, home?.autoOffNotices, unread, tripUpdates, missingTrips];
  return lists.some((list) => list?.length);
}

/** How many trips the insurer has ended or the server has lost. */
export function countLostCover({ home, missingTrips }: CoverState): number {
  return (home?.endedByInsurer.length ?? 0) + missingTrips.length;
}

/** The updates once `home` has arrived: cover must never go off without a word. */
export function updatesAfter(state: CoverState, home: Home): TripUpdate[] {
  if (state.home?.user.id !== home.user.id) return [];
  const listed = [...openSessions(home), ...home.autoOffNotices, ...home.endedByInsurer];
  return openSessions(state.home)
    .filter(({ id }) => !listed.some((session) => session.id === id))
    .filter(({ id }) => !state.queue.some((sent) => sent.sessionId === id && sent.kind !== 'seen'))
    .reduce((updates, session) => withUpdate(updates, 'left_home', session), state.tripUpdates)
    .map((each) => (each.checked ? each : { ...each, checked: true }));
}

/** A renewal that was cancelled, and has since been made again. */
export function isReplaced({ id, renewalOf }: Session, home: Home | null): boolean {
  return (
    renewalOf !== null &&
    openSessions(home).some((open) => open.renewalOf === renewalOf && open.id !== id)
  );
}

/** Home announces an auto-off and an end by the insurer itself, and a renewal goes with its trip. */
function isWorthKeeping(update: TripUpdate, all: TripUpdate[], home: Home | null): boolean {
  const { cause, session, checked } = update;
  if (!checked || cause === 'abandon' || session.review) return true;
  if (isReplaced(session, home)) return false;
  const isOn = openSessions(home).some(({ vehicleId }) => vehicleId === session.vehicleId);
  if (cause === 'off' && isOn) return true;
  if (session.insurerReason !== null || session.endReason === 'auto_off') return false;
  return session.state !== 'failed' || !all.some((each) => each.session.id === session.renewalOf);
}

/** Asks what has become of each session that there is an update about. */
export async function rereadUpdates({ api, store, snapshot }: CoverContext): Promise<void> {
  /** An off that came after the deadline went on to the renewal, so that is the one to speak of. */
  async function read(update: TripUpdate, id: string): Promise<TripUpdate> {
    const session = await api.session(id);
    const wentOn = update.cause === 'off' && session.endReason === 'auto_off' && !session.review;
    return wentOn && session.renewal ? read(update, session.renewal.id) : { ...update, session };
  }

  const asked = store.get().tripUpdates;
  if (asked.length === 0) return;
  const answers = await Promise.all(
    asked.map((each) =>
      read(each, each.session.id).catch((error) => (hasCode(error, 'not_found') ? null : each)),
    ),
  );

  const state = store.get();
  const answerTo = (each: TripUpdate) => answers[asked.indexOf(each)];
  const lost = state.tripUpdates.filter((each) => answerTo(each) === null);
  const all = state.tripUpdates
    .filter((each) => !lost.includes(each))
    .map((each) => answerTo(each) ?? each);
  const tripUpdates = all
    .filter((each, at) => at === all.findLastIndex(({ session }) => session.id === each.session.id))
    // One that could not be read this time is asked about again.
    .filter((each) => state.tripUpdates.includes(each) || isWorthKeeping(each, all, state.home));
  if (JSON.stringify(tripUpdates) === JSON.stringify(state.tripUpdates)) return;
  const lostIds = lost.flatMap(({ session }) => (session.state === 'failed' ? [] : session.id));
  await snapshot.remember({ tripUpdates, missingTrips: withMissing(state, lostIds) });
}
