import type { Message } from '../../src/lib/domain/tour/record';
import { dueMinorOf, openCasesOf, type TourSession } from '../../src/lib/domain/tour/tour';
import { casesOf, DAY, endOf, MINUTE, priceOf, usedDaysOf, type World } from './world';

/** What has been said about each session, kept from the messages and not from the rules' own state. */
export interface History {
  /** A phone has shown it, renewed it or named it in an off. */
  used: string[];
  /** A phone has shown or renewed it since the database last lost time. */
  shown: string[];
  /** It was open when the database lost time. */
  restored: string[];
  /** The insurer decided a case about it against the rider. */
  upheld: string[];
  waived: string[];
}
export const NO_HISTORY: History = { used: [], shown: [], restored: [], upheld: [], waived: [] };

const isOpen = ({ status }: TourSession) =>
  status.state === 'active' || status.state === 'scheduled';
const isLive = ({ status }: TourSession) => status.state !== 'failed';
const adding = (ids: string[], ...more: string[]) => [...new Set([...ids, ...more])].sort();

/** `before` is up to date. Its sessions are in the order of their tour. */
export function historyAfter(history: History, { record }: World, message: Message): History {
  const live = record.sessions.filter(isLive);
  if (message.kind === 'time_lost') {
    const open = live.filter(isOpen).map(({ id }) => id);
    const shown = history.shown.filter((id) => !open.includes(id));
    return { ...history, shown, restored: adding(history.restored, ...open) };
  }
  const at = record.sessions.findIndex(
    ({ id }) => 'sessionId' in message && id === message.sessionId,
  );
  if (at < 0) return history;
  const { id } = record.sessions[at];
  if (message.kind === 'seen' || message.kind === 'renewal') {
    const ids = record.sessions.slice(0, at + 1).map((each) => each.id);
    return { ...history, used: adding(history.used, ...ids), shown: adding(history.shown, ...ids) };
  }
  if (message.kind === 'off') return { ...history, used: adding(history.used, id) };
  if (message.kind !== 'outcome' || message.outcome === 'accept') return history;
  const list = message.outcome === 'waive' ? 'waived' : 'upheld';
  return { ...history, [list]: adding(history[list], id) };
}

export interface Step {
  /** Up to date at `nowMs`, unless the message is the deadline. */
  before: World;
  after: World;
  message: Message;
  nowMs: number;
  /** With this message in it. */
  history: History;
}

function brokenForSession(now: TourSession, { before, message, nowMs, history }: Step) {
  const was = before.record.sessions.find(({ id }) => id === now.id) ?? now;
  const { id, status, period } = now;
  const [due, wasDue, cases] = [dueMinorOf(now), dueMinorOf(was), openCasesOf(now)];
  const price = status.state === 'ended' ? priceOf(endOf(now) - period.startedAtMs) : 0;
  const isCut = endOf(now) < endOf(was) || isLive(now) !== isLive(was);
  const isNamed = 'sessionId' in message && message.sessionId === id;
  const [used, waived, upheld] = [history.used, history.waived, history.upheld].map((ids) =>
    ids.includes(id),
  );

  if (isOpen(now) && nowMs >= period.autoOffAtMs) return 'cover is on past its deadline';
  if (isOpen(now) && (status.state === 'active') !== nowMs >= period.startedAtMs) {
    return 'a renewal does not start at the handover';
  }
  if (endOf(now) > endOf(was) || (isLive(now) && !isLive(was))) return 'cover came back';
  if (isCut && ['seen', 'renewal', 'deadline', 'time_lost'].includes(message.kind)) {
    return 'cover was cut short by a message that ends nothing';
  }
  if (isCut && used && message.kind === 'abandon' && endOf(now) !== was.lateOffAtMs)
    return 'an abandon undid cover that was in use';
  if (
    isCut &&
    message.kind === 'insurer_end' &&
    endOf(now) !== Math.max(nowMs, period.startedAtMs)
  ) {
    return 'the insurer ended cover at another moment';
  }

  if (due !== 0 && due !== price) return 'the bill is not the formula’s';
  if (due > wasDue && wasDue > 0) return 'a bill rose';
  if (due > 0 && (waived || !(used || upheld))) return 'cover that nobody confirmed was billed';
  if (due !== price && !waived && (history.shown.includes(id) || cases.length === 0)) {
    return 'cover went unbilled, though it was shown or has no case';
  }
  if (due === 0 && wasDue > 0 && isLive(now)) return 'a bill was dropped for cover that stands';
  if (due > 0 && message.kind === 'deadline' && wasDue === 0 && !history.shown.includes(id)) {
    return 'auto-off charged cover that no phone has shown since the database lost time';
  }
  if (message.kind === 'abandon' && isNamed && !used && isLive(now) && !upheld) {
    if (isOpen(now) || due > 0 || cases.length === 0) return 'an abandon was ignored';
  }
}

function brokenByOff({ before, after, message, nowMs }: Step) {
  if (message.kind !== 'off') return;
  const live = before.record.sessions.filter(isLive).map(({ id }) => id);
  if (!live.includes(message.sessionId)) return;
  const onward = after.record.sessions.filter(
    ({ id }) => live.indexOf(id) >= live.indexOf(message.sessionId),
  );
  if (onward.some(isOpen)) return 'an off left cover on';
  const dateMs = message.deviceEndedAtMs ?? nowMs;
  const outlasts = onward.some((each) => endOf(each) > Math.max(dateMs, each.period.startedAtMs));
  const isWithInsurer = onward.some(
    (each) => openCasesOf(each).includes('late_off') || each.refusedOffAtMs !== null,
  );
  if (outlasts && !isWithInsurer)
    return 'an off’s date was neither applied nor given to the insurer';
}

/** What cover would cost if all of it were billed, and what runs ended at `nowMs`. */
const valueOf = (sessions: TourSession[], nowMs: number) =>
  sessions
    .filter((each) => isLive(each) && each.period.startedAtMs <= nowMs)
    .reduce(
      (sum, each) => sum + priceOf(Math.min(endOf(each), nowMs) - each.period.startedAtMs),
      0,
    );

/** Cover that has just gone uncharged takes from the allowance, or else holds the rider. */
function brokenByWithholding({ before, after, history }: Step) {
  const isUncharged = (each: TourSession) =>
    openCasesOf(each).includes('unconfirmed_cover') && dueMinorOf(each) === 0;
  const known = before.record.sessions.filter(isUncharged).map(({ id }) => id);
  for (const { id } of after.record.sessions.filter(isUncharged)) {
    if (known.includes(id)) continue;
    const isCounted = after.record.doubts.some(
      ({ sessionId, kind, counted }) => sessionId === id && kind !== 'late_off' && counted,
    );
    const answers = Number(isCounted) + Number(after.holds.includes(id));
    if (history.restored.includes(id)) {
      if (answers > 0) return 'a restore was held against the rider';
    } else if (answers !== 1) return 'uncharged cover was neither counted nor held, or was both';
  }
}

function brokenByBackDating({ before, after, message, nowMs, history }: Step) {
  if (usedDaysOf(after) > 6) return 'more than the allowance was used';
  if (message.kind !== 'off' && message.kind !== 'abandon') return;
  const named = before.record.sessions.find(({ id }) => id === message.sessionId);
  const [sinceMs, graceMs] =
    message.kind === 'off'
      ? [message.deviceEndedAtMs ?? nowMs, 15 * MINUTE]
      : [named.period.startedAtMs, 5 * MINUTE];
  if (nowMs - Math.max(sinceMs, 0) <= graceMs) return;

  const lowered = before.record.sessions.filter(
    (each, at) => dueMinorOf(after.record.sessions[at]) < dueMinorOf(each),
  );
  const wasRefused = after.record.sessions.some(
    (each) => isLive(each) && each.refusedOffAtMs !== null,
  );
  if (lowered.some(({ id }) => wasRefused || history.upheld.includes(id))) {
    return 'the outcome of a case was undone';
  }
  const isTooOld = ({ period }: TourSession) => nowMs > period.startedAtMs + 30 * DAY;
  if (lowered.some(isTooOld)) return 'a bill was lowered after 30 days';
  const counts = ({ id }: TourSession) =>
    !history.restored.includes(id) && !history.waived.includes(id);
  const [was, now] = [before, after].map(({ record }) => record.sessions.filter(counts));
  const savedDays = (valueOf(was, nowMs) - valueOf(now, nowMs)) / 6000;
  if (savedDays === 0) return;
  if (isTooOld(now.at(-1))) return 'a doubt was applied after 30 days';
  const lateOffs = ({ record }: World) => ({
    ...before,
    record: { ...record, doubts: record.doubts.filter(({ kind }) => kind === 'late_off') },
  });
  if (usedDaysOf(after) + 0.0001 < usedDaysOf(lateOffs(before)) + savedDays)
    return 'a doubt was not counted';
}

/** The first promise or ruling that this step breaks. */
export function brokenBy(step: Step): string | undefined {
  const { sessions } = step.after.record;
  if (sessions.filter(({ status }) => status.state === 'active').length > 1)
    return 'two sessions run at once';
  for (const session of sessions) {
    const broken = brokenForSession(session, step);
    if (broken) return broken;
    const renewed = isLive(session) && sessions.find(({ id }) => id === session.renewalOf);
    if (renewed && endOf(renewed) !== session.period.startedAtMs) return 'a renewal follows a gap';
  }
  return brokenByOff(step) ?? brokenByWithholding(step) ?? brokenByBackDating(step);
}

/** Whether a ruling lets the order of these two messages, received at one moment, matter. */
export function orderMayMatter(
  one: Message,
  other: Message,
  before: World,
  results: World[],
): boolean {
  const kinds = [one.kind, other.kind];
  // The insurer decides on what it has been told, and a restore forgets only what came before it.
  if (kinds.includes('outcome') || kinds.includes('time_lost')) return true;
  // A renewal needs cover that is still on, with no other renewal booked.
  if (kinds.includes('renewal')) return !kinds.includes('seen');
  // An abandon changes nothing once that very session has been shown or switched off.
  const isSameSession =
    'sessionId' in one && 'sessionId' in other && one.sessionId === other.sessionId;
  if (isSameSession && kinds.includes('abandon') && !kinds.includes('insurer_end')) return true;
  // Of two offs that do not fit, the insurer is given the earlier. Until it decides, no end is final.
  const hasLateOff = (world: World) => casesOf(world).includes('late_off');
  const offs = kinds.filter((kind) => kind === 'off').length + Number(hasLateOff(before));
  return offs >= 2 && results.every(hasLateOff);
}
