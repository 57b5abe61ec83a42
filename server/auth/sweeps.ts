import type { Context } from '../context';
import { signInCodes } from '../db/schema/sign-in';
import { expirySweep } from '../jobs/expiry';
import type { Sweep } from '../jobs/sweep';

export function authSweeps(ctx: Context): Sweep[] {
  return [expirySweep(ctx, 'expired-codes', signInCodes)];
}
