import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { PolicyRow } from '../db/schema/policy';
import { addressChanges, users } from '../db/schema/riders';
import type { Handlers } from '../jobs/jobs';
import { deliver } from '../mail/deliver';
import { formatMoment, letter, type Letter } from '../mail/wording';
import { readPolicy, whomToContact } from '../policy/policy';

/** It does not name the new address, since a stranger may be reading the old mailbox. */
function addressLetter(change: typeof addressChanges.$inferSelect, policy: PolicyRow): Letter {
  const how = change.changedBy === 'rider' ? 'in the app' : 'by our support team';
  return letter(policy, 'Your e-mail address has been changed', [
    `On ${formatMoment(change.changedAt, policy)} your account was moved to another e-mail address, ${how}. Sign-in codes and letters now go there, and this address no longer opens the account.`,
    `If you did not ask for this, someone else may be using your account. Contact ${whomToContact(policy)} now.`,
  ]);
}

export function addressHandlers(ctx: Context): Pick<Handlers, 'address-mail'> {
  return {
    async 'address-mail'({ addressChangeId }, jobId) {
      const byId = eq(addressChanges.id, addressChangeId);
      const [row] = await ctx.db
        .select({ change: addressChanges, email: users.email })
        .from(addressChanges)
        .innerJoin(users, eq(users.id, addressChanges.userId))
        .where(byId);
      if (!row) return;
      const { change, email } = row;
      const movedBack = email === change.oldEmail;
      const words = movedBack ? null : addressLetter(change, await readPolicy(ctx.db));
      await deliver(ctx, change.oldEmail, words, jobId);
      await ctx.db.delete(addressChanges).where(byId);
    },
  };
}
