import { and, eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import {
  CASE_OUTCOMES,
  caseFilter,
  insurerCase,
  resolutionInput,
  type InsurerCase,
} from '../../src/lib/contract/case';
import { pageOf } from '../../src/lib/contract/common';
import { readCases } from '../cases/case-view';
import type { Context } from '../context';
import { afterCursor, pageQuery, toPage } from '../db/paging';
import { cases } from '../db/schema/cases';
import { idParams, route, type Api } from '../http/routes';
import { found } from '../refusal';
import { keyIdOf } from './access';
import { resolveCase } from './resolve-case';

const OUTCOMES_TABLE = [
  '| Kind | Outcome | Effect |',
  '| --- | --- | --- |',
  ...Object.entries(CASE_OUTCOMES).flatMap(([kind, outcomes]) =>
    Object.entries(outcomes).map(([name, effect]) => `| \`${kind}\` | \`${name}\` | ${effect} |`),
  ),
].join('\n');

export function caseRoutes(api: Api, ctx: Context): void {
  const readCase = async (id: string): Promise<InsurerCase> =>
    found((await readCases(ctx.db, eq(cases.id, id), 1))[0]);

  route(api, 'GET /insurer/cases', {
    summary: 'All that needs a person, oldest first',
    scope: 'read',
    query: z.object({ ...caseFilter.shape, ...pageQuery }),
    returns: pageOf(insurerCase),
    async handle({ query }) {
      const where = and(
        query.status && eq(cases.status, query.status),
        query.kind && eq(cases.kind, query.kind),
        query.userId ? eq(cases.userId, query.userId) : undefined,
        query.sessionId ? eq(cases.sessionId, query.sessionId) : undefined,
        afterCursor(cases, query.cursor, 'oldest'),
      );
      return toPage(await readCases(ctx.db, where, query.limit + 1), query.limit);
    },
  });

  route(api, 'GET /insurer/cases/:id', {
    summary: 'One case',
    scope: 'read',
    params: idParams,
    returns: insurerCase,
    handle: ({ params }) => readCase(params.id),
  });

  route(api, 'POST /insurer/cases/:id/resolution', {
    summary: 'Resolve a case. Safe to repeat with the same outcome',
    description: OUTCOMES_TABLE,
    scope: 'support',
    params: idParams,
    body: resolutionInput,
    returns: insurerCase,
    async handle(request) {
      await resolveCase(ctx, request.params.id, request.body, keyIdOf(request));
      return readCase(request.params.id);
    },
  });
}
