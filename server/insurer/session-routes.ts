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
import { idParams, route, type Api } from '../http/routes';
import { found } from '../refusal';
import { auditRequest } from './access';
import { readPeriod } from './period';
import { readSessionRecord } from './sessions';

export function sessionLookUpRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /insurer/sessions', {
    summary: 'Sessions, newest first. from and to are about when cover started',
    scope: 'read',
    query: z.object({ ...sessionFilter.shape, ...pageQuery }),
    returns: pageOf(insuredSession),
    async handle({ query }) {
      const { from, to } = await readPeriod(ctx.db, query);
      const items = await listInsuredSessions(ctx, { ...query, from, to }, query.limit + 1);
      return toPage(items, query.limit);
    },
  });

  route(api, 'GET /insurer/sessions/:id', {
    summary: 'One session with its holder and transitions',
    scope: 'read',
    params: idParams,
    returns: sessionRecord,
    handle: ({ params }) => readSessionRecord(ctx, params.id),
  });

  route(api, 'POST /insurer/sessions/:id/end', {
    summary: 'End cover now, with any renewal. Cover that has already ended stays as it is',
    scope: 'support',
    params: idParams,
    body: insurerEnd,
    returns: insuredSession,
    async handle(request) {
      const { id } = request.params;
      await ctx.db.transaction(async (tx) => {
        if (!(await endByInsurer(ctx, tx, id, request.body.reason))) return;
        await auditRequest(ctx, tx, request, { action: 'session.ended', subjectId: id });
      });
      return found(await readInsuredSession(ctx, id));
    },
  });

  route(api, 'GET /insurer/coverage', {
    summary: 'Whether a plate was covered at a moment, by default now',
    scope: 'read',
    query: coverageQuery,
    returns: coverage,
    handle: ({ query }) =>
      lookUpCover(ctx, query.plate, query.at ? Date.parse(query.at) : ctx.clock.now()),
  });
}
