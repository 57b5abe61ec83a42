import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { CardName } from '../../src/lib/contract/payment';
import { isCardUsable } from '../../src/lib/domain/card';
import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { listCards } from '../cards/cards';
import { insurersToday } from '../policy/policy';
import { readCharge, type Charge } from '../settlement/charge-record';
import { isDelayed } from '../settlement/failed-tries';
import type { Context } from '../context';
import { findSessionIfAny } from '../cover/find-sessions';
import { moneyEmails, type EmailedMoney } from '../db/schema/emails';
import type { WriteEmail } from '../outbox/draft';
import { moneyDraft } from './money-wording';

function summaryOf(charge: Charge): EmailedMoney {
  const { status, declines, debtReason, billedMinor, dueMinor, refundedMinor, chargedBackMinor } =
    charge;
  const amounts = { billedMinor, dueMinor, refundedMinor, chargedBackMinor };
  const credits = charge.entries.filter(({ kind }) => kind === 'credit').length;
  return { status, declines, debtReason, credits, ...amounts };
}

function isWorthTelling(charge: Charge, lastSaid: EmailedMoney | null, nowMs: number): boolean {
  if (isDeepStrictEqual(lastSaid, summaryOf(charge))) return false;
  if (lastSaid && lastSaid.refundedMinor > charge.refundedMinor) return true;
  // Money that is about to move gets its e-mail once it has.
  if (charge.status === 'pending' || overpaidMinorOf(charge) > 0) return isDelayed(charge, nowMs);
  const cameToNothing = charge.billedMinor === 0 && charge.capturedMinor === 0;
  return lastSaid !== null || charge.declines > 0 || !cameToNothing;
}

async function spareCardOf(ctx: Context, { userId, status }: Charge): Promise<CardName | null> {
  if (status !== 'declined') return null;
  const today = await insurersToday(ctx, ctx.db);
  const cards = await listCards(ctx.db, userId);
  return cards.findLast((card) => !card.isDefault && isCardUsable(card, today)) ?? null;
}

/** How the trip's money stands. Nothing, while the rider's last e-mail about it still holds. */
export const tripMoney: WriteEmail = async (ctx, { userId, subjectId: sessionId, policy }) => {
  const [last] = await ctx.db
    .select()
    .from(moneyEmails)
    .where(eq(moneyEmails.sessionId, sessionId));
  const lastSaid = last?.lastSaid ?? null;
  const charge = await readCharge(ctx.db, sessionId);
  if (!charge || !isWorthTelling(charge, lastSaid, ctx.clock.now())) return null;
  const session = await findSessionIfAny(ctx, userId, sessionId);
  if (session?.state !== 'ended' && session?.state !== 'failed') return null;
  const spareCard = await spareCardOf(ctx, charge);
  const said = { lastSaid: summaryOf(charge) };
  return {
    ...moneyDraft({ session, charge, lastSaid, spareCard, policy }),
    afterwards: (db) =>
      db
        .insert(moneyEmails)
        .values({ sessionId, ...said })
        .onConflictDoUpdate({ target: moneyEmails.sessionId, set: said }),
  };
};
