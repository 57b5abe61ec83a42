import { accountClosing, trackedDeletion } from '../../src/lib/contract/back-office';
import { stopTokenRenewal } from '../auth/sign-out';
import type { Context } from '../context';
import { withRiderLock } from '../db/lock-rider';
import { idParams, route, type Api } from '../http/routes';
import { closeAccount } from '../privacy/close-account';
import { withdrawDeletion } from '../privacy/request';
import { found, Refusal } from '../refusal';
import { auditRequest } from './access';
import { readDeletionOf } from './deletions';
import { readRiderSummary } from './riders';

export function deletionRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /insurer/riders/:id/deletion', {
    summary: 'Close an account: end its cover and start its deletion. Safe to repeat',
    scope: 'support',
    params: idParams,
    body: accountClosing,
    returns: trackedDeletion,
    async handle(request) {
      const userId = request.params.id;
      const closed = await withRiderLock(ctx.db, userId, async (tx) => {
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
  });

  route(api, 'DELETE /insurer/riders/:id/deletion', {
    summary: 'Withdraw a closing, or the rider’s own request. Ended cover stays ended',
    scope: 'support',
    params: idParams,
    handle: (request) =>
      withRiderLock(ctx.db, request.params.id, async (tx) => {
        const { id: subjectId } = await readRiderSummary(tx, request.params.id);
        if (await withdrawDeletion(ctx, tx, subjectId)) {
          await auditRequest(ctx, tx, request, { action: 'rider.reopened', subjectId });
        }
      }),
  });
}
