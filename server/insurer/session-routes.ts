import * as z from 'zod/mini';
import { pageOf } from '../../src/lib/contract/common';
import {
  coverage,
  coverageQuery,
  insuredSession,
  insurerEnd,
  sessionFilter,
  sessionRecord,
} from '../../src/lib/contract/insured-session';
import type { Context } from '../context';
import { listInsuredSessions, readInsuredSession } from '../cover/insured-sessions';
import { endByInsurer } from '../cover/insurer-messages';
import { lookUpCover } from '../cover/coverage';
import { pageQuery, toPage } from '../db/paging';
import { idParams, type Api } from '../http/routes';
import { found } from '../refusal';
import { auditRequest, insurerOnly, needs } from './access';
import { readPeriod } from './period';
import { readSessionRecord } from './sessions';

export function sessionLookUpRoutes(api: Api, ctx: Context): void {
  api.get(
    '/insurer/sessions',
    {
      config: insurerOnly,
      schema: {
        summary: 'Sessions, newest first. from and to are about when cover started',
        querystring: z.object({ ...sessionFilter.shape, ...pageQuery }),
        response: { 200: pageOf(insuredSession) },
      },
    },
    async ({ query }) => {
      const { from, to } = await readPeriod(ctx.db, query);
      const items = await listInsuredSessions(ctx, { ...query, from, to }, query.limit + 1);
      return toPage(items, query.limit);
    },
  );

  api.get(
    '/insurer/sessions/:id',
    {
      config: insurerOnly,
      schema: {
        summary: 'One session with its holder and transitions',
        params: idParams,
        response: { 200: sessionRecord },
      },
    },
    ({ params }) => readSessionRecord(ctx, params.id),
  );

  api.post(
    '/insurer/sessions/:id/end',
    {
      config: needs('support'),
      schema: {
        summary: 'End cover now, with any renewal. Cover that has already ended stays as it is',
        params: idParams,
        body: insurerEnd,
        response: { 200: insuredSession },
      },
    },
    async (request) => {
      const { id } = request.params;
      await ctx.db.transaction(async (tx) => {
        if (!(await endByInsurer(ctx, tx, id, request.body.reason))) return;
        await auditRequest(ctx, tx, request, { action: 'session.ended', subjectId: id });
      });
      return found(await readInsuredSession(ctx, id));
    },
  );

  api.get(
    '/insurer/coverage',
    {
      config: insurerOnly,
      schema: {
        summary: 'Whether a plate was covered at a moment, by default now',
        querystring: coverageQuery,
        response: { 200: coverage },
      },
    },
    ({ query }) => lookUpCover(ctx, query.plate, query.at ? Date.parse(query.at) : ctx.clock.now()),
  );
}
