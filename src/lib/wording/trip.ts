import {
  moneyLinesOf,
  netCostOf,
  OUTCOME_EXPLANATIONS,
  OUTCOME_LABELS,
  outcomeOf,
  remarksOn,
  type MoneyLine,
  type Remark,
  type TripOutcome,
} from '../domain/receipt';
import type { Session } from '../contract/session';
import { formatDateTime } from '../display/time';
import { cardName } from '../domain/card';
import { formatMoney, type Money } from '../domain/money';
import { findQueued, type CoverState } from '../cover/state';
import { heldSession, needsRidersChoice, signedOutCover } from '../cover/trips';

export type TripStatus = TripOutcome | 'ending' | 'cancelling' | 'checking';

/** An off on the trip that a renewal took over from reaches the renewal too. */
function hasOffBefore({ id, renewalOf }: Session, time: string | null, state: CoverState): boolean {
  return [id, renewalOf].some((sessionId) => {
    const off = sessionId ? findQueued(state, 'off', sessionId) : undefined;
    return off !== undefined && (!time || (off.atMs ?? Infinity) < Date.parse(time));
  });
}

/** The server's record, unless this phone knows better. It is active only while the switch agrees. */
export function tripStatus(session: Session, state: CoverState, nowMs: number): TripStatus {
  const outcome = outcomeOf(session);
  if (session.state === 'failed') return outcome;
  // What this phone has yet to send may still lower the bill.
  if (session.renewalOf && hasOffBefore(session, session.startedAt, state)) return 'cancelling';
  if (hasOffBefore(session, session.endedAt, state)) return 'ending';
  if (session.endReason !== 'rider' && findQueued(state, 'abandon', session.id)) return 'checking';
  if (session.state === 'ended') return outcome;
  if (
    session.state === 'activating' ||
    needsRidersChoice(state, heldSession(state, session.id) ?? session, nowMs)
  )
    return 'checking';
  const cover = signedOutCover(state, nowMs).find(({ sessionId }) => sessionId === session.id);
  if (cover) return cover.state === 'on' ? 'active' : 'ending';
  return outcome === 'scheduled' && nowMs < Date.parse(session.startedAt ?? '')
    ? outcome
    : 'checking';
}

const LABELS: Record<TripStatus, string> = {
  ...OUTCOME_LABELS,
  ending: 'Ending',
  cancelling: 'Cancelling',
  checking: 'Checking cover',
};

const EXPLANATIONS: Record<TripStatus, string | null> = {
  ...OUTCOME_EXPLANATIONS,
  ending: 'You have switched off. The amount follows once that has reached us.',
  cancelling: 'You have asked to cancel this renewal. That has not reached us yet.',
  checking: 'This trip’s latest state has not arrived yet.',
};

export interface TripSummary {
  kind: TripStatus;
  label: string;
  explanation: string | null;
  startLabel: 'Started' | 'Starts' | 'Requested';
  startMs: number;
  /** Null until the trip's bill stands. */
  endMs: number | null;
  /** What it costs in the end. Null while that is not known. */
  cost: Money | null;
  /** Whether the formula's working applies to it. */
  billed: boolean;
  lines: MoneyLine[];
  /** The card used and whatever came off or went back, in a few words for a list. */
  brief: string;
  remarks: Remark[];
}

function briefOf({ paid }: Session, lines: MoneyLine[]): string {
  const changes = lines
    .filter(({ kind }) => kind === 'credited' || kind === 'refunded')
    .map(({ kind, amount }) => `${formatMoney(amount)} ${kind}`);
  return [paid?.card ? cardName(paid.card) : [], changes].flat().join(' · ');
}

/** All that History and the receipt say about a trip. */
export function tripSummary(session: Session, kind: TripStatus): TripSummary {
  const stands = !['scheduled', 'active', 'ending', 'cancelling', 'checking'].includes(kind);
  const hasEnded = stands && session.state === 'ended';
  const lines = stands ? moneyLinesOf(session) : [];
  const failed = session.state === 'failed';
  return {
    kind,
    label: LABELS[kind],
    explanation: EXPLANATIONS[kind],
    startLabel: failed
      ? 'Requested'
      : ['scheduled', 'cancelling'].includes(kind)
        ? 'Starts'
        : 'Started',
    startMs: Date.parse((failed ? null : session.startedAt) ?? session.requestedAt),
    endMs: hasEnded && session.endedAt ? Date.parse(session.endedAt) : null,
    cost: stands && kind !== 'unconfirmed' ? netCostOf(session) : null,
    billed: hasEnded && Number(session.amount) > 0,
    lines,
    brief: briefOf(session, lines),
    remarks: stands ? remarksOn(session, { moment: formatDateTime, money: formatMoney }) : [],
  };
}

/** Money is on its way, so the record will change with nothing else to say so. */
export function isSettling(session: Session): boolean {
  return outcomeOf(session) === 'pending' || session.refund?.status === 'pending';
}
