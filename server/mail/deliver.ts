import type { Context } from '../context';
import { isRefusedForGood } from './mailer';
import type { Letter } from './wording';

/**
 * Sends a letter from its job, and throws to have it tried again. An erased rider has no address,
 * and a letter that has stopped being true is null.
 */
export async function deliver(
  ctx: Context,
  to: string | null,
  letter: Letter | null,
  jobId: string,
): Promise<void> {
  if (!to || !letter) return;
  try {
    await ctx.mailer.send({ to, ...letter });
  } catch (err) {
    if (!isRefusedForGood(err)) throw err;
    ctx.log.warn({ err, jobId }, 'An e-mail was refused for good');
  }
}
