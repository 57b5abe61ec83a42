import { money, toDecimal } from '../../src/lib/domain/money';
import type { SessionChange } from '../../src/lib/domain/tour/record';
import {
  billedHoursOf,
  dueMinorOf,
  isAbandonInReview,
  isOffInReview,
  isWithheld,
} from '../../src/lib/domain/tour/tour';
import type { SessionRow } from '../db/schema/sessions';
import type { Transition } from '../db/transitions';

type Entry = Pick<Transition, 'event' | 'detail'>;

const iso = (moment: Date | null): string | null => moment && moment.toISOString();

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
  const off = (event: string, at: Date | null): Entry => ({
    event,
    detail: { deviceEndedAt: iso(at) },
  });
  const isRefused = after.refusedOffAtMs !== before.refusedOffAtMs;
  return [
    cause === 'time_lost' && { event: 'restored' },
    (cause === 'seen' || cause === 'renewal') &&
      after.confirmation !== before.confirmation && { event: 'seen' },
    isOffInReview(after) &&
      after.lateOffAtMs !== before.lateOffAtMs &&
      off('earlier_off_received', row.lateOffAt),
    isRefused && off('earlier_off_refused', row.refusedOffAt),
    isOffInReview(before) &&
      !isOffInReview(after) &&
      !isRefused &&
      off('earlier_off_accepted', row.lateOffAt),
    isAbandonInReview(after) && !isAbandonInReview(before) && { event: 'abandon_received' },
    after.verdict === 'abandon_refused' &&
      before.verdict !== after.verdict && { event: 'abandon_refused' },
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
      endedAt: iso(row.endedAt),
      deviceEndedAt: iso(row.deviceEndedAt),
      byAbandon: row.abandonedAt !== null,
      late: row.late,
      billedHours: billedHoursOf(after),
      amount: toDecimal(money(dueMinorOf(after), row.currency)),
    }),
  };
  return [...occasionsOf(change, row), { event, detail }];
}
