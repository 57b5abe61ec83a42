import type { Evidence } from '../../src/lib/contract/case';
import { money, toDecimal } from '../../src/lib/domain/money';
import { isoOf } from '../../src/lib/domain/time';
import { isTooOld } from '../../src/lib/domain/tour/allowance';
import { switchedOff, wouldUndoOutcome } from '../../src/lib/domain/tour/off';
import { applyChange, type CoverChange, type CoverRecord } from '../../src/lib/domain/tour/record';
import {
  onwardFrom,
  openCasesOf,
  priceMinorOf,
  type TourSession,
} from '../../src/lib/domain/tour/tour';
import { closeCase, holdForCase, openCase } from '../cases/cases';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { reviewStepsOf } from './reviews';

const priceOf = (session: TourSession): string =>
  toDecimal(money(priceMinorOf(session), session.rates.dailyCap.currency));

function factsOf(session: TourSession): Record<string, string | null> {
  const { status, period, rates } = session;
  return {
    startedAt: isoOf(period.startedAtMs),
    ...(status.state === 'ended' && {
      endedAt: isoOf(status.endedAtMs),
      endReason: status.endReason,
    }),
    amount: priceOf(session),
    currency: rates.dailyCap.currency,
  };
}

function lateOffEvidence({ sessions }: CoverRecord, session: TourSession, nowMs: number): Evidence {
  const ifAccepted = (each: TourSession) => ({
    ...factsOf(each),
    amountIfAccepted: priceOf(switchedOff(each, session.lateOffAtMs ?? nowMs)),
  });
  const overLimit = isTooOld(session, nowMs) ? 'over_30_days' : 'past_allowance';
  return {
    cause: wouldUndoOutcome(sessions, session) ? 'undoes_outcome' : overLimit,
    offAt: isoOf(session.lateOffAtMs),
    receivedAt: isoOf(nowMs),
    ...ifAccepted(session),
    renewals: onwardFrom(sessions, session)
      .slice(1)
      .map((renewal) => ({ sessionId: renewal.id, ...ifAccepted(renewal) })),
  };
}

/** Opens and closes cases to match the sessions as the changes leave them, and places their holds. */
export async function updateCases(
  ctx: Context,
  tx: Db,
  step: { userId: string; before: CoverRecord; changes: CoverChange[]; nowMs: number },
): Promise<void> {
  const { userId, before, changes, nowMs } = step;
  const record = changes.reduce(applyChange, before);
  for (const was of before.sessions) {
    const now = record.sessions.find(({ id }) => id === was.id) ?? was;
    if (now === was) continue;
    const about = { userId, sessionId: now.id };
    const open = openCasesOf(now);
    for (const kind of openCasesOf(was)) {
      if (!open.includes(kind)) await closeCase(ctx, tx, { kind, ...about });
    }
    if (reviewStepsOf(was, now).includes('off_in_review')) {
      const evidence = lateOffEvidence(record, now, nowMs);
      await openCase(ctx, tx, { kind: 'late_off', ...about, evidence });
    }
    if (!open.includes('unconfirmed_cover')) continue;
    const key = { kind: 'unconfirmed_cover', ...about } as const;
    const evidence = {
      ...factsOf(now),
      abandonedAt: isoOf(now.abandonedAtMs),
      afterRestore: now.restoredAtMs !== null,
    };
    await openCase(ctx, tx, { ...key, evidence });
    if (changes.some((change) => change.kind === 'hold_placed' && change.sessionId === now.id)) {
      await holdForCase(ctx, tx, key);
    }
  }
}
