import * as z from 'zod/mini';
import { calendarDate, currencyCode, id, instant } from './common';

export const signInGrant = z.object({ customToken: z.string() });

/** Sent back at a later sign-in, it gives the phone its own count of wrong codes. */
export const knownPhone = z.object({ phoneToken: z.string() });

/** A phone keeps one for each of the last addresses that it signed in to. */
export const MAX_PHONE_TOKENS = 5;

export const signInReply = z.object({ ...signInGrant.shape, ...knownPhone.shape });

export const profile = z.object({
  userId: id,
  fullName: z.string(),
  nationalId: z.string(),
  birthDate: calendarDate,
  phone: z.string(),
  licenceNumber: z.string(),
  licenceExpiry: calendarDate,
  completed: z.boolean(),
});
export type Profile = z.infer<typeof profile>;

export const CARD_STATUSES = ['valid', 'failed'] as const;

export const paymentMethod = z.object({
  id,
  userId: id,
  brand: z.string(),
  last4: z.string(),
  isDefault: z.boolean(),
  status: z.enum(CARD_STATUSES),
  /** The card's last good day. After it the card cannot be used, whatever its `status`. */
  expiresOn: z.nullable(calendarDate),
});
export type PaymentMethod = z.infer<typeof paymentMethod>;

/** What the hosted card form needs in order to save a card for later charges. */
export const cardSetup = z.object({
  id,
  intentId: z.string(),
  clientSecret: z.string(),
  currency: currencyCode,
});
export type CardSetup = z.infer<typeof cardSetup>;

export const DELETION_STATUSES = ['received', 'processing', 'done'] as const;

export const deletionRequest = z.object({
  id,
  userId: id,
  requestedAt: instant,
  status: z.enum(DELETION_STATUSES),
  /** When the insurer's waiting period ends and erasure begins. */
  processAfter: instant,
});
export type DeletionRequest = z.infer<typeof deletionRequest>;

/** All that the holder of a request's receipt is told. */
export const deletionProgress = z.pick(deletionRequest, { status: true, processAfter: true });
export type DeletionProgress = z.infer<typeof deletionProgress>;

export const EXPORT_FILE_NAME = 'pay-per-use-vehicle-data.json';
