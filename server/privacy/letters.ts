import { eq } from 'drizzle-orm';
import type { Debt } from '../../src/lib/contract/payment';
import { formatMoney, fromDecimal } from '../../src/lib/domain/money';
import { debtsOf } from '../ledger/payment-view';
import type { Context } from '../context';
import type { PolicyRow } from '../db/schema/policy';
import { deletionRequests, type DeletionRequestRow } from '../db/schema/privacy';
import { users } from '../db/schema/riders';
import type { Handlers } from '../jobs/jobs';
import { deliver } from '../mail/deliver';
import { formatMoment, letter, type Letter } from '../mail/wording';
import { readPolicy, whomToContact } from '../policy/policy';

const ifNotYou = (policy: PolicyRow): string =>
  `If you did not ask for this, someone else may be able to read your e-mail. Contact ${whomToContact(policy)} now.`;
const payByContact = (policy: PolicyRow): string => `To pay it, contact ${whomToContact(policy)}.`;

function debtParagraphs(debts: Debt[], advice: string): string[] {
  const owed = debts.map(({ amount, currency }) =>
    formatMoney(fromDecimal(amount, currency), 'en-GB'),
  );
  if (owed.length === 0) return [];
  return [`You still owe ${owed.join(' + ')}, and deletion does not cancel that. ${advice}`];
}

function receivedLetter(request: DeletionRequestRow, debts: Debt[], policy: PolicyRow): Letter {
  const canWithdraw = request.status === 'received';
  const begins = formatMoment(request.processAfter, policy);
  return letter(policy, 'We have your request to delete your data', [
    `We received your request on ${formatMoment(request.requestedAt, policy)} and signed you out on every device. Cover can no longer be switched on.`,
    canWithdraw
      ? `Erasure begins on ${begins}. Until then you can sign in and withdraw the request in Account. We will write again when it is done.`
      : 'Erasure has begun. We will write again when it is done.',
    ...debtParagraphs(
      debts,
      canWithdraw ? 'To pay it, withdraw the request and update your card.' : payByContact(policy),
    ),
    'If you had cover, the law requires us to keep those trips, their charges and any debt, with the identity, vehicle and photos that evidence them. Everything else is erased.',
    ifNotYou(policy),
  ]);
}

function doneLetter({ recordsKept }: DeletionRequestRow, debts: Debt[], policy: PolicyRow): Letter {
  return letter(policy, 'Your data has been erased', [
    'Your account is closed and its cards can no longer be charged. This is our last letter about it, and we then forget its address.',
    recordsKept
      ? 'As the law requires, we keep your trips and their charges, with the identity, vehicles and photos that evidence them. Everything else has been erased.'
      : 'We have kept nothing personal.',
    ...debtParagraphs(debts, payByContact(policy)),
    'You can sign in with this address at any time, to start afresh.',
  ]);
}

const withdrawnLetter = (policy: PolicyRow): Letter =>
  letter(policy, 'Your deletion request has been withdrawn', [
    'Nothing will be erased, and your account is as it was before the request. You can ask again at any time, in Account.',
    ifNotYou(policy),
  ]);

const selectRiders = ({ db }: Context) =>
  db
    .select({ email: users.email, request: deletionRequests, debts: debtsOf(users.id) })
    .from(users)
    .leftJoin(deletionRequests, eq(deletionRequests.userId, users.id));

type DeletionMail = Pick<Handlers, 'deletion-mail' | 'erasure-mail' | 'withdrawal-mail'>;

export function deletionMailHandlers(ctx: Context): DeletionMail {
  return {
    async 'deletion-mail'({ deletionRequestId }, jobId) {
      const [row] = await selectRiders(ctx).where(eq(deletionRequests.id, deletionRequestId));
      if (!row?.request) return;
      const words = receivedLetter(row.request, row.debts, await readPolicy(ctx.db));
      await deliver(ctx, row.email, words, jobId);
    },

    async 'erasure-mail'({ deletionRequestId }, jobId) {
      const byId = eq(deletionRequests.id, deletionRequestId);
      const [row] = await selectRiders(ctx).where(byId);
      if (!row?.request) return;
      const words = doneLetter(row.request, row.debts, await readPolicy(ctx.db));
      await deliver(ctx, row.request.lastLetterTo, words, jobId);
      await ctx.db.update(deletionRequests).set({ lastLetterTo: null }).where(byId);
    },

    async 'withdrawal-mail'({ userId }, jobId) {
      const [row] = await selectRiders(ctx).where(eq(users.id, userId));
      if (!row || row.request) return;
      await deliver(ctx, row.email, withdrawnLetter(await readPolicy(ctx.db)), jobId);
    },
  };
}
