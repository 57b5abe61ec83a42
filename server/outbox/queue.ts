import type { Context } from '../context';
import type { Db } from '../db/database';
import type { QueuedEmail } from './kinds';

/**
 * Has the rider e-mailed if and only if `tx` commits. The e-mail is written when its turn comes,
 * by its kind's function in `server/emails`, from how things stand then.
 */
export function queueEmail(
  ctx: Context,
  tx: Db,
  { kind, userId, subjectId }: QueuedEmail,
  startAfter?: Date,
): Promise<void> {
  return ctx.jobs.enqueue(tx, 'email', { kind, userId, subjectId }, startAfter);
}
