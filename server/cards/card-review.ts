import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import { isCardExpiring, lastDayOf, warningDayOf } from '../../src/lib/domain/card';
import type { Context } from '../context';
import { withRiderLock } from '../db/lock-rider';
import { paymentMethods } from '../db/schema/cards';
import { queueEmail } from '../outbox/queue';
import { insurersToday } from '../policy/policy';

const BATCH_SIZE = 100;

/** Gives a job to each card whose expiry has never been read, or is near. */
export async function queueCardReviews(ctx: Context): Promise<boolean> {
  const today = await insurersToday(ctx, ctx.db);
  return ctx.db.transaction(async (tx) => {
    // It skips what is locked and waits for nothing, so it needs no rider's lock.
    const due = await tx
      .select({ paymentMethodId: paymentMethods.id })
      .from(paymentMethods)
      .where(lte(paymentMethods.reviewOn, today))
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    if (due.length === 0) return false;
    const ids = due.map(({ paymentMethodId }) => paymentMethodId);
    await tx.update(paymentMethods).set({ reviewOn: null }).where(inArray(paymentMethods.id, ids));
    for (const job of due) await ctx.jobs.enqueue(tx, 'review-card', job);
    return due.length === BATCH_SIZE;
  });
}

/**
 * Brings a card into line with the processor's record, in which a bank may have renewed it or ended
 * its consent, and has the rider warned once of each expiry.
 */
export async function reviewCard(ctx: Context, paymentMethodId: string): Promise<void> {
  const saved = and(eq(paymentMethods.id, paymentMethodId), isNull(paymentMethods.removedAt));
  const [known] = await ctx.db.select().from(paymentMethods).where(saved);
  if (!known) return;
  const consent = await ctx.processor.readConsent(known.consentId);
  const expiresOn = consent.card?.expiry ? lastDayOf(consent.card.expiry) : known.expiresOn;

  await withRiderLock(ctx.db, known.userId, async (tx) => {
    const [card] = await tx.select().from(paymentMethods).where(saved);
    if (!card) return;
    const today = await insurersToday(ctx, tx);
    const warningDay = expiresOn && warningDayOf(expiresOn);
    const warn = isCardExpiring({ expiresOn }, today) && card.warnedOfExpiryOn !== expiresOn;
    await tx
      .update(paymentMethods)
      .set({
        expiresOn,
        reviewOn: warningDay && warningDay > today ? warningDay : null,
        ...(warn && { warnedOfExpiryOn: expiresOn }),
        ...(!consent.chargeable && { status: 'failed' }),
      })
      .where(saved);
    if (!warn) return;
    await queueEmail(ctx, tx, { kind: 'card_expiring', userId: card.userId, subjectId: card.id });
  });
}
