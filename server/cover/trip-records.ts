import { and, eq, gt, inArray } from 'drizzle-orm';
import { paymentRecordOf } from '../ledger/payment-view';
import type { Context } from '../context';
import { doubts, sessions, transitions } from '../db/schema/sessions';
import { asOf } from './session-state';
import { toSession } from './session-view';

/** Keeps each query short, however long the rider's history. */
const PAGE_SIZE = 200;

async function readPage(ctx: Context, userId: string, afterSeq: number) {
  const rows = await ctx.db
    .select({ row: sessions, payment: paymentRecordOf(sessions.id), doubt: doubts.kind })
    .from(sessions)
    .leftJoin(doubts, and(eq(doubts.userId, userId), eq(doubts.sessionId, sessions.id)))
    .where(and(eq(sessions.userId, userId), gt(sessions.seq, afterSeq)))
    .orderBy(sessions.seq)
    .limit(PAGE_SIZE);
  const ids = rows.map(({ row }) => row.id);
  const steps = await ctx.db
    .select()
    .from(transitions)
    .where(inArray(transitions.sessionId, ids))
    .orderBy(transitions.seq);
  return rows.map((trip) => ({
    ...trip,
    steps: steps.filter(({ sessionId }) => sessionId === trip.row.id),
  }));
}

/** For an export: each of a rider's sessions, oldest first, with all that was recorded about it. */
export async function* tripRecordsOf(ctx: Context, userId: string): AsyncGenerator<object> {
  let page = await readPage(ctx, userId, 0);
  for (let last = page.at(-1); last; last = page.at(-1)) {
    for (const { row, payment, doubt, steps } of page) {
      const { seenAt, deviceEndedAt, endReceivedAt, abandonedAt } = row;
      yield {
        ...toSession(ctx, asOf(row, ctx.clock.now()), payment),
        // A file is passed around, and must not be able to end anyone's cover.
        endToken: undefined,
        seenAt,
        deviceEndedAt,
        endReceivedAt,
        abandonedAt,
        doubt,
        history: steps.map(({ at, subject, event, detail }) => ({ at, subject, event, detail })),
      };
    }
    page = await readPage(ctx, userId, last.row.seq);
  }
}
