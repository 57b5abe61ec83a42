import { and, between, eq, inArray, not, sql } from 'drizzle-orm';
import { LICENCE_WARNING_DAYS, licenceExpiresSoon } from '../../src/lib/domain/profile';
import { calendarDateAt, HOUR_MS, type CalendarDate } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { PolicyRow } from '../db/schema/policy';
import { profiles, users } from '../db/schema/riders';
import type { Handlers } from '../jobs/jobs';
import type { Sweep } from '../jobs/sweep';
import { deliver } from '../mail/deliver';
import { letter, type Letter } from '../mail/wording';
import { readPolicy } from '../policy/policy';
import { isLeaving } from './leaving';

const BATCH_SIZE = 200;

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function licenceLetter(expiry: CalendarDate, policy: PolicyRow): Letter {
  return letter(policy, 'Your driving licence is about to expire', [
    `The licence in your profile is valid through ${DAY_FORMAT.format(Date.parse(expiry))}. After that day, cover cannot be switched on or renewed.`,
    'Once you have renewed it, open Account in the app, choose Edit profile and enter its new expiry date.',
  ]);
}

const isStaying = not(isLeaving(profiles.userId));

/** Queues one letter for each expiry date, however many instances look. */
async function queueLetters(ctx: Context): Promise<boolean> {
  const today = calendarDateAt(ctx.clock.now(), (await readPolicy(ctx.db)).timeZone);
  const due = and(
    sql`${profiles.warnedOfExpiry} is distinct from ${profiles.licenceExpiry}`,
    between(profiles.licenceExpiry, today, sql`${today}::date + ${LICENCE_WARNING_DAYS}::int`),
    isStaying,
  );
  return ctx.db.transaction(async (tx) => {
    const batch = await tx
      .select({ userId: profiles.userId })
      .from(profiles)
      .where(due)
      .limit(BATCH_SIZE)
      .for('no key update', { skipLocked: true });
    const userIds = batch.map(({ userId }) => userId);
    await tx
      .update(profiles)
      .set({ warnedOfExpiry: sql`${profiles.licenceExpiry}` })
      .where(inArray(profiles.userId, userIds));
    for (const job of batch) await ctx.jobs.enqueue(tx, 'licence-mail', job);
    return batch.length === BATCH_SIZE;
  });
}

export function licenceSweeps(ctx: Context): Sweep[] {
  return [{ name: 'licence-expiry', everyMs: HOUR_MS, run: () => queueLetters(ctx) }];
}

export function licenceHandlers(ctx: Context): Pick<Handlers, 'licence-mail'> {
  return {
    async 'licence-mail'({ userId }, jobId) {
      const [rider] = await ctx.db
        .select({ email: users.email, expiry: profiles.licenceExpiry })
        .from(profiles)
        .innerJoin(users, eq(users.id, profiles.userId))
        .where(and(eq(profiles.userId, userId), isStaying));
      const policy = await readPolicy(ctx.db);
      const today = calendarDateAt(ctx.clock.now(), policy.timeZone);
      if (rider && licenceExpiresSoon(rider.expiry, today)) {
        await deliver(ctx, rider.email, licenceLetter(rider.expiry, policy), jobId);
      }
    },
  };
}
