import { and, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';
import { SECOND_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { charges } from '../db/schema/billing';
import type { Handlers } from '../jobs/jobs';
import type { Sweep } from '../jobs/sweep';
import { JOB_LEASE_MS } from './charge-record';
import { settleCharge } from './settle';

const BATCH_SIZE = 100;

/**
 * Settles each charge one job at a time. A webhook's job that overtook the one it is about would be
 * safe, but would spend Airwallex's allowance on the same calls and might miss its own news.
 */
function settlingInTurn(ctx: Context): Handlers['settle-charge'] {
  const latest = new Map<string, Promise<void>>();
  return ({ sessionId }) => {
    const settle = (): Promise<void> => settleCharge(ctx, sessionId);
    const turn = latest.get(sessionId)?.then(settle, settle) ?? settle();
    latest.set(sessionId, turn);
    return turn.finally(() => {
      if (latest.get(sessionId) === turn) latest.delete(sessionId);
    });
  };
}

export function billingHandlers(ctx: Context): Pick<Handlers, 'settle-charge'> {
  return {
    'settle-charge': settlingInTurn(ctx),
  };
}

/** Gives a job to each charge whose wait is over, or whose last job never reported back. */
function queueDueCharges(ctx: Context): Promise<boolean> {
  return ctx.db.transaction(async (tx) => {
    const nowMs = ctx.clock.now();
    // It skips what is locked and waits for nothing, so it needs no rider's lock.
    const due = await tx
      .select({ sessionId: charges.sessionId })
      .from(charges)
      .where(lte(charges.checkAt, new Date(nowMs)))
      .orderBy(charges.checkAt)
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    if (due.length === 0) return false;
    const ids = due.map(({ sessionId }) => sessionId);
    const checkAt = new Date(nowMs + JOB_LEASE_MS);
    await tx.update(charges).set({ checkAt }).where(inArray(charges.sessionId, ids));
    for (const data of due) await ctx.jobs.enqueue(tx, 'settle-charge', data);
    return due.length === BATCH_SIZE;
  });
}

/** At start: the last run may have died holding charges, whose jobs take minutes to expire. */
export async function resumeCharges({ db, clock }: Context): Promise<void> {
  const now = new Date(clock.now());
  const interrupted = db
    .select({ sessionId: charges.sessionId })
    .from(charges)
    .where(
      and(
        isNotNull(charges.unsettledSince),
        or(isNull(charges.retryAt), lte(charges.retryAt, now)),
      ),
    )
    .for('no key update', { skipLocked: true });
  await db.update(charges).set({ checkAt: now }).where(inArray(charges.sessionId, interrupted));
}

export function billingSweeps(ctx: Context): Sweep[] {
  return [{ name: 'due-charges', everyMs: 5 * SECOND_MS, run: () => queueDueCharges(ctx) }];
}
