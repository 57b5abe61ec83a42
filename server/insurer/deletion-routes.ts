import { accountClosing, trackedDeletion } from '../../src/lib/contract/back-office';
import { empty } from '../../src/lib/contract/common';
import { stopTokenRenewal } from '../auth/sign-out';
import type { Context } from '../context';
import { lockRider } from '../db/lock-rider';
import { idParams, type Api } from '../http/routes';
import { closeAccount } from '../privacy/close-account';
import { withdrawDeletion } from '../privacy/request';
import { found, Refusal } from '../refusal';
import { auditRequest, needs } from './access';
import { readDeletionOf } from './deletions';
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
        const deletion = found(await readDeletionOf(tx, userId));
        await auditRequest(ctx, tx, request, {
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
          await auditRequest(ctx, tx, request, { action: 'rider.reopened', subjectId });
        }
        return {};
      }),
  );
}
