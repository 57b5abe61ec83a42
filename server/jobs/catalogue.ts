import type { QueueOptions } from 'pg-boss';
import type { EventType } from '../../src/lib/contract/back-office';
import type { CoverLetterKind } from '../mail/cover-letter-kind';
import { retried } from './retries';

/** Each job's data. Ids only: jobs outlive a rider's erasure, so they hold nothing personal. */
export interface JobData {
  'settle-charge': { sessionId: string; review?: boolean };
  'find-payment': { sessionId: string; userId: string };
  'disable-card': { paymentMethodId: string };
  'finish-card-setup': { setupId: string };
  'withdraw-card-setup': { setupId: string };
  'review-card': { paymentMethodId: string };
  'card-expiry-mail': { paymentMethodId: string };
  'rider-mail': {
    kind: CoverLetterKind | 'receipt' | 'declined' | 'refunded';
    sessionId: string;
  };
  'deletion-mail': { deletionRequestId: string };
  'erasure-mail': { deletionRequestId: string };
  'withdrawal-mail': { userId: string };
  'address-mail': { addressChangeId: string };
  'licence-mail': { userId: string };
  'revoke-sign-in': { deletionRequestId: string };
  /** A job that was queued before events were listed has no `eventId`. */
  'insurer-webhook': { eventId?: string; type: EventType; subjectId: string; at: string };
  'notice-mail': { noticeId: string; userId: string };
  'terms-mail': { noticeId: string };
  'terms-announcement': Record<string, never>;
}
export type JobName = keyof JobData;

export const QUEUES: Record<JobName, QueueOptions> = {
  'settle-charge': retried(),
  'find-payment': retried(),
  'disable-card': retried(),
  'finish-card-setup': retried(),
  'withdraw-card-setup': retried(),
  'review-card': retried(),
  'card-expiry-mail': retried(),
  'rider-mail': retried(),
  'deletion-mail': retried(),
  'erasure-mail': retried(),
  'withdrawal-mail': retried(),
  'address-mail': retried(),
  'licence-mail': retried(),
  'revoke-sign-in': retried(),
  'insurer-webhook': retried(80),
  'notice-mail': retried(),
  'terms-mail': retried(),
  'terms-announcement': retried(),
};

/** Queues that every trip uses, and that wait on somebody else's server. The rest have one worker. */
export const WORKERS: Partial<Record<JobName, number>> = {
  // Forty charges at once can use all of Airwallex’s 20 a second when each takes two seconds.
  'settle-charge': 4,
  'rider-mail': 4,
  'insurer-webhook': 4,
};

/**
 * Jobs about the same thing take turns across all instances, so that no letter can overtake the one
 * that it takes back.
 */
export const TURNS: { [Name in JobName]?: (data: JobData[Name]) => string } = {
  'rider-mail': ({ sessionId }) => sessionId,
  'notice-mail': ({ userId }) => userId,
};
