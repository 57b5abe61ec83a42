import type { Context } from '../context';
import { sendCoverLetter } from '../cover/mail';
import { inTurnBySession } from '../jobs/in-turn';
import type { Handlers } from '../jobs/jobs';
import { sendMoneyLetter } from './money-mail';

export function mailHandlers(ctx: Context): Pick<Handlers, 'rider-mail'> {
  return {
    // The queue gives a trip's letters turns too, but not those that an earlier version queued.
    'rider-mail': inTurnBySession(({ kind, sessionId }, jobId) =>
      // That version also had three kinds of letter about money.
      kind === 'receipt' || kind === 'declined' || kind === 'refunded'
        ? sendMoneyLetter(ctx, sessionId, jobId)
        : sendCoverLetter(ctx, { kind, sessionId }, jobId),
    ),
  };
}
