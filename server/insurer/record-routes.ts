import { and, desc, eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { auditEntry, deletionStatus, trackedDeletion } from '../../src/lib/contract/back-office';
import { id, pageOf } from '../../src/lib/contract/common';
import { insurerEvent } from '../../src/lib/contract/event';
import type { Context } from '../context';
import { afterCursor, pageQuery, toPage } from '../db/paging';
import { auditLog } from '../db/schema/audit';
import { deletionRequests } from '../db/schema/privacy';
import { route, type Api } from '../http/routes';
import { readDeletions } from './deletions';
import { listEvents } from './events';

export function recordRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /insurer/events', {
    summary: 'What the webhook carries, oldest first, whether or not it was delivered',
    scope: 'read',
    query: z.object(pageQuery),
    returns: pageOf(insurerEvent),
    handle: ({ query }) => listEvents(ctx, query),
  });

  route(api, 'GET /insurer/deletion-requests', {
    summary: 'Deletion requests, newest first',
    scope: 'read',
    query: z.object({ status: z.optional(deletionStatus), ...pageQuery }),
    returns: pageOf(trackedDeletion),
    async handle({ query }) {
      const where = and(
        query.status && eq(deletionRequests.status, query.status),
        afterCursor(deletionRequests, query.cursor, 'newest'),
      );
      return toPage(await readDeletions(ctx.db, where, query.limit + 1), query.limit);
    },
  });

  route(api, 'GET /insurer/audit', {
    summary: 'Every write, and every read of an identity or a photo, newest first',
    scope: 'read',
    query: z.object({ subjectId: z.optional(id), keyId: z.optional(id), ...pageQuery }),
    returns: pageOf(auditEntry),
    async handle({ query }) {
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
  });
}
