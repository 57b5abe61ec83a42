import { MINUTE_MS } from '../../src/lib/domain/time';
import type { Context } from '../context';
import type { Sweep } from '../jobs/sweep';
import { isDue, removePhotos } from './discard';

export function photoSweeps(ctx: Context): Sweep[] {
  return [
    { name: 'discarded-photos', everyMs: MINUTE_MS, run: () => removePhotos(ctx, isDue(ctx)) },
  ];
}
