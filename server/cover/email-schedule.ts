import { warningsFor, type Warning } from '../../src/lib/domain/period';
import { UNCONFIRMED_AFTER_MS } from '../../src/lib/domain/tour/allowance';
import type { SessionChange } from '../../src/lib/domain/tour/record';
import {
  isAbandonInReview,
  isOffInReview,
  isOpen,
  isWithheld,
} from '../../src/lib/domain/tour/tour';
import type { SessionRow } from '../db/schema/sessions';
import type { CoverEmailKind } from '../outbox/kinds';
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

/** That a case has opened, or how it came out. */
function aboutReview({ before, after }: SessionChange): CoverEmailKind | null {
  if (isOffInReview(after) && after.lateOffAtMs !== before.lateOffAtMs) return 'off_in_review';
  if (after.refusedOffAtMs !== before.refusedOffAtMs) return 'off_refused';
  if (isOffInReview(before) && !isOffInReview(after)) return 'off_accepted';
  if (isAbandonInReview(after) && !isAbandonInReview(before)) return 'abandon_in_review';
  if (after.verdict === before.verdict || after.verdict === 'billed') return null;
  return after.verdict;
}

/** `row` has the change in it. A new bill brings an e-mail of its own, with the trip's times. */
export function emailsAbout(
  change: SessionChange,
  { row, billChanged, nowMs }: { row: SessionRow; billChanged: boolean; nowMs: number },
): CoverEmail[] {
  const { cause, before, after } = change;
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
  const review = aboutReview(change);
  if (review) return [{ kind: review }];
  if (status === before.status) return [];
  if (!isOpen(before.status)) return billChanged ? [] : [{ kind: 'end_corrected' }];
  if (status.endReason === 'auto_off') return [{ kind: 'ran_out' }];
  if (status.endReason === 'insurer') return [{ kind: 'ended_by_insurer' }];
  return isWithheld(after) ? [{ kind: 'not_billed', atMs }] : [];
}
