import type { Session } from '../contract/session';
import { formatDateTime } from '../display/time';
import { listedOutcome } from '../domain/breakdown';
import { cardName } from '../domain/card';
import { formatMoney, money } from '../domain/money';
import { EXPLANATIONS, receiptText, type ReceiptText } from '../domain/receipt';
import { figuresOf, OUTCOME_LABELS, type TripOutcome } from '../domain/trip-figures';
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
  const { outcome } = figuresOf(session);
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

const WAITING_FOR: Partial<Record<TripStatus, string>> = {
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
  /** Null while its amounts are not known. */
  receipt: ReceiptText | null;
  remarks: ReceiptText['remarks'];
  /** For a row of a list, whose amount is the net cost: the outcome, and a few words beside it. */
  listed: { cost: string | null; label: string; brief: string };
}

function listedAs({ paid, currency }: Session, receipt: ReceiptText): TripSummary['listed'] {
  const { outcome, netCost, sums } = receipt;
  const label = listedOutcome(receipt, formatMoney);
  const changes = Object.entries({
    credited: sums.credited - sums.creditReplaced,
    refunded: outcome === 'refunded' ? 0 : sums.refunded,
  })
    .filter(([, minor]) => minor > 0)
    .map(([word, minor]) => `${formatMoney(money(minor, currency))} ${word}`);
  return {
    cost: `${label === LABELS[outcome] ? '' : 'Net cost '}${formatMoney(netCost)}`,
    label,
    brief: [paid?.card ? cardName(paid.card) : [], changes].flat().join(' · '),
  };
}

/** All that History and the receipt say about a trip. */
export function tripSummary(session: Session, kind: TripStatus): TripSummary {
  const text = receiptText(session, { moment: formatDateTime, money: formatMoney });
  const stands = !['scheduled', 'active', 'ending', 'cancelling', 'checking'].includes(kind);
  const hasEnded = stands && session.state === 'ended';
  const receipt = stands && kind !== 'unconfirmed' ? text : null;
  const failed = session.state === 'failed';
  const label = LABELS[kind];
  return {
    kind,
    label,
    explanation: WAITING_FOR[kind] ?? (kind === 'active' ? EXPLANATIONS[kind] : text.explanation),
    startLabel: failed
      ? 'Requested'
      : ['scheduled', 'cancelling'].includes(kind)
        ? 'Starts'
        : 'Started',
    startMs: Date.parse((failed ? null : session.startedAt) ?? session.requestedAt),
    endMs: hasEnded && session.endedAt ? Date.parse(session.endedAt) : null,
    receipt,
    remarks: stands ? text.remarks : [],
    listed: receipt && hasEnded ? listedAs(session, receipt) : { cost: null, label, brief: '' },
  };
}

/** Money is on its way, so the record will change with nothing else to say so. */
export function isSettling(session: Session): boolean {
  const { outcome, sums } = figuresOf(session);
  return outcome === 'pending' || sums.toRefund > 0;
}
