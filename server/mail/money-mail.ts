import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { CardName } from '../../src/lib/contract/payment';
import { isCardUsable } from '../../src/lib/domain/card';
import { overpaidMinorOf } from '../../src/lib/domain/ledger';
import { insurersToday } from '../cards/card-rules';
import { listCards } from '../cards/cards';
import { readCharge, type Charge } from '../settlement/charge-record';
import { isDelayed } from '../settlement/setbacks';
import type { Context } from '../context';
import { findSessionIfAny } from '../cover/find-sessions';
import { prepared, type Slots } from '../db/prepared';
import { moneyLetters, type Told } from '../db/schema/billing';
import { policy } from '../db/schema/policy';
import { users } from '../db/schema/riders';
import { deliver } from './deliver';
import { creditsOf, moneyLetter, type TripMoney } from './money-letters';

const selectReader = prepared(
  (db, { userId, sessionId }: Slots<{ userId: string; sessionId: string }>) =>
    db
      .select({ email: users.email, policy, told: moneyLetters.told })
      .from(users)
      .crossJoin(policy)
      .leftJoin(moneyLetters, eq(moneyLetters.sessionId, sessionId))
      .where(eq(users.id, userId)),
);

function toTell(charge: Charge): Told {
  const { status, declines, debtReason, billedMinor, dueMinor, refundedMinor, chargedBackMinor } =
    charge;
  const amounts = { billedMinor, dueMinor, refundedMinor, chargedBackMinor };
  return { status, declines, debtReason, credits: creditsOf(charge).length, ...amounts };
}

function hasNews(charge: Charge, told: Told | null, nowMs: number): boolean {
  if (isDeepStrictEqual(told, toTell(charge))) return false;
  if (told && told.refundedMinor > charge.refundedMinor) return true;
  // Money that is about to move gets its letter once it has.
  if (charge.status === 'pending' || overpaidMinorOf(charge) > 0) return isDelayed(charge, nowMs);
  const cameToNothing = charge.billedMinor === 0 && charge.capturedMinor === 0;
  return told !== null || charge.declines > 0 || !cameToNothing;
}

async function spareCardOf(ctx: Context, { userId, status }: Charge): Promise<CardName | null> {
  if (status !== 'declined') return null;
  const today = await insurersToday(ctx, ctx.db);
  const cards = await listCards(ctx.db, userId);
  return cards.findLast((card) => !card.isDefault && isCardUsable(card, today)) ?? null;
}

/** Null when the rider's last letter about the trip's money still holds. */
async function readNews(
  ctx: Context,
  sessionId: string,
): Promise<(TripMoney & { email: string | null }) | null> {
  const charge = await readCharge(ctx.db, sessionId);
  if (!charge) return null;
  const { userId } = charge;
  const [reader] = await selectReader(ctx.db, { userId, sessionId });
  if (!reader || !hasNews(charge, reader.told, ctx.clock.now())) return null;
  const session = await findSessionIfAny(ctx, userId, sessionId);
  if (session?.state !== 'ended' && session?.state !== 'failed') return null;
  return { ...reader, session, charge, spareCard: await spareCardOf(ctx, charge) };
}

export async function sendMoneyLetter(
  ctx: Context,
  sessionId: string,
  jobId: string,
): Promise<void> {
  // From one snapshot, or an off that arrives meanwhile would set its times against the old bill.
  const news = await ctx.db.transaction((db) => readNews({ ...ctx, db }, sessionId), {
    isolationLevel: 'repeatable read',
  });
  if (!news) return;
  await deliver(ctx, news.email, moneyLetter(news), jobId);
  const told = toTell(news.charge);
  await ctx.db
    .insert(moneyLetters)
    .values({ sessionId, told })
    .onConflictDoUpdate({ target: moneyLetters.sessionId, set: { told } });
}
