import { warningsFor, type Period, type Warning } from '../../src/lib/domain/period';
import { MINUTE_MS } from '../../src/lib/domain/time';
import type { SessionRow } from '../db/schema/sessions';
import type { CoverEmailKind } from '../outbox/kinds';
import { isConfirmed, periodOfRow } from './session-state';

/** By now a phone that got its reply has shown the cover, and one that did not has given it up. */
export const UNCONFIRMED_AFTER_MS = 5 * MINUTE_MS;

const WARNING_EMAILS = {
  second_day: 'second_day',
  third_day: 'third_day',
  auto_off: 'auto_off_warning',
} as const satisfies Record<Warning['kind'], CoverEmailKind>;

function unconfirmedAtMs(row: SessionRow, { startedAtMs }: Period): number {
  return (row.renewalOf ? row.requestedAt.getTime() : startedAtMs) + UNCONFIRMED_AFTER_MS;
}

/** Whether a phone or an e-mail may have said that this cover is on. */
export function mayHaveBeenTold(row: SessionRow, nowMs: number): boolean {
  return (
    isConfirmed(row) || row.restoredAt !== null || nowMs >= unconfirmedAtMs(row, periodOfRow(row))
  );
}

/** The e-mails that time alone brings, in order. */
export function scheduleOf(row: SessionRow): { kind: CoverEmailKind; atMs: number }[] {
  const period = periodOfRow(row);
  const unconfirmed = { kind: 'may_be_on', atMs: unconfirmedAtMs(row, period) } as const;
  return [
    ...(isConfirmed(row) || row.restoredAt ? [] : [unconfirmed]),
    ...warningsFor(period).map(({ kind, warnAtMs }) => ({
      kind: WARNING_EMAILS[kind],
      atMs: warnAtMs,
    })),
  ];
}
