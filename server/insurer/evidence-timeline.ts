import type { SessionRecord } from '../../src/lib/contract/insured-session';
import type { EntryKind } from '../../src/lib/domain/ledger';
import { fromDecimal } from '../../src/lib/domain/money';
import type { CaseRow } from '../db/schema/cases';
import { amountText } from '../documents/page';

export interface TimelineLine {
  /** When our server recorded it. */
  at: string;
  /** The time that the phone gave for its switch-off. */
  phoneAt?: string;
  text: string;
  /** The words of the insurer or of a bank. */
  reason?: string;
}

export type FormatInstant = (instant: string) => string;

/** A step can be recorded after it took effect, so these give `{start}` and the `{end}` it set. */
const COVER_EVENTS: Record<string, string> = {
  scheduled: 'The rider booked this renewal and accepted the terms.',
  started: 'Cover started, as of {start}.',
  seen: 'A phone confirmed the cover.',
  ended: 'The rider ended cover, as of {end}.',
  auto_off: 'Cover ran out, as of {end}.',
  ended_by_insurer: 'The insurer ended cover, as of {end}.',
  rebilled: 'The end of cover was moved back to {end}.',
  off_received: 'A switch-off arrived, and changed nothing.',
  earlier_off_received: 'An earlier switch-off arrived too late to be applied automatically.',
  earlier_off_accepted: 'The earlier switch-off was accepted.',
  earlier_off_refused: 'The insurer refused the earlier switch-off.',
  abandoned: 'The phone cancelled this cover, so it is void.',
  abandon_received: 'The phone asked to cancel this cover, too late to be applied automatically.',
  abandon_refused: 'The insurer refused the cancellation.',
  cancelled: 'This renewal was cancelled, so it is void.',
  billed: 'A phone or the insurer had the cover billed.',
  waived: 'The insurer waived the bill.',
  restored: 'Our database was found to have lost time. Steps just before this may be missing.',
};

/** The steps that a switch-off brings about. The others only repeat the last one's time. */
const OFF_EVENTS = /^(ended|rebilled|cancelled|off_received|earlier_off_\w+)$/;

/** Tries that took no money, and so are not in the ledger. */
const CHARGE_EVENTS: Record<string, string> = {
  declined: 'The payment could not be taken.',
  given_up: 'We stopped trying to take the payment.',
};

const ENTRY_LABELS: Record<EntryKind, string> = {
  bill: 'Billed',
  bill_reduction: 'Bill lowered',
  credit: 'Credit given',
  credit_reversal: 'Credit taken back',
  payment: 'Paid by card',
  refund: 'Refunded',
  refund_reversal: 'Refund failed',
  chargeback: 'Chargeback, taken by the rider’s bank',
  chargeback_reversal: 'Chargeback reversed',
};

function transitionLines(trip: SessionRecord, when: FormatInstant): TimelineLine[] {
  return trip.transitions.flatMap(({ at, subject, event, detail }) => {
    const words = (subject === 'session' ? COVER_EVENTS : CHARGE_EVENTS)[event];
    if (!words) return [];
    const { deviceEndedAt, endedAt } = detail;
    const byInsurer = event === 'ended_by_insurer' || event === 'cancelled';
    return {
      at,
      text: words
        .replace('{start}', when(trip.startedAt ?? at))
        .replace('{end}', when(String(endedAt ?? at))),
      ...(OFF_EVENTS.test(event) && deviceEndedAt && { phoneAt: String(deviceEndedAt) }),
      ...(byInsurer && trip.insurerReason && { reason: trip.insurerReason }),
    };
  });
}

function ledgerLines({ entries, credits, currency }: SessionRecord): TimelineLine[] {
  const reasons = credits.map(({ reason }) => reason);
  return entries.map(({ at, kind, amount }) => {
    const sum = fromDecimal(amount, currency);
    // A chargeback in another currency is entered as zero.
    const text = `${ENTRY_LABELS[kind as EntryKind]}${sum.minor > 0 ? `: ${amountText(sum)}` : ''}.`;
    return { at, text, ...(kind === 'credit' && { reason: reasons.shift() }) };
  });
}

function disputeLine({ openedAt, dueAt, evidence }: CaseRow, when: FormatInstant): TimelineLine {
  const { amount, currency, reason } = evidence as Record<string, string | null>;
  const sum = amount && currency ? amountText(fromDecimal(amount, currency)) : 'the payment';
  const deadline = dueAt ? ` Deadline for an answer: ${when(dueAt.toISOString())}.` : '';
  return {
    at: openedAt.toISOString(),
    text: `The rider’s bank disputed ${sum}.${deadline}`,
    ...(reason && { reason }),
  };
}

/** All that happened to a trip's cover and its money, oldest first. */
export function timelineOf(
  trip: SessionRecord,
  disputes: CaseRow[],
  when: FormatInstant,
): TimelineLine[] {
  return [
    ...transitionLines(trip, when),
    ...disputes.map((dispute) => disputeLine(dispute, when)),
    ...ledgerLines(trip),
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}
