import * as z from 'zod/mini';
import { currencyCode, decimal, id } from './common';

/** What History shows beside its trips. */
export const historySummary = z.object({
  /** Every vehicle that has made a trip and has since been deleted. */
  deletedVehicles: z.array(
    z.object({ id, make: z.string(), model: z.string(), plate: z.string() }),
  ),
  /** The net cost of the trips that began in each month, `YYYY-MM`, of the insurer's calendar. */
  months: z.array(z.object({ month: z.string(), currency: currencyCode, amount: decimal })),
});
export type HistorySummary = z.infer<typeof historySummary>;
