import * as z from 'zod/mini';
import { deletionProgress, deletionRequest } from '../../src/lib/contract/account';
import { empty, id, pageOf } from '../../src/lib/contract/common';
import { HOUR_MS } from '../../src/lib/domain/time';
import { needRecentSignIn } from '../auth/recent-sign-in';
import { stopTokenRenewal } from '../auth/sign-out';
import type { Context } from '../context';
import { lockRider } from '../db/lock-rider';
import { riderId } from '../http/access';
import { limitRate } from '../http/rate-limit';
import { idParams, type Api } from '../http/routes';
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
  api.post(
    '/deletion-requests',
    {
      schema: {
        summary: 'Ask for the rider’s data to be deleted, and sign out every phone',
        body: z.nullish(z.object({ receipt: z.optional(id.check(z.toLowerCase())) })),
        response: { 200: deletionRequest, 201: deletionRequest },
      },
    },
    async (request, reply) => {
      // A form is not parsed, and would pass for no body at all.
      if (request.isMultipart()) throw new Refusal('unsupported_media_type');
      const { row, isNew } = await requestDeletion(ctx, riderId(request), request.body?.receipt);
      if (isNew) await stopTokenRenewal(ctx, row.userId);
      return reply.code(isNew ? 201 : 200).send(toDeletionRequest(row));
    },
  );

  api.get(
    '/deletion-requests',
    {
      schema: {
        summary: 'The rider’s deletion request, if there is one',
        response: { 200: pageOf(deletionRequest) },
      },
    },
    async (request) => {
      const row = await readDeletionRequest(ctx.db, riderId(request));
      return { items: row ? [toDeletionRequest(row)] : [], nextCursor: null };
    },
  );

  api.post(
    '/deletion-requests/withdrawal',
    {
      schema: {
        summary: 'Withdraw the request while it is only `received`. Safe to repeat',
        response: { 200: empty },
      },
    },
    async (request) => {
      const userId = riderId(request);
      await ctx.db.transaction(async (tx) => {
        await lockRider(tx, userId);
        await withdrawDeletion(ctx, tx, userId);
      });
      return {};
    },
  );

  api.get(
    '/deletion-receipts/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The status of the request that was made with this random `receipt`',
        params: idParams,
        response: { 200: deletionProgress },
      },
    },
    async ({ params }) => {
      const { status, processAfter } = toDeletionRequest(
        found(await findByReceipt(ctx.db, params.id)),
      );
      return { status, processAfter };
    },
  );

  api.get(
    '/account/export',
    {
      onRequest: needRecentSignIn(ctx),
      preHandler: limitRate(ctx, EXPORTS),
      schema: {
        summary:
          'All that is held on the rider, as a JSON file. It needs a sign-in within the last ten minutes',
        querystring: z.object({ photos: z.optional(z.enum(['included', 'listed'])) }),
      },
    },
    async (request, reply) => {
      const withPhotos = request.query.photos !== 'listed';
      const file = await exportRider(ctx, riderId(request), { withPhotos });
      return reply.headers(EXPORT_HEADERS).send(file);
    },
  );
}
