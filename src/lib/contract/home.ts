import * as z from 'zod/mini';
import { deletionRequest, paymentMethod } from './account';
import { calendarDate, id, instant } from './common';
import { hold } from './hold';
import { insurer, termsSummary } from './insurer';
import { debt } from './payment';
import { quote, session } from './session';
import { vehicle } from './vehicle';

/** All that Home and the proof of cover show, in one reply. Phones keep the last one. */
export const home = z.object({
  asOf: instant,
  user: z.object({ id, email: z.string() }),
  /** Null until the profile is complete. Document numbers are left out, as this is cached. */
  holder: z.nullable(z.object({ fullName: z.string(), licenceExpiry: calendarDate })),
  paymentMethods: z.array(paymentMethod),
  debts: z.array(debt),
  vehicles: z.array(vehicle),
  activeSessions: z.array(session),
  /** Renewals that have yet to start, each with its end token. */
  renewals: z.array(session),
  /** Sessions that ran to auto-off unrenewed, until acknowledged or the vehicle is on again. */
  autoOffNotices: z.array(session),
  /**
   * Each vehicle's latest cover, if the insurer ended it or cancelled it as a booked renewal. It is
   * here until the vehicle is on again, so that every phone can say why.
   */
  endedByInsurer: z.array(session),
  /** Those of `endedByInsurer` that had started, until the rider acknowledges each. */
  insurerEndNotices: z.array(session),
  /** What each vehicle's latest trip ran under. */
  lastQuotes: z.array(z.object({ vehicleId: id, ...quote.shape })),
  /** Oldest first. Any one blocks switching on and renewing. */
  holds: z.array(hold),
  /** The oldest of `holds`. */
  hold: z.nullable(z.object({ reason: z.string() })),
  deletionRequest: z.nullable(deletionRequest),
  insurer,
  /** An older app can switch off and show proof, but not start cover. */
  minAppVersion: z.nullable(z.string()),
  /** The current terms, and those of each active session and renewal. */
  terms: z.array(termsSummary),
});
export type Home = z.infer<typeof home>;
