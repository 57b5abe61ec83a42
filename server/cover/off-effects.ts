import { endWithin } from '../../src/lib/domain/period';
import type { SessionRow } from '../db/schema/sessions';
import { billUntil, periodOfRow } from './session-state';

/** What an off does to one session of a tour. */
export type OffEffect =
  | { row: SessionRow; kind: 'cancel' }
  | { row: SessionRow; kind: 'end' | 'none'; endedAtMs: number };

/** `row` is up to date, and `offAtMs` is not in the future. */
export function effectOf(row: SessionRow, offAtMs: number): OffEffect {
  const period = periodOfRow(row);
  if (row.renewalOf && offAtMs < period.startedAtMs) return { row, kind: 'cancel' };
  const endedAtMs = endWithin(period, offAtMs);
  return row.endedAt && row.endedAt.getTime() <= endedAtMs
    ? { row, kind: 'none', endedAtMs: row.endedAt.getTime() }
    : { row, kind: 'end', endedAtMs };
}

/** What each session costs if the off is dated `offAtMs`. */
export function costsMinor(rows: SessionRow[], offAtMs: number): number[] {
  return rows
    .map((row) => effectOf(row, offAtMs))
    .map((effect) =>
      effect.kind === 'cancel' ? 0 : billUntil(effect.row, effect.endedAtMs).amount.minor,
    );
}

/** Whether it shortens a trip that had ended, or cancels a renewal that had started, by `nowMs`. */
export function rewritesThePast({ row, kind }: OffEffect, nowMs: number): boolean {
  if (kind === 'cancel') return periodOfRow(row).startedAtMs <= nowMs;
  return kind === 'end' && row.endedAt !== null && row.endedAt.getTime() <= nowMs;
}
