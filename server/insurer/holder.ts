import type { Holder } from '../../src/lib/contract/review';
import type { Context } from '../context';
import type { profiles } from '../db/schema/riders';
import { toProfile } from '../profile/profile';

export function toHolder(
  ctx: Context,
  row: typeof profiles.$inferSelect | null,
  email: string | null,
): Holder | null {
  return row && { ...toProfile(ctx, row), email, phone: row.phone };
}
