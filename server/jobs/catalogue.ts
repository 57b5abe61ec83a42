import type { QueueOptions } from 'pg-boss';
import { retried } from './retries';

export type InsurerEventType =
  | 'vehicle.submitted'
  | 'session.started'
  | 'session.ended'
  | 'session.failed'
  | 'charge.settled'
  | 'deletion.requested';

/** Each job's data. Ids only: jobs outlive a rider's erasure, so they hold nothing personal. */
export interface JobData {
  'settle-charge': { sessionId: string };
  'disable-card': { paymentMethodId: string };
  'finish-card-setup': { setupId: string };
  'withdraw-card-setup': { setupId: string };
  'review-card': { paymentMethodId: string };
  'card-expiry-mail': { paymentMethodId: string };
  'rider-mail': {
    kind: 'started' | 'auto_off_warning' | 'receipt' | 'declined' | 'refunded';
    sessionId: string;
  };
  'deletion-mail': { deletionRequestId: string };
  'erasure-mail': { deletionRequestId: string };
  'withdrawal-mail': { userId: string };
  'address-mail': { addressChangeId: string };
  'licence-mail': { userId: string };
  'revoke-sign-in': { deletionRequestId: string };
  /** `subjectId` is the vehicle's, the session's or the deletion request's. */
  'insurer-webhook': { type: InsurerEventType; subjectId: string; at: string };
}
export type JobName = keyof JobData;

export const QUEUES: Record<JobName, QueueOptions> = {
  'settle-charge': retried(1000),
  'disable-card': retried(1000),
  'finish-card-setup': retried(1000),
  'withdraw-card-setup': retried(1000),
  'review-card': retried(1000),
  'card-expiry-mail': retried(1000),
  'rider-mail': retried(),
  'deletion-mail': retried(),
  'erasure-mail': retried(),
  'withdrawal-mail': retried(),
  'address-mail': retried(),
  'licence-mail': retried(),
  'revoke-sign-in': retried(1000),
  'insurer-webhook': retried(80),
};

/** Queues that every trip uses, and that wait on somebody else's server. The rest have one worker. */
export const WORKERS: Partial<Record<JobName, number>> = {
  // Forty charges at once can use all of Airwallex’s 20 a second when each takes two seconds.
  'settle-charge': 4,
  'rider-mail': 2,
  'insurer-webhook': 4,
};
