import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { SNAPSHOT } from '../db/database';
import { prepared, type Placeholders } from '../db/prepared';
import { policy } from '../db/schema/policy';
import { deletionRequests } from '../db/schema/privacy';
import { users } from '../db/schema/riders';
import type { Draft, EmailFacts, WriteEmail } from './draft';
import type { QueuedEmail } from './kinds';
import { isRefusedForGood } from './mailer';

const selectRider = prepared((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .select({ address: users.email, deletion: deletionRequests, policy })
    .from(users)
    .leftJoin(deletionRequests, eq(deletionRequests.userId, users.id))
    .crossJoin(policy)
    .where(eq(users.id, userId)),
);

async function deliver(ctx: Context, facts: EmailFacts, draft: Draft): Promise<void> {
  const { to = facts.address, subject } = draft;
  // Staff who close an account may ask for no e-mail at all, whatever its kind.
  if (!to || facts.deletion?.notify === false) return;
  const paragraphs = [...draft.paragraphs, facts.policy.insurerName].filter(Boolean);
  try {
    await ctx.mailer.send({ to, subject, text: `${paragraphs.join('\n\n')}\n` });
  } catch (err) {
    if (!isRefusedForGood(err)) throw err;
    ctx.log.warn({ err }, 'An e-mail was refused for good');
  }
}

/** Writes a queued e-mail and sends it. Throws to have it tried again. */
export async function sendEmail(
  ctx: Context,
  { userId, subjectId }: QueuedEmail,
  write: WriteEmail,
): Promise<void> {
  const written = await ctx.db.transaction(async (db) => {
    const [rider] = await selectRider(db, { userId });
    if (!rider) return null;
    const facts = { ...rider, userId, subjectId };
    const draft = await write({ ...ctx, db }, facts);
    return draft && { facts, draft };
  }, SNAPSHOT);
  if (!written) return;
  await deliver(ctx, written.facts, written.draft);
  await written.draft.afterwards?.(ctx.db);
}
