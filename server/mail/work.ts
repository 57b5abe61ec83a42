import type { Context } from '../context';
import { sendCoverLetter } from '../cover/mail';
import type { Handlers } from '../jobs/jobs';
import { moneyMailHandler } from './money-mail';

export function mailHandlers(ctx: Context): Pick<Handlers, 'rider-mail' | 'money-mail'> {
  const sendMoneyLetter = moneyMailHandler(ctx);
  return {
    'money-mail': sendMoneyLetter,
    // An earlier version queued its letters about money here.
    'rider-mail': ({ kind, sessionId }, jobId) =>
      kind === 'receipt' || kind === 'declined' || kind === 'refunded'
        ? sendMoneyLetter({ sessionId }, jobId)
        : sendCoverLetter(ctx, { kind, sessionId }, jobId),
  };
}
