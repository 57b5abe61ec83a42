import { canRenew, endWithin } from '../period';
import { AUTO_OFF_AFTER_MS } from '../session';
import { UNCONFIRMED_AFTER_MS } from './allowance';
import { switchedOff, switchOff, withOffDecided } from './off';
import type { CoverChange, CoverRecord, Effect, Message, Outcome } from './record';
import {
  isAbandonInReview,
  isOpen,
  leadingUpTo,
  onwardFrom,
  openCasesOf,
  renewalOf,
  type TourSession,
} from './tour';

type AboutSession = Extract<Message, { sessionId: string }>;

const NOTHING: Effect = { sessions: [] };

const confirmed = (session: TourSession): TourSession => ({
  ...session,
  confirmation: 'confirmed',
});

export const voided = (session: TourSession): TourSession => ({
  ...session,
  status: { state: 'failed', insurerReason: null },
});

const isLive = ({ status }: TourSession): boolean => status.state !== 'failed';

/** A phone that shows a renewal has kept the cover that led up to it. */
function seen({ sessions }: CoverRecord, named: TourSession): Effect {
  return { sessions: [...leadingUpTo(sessions, named), named].filter(isLive).map(confirmed) };
}

/** So has one that switches a renewal off after its start. */
function off(record: CoverRecord, named: TourSession, dateMs: number, nowMs: number): Effect {
  const kept = dateMs >= named.period.startedAtMs ? leadingUpTo(record.sessions, named) : [];
  const { sessions, also } = isLive(named) ? switchOff(record, named, dateMs, nowMs) : NOTHING;
  return { sessions: [...kept.filter(isLive).map(confirmed), ...sessions], also };
}

/** Unless it is plainly free of doubt, it only ends the cover here. The allowance decides the rest. */
function abandon(named: TourSession, nowMs: number): Effect {
  const { confirmation, abandonedAtMs, verdict, restoredAtMs, period } = named;
  if (!isLive(named) || confirmation !== 'none' || abandonedAtMs !== null) return NOTHING;
  const abandoned = { ...named, abandonedAtMs: nowMs };
  const isPrompt = nowMs - period.startedAtMs <= UNCONFIRMED_AFTER_MS;
  const isExcused = verdict === 'waived' || (verdict === null && restoredAtMs !== null);
  if (isPrompt || isExcused) return { sessions: [voided({ ...abandoned, verdict: null })] };
  return { sessions: [switchedOff(abandoned, nowMs)] };
}

function renew(
  record: CoverRecord,
  named: TourSession,
  { renewal }: Message & { kind: 'renewal' },
  nowMs: number,
): Effect {
  const code =
    (renewalOf(record.sessions, named.id) && 'already_renewed') ||
    (!isOpen(named.status) && 'cover_not_running') ||
    (!canRenew(named.period, nowMs) && 'renewal_too_early');
  if (code) return { ...NOTHING, also: [{ kind: 'renewal_refused', code }] };
  const startedAtMs = named.period.autoOffAtMs;
  const session: TourSession = {
    ...renewal,
    renewalOf: named.id,
    period: { startedAtMs, autoOffAtMs: startedAtMs + AUTO_OFF_AFTER_MS },
    status: { state: 'scheduled' },
    confirmation: 'none',
    verdict: null,
    abandonedAtMs: null,
    restoredAtMs: null,
    lateOffAtMs: null,
    refusedOffAtMs: null,
  };
  // Only a phone that shows cover as on offers to renew it.
  return { ...seen(record, named), also: [{ kind: 'renewal_booked', session }] };
}

function endByInsurer(session: TourSession, insurerReason: string, nowMs: number): TourSession {
  const { status, period } = session;
  if (status.state === 'scheduled')
    return { ...session, status: { state: 'failed', insurerReason } };
  if (status.state !== 'active') return session;
  const endedAtMs = endWithin(period, nowMs);
  return { ...session, status: { state: 'ended', endedAtMs, endReason: 'insurer', insurerReason } };
}

function resolve({ sessions }: CoverRecord, named: TourSession, outcome: Outcome): Effect {
  const kind = outcome === 'bill' || outcome === 'waive' ? 'unconfirmed_cover' : 'late_off';
  if (!openCasesOf(named).includes(kind)) return NOTHING;
  const forTheRider: CoverChange[] = [{ kind: 'allowance_restarted' }];
  const wasAbandoned = isAbandonInReview(named);
  const decided = withOffDecided(named);
  switch (outcome) {
    case 'bill':
      return { sessions: [{ ...named, verdict: wasAbandoned ? 'abandon_refused' : 'billed' }] };
    case 'waive':
      return {
        sessions: [{ ...(wasAbandoned ? voided(named) : named), verdict: 'waived' }],
        also: forTheRider,
      };
    case 'refuse':
      return { sessions: [{ ...decided, lateOffAtMs: null, refusedOffAtMs: named.lateOffAtMs }] };
    case 'accept': {
      const offAtMs = named.lateOffAtMs ?? Infinity;
      return {
        sessions: onwardFrom(sessions, decided).map((each) => switchedOff(each, offAtMs)),
        also: forTheRider,
      };
    }
  }
}

/** `record` is up to date at `nowMs`. Nothing revives a session that has failed. */
export function effectOf(record: CoverRecord, message: AboutSession, nowMs: number): Effect {
  const named = record.sessions.find(({ id }) => id === message.sessionId);
  if (!named) return NOTHING;
  switch (message.kind) {
    case 'seen':
      return seen(record, named);
    case 'off':
      return off(record, named, Math.min(message.deviceEndedAtMs ?? nowMs, nowMs), nowMs);
    case 'abandon':
      return abandon(named, nowMs);
    case 'renewal':
      return renew(record, named, message, nowMs);
    case 'insurer_end':
      return {
        sessions: onwardFrom(record.sessions, named).map((each) =>
          endByInsurer(each, message.reason, nowMs),
        ),
      };
    case 'outcome':
      return resolve(record, named, message.outcome);
  }
}

/** Each open session has to be shown or switched off again before it is billed. */
export function effectOfLostTime({ sessions }: CoverRecord, nowMs: number): Effect {
  return {
    sessions: sessions
      .filter(({ status }) => isOpen(status))
      .filter(
        ({ confirmation, restoredAtMs }) => confirmation === 'confirmed' || restoredAtMs === null,
      )
      .map((each) => ({
        ...each,
        confirmation: each.confirmation === 'none' ? 'none' : 'provisional',
        restoredAtMs: nowMs,
      })),
  };
}
