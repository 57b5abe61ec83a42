import { sql, type SQL } from 'drizzle-orm';
import type { Holder } from '../../src/lib/contract/review';
import { comparisonKey } from '../../src/lib/domain/text';
import { hasDebt } from '../ledger/conditions';
import type { Context } from '../context';
import { pastProfiles, profiles } from '../db/schema/riders';

const MOST_LISTED = 10;

interface NationalIdMatch {
  /** Other accounts that have it now, erased or not. */
  sharedWith: string[];
  /** Another account that has or had it owes money. */
  matchesDebt: boolean;
}

const othersIn = (table: typeof profiles | typeof pastProfiles): SQL =>
  sql`select other.user_id from ${table} other
    where other.national_id_digest = any(asked.digests) and other.user_id <> asked.user_id`;

// A scalar subquery is probed for each row, where EXISTS may be planned as a hash of the table.
const debtorIn = (table: typeof profiles | typeof pastProfiles): SQL =>
  sql`(${othersIn(table)} and ${hasDebt(sql`other.user_id`)} limit 1)`;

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
      matchesDebt: sql<boolean>`coalesce(${debtorIn(profiles)}, ${debtorIn(pastProfiles)}) is not null`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(asked)}::text::json) as asked(user_id uuid, digests text[])`,
    );
  return new Map(rows.map(({ userId, ...match }) => [userId, match]));
}
