import * as z from 'zod/mini';
import { deletionProgress, deletionRequest } from '../../src/lib/contract/account';
import { id, pageOf } from '../../src/lib/contract/common';
import { HOUR_MS } from '../../src/lib/domain/time';
import { needRecentSignIn } from '../auth/recent-sign-in';
import { stopTokenRenewal } from '../auth/sign-out';
import type { Context } from '../context';
import { withRiderLock } from '../db/lock-rider';
import { riderId } from '../http/access';
import { limitRate } from '../http/rate-limit';
import { idParams, route, type Api } from '../http/routes';
import { found, Refusal } from '../refusal';
import { EXPORT_HEADERS, exportRider } from './export';
import {
  findByReceipt,
  readDeletionRequest,
  requestDeletion,
  toDeletionRequest,
  withdrawDeletion,
} from './request';

/** Each reads all of a rider's photos. */
const EXPORTS = { name: 'exports', max: 5, windowMs: HOUR_MS };

export function privacyRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /deletion-requests', {
    summary: 'Ask for the rider’s data to be deleted, and sign out every phone',
    body: z.nullish(z.object({ receipt: z.optional(id.check(z.toLowerCase())) })),
    returns: deletionRequest,
    statuses: [200, 201],
    async handle(request, reply) {
      // A form is not parsed, and would pass for no body at all.
      if (request.isMultipart()) throw new Refusal('unsupported_media_type');
      const { row, isNew } = await requestDeletion(ctx, riderId(request), request.body?.receipt);
      if (isNew) await stopTokenRenewal(ctx, row.userId);
      reply.code(isNew ? 201 : 200);
      return toDeletionRequest(row);
    },
  });

  route(api, 'GET /deletion-requests', {
    summary: 'The rider’s deletion request, if there is one',
    returns: pageOf(deletionRequest),
    async handle(request) {
      const row = await readDeletionRequest(ctx.db, riderId(request));
      return { items: row ? [toDeletionRequest(row)] : [], nextCursor: null };
    },
  });

  route(api, 'POST /deletion-requests/withdrawal', {
    summary: 'Withdraw the request while it is only `received`. Safe to repeat',
    handle(request) {
      const userId = riderId(request);
      return withRiderLock(ctx.db, userId, (tx) => withdrawDeletion(ctx, tx, userId));
    },
  });

  route(api, 'GET /deletion-receipts/:id', {
    summary: 'The status of the request that was made with this random `receipt`',
    access: 'public',
    params: idParams,
    returns: deletionProgress,
    handle: async ({ params }) => toDeletionRequest(found(await findByReceipt(ctx.db, params.id))),
  });

  route(api, 'GET /account/export', {
    summary:
      'All that is held on the rider, as a JSON file. It needs a sign-in within the last ten minutes',
    onRequest: needRecentSignIn(ctx),
    preHandler: limitRate(ctx, EXPORTS),
    query: z.object({ photos: z.optional(z.enum(['included', 'listed'])) }),
    responses: {},
    async handle(request, reply) {
      const withPhotos = request.query.photos !== 'listed';
      const file = await exportRider(ctx, riderId(request), { withPhotos });
      return reply.headers(EXPORT_HEADERS).send(file);
    },
  });
}
