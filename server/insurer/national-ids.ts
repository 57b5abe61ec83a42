import { sql, type SQL } from 'drizzle-orm';
import type { Holder } from '../../src/lib/contract/review';
import { comparisonKey } from '../../src/lib/domain/text';
import { hasDebt } from '../ledger/conditions';
import type { Context } from '../context';
import { hasDoubt } from '../cover/queries';
import { pastProfiles, profiles } from '../db/schema/riders';
import { isOnHold } from '../holds/holds';

const MOST_LISTED = 10;

interface NationalIdMatch {
  /** Other accounts that have it now, erased or not. */
  sharedWith: string[];
  /** Another account that has or had it owes money, is on hold, or has had a doubt. */
  matchesDebt: boolean;
  matchesHold: boolean;
  matchesDoubt: boolean;
}

const othersIn = (table: typeof profiles | typeof pastProfiles): SQL =>
  sql`select other.user_id from ${table} other
    where other.national_id_digest = any(asked.digests) and other.user_id <> asked.user_id`;

function anotherWho(fits: (userId: SQL) => SQL): SQL<boolean> {
  // A scalar subquery is probed for each row, where EXISTS may be planned as a hash of the table.
  const [present, past] = [profiles, pastProfiles].map(
    (table) => sql`(${othersIn(table)} and ${fits(sql`other.user_id`)} limit 1)`,
  );
  return sql`coalesce(${present}, ${past}) is not null`;
}

/** By rider. While the server's secret is being rotated, a stored digest may be under either. */
export async function matchNationalIds(
  ctx: Context,
  riders: { userId: string; holder: Holder | null }[],
): Promise<Map<string, NationalIdMatch>> {
  const holders = new Map(
    riders.flatMap(({ userId, holder }) => (holder ? [[userId, holder]] : [])),
  );
  if (holders.size === 0) return new Map();
  const asked = [...holders].map(([userId, { nationalId }]) => ({
    user_id: userId,
    digests: ctx.keyring.digests('national-id', comparisonKey(nationalId)),
  }));
  const rows = await ctx.db
    .select({
      userId: sql<string>`asked.user_id`,
      sharedWith: sql<string[]>`to_json(array(${othersIn(profiles)} limit ${MOST_LISTED}))`,
      matchesDebt: anotherWho(hasDebt),
      matchesHold: anotherWho(isOnHold),
      matchesDoubt: anotherWho(hasDoubt),
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(asked)}::text::json) as asked(user_id uuid, digests text[])`,
    );
  return new Map(rows.map(({ userId, ...match }) => [userId, match]));
}
