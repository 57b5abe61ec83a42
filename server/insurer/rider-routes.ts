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
import { withRiderLock } from '../db/lock-rider';
import { pageQuery } from '../db/paging';
import { liftHold, liftOnlyHold, placeHold } from '../holds/holds';
import { idParams, route, type Api } from '../http/routes';
import { EXPORT_HEADERS, exportRider } from '../privacy/export';
import { Refusal } from '../refusal';
import { auditRequest } from './access';
import { searchCursor, searchRiders } from './rider-search';
import { readRiderRecord, readRiderSummaries, readRiderSummary } from './riders';

type RiderRequest = FastifyRequest & { params: { id: string } };

const onRider = { scope: 'support', params: idParams, returns: riderSummary } as const;

export function riderRoutes(api: Api, ctx: Context): void {
  function act(
    request: RiderRequest,
    action: AuditEntry['action'],
    change: (tx: Db, userId: string) => Promise<void>,
  ): Promise<RiderSummary> {
    const userId = request.params.id;
    return withRiderLock(ctx.db, userId, async (tx) => {
      if (!(await readRiderSummary(tx, userId)).email) throw new Refusal('rider_erased');
      await change(tx, userId);
      await auditRequest(ctx, tx, request, { action, subjectId: userId });
      return readRiderSummary(tx, userId);
    });
  }

  route(api, 'GET /insurer/riders', {
    summary: 'Riders by e-mail address, name, phone, plate, frame number or a trip’s reference',
    scope: 'read',
    query: z.object({
      q: z.optional(riderSearch),
      cursor: z.optional(searchCursor),
      limit: pageQuery.limit,
    }),
    returns: pageOf(riderSummary),
    async handle({ query }) {
      const { items, nextCursor } = await searchRiders(ctx.db, query);
      return { items: await readRiderSummaries(ctx.db, items), nextCursor };
    },
  });

  route(api, 'GET /insurer/riders/:id', {
    summary: 'One rider, with vehicles, running cover, debts, doubts and open cases',
    scope: 'read',
    params: idParams,
    returns: riderRecord,
    handle: ({ params }) => readRiderRecord(ctx, params.id),
  });

  route(api, 'PUT /insurer/riders/:id/hold', {
    summary: 'Add a hold, which bars switching on and renewing. The same reason again adds none',
    ...onRider,
    body: holdInput,
    handle: (request) =>
      act(request, 'rider.held', (tx, userId) =>
        placeHold(ctx, tx, { userId, cause: 'insurer', reason: request.body.reason }),
      ),
  });

  route(api, 'DELETE /insurer/riders/:id/hold', {
    summary: 'Lift the rider’s only hold. 409 if they have several',
    ...onRider,
    handle: (request) =>
      act(request, 'rider.released', (tx, userId) => liftOnlyHold(ctx, tx, userId)),
  });

  route(api, 'DELETE /insurer/riders/:id/holds/:holdId', {
    summary: 'Lift one of the rider’s holds, whatever caused it. Safe to repeat',
    ...onRider,
    params: z.extend(idParams, { holdId: idParams.shape.id }),
    handle: (request) =>
      act(request, 'rider.released', (tx, userId) =>
        liftHold(ctx, tx, userId, { id: request.params.holdId }),
      ),
  });

  route(api, 'POST /insurer/riders/:id/sign-out', {
    summary: 'Sign a rider out everywhere. Off still works',
    ...onRider,
    async handle(request) {
      const rider = await act(request, 'rider.signed_out', (tx, id) =>
        signOutEverywhere(ctx, tx, id),
      );
      await stopTokenRenewal(ctx, rider.id);
      return rider;
    },
  });

  route(api, 'PUT /insurer/riders/:id/email', {
    summary: 'Move an account to another address, sign it out and tell the old one',
    ...onRider,
    body: codeRequest,
    async handle(request) {
      const rider = await act(request, 'rider.email_changed', (tx, userId) =>
        changeEmail(ctx, tx, { userId, email: request.body.email, by: 'insurer' }),
      );
      await stopTokenRenewal(ctx, rider.id);
      return rider;
    },
  });

  route(api, 'GET /insurer/riders/:id/export', {
    summary: 'All that is held on a rider, as a download',
    scope: 'support',
    params: idParams,
    responses: {},
    async handle(request, reply) {
      const { id } = await readRiderSummary(ctx.db, request.params.id);
      await auditRequest(ctx, ctx.db, request, { action: 'rider.exported', subjectId: id });
      const download = await exportRider(ctx, id);
      return reply.headers(EXPORT_HEADERS).send(download);
    },
  });
}
