import * as z from 'zod/mini';
import { currencyCode, decimal } from './common';

/** The premium tax that rates include. */
export const taxRate = z.object({ name: z.string(), percent: z.string() });

/** While it is set, nobody can switch on. With `renewals`, nobody can renew either. */
const pause = z.object({ reason: z.string(), renewals: z.boolean() });
export type Pause = z.infer<typeof pause>;

/** The part of the insurer's configuration that riders see. */
export const insurer = z.object({
  name: z.string(),
  claimsPhone: z.nullable(z.string()),
  supportPhone: z.nullable(z.string()),
  supportEmail: z.nullable(z.string()),
  /** What to do after an accident, in order. */
  accidentSteps: z.array(z.string()),
  privacyNoticeUrl: z.nullable(z.string()),
  currency: currencyCode,
  timeZone: z.string(),
  /** A motorcycle under 600 cc is eligible when its declared value is above this. */
  threshold: decimal,
  /** Null until the insurer has published terms. No vehicle can be approved before then. */
  termsVersion: z.nullable(z.string()),
  deletionWaitDays: z.int(),
  pause: z.nullable(pause),
  /** For trips that start from now on. */
  tax: z.nullable(taxRate),
  /** Closes every document and receipt. It may have several lines. */
  legalText: z.nullable(z.string()),
});
export type Insurer = z.infer<typeof insurer>;

/** The part of it that Help shows. */
export const insurerHelp = z.pick(insurer, {
  name: true,
  claimsPhone: true,
  supportPhone: true,
  supportEmail: true,
  accidentSteps: true,
  privacyNoticeUrl: true,
  deletionWaitDays: true,
});
export type InsurerHelp = z.infer<typeof insurerHelp>;

export const termsSummary = z.object({
  version: z.string(),
  covered: z.array(z.string()),
  notCovered: z.array(z.string()),
});

export const terms = z.object({ ...termsSummary.shape, text: z.string() });
export type Terms = z.infer<typeof terms>;
