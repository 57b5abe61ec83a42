import { and, eq, isNull } from 'drizzle-orm';
import { cardName, isCardExpiring } from '../../src/lib/domain/card';
import { calendarDateAt } from '../../src/lib/domain/time';
import { paymentMethods } from '../db/schema/cards';
import type { WriteEmail } from '../outbox/draft';
import { formatDay } from './phrases';

export const cardExpiring: WriteEmail = async ({ db, clock }, { subjectId, deletion, policy }) => {
  const [card] = await db
    .select()
    .from(paymentMethods)
    .where(and(eq(paymentMethods.id, subjectId), isNull(paymentMethods.removedAt)));
  if (deletion || !card?.expiresOn || card.status !== 'valid') return null;
  if (!isCardExpiring(card, calendarDateAt(clock.now(), policy.timeZone))) return null;
  const expiry = `Your ${cardName(card)} works through ${formatDay(card.expiresOn)}.`;
  return {
    subject: 'Your card is about to expire',
    paragraphs: card.isDefault
      ? [
          `${expiry} It is your default card. After that day no trip can be charged to it, and cover cannot be switched on or renewed until another card is your default.`,
          'Open Account in the app, add another card and choose Make default.',
        ]
      : [
          `${expiry} It is not your default card, so your trips are not affected.`,
          'You can remove it, or add its replacement, from Account in the app.',
        ],
  };
};
