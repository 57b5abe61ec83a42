import type { FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { codeRequest } from '../../src/lib/contract/auth';
import type { AuditEntry } from '../../src/lib/contract/back-office';
import { pageOf } from '../../src/lib/contract/common';
import {
  holdInput,
  riderRecord,
  riderSearch,
  riderSummary,
  type RiderSummary,
} from '../../src/lib/contract/rider-record';
import { changeEmail } from '../auth/change-email';
import { signOutEverywhere, stopTokenRenewal } from '../auth/sign-out';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockRider } from '../db/lock-rider';
import { pageQuery } from '../db/paging';
import { liftHold, liftOnlyHold, placeHold } from '../holds/holds';
import { idParams, type Api } from '../http/routes';
import { EXPORT_HEADERS, exportRider } from '../privacy/export';
import { Refusal } from '../refusal';
import { auditRequest, insurerOnly, needs } from './access';
import { searchCursor, searchRiders } from './rider-search';
import { readRiderRecord, readRiderSummaries, readRiderSummary } from './riders';

type RiderRequest = FastifyRequest & { params: { id: string } };

const config = needs('support');
const onRider = { params: idParams, response: { 200: riderSummary } };

export function riderRoutes(api: Api, ctx: Context): void {
  function act(
    request: RiderRequest,
    action: AuditEntry['action'],
    change: (tx: Db, userId: string) => Promise<void>,
  ): Promise<RiderSummary> {
    const userId = request.params.id;
    return ctx.db.transaction(async (tx) => {
      await lockRider(tx, userId);
      if (!(await readRiderSummary(tx, userId)).email) throw new Refusal('rider_erased');
      await change(tx, userId);
      await auditRequest(ctx, tx, request, { action, subjectId: userId });
      return readRiderSummary(tx, userId);
    });
  }

  api.get(
    '/insurer/riders',
    {
      config: insurerOnly,
      schema: {
        summary: 'Riders by e-mail address, name, phone, plate, frame number or a trip’s reference',
        querystring: z.object({
          q: z.optional(riderSearch),
          cursor: z.optional(searchCursor),
          limit: pageQuery.limit,
        }),
        response: { 200: pageOf(riderSummary) },
      },
    },
    async ({ query }) => {
      const { items, nextCursor } = await searchRiders(ctx.db, query);
      return { items: await readRiderSummaries(ctx.db, items), nextCursor };
    },
  );

  api.get(
    '/insurer/riders/:id',
    {
      config: insurerOnly,
      schema: {
        summary: 'One rider, with vehicles, running cover, debts, doubts and open cases',
        params: idParams,
        response: { 200: riderRecord },
      },
    },
    ({ params }) => readRiderRecord(ctx, params.id),
  );

  api.put(
    '/insurer/riders/:id/hold',
    {
      config,
      schema: {
        summary:
          'Add a hold, which bars switching on and renewing. The same reason again adds none',
        body: holdInput,
        ...onRider,
      },
    },
    (request) =>
      act(request, 'rider.held', (tx, userId) =>
        placeHold(ctx, tx, { userId, cause: 'insurer', reason: request.body.reason }),
      ),
  );

  api.delete(
    '/insurer/riders/:id/hold',
    {
      config,
      schema: { summary: 'Lift the rider’s only hold. 409 if they have several', ...onRider },
    },
    (request) => act(request, 'rider.released', (tx, userId) => liftOnlyHold(ctx, tx, userId)),
  );

  api.delete(
    '/insurer/riders/:id/holds/:holdId',
    {
      config,
      schema: {
        summary: 'Lift one of the rider’s holds, whatever caused it. Safe to repeat',
        ...onRider,
        params: z.extend(idParams, { holdId: idParams.shape.id }),
      },
    },
    (request) =>
      act(request, 'rider.released', (tx, userId) =>
        liftHold(ctx, tx, userId, { id: request.params.holdId }),
      ),
  );

  api.post(
    '/insurer/riders/:id/sign-out',
    { config, schema: { summary: 'Sign a rider out everywhere. Off still works', ...onRider } },
    async (request) => {
      const rider = await act(request, 'rider.signed_out', (tx, id) =>
        signOutEverywhere(ctx, tx, id),
      );
      await stopTokenRenewal(ctx, rider.id);
      return rider;
    },
  );

  api.put(
    '/insurer/riders/:id/email',
    {
      config,
      schema: {
        summary: 'Move an account to another address, sign it out and tell the old one',
        body: codeRequest,
        ...onRider,
      },
    },
    async (request) => {
      const rider = await act(request, 'rider.email_changed', (tx, userId) =>
        changeEmail(ctx, tx, { userId, email: request.body.email, by: 'insurer' }),
      );
      await stopTokenRenewal(ctx, rider.id);
      return rider;
    },
  );

  api.get(
    '/insurer/riders/:id/export',
    { config, schema: { summary: 'All that is held on a rider, as a download', params: idParams } },
    async (request, reply) => {
      const { id } = await readRiderSummary(ctx.db, request.params.id);
      await auditRequest(ctx, ctx.db, request, { action: 'rider.exported', subjectId: id });
      const download = await exportRider(ctx, id);
      return reply.headers(EXPORT_HEADERS).send(download);
    },
  );
}
