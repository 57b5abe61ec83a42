import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import { photos } from '../db/schema/photos';
import { isUpToDate } from '../heartbeat/heartbeat';
import type { Sweep } from '../jobs/sweep';
import { isDue, removePhotos } from './discard';

async function sweepDiscarded(ctx: Context): Promise<boolean> {
  const anyDue = (await ctx.db.$count(photos, isDue(ctx))) > 0;
  return anyDue && (await isUpToDate(ctx)) && removePhotos(ctx, isDue(ctx));
}

export function photoSweeps(ctx: Context): Sweep[] {
  return [{ name: 'discarded-photos', everyMs: MINUTE_MS, run: () => sweepDiscarded(ctx) }];
}
