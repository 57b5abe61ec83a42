import { inArray, isNull, lte, or } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { charges, disputes, processorScan, refunds } from '../db/schema/billing';
import { isDisputeNews } from './chargebacks';
import { isProcessorError } from './processor';
import { isRefundNews } from './refunds';

const SCAN_EVERY_MS = HOUR_MS;
/** Allows for lists that lag, and for a clock that differs from Airwallex's. */
const OVERLAP_MS = 10 * MINUTE_MS;
/** Airwallex keeps payments for two years. */
const FIRST_SCAN_REACHES_MS = 730 * DAY_MS;

/** Has the charges that these intents paid brought up to date. Resolves to their sessions. */
export async function queueReviews(ctx: Context, intentIds: string[]): Promise<string[]> {
  if (intentIds.length === 0) return [];
  const ours = await ctx.db
    .select({ sessionId: charges.sessionId })
    .from(charges)
    .where(inArray(charges.intentId, intentIds));
  for (const { sessionId } of ours) {
    await ctx.jobs.enqueue(ctx.db, 'settle-charge', { sessionId, review: true });
  }
  return ours.map(({ sessionId }) => sessionId);
}

async function reviewNews<
  Item extends { id: string; intentId: string },
  Row extends { id: string },
>(
  ctx: Context,
  pages: AsyncIterable<Item[]>,
  readKnown: (ids: string[]) => Promise<Row[]>,
  isNews: (known: Row | undefined, item: Item) => boolean,
): Promise<void> {
  for await (const page of pages) {
    if (page.length === 0) continue;
    const known = new Map((await readKnown(page.map(({ id }) => id))).map((row) => [row.id, row]));
    const news = page.filter((item) => isNews(known.get(item.id), item));
    await queueReviews(
      ctx,
      news.map(({ intentId }) => intentId),
    );
  }
}

/** Finds the refunds and disputes that no webhook brought. One instance does it, once an hour. */
export async function scanProcessor(ctx: Context): Promise<boolean> {
  const { db, processor } = ctx;
  const nowMs = ctx.clock.now();
  const [scan] = await db
    .update(processorScan)
    .set({ dueAt: new Date(nowMs + SCAN_EVERY_MS) })
    .where(or(isNull(processorScan.dueAt), lte(processorScan.dueAt, new Date(nowMs))))
    .returning();
  if (!scan) return false;

  // Real time even in the sandbox, because it is compared with Airwallex's.
  const startedAt = new Date();
  const readUpToMs = scan.readUpTo?.getTime() ?? startedAt.getTime() - FIRST_SCAN_REACHES_MS;
  const span = { from: new Date(readUpToMs - OVERLAP_MS) };
  const anyCharge = await db.select({ id: charges.sessionId }).from(charges).limit(1);
  try {
    if (anyCharge.length > 0) {
      const knownRefunds = (ids: string[]) =>
        db.select().from(refunds).where(inArray(refunds.id, ids));
      const knownDisputes = (ids: string[]) =>
        db.select().from(disputes).where(inArray(disputes.id, ids));
      await reviewNews(ctx, processor.refundsMadeIn(span), knownRefunds, isRefundNews);
      await reviewNews(ctx, processor.disputesChangedIn(span), knownDisputes, isDisputeNews);
    }
    await db.update(processorScan).set({ readUpTo: startedAt });
  } catch (err) {
    if (!isProcessorError(err, 'unknown')) throw err;
    ctx.log.warn({ err }, 'Airwallex’s refunds and disputes will be read again');
    await db.update(processorScan).set({ dueAt: null });
  }
  return false;
}
