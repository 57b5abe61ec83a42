import { and, desc, eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { auditEntry, deletionStatus, trackedDeletion } from '../../src/lib/contract/back-office';
import { id, pageOf } from '../../src/lib/contract/common';
import { insurerEvent } from '../../src/lib/contract/event';
import type { Context } from '../context';
import { afterCursor, pageQuery, toPage } from '../db/paging';
import { auditLog } from '../db/schema/audit';
import { deletionRequests } from '../db/schema/privacy';
import type { Api } from '../http/routes';
import { insurerOnly } from './access';
import { readDeletions } from './deletions';
import { listEvents } from './events';

export function recordRoutes(api: Api, ctx: Context): void {
  api.get(
    '/insurer/events',
    {
      config: insurerOnly,
      schema: {
        summary: 'What the webhook carries, oldest first, whether or not it was delivered',
        querystring: z.object(pageQuery),
        response: { 200: pageOf(insurerEvent) },
      },
    },
    ({ query }) => listEvents(ctx, query),
  );

  api.get(
    '/insurer/deletion-requests',
    {
      config: insurerOnly,
      schema: {
        summary: 'Deletion requests, newest first',
        querystring: z.object({ status: z.optional(deletionStatus), ...pageQuery }),
        response: { 200: pageOf(trackedDeletion) },
      },
    },
    async ({ query }) => {
      const where = and(
        query.status && eq(deletionRequests.status, query.status),
        afterCursor(deletionRequests, query.cursor, 'newest'),
      );
      return toPage(await readDeletions(ctx.db, where, query.limit + 1), query.limit);
    },
  );

  api.get(
    '/insurer/audit',
    {
      config: insurerOnly,
      schema: {
        summary: 'Every write, and every read of an identity or a photo, newest first',
        querystring: z.object({ subjectId: z.optional(id), keyId: z.optional(id), ...pageQuery }),
        response: { 200: pageOf(auditEntry) },
      },
    },
    async ({ query }) => {
      const rows = await ctx.db
        .select()
        .from(auditLog)
        .where(
          and(
            query.subjectId ? eq(auditLog.subjectId, query.subjectId) : undefined,
            query.keyId ? eq(auditLog.keyId, query.keyId) : undefined,
            afterCursor(auditLog, query.cursor, 'newest'),
          ),
        )
        .orderBy(desc(auditLog.seq))
        .limit(query.limit + 1);
      const entries = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
      return toPage(entries, query.limit);
    },
  );
}
