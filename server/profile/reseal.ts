import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { pastProfiles, profiles, users } from '../db/schema/riders';
import { sealNumbers, toProfile } from './profile';

type Keys = Pick<Context, 'db' | 'keyring'>;

const BATCH_SIZE = 200;

function resealRiders(
  ctx: Keys,
  table: typeof profiles | typeof pastProfiles,
  userIds: string[],
): Promise<number> {
  return ctx.db.transaction(async (tx) => {
    let count = 0;
    const theirs = inArray(table.userId, userIds);
    for (const row of await tx.select().from(table).where(theirs).for('no key update')) {
      const { userId, nationalIdSealed, licenceNumberSealed } = row;
      const resealed = sealNumbers(ctx, userId, toProfile(ctx, { ...row, phone: null }));
      const isSealedAnew = [nationalIdSealed, licenceNumberSealed].every((sealed) =>
        sealed.startsWith(ctx.keyring.currentPrefix),
      );
      if (isSealedAnew && row.nationalIdDigest === resealed.nationalIdDigest) continue;
      await tx
        .update(table)
        .set(resealed)
        .where(and(eq(table.userId, userId), eq(table.nationalIdSealed, nationalIdSealed)));
      count += 1;
    }
    return count;
  });
}

/** Moves every profile to the current data key and secret, and resolves to how many needed it. */
export async function resealProfiles(ctx: Keys): Promise<number> {
  let count = 0;
  let userIds: string[] = [];
  do {
    const last = userIds.at(-1);
    const riders = await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(last === undefined ? undefined : gt(users.id, last))
      .orderBy(users.id)
      .limit(BATCH_SIZE);
    userIds = riders.map(({ id }) => id);
    // Past ones last, so that a profile archived meanwhile is not missed.
    for (const table of [profiles, pastProfiles]) count += await resealRiders(ctx, table, userIds);
  } while (userIds.length === BATCH_SIZE);
  return count;
}
