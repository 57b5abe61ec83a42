import type { Context } from '../context';
import { charges } from '../db/schema/billing';
import type { Handlers } from '../jobs/jobs';
import { settleAt } from './charge-record';
import type { SettlementContext } from './context';
import { ProcessorError } from './processor';
import { reviewTrip } from './review-trip';
import { hurryScan } from './scan';
import { settleCharge } from './settle';
import { AT_WORK } from './unsettled';

export function settlementHandlers(
  ctx: SettlementContext,
): Pick<Handlers, 'settle-charge' | 'review-trip'> {
  const latest = new Map<string, Promise<void>>();

  /**
   * Two jobs for one trip at once are safe, but spend Airwallex's allowance on the same calls. The
   * turns are this process's own, since pg-boss's would wait minutes for an instance that has died.
   */
  function inTurn(sessionId: string, run: () => Promise<void>): Promise<void> {
    const turn = latest.get(sessionId)?.then(run, run) ?? run();
    latest.set(sessionId, turn);
    return turn.finally(() => {
      if (latest.get(sessionId) === turn) latest.delete(sessionId);
    });
  }

  return {
    'settle-charge': ({ sessionId }) => inTurn(sessionId, () => settleCharge(ctx, sessionId)),
    'review-trip': ({ sessionId }) =>
      inTurn(sessionId, async () => {
        if (!(await reviewTrip(ctx, sessionId))) throw new ProcessorError('unknown', 'processing');
        await settleCharge(ctx, sessionId);
      }),
  };
}

/**
 * At start. The last run may have died holding jobs, which take minutes to expire, and the database
 * may have been restored since.
 */
export async function resumeSettlement(ctx: Context): Promise<void> {
  const atWork = await ctx.db.select().from(charges).where(AT_WORK);
  for (const { sessionId, retryAt } of atWork) {
    await settleAt({ ctx, tx: ctx.db, sessionId }, retryAt ?? new Date(ctx.clock.now()));
  }
  await hurryScan(ctx.db);
}
