import * as z from 'zod/mini';
import { trackedDeletion } from './back-office';
import { insurerCase } from './case';
import { id, instant } from './common';
import { line } from './fields';
import { hold } from './hold';
import { insuredSession } from './insured-session';
import { debt } from './payment';
import { holder, reviewedVehicle } from './review';

export const riderSummary = z.object({
  id,
  /** Null once the rider has been erased. */
  email: z.nullable(z.string()),
  fullName: z.nullable(z.string()),
  phone: z.nullable(z.string()),
  createdAt: instant,
  /** Oldest first. */
  holds: z.array(hold),
  /** The oldest of `holds`. */
  hold: z.nullable(hold),
});
export type RiderSummary = z.infer<typeof riderSummary>;

export const riderRecord = z.object({
  ...riderSummary.shape,
  holder: z.nullable(holder),
  /** Some of the other accounts that have this national ID. */
  sharesNationalIdWith: z.array(id),
  vehicles: z.array(z.omit(reviewedVehicle, { holder: true })),
  activeSessions: z.array(insuredSession),
  debts: z.array(debt),
  /** Newest first. `worthDays` is in daily caps. Those that are `counted` take from the allowance for 365 days. */
  doubts: z.array(
    z.object({
      sessionId: id,
      kind: z.string(),
      at: instant,
      worthDays: z.number(),
      counted: z.boolean(),
    }),
  ),
  openCases: z.array(insurerCase),
  deletionRequest: z.nullable(trackedDeletion),
});
export type RiderRecord = z.infer<typeof riderRecord>;

export const riderSearch = line(
  'an e-mail address, name, phone, plate, frame number or reference',
  254,
);

/** The rider reads the reason. */
export const holdInput = z.object({ reason: line('a reason', 500) });
