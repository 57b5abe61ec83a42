import { eq } from 'drizzle-orm';
import { accountClosing, trackedDeletion } from '../../src/lib/contract/back-office';
import { empty } from '../../src/lib/contract/common';
import { recordAudit } from '../audit/audit';
import { stopTokenRenewal } from '../auth/sign-out';
import type { Context } from '../context';
import { lockRider } from '../db/lock-rider';
import { deletionRequests } from '../db/schema/privacy';
import { idParams, type Api } from '../http/routes';
import { closeAccount } from '../privacy/close-account';
import { withdrawDeletion } from '../privacy/withdraw';
import { found, Refusal } from '../refusal';
import { keyIdOf, needs } from './access';
import { readDeletions } from './deletions';
import { readRiderSummary } from './riders';

const config = needs('support');

export function deletionRoutes(api: Api, ctx: Context): void {
  api.post(
    '/insurer/riders/:id/deletion',
    {
      config,
      schema: {
        summary: 'Close an account: end its cover and start its deletion. Safe to repeat',
        params: idParams,
        body: accountClosing,
        response: { 200: trackedDeletion },
      },
    },
    async (request) => {
      const userId = request.params.id;
      const closed = await ctx.db.transaction(async (tx) => {
        await lockRider(tx, userId);
        if (!(await readRiderSummary(tx, userId)).email) throw new Refusal('rider_erased');
        await closeAccount(ctx, tx, userId, request.body.notify);
        const deletion = found(
          (await readDeletions(tx, eq(deletionRequests.userId, userId), 1))[0],
        );
        await recordAudit(tx, {
          at: new Date(ctx.clock.now()),
          keyId: keyIdOf(request),
          action: 'rider.closed',
          subjectId: userId,
          detail: { notify: String(deletion.notify) },
        });
        return deletion;
      });
      await stopTokenRenewal(ctx, userId);
      return closed;
    },
  );

  api.delete(
    '/insurer/riders/:id/deletion',
    {
      config,
      schema: {
        summary: 'Withdraw a closing, or the rider’s own request. Ended cover stays ended',
        params: idParams,
        response: { 200: empty },
      },
    },
    (request) =>
      ctx.db.transaction(async (tx) => {
        await lockRider(tx, request.params.id);
        const { id: subjectId } = await readRiderSummary(tx, request.params.id);
        if (await withdrawDeletion(ctx, tx, subjectId)) {
          const [at, keyId] = [new Date(ctx.clock.now()), keyIdOf(request)];
          await recordAudit(tx, { at, keyId, action: 'rider.reopened', subjectId });
        }
        return {};
      }),
  );
}
