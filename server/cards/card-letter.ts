import { and, eq, isNull } from 'drizzle-orm';
import { cardName, isCardExpiring } from '../../src/lib/domain/card';
import { calendarDateAt } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { paymentMethods, type PaymentMethodRow } from '../db/schema/cards';
import { policy, type PolicyRow } from '../db/schema/policy';
import { deletionRequests } from '../db/schema/privacy';
import { users } from '../db/schema/riders';
import { deliver } from '../mail/deliver';
import { letter, type Letter } from '../mail/wording';

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function expiryLetter(card: PaymentMethodRow, insurer: PolicyRow, nowMs: number): Letter | null {
  const { expiresOn, status, isDefault } = card;
  const today = calendarDateAt(nowMs, insurer.timeZone);
  if (!expiresOn || status !== 'valid' || !isCardExpiring(card, today)) return null;
  const expiry = `Your ${cardName(card)} works through ${DAY_FORMAT.format(Date.parse(expiresOn))}.`;
  return letter(
    insurer,
    'Your card is about to expire',
    isDefault
      ? [
          `${expiry} It is your default card. After that day no trip can be charged to it, and cover cannot be switched on or renewed until another card is your default.`,
          'Open Account in the app, add another card and choose Make default.',
        ]
      : [
          `${expiry} It is not your default card, so your trips are not affected.`,
          'You can remove it, or add its replacement, from Account in the app.',
        ],
  );
}

export async function mailCardExpiry(ctx: Context, cardId: string, jobId: string): Promise<void> {
  const [row] = await ctx.db
    .select({ card: paymentMethods, email: users.email, policy })
    .from(paymentMethods)
    .innerJoin(users, eq(users.id, paymentMethods.userId))
    .leftJoin(deletionRequests, eq(deletionRequests.userId, users.id))
    .crossJoin(policy)
    .where(
      and(
        eq(paymentMethods.id, cardId),
        isNull(paymentMethods.removedAt),
        isNull(deletionRequests.id),
      ),
    );
  if (!row) return;
  await deliver(ctx, row.email, expiryLetter(row.card, row.policy, ctx.clock.now()), jobId);
}
