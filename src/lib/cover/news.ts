import { hasCode } from '../api/api-error';
import type { Home } from '../contract/home';
import type { Session } from '../contract/session';
import type { CoverContext } from './context';
import type { CoverState, News } from './state';
import { openSessions } from './trips';

/** Each is read again with Home, so that its words stay true. */
const NEWS_KEPT = 8;

export function withNews(known: News[], cause: News['cause'], session: Session): News[] {
  const others = known.filter((each) => each.session.id !== session.id);
  return [...others, { cause, session, checked: false }].slice(-NEWS_KEPT);
}

/** Whether Home may have any notice to give about cover. */
export function hasNews({ home, news }: CoverState): boolean {
  return (
    !!home && (!!home.hold || [news, home.autoOffNotices, home.insurerEndNotices].flat().length > 0)
  );
}

/** The news once `home` has arrived: cover must never go off without a word. */
export function newsAfter(state: CoverState, home: Home): News[] {
  if (state.home?.user.id !== home.user.id) return [];
  const told = [...openSessions(home), ...home.autoOffNotices, ...home.insurerEndNotices];
  return openSessions(state.home)
    .filter(({ id }) => !told.some((session) => session.id === id))
    .filter(({ id }) => !state.queue.some((sent) => sent.sessionId === id && sent.kind !== 'seen'))
    .reduce((news, session) => withNews(news, 'left_home', session), state.news)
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
function isWorthKeeping({ cause, session, checked }: News, { home, news }: CoverState): boolean {
  if (!checked || cause === 'abandon') return true;
  if (isReplaced(session, home)) return false;
  const isOn = openSessions(home).some(({ vehicleId }) => vehicleId === session.vehicleId);
  if (cause === 'off' && (isOn || session.lateOff)) return true;
  if (session.state !== 'failed')
    return session.endReason === null || session.endReason === 'rider';
  const ended = [...news.map((each) => each.session), ...(home?.insurerEndNotices ?? [])];
  return !ended.some(({ id }) => id === session.renewalOf);
}

/** Asks what has become of each session that there is news of. */
export async function rereadNews({ api, store, snapshot }: CoverContext): Promise<void> {
  const asked = store.get().news;
  if (asked.length === 0) return;
  const answers = await Promise.all(
    asked.map((each) =>
      api.session(each.session.id).then(
        (session): News[] => [{ ...each, session }],
        (error: unknown) => (hasCode(error, 'not_found') ? [] : [each]),
      ),
    ),
  );
  const state = store.get();
  const read = state.news.flatMap((each) => answers[asked.indexOf(each)] ?? [each]);
  const news = read.filter((each) => isWorthKeeping(each, { ...state, news: read }));
  if (JSON.stringify(news) !== JSON.stringify(state.news)) await snapshot.setNews(news);
}
