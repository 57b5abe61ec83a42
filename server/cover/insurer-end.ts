import { endWithin } from '../../src/lib/domain/period';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { queueEmail } from '../outbox/queue';
import { found } from '../refusal';
import { closeSession, failSession } from './close';
import { endingAt, isOpen, periodOfRow } from './session-state';
import { lockTourOf } from './tour';

/**
 * Ends a session now, with any renewal, also one that has taken over from it. Resolves to whether
 * there was cover to end.
 */
export async function endByInsurer(
  ctx: Context,
  tx: Db,
  id: string,
  insurerReason: string,
): Promise<boolean> {
  const { row, later } = found(await lockTourOf(ctx, tx, id));
  const nowMs = ctx.clock.now();
  const open = [row, ...later].filter(isOpen);
  for (const each of open) {
    if (each.state === 'scheduled') {
      await failSession(ctx, tx, each, 'cancelled', { insurerReason });
    } else {
      const ending = endingAt(each, endWithin(periodOfRow(each), nowMs), 'insurer');
      await closeSession(ctx, tx, each, 'ended_by_insurer', { ...ending, insurerReason });
      await queueEmail(ctx, tx, {
        kind: 'ended_by_insurer',
        userId: each.userId,
        subjectId: each.id,
      });
    }
  }
  return open.length > 0;
}
