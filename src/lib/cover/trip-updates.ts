import { hasCode } from '../api/api-error';
import type { Home } from '../contract/home';
import type { Session } from '../contract/session';
import type { CoverContext } from './context';
import type { CoverState, TripUpdate } from './state';
import { openSessions } from './trips';

/** Each is read again with Home, so that its words stay true. */
const UPDATES_KEPT = 8;

export function withUpdate(
  known: TripUpdate[],
  cause: TripUpdate['cause'],
  session: Session,
): TripUpdate[] {
  const others = known.filter((each) => each.session.id !== session.id);
  return [...others, { cause, session, checked: false }].slice(-UPDATES_KEPT);
}

/** Whether Home may have any notice to give about cover. */
export function hasCoverNotices({ home, tripUpdates }: CoverState): boolean {
  return (
    !!home &&
    (!!home.hold || [tripUpdates, home.autoOffNotices, home.insurerEndNotices].flat().length > 0)
  );
}

/** The news once `home` has arrived: cover must never go off without a word. */
export function updatesAfter(state: CoverState, home: Home): TripUpdate[] {
  if (state.home?.user.id !== home.user.id) return [];
  const told = [...openSessions(home), ...home.autoOffNotices, ...home.insurerEndNotices];
  return openSessions(state.home)
    .filter(({ id }) => !told.some((session) => session.id === id))
    .filter(({ id }) => !state.queue.some((sent) => sent.sessionId === id && sent.kind !== 'seen'))
    .reduce(
      (tripUpdates, session) => withUpdate(tripUpdates, 'left_home', session),
      state.tripUpdates,
    )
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
function isWorthKeeping(
  { cause, session, checked }: TripUpdate,
  { home, tripUpdates }: CoverState,
): boolean {
  if (!checked || cause === 'abandon') return true;
  if (isReplaced(session, home)) return false;
  const isOn = openSessions(home).some(({ vehicleId }) => vehicleId === session.vehicleId);
  if (cause === 'off' && (isOn || session.lateOff)) return true;
  if (session.state !== 'failed')
    return session.endReason === null || session.endReason === 'rider';
  const ended = [...tripUpdates.map((each) => each.session), ...(home?.insurerEndNotices ?? [])];
  return !ended.some(({ id }) => id === session.renewalOf);
}

/** Asks what has become of each session that there is news of. */
export async function rereadUpdates({ api, store, snapshot }: CoverContext): Promise<void> {
  const asked = store.get().tripUpdates;
  if (asked.length === 0) return;
  const answers = await Promise.all(
    asked.map((each) =>
      api.session(each.session.id).then(
        (session): TripUpdate[] => [{ ...each, session }],
        (error: unknown) => (hasCode(error, 'not_found') ? [] : [each]),
      ),
    ),
  );
  const state = store.get();
  const read = state.tripUpdates.flatMap((each) => answers[asked.indexOf(each)] ?? [each]);
  const tripUpdates = read.filter((each) => isWorthKeeping(each, { ...state, tripUpdates: read }));
  if (JSON.stringify(tripUpdates) !== JSON.stringify(state.tripUpdates))
    await snapshot.setUpdates(tripUpdates);
}
