import type { Context } from '../context';
import { sendCoverLetter } from '../cover/mail';
import { inTurnBySession } from '../jobs/in-turn';
import type { Handlers } from '../jobs/jobs';
import { moneyMailHandler } from './money-mail';

export function mailHandlers(ctx: Context): Pick<Handlers, 'rider-mail' | 'money-mail'> {
  const sendMoneyLetter = moneyMailHandler(ctx);
  return {
    'money-mail': sendMoneyLetter,
    // In turn, so that a letter cannot overtake the one that it takes back.
    'rider-mail': inTurnBySession(({ kind, sessionId }, jobId) =>
      // An earlier version queued its letters about money here.
      kind === 'receipt' || kind === 'declined' || kind === 'refunded'
        ? sendMoneyLetter({ sessionId }, jobId)
        : sendCoverLetter(ctx, { kind, sessionId }, jobId),
    ),
  };
}
