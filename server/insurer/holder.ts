import * as z from 'zod/mini';
import { profile } from '../../src/lib/contract/account';
import type { Context } from '../context';
import type { profiles } from '../db/schema/riders';
import { toProfile } from '../profile/profile';

/** The rider's identity. `email` and `phone` are null once the rider has been erased. */
export const holder = z.object({
  ...z.omit(profile, { userId: true, completed: true }).shape,
  email: z.nullable(z.string()),
  phone: z.nullable(z.string()),
});

export function toHolder(
  ctx: Context,
  row: typeof profiles.$inferSelect | null,
  email: string | null,
): z.infer<typeof holder> | null {
  return row && { ...toProfile(ctx, row), email, phone: row.phone };
}
