import { and, eq, gt, lte, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';
import { id, pageOf } from '../../src/lib/contract/common';
import { line } from '../../src/lib/contract/fields';
import { AUTO_OFF_AFTER_MS } from '../../src/lib/domain/session';
import { comparisonKey } from '../../src/lib/domain/text';
import { SECOND_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { afterCursor, pageQuery, toPage } from '../db/paging';
import { sessions, type SessionRow } from '../db/schema/sessions';
import { idParams, type Api } from '../http/routes';
import { found } from '../refusal';
import { insurerOnly } from './access';
import { coveringSessionId } from './coverage';
import {
  insuredSession,
  readSession,
  readSessions,
  sessionRecord,
  toSessionRecord,
} from './sessions';

const MOMENT_MESSAGE = 'Use ISO 8601 with Z or an offset, such as 2027-06-01T14:30:00+02:00.';

const plate = line('a plate', 40);
const moment = z.pipe(
  // An offset's plus sign arrives as a space when the caller has not escaped it.
  z.string(MOMENT_MESSAGE).check(z.overwrite((text) => text.replace(/ (?=\d\d:\d\d$)/, '+'))),
  z.iso.datetime({ offset: true, error: MOMENT_MESSAGE }),
);

const sessionsQuery = z.object({
  vehicleId: z.optional(id),
  userId: z.optional(id),
  plate: z.optional(plate),
  state: z.optional(z.enum(sessions.state.enumValues, 'Use active, ended or failed.')),
  late: z.optional(z.literal('true', 'Use true, or leave it out.')),
  ...pageQuery,
});

/** A session that has run out counts as ended, even before the sweep has written that. */
function inState(state: SessionRow['state'], nowMs: number): SQL | undefined {
  const stored = eq(sessions.state, state);
  // As a sum, which no index answers. Given `started_at` itself, PostgreSQL takes few sessions to be
  // that recent, and sorts every running one to find a page.
  const autoOffAt = sql`${sessions.startedAt} + make_interval(secs => ${AUTO_OFF_AFTER_MS / SECOND_MS})`;
  const now = new Date(nowMs).toISOString();
  if (state === 'failed') return stored;
  if (state === 'active') return and(stored, gt(autoOffAt, now));
  return or(stored, and(eq(sessions.state, 'active'), lte(autoOffAt, now)));
}

export function sessionLookUpRoutes(api: Api, ctx: Context): void {
  api.get(
    '/insurer/sessions',
    {
      config: insurerOnly,
      schema: {
        summary: 'Sessions, newest first',
        querystring: sessionsQuery,
        response: { 200: pageOf(insuredSession) },
      },
    },
    async ({ query }) => {
      const nowMs = ctx.clock.now();
      const where = and(
        query.vehicleId ? eq(sessions.vehicleId, query.vehicleId) : undefined,
        query.userId ? eq(sessions.userId, query.userId) : undefined,
        query.plate ? eq(sessions.plateKey, comparisonKey(query.plate)) : undefined,
        query.state && inState(query.state, nowMs),
        query.late && sql`${sessions.late}`,
        afterCursor(sessions, query.cursor, 'newest'),
      );
      return toPage(await readSessions(ctx, where, query.limit + 1, nowMs), query.limit);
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
    async ({ params }) => toSessionRecord(ctx, found(await readSession(ctx, params.id))),
  );

  api.get(
    '/insurer/coverage',
    {
      config: insurerOnly,
      schema: {
        summary: 'Whether a plate was covered at a moment, by default now',
        querystring: z.object({ plate, at: z.optional(moment) }),
        response: { 200: z.object({ covered: z.boolean(), sessionId: z.nullable(id) }) },
      },
    },
    async ({ query }) => {
      const atMs = query.at ? Date.parse(query.at) : ctx.clock.now();
      const sessionId = await coveringSessionId(ctx, query.plate, atMs);
      return { covered: sessionId !== null, sessionId };
    },
  );
}
