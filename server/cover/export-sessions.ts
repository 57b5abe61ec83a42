import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { bulkRead } from '../db/bulk-read';
import { doubts, sessions, transitions } from '../db/schema/sessions';
import { toDoubt } from './doubts';
import { SESSION_VIEW, toSession } from './session-view';

/** A few milliseconds of work, so that no other request waits long behind an export. */
const PAGE_SIZE = 25;

async function readPage(ctx: Context, userId: string, afterSeq: number) {
  const rows = await ctx.db
    .select(SESSION_VIEW)
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.seq, afterSeq)))
    .orderBy(sessions.seq)
    .limit(PAGE_SIZE);
  const ids = rows.map(({ row }) => row.id);
  const steps = await ctx.db
    .select()
    .from(transitions)
    .where(inArray(transitions.sessionId, ids))
    .orderBy(transitions.seq);
  const raised = await ctx.db.select().from(doubts).where(inArray(doubts.sessionId, ids));
  return rows.map((trip) => ({
    ...trip,
    doubts: raised.filter(({ sessionId }) => sessionId === trip.row.id).map(toDoubt),
    steps: steps.filter(({ sessionId }) => sessionId === trip.row.id),
  }));
}

/** For an export: each of a rider's sessions, oldest first, with all that was recorded about it. */
export async function* tripRecordsOf(ctx: Context, userId: string): AsyncGenerator<object> {
  let page = await bulkRead(() => readPage(ctx, userId, 0));
  for (let last = page.at(-1); last; last = page.at(-1)) {
    for (const { doubts, steps, ...view } of page) {
      const { seenAt, deviceEndedAt, endReceivedAt, abandonedAt } = view.row;
      yield {
        ...toSession(ctx, view),
        // A file is passed around, and must not be able to end anyone's cover.
        endToken: undefined,
        seenAt,
        deviceEndedAt,
        endReceivedAt,
        abandonedAt,
        doubts,
        history: steps.map(({ at, subject, event, detail }) => ({ at, subject, event, detail })),
      };
    }
    page = await bulkRead(() => readPage(ctx, userId, last.row.seq));
  }
}
