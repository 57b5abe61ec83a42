import { eq } from 'drizzle-orm';
import { fromDecimal } from '../../src/lib/domain/money';
import type { Db } from '../db/database';
import type { PolicyRow } from '../db/schema/policy';
import { users } from '../db/schema/riders';
import { amountText } from '../documents/page';
import { debtsOf } from '../ledger/payment-view';
import type { WriteEmail } from '../outbox/draft';
import type { DeletionEmailKind } from '../outbox/kinds';
import { formatMoment } from '../policy/format-moment';
import { whomToContact } from '../policy/policy';
import { forgetLastAddress } from '../privacy/erase';
import { COVER_STAYS_OFF } from './phrases';

const ifNotYou = (policy: PolicyRow): string =>
  `If you did not ask for this, someone else may be able to read your e-mail. Contact ${whomToContact(policy)} now.`;
const payByContact = (policy: PolicyRow): string => `To pay it, contact ${whomToContact(policy)}.`;

async function debtParagraph(db: Db, userId: string, advice: string): Promise<string | false> {
  const [rider] = await db
    .select({ debts: debtsOf(users.id) })
    .from(users)
    .where(eq(users.id, userId));
  const owed = (rider?.debts ?? [])
    .map(({ amount, currency }) => amountText(fromDecimal(amount, currency)))
    .join(' + ');
  return owed !== '' && `You still owe ${owed}, and deletion does not cancel that. ${advice}`;
}

export const DELETION_EMAILS: Record<DeletionEmailKind, WriteEmail> = {
  async deletion_requested({ db }, { userId, subjectId, deletion, policy }) {
    if (deletion?.id !== subjectId) return null;
    const canWithdraw = deletion.status === 'received';
    const howToPay = canWithdraw
      ? 'To pay it, withdraw the request and update your card.'
      : payByContact(policy);
    return {
      subject: 'We have your request to delete your data',
      paragraphs: [
        `We received your request on ${formatMoment(deletion.requestedAt, policy)} and signed you out on every device. Cover can no longer be switched on.`,
        canWithdraw
          ? `Erasure begins on ${formatMoment(deletion.processAfter, policy)}. Until then you can sign in and withdraw the request in Account. We will write again when it is done.`
          : 'Erasure has begun. We will write again when it is done.',
        await debtParagraph(db, userId, howToPay),
        'If you had cover, the law requires us to keep those trips, their charges and any debt, with the identity, vehicle and photos that evidence them. A hold on your account is kept too, with your identity. Everything else is erased.',
        ifNotYou(policy),
      ],
    };
  },

  deletion_restarted(_ctx, { subjectId, deletion, policy }) {
    if (deletion?.id !== subjectId || deletion.status !== 'received') return null;
    return {
      subject: 'Do you still want your data deleted?',
      paragraphs: [
        `We had to restore our records from a backup. They show your request of ${formatMoment(deletion.requestedAt, policy)} to delete your data, but may have lost what happened after it.`,
        `So the wait has started again, and erasure now begins on ${formatMoment(deletion.processAfter, policy)}. If you had withdrawn the request, or want to, sign in before then and withdraw it in Account. Until you do, cover cannot be switched on.`,
        'If you want your data erased, you need do nothing. If we had told you that it was done, the backup has brought it back, and we will erase it again on that date.',
      ],
    };
  },

  async deletion_done({ db }, { userId, deletion, policy }) {
    if (deletion?.status !== 'done') return null;
    return {
      to: deletion.lastEmailTo,
      subject: 'Your data has been erased',
      paragraphs: [
        'Your account is closed and its cards can no longer be charged. This is our last e-mail about it, and we then forget its address.',
        deletion.recordsKept
          ? 'As the law requires, we keep any trips, charges and holds, with the identity, vehicles and photos that evidence them. Everything else has been erased.'
          : 'We have kept nothing personal.',
        await debtParagraph(db, userId, payByContact(policy)),
        'You can sign in with this address at any time, to start afresh.',
      ],
      afterwards: (db) => forgetLastAddress(db, userId),
    };
  },

  deletion_withdrawn(_ctx, { deletion, policy }) {
    if (deletion) return null;
    return {
      subject: 'Your deletion request has been withdrawn',
      paragraphs: [
        'Nothing will be erased, and your account is open again. You can ask again at any time, in Account.',
        COVER_STAYS_OFF,
        ifNotYou(policy),
      ],
    };
  },
};
