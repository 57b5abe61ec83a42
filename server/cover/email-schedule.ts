import { warningsFor, type Warning } from '../../src/lib/domain/period';
import { UNCONFIRMED_AFTER_MS } from '../../src/lib/domain/tour/allowance';
import type { SessionChange } from '../../src/lib/domain/tour/record';
import { isOpen, isWithheld } from '../../src/lib/domain/tour/tour';
import type { SessionRow } from '../db/schema/sessions';
import type { CoverEmailKind } from '../outbox/kinds';
import { reviewStepsOf } from './reviews';
import { toTourSession } from './session-row';

// Which e-mails cover calls for, and when. Each is dropped if it is untrue when its turn comes.

interface CoverEmail {
  kind: CoverEmailKind;
  /** If it is about another session than the one that changed. */
  subjectId?: string;
  atMs?: number;
}

const WARNING_EMAILS = {
  second_day: 'second_day',
  third_day: 'third_day',
  auto_off: 'auto_off_warning',
} as const satisfies Record<Warning['kind'], CoverEmailKind>;

function unconfirmedAtMs({ renewalOf, requestedAt, startedAt }: SessionRow): number {
  return Number(renewalOf ? requestedAt : startedAt) + UNCONFIRMED_AFTER_MS;
}

const isUnheardOf = ({ confirmation, restoredAt }: SessionRow): boolean =>
  confirmation === 'none' && restoredAt === null;

/** The e-mails that time alone brings, in order. */
export function scheduleOf(row: SessionRow): { kind: CoverEmailKind; atMs: number }[] {
  return [
    ...(isUnheardOf(row) ? [{ kind: 'may_be_on', atMs: unconfirmedAtMs(row) } as const] : []),
    ...warningsFor(toTourSession(row).period).map(({ kind, warnAtMs }) => ({
      kind: WARNING_EMAILS[kind],
      atMs: warnAtMs,
    })),
  ];
}

/** `row` has the change in it. A new bill brings an e-mail of its own, with the trip's times. */
export function emailsAbout(
  { cause, before, after }: SessionChange,
  { row, billChanged, nowMs }: { row: SessionRow; billChanged: boolean; nowMs: number },
): CoverEmail[] {
  const { status, renewalOf } = after;
  // Time enough for a phone to say what it knows, after which there is nothing to tell.
  const atMs = nowMs + UNCONFIRMED_AFTER_MS;
  if (cause === 'time_lost') return [{ kind: 'may_be_on', atMs }];
  if (status.state === 'failed') {
    const mayHaveBeenTold = !isUnheardOf(row) || nowMs >= unconfirmedAtMs(row);
    const hadTakenOver = renewalOf !== null && before.status.state !== 'scheduled';
    return [
      ...(mayHaveBeenTold || status.insurerReason ? [{ kind: 'voided' } as const] : []),
      ...(hadTakenOver ? [{ kind: 'ran_out', subjectId: renewalOf } as const] : []),
    ];
  }
  if (status.state !== 'ended') {
    return before.confirmation === 'none' && after.confirmation === 'confirmed'
      ? [{ kind: 'started' }]
      : [];
  }
  const [step] = reviewStepsOf(before, after);
  if (step) return [{ kind: step }];
  if (after.verdict === 'waived' && before.verdict !== 'waived') return [{ kind: 'waived' }];
  if (status === before.status) return [];
  if (!isOpen(before.status)) return billChanged ? [] : [{ kind: 'end_corrected' }];
  if (status.endReason === 'auto_off') return [{ kind: 'ran_out' }];
  if (status.endReason === 'insurer') return [{ kind: 'ended_by_insurer' }];
  return isWithheld(after) ? [{ kind: 'not_billed', atMs }] : [];
}
