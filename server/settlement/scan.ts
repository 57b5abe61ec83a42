import { isNull, lte, or } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { charges, processorScan } from '../db/schema/billing';
import { customers } from '../db/schema/cards';
import { compareWithLedger, movementsIn } from './movements';
import { isProcessorError } from './processor';
import { queueReview } from './review-trip';

const SCAN_EVERY_MS = HOUR_MS;
/** Allows for lists that lag, and for a clock that differs from Airwallex's. */
const OVERLAP_MS = 10 * MINUTE_MS;
/** Airwallex keeps payments for two years. */
const FIRST_SCAN_REACHES_MS = 730 * DAY_MS;

/** Has the next scan run within a minute. */
export async function hurryScan(db: Db): Promise<void> {
  await db.update(processorScan).set({ dueAt: null });
}

async function hasUsedAirwallex(db: Db): Promise<boolean> {
  const anyIn = async (table: typeof customers | typeof charges): Promise<boolean> =>
    (await db.select({ userId: table.userId }).from(table).limit(1)).length > 0;
  return (await anyIn(customers)) || anyIn(charges);
}

/**
 * Finds the payments, refunds and disputes that the ledger lacks. One instance does it, once an
 * hour. A restore takes `readUpTo` back with everything else, so all that it lost is read again.
 */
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
  try {
    for await (const page of (await hasUsedAirwallex(db)) ? movementsIn(processor, span) : []) {
      for (const { isUnrecorded, sessionId } of await compareWithLedger(db, page)) {
        if (isUnrecorded && sessionId) await queueReview(ctx, sessionId);
      }
    }
    await db.update(processorScan).set({ readUpTo: startedAt });
  } catch (err) {
    if (!isProcessorError(err, 'unknown')) throw err;
    ctx.log.warn({ err }, 'Airwallex’s lists will be read again');
    await hurryScan(db);
  }
  return false;
}
