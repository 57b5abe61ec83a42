import { money, toDecimal } from '../../src/lib/domain/money';
import { isoOf } from '../../src/lib/domain/time';
import type { SessionChange } from '../../src/lib/domain/tour/record';
import { billedHoursOf, dueMinorOf, isWithheld } from '../../src/lib/domain/tour/tour';
import type { SessionRow } from '../db/schema/sessions';
import type { Transition } from '../db/transitions';
import { reviewStepsOf, type ReviewStep } from './reviews';

type Entry = Pick<Transition, 'event' | 'detail'>;

const ENDINGS = { rider: 'ended', auto_off: 'auto_off', insurer: 'ended_by_insurer' };

/** What the session became, if its cover or its billing changed. */
function resultOf({ before, after }: SessionChange): string | null {
  const { status } = after;
  if (status === before.status) {
    if (isWithheld(before) === isWithheld(after)) return null;
    return after.verdict === 'waived' ? 'waived' : 'billed';
  }
  if (status.state === 'failed') return after.abandonedAtMs === null ? 'cancelled' : 'abandoned';
  if (status.state !== 'ended') return 'started';
  return before.status.state === 'ended' ? 'rebilled' : ENDINGS[status.endReason];
}

/** What came to bring the change about, where its result alone does not say. */
function occasionsOf({ cause, before, after }: SessionChange, row: SessionRow): Entry[] {
  const off = (event: string, at: Date | null) => ({ event, detail: { deviceEndedAt: isoOf(at) } });
  const ofStep: Record<ReviewStep, Entry> = {
    off_in_review: off('earlier_off_received', row.lateOffAt),
    off_refused: off('earlier_off_refused', row.refusedOffAt),
    off_accepted: off('earlier_off_accepted', row.lateOffAt),
    abandon_in_review: { event: 'abandon_received' },
    abandon_refused: { event: 'abandon_refused' },
  };
  const isShown = cause === 'seen' || cause === 'renewal';
  return [
    cause === 'time_lost' && { event: 'restored' },
    isShown && after.confirmation !== before.confirmation && { event: 'seen' },
    ...reviewStepsOf(before, after).map((step) => ofStep[step]),
  ].filter((entry) => entry !== false);
}

/** The lines that a change adds to the session's `transitions`. `row` has the change in it. */
export function timelineEntriesOf(change: SessionChange, row: SessionRow): Entry[] {
  const { before, after } = change;
  const event = resultOf(change);
  if (!event) return occasionsOf(change, row);
  const detail = {
    from: before.status.state,
    to: row.state,
    ...(row.state !== 'active' && {
      endedAt: isoOf(row.endedAt),
      deviceEndedAt: isoOf(row.deviceEndedAt),
      byAbandon: row.abandonedAt !== null,
      late: row.late,
      billedHours: billedHoursOf(after),
      amount: toDecimal(money(dueMinorOf(after), row.currency)),
    }),
  };
  return [...occasionsOf(change, row), { event, detail }];
}
