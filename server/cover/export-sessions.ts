import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { bulkRead } from '../db/bulk-read';
import { nestedRows } from '../db/nested-rows';
import { doubts, sessions, transitions } from '../db/schema/sessions';
import { toDoubt } from './doubts';
import { SESSION_VIEW, toSession } from './session-view';

/** A few milliseconds of work, so that no other request waits long behind an export. */
const PAGE_SIZE = 25;

function readPage(ctx: Context, userId: string, afterSeq: number) {
  return ctx.db
    .select({
      ...SESSION_VIEW,
      raised: nestedRows(doubts, eq(doubts.sessionId, sessions.id)),
      steps: nestedRows(transitions, eq(transitions.sessionId, sessions.id)),
    })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.seq, afterSeq)))
    .orderBy(sessions.seq)
    .limit(PAGE_SIZE);
}

/** For an export: each of a rider's sessions, oldest first, with all that was recorded about it. */
export async function* tripRecordsOf(ctx: Context, userId: string): AsyncGenerator<object> {
  let page = await bulkRead(() => readPage(ctx, userId, 0));
  for (let last = page.at(-1); last; last = page.at(-1)) {
    for (const { raised, steps, ...view } of page) {
      const { seenAt, deviceEndedAt, endReceivedAt, abandonedAt } = view.row;
      steps.sort((a, b) => a.seq - b.seq);
      yield {
        ...toSession(ctx, view),
        // A file is passed around, and must not be able to end anyone's cover.
        endToken: undefined,
        seenAt,
        deviceEndedAt,
        endReceivedAt,
        abandonedAt,
        doubts: raised.map(toDoubt),
        history: steps.map(({ at, subject, event, detail }) => ({ at, subject, event, detail })),
      };
    }
    page = await bulkRead(() => readPage(ctx, userId, last.row.seq));
  }
}
