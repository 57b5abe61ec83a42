import * as z from 'zod/mini';
import { id, instant } from './common';

export const HOLD_CAUSES = ['doubts', 'chargeback', 'insurer'] as const;
export type HoldCause = (typeof HOLD_CAUSES)[number];

export const hold = z.object({
  id,
  cause: z.enum(HOLD_CAUSES),
  reason: z.string(),
  placedAt: instant,
  /** The trip that it is about, if there is one. */
  sessionId: z.nullable(id),
});
export type Hold = z.infer<typeof hold>;
