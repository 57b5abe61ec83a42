import { and, gt, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { deletionRequests } from '../db/schema/privacy';
import { isUpToDate, readLatestRestore } from '../heartbeat/heartbeat';
import type { Sweep } from '../jobs/sweep';
import { readPolicy } from '../policy/policy';
import { eraseRider, purgeRider } from './erase';

const BATCH_SIZE = 20;
/** An erased rider's address is not held for ever for an e-mail that cannot be sent. */
const LAST_EMAIL_WAIT_MS = 30 * DAY_MS;

/**
 * Each pass walks through every due request once, so one that is stuck holds up no other. Nothing is
 * destroyed unless the database is known to have lost no time.
 */
function sweepRequests(
  ctx: Context,
  name: string,
  due: () => SQL | undefined | Promise<SQL | undefined>,
  act: (ctx: Context, userId: string) => Promise<void>,
): Sweep {
  let afterSeq = 0;
  const readBatch = async () =>
    ctx.db
      .select()
      .from(deletionRequests)
      .where(and(await due(), gt(deletionRequests.seq, afterSeq)))
      .orderBy(deletionRequests.seq)
      .limit(BATCH_SIZE);
  return {
    name,
    everyMs: MINUTE_MS,
    async run() {
      const mayAct = (await readBatch()).length > 0 && (await isUpToDate(ctx));
      // Read again, since a restore that was mended meanwhile has put off what was due.
      const batch = mayAct ? await readBatch() : [];
      for (const { id, userId } of batch) {
        await act(ctx, userId).catch((err: unknown) => {
          ctx.log.error({ err, sweep: name, deletionRequestId: id }, 'A deletion is held up');
        });
      }
      afterSeq = batch[BATCH_SIZE - 1]?.seq ?? 0;
      return afterSeq > 0;
    },
  };
}

async function giveUpLastEmails(ctx: Context): Promise<boolean> {
  const erasedBy = new Date(ctx.clock.now() - LAST_EMAIL_WAIT_MS);
  await ctx.db
    .update(deletionRequests)
    .set({ lastEmailTo: null })
    .where(and(isNotNull(deletionRequests.lastEmailTo), lte(deletionRequests.erasedAt, erasedBy)));
  return false;
}

export function privacySweeps(ctx: Context): Sweep[] {
  const pastWaiting = () =>
    and(
      inArray(deletionRequests.status, ['received', 'processing']),
      lte(deletionRequests.processAfter, new Date(ctx.clock.now())),
    );
  const pastRetention = async () => {
    const { retentionDays, deletionWaitDays } = await readPolicy(ctx.db);
    // A restore may have lost a longer retention period, so staff get time to set it again.
    const restore = await readLatestRestore(ctx.db);
    const isPaused =
      restore && ctx.clock.now() < Number(restore.foundAt) + deletionWaitDays * DAY_MS;
    if (retentionDays === null || isPaused) return sql`false`;
    const erasedBy = new Date(ctx.clock.now() - retentionDays * DAY_MS);
    return and(sql`${deletionRequests.recordsKept}`, lte(deletionRequests.erasedAt, erasedBy));
  };
  return [
    sweepRequests(ctx, 'erasure', pastWaiting, eraseRider),
    sweepRequests(ctx, 'purge', pastRetention, purgeRider),
    { name: 'last-emails', everyMs: HOUR_MS, run: () => giveUpLastEmails(ctx) },
  ];
}
