import * as z from 'zod/mini';
import { instant } from './common';

export const HOLD_CAUSES = ['doubts', 'chargeback', 'insurer'] as const;
export type HoldCause = (typeof HOLD_CAUSES)[number];

export const hold = z.object({ cause: z.enum(HOLD_CAUSES), reason: z.string(), placedAt: instant });
