import { eq } from 'drizzle-orm';
import { forgetAddressChange } from '../auth/forget-address';
import { addressChanges } from '../db/schema/riders';
import type { WriteEmail } from '../outbox/draft';
import { formatMoment } from '../policy/format-moment';
import { whomToContact } from '../policy/policy';

/** To the old address. It does not name the new one, since a stranger may be reading it. */
export const addressChanged: WriteEmail = async ({ db }, { subjectId, address, policy }) => {
  const [change] = await db.select().from(addressChanges).where(eq(addressChanges.id, subjectId));
  if (!change) return null;
  const movedBack = address === change.oldEmail;
  const how = change.changedBy === 'rider' ? 'in the app' : 'by our support team';
  return {
    to: movedBack ? null : change.oldEmail,
    subject: 'Your e-mail address has been changed',
    paragraphs: [
      `On ${formatMoment(change.changedAt, policy)} your account was moved to another e-mail address, ${how}. Sign-in codes and e-mails now go there, and this address no longer opens the account.`,
      `If you did not ask for this, someone else may be using your account. Contact ${whomToContact(policy)} now.`,
    ],
    afterwards: (db) => forgetAddressChange(db, change.id),
  };
};
