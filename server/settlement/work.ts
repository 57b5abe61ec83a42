import { and, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';
import { MINUTE_MS, SECOND_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { charges } from '../db/schema/billing';
import { inTurnBySession } from '../jobs/in-turn';
import type { Handlers } from '../jobs/jobs';
import type { Sweep } from '../jobs/sweep';
import { JOB_LEASE_MS } from './charge-record';
import { findPayment } from './restore';
import { scanProcessor } from './scan';
import { settleCharge } from './settle';
import { foldHours } from '../ledger/totals';

const BATCH_SIZE = 100;

export function billingHandlers(ctx: Context): Pick<Handlers, 'settle-charge' | 'find-payment'> {
  return {
    // A webhook's job that overtook the one it is about would be safe, but would spend Airwallex's
    // allowance on the same calls and might miss its own news.
    'settle-charge': inTurnBySession(({ sessionId, review }) =>
      settleCharge(ctx, sessionId, review),
    ),
    'find-payment': (trip) => findPayment(ctx, trip),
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
  return [
    { name: 'due-charges', everyMs: 5 * SECOND_MS, run: () => queueDueCharges(ctx) },
    { name: 'processor-scan', everyMs: MINUTE_MS, run: () => scanProcessor(ctx) },
    { name: 'ledger-hours', everyMs: MINUTE_MS, run: () => foldHours(ctx.db) },
  ];
}
