import * as z from 'zod/mini';
import { deletionRequest, paymentMethod } from './account';
import { calendarDate, currencyCode, decimal, id, instant } from './common';
import { insurer, termsSummary } from './insurer';
import { session } from './session';
import { vehicle } from './vehicle';

/** All that Home and the proof of cover show, in one reply. Phones keep the last one. */
export const home = z.object({
  asOf: instant,
  user: z.object({ id, email: z.string() }),
  /** Null until the profile is complete. Document numbers are left out, as this is cached. */
  holder: z.nullable(z.object({ fullName: z.string(), licenceExpiry: calendarDate })),
  paymentMethods: z.array(paymentMethod),
  /** Declined charges that are still unpaid. `retrying` while another card is being tried. */
  debts: z.array(
    z.object({ sessionId: id, amount: decimal, currency: currencyCode, retrying: z.boolean() }),
  ),
  vehicles: z.array(vehicle),
  activeSessions: z.array(session),
  /** Sessions that ran to auto-off, until the rider acknowledges each. */
  autoOffNotices: z.array(session),
  deletionRequest: z.nullable(deletionRequest),
  insurer,
  /** The current terms, and those of each active session. */
  terms: z.array(termsSummary),
});
export type Home = z.infer<typeof home>;
